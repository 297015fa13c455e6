import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { PressableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { useTheme } from '@/contexts/ThemeContext';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { BRAND_COLORS, RADIUS, SPACING } from '@/styles/tokens';

export function BriefingCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();

  return (
    <PressableCard
      isAccent
      label={`${t('briefing.formTitle')} ${t('home.briefingHint')}`}
      onPress={() => navigation.navigate('BriefingForm')}
      style={styles.card}
    >
      {!isLargeText && (
        <View style={styles.iconSquare}>
          <Icon name="compass" color={BRAND_COLORS.deepNavy} size={26} />
        </View>
      )}
      <View style={styles.text}>
        <AppText variant="subtitle">{t('briefing.formTitle')}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t('home.briefingHint')}
        </AppText>
      </View>
      <Icon name="chevron-forward" color={colors.accentText} size={20} />
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  iconSquare: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: BRAND_COLORS.gold,
  },
  text: { flex: 1 },
});
