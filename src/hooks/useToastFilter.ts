import { startTransition, useDeferredValue, useMemo, useState } from 'react';

import { createSearchIndex } from '@/domain/search';
import { filterToasts, pickRandomToast } from '@/domain/toasts';
import type { CategoryId } from '@/types/content';

import { useCollection } from './useContent';
import { useSearchTerms } from './useSearchTerms';

/** The state of the Toast Library: the query, the category, and the random pick, listed first. */
export function useToastFilter() {
  const allToasts = useCollection('toasts');
  const index = useMemo(
    () => createSearchIndex(allToasts, ({ text, keywords }) => [text, ...keywords]),
    [allToasts],
  );
  const [category, setCategory] = useState<CategoryId>();
  const [terms, setQuery] = useSearchTerms(
    (nextTerms) => nextTerms.length === 0 || filterToasts(index, nextTerms, category).length > 0,
  );
  const [randomToastId, setRandomToastId] = useState<string>();

  // The chip changes at once, and the list follows in an interruptible render.
  const matches = filterToasts(index, terms, useDeferredValue(category));
  const randomToast = matches.find(({ id }) => id === randomToastId);
  const otherToasts = matches.filter((toast) => toast !== randomToast);

  return {
    toasts: randomToast ? [randomToast, ...otherToasts] : otherToasts,
    terms,
    category,
    randomToast,
    changeQuery(query: string) {
      setQuery(query);
      if (randomToastId) setRandomToastId(undefined);
    },
    selectCategory(nextCategory: CategoryId | undefined) {
      setCategory(nextCategory);
      setRandomToastId(undefined);
    },
    pickRandom() {
      const toast = pickRandomToast(matches, randomToastId, Math.random);
      startTransition(() => setRandomToastId(toast?.id));
    },
  };
}
