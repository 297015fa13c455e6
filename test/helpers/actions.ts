/** Steps through one feature that several test files share. */
import { fireEvent, screen, within } from '@testing-library/react-native';

import { getCollection } from '@/content/collections';
import { DOUBLE_TAP_INTERVAL_MS } from '@/hooks/useTapThrottle';

import { advanceTime, tap } from './app';

/** Jest lays nothing out, so this reports the off-screen card's layout and waits a frame. */
export async function layOutShareCard() {
  fireEvent(screen.getByTestId('share-card', { includeHiddenElements: true }), 'layout');
  await advanceTime(20);
}

export function getListedToastIds(): string[] {
  return screen.queryAllByTestId(/^toast-/).map(({ props }) => props.testID.replace('toast-', ''));
}

export function getHighlights(): string[] {
  return screen.queryAllByTestId('highlight').map(({ props }) => props.children);
}

export async function tapOnToast(toastId: string, label: string) {
  fireEvent.press(within(screen.getByTestId(`toast-${toastId}`)).getByLabelText(label));
  await advanceTime();
}

export function createFavorites(...toastIds: string[]) {
  return toastIds.map((toastId, index) => ({ toastId, savedAt: index + 1 }));
}

export function getShownQuestion() {
  const stem = within(screen.getByTestId('quiz-stem')).getByRole('heading').props.children;
  return getCollection('questions', 'en').find((question) => question.stem === stem)!;
}

/** Answers the question on screen. Returns the question and the stored index of the answer. */
export async function answerQuestion(isCorrect: boolean) {
  const question = getShownQuestion();
  const chosenIndex = (question.answerIndex + (isCorrect ? 0 : 1)) % 4;
  await tap(question.options[chosenIndex]);
  return { question, chosenIndex };
}

/** Plays a whole quiz from Home, with the first `score` answers right. */
export async function finishQuiz(score: number) {
  await tap('Quiz', 'Start quiz');
  for (let index = 0; index < 10; index += 1) {
    await answerQuestion(index < score);
    await tap(index < 9 ? 'Next question' : 'See result');
  }
}

/** Taps a game's buttons, far enough apart not to count as a double tap. */
export async function tapInGame(...labels: string[]) {
  for (const label of labels) {
    await advanceTime(DOUBLE_TAP_INTERVAL_MS);
    await tap(label);
  }
}
