import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { BRAND_COLORS, RADIUS, SPACING, type ColorName } from '@/styles/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  gold: 'onAccent',
  outline: 'primary',
  destructive: 'danger',
} satisfies Record<string, ColorName>;

const GOLD_GRADIENT = [BRAND_COLORS.paleGold, BRAND_COLORS.gold] as const;

interface ButtonProps extends TouchableProps {
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  /** A tall button with a serif label, for games. */
  isLarge?: boolean;
  /** Leaves `label` to screen readers, where there is no room for it. */
  isIconOnly?: boolean;
}

export function Button(props: ButtonProps) {
  const { variant = 'primary', icon, isLarge, isIconOnly, style, ...rest } = props;
  const { colors } = useTheme();
  const styles = useStyles();
  const labelColor = LABEL_COLORS[variant];

  return (
    <Touchable {...rest} style={[styles.button, styles[variant], isLarge && styles.large, style]}>
      {variant === 'gold' && (
        <LinearGradient colors={GOLD_GRADIENT} style={StyleSheet.absoluteFill} />
      )}
      {icon && <Icon name={icon} color={colors[labelColor]} size={20} />}
      {!isIconOnly && (
        <AppText
          variant={isLarge ? 'display' : 'bodyStrong'}
          scaling={isLarge ? 'limited' : 'moderate'}
          color={labelColor}
          isCentered
          style={styles.label}
        >
          {rest.label}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
  large: { minHeight: 88, borderRadius: 16 },
  primary: { backgroundColor: colors.primary },
  gold: { backgroundColor: colors.accent },
  outline: { borderWidth: 1, borderColor: colors.primary },
  destructive: { borderWidth: 1, borderColor: colors.danger },
  label: { flexShrink: 1 },
}));
