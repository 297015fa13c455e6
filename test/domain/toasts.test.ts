import * as fc from 'fast-check';

import { getCollection } from '@/content/collections';
import { createSeededRandom } from '@/domain/random';
import { pickRandomToast } from '@/domain/toasts';

import { assertProperty, randomSeed } from '../helpers/property';

const toasts = getCollection('toasts', 'zh');

it('never picks the previous toast from a set of several', () => {
  assertProperty(
    fc.property(fc.subarray(toasts, { minLength: 2, maxLength: 4 }), randomSeed, (set, seed) => {
      expect(set.slice(1)).toContain(pickRandomToast(set, set[0].id, createSeededRandom(seed)));
    }),
  );
});

it('repeats the only toast of a set', () => {
  expect(pickRandomToast([toasts[0]], toasts[0].id, Math.random)).toBe(toasts[0]);
});

it('picks nothing from an empty set', () => {
  expect(pickRandomToast([], undefined, Math.random)).toBeUndefined();
});
