import { AccessibilityInfo } from 'react-native';

export interface ScreenReaderService {
  /** Reports the initial state to `listener`, then each change. Returns the unsubscribe function. */
  subscribe(listener: (isEnabled: boolean) => void): () => void;
  announce(message: string): void;
}

export const deviceScreenReader: ScreenReaderService = {
  subscribe(listener) {
    let isSubscribed = true;
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', listener);
    void AccessibilityInfo.isScreenReaderEnabled().then((isEnabled) => {
      if (isSubscribed) listener(isEnabled);
    });
    return () => {
      isSubscribed = false;
      subscription.remove();
    };
  },
  // Queued, so that VoiceOver's own speech about a new screen does not cut the message off.
  announce: (message) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
};
