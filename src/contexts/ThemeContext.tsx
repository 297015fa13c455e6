import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { DAY_COLORS, NIGHT_COLORS, type ThemeColors } from '@/styles/tokens';

import { createRequiredContext } from './createRequiredContext';
import { useRecordValue } from './RecordsContext';

interface Theme {
  colors: ThemeColors;
  isDark: boolean;
}

const DAY_THEME: Theme = { colors: DAY_COLORS, isDark: false };
const NIGHT_THEME: Theme = { colors: NIGHT_COLORS, isDark: true };

const [ThemeContext, useTheme] = createRequiredContext<Theme>('ThemeContext');
export { useTheme };

export function ThemeProvider({ children }: { children: ReactNode }) {
  const preference = useRecordValue('settings').theme;
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  const theme = scheme === 'dark' ? NIGHT_THEME : DAY_THEME;

  // The root view shows during screen transitions and behind the keyboard.
  useEffect(() => void setBackgroundColorAsync(theme.colors.background), [theme]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
