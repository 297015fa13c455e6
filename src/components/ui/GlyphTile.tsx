import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { BRAND_COLORS, type ColorName } from '@/styles/tokens';

import { BrushText } from './BrushText';

const TONES = {
  tint: { background: 'primaryTint', foreground: 'primary' },
  success: { background: 'successTint', foreground: 'success' },
  danger: { background: 'dangerTint', foreground: 'danger' },
  solid: { background: 'primary', foreground: 'onPrimary' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type GlyphTone = keyof typeof TONES;

interface GlyphTileProps {
  glyph: string;
  size?: number;
  tone?: GlyphTone;
}

/** A brush character on a tinted rounded square. */
export function GlyphTile({ glyph, size = 44, tone = 'tint' }: GlyphTileProps) {
  const { colors, isDark } = useTheme();
  const { background, foreground } = TONES[tone];
  const isGoldOnNavy = tone === 'solid' && !isDark;

  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.28 },
        { backgroundColor: colors[background] },
      ]}
    >
      <BrushText size={size * 0.66} color={foreground} style={isGoldOnNavy && styles.gold}>
        {glyph}
      </BrushText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  gold: { color: BRAND_COLORS.paleGold },
});
