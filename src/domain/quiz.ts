import type { Question } from '@/types/content';
import type { QuizResult, Rank } from '@/types/records';

import { shuffleItems, type Random } from './random';

export const QUIZ_LENGTH = 10;
const MAX_RESULT_COUNT = 20;

interface DrawnQuestion {
  question: Question;
  /** Indexes into `question.options`, in display order. */
  optionOrder: number[];
}

/** Draws up to `count` distinct questions uniformly, each with its options shuffled. */
export function drawQuestions(
  questions: readonly Question[],
  count: number,
  random: Random,
): DrawnQuestion[] {
  return shuffleItems(questions, random)
    .slice(0, count)
    .map((question) => ({
      question,
      optionOrder: shuffleItems([...question.options.keys()], random),
    }));
}

export function getRank(score: number): Rank {
  if (score >= 9) return 'master';
  return score >= 6 ? 'seasoned' : 'novice';
}

/** Appends a result and keeps the latest twenty, oldest first. */
export function addQuizResult(
  results: readonly QuizResult[],
  score: number,
  at: number,
): QuizResult[] {
  const result = { id: String(at), score, rank: getRank(score), at };
  return [...results, result].slice(-MAX_RESULT_COUNT);
}
