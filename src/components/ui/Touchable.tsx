import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { MIN_TARGET_SIZE } from '@/styles/tokens';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** The accessible name. It starts with the visible text, where there is any. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: named, at least 44 pt, and visibly pressed or disabled. */
export function Touchable({ label, style, ...pressableProps }: TouchableProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...pressableProps}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE },
  pressed: { opacity: 0.8, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.45 },
});
