import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';

import { CONTENT_COLUMN, GUTTER, SPACING } from '@/styles/tokens';

interface ListBodyProps<Item> extends FlatListProps<Item> {
  /** The list returns to its top whenever this value changes. */
  scrollResetKey?: unknown;
}

/** `ScrollBody` for long lists: it renders the first rows at once and the rest on demand. */
export function ListBody<Item>(props: ListBodyProps<Item>) {
  const { scrollResetKey, contentContainerStyle, ...listProps } = props;
  const listRef = useRef<FlatList<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlatList
      ref={listRef}
      initialNumToRender={5}
      maxToRenderPerBatch={5}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...listProps}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, flexGrow: 1, gap: SPACING.md, padding: GUTTER },
});
