import brushFont from '../../assets/fonts/RuxiBrush.ttf';
import iconFont from '../../assets/fonts/RuxiIcons.ttf';
import serifFont from '../../assets/fonts/RuxiSerif.ttf';
import { FONT_FAMILIES } from './tokens';

export const ICON_FONT_FAMILY = 'RuxiIcons';

/** The subsets that `npm run fonts` writes, by family name. */
export const FONT_ASSETS = {
  [FONT_FAMILIES.serif]: serifFont,
  [FONT_FAMILIES.brush]: brushFont,
  [ICON_FONT_FAMILY]: iconFont,
};
