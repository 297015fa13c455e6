import Svg, { Path } from 'react-native-svg';

import { BRAND_COLORS } from '@/styles/tokens';

const FAR_RIDGE =
  'M90 110C150 100 175 66 205 62S232 72 250 48 280 6 298 8 322 46 342 50 372 36 390 44';
const NEAR_RIDGE = 'M0 110V96C50 88 90 104 150 98S220 74 256 80 300 62 328 66 366 86 390 78V110Z';

/** Mount Tai in gold outline, stretched to the parent's width. */
export function Mountains() {
  return (
    <Svg width="100%" height={110} viewBox="0 0 390 110" preserveAspectRatio="none">
      <Path d={`${FAR_RIDGE}V110Z`} fill={BRAND_COLORS.gold} fillOpacity={0.09} />
      <Path d={NEAR_RIDGE} fill={BRAND_COLORS.gold} fillOpacity={0.12} />
      <Path
        d={FAR_RIDGE}
        fill="none"
        stroke={BRAND_COLORS.gold}
        strokeWidth={0.8}
        strokeOpacity={0.55}
      />
    </Svg>
  );
}
