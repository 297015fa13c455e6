import { startTransition, useEffect, useState, type ReactNode } from 'react';

/**
 * Mounts `children` in an interruptible render after its parent's first commit, so that they do
 * not delay the first paint after a tap. Nest it to defer content that is below the fold once more.
 */
export function Deferred({ children }: { children: ReactNode }) {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => startTransition(() => setIsReady(true)), []);
  return isReady ? children : null;
}
