import { getEntry } from '@/content/collections';
import { getRank } from '@/domain/quiz';

function createIds(prefix: string, count: number, step: number): string[] {
  return Array.from({ length: count }, (_, index) => {
    return prefix + String(1 + index * step).padStart(3, '0');
  });
}

export function createSampleFavorites(count: number) {
  return createIds('t', count, Math.floor(60 / count)).map((toastId) => ({ toastId, savedAt: 1 }));
}

export function createSampleMistakes(count: number) {
  return createIds('q', count, Math.floor(83 / count)).map((questionId, index) => {
    const question = getEntry('questions', 'en', questionId);
    const chosenIndex = (question.answerIndex + 1) % 4;
    return { questionId, chosenIndex, wrongCount: 1 + (index % 3), lastAt: 1 };
  });
}

export function createSampleQuizResults(count: number) {
  return Array.from({ length: count }, (_, index) => {
    const score = 3 + ((index * 5) % 8);
    return { id: String(index), score, rank: getRank(score), at: index };
  });
}
