import type { GameRecord } from '@/types/records';

export const ANSWER_TIMEOUT_MS = 3000;

/** `open` passes numbers that contain 7 and multiples of 7; `hidden` passes multiples only. */
export type SevenVariant = 'open' | 'hidden';
export type SevenAnswer = 'say' | 'pass';

/** Why a number is passed (`multiple`, `contains`) or said (`containsButHidden`, `plain`). */
type NumberKind = 'multiple' | 'contains' | 'containsButHidden' | 'plain';

const RECORD_KEYS = { open: 'sevenBestOpen', hidden: 'sevenBestHidden' } as const;

export function classifyNumber(number: number, variant: SevenVariant): NumberKind {
  if (number % 7 === 0) return 'multiple';
  if (!String(number).includes('7')) return 'plain';
  return variant === 'open' ? 'contains' : 'containsButHidden';
}

export function getExpectedAnswer(number: number, variant: SevenVariant): SevenAnswer {
  const kind = classifyNumber(number, variant);
  return kind === 'multiple' || kind === 'contains' ? 'pass' : 'say';
}

export function getBestStreak(record: GameRecord, variant: SevenVariant): number {
  return record[RECORD_KEYS[variant]];
}

/** Returns `record` itself unless `streak` is above the variant's best. */
export function recordStreak(
  record: GameRecord,
  variant: SevenVariant,
  streak: number,
): GameRecord {
  if (streak <= getBestStreak(record, variant)) return record;
  return { ...record, [RECORD_KEYS[variant]]: streak };
}
