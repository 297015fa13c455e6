import { StyleSheet } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import type { ThemeColors } from '@/styles/tokens';

/** Returns a hook for a style sheet that is built once per theme, at its first use. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const cache = new Map<ThemeColors, Styles>();

  return function useStyles() {
    const { colors } = useTheme();
    const styles = cache.get(colors) ?? StyleSheet.create(buildStyles(colors));
    cache.set(colors, styles);
    return styles;
  };
}
