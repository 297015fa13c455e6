import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/hooks/createThemedStyles';
import { RADIUS, SPACING } from '@/styles/tokens';

import { AppText } from './AppText';
import { BrushText } from './BrushText';
import { GoldFlecks } from './GoldFlecks';

interface EmptyStateProps {
  glyph: string;
  title: string;
  hint: string;
  /** Smaller and at the top, for a screen whose keyboard may be open. */
  isCompact?: boolean;
  /** The actions, shown under `hint`. */
  children?: ReactNode;
}

export function EmptyState({ glyph, title, hint, isCompact, children }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      <View style={[styles.square, isCompact && styles.compactSquare]}>
        <GoldFlecks fleckCount={45} maxRadius={6} />
        <BrushText size={isCompact ? 48 : 72} color="accentText">
          {glyph}
        </BrushText>
      </View>
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {hint}
      </AppText>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xxxl,
  },
  compactContainer: { justifyContent: 'flex-start', paddingTop: SPACING.md },
  compactSquare: { width: 80, height: 80, marginVertical: 0 },
  square: {
    width: 120,
    height: 120,
    alignSelf: 'center',
    justifyContent: 'center',
    marginVertical: SPACING.sm,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.accentSurface,
    overflow: 'hidden',
  },
}));
