import { useEffect, useMemo } from 'react';

import { getSearchDocuments } from '@/content/searchDocuments';
import { useLanguage } from '@/contexts/LanguageContext';
import { createHandbookIndex, searchHandbook, type HandbookIndex } from '@/domain/handbookSearch';
import type { Language } from '@/types/content';

import { useSearchTerms } from './useSearchTerms';

const indexes = new Map<Language, HandbookIndex>();

function getIndex(language: Language): HandbookIndex {
  const index = indexes.get(language) ?? createHandbookIndex(getSearchDocuments(language));
  indexes.set(language, index);
  return index;
}

export function useHandbookSearch() {
  const language = useLanguage();
  const [terms, setQuery] = useSearchTerms(
    (nextTerms) => searchHandbook(getIndex(language), nextTerms).length > 0,
  );
  const results = useMemo(
    () => (terms.length > 0 ? searchHandbook(getIndex(language), terms) : []),
    [language, terms],
  );

  // Builds the index between the screen's first frame and the first keystroke.
  useEffect(() => {
    const timer = setTimeout(() => getIndex(language), 100);
    return () => clearTimeout(timer);
  }, [language]);

  return { terms, results, setQuery };
}
