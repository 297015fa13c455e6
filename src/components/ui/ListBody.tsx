import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';

import { BODY_COLUMN } from '@/styles/tokens';

/** Lets the last row scroll clear of a snackbar. */
const SNACKBAR_CLEARANCE = 72;

interface ListBodyProps<Item> extends FlatListProps<Item> {
  /** The list returns to its top whenever this changes to a defined value. */
  scrollResetKey?: unknown;
}

/** `ScrollBody` for long lists: it renders the first rows at once and the rest on demand. */
export function ListBody<Item>(props: ListBodyProps<Item>) {
  const { scrollResetKey, contentContainerStyle, ...listProps } = props;
  const listRef = useRef<FlatList<Item>>(null);
  const previousResetKey = useRef(scrollResetKey);
  useEffect(() => {
    const hasChanged = scrollResetKey !== previousResetKey.current;
    previousResetKey.current = scrollResetKey;
    if (!hasChanged || scrollResetKey === undefined) return;
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlatList
      ref={listRef}
      initialNumToRender={4}
      maxToRenderPerBatch={3}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...listProps}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...BODY_COLUMN, paddingBottom: SNACKBAR_CLEARANCE },
});
