import { getSearchDocuments } from '@/content/searchDocuments';
import { createHandbookIndex, resolveTerms, searchHandbook } from '@/domain/handbookSearch';
import { parseQuery } from '@/domain/search';
import en from '@/i18n/locales/en.json';
import zh from '@/i18n/locales/zh.json';

const indexes = {
  zh: createHandbookIndex(getSearchDocuments('zh')),
  en: createHandbookIndex(getSearchDocuments('en')),
};

function searchEntries(language: 'zh' | 'en', query: string) {
  return searchHandbook(indexes[language], resolveTerms(indexes[language], parseQuery(query))).map(
    ({ kind, id }) => `${kind}/${id}`,
  );
}

it.each([
  ['zh', '带酒', 'term/dai-jiu'],
  ['zh', '领酒', 'term/dai-jiu'],
  ['zh', '买单', 'term/mai-dan'],
  ['zh', '结账', 'term/mai-dan'],
  ['zh', '头孢', 'safety/medicines'],
  ['zh', '老丈人', 'situation/father-in-law-toasts'],
  ['zh', '什么是带酒？', 'term/dai-jiu'],
  ['zh', '吃了头孢', 'safety/medicines'],
  ['en', 'allergies', 'waiter/shellfish'],
  ['en', '带酒', 'term/dai-jiu'],
  ['en', 'daijiu', 'term/dai-jiu'],
  ['en', 'dài jiǔ', 'term/dai-jiu'],
  ['en', 'father in law', 'situation/father-in-law-toasts'],
])('in %s finds "%s" at %s', (language, query, expectedEntry) => {
  expect(searchEntries(language, query)).toContain(expectedEntry);
});

it('puts a match in the title first', () => {
  expect(searchEntries('zh', '青岛')[0]).toBe('region/qingdao');
});

it('puts a match inside a word last', () => {
  const documents = [
    { kind: 'act', id: 'inside', title: 'Seating', lines: [], keywords: [] },
    { kind: 'act', id: 'start', title: 'The fish', lines: ['Who eats first'], keywords: [] },
  ];
  const results = searchHandbook(createHandbookIndex(documents), ['eat']);
  expect(results.map(({ id }) => id)).toEqual(['start', 'inside']);
});

it('keeps the results of each kind together', () => {
  const kinds = searchEntries('en', 'tea').map((entry) => entry.split('/')[0]);
  const groupKinds = kinds.filter((kind, index) => kind !== kinds[index - 1]);
  expect(groupKinds).toEqual([...new Set(kinds)]);
});

it.each([
  ['zh', zh],
  ['en', en],
])('has results for every topic that it suggests in %s', (language, messages) => {
  const topics = messages.search.topics.split('\n');
  expect(topics.filter((topic) => searchEntries(language, topic).length === 0)).toEqual([]);
});
