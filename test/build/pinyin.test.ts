import pinyinByText from '@/content/pinyin.json';

import { generatePinyin } from '../../scripts/pinyin/generatePinyin';
import { getSpokenLines } from '../../scripts/pinyin/spokenLines';

const getHanCharacters = (text: string) => text.replace(/[^\u4e00-\u9fff]/g, '');

/** Returns every distinct reading that the spoken lines give to `word`. */
function getReadings(word: string) {
  const readings = Object.entries(pinyinByText).flatMap(([line, pinyin]) =>
    [...getHanCharacters(line).matchAll(new RegExp(word, 'g'))].map(({ index }) =>
      pinyin
        .split(' ')
        .slice(index, index + word.length)
        .join(' '),
    ),
  );
  return [...new Set(readings)];
}

it('is up to date (if not, run `npm run pinyin`)', () => {
  expect(pinyinByText).toEqual(generatePinyin());
});

it('has one syllable per character', () => {
  const mismatches = Object.entries(pinyinByText).filter(
    ([line, pinyin]) => getHanCharacters(line).length !== pinyin.split(' ').length,
  );
  expect(mismatches).toEqual([]);
});

it('covers lines made only of the characters that a phrase card can show', () => {
  const isUnsupported = (line: string) => /[^\u4e00-\u9fff，。、；：！？]/.test(line);
  expect(getSpokenLines().filter(isUnsupported)).toEqual([]);
});

it.each([
  ['干杯', 'gān bēi'],
  ['长辈', 'zhǎng bèi'],
  ['快乐', 'kuài lè'],
  ['此行', 'cǐ xíng'],
  ['亲家', 'qìng jia'],
  ['倒茶', 'dào chá'],
])('reads %s as "%s"', (word, expectedReading) => {
  expect(getReadings(word)).toEqual([expectedReading]);
});
