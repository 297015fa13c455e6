import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '@/hooks/createThemedStyles';
import { RADIUS, SHADOWS, SPACING } from '@/styles/tokens';

import { Touchable, type TouchableProps } from './Touchable';

interface ToneProps {
  /** The golden surface, for the one card that a screen emphasises. */
  isAccent?: boolean;
}

export function Card({ isAccent, style, ...viewProps }: ToneProps & ViewProps) {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, isAccent && styles.accent, style]} />;
}

export function PressableCard({ isAccent, style, ...rest }: ToneProps & TouchableProps) {
  const styles = useStyles();
  return <Touchable {...rest} style={[styles.card, isAccent && styles.accent, style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
  accent: { borderColor: colors.accentBorder, backgroundColor: colors.accentSurface },
}));
