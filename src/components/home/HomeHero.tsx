import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BrushText } from '@/components/ui/BrushText';
import { GoldFlecks } from '@/components/ui/GoldFlecks';
import { HeaderButton } from '@/components/ui/Header';
import { Seal } from '@/components/ui/Seal';
import { useTheme } from '@/contexts/ThemeContext';
import { useSearchAction } from '@/hooks/useSearchAction';
import { useSettings } from '@/hooks/useSettings';
import { GLYPHS } from '@/styles/glyphs';
import { BRAND_COLORS, CONTENT_COLUMN, GUTTER, SPACING } from '@/styles/tokens';

import { Mountains } from './Mountains';

/** The height by which Home's first card overlaps the hero. */
export const HERO_OVERLAP = 32;

export function HomeHero() {
  const { t } = useTranslation();
  const searchAction = useSearchAction();
  const { colors, isDark } = useTheme();
  const [, updateSettings] = useSettings();

  return (
    <LinearGradient colors={[colors.headerTop, colors.headerBottom]}>
      <GoldFlecks fleckCount={90} />
      <View aria-hidden style={styles.mountains}>
        <Mountains />
      </View>
      <View style={styles.content}>
        <View style={styles.row}>
          <View accessible role="heading" aria-label={t('app.name')} style={styles.wordmark}>
            <BrushText size={58} style={styles.gold}>
              {GLYPHS.wordmark}
            </BrushText>
            <Seal text={GLYPHS.regionSeal} size={16} />
          </View>
          <HeaderButton {...searchAction} />
          <HeaderButton
            icon={isDark ? 'sunny' : 'moon'}
            label={t(isDark ? 'home.switchToDay' : 'home.switchToNight')}
            onPress={() => updateSettings({ theme: isDark ? 'light' : 'dark' })}
          />
        </View>
        <AppText variant="caption" color="onHeader" scaling="limited" style={styles.subtitle}>
          {t('app.subtitle')}
        </AppText>
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  mountains: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  content: {
    ...CONTENT_COLUMN,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.sm,
    paddingBottom: HERO_OVERLAP + SPACING.xxl,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  wordmark: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  gold: { color: BRAND_COLORS.paleGold },
  subtitle: { paddingLeft: SPACING.xs },
});
