/** Composes the README's picture from the output of `npm run screenshots`. */
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { findChromium } from './support/environment';

const SCREENSHOT_NAMES = [
  'today.en-GB.light',
  'order-review.en-GB.light',
  'calendar.en-GB.light',
  'source.zh-TW.dark',
];
const STYLE = `
  body { margin: 0; padding: 24px; display: flex; gap: 24px; width: max-content; background: #e7e9ed; }
  img { width: 370px; border-radius: 28px; }
`;

function renderImage(name: string): string {
  const base64 = readFileSync(`build/screenshots/${name}.390.png`, 'base64');
  return `<img src="data:image/png;base64,${base64}">`;
}

async function composePicture(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: 1600, height: 900 } });
  await page.setContent(
    `<!doctype html><style>${STYLE}</style>${SCREENSHOT_NAMES.map(renderImage).join('')}`,
  );
  await page.locator('body').screenshot({ path: 'docs/screens.png' });
  await browser.close();
}

void composePicture();
