import { memo, useId } from 'react';
import Svg, { Circle, ClipPath, Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';

import { createSeededRandom } from '@/domain/random';
import { BRAND_COLORS } from '@/styles/tokens';

/** Returns wavy vertical lines across the 200-unit canvas, about `spacing` units apart. */
function createGrainPath(spacing: number, seed: number): string {
  const random = createSeededRandom(seed);
  return Array.from({ length: 200 / spacing }, (_, index) => {
    const getX = () => (index * spacing + random() * 10).toFixed(1);
    return `M${getX()} 0C${getX()} 60 ${getX()} 130 ${getX()} 200`;
  }).join('');
}

const FINE_GRAIN = createGrainPath(8, 7001);
const BROAD_GRAIN = createGrainPath(20, 9001);

/** The wooden table, seen from above. */
export const TableTop = memo(function TableTop({ size }: { size: number }) {
  // Gradient ids are global in a document, and two tables can be mounted at once.
  const id = useId();
  return (
    <Svg width={size} height={size} viewBox="0 0 200 200">
      <Defs>
        <RadialGradient id={`${id}wood`} cx="40%" cy="34%" r="80%" fx="40%" fy="34%">
          <Stop offset={0} stopColor="#B9773F" />
          <Stop offset={0.65} stopColor="#92522A" />
          <Stop offset={1} stopColor="#6B361B" />
        </RadialGradient>
        <ClipPath id={`${id}edge`}>
          <Circle cx={100} cy={100} r={95} />
        </ClipPath>
      </Defs>
      <Circle cx={100} cy={100} r={100} fill="#4E2512" />
      <Circle cx={100} cy={100} r={95} fill={`url(#${id}wood)`} />
      <G clipPath={`url(#${id}edge)`} fill="none" stroke="#3F1C0B">
        <Path d={FINE_GRAIN} strokeWidth={0.5} strokeOpacity={0.18} />
        <Path d={BROAD_GRAIN} strokeWidth={1.1} strokeOpacity={0.22} />
      </G>
      <Circle
        cx={100}
        cy={100}
        r={90}
        fill="none"
        stroke={BRAND_COLORS.paleGold}
        strokeWidth={0.7}
      />
    </Svg>
  );
});
