import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/contexts/ThemeContext';
import { BRAND_COLORS, CONTENT_COLUMN, MIN_TARGET_SIZE, SPACING } from '@/styles/tokens';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';

export interface HeaderAction {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function HeaderButton(action: HeaderAction) {
  const { colors } = useTheme();
  return <IconButton {...action} color="accent" style={{ backgroundColor: colors.headerButton }} />;
}

interface HeaderProps {
  title: string;
  leftAction?: HeaderAction;
  rightAction?: HeaderAction;
}

export function Header({ title, leftAction, rightAction }: HeaderProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <LinearGradient
      colors={[colors.headerTop, colors.headerBottom]}
      style={{ paddingTop: insets.top }}
    >
      <View style={styles.row}>
        <View style={styles.side}>{leftAction && <HeaderButton {...leftAction} />}</View>
        <View style={styles.center}>
          <AppText role="heading" variant="subtitle" color="onHeader" scaling="limited" isCentered>
            {title}
          </AppText>
          <View style={styles.rule} />
        </View>
        <View style={styles.side}>{rightAction && <HeaderButton {...rightAction} />}</View>
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  row: {
    ...CONTENT_COLUMN,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
  },
  side: { width: MIN_TARGET_SIZE },
  center: { flex: 1, alignItems: 'center', gap: 2 },
  rule: { width: 28, height: 2, backgroundColor: BRAND_COLORS.gold },
});
