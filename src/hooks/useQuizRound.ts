import { useRef, useState } from 'react';

import { useRecords } from '@/contexts/RecordsContext';
import { useServices } from '@/contexts/ServicesContext';
import { addMistake, listMistakes } from '@/domain/mistakes';
import { addQuizResult, drawQuestions, QUIZ_LENGTH } from '@/domain/quiz';
import type { StackParamList } from '@/types/navigation';

import { useCollection } from './useContent';

/** Runs a quiz, or a practice of the missed questions. A practice records mistakes and no result. */
export function useQuizRound(mode: StackParamList['QuizRound']['mode']) {
  const { haptics } = useServices();
  const { mistakes, quizResults } = useRecords();
  const questions = useCollection('questions');
  const [drawnQuestions] = useState(() => {
    if (mode === 'quiz') return drawQuestions(questions, QUIZ_LENGTH, Math.random);
    const missed = listMistakes(mistakes.getValue(), questions).map(({ question }) => question);
    return drawQuestions(missed, missed.length, Math.random);
  });
  const [questionIndex, setQuestionIndex] = useState(0);
  /** For each answered question, an index into its stored options. */
  const [chosenIndexes, setChosenIndexes] = useState<number[]>([]);
  /** State lags within one batch of events, so two taps in a batch are told apart by a ref. */
  const lastAnsweredIndex = useRef(-1);

  const current = drawnQuestions[questionIndex];
  if (!current) throw new Error(`The ${mode} round has no question at index ${questionIndex}.`);
  const { question } = current;
  const outcomes = chosenIndexes.map(
    (chosenIndex, index) => chosenIndex === drawnQuestions[index]?.question.answerIndex,
  );
  const score = outcomes.filter(Boolean).length;
  const isLastQuestion = questionIndex === drawnQuestions.length - 1;

  function answerQuestion(chosenIndex: number) {
    if (lastAnsweredIndex.current === questionIndex) return;
    lastAnsweredIndex.current = questionIndex;
    haptics.playTick();
    setChosenIndexes([...chosenIndexes, chosenIndex]);

    const now = Date.now();
    const isCorrect = chosenIndex === question.answerIndex;
    if (!isCorrect) {
      const mistake = { questionId: question.id, chosenIndex, wrongCount: 1, lastAt: now };
      mistakes.update((stored) => addMistake(stored, mistake));
    }
    if (isLastQuestion && mode === 'quiz') {
      quizResults.update((stored) => addQuizResult(stored, score + (isCorrect ? 1 : 0), now));
    }
  }

  return {
    ...current,
    questionIndex,
    questionCount: drawnQuestions.length,
    chosenIndex: chosenIndexes[questionIndex],
    outcomes,
    score,
    isLastQuestion,
    answerQuestion,
    showNextQuestion: () => setQuestionIndex(questionIndex + 1),
  };
}
