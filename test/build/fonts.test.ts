import { openSync } from 'fontkit';

import iconGlyphs from '../../assets/fonts/icon-glyphs.json';
import { getBrushText, getSerifText } from '../../scripts/fonts/fontText';

const openFont = (family: string) => openSync(`assets/fonts/${family}.ttf`);

it.each([
  ['RuxiSerif', getSerifText()],
  ['RuxiBrush', getBrushText()],
  ['RuxiIcons', String.fromCodePoint(...Object.values(iconGlyphs))],
])('%s covers its text (if not, run `npm run fonts`)', (family, text) => {
  const font = openFont(family);
  const isMissing = (character: string) => !font.hasGlyphForCodePoint(character.codePointAt(0));
  expect([...new Set(text)].filter(isMissing)).toEqual([]);
});

it('sets an apostrophe narrower than a letter in the serif font', () => {
  const [apostrophe, letter] = openFont('RuxiSerif').layout('’n').glyphs;
  expect(apostrophe.advanceWidth).toBeLessThan(letter.advanceWidth);
});
