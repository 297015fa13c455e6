import { normalizeText } from './search';

interface Segment {
  text: string;
  isMatch: boolean;
}

/** On Android each `normalize` call crosses into Java, which is too slow to repeat per character. */
const normalizedCharacters = new Map<string, string>();

function normalizeCharacter(character: string): string {
  const normalized = normalizedCharacters.get(character) ?? normalizeText(character);
  normalizedCharacters.set(character, normalized);
  return normalized;
}

/** Returns whether each code unit of `text` lies in an occurrence of a term, overlaps included. */
function markOccurrences(text: string, terms: string[]): boolean[] {
  const marks = Array<boolean>(text.length).fill(false);
  for (const term of terms) {
    for (let index = text.indexOf(term); index !== -1; index = text.indexOf(term, index + 1)) {
      marks.fill(true, index, index + term.length);
    }
  }
  return marks;
}

/** Splits `text` at every occurrence of `terms`, from `parseQuery`. The segments join to `text`. */
export function splitHighlights(text: string, terms: string[]): Segment[] {
  if (terms.length === 0) return [{ text, isMatch: false }];

  // Normalisation changes lengths ("…" becomes "..."), so offsets are tracked per character.
  const characters = [...text];
  const marks = markOccurrences(characters.map(normalizeCharacter).join(''), terms);
  const segments: Segment[] = [];
  let offset = 0;

  for (const character of characters) {
    const { length } = normalizeCharacter(character);
    const isMatch = marks.slice(offset, offset + length).includes(true);
    offset += length;

    const lastSegment = segments.at(-1);
    // A character that normalises to nothing, such as a tone mark, stays with its letter.
    if (lastSegment && (lastSegment.isMatch === isMatch || length === 0)) {
      lastSegment.text += character;
    } else {
      segments.push({ text: character, isMatch });
    }
  }
  return segments;
}
