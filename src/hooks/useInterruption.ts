import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { AppState, Platform } from 'react-native';

/** Calls `onInterrupt` when a call, the notification shade, another app or screen takes over. */
export function useInterruption(onInterrupt: () => void): void {
  const navigation = useNavigation();
  const handleInterrupt = useEffectEvent(onInterrupt);

  useEffect(() => navigation.addListener('blur', () => handleInterrupt()), [navigation]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') handleInterrupt();
    });
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    // On Android the state stays `active` under the notification shade.
    if (Platform.OS !== 'android') return;
    const subscription = AppState.addEventListener('blur', () => handleInterrupt());
    return () => subscription.remove();
  }, []);
}
