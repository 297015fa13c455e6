import { useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle, Rect } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';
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

/** Tumbles when it gets a `face`. Without one it is drawn blank, not yet rolled. */
export function Die({ face, size }: { face?: number; size: number }) {
  const { colors } = useTheme();
  const tumble = useSharedValue(1);
  const tumbleStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${(tumble.get() - 1) * 360}deg` }, { scale: 0.5 + tumble.get() / 2 }],
  }));

  useEffect(() => {
    if (face === undefined) return;
    tumble.set(0);
    tumble.set(withTiming(1, { duration: 360 }));
  }, [face, tumble]);

  // On Chinese dice the one and the four are red.
  const pipColor = face === 1 || face === 4 ? BRAND_COLORS.vermilion : BRAND_COLORS.navy;

  return (
    <Animated.View style={tumbleStyle}>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Rect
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
