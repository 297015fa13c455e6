import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QuizOption } from '@/components/quiz/QuizOption';
import { QuizProgress } from '@/components/quiz/QuizProgress';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { ScrollTarget } from '@/components/ui/ScrollTarget';
import { useShowSnackbar } from '@/contexts/SnackbarContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useQuizRound } from '@/hooks/useQuizRound';
import type { ScreenProps } from '@/types/navigation';

export function QuizRoundScreen({ navigation, route }: ScreenProps<'QuizRound'>) {
  const { t } = useTranslation();
  const showSnackbar = useShowSnackbar();
  const { mode } = route.params;
  const round = useQuizRound(mode);
  const { question, chosenIndex, score } = round;
  const isAnswered = chosenIndex !== undefined;
  const isCorrect = chosenIndex === question.answerIndex;
  const feedback = t(isCorrect ? 'quiz.correct' : 'quiz.incorrect');
  useAnnouncement(isAnswered ? `${feedback} ${question.explanation}` : question.stem);

  function getVerdict(optionIndex: number) {
    if (!isAnswered) return undefined;
    if (optionIndex === question.answerIndex) return 'right';
    return optionIndex === chosenIndex ? 'wrong' : undefined;
  }

  function finishRound() {
    if (mode === 'quiz') return navigation.replace('QuizResult', { score });
    showSnackbar({ text: t('mistakes.practiceDone', { score, total: round.questionCount }) });
    navigation.popTo('MistakeBook');
  }

  const finishLabel = t(mode === 'quiz' ? 'quiz.seeResult' : 'mistakes.finishPractice');

  return (
    <Screen
      kind="task"
      title={t(mode === 'quiz' ? 'quiz.title' : 'mistakes.practiceTitle')}
      footer={
        <Button
          label={round.isLastQuestion ? finishLabel : t('quiz.next')}
          disabled={!isAnswered}
          onPress={round.isLastQuestion ? finishRound : round.showNextQuestion}
        />
      }
    >
      <ScrollBody key={question.id}>
        <QuizProgress
          questionIndex={round.questionIndex}
          questionCount={round.questionCount}
          outcomes={round.outcomes}
        />
        <View testID="quiz-stem">
          <AppText role="heading" variant="title">
            {question.stem}
          </AppText>
        </View>
        {round.optionOrder.map((optionIndex, displayIndex) => (
          <QuizOption
            key={optionIndex}
            displayIndex={displayIndex}
            text={question.options[optionIndex] ?? ''}
            verdict={getVerdict(optionIndex)}
            isAnswered={isAnswered}
            onPress={() => round.answerQuestion(optionIndex)}
          />
        ))}
        {isAnswered && (
          <ScrollTarget isActive>
            <Notice
              tone={isCorrect ? 'success' : 'tip'}
              title={feedback}
              text={question.explanation}
            />
          </ScrollTarget>
        )}
      </ScrollBody>
    </Screen>
  );
}
