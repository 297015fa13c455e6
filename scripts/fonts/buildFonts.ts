import { readFileSync, writeFileSync } from 'node:fs';

import ioniconsGlyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import subsetFont from 'subset-font';

import { getBrushText, getSerifText } from './fontText';
import { ICON_NAMES } from './iconNames';
import { applyLatinPunctuation } from './latinPunctuation';

const OUTPUT_DIRECTORY = 'assets/fonts';
const SOURCE_FONTS = {
  RuxiSerif: '@expo-google-fonts/noto-serif-sc/600SemiBold/NotoSerifSC_600SemiBold.ttf',
  RuxiBrush: '@expo-google-fonts/ma-shan-zheng/400Regular/MaShanZheng_400Regular.ttf',
  RuxiIcons: '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf',
};

type FontFamily = keyof typeof SOURCE_FONTS;

function readSourceFont(family: FontFamily): Buffer {
  return readFileSync(require.resolve(SOURCE_FONTS[family]));
}

function createSubset(font: Buffer, text: string, keepFeatures: string[]): Promise<Buffer> {
  return subsetFont(font, text, { targetFormat: 'sfnt', keepFeatures, noHinting: true });
}

async function writeSubset(family: FontFamily, text: string, font = readSourceFont(family)) {
  const subset = await createSubset(font, text, ['kern']);
  writeFileSync(`${OUTPUT_DIRECTORY}/${family}.ttf`, subset);
  console.log(`${family}: ${new Set(text).size} characters, ${subset.length} bytes`);
}

async function buildFonts(): Promise<void> {
  const iconGlyphs = Object.fromEntries(ICON_NAMES.map((name) => [name, ioniconsGlyphs[name]]));
  writeFileSync(`${OUTPUT_DIRECTORY}/icon-glyphs.json`, `${JSON.stringify(iconGlyphs, null, 2)}\n`);
  await writeSubset('RuxiIcons', String.fromCodePoint(...Object.values(iconGlyphs)));
  await writeSubset('RuxiBrush', getBrushText());

  const serifText = getSerifText();
  const serifFont = await createSubset(readSourceFont('RuxiSerif'), serifText, ['kern', 'pwid']);
  await writeSubset('RuxiSerif', serifText, applyLatinPunctuation(serifFont));
}

void buildFonts();
