import * as fc from 'fast-check';

import { getCollection } from '@/content/collections';
import { addMistake, listMistakes } from '@/domain/mistakes';
import { addQuizResult, drawQuestions, getRank } from '@/domain/quiz';
import { createSeededRandom } from '@/domain/random';

import { assertProperty, randomSeed } from '../helpers/property';

const questions = getCollection('questions', 'zh');

/** Pearson's statistic for `values`, against equal counts in `categoryCount` categories. */
function getChiSquare(values: string[], categoryCount: number) {
  const counts = new Map<string, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  const expectedCount = values.length / categoryCount;
  const sumOfSquares = [...counts.values()].reduce((sum, count) => sum + count ** 2, 0);
  return sumOfSquares / expectedCount - values.length;
}

function drawManyQuizzes() {
  const random = createSeededRandom(83);
  return Array.from({ length: 3000 }, () => drawQuestions(questions, 10, random)).flat();
}

it.each([
  [0, 'novice'],
  [5, 'novice'],
  [6, 'seasoned'],
  [8, 'seasoned'],
  [9, 'master'],
  [10, 'master'],
])('ranks a score of %i as %s', (score, expectedRank) => {
  expect(getRank(score)).toBe(expectedRank);
});

it('draws ten distinct questions', () => {
  assertProperty(
    fc.property(randomSeed, (seed) => {
      const drawn = drawQuestions(questions, 10, createSeededRandom(seed));
      expect(new Set(drawn.map(({ question }) => question.id)).size).toBe(10);
    }),
  );
});

it('draws every question equally often', () => {
  const criticalValue = 114.7; // 82 degrees of freedom, p = 0.01
  const questionIds = drawManyQuizzes().map(({ question }) => question.id);
  expect(getChiSquare(questionIds, 83)).toBeLessThan(criticalValue);
});

it('shows the options in every order equally often', () => {
  const criticalValue = 41.6; // 23 degrees of freedom, p = 0.01
  const orders = drawManyQuizzes().map(({ optionOrder }) => optionOrder.join());
  expect(getChiSquare(orders, 24)).toBeLessThan(criticalValue);
});

it('keeps the last twenty results', () => {
  const times = Array.from({ length: 21 }, (_, index) => index);
  const results = times.reduce((stored, at) => addQuizResult(stored, 7, at), []);
  expect(results.map(({ at }) => at)).toEqual(times.slice(1));
});

it('merges a repeated mistake into one entry', () => {
  const first = { questionId: 'q001', chosenIndex: 0, wrongCount: 1, lastAt: 1 };
  const second = { questionId: 'q001', chosenIndex: 2, wrongCount: 1, lastAt: 2 };
  expect(addMistake([first], second)).toEqual([{ ...second, wrongCount: 2 }]);
});

it('hides a mistake whose question the content lacks', () => {
  const mistake = { questionId: 'q999', chosenIndex: 0, wrongCount: 1, lastAt: 1 };
  expect(listMistakes([mistake], questions)).toEqual([]);
});
