import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { PressableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { getPhraseSource } from '@/content/phraseSources';
import { useLanguage } from '@/contexts/LanguageContext';
import { useTheme } from '@/contexts/ThemeContext';
import { SPACING } from '@/styles/tokens';
import type { PhraseReference } from '@/types/content';

/** A line in the interface language, which opens as a phrase card. */
export function SpokenLineCard({ reference }: { reference: PhraseReference }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const [line = ''] = getPhraseSource(reference, useLanguage()).lines;

  return (
    <PressableCard
      label={`${line} ${t('phraseCard.title')}`}
      onPress={() => navigation.navigate('PhraseCard', reference)}
    >
      <AppText variant="subtitle">{line}</AppText>
      <View style={styles.hint}>
        <Icon name="expand-outline" color={colors.accentText} size={16} />
        <AppText variant="footnoteStrong" color="accentText">
          {t('phraseCard.title')}
        </AppText>
      </View>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
