import { useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle, Rect } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';
import type { Roll } from '@/domain/diceGame';
import { BRAND_COLORS } from '@/styles/tokens';

/** The pips of each face, as cells of a 3 × 3 grid in reading order. */
const PIP_CELLS: Record<number, number[]> = {
  1: [4],
  2: [2, 6],
  3: [2, 4, 6],
  4: [0, 2, 6, 8],
  5: [0, 2, 4, 6, 8],
  6: [0, 2, 3, 5, 6, 8],
};

interface DieProps {
  /** The die spins for each new roll, and is drawn blank without one. */
  roll?: Roll;
  index: number;
  size: number;
}

export function Die({ roll, index, size }: DieProps) {
  const face = roll?.[index];
  const { colors } = useTheme();
  const rollProgress = useSharedValue(1);
  const rollStyle = useAnimatedStyle(() => ({
    transform: [
      { rotate: `${(rollProgress.get() - 1) * 360}deg` },
      { scale: 0.5 + rollProgress.get() / 2 },
    ],
  }));

  useEffect(() => {
    if (!roll) return;
    rollProgress.set(0);
    rollProgress.set(withTiming(1, { duration: 360 }));
  }, [roll, rollProgress]);

  // On Chinese dice the one and the four are red.
  const pipColor = face === 1 || face === 4 ? BRAND_COLORS.vermilion : BRAND_COLORS.navy;

  return (
    <Animated.View style={rollStyle}>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Rect
          // On iOS a removed `strokeDasharray` keeps its old value, so the shape is remounted.
          key={face ? 'rolled' : 'blank'}
          x={1}
          y={1}
          width={62}
          height={62}
          rx={14}
          fill={face ? BRAND_COLORS.ivory : colors.primaryTint}
          stroke={face ? colors.accent : colors.accentBorder}
          strokeWidth={2}
          strokeDasharray={face ? undefined : [5, 5]}
        />
        {PIP_CELLS[face ?? 0]?.map((cell) => (
          <Circle
            key={cell}
            cx={17 + (cell % 3) * 15}
            cy={17 + Math.floor(cell / 3) * 15}
            r={face === 1 ? 11 : 5.5}
            fill={pipColor}
          />
        ))}
      </Svg>
    </Animated.View>
  );
}
