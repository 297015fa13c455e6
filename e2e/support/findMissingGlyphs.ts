import type { Page } from '@playwright/test';
import { openSync, type Font } from 'fontkit';

const FONTS = ['RuxiSerif', 'RuxiBrush', 'RuxiIcons'].map((family) => ({
  family,
  font: openSync(`assets/fonts/${family}.ttf`) as Font,
}));

/** Returns each character on the page that is set in a bundled font which lacks it. */
export async function findMissingGlyphs(page: Page): Promise<string[]> {
  const texts = await page.evaluate(() =>
    [...document.querySelectorAll('[dir=auto]')].map((element) => ({
      fontFamily: getComputedStyle(element).fontFamily,
      text: element.textContent.replaceAll('\n', ''),
    })),
  );

  return FONTS.flatMap(({ family, font }) =>
    texts
      .filter(({ fontFamily }) => fontFamily === family)
      .flatMap(({ text }) => [...text])
      .filter((character) => !font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0))
      .map((character) => `${family} lacks "${character}"`),
  );
}
