import type { CategoryId, Toast } from '@/types/content';

import { getRandomInteger, type Random } from './random';
import { findItems, type IndexedItem } from './search';

export const CATEGORY_IDS: readonly CategoryId[] = [
  'opening',
  'superior',
  'elder',
  'wedding',
  'business',
  'friends',
  'family',
  'farewell',
];

/** Returns the toasts that match every term and, if one is given, the category. */
export function filterToasts(
  index: readonly IndexedItem<Toast>[],
  terms: string[],
  category?: CategoryId,
): Toast[] {
  return findItems(index, terms).filter((toast) => !category || toast.category === category);
}

/** Never returns `previousToastId` unless it is the only toast. Returns `undefined` for no toasts. */
export function pickRandomToast(
  toasts: readonly Toast[],
  previousToastId: string | undefined,
  random: Random,
): Toast | undefined {
  const candidates = toasts.length > 1 ? toasts.filter(({ id }) => id !== previousToastId) : toasts;
  return candidates[getRandomInteger(0, candidates.length - 1, random)];
}
