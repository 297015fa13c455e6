import createIconSet from '@expo/vector-icons/createIconSet';
import { memo } from 'react';

import { FONT_ASSETS, ICON_FONT_FAMILY } from '@/styles/fonts';

import iconGlyphs from '../../../assets/fonts/icon-glyphs.json';
import { SCALING_PROPS } from './AppText';

/** To add an Ionicon, list it in `scripts/fonts/iconNames.ts` and run `npm run fonts`. */
export type IconName = keyof typeof iconGlyphs;

const IconSet = createIconSet(iconGlyphs, ICON_FONT_FAMILY, FONT_ASSETS[ICON_FONT_FAMILY]);

interface IconProps {
  name: IconName;
  color: string;
  size?: number;
}

export const Icon = memo(function Icon({ name, color, size = 22 }: IconProps) {
  return <IconSet aria-hidden name={name} color={color} size={size} {...SCALING_PROPS.none} />;
});
