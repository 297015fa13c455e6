import { memo, useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';

import {
  getNearestSeatIndex,
  getPointAngle,
  getSeatAngle,
  getShortestRotation,
} from '@/domain/fish';

import { FishArt } from './FishArt';
import { PlatterArt } from './PlatterArt';

const SNAP_TIMING = { duration: 240 };

const FishOnPlatter = memo(function FishOnPlatter({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 200 200">
      <PlatterArt />
      <FishArt />
    </Svg>
  );
});

interface FishPlatterProps {
  size: number;
  headSeatIndex: number;
  /** Called during a drag, each time the head passes to another seat, and at its end. */
  onHeadChange: (seatIndex: number) => void;
}

/** The platter follows a drag on the UI thread, and otherwise turns to `headSeatIndex`. */
export function FishPlatter({ size, headSeatIndex, onHeadChange }: FishPlatterProps) {
  const angle = useSharedValue(0);
  const pointerAngle = useSharedValue(0);
  /** The seat nearest the head during a drag, and `null` between drags. */
  const dragSeatIndex = useSharedValue<number | null>(null);
  const rotationStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${angle.get()}deg` }] }));

  useEffect(() => {
    if (dragSeatIndex.get() !== null) return;
    angle.set(withTiming(getSeatAngle(headSeatIndex, angle.get()), SNAP_TIMING));
  }, [headSeatIndex, angle, dragSeatIndex]);

  const pan = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('fish-pan')
        // Activates at the first movement, before the enclosing scroll view can.
        .minDistance(0)
        .onStart(({ x, y }) => {
          'worklet';
          pointerAngle.set(getPointAngle(x - size / 2, y - size / 2));
          dragSeatIndex.set(getNearestSeatIndex(angle.get()));
        })
        .onUpdate(({ x, y }) => {
          'worklet';
          const nextPointerAngle = getPointAngle(x - size / 2, y - size / 2);
          angle.set(angle.get() + getShortestRotation(pointerAngle.get(), nextPointerAngle));
          pointerAngle.set(nextPointerAngle);

          const seatIndex = getNearestSeatIndex(angle.get());
          if (seatIndex === dragSeatIndex.get()) return;
          dragSeatIndex.set(seatIndex);
          scheduleOnRN(onHeadChange, seatIndex);
        })
        .onEnd(() => {
          'worklet';
          const seatIndex = getNearestSeatIndex(angle.get());
          dragSeatIndex.set(null);
          angle.set(withTiming(getSeatAngle(seatIndex, angle.get()), SNAP_TIMING));
          // A drag that interrupts a turn can end at a seat that it has not reported.
          scheduleOnRN(onHeadChange, seatIndex);
        }),
    [size, onHeadChange, angle, pointerAngle, dragSeatIndex],
  );

  // The gesture's view stays still, so that its coordinates do not rotate with the platter.
  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false}>
        <Animated.View testID="fish" style={[styles.platter, rotationStyle]}>
          <FishOnPlatter size={size} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ platter: { pointerEvents: 'none' } });
