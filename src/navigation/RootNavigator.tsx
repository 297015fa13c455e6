import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';

import { useTheme } from '@/contexts/ThemeContext';
import type { StackParamList } from '@/types/navigation';

import { SCREEN_LOADERS, SCREEN_OPTIONS, type PushedScreenName } from './stackScreens';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

function renderScreen<Name extends PushedScreenName>(name: Name) {
  return (
    <Stack.Screen
      key={name}
      name={name}
      getComponent={SCREEN_LOADERS[name]}
      options={SCREEN_OPTIONS[name]}
    />
  );
}

const PUSHED_SCREENS = (Object.keys(SCREEN_LOADERS) as PushedScreenName[]).map(renderScreen);

const PRELOAD_DELAY_MS = 100;

/** Evaluates the two largest libraries after Home's first paint, so that no tap waits for them. */
function schedulePreload(): void {
  setTimeout(() => require('react-native').FlatList, PRELOAD_DELAY_MS);
  setTimeout(() => require('react-native-reanimated'), PRELOAD_DELAY_MS);
}

export function RootNavigator() {
  const { colors, isDark } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, isDark]);

  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={schedulePreload}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {PUSHED_SCREENS}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
