import type { SituationGroup } from '@/types/content';

/** Interface text set in the brush font. `npm run fonts` subsets the font from these values. */
export const GLYPHS = {
  wordmark: '入席',
  regionSeal: '齐鲁',
  maximsTitle: '入席八诀',
  numerals: '壹贰叁肆伍陆柒捌',
  table: '席',
  quickReference: '诀',
  seating: '座',
  toastingFlow: '敬',
  fish: '鱼',
  toasts: '词',
  scenes: '宴',
  games: '令',
  quiz: '考',
  favorites: '藏',
  search: '寻',
  error: '歉',
  disclaimer: '告',
  licenses: '字',
  tea: '茶',
  situations: '问',
  glossary: '典',
  safety: '救',
  mistakes: '错',
  seven: '七',
  dice: '骰',
  numberBomb: '炸',
  traditionalGames: '拳',
  novice: '新手',
  seasoned: '老手',
  master: '行家',
  winner: '胜',
} as const;

export const SITUATION_GLYPHS: Record<SituationGroup, string> = {
  arriving: '迎',
  toasting: '敬',
  pressure: '辞',
  table: '席',
  leaving: '别',
};

/** Returns the formal Chinese numeral for `order`, from 1 to 8. */
export function getNumeralGlyph(order: number): string {
  return GLYPHS.numerals.charAt(order - 1);
}
