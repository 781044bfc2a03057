/** Draws the PNGs in this directory. Run `npx tsx assets/draw-icons.ts`; it needs Chromium. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import tokens from '../src/shared/ui/theme/tokens.json';

const { accent, hero } = tokens.colors.light;
const ICON_SET_DIRECTORY = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const font = readFileSync(require.resolve(`${ICON_SET_DIRECTORY}/Fonts/Ionicons.ttf`), 'base64');
const glyphMap = JSON.parse(
  readFileSync(require.resolve(`${ICON_SET_DIRECTORY}/glyphmaps/Ionicons.json`), 'utf8'),
);

const CAR = `<text x="50" y="75" font-family="Ionicons" font-size="62" text-anchor="middle" fill="white">&#${glyphMap['car-sport']};</text>`;
const KERB =
  '<path d="M22 76h14M43 76h14M64 76h14" stroke="white" stroke-width="3.5" stroke-linecap="round" opacity=".6"/>';
const GRADIENT = `<linearGradient id="fill" x2="0" y2="2.4"><stop stop-color="${accent}"/><stop offset="1" stop-color="${hero}"/></linearGradient>`;
const BACKGROUND = `${GRADIENT}<rect width="100" height="100" fill="url(#fill)"/>`;

const scaleAboutCenter = (shape: string, scale: number) =>
  `<g transform="scale(${scale})" transform-origin="50 50">${shape}</g>`;

const IMAGES = [
  { fileName: 'icon.png', size: 1024, shapes: BACKGROUND + CAR + KERB },
  // Android masks everything outside the central 61%.
  { fileName: 'adaptive-icon.png', size: 1024, shapes: scaleAboutCenter(CAR + KERB, 0.66) },
  { fileName: 'splash-icon.png', size: 512, shapes: CAR + KERB },
  // Android uses only the alpha channel.
  {
    fileName: 'notification-icon.png',
    size: 96,
    shapes: scaleAboutCenter(`<g transform="translate(0 5)">${CAR}</g>`, 1.45),
  },
];

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
  for (const { fileName, size, shapes } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`
      <style>@font-face { font-family: Ionicons; src: url(data:font/ttf;base64,${font}) } body { margin: 0 }</style>
      <svg viewBox="0 0 100 100" style="display: block">${shapes}</svg>`);
    await page.evaluate('document.fonts.ready');
    await page.screenshot({ path: path.join(__dirname, fileName), omitBackground: true });
  }
  await browser.close();
}

void drawIcons();
