import type { Phrase, PhraseReference } from '@/types/content';

import pinyinByText from './pinyin.json';
import { getPhraseSource } from './phraseSources';

/** Returns one syllable per Han character. Throws unless `npm run pinyin` has seen `chinese`. */
export function getPinyin(chinese: string): string[] {
  const pinyin = (pinyinByText as Record<string, string | undefined>)[chinese];
  if (pinyin === undefined) throw new Error(`pinyin.json has no entry for "${chinese}".`);
  return pinyin.split(' ');
}

/** Returns the spoken lines of `reference`, each in both languages. */
export function getPhrases(reference: PhraseReference): Phrase[] {
  const englishLines = getPhraseSource(reference, 'en').lines;
  return getPhraseSource(reference, 'zh').lines.map((chinese, index) => ({
    chinese,
    pinyin: getPinyin(chinese),
    english: englishLines[index] ?? '',
  }));
}
