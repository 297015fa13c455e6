import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionRow } from '@/components/ui/ActionRow';
import { AppText } from '@/components/ui/AppText';
import { PressableCard } from '@/components/ui/Card';
import { GlyphTile } from '@/components/ui/GlyphTile';
import { Grid } from '@/components/ui/Grid';
import { useContentWidth } from '@/hooks/useContentWidth';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { GLYPHS } from '@/styles/glyphs';
import { SPACING } from '@/styles/tokens';
import type { StackParamList, TabParamList } from '@/types/navigation';

const WIDE_CONTENT_WIDTH = 520;

const MODULES = [
  { key: 'quickReference', screen: 'QuickReference' },
  { key: 'seating', screen: 'Seating' },
  { key: 'toastingFlow', screen: 'ToastingFlow' },
  { key: 'fish', screen: 'Fish' },
  { key: 'toasts', screen: 'Toasts' },
  { key: 'scenes', screen: 'Scenes' },
  { key: 'games', screen: 'Games' },
  { key: 'quiz', screen: 'Quiz' },
  { key: 'favorites', screen: 'Favorites' },
] as const;

/** The nine tiles. With large text they become rows, so that no label breaks inside a word. */
export function ModuleGrid() {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<StackParamList & TabParamList>>();
  const isLargeText = useIsLargeText();
  const isWide = useContentWidth() >= WIDE_CONTENT_WIDTH;

  if (isLargeText) {
    return MODULES.map(({ key, screen }) => (
      <ActionRow key={key} title={t(`${key}.title`)} onPress={() => navigation.navigate(screen)} />
    ));
  }

  return (
    <Grid columnCount={3}>
      {MODULES.map(({ key, screen }, index) => (
        <PressableCard
          key={key}
          label={t(`${key}.title`)}
          onPress={() => navigation.navigate(screen)}
          style={[styles.tile, isWide && styles.wideTile]}
        >
          <GlyphTile
            glyph={GLYPHS[key]}
            size={isWide ? 88 : 54}
            tone={index === 0 ? 'solid' : 'tint'}
          />
          <AppText variant={isWide ? 'bodyStrong' : 'label'} isCentered style={styles.label}>
            {t(`${key}.title`)}
          </AppText>
        </PressableCard>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, alignItems: 'center', paddingHorizontal: 2, paddingVertical: SPACING.md },
  wideTile: { gap: SPACING.lg, paddingVertical: SPACING.xxxl },
  label: { alignSelf: 'stretch' },
});
