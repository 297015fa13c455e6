import { createContext, useImperativeHandle, useRef, type Ref } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { BODY_COLUMN, GUTTER } from '@/styles/tokens';

export const ScrollToViewContext = createContext<((view: View) => void) | null>(null);

interface ScrollBodyProps extends Omit<ScrollViewProps, 'style' | 'contentContainerStyle'> {
  ref?: Ref<ScrollView | null>;
  contentStyle?: StyleProp<ViewStyle>;
}

/** The scrolling content column of a screen. Its children are 12 pt apart. */
export function ScrollBody({ ref, contentStyle, children, ...scrollProps }: ScrollBodyProps) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scrollRef.current);

  function scrollToView(view: View) {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_x, y) => {
      scrollRef.current?.scrollTo({ y: Math.max(0, y - GUTTER), animated: false });
    });
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
      {...scrollProps}
    >
      <View ref={contentRef} collapsable={false} style={[styles.content, contentStyle]}>
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: BODY_COLUMN,
});
