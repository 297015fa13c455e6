import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useTheme } from '@/contexts/ThemeContext';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { RADIUS, SPACING } from '@/styles/tokens';

const STATEMENTS = [
  { key: 'culture', icon: 'book-outline' },
  { key: 'host', icon: 'people-outline' },
  { key: 'health', icon: 'leaf-outline' },
  { key: 'privacy', icon: 'lock-closed-outline' },
] as const;

export function DisclaimerStatements() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();

  return STATEMENTS.map(({ key, icon }) => (
    <View key={key} accessible style={styles.row}>
      <View style={styles.iconSquare}>
        <Icon name={icon} color={colors.primary} size={20} />
      </View>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{t(`disclaimer.${key}.title`)}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t(`disclaimer.${key}.text`)}
        </AppText>
      </View>
    </View>
  ));
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: SPACING.md },
  iconSquare: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: colors.primaryTint,
  },
  text: { flex: 1 },
}));
