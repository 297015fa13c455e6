import type { TFunction } from 'i18next';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getSearchDocuments } from '@/content/searchDocuments';
import { useLanguage } from '@/contexts/LanguageContext';
import {
  createHandbookIndex,
  resolveTerms,
  searchHandbook,
  type HandbookIndex,
  type SearchDocument,
} from '@/domain/handbookSearch';
import { findItems } from '@/domain/search';
import type { Language } from '@/types/content';

import { PLAYABLE_GAMES } from './useOpenEntry';
import { useSearchTerms } from './useSearchTerms';

/** Longer than a screen transition, and shorter than the time to the first keystroke. */
const INDEX_DELAY_MS = 350;

const indexes = new Map<Language, HandbookIndex>();

/** The text of the playable games is interface text, not content. */
function getPlayableDocuments(t: TFunction): SearchDocument[] {
  return PLAYABLE_GAMES.map(({ key }) => ({
    kind: 'playable',
    id: key,
    title: t(`${key}.title`),
    lines: [t(`${key}.summary`)],
    keywords: [t('games.title')],
  }));
}

function getIndex(language: Language, t: TFunction): HandbookIndex {
  const index =
    indexes.get(language) ??
    createHandbookIndex([...getSearchDocuments(language), ...getPlayableDocuments(t)]);
  indexes.set(language, index);
  return index;
}

export function useHandbookSearch() {
  const { t } = useTranslation();
  const language = useLanguage();
  const [typedTerms, setQuery] = useSearchTerms((nextTerms) => {
    const index = getIndex(language, t);
    return findItems(index.documents, resolveTerms(index, nextTerms)).length > 0;
  });

  const search = useMemo(() => {
    if (typedTerms.length === 0) return { terms: typedTerms, results: [] };
    const index = getIndex(language, t);
    const terms = resolveTerms(index, typedTerms);
    return { terms, results: searchHandbook(index, terms) };
  }, [language, t, typedTerms]);

  useEffect(() => {
    const timer = setTimeout(() => getIndex(language, t), INDEX_DELAY_MS);
    return () => clearTimeout(timer);
  }, [language, t]);

  return { ...search, setQuery };
}
