import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useRecordValue } from '@/contexts/RecordsContext';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { SPACING } from '@/styles/tokens';

const MIN_COLUMN_COUNT = 10;
const POINT_HEIGHT = 6;
const BASE_HEIGHT = 4;

/** The stored scores as bars, oldest first, with the latest in gold. */
export function ScoreChart() {
  const { t } = useTranslation();
  const styles = useStyles();
  const scores = useRecordValue('quizResults').map(({ score }) => score);
  const columnCount = Math.max(MIN_COLUMN_COUNT, scores.length);
  const summary = scores.length > 0 ? scores.join(', ') : t('quiz.noResults');

  return (
    <Card accessible role="img" aria-label={`${t('quiz.recentScores')}: ${summary}`}>
      <AppText variant="caption" color="textSecondary">
        {t('quiz.recentScores')}
      </AppText>
      {scores.length === 0 && <AppText>{summary}</AppText>}
      <View style={[styles.chart, columnCount > MIN_COLUMN_COUNT && styles.denseChart]}>
        {Array.from({ length: columnCount }, (_, index) => (
          <View key={index} style={styles.column}>
            <AppText variant="footnote" color="textSecondary" scaling="none" style={styles.score}>
              {scores[index]}
            </AppText>
            <View
              style={[
                styles.bar,
                index === scores.length - 1 && styles.latestBar,
                { height: BASE_HEIGHT + (scores[index] ?? 0) * POINT_HEIGHT },
              ]}
            />
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  denseChart: { gap: 2 },
  column: { flex: 1, alignItems: 'center' },
  score: { width: 20, textAlign: 'center' },
  bar: { alignSelf: 'stretch', borderRadius: 3, backgroundColor: colors.chartBar },
  latestBar: { backgroundColor: colors.accent },
}));
