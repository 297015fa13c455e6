import { memo } from 'react';
import { View } from 'react-native';

import { AdviceRow } from '@/components/ui/AdviceRow';
import { AppText } from '@/components/ui/AppText';
import { BrushText } from '@/components/ui/BrushText';
import { Card } from '@/components/ui/Card';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { getNumeralGlyph } from '@/styles/glyphs';
import { BRAND_COLORS, RADIUS, SPACING } from '@/styles/tokens';
import type { Act } from '@/types/content';

/** One act beside its segment of the timeline. With large text the card takes the full width. */
export const ActCard = memo(function ActCard({ act }: { act: Act }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.row}>
      {!isLargeText && (
        <View style={styles.timeline}>
          <View style={styles.node}>
            <BrushText size={22} style={styles.numeral}>
              {getNumeralGlyph(act.order)}
            </BrushText>
          </View>
          <View style={styles.line} />
        </View>
      )}
      <Card style={styles.card}>
        <AppText role="heading" variant="title">
          {act.title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {act.summary}
        </AppText>
        {act.items.map((item) => (
          <AdviceRow key={item.text} {...item} />
        ))}
      </Card>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: SPACING.sm },
  timeline: { alignItems: 'center' },
  node: {
    width: 38,
    height: 38,
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: BRAND_COLORS.navy,
  },
  numeral: { color: BRAND_COLORS.paleGold },
  line: { flex: 1, width: 2, marginBottom: -SPACING.md, backgroundColor: colors.accentBorder },
  card: { flex: 1, padding: SPACING.md },
}));
