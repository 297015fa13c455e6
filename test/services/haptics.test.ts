import { performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { deviceHaptics } from '@/services/haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  performAndroidHapticsAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));

// On Android `selectionAsync` needs VIBRATE; on iOS `performAndroidHapticsAsync` does nothing.
const workingEffect = jest.mocked(
  Platform.OS === 'android' ? performAndroidHapticsAsync : selectionAsync,
);

it('plays the effect that works without a permission', () => {
  workingEffect.mockResolvedValue();
  deviceHaptics.playTick();
  expect(workingEffect).toHaveBeenLastCalledWith(
    ...(Platform.OS === 'android' ? ['clock-tick'] : []),
  );
});

it('handles the rejection of an unsupported effect', () => {
  const rejection = Promise.reject(new Error('Haptics are not supported'));
  const catchSpy = jest.spyOn(rejection, 'catch');
  workingEffect.mockReturnValue(rejection);
  deviceHaptics.playTick();
  expect(catchSpy).toHaveBeenCalled();
});
