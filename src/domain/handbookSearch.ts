import type { EntryReference } from '@/types/content';

import { findItems, normalizeText, type IndexedItem } from './search';

/** The searchable text of one handbook entry. */
export interface SearchDocument extends EntryReference {
  title: string;
  /** The first line is the one shown when the title alone matches. */
  lines: string[];
  keywords: string[];
}

interface RankedDocument {
  document: SearchDocument;
  /** Normalised, and each a superset of the one before: title, plus keywords, plus lines. */
  tiers: string[];
}

export interface HandbookIndex {
  documents: IndexedItem<RankedDocument>[];
  /** The Chinese titles and keywords, longest first. */
  vocabulary: string[];
}

const CHINESE_WORD = /^[\u4e00-\u9fff]{2,}$/;

function createRankedDocument(document: SearchDocument): RankedDocument {
  const title = normalizeText(document.title);
  const withKeywords = `${title}\n${normalizeText(document.keywords.join('\n'))}`;
  const withLines = `${withKeywords}\n${normalizeText(document.lines.join('\n'))}`;
  return { document, tiers: [title, withKeywords, withLines] };
}

export function createHandbookIndex(documents: readonly SearchDocument[]): HandbookIndex {
  const words = new Set(documents.flatMap(({ title, keywords }) => [title, ...keywords]));
  return {
    documents: documents
      .map(createRankedDocument)
      .map((item) => ({ item, normalizedText: item.tiers.at(-1) ?? '' })),
    vocabulary: [...words]
      .filter((word) => CHINESE_WORD.test(word))
      .sort((first, second) => second.length - first.length),
  };
}

/**
 * Chinese has no spaces, so a question such as 什么是带酒 arrives as one term. Replaces each term
 * that no entry contains with the longest vocabulary word inside it, if there is one.
 */
export function resolveTerms({ documents, vocabulary }: HandbookIndex, terms: string[]): string[] {
  return terms.map((term) => {
    if (documents.some(({ normalizedText }) => normalizedText.includes(term))) return term;
    return vocabulary.find((word) => term.includes(word)) ?? term;
  });
}

/** Whether `term` occurs other than inside a Latin word, as "eat" does inside "seat". */
function hasWordStart(text: string, term: string): boolean {
  for (let index = text.indexOf(term); index !== -1; index = text.indexOf(term, index + 1)) {
    const previousCharacter = text.charAt(index - 1);
    if (previousCharacter < 'a' || previousCharacter > 'z') return true;
  }
  return false;
}

/** Returns the index of the first tier in which every term starts a word, or else the tier count. */
function getMatchRank({ tiers }: RankedDocument, terms: string[]): number {
  const rank = tiers.findIndex((text) => terms.every((term) => hasWordStart(text, term)));
  return rank === -1 ? tiers.length : rank;
}

/** Returns the matches grouped by kind. Groups, and matches within a group, are sorted by rank. */
export function searchHandbook(index: HandbookIndex, terms: string[]): SearchDocument[] {
  const documents = findItems(index.documents, terms)
    .map((match) => ({ document: match.document, rank: getMatchRank(match, terms) }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ document }) => document);
  const kinds = [...new Set(documents.map(({ kind }) => kind))];
  return kinds.flatMap((kind) => documents.filter((document) => document.kind === kind));
}
