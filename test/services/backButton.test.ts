import { BackHandler, DeviceEventEmitter } from 'react-native';

import { deviceBackButton } from '@/services/backButton';

// iOS has no back button, so both presets run Android's implementation.
jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  jest.requireActual('react-native/Libraries/Utilities/BackHandler.android'),
);

const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});

function pressBack(): void {
  DeviceEventEmitter.emit('hardwareBackPress');
}

beforeEach(() => exitApp.mockClear());

it('consumes the press while subscribed', () => {
  const unsubscribe = deviceBackButton.subscribe(jest.fn());
  pressBack();
  unsubscribe();
  expect(exitApp).not.toHaveBeenCalled();
});

it('calls only the newest subscriber', () => {
  const calls: string[] = [];
  const unsubscribeOlder = deviceBackButton.subscribe(() => calls.push('older'));
  const unsubscribeNewer = deviceBackButton.subscribe(() => calls.push('newer'));
  pressBack();
  unsubscribeOlder();
  unsubscribeNewer();
  expect(calls).toEqual(['newer']);
});

it('restores the default action after unsubscribing', () => {
  const unsubscribe = deviceBackButton.subscribe(jest.fn());
  unsubscribe();
  pressBack();
  expect(exitApp).toHaveBeenCalledTimes(1);
});
