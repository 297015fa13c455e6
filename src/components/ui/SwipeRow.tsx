import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useTheme } from '@/contexts/ThemeContext';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { RADIUS, SPACING } from '@/styles/tokens';

import { Icon } from './Icon';

const ACTIVATION_DISTANCE = 12;
const REMOVE_DISTANCE = 96;
const SLIDE_TIMING = { duration: 160 };

interface SwipeRowProps {
  /** The gesture's test id. */
  id: string;
  onRemove: () => void;
  /** Must hold a button that also removes the row: a swipe has no accessibility action. */
  children: ReactNode;
}

/** A row that is removed by a swipe to the left. */
export function SwipeRow({ id, onRemove, children }: SwipeRowProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const offset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const pan = Gesture.Pan()
    .withTestId(`swipe-${id}`)
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      'worklet';
      offset.set(Math.min(0, translationX));
    })
    .onEnd(({ translationX }, isCompleted) => {
      'worklet';
      const isRemoved = isCompleted && translationX < -REMOVE_DISTANCE;
      offset.set(
        withTiming(isRemoved ? -width : 0, SLIDE_TIMING, (isFinished) => {
          'worklet';
          if (isRemoved && isFinished) scheduleOnRN(onRemove);
        }),
      );
    });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false}>
        <View style={styles.backdrop}>
          <Icon name="trash-outline" color={colors.danger} size={24} />
        </View>
        <Animated.View style={slideStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: {
    ...StyleSheet.absoluteFill,
    alignItems: 'flex-end',
    justifyContent: 'center',
    margin: 1,
    paddingRight: SPACING.xxl,
    borderRadius: RADIUS.card,
    backgroundColor: colors.dangerTint,
  },
}));
