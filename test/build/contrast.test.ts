/** The browser's contrast check skips text on gradients and artwork, so this covers those pairs. */
import { BRAND_COLORS, DAY_COLORS, NIGHT_COLORS } from '@/styles/tokens';

/** WCAG 2 relative luminance of a `#RRGGBB` colour. */
function getLuminance(color: string) {
  const [red, green, blue] = color.match(/\w\w/g)!.map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors: string[]) {
  const luminances = colors.map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each([
  ['day', DAY_COLORS],
  ['night', NIGHT_COLORS],
])('by %s', (_theme, themeColors) => {
  const colors = { ...BRAND_COLORS, ...themeColors };

  it.each([
    ['onHeader', 'headerTop'],
    ['onHeader', 'headerBottom'],
    ['accent', 'headerButton'],
    ['onAccent', 'gold'],
    ['onAccent', 'paleGold'],
    ['text', 'accentSurface'],
    ['textSecondary', 'accentSurface'],
    ['accentText', 'accentSurface'],
    ['danger', 'accentSurface'],
    ['text', 'highlight'],
    ['paleGold', 'snackbar'],
    ['ivory', 'navy'],
    ['ivory', 'vermilion'],
  ])('%s on %s reaches 4.5:1', (foreground, background) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
