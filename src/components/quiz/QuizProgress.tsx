import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useTheme } from '@/contexts/ThemeContext';
import { QUIZ_LENGTH } from '@/domain/quiz';
import { SPACING } from '@/styles/tokens';

interface QuizProgressProps {
  questionIndex: number;
  questionCount: number;
  /** Whether each answered question was right. */
  outcomes: boolean[];
}

export function QuizProgress({ questionIndex, questionCount, outcomes }: QuizProgressProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const position = { number: questionIndex + 1, total: questionCount };

  function getSegmentColor(index: number): string {
    if (index < outcomes.length) return outcomes[index] ? colors.success : colors.danger;
    return index === questionIndex ? colors.accent : colors.border;
  }

  return (
    <View accessible role="img" aria-label={t('quiz.progress', position)} style={styles.row}>
      <View style={[styles.bar, questionCount <= QUIZ_LENGTH && styles.spacedBar]}>
        {Array.from({ length: questionCount }, (_, index) => (
          <View key={index} style={[styles.segment, { backgroundColor: getSegmentColor(index) }]} />
        ))}
      </View>
      <AppText variant="caption" color="textSecondary">
        {`${position.number} / ${position.total}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  bar: { flex: 1, flexDirection: 'row' },
  spacedBar: { gap: SPACING.xs },
  segment: { flex: 1, height: 6, borderRadius: 3 },
});
