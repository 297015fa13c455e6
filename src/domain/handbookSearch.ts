import type { EntryReference } from '@/types/content';

import { createSearchIndex, findItems, normalizeText, type IndexedItem } from './search';

/** The searchable text of one handbook entry. */
export interface SearchDocument extends EntryReference {
  title: string;
  /** The first line is the one shown when the title alone matches. */
  lines: string[];
  keywords: string[];
}

interface RankedDocument {
  document: SearchDocument;
  normalizedTitle: string;
  normalizedKeywords: string;
}

export type HandbookIndex = IndexedItem<RankedDocument>[];

export function createHandbookIndex(documents: readonly SearchDocument[]): HandbookIndex {
  return createSearchIndex(
    documents.map((document) => ({
      document,
      normalizedTitle: normalizeText(document.title),
      normalizedKeywords: normalizeText(document.keywords.join('\n')),
    })),
    ({ document }) => [document.title, ...document.lines, ...document.keywords],
  );
}

/** 0 for a match in the title, 1 for one that needs the keywords, 2 for one in the body. */
function getMatchRank({ normalizedTitle, normalizedKeywords }: RankedDocument, terms: string[]) {
  const missingTerms = terms.filter((term) => !normalizedTitle.includes(term));
  if (missingTerms.length === 0) return 0;
  return missingTerms.every((term) => normalizedKeywords.includes(term)) ? 1 : 2;
}

/** Returns the matches with each kind adjacent. The best match leads its kind and orders the kinds. */
export function searchHandbook(index: HandbookIndex, terms: string[]): SearchDocument[] {
  const documents = findItems(index, terms)
    .map((match) => ({ document: match.document, rank: getMatchRank(match, terms) }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ document }) => document);
  const kinds = [...new Set(documents.map(({ kind }) => kind))];
  return kinds.flatMap((kind) => documents.filter((document) => document.kind === kind));
}
