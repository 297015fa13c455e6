import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, TextRun } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/contexts/ThemeContext';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { CONTENT_COLUMN, GUTTER, SPACING } from '@/styles/tokens';

export function HealthBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <View style={styles.banner}>
      <Touchable
        label={`${t('home.healthNotice')} ${t('home.declineLink')}`}
        onPress={() => navigation.navigate('Decline')}
        style={styles.row}
      >
        <Icon name="leaf" color={colors.success} size={18} />
        <AppText variant="footnote" color="success" scaling="limited" style={styles.text}>
          {t('home.healthNotice')} <TextRun style={styles.link}>{t('home.declineLink')}</TextRun>
        </AppText>
        <Icon name="chevron-forward" color={colors.success} size={16} />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: { backgroundColor: colors.successTint },
  row: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1, fontSize: 13, lineHeight: 19 },
  link: { fontWeight: '600', textDecorationLine: 'underline' },
}));
