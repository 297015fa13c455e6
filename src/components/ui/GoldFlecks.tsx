import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { createSeededRandom, type Random } from '@/domain/random';
import { BRAND_COLORS } from '@/styles/tokens';

const CANVAS_WIDTH = 360;
const CANVAS_HEIGHT = 480;
const CORNER_COUNT = 5;
const SHADES = [BRAND_COLORS.gold, BRAND_COLORS.paleGold, BRAND_COLORS.darkGold];

/** Returns the path of one irregular polygon. Radii are skewed far below `maxRadius`. */
function createFleckPath(maxRadius: number, random: Random): string {
  const centerX = random() * CANVAS_WIDTH;
  const centerY = random() * CANVAS_HEIGHT;
  const radius = 0.4 + random() ** 4 * maxRadius;
  const points = Array.from({ length: CORNER_COUNT }, (_, index) => {
    const angle = ((index + random() * 0.8) / CORNER_COUNT) * 2 * Math.PI;
    const distance = radius * (0.5 + random() * 0.7);
    const x = centerX + Math.cos(angle) * distance;
    const y = centerY + Math.sin(angle) * distance;
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  });
  return `M${points.join('L')}Z`;
}

interface GoldFlecksProps {
  fleckCount: number;
  maxRadius?: number;
  opacity?: number;
}

/** `fleckCount` gold polygons over the parent view, at the same positions in every render. */
export const GoldFlecks = memo(function GoldFlecks({
  fleckCount,
  maxRadius = 1.8,
  opacity = 0.5,
}: GoldFlecksProps) {
  const random = createSeededRandom(1080);
  const createShadePath = () =>
    Array.from({ length: fleckCount / SHADES.length }, () => createFleckPath(maxRadius, random));

  return (
    <View aria-hidden style={styles.layer}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${CANVAS_WIDTH} ${CANVAS_HEIGHT}`}
        preserveAspectRatio="xMidYMid slice"
      >
        {SHADES.map((shade) => (
          <Path key={shade} d={createShadePath().join('')} fill={shade} fillOpacity={opacity} />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
