import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { HomeScreen } from '@/screens/HomeScreen';
import type { TabParamList } from '@/types/navigation';

import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen
        name="Toasts"
        getComponent={() => require('@/screens/ToastLibraryScreen').ToastLibraryScreen}
      />
      <Tab.Screen name="Help" getComponent={() => require('@/screens/HelpScreen').HelpScreen} />
      <Tab.Screen
        name="Settings"
        getComponent={() => require('@/screens/SettingsScreen').SettingsScreen}
      />
    </Tab.Navigator>
  );
}
