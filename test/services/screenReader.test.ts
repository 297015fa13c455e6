import { AccessibilityInfo, DeviceEventEmitter } from 'react-native';

import { deviceScreenReader } from '@/services/screenReader';

beforeEach(() => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(true);
  jest
    .mocked(AccessibilityInfo.addEventListener)
    .mockImplementation((eventName, handler) => DeviceEventEmitter.addListener(eventName, handler));
});

it('reports the initial state', async () => {
  const listener = jest.fn();
  deviceScreenReader.subscribe(listener);
  await Promise.resolve();
  expect(listener.mock.calls).toEqual([[true]]);
});

it('reports a change', async () => {
  const listener = jest.fn();
  deviceScreenReader.subscribe(listener);
  await Promise.resolve();
  DeviceEventEmitter.emit('screenReaderChanged', false);
  expect(listener).toHaveBeenLastCalledWith(false);
});

it('reports nothing after unsubscribing', async () => {
  const listener = jest.fn();
  const unsubscribe = deviceScreenReader.subscribe(listener);
  unsubscribe();
  await Promise.resolve();
  DeviceEventEmitter.emit('screenReaderChanged', false);
  expect(listener).not.toHaveBeenCalled();
});

it('queues an announcement', () => {
  deviceScreenReader.announce('Copied');
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Copied', {
    queue: true,
  });
});
