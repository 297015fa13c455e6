/** Literal text matching, shared by the toast search and the handbook search. */

/**
 * Removes the differences that a search ignores: width, case, tone marks, invisible characters,
 * curly against straight quotes, and hyphens against spaces.
 */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\u200b-\u200d\u2060\ufeff]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[-\u2010-\u2015]/g, ' ');
}

/** Removes quotes and sentence punctuation around a word. Punctuation alone stays literal. */
function trimPunctuation(term: string): string {
  if (!/[a-z\d\u4e00-\u9fff]/.test(term)) return term;
  return term.replace(/^["'「《]+/, '').replace(/["'」》?!。.;:]{1,8}$/, '');
}

/** Returns the distinct normalised terms of `query`, which spaces or commas separate. */
export function parseQuery(query: string): string[] {
  const terms = normalizeText(query)
    .split(/[\s,、]+/)
    .map(trimPunctuation);
  return [...new Set(terms)].filter((term) => term !== '');
}

export interface IndexedItem<Item> {
  item: Item;
  normalizedText: string;
}

/** Normalises the searchable texts of each item once, so that a keystroke only compares strings. */
export function createSearchIndex<Item>(
  items: readonly Item[],
  getTexts: (item: Item) => string[],
): IndexedItem<Item>[] {
  return items.map((item) => ({ item, normalizedText: normalizeText(getTexts(item).join('\n')) }));
}

/** Returns the items that contain every term, in index order. */
export function findItems<Item>(index: readonly IndexedItem<Item>[], terms: string[]): Item[] {
  return index
    .filter(({ normalizedText }) => terms.every((term) => normalizedText.includes(term)))
    .map(({ item }) => item);
}

/** Returns the `candidates` that must be shown beside `visibleText` to account for every term. */
export function getSupportingTexts(
  visibleText: string,
  candidates: readonly string[],
  terms: string[],
): string[] {
  if (terms.length === 0) return [];

  const normalizedText = normalizeText(visibleText);
  const missingTerms = terms.filter((term) => !normalizedText.includes(term));
  const supportingTexts = missingTerms.map((term) =>
    candidates.find((candidate) => normalizeText(candidate).includes(term)),
  );
  return [...new Set(supportingTexts)].filter((text) => text !== undefined);
}
