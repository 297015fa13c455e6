import { useTranslation } from 'react-i18next';

import { RankList } from '@/components/quiz/RankList';
import { ScoreChart } from '@/components/quiz/ScoreChart';
import { ActionRow } from '@/components/ui/ActionRow';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { TitleCard } from '@/components/ui/TitleCard';
import { useCollection } from '@/hooks/useContent';
import { useMistakes } from '@/hooks/useMistakes';
import { GLYPHS } from '@/styles/glyphs';
import type { ScreenProps } from '@/types/navigation';

export function QuizScreen({ navigation }: ScreenProps<'Quiz'>) {
  const { t } = useTranslation();
  const bankSize = useCollection('questions').length;
  const mistakeCount = useMistakes().length;

  return (
    <Screen
      title={t('quiz.title')}
      footer={
        <Button
          variant="gold"
          label={t('quiz.start')}
          onPress={() => navigation.navigate('QuizRound', { mode: 'quiz' })}
        />
      }
    >
      <ScrollBody>
        <TitleCard
          glyph={GLYPHS.quiz}
          title={t('quiz.introTitle')}
          subtitle={t('quiz.intro', { bankSize })}
        />
        <ActionRow
          glyph={GLYPHS.mistakes}
          tone="danger"
          title={t('mistakes.title')}
          subtitle={
            mistakeCount > 0 ? t('mistakes.count', { count: mistakeCount }) : t('mistakes.rowHint')
          }
          onPress={() => navigation.navigate('MistakeBook')}
        />
        <ScoreChart />
        <SectionTitle>{t('quiz.rankList')}</SectionTitle>
        <RankList />
      </ScrollBody>
    </Screen>
  );
}
