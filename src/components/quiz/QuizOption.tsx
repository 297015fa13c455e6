import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { PressableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { useTheme } from '@/contexts/ThemeContext';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { RADIUS, SPACING } from '@/styles/tokens';

const LETTERS = 'ABCD';

interface QuizOptionProps {
  displayIndex: number;
  text: string;
  /** Set after the answer, on the right option and on a wrongly chosen one. */
  verdict?: 'right' | 'wrong';
  isAnswered: boolean;
  onPress: () => void;
}

export function QuizOption({ displayIndex, text, verdict, isAnswered, onPress }: QuizOptionProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <PressableCard
      testID="quiz-option"
      label={verdict ? `${text}, ${t(`quiz.verdicts.${verdict}`)}` : text}
      aria-disabled={isAnswered}
      onPress={onPress}
      style={[styles.option, verdict && styles[verdict]]}
    >
      <View style={styles.letter}>
        <AppText variant="subtitle" color="primary" scaling="none" isCentered>
          {LETTERS.charAt(displayIndex)}
        </AppText>
      </View>
      <AppText style={styles.text}>{text}</AppText>
      {/* The slot is always there, so that the text does not reflow when a verdict appears. */}
      <View style={styles.verdictSlot}>
        {verdict === 'right' && <Icon name="checkmark-circle" color={colors.success} />}
        {verdict === 'wrong' && <Icon name="close-circle" color={colors.danger} />}
      </View>
    </PressableCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md },
  right: { borderColor: colors.success, backgroundColor: colors.successTint },
  wrong: { borderColor: colors.danger, backgroundColor: colors.dangerTint },
  letter: {
    width: 32,
    height: 32,
    justifyContent: 'center',
    marginRight: SPACING.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.primaryTint,
  },
  text: { flex: 1 },
  verdictSlot: { width: 22 },
}));
