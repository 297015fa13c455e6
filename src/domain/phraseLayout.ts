import type { Phrase } from '@/types/content';

/** One character of a phrase card. A question mark has no pinyin. */
export interface PhraseCell {
  character: string;
  pinyin: string;
}

export interface PhraseLayout {
  rows: PhraseCell[][];
  cellWidth: number;
}

interface PhraseArea {
  width: number;
  height: number;
  /** Row height divided by cell width. */
  rowAspect: number;
  minCellWidth: number;
  maxCellWidth: number;
}

export function isHanCharacter(character: string): boolean {
  return /\p{Script=Han}/u.test(character);
}

/** Splits at punctuation, which the row breaks replace. A question mark is kept. */
function splitClauses({ chinese, pinyin }: Phrase): PhraseCell[][] {
  let syllableIndex = 0;
  return (chinese.match(/\p{Script=Han}+？?/gu) ?? []).map((clause) =>
    [...clause].map((character) => ({
      character,
      pinyin: isHanCharacter(character) ? (pinyin[syllableIndex++] ?? '') : '',
    })),
  );
}

/** Splits `clause` into the fewest rows of at most `columnCount` cells, of near-equal length. */
function wrapClause(clause: PhraseCell[], columnCount: number): PhraseCell[][] {
  const rowCount = Math.ceil(clause.length / columnCount);
  const rowLength = Math.ceil(clause.length / rowCount);
  return Array.from({ length: rowCount }, (_, index) =>
    clause.slice(index * rowLength, (index + 1) * rowLength),
  );
}

/** Returns the largest cells that keep each clause on one row and all rows within `area`. */
export function layoutPhrase(phrase: Phrase, area: PhraseArea): PhraseLayout {
  const clauses = splitClauses(phrase);
  const longestLength = Math.max(...clauses.map((clause) => clause.length));
  const fittingWidth = Math.min(
    area.width / longestLength,
    area.height / clauses.length / area.rowAspect,
    area.maxCellWidth,
  );
  // Below the minimum, clauses wrap and the card scrolls.
  const cellWidth = Math.floor(Math.max(fittingWidth, area.minCellWidth));
  const columnCount = Math.floor(area.width / cellWidth);
  return { rows: clauses.flatMap((clause) => wrapClause(clause, columnCount)), cellWidth };
}
