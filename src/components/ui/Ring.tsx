import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';
import { SPACING } from '@/styles/tokens';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const RING_RADIUS = 96;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
/** A full circle that starts at the top and runs clockwise. */
const ARC = `M100 ${100 - RING_RADIUS}a${RING_RADIUS} ${RING_RADIUS} 0 0 1 0 ${2 * RING_RADIUS}a${RING_RADIUS} ${RING_RADIUS} 0 0 1 0 ${-2 * RING_RADIUS}`;

interface RingProps {
  size: number;
  /** The filled fraction of the ring, from 0 to 1. It animates without a React render. */
  progress: SharedValue<number>;
  children: ReactNode;
}

export function Ring({ size, progress, children }: RingProps) {
  const { colors } = useTheme();
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - progress.get()),
    strokeOpacity: progress.get() > 0 ? 1 : 0,
  }));

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox="0 0 200 200">
          <Circle
            cx={100}
            cy={100}
            r={RING_RADIUS}
            fill={colors.accentSurface}
            stroke={colors.border}
            strokeWidth={7}
          />
          <AnimatedPath
            d={ARC}
            fill="none"
            stroke={colors.accent}
            strokeWidth={7}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.md,
  },
});
