import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { ScoreChart } from '@/components/quiz/ScoreChart';
import { ScoreRing } from '@/components/quiz/ScoreRing';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Seal } from '@/components/ui/Seal';
import { getRank, QUIZ_LENGTH } from '@/domain/quiz';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { GLYPHS } from '@/styles/glyphs';
import { SPACING } from '@/styles/tokens';
import type { ScreenProps } from '@/types/navigation';

export function QuizResultScreen({ navigation, route }: ScreenProps<'QuizResult'>) {
  const { t } = useTranslation();
  const { score } = route.params;
  const rank = getRank(score);
  const rankTitle = t(`quiz.ranks.${rank}.title`);
  const ringSize = Math.min(240, useWindowDimensions().height * 0.26);
  useAnnouncement(t('quiz.resultSummary', { score, total: QUIZ_LENGTH, rankTitle }));

  return (
    <Screen
      kind="task"
      title={t('quiz.resultTitle')}
      footer={
        <>
          <Button label={t('quiz.review')} onPress={() => navigation.navigate('MistakeBook')} />
          <Button
            variant="outline"
            label={t('quiz.tryAgain')}
            onPress={() => navigation.replace('QuizRound', { mode: 'quiz' })}
          />
        </>
      }
    >
      <ScrollBody contentStyle={styles.content}>
        <ScoreRing score={score} size={ringSize} />
        <Row style={styles.rank}>
          <Seal text={GLYPHS[rank]} size={24} />
          <AppText role="heading" variant="display" scaling="limited" style={styles.rankTitle}>
            {rankTitle}
          </AppText>
        </Row>
        <AppText color="textSecondary" isCentered>
          {t(`quiz.ranks.${rank}.praise`)}
        </AppText>
        <ScoreChart />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  rank: { alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
  rankTitle: { flexShrink: 1, fontSize: 26 },
});
