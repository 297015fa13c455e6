// eslint-disable-next-line no-restricted-imports -- the one wrapper of Text
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { TEXT_VARIANTS, type ColorName, type TextVariant } from '@/styles/tokens';

/** How far text follows the system's text size. The large-text browser test reads `testID`. */
export const SCALING_PROPS = {
  full: {},
  /** For titles and buttons, whose long words would otherwise break on a small phone. */
  moderate: { maxFontSizeMultiplier: 1.7, testID: 'text-scaling-moderate' },
  /** For bars and labels whose space is fixed. */
  limited: { maxFontSizeMultiplier: 1.3, testID: 'text-scaling-limited' },
  /** For text that is part of a picture, or already very large. */
  none: { allowFontScaling: false, testID: 'text-scaling-none' },
} satisfies Record<string, TextProps>;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  scaling?: keyof typeof SCALING_PROPS;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  scaling = 'fontFamily' in TEXT_VARIANTS[variant] ? 'moderate' : 'full',
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      {...SCALING_PROPS[scaling]}
      {...textProps}
      style={[variantStyles[variant], { color: colors[color] }, isCentered && styles.center, style]}
    />
  );
}

/** A run inside an `AppText`, which inherits its font and size. */
export const TextRun = Text;

const variantStyles = StyleSheet.create(TEXT_VARIANTS);
const styles = StyleSheet.create({ center: { textAlign: 'center' } });
