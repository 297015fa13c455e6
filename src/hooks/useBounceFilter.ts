import { useRef } from 'react';

export const BOUNCE_INTERVAL_MS = 220;

/** Returns a function that runs an action, unless it follows the previous one as a double tap. */
export function useBounceFilter(): (action: () => void) => void {
  const lastActionTime = useRef(-Infinity);

  return (action) => {
    const now = performance.now();
    if (now - lastActionTime.current < BOUNCE_INTERVAL_MS) return;
    lastActionTime.current = now;
    action();
  };
}
