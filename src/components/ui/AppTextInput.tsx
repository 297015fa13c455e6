import type { Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';

import { SCALING_PROPS } from './AppText';

/** A themed input in the system font: the bundled subsets cannot cover what a user types. */
export function AppTextInput({ style, ...inputProps }: TextInputProps & { ref?: Ref<TextInput> }) {
  const { colors, isDark } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      // Android draws the selection opaque, behind the text. iOS takes its cursor from it too.
      selectionColor={Platform.OS === 'android' ? colors.highlight : colors.accent}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      {...SCALING_PROPS.limited}
      {...inputProps}
      style={[styles.input, { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
