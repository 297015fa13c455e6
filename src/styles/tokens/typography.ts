import type { TextStyle } from 'react-native';

/** Each family has one weight: Android falls back to the system font when `fontWeight` is set. */
export const FONT_FAMILIES = { serif: 'RuxiSerif', brush: 'RuxiBrush' } as const;

export const TEXT_VARIANTS = {
  display: { fontFamily: FONT_FAMILIES.serif, fontSize: 28, lineHeight: 38 },
  heading: { fontFamily: FONT_FAMILIES.serif, fontSize: 24, lineHeight: 34 },
  title: { fontFamily: FONT_FAMILIES.serif, fontSize: 20, lineHeight: 30 },
  subtitle: { fontFamily: FONT_FAMILIES.serif, fontSize: 18, lineHeight: 28 },
  body: { fontSize: 16, lineHeight: 25 },
  bodyStrong: { fontSize: 16, lineHeight: 24, fontWeight: '600' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 14, lineHeight: 21 },
  footnote: { fontSize: 12, lineHeight: 18 },
  footnoteStrong: { fontSize: 12, lineHeight: 18, fontWeight: '600' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
