import type { EntryKind, EntryReference } from '@/types/content';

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

/** Returns a test for `term` at the start of a word, which "eat" fails in "seat". */
function createWordStartTest(term: string): (text: string) => boolean {
  if (!/^[a-z]+$/.test(term)) return (text) => text.includes(term);
  const pattern = new RegExp(`\\b${term}`);
  return (text) => pattern.test(text);
}

/**
 * Returns the matches grouped by kind. Groups, and matches within a group, are sorted by rank: the
 * index of the first tier in which every term starts a word.
 */
export function searchHandbook(index: HandbookIndex, terms: string[]): SearchDocument[] {
  const tests = terms.map(createWordStartTest);
  const hasAllWordStarts = (text: string) => tests.every((test) => test(text));
  const matches = findItems(index.documents, terms).map(({ document, tiers }) => {
    const tierIndex = tiers.findIndex(hasAllWordStarts);
    return { document, rank: tierIndex === -1 ? tiers.length : tierIndex };
  });

  const groups = new Map<EntryKind, SearchDocument[]>();
  for (const { document } of matches.sort((first, second) => first.rank - second.rank)) {
    const group = groups.get(document.kind) ?? [];
    group.push(document);
    groups.set(document.kind, group);
  }
  return [...groups.values()].flat();
}
