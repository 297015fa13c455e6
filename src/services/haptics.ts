import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

export interface HapticsService {
  /** Plays a light tick. Failures are ignored. */
  playTick(): void;
}

export const deviceHaptics: HapticsService = {
  playTick() {
    // On Android `selectionAsync` needs the VIBRATE permission, which the manifest blocks.
    const feedback =
      Platform.OS === 'android'
        ? performAndroidHapticsAsync(AndroidHaptics.Clock_Tick)
        : selectionAsync();
    feedback.catch(() => {});
  },
};
