import * as fc from 'fast-check';

import { splitHighlights } from '@/domain/highlight';
import { createSearchIndex, findItems, getSupportingTexts, parseQuery } from '@/domain/search';

import { assertProperty } from '../helpers/property';

function isFound(text: string, query: string) {
  return (
    findItems(
      createSearchIndex([text], (item) => [item]),
      parseQuery(query),
    ).length === 1
  );
}

function getMatches(text: string, query: string) {
  return splitHighlights(text, parseQuery(query))
    .filter(({ isMatch }) => isMatch)
    .map((segment) => segment.text);
}

describe('matching', () => {
  it.each([
    ['case', 'Good Health', 'gOOD'],
    ['surrounding space', '安康', '　安康\n'],
    ['width', 'call 120', 'ＣＡＬＬ １２０'],
    ['the width of punctuation', '您好，请坐', '好,请'],
    ['curly quotes', 'the host’s seat', "host's"],
    ['a hyphen in the text', 'father-in-law', 'father in law'],
    ['a hyphen in the query', 'thank you', 'thank-you'],
    ['tone marks in the text', 'dài jiǔ', 'dai jiu'],
    ['tone marks in the query', 'dai jiu', 'dài jiǔ'],
    ['a zero-width space', '安康', '安\u200b康'],
    ['a question mark', '带酒', '带酒？'],
    ['quotes around a word', '带酒', '“带酒”'],
    ['quotes around several words', 'chief guest', '"chief guest"'],
    ['a comma between terms', '长辈过生日', '生日，长辈'],
    ['the order of terms', 'health and joy', 'joy health'],
  ])('ignores %s', (_difference, text, query) => {
    expect(isFound(text, query)).toBe(true);
  });

  it('requires every term', () => {
    expect(isFound('health and joy', 'health wealth')).toBe(false);
  });

  it.each(['(', '.*', '\\', '[a-z]', '🍵'])('matches %s only where it occurs', (query) => {
    expect([isFound(`tea ${query}`, query), isFound('tea', query)]).toEqual([true, false]);
  });

  it('supports a text with the keywords that hold its missing terms', () => {
    const terms = parseQuery('快乐 生日');
    expect(getSupportingTexts('天天快乐', ['快乐', '生日', '长辈'], terms)).toEqual(['生日']);
  });
});

describe('highlighting', () => {
  it('marks every occurrence, in its original spelling', () => {
    expect(getMatches('Tea, ＴＥＡ and more tea', 'tea')).toEqual(['Tea', 'ＴＥＡ', 'tea']);
  });

  it('merges overlapping occurrences', () => {
    expect(getMatches('好哈哈哈好', '哈哈')).toEqual(['哈哈哈']);
  });

  it('keeps its offsets after a character that normalises to several', () => {
    expect(getMatches('且慢……干杯', '干杯')).toEqual(['干杯']);
  });

  it('keeps a combining tone mark with its letter', () => {
    expect(getMatches('cha\u0301 ye', 'cha')).toEqual(['cha\u0301']);
  });

  it('always joins back into the original text', () => {
    const text = fc.string({
      unit: fc.oneof(
        fc.string({ unit: 'binary', maxLength: 1 }),
        fc.constantFrom(...'aＡá…茶 -\u0301'),
      ),
    });
    assertProperty(
      fc.property(text, text, fc.nat(8), (prefix, suffix, queryLength) => {
        const terms = parseQuery(suffix.slice(0, queryLength));
        const segments = splitHighlights(prefix + suffix, terms);
        expect(segments.map((segment) => segment.text).join('')).toBe(prefix + suffix);
      }),
    );
  });
});
