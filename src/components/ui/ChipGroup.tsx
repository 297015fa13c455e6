import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/styles/tokens';
import type { Option } from '@/types/option';

import { Chip } from './Chip';

export interface ChipsProps<Value> {
  options: readonly Option<Value>[];
  selectedValue?: Value;
  onSelect: (value: Value) => void;
}

/** Chips that wrap onto further lines. */
export function ChipGroup<Value extends string>(
  props: ChipsProps<Value> & { isCentered?: boolean },
) {
  return (
    <View style={[styles.group, props.isCentered && styles.centeredGroup]}>
      {props.options.map(({ value, label }) => (
        <Chip
          key={value}
          label={label}
          isSelected={value === props.selectedValue}
          onPress={() => props.onSelect(value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  centeredGroup: { justifyContent: 'center' },
});
