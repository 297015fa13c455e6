import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BriefingCard } from '@/components/home/BriefingCard';
import { HealthBanner } from '@/components/home/HealthBanner';
import { HERO_OVERLAP, HomeHero } from '@/components/home/HomeHero';
import { ModuleGrid } from '@/components/home/ModuleGrid';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { CONTENT_COLUMN, GUTTER, SPACING } from '@/styles/tokens';

export function HomeScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const styles = useStyles();

  return (
    <View style={styles.screen}>
      {/* Keeps a dark background behind the status bar when the hero scrolls out of view. */}
      <View style={[styles.statusBarBackground, { height: insets.top }]} />
      <ScrollView bounces={false}>
        <HomeHero />
        <View style={styles.content}>
          <BriefingCard />
          <SectionTitle>{t('home.modules')}</SectionTitle>
          <ModuleGrid />
        </View>
      </ScrollView>
      <HealthBanner />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  statusBarBackground: { backgroundColor: colors.headerTop },
  content: {
    ...CONTENT_COLUMN,
    gap: SPACING.md,
    marginTop: -HERO_OVERLAP,
    paddingHorizontal: GUTTER,
    paddingBottom: GUTTER,
  },
}));
