import type { Question } from '@/types/content';
import type { Mistake } from '@/types/records';

export interface MistakeEntry {
  mistake: Mistake;
  question: Question;
}

export function removeMistakes(mistakes: readonly Mistake[], questionIds: string[]): Mistake[] {
  return mistakes.filter(({ questionId }) => !questionIds.includes(questionId));
}

/**
 * Inserts `mistake`. If its question already has an entry, the counts are added and the later
 * answer is kept.
 */
export function addMistake(mistakes: readonly Mistake[], mistake: Mistake): Mistake[] {
  const existing = mistakes.find(({ questionId }) => questionId === mistake.questionId);
  const latest = existing && existing.lastAt > mistake.lastAt ? existing : mistake;
  const wrongCount = mistake.wrongCount + (existing?.wrongCount ?? 0);
  return [{ ...latest, wrongCount }, ...removeMistakes(mistakes, [mistake.questionId])];
}

/** Returns the mistakes whose questions exist, most recent first. */
export function listMistakes(
  mistakes: readonly Mistake[],
  questions: readonly Question[],
): MistakeEntry[] {
  return mistakes
    .flatMap((mistake) => {
      const question = questions.find(({ id }) => id === mistake.questionId);
      return question ? [{ mistake, question }] : [];
    })
    .sort((first, second) => second.mistake.lastAt - first.mistake.lastAt);
}
