import { useSyncExternalStore } from 'react';

import { useServices } from '@/contexts/ServicesContext';

const LARGE_TEXT_SCALE = 1.3;

/** Whether the system's text is large enough that side-by-side layouts must stack. */
export function useIsLargeText(): boolean {
  const { textSize } = useServices();
  return useSyncExternalStore(textSize.subscribe, textSize.getScale) >= LARGE_TEXT_SCALE;
}
