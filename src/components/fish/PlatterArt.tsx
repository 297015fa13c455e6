import { useId } from 'react';
import { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import { BRAND_COLORS } from '@/styles/tokens';

const COBALT = '#2938A3';
const WAVE_COUNT = 24;

function formatPoint(degrees: number, radius: number): string {
  const radians = (degrees * Math.PI) / 180;
  const x = 100 + radius * Math.sin(radians);
  const y = 100 - radius * Math.cos(radians);
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** Returns a ring of arches around the rim, each `span` degrees wide. */
function createWavePath(span: number, controlRadius: number): string {
  return Array.from({ length: WAVE_COUNT }, (_, index) => {
    const angle = (index * 360) / WAVE_COUNT;
    const start = formatPoint(angle - span / 2, 83);
    const end = formatPoint(angle + span / 2, 83);
    return `M${start}Q${formatPoint(angle, controlRadius)} ${end}`;
  }).join('');
}

const WAVES = createWavePath(14, 101) + createWavePath(8, 93);

/** A blue-and-white plate, for an `Svg` with a 200-unit view box. */
export function PlatterArt() {
  const glazeId = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={glazeId}>
          <Stop offset={0.6} stopColor="#FFFFFF" />
          <Stop offset={1} stopColor="#DFE5F4" />
        </RadialGradient>
      </Defs>
      <Circle cx={100} cy={100} r={99} fill={BRAND_COLORS.navy} />
      <Circle cx={100} cy={100} r={96.5} fill={`url(#${glazeId})`} />
      <Path d={WAVES} fill="none" stroke={COBALT} strokeWidth={1.2} />
      <Circle cx={100} cy={100} r={81} fill="none" stroke={COBALT} strokeWidth={1.4} />
      <Circle cx={100} cy={100} r={78} fill="none" stroke={COBALT} strokeWidth={0.5} />
    </>
  );
}
