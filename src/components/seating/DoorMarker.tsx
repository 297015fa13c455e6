import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useTheme } from '@/contexts/ThemeContext';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { SPACING } from '@/styles/tokens';

export const DoorMarker = memo(function DoorMarker() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <View style={styles.row}>
      <View style={styles.wall} />
      <Icon name="arrow-up" color={colors.textSecondary} size={14} />
      <AppText variant="caption" color="textSecondary" scaling="limited">
        {t('seating.door')}
      </AppText>
      <View style={styles.wall} />
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  wall: {
    width: 68,
    height: 3,
    marginHorizontal: SPACING.xs,
    borderRadius: 2,
    backgroundColor: colors.accentBorder,
  },
}));
