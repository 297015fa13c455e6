import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { SPACING } from '@/styles/tokens';

import { AppText } from './AppText';
import { Card } from './Card';
import { GlyphTile } from './GlyphTile';
import { GoldFlecks } from './GoldFlecks';

interface TitleCardProps {
  glyph: string;
  title: string;
  subtitle: string;
}

/** The golden card that opens a detail page. */
export function TitleCard({ glyph, title, subtitle }: TitleCardProps) {
  const isLargeText = useIsLargeText();
  return (
    <Card isAccent style={styles.card}>
      <GoldFlecks fleckCount={90} opacity={0.35} />
      {!isLargeText && <GlyphTile glyph={glyph} size={64} tone="solid" />}
      <View style={styles.text}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {subtitle}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, overflow: 'hidden' },
  text: { flex: 1 },
});
