import { use, useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import { ScrollToViewContext } from './ScrollBody';

/** If `isActive`, scrolls the enclosing `ScrollBody` to `children` at their first layout. */
export function ScrollTarget({ isActive, children }: { isActive: boolean; children: ReactNode }) {
  const scrollToView = use(ScrollToViewContext);
  const viewRef = useRef<View>(null);
  const hasScrolled = useRef(false);
  if (!isActive) return children;

  function handleLayout() {
    if (hasScrolled.current || !viewRef.current) return;
    hasScrolled.current = true;
    scrollToView?.(viewRef.current);
  }

  return (
    <View ref={viewRef} onLayout={handleLayout}>
      {children}
    </View>
  );
}
