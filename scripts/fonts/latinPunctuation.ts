import { createFont } from 'fonteditor-core';
import { create, type Font } from 'fontkit';

const QUOTATION_MARKS = '‘’“”';

/**
 * Noto Serif SC sets curly quotes a full character wide and the ellipsis at mid-height, which
 * breaks English ("Don’ t"), and React Native cannot switch on the `pwid` feature. This maps the
 * quotes to their proportional glyphs and lowers the ellipsis. `fontData` must keep `pwid`.
 */
export function applyLatinPunctuation(fontData: Buffer): Buffer {
  const shaper = create(fontData) as Font;
  const font = createFont(fontData, { type: 'ttf', kerning: true });

  function getGlyph(character: string, features: string[] = []) {
    const glyphId = shaper.layout(character, features).glyphs[0]?.id ?? 0;
    const glyph = font.get().glyf[glyphId];
    if (glyphId === 0 || !glyph) throw new Error(`The font has no glyph for "${character}".`);
    return glyph;
  }

  for (const mark of QUOTATION_MARKS) {
    getGlyph(mark).unicode = [];
    getGlyph(mark, ['pwid']).unicode = [mark.charCodeAt(0)];
  }

  const ellipsis = getGlyph('…');
  const offset = ellipsis.yMin - getGlyph('.').yMin;
  for (const point of ellipsis.contours.flat()) point.y -= offset;
  ellipsis.yMin -= offset;
  ellipsis.yMax -= offset;

  return font.write({ type: 'ttf', kerning: true, toBuffer: true });
}
