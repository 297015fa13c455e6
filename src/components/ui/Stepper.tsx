import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '@/contexts/ServicesContext';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { SPACING } from '@/styles/tokens';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StepperProps {
  value: number;
  min: number;
  max: number;
  formatValue: (value: number) => string;
  onChange: (value: number) => void;
}

export function Stepper({ value, min, max, formatValue, onChange }: StepperProps) {
  const { t } = useTranslation();
  const { screenReader } = useServices();
  const styles = useStyles();

  function changeValue(nextValue: number) {
    onChange(nextValue);
    screenReader.announce(formatValue(nextValue));
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        label={t('common.fewer')}
        color="primary"
        disabled={value <= min}
        onPress={() => changeValue(value - 1)}
        style={styles.button}
      />
      <AppText variant="heading" scaling="limited" isCentered style={styles.value}>
        {formatValue(value)}
      </AppText>
      <IconButton
        icon="add"
        label={t('common.more')}
        color="primary"
        disabled={value >= max}
        onPress={() => changeValue(value + 1)}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  button: { width: 56, height: 48, backgroundColor: colors.primaryTint },
  value: { flex: 1 },
}));
