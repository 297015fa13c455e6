import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { RADIUS, SPACING, type ColorName } from '@/styles/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const TONES = {
  tip: { icon: 'bulb', color: 'accentText', fill: 'accentSurface', border: 'accentBorder' },
  record: { icon: 'trophy', color: 'accentText', fill: 'accentSurface', border: 'accentBorder' },
  health: { icon: 'leaf', color: 'success', fill: 'successTint', border: 'successTint' },
  success: {
    icon: 'checkmark-circle',
    color: 'success',
    fill: 'successTint',
    border: 'successTint',
  },
  error: { icon: 'alert-circle', color: 'danger', fill: 'dangerTint', border: 'dangerTint' },
} satisfies Record<string, { icon: IconName } & Record<'color' | 'fill' | 'border', ColorName>>;

interface NoticeProps {
  tone?: keyof typeof TONES;
  title?: string;
  text?: string;
}

/** A tinted box with an icon: a tip, a health reminder or the outcome of an action. */
export function Notice({ tone = 'tip', title, text }: NoticeProps) {
  const { colors } = useTheme();
  const { icon, color, fill, border } = TONES[tone];

  return (
    <View style={[styles.notice, { backgroundColor: colors[fill], borderColor: colors[border] }]}>
      <View style={styles.icon}>
        <Icon name={icon} color={colors[color]} size={18} />
      </View>
      <View style={styles.text}>
        {title && (
          <AppText variant="bodyStrong" color={color}>
            {title}
          </AppText>
        )}
        {text && <AppText variant={title ? 'body' : 'caption'}>{text}</AppText>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  icon: { paddingTop: 2 },
  text: { flex: 1, gap: 2 },
});
