import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/contexts/ThemeContext';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { CONTENT_COLUMN } from '@/styles/tokens';
import type { TabParamList } from '@/types/navigation';

const TABS: { name: keyof TabParamList; icon: IconName; activeIcon: IconName }[] = [
  { name: 'Home', icon: 'home-outline', activeIcon: 'home' },
  { name: 'Toasts', icon: 'chatbubble-ellipses-outline', activeIcon: 'chatbubble-ellipses' },
  { name: 'Help', icon: 'help-buoy-outline', activeIcon: 'help-buoy' },
  { name: 'Settings', icon: 'settings-outline', activeIcon: 'settings' },
];

/** VoiceOver has no trait for the `tab` role. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** Unlike the default bar, this one grows with the system's text size. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const activeName = state.routeNames[state.index];

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" collapsable={false} style={styles.row}>
        {TABS.map(({ name, icon, activeIcon }) => {
          const isActive = name === activeName;
          const color = isActive ? 'primary' : 'textSecondary';
          return (
            <Touchable
              key={name}
              role={TAB_ROLE}
              label={t(`tabs.${name}`)}
              aria-selected={isActive}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon name={isActive ? activeIcon : icon} color={colors[color]} size={24} />
              <AppText
                variant={isActive ? 'footnoteStrong' : 'footnote'}
                color={color}
                scaling="limited"
                isCentered
                style={styles.label}
              >
                {t(`tabs.${name}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  row: { ...CONTENT_COLUMN, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', paddingTop: 6, paddingBottom: 4 },
  label: { alignSelf: 'stretch' },
}));
