import type { Phrase } from '@/types/content';

/** One character of a phrase card. Punctuation has no pinyin. */
interface PhraseCell {
  character: string;
  pinyin: string;
}

interface PhraseLayout {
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

/** Characters that stay on one row if they can: a clause, or one item of a list in a clause. */
type CellGroup = PhraseCell[];

/** Splits at punctuation, which the row breaks replace. Question marks and list commas are kept. */
function splitClauses({ chinese, pinyin }: Phrase): CellGroup[][] {
  let syllableIndex = 0;
  const createCell = (character: string): PhraseCell => ({
    character,
    pinyin: '、？'.includes(character) ? '' : (pinyin[syllableIndex++] ?? ''),
  });
  return (chinese.match(/[\u4e00-\u9fff、]+？?/g) ?? []).map((clause) =>
    clause.split(/(?<=、)/).map((group) => [...group].map(createCell)),
  );
}

/** Splits `group` into the fewest parts of at most `columnCount` cells, of near-equal length. */
function splitEvenly(group: CellGroup, columnCount: number): CellGroup[] {
  const partCount = Math.ceil(group.length / columnCount);
  const partLength = Math.ceil(group.length / partCount);
  return Array.from({ length: partCount }, (_, index) =>
    group.slice(index * partLength, (index + 1) * partLength),
  );
}

function wrapClause(clause: CellGroup[], columnCount: number): PhraseCell[][] {
  const rows: PhraseCell[][] = [];
  for (const part of clause.flatMap((group) => splitEvenly(group, columnCount))) {
    const lastRow = rows.at(-1);
    if (lastRow && lastRow.length + part.length <= columnCount) lastRow.push(...part);
    else rows.push(part);
  }
  return rows;
}

/** Returns the largest cells that keep each group on one row and the clauses within `area`. */
export function layoutPhrase(phrase: Phrase, area: PhraseArea): PhraseLayout {
  const clauses = splitClauses(phrase);
  const longestLength = Math.max(...clauses.flat().map((group) => group.length));
  const fittingWidth = Math.min(
    area.width / longestLength,
    area.height / clauses.length / area.rowAspect,
    area.maxCellWidth,
  );
  // Below the minimum, groups wrap and the card scrolls.
  const cellWidth = Math.floor(Math.max(fittingWidth, area.minCellWidth));
  const columnCount = Math.floor(area.width / cellWidth);
  return { rows: clauses.flatMap((clause) => wrapClause(clause, columnCount)), cellWidth };
}
