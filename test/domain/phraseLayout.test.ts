import { layoutPhrase } from '@/domain/phraseLayout';

const AREA = { width: 300, height: 600, rowAspect: 1.5, minCellWidth: 50, maxCellWidth: 80 };

function getRows(chinese: string) {
  const { rows } = layoutPhrase({ chinese, pinyin: [], english: '' }, AREA);
  return rows.map((row) => row.map(({ character }) => character).join(''));
}

it('gives each clause a row', () => {
  expect(getRows('今天我开车，以茶代酒。')).toEqual(['今天我开车', '以茶代酒']);
});

it('wraps a long clause into rows of near-equal length', () => {
  expect(getRows('欢迎各位来到山东')).toEqual(['欢迎各位', '来到山东']);
});

it('keeps the commas of a list, and breaks it between items', () => {
  expect(getRows('蚝油、虾皮、海鲜汤都不行。')).toEqual(['蚝油、虾皮、', '海鲜汤都不行']);
});

it('keeps each syllable over its character across punctuation', () => {
  const phrase = { chinese: '好，茶、水？', pinyin: ['hǎo', 'chá', 'shuǐ'], english: '' };
  const cells = layoutPhrase(phrase, AREA).rows.flat();
  expect(cells.map(({ character, pinyin }) => character + pinyin)).toEqual([
    '好hǎo',
    '茶chá',
    '、',
    '水shuǐ',
    '？',
  ]);
});

it('makes the cells as wide as the longest clause allows', () => {
  const phrase = { chinese: '以茶代酒，请。', pinyin: [], english: '' };
  expect(layoutPhrase(phrase, AREA).cellWidth).toBe(75);
});
