import { memo } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import type { SeatLabels } from '@/hooks/useSeatLabels';
import { BRAND_COLORS, RADIUS, SHADOWS } from '@/styles/tokens';

interface SeatBadgeProps extends SeatLabels {
  size: number;
  isEmpty: boolean;
  isMarked: boolean;
  /** Red label across the edge of a marked badge. */
  tag?: string;
  /** The side of the circle on which `name` is printed, if at all. */
  nameSide?: 'above' | 'below';
  nameWidth: number;
}

export const SeatBadge = memo(function SeatBadge(props: SeatBadgeProps) {
  const { badge, name, isHost, size, isEmpty, isMarked, tag, nameSide, nameWidth } = props;
  const styles = useStyles();
  const nameOffset = size + (isMarked ? 8 : 1);

  return (
    <View style={[styles.circle, isHost && styles.host, isEmpty && styles.empty]}>
      {isMarked && <View style={styles.ring} />}
      <AppText
        variant="subtitle"
        color={isEmpty ? 'textSecondary' : 'accentText'}
        scaling="none"
        style={[{ fontSize: size * 0.3, lineHeight: size * 0.45 }, isHost && styles.ivory]}
      >
        {badge}
      </AppText>
      {nameSide && (
        <AppText
          variant="footnote"
          color="textSecondary"
          scaling="none"
          isCentered
          style={[
            styles.name,
            { width: nameWidth },
            nameSide === 'above' ? { bottom: nameOffset } : { top: nameOffset },
          ]}
        >
          {name}
        </AppText>
      )}
      {tag && (
        <View style={[styles.tagLayer, nameSide === 'above' ? styles.tagBelow : styles.tagAbove]}>
          <AppText variant="footnoteStrong" scaling="none" style={[styles.tag, styles.ivory]}>
            {tag}
          </AppText>
        </View>
      )}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  circle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.accentSurface,
    boxShadow: SHADOWS.card,
  },
  host: { backgroundColor: BRAND_COLORS.navy },
  empty: {
    borderStyle: 'dashed',
    borderColor: colors.accentBorder,
    backgroundColor: colors.background,
  },
  ivory: { color: BRAND_COLORS.ivory },
  ring: {
    position: 'absolute',
    inset: -8,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: colors.accent,
    boxShadow: SHADOWS.glow,
  },
  name: { position: 'absolute', lineHeight: 14 },
  tagLayer: { position: 'absolute', width: 80, alignItems: 'center' },
  tagAbove: { top: -12 },
  tagBelow: { bottom: -12 },
  tag: {
    paddingHorizontal: 7,
    borderRadius: 9,
    overflow: 'hidden',
    backgroundColor: BRAND_COLORS.vermilion,
  },
}));
