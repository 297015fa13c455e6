import { startTransition, useEffect, useRef, useState } from 'react';

import { parseQuery } from '@/domain/search';

/** Unfinished pinyin reaches the field as Latin letters, which match nothing for a moment. */
export const NO_MATCH_DELAY_MS = 500;

/** Returns the current terms and the query's setter. Terms with no match apply after a delay. */
export function useSearchTerms(
  hasMatches: (terms: string[]) => boolean,
): [string[], (query: string) => void] {
  const [terms, setTerms] = useState<string[]>([]);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  function setQuery(query: string) {
    clearTimeout(timer.current);
    const nextTerms = parseQuery(query);
    // A transition lets the typed character paint before the results do.
    if (hasMatches(nextTerms)) startTransition(() => setTerms(nextTerms));
    else timer.current = setTimeout(() => setTerms(nextTerms), NO_MATCH_DELAY_MS);
  }

  return [terms, setQuery];
}
