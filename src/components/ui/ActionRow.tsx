import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { SPACING } from '@/styles/tokens';

import { AppText } from './AppText';
import { PressableCard } from './Card';
import { GlyphTile, type GlyphTone } from './GlyphTile';
import { Icon } from './Icon';

interface ActionRowProps {
  title: string;
  subtitle?: string;
  glyph?: string;
  tone?: GlyphTone;
  onPress: () => void;
}

/** A card that leads to another screen: brush character, title, subtitle and chevron. */
export function ActionRow({ title, subtitle, glyph, tone, onPress }: ActionRowProps) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <PressableCard
      label={subtitle ? `${title}, ${subtitle}` : title}
      onPress={onPress}
      style={styles.row}
    >
      {glyph && !isLargeText && <GlyphTile glyph={glyph} tone={tone} />}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        {subtitle && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      <Icon name="chevron-forward" color={colors.textSecondary} size={18} />
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingRight: SPACING.md,
  },
  text: { flex: 1 },
});
