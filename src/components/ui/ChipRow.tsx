import { useCallback, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { CONTENT_COLUMN, GUTTER, SPACING } from '@/styles/tokens';

import { Chip } from './Chip';
import type { ChipsProps } from './ChipGroup';

/** Width of the preceding chip that stays visible, to show that the row scrolls. */
const LEADING_OFFSET = 64;

/** One scrolling line of chips, which keeps the selected chip in view. */
export function ChipRow<Value extends string>(props: ChipsProps<Value>) {
  const { options, selectedValue, onSelect } = props;
  const scrollRef = useRef<ScrollView>(null);
  const chipOffsets = useRef(new Map<Value | undefined, number>());

  const scrollToChip = useCallback((value: Value | undefined) => {
    const offset = chipOffsets.current.get(value);
    if (offset === undefined) return;
    scrollRef.current?.scrollTo({ x: Math.max(0, offset - LEADING_OFFSET) });
  }, []);

  useEffect(() => scrollToChip(selectedValue), [scrollToChip, selectedValue]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {options.map(({ value, label }) => (
        <Chip
          key={value}
          label={label}
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
          onLayout={({ nativeEvent }) => {
            chipOffsets.current.set(value, nativeEvent.layout.x);
            if (value === selectedValue) scrollToChip(value);
          }}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { ...CONTENT_COLUMN, flexGrow: 0, flexShrink: 0 },
  rowContent: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingVertical: SPACING.sm },
});
