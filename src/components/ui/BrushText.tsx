import { FONT_FAMILIES } from '@/styles/tokens';

import { AppText, type AppTextProps } from './AppText';

interface BrushTextProps extends Pick<AppTextProps, 'color' | 'style'> {
  /** A value of `GLYPHS` or a content `glyph`: the font subset holds no other text. */
  children: string;
  size: number;
}

/** Decorative calligraphy, hidden from screen readers. */
export function BrushText({ size, style, ...textProps }: BrushTextProps) {
  return (
    <AppText
      {...textProps}
      aria-hidden
      isCentered
      scaling="none"
      style={[{ fontFamily: FONT_FAMILIES.brush, fontSize: size, lineHeight: size * 1.25 }, style]}
    />
  );
}
