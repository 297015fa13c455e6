import { useWindowDimensions } from 'react-native';

import { GUTTER, MAX_CONTENT_WIDTH } from '@/styles/tokens';

/** Returns the width between the gutters of the content column. */
export function useContentWidth(): number {
  return Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 2 * GUTTER;
}
