import { customPinyin, pinyin } from 'pinyin-pro';

import corrections from './corrections.json';
import { getSpokenLines } from './spokenLines';

/** Maps each spoken line to its syllables, one per Han character, separated by spaces. */
export function generatePinyin(): Record<string, string> {
  customPinyin(corrections);
  return Object.fromEntries(
    getSpokenLines().map((line) => [line, pinyin(line, { nonZh: 'removed' })]),
  );
}
