import { screen } from '@testing-library/react-native';

import { createSeededRandom } from '@/domain/random';

import { answerQuestion, finishQuiz, getShownQuestion } from '../helpers/actions';
import { doubleTap, getControl, launchApp, readRecord, tap } from '../helpers/app';

async function startQuiz() {
  jest.spyOn(Math, 'random').mockImplementation(createSeededRandom(20_000));
  const services = await launchApp();
  await tap('Quiz', 'Start quiz');
  return services;
}

it('waits for an answer before the next question', async () => {
  await startQuiz();
  expect(getControl('Next question')).toBeDisabled();
});

it('marks the right option and explains it after a wrong answer', async () => {
  await startQuiz();
  const { question } = await answerQuestion(false);

  expect(getControl(`${question.options[question.answerIndex]}, Right answer`)).toBeOnTheScreen();
  expect(screen.getByText(question.explanation)).toBeOnTheScreen();
});

it('stores the index of the unshuffled option', async () => {
  const services = await startQuiz();
  const shownOptions = screen
    .getAllByTestId('quiz-option')
    .map(({ props }) => props.accessibilityLabel);
  const { question, chosenIndex } = await answerQuestion(false);

  expect(shownOptions.indexOf(question.options[chosenIndex])).not.toBe(chosenIndex);
  expect(readRecord(services, 'mistakes')).toMatchObject([
    { questionId: question.id, chosenIndex },
  ]);
});

it('answers once on a double tap', async () => {
  const services = await startQuiz();
  const { options, answerIndex } = getShownQuestion();
  await doubleTap(options[(answerIndex + 1) % 4]);

  expect(readRecord(services, 'mistakes')).toMatchObject([{ wrongCount: 1 }]);
});

describe('when left midway', () => {
  async function leaveAfterMistake() {
    const services = await startQuiz();
    await answerQuestion(false);
    await tap('Next question', 'Close');
    return services;
  }

  it('keeps the mistakes made', async () => {
    expect(readRecord(await leaveAfterMistake(), 'mistakes')).toHaveLength(1);
  });

  it('records no result', async () => {
    expect(readRecord(await leaveAfterMistake(), 'quiz-results')).toBeNull();
  });
});

it('records one result for a finished quiz', async () => {
  const services = await launchApp();
  await finishQuiz(10);
  expect(readRecord(services, 'quiz-results')).toMatchObject([{ score: 10, rank: 'master' }]);
});

it('announces the result', async () => {
  const { screenReader } = await launchApp();
  await finishQuiz(2);
  expect(screenReader.announcements.at(-1)).toBe('2 out of 10: Novice');
});

it('shows recent scores on the start screen', async () => {
  const results = [4, 8].map((score) => ({ id: `${score}`, score, rank: 'novice', at: score }));
  await launchApp({ 'quiz-results': results });
  await tap('Quiz');
  expect(screen.getByLabelText('Recent quizzes: 4, 8')).toBeOnTheScreen();
});
