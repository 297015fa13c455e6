import { screen } from '@testing-library/react-native';

import { getCollection, getEntry } from '@/content/collections';

import { answerQuestion } from '../helpers/actions';
import { launchApp, readRecord, swipeRow, tap } from '../helpers/app';

const question = getCollection('questions', 'en').find(({ source }) => source.kind === 'seat')!;
const chosenIndex = (question.answerIndex + 1) % 4;
const mistake = { questionId: question.id, chosenIndex, wrongCount: 2, lastAt: 1 };

async function openMistakeBook() {
  const services = await launchApp({ mistakes: [mistake] });
  await tap('Quiz', 'Mistake Book');
  return services;
}

it('shows both answers, the explanation and the count of misses', async () => {
  await openMistakeBook();
  const { options, answerIndex, explanation } = question;
  for (const text of [options[chosenIndex], options[answerIndex], explanation, 'Missed 2 times']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('opens the handbook entry that teaches the answer', async () => {
  await openMistakeBook();
  await tap('Read it in the handbook');
  const { role } = getEntry('seatRoles', 'en', question.source.id);
  expect(screen.getByRole('heading', { name: role })).toBeOnTheScreen();
});

it('removes a swiped entry', async () => {
  await openMistakeBook();
  await swipeRow(question.id);
  expect(screen.getByText('No mistakes yet.')).toBeOnTheScreen();
});

it('restores a removed entry whole on Undo', async () => {
  const services = await openMistakeBook();
  await tap('Remove from Mistake Book', 'Undo');
  expect(readRecord(services, 'mistakes')).toEqual([mistake]);
});

it('keeps the entries when "Clear all" is cancelled', async () => {
  const services = await openMistakeBook();
  await tap('Clear all', 'Cancel');
  expect(readRecord(services, 'mistakes')).toEqual([mistake]);
});

it('clears the entries when "Clear all" is confirmed', async () => {
  const services = await openMistakeBook();
  await tap('Clear all', 'Clear');
  expect(readRecord(services, 'mistakes')).toEqual([]);
});

describe('after a right answer in practice', () => {
  async function finishPractice() {
    const services = await openMistakeBook();
    await tap('Practise these');
    await answerQuestion(true);
    await tap('Finish practice');
    return services;
  }

  it('keeps the entry', async () => {
    expect(readRecord(await finishPractice(), 'mistakes')).toEqual([mistake]);
  });

  it('records no quiz result', async () => {
    expect(readRecord(await finishPractice(), 'quiz-results')).toBeNull();
  });

  it('reports the score', async () => {
    await finishPractice();
    expect(screen.getByText('Practice done: 1 of 1 right')).toBeOnTheScreen();
  });
});

it('withdraws Undo when the screen is left', async () => {
  await openMistakeBook();
  await tap('Remove from Mistake Book', 'Back');

  expect(screen.getByText('Three ranks')).toBeOnTheScreen();
  expect(screen.queryByText('Undo')).not.toBeOnTheScreen();
});

it('counts another miss in practice', async () => {
  const services = await openMistakeBook();
  await tap('Practise these');
  await answerQuestion(false);
  expect(readRecord(services, 'mistakes')).toMatchObject([{ wrongCount: 3 }]);
});

it('starts a quiz from the empty state', async () => {
  await launchApp();
  await tap('Quiz', 'Mistake Book', 'Start quiz');
  expect(screen.getByLabelText('Question 1 of 10')).toBeOnTheScreen();
});
