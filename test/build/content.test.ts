import { getCollection } from '@/content/collections';
import { getSearchDocuments } from '@/content/searchDocuments';
import { getSeatLayout } from '@/domain/seating';
import { CATEGORY_IDS } from '@/domain/toasts';

import { CONTENT_SCHEMAS } from './contentSchemas';

const LANGUAGES = ['zh', 'en'] as const;
/** String fields whose values are equal in both languages. Numbers and booleans always are. */
const SHARED_FIELDS = 'id kind glyph badge side category group topic layout seat'.split(' ');

/** Returns `entries` with the translated text blanked and the keywords left out. */
function getStructure(entries: unknown) {
  return JSON.parse(JSON.stringify(entries), (key, value) => {
    if (key === 'keywords') return undefined;
    const isTranslated = typeof value === 'string' && !SHARED_FIELDS.includes(key);
    return isTranslated && !/^t\d{3}$/.test(value) ? '' : value;
  });
}

const countWhere = (items, predicate) => items.filter(predicate).length;

describe.each(Object.entries(CONTENT_SCHEMAS))('%s', (name, schema) => {
  it.each(LANGUAGES)('has its shape and size in %s', (language) => {
    expect(schema.safeParse(getCollection(name, language)).error?.issues).toBeUndefined();
  });

  it('has unique ids', () => {
    const ids = getCollection(name, 'zh').map(({ id }) => id);
    expect(ids).toEqual([...new Set(ids)]);
  });

  it('has the same ids, order, answers and list lengths in both languages', () => {
    expect(getStructure(getCollection(name, 'en'))).toEqual(
      getStructure(getCollection(name, 'zh')),
    );
  });
});

it('lists the seat roles in the order of the eight-seat layout', () => {
  const seats = getCollection('seatRoles', 'zh').map(({ seatIndex, id }) => [seatIndex, id]);
  expect(seats).toEqual([...getSeatLayout(8).entries()]);
});

it('writes 三陪 only as 三陪位, outside the badge and the keywords', () => {
  const violations = Object.keys(CONTENT_SCHEMAS).flatMap((name) => {
    const json = JSON.stringify(getCollection(name, 'zh'), (key, value) =>
      key === 'badge' || key === 'keywords' ? undefined : value,
    );
    return json.match(/三陪(?!位).{0,8}/g) ?? [];
  });
  expect(violations).toEqual([]);
});

it.each(['do', 'avoid'])('gives every act at least two "%s" items', (kind) => {
  const acts = getCollection('acts', 'zh');
  const counts = acts.map(({ items }) => countWhere(items, (item) => item.kind === kind));
  expect(Math.min(...counts)).toBeGreaterThanOrEqual(2);
});

it('has sayings for at least eight parts of the fish', () => {
  const rules = getCollection('fishRules', 'zh');
  expect(countWhere(rules, ({ kind }) => kind === 'part')).toBeGreaterThanOrEqual(8);
});

describe('the toasts', () => {
  const toasts = getCollection('toasts', 'zh');

  it('keep the ids t001 to t060', () => {
    const expectedIds = toasts.map((_, index) => `t${String(index + 1).padStart(3, '0')}`);
    expect(toasts.map(({ id }) => id)).toEqual(expectedIds);
  });

  it.each(CATEGORY_IDS)('number at least six in "%s"', (category) => {
    expect(countWhere(toasts, (toast) => toast.category === category)).toBeGreaterThanOrEqual(6);
  });

  it('have 15 to 50 characters', () => {
    expect(toasts.filter(({ text }) => text.length < 15 || text.length > 50)).toEqual([]);
  });
});

describe.each(LANGUAGES)('the questions in %s', (language) => {
  const questions = getCollection('questions', language);

  it('put the reader in a situation at least half the time', () => {
    expect(countWhere(questions, ({ isScenario }) => isScenario) / 83).toBeGreaterThanOrEqual(0.5);
  });

  it('have the strictly longest option as the answer in at most 35%', () => {
    const hasLongestAnswer = ({ options, answerIndex }) =>
      countWhere(options, (option) => option.length >= options[answerIndex].length) === 1;
    expect(countWhere(questions, hasLongestAnswer) / 83).toBeLessThanOrEqual(0.35);
  });

  it.each(['seating', 'flow', 'manners', 'fish', 'occasions', 'regions', 'health'])(
    'number at least eight on "%s"',
    (topic) => {
      expect(countWhere(questions, (question) => question.topic === topic)).toBeGreaterThanOrEqual(
        8,
      );
    },
  );

  it('have four different options', () => {
    expect(questions.filter(({ options }) => new Set(options).size < 4)).toEqual([]);
  });

  it('each link to an entry of the handbook', () => {
    const entries = getSearchDocuments(language).map(({ kind, id }) => ({ kind, id }));
    expect(entries).toEqual(expect.arrayContaining(questions.map(({ source }) => source)));
  });
});
