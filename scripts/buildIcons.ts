/** Renders the app icons and the splash image into `assets/images/`. Run with `npm run icons`. */
import { chromium } from '@playwright/test';
import { create as parseFont, type Font } from 'fontkit';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { getChromiumPath } from './chromium';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/images');
const FONT_PATH =
  require.resolve('@expo-google-fonts/ma-shan-zheng/400Regular/MaShanZheng_400Regular.ttf');

const CANVAS_SIZE = 1024;
const CENTER = CANVAS_SIZE / 2;
const SEAT_COUNT = 8;
const TABLE_RADIUS = 404;
const SEAT_RADIUS = 20;
/** Angle between a seat and each adjacent end of the table's rim. */
const SEAT_GAP_DEGREES = 6;
const CHARACTER_HEIGHT = 630;
/** The character's weight lies to the right of its bounding box's centre. */
const CHARACTER_OFFSET_X = -24;
/** Fits the emblem in the safe zone of an adaptive icon: a 66 dp circle on a 108 dp canvas. */
const ADAPTIVE_SCALE = 0.69;

// The gradients use canvas coordinates, so that all shapes share one light source.
const GRADIENTS = `
  <linearGradient id="navy" x2="0" y2="1">
    <stop stop-color="#1E2A78"/><stop offset="1" stop-color="#0D1340"/>
  </linearGradient>
  <radialGradient id="glow" cy="0.42" r="0.55">
    <stop stop-color="#3446BC" stop-opacity="0.55"/>
    <stop offset="1" stop-color="#3446BC" stop-opacity="0"/>
  </radialGradient>
  <linearGradient id="gold" gradientUnits="userSpaceOnUse" x1="330" y1="130" x2="690" y2="900">
    <stop stop-color="#FBECB4"/><stop offset="0.45" stop-color="#E9CB70"/>
    <stop offset="1" stop-color="#C99E2B"/>
  </linearGradient>`;
const GOLD = 'url(#gold)';

const BACKGROUND = `
  <rect width="100%" height="100%" fill="url(#navy)"/>
  <rect width="100%" height="100%" fill="url(#glow)"/>`;

/** Returns the outline of 席, optically centred. */
function drawCharacter(color: string): string {
  const font = parseFont(readFileSync(FONT_PATH)) as Font;
  const glyph = font.glyphForCodePoint('席'.charCodeAt(0));
  const { minX, minY, maxX, maxY } = glyph.bbox;
  const scale = CHARACTER_HEIGHT / (maxY - minY);
  // The y axis of a font points up.
  const outline = glyph.path
    .translate(-(minX + maxX) / 2, -(minY + maxY) / 2)
    .scale(scale, -scale)
    .translate(CENTER + CHARACTER_OFFSET_X, CENTER);
  return `<path d="${outline.toSVG()}" fill="${color}"/>`;
}

function getRimPoint(degrees: number): { x: number; y: number } {
  const radians = (degrees * Math.PI) / 180;
  return {
    x: CENTER + TABLE_RADIUS * Math.sin(radians),
    y: CENTER - TABLE_RADIUS * Math.cos(radians),
  };
}

/** Returns a round table seen from above: a dot per seat, with an arc between adjacent dots. */
function drawTable(color: string): string {
  const stepDegrees = 360 / SEAT_COUNT;
  return Array.from({ length: SEAT_COUNT }, (_, seatIndex) => {
    const seat = getRimPoint(seatIndex * stepDegrees);
    const start = getRimPoint(seatIndex * stepDegrees + SEAT_GAP_DEGREES);
    const end = getRimPoint((seatIndex + 1) * stepDegrees - SEAT_GAP_DEGREES);
    return `
      <circle cx="${seat.x}" cy="${seat.y}" r="${SEAT_RADIUS}" fill="${color}"/>
      <path d="M${start.x} ${start.y}A${TABLE_RADIUS} ${TABLE_RADIUS} 0 0 1 ${end.x} ${end.y}"
        fill="none" stroke="${color}" stroke-width="10" stroke-linecap="round"/>`;
  }).join('');
}

function drawEmblem(color: string, scale = 1): string {
  const offset = CENTER * (1 - scale);
  return `<g transform="translate(${offset} ${offset}) scale(${scale})">
    ${drawTable(color)}${drawCharacter(color)}
  </g>`;
}

async function buildIcons(): Promise<void> {
  const shapesByFileName = {
    'icon.png': BACKGROUND + drawEmblem(GOLD),
    'adaptive-icon-background.png': BACKGROUND,
    'adaptive-icon-foreground.png': drawEmblem(GOLD, ADAPTIVE_SCALE),
    'adaptive-icon-monochrome.png': drawEmblem('#FFFFFF', ADAPTIVE_SCALE),
    'splash-icon.png': drawEmblem(GOLD),
  };

  const browser = await chromium.launch({ executablePath: getChromiumPath() });
  const page = await browser.newPage({ viewport: { width: CANVAS_SIZE, height: CANVAS_SIZE } });
  for (const [fileName, shapes] of Object.entries(shapesByFileName)) {
    await page.setContent(`<body style="margin: 0">
      <svg width="${CANVAS_SIZE}" height="${CANVAS_SIZE}" display="block">
        <defs>${GRADIENTS}</defs>${shapes}
      </svg>
    </body>`);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), omitBackground: true });
  }
  await browser.close();
}

void buildIcons();
