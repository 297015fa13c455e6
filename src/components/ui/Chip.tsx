import { View } from 'react-native';

import { createThemedStyles } from '@/hooks/createThemedStyles';
import { RADIUS, SPACING } from '@/styles/tokens';

import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Pick<TouchableProps, 'label' | 'onPress' | 'onLayout'> {
  isSelected?: boolean;
}

/** A 36 pt pill inside a 44 pt target. */
export function Chip({ isSelected, ...touchableProps }: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable {...touchableProps} aria-selected={isSelected} style={styles.target}>
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        <AppText
          variant="label"
          color={isSelected ? 'onPrimary' : 'primary'}
          scaling="limited"
          isCentered
        >
          {touchableProps.label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { justifyContent: 'center', paddingVertical: SPACING.xs, maxWidth: '100%' },
  pill: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.primaryTint,
  },
  selectedPill: { backgroundColor: colors.primary },
}));
