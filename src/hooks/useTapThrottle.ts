import { useCallback, useRef } from 'react';

export const DOUBLE_TAP_INTERVAL_MS = 350;

type TapThrottle = (action: () => void) => void;

/** Returns a stable function that runs `action`, unless one ran within the last `intervalMs`. */
export function useTapThrottle(intervalMs = DOUBLE_TAP_INTERVAL_MS): TapThrottle {
  const lastActionTime = useRef(-Infinity);

  return useCallback(
    (action) => {
      const now = performance.now();
      if (now - lastActionTime.current < intervalMs) return;
      lastActionTime.current = now;
      action();
    },
    [intervalMs],
  );
}
