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
      {/* Keeps the status bar on a dark ground after the hero has scrolled away. */}
      <View style={[styles.statusBarGround, { height: insets.top }]} />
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
  statusBarGround: { backgroundColor: colors.headerTop },
  content: {
    ...CONTENT_COLUMN,
    gap: SPACING.md,
    marginTop: -HERO_OVERLAP,
    paddingHorizontal: GUTTER,
    paddingBottom: GUTTER,
  },
}));
