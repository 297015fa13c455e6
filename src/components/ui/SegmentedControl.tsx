import { View } from 'react-native';

import { createThemedStyles } from '@/hooks/createThemedStyles';
import { RADIUS, SPACING } from '@/styles/tokens';
import type { Option } from '@/types/option';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: readonly Option<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  isDisabled?: boolean;
}

export function SegmentedControl<Value extends string | number>({
  options,
  selectedValue,
  onSelect,
  isDisabled = false,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" collapsable={false} style={styles.track}>
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            label={label}
            aria-checked={isSelected}
            disabled={isDisabled && !isSelected}
            onPress={() => onSelect(value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <AppText
              variant="label"
              color={isSelected ? 'onPrimary' : 'primary'}
              scaling="limited"
              isCentered
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: RADIUS.control + 2,
    backgroundColor: colors.primaryTint,
  },
  segment: { flex: 1, justifyContent: 'center', padding: SPACING.xs, borderRadius: RADIUS.control },
  selectedSegment: { backgroundColor: colors.primary },
}));
