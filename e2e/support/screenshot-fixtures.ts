import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { test as baseTest, expect } from './fixtures';

const OUTPUT_DIRECTORY = 'build/screenshots';
const LAYOUT_DELAY_MS = 400;

// The last variant restores the defaults for the rest of the flow.
const VARIANTS = [
  { colorScheme: 'light', width: 360, height: 640 },
  { colorScheme: 'dark', width: 360, height: 640 },
  { colorScheme: 'dark', width: 390, height: 844 },
  { colorScheme: 'light', width: 390, height: 844 },
] as const;

// This rule asks for tab-key access to a scroll view without controls, such as the image viewer.
const WEB_ONLY_RULE = 'scrollable-region-focusable';

type CaptureScreen = (name: string, orientation?: 'portrait' | 'landscape') => Promise<void>;

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).disableRules([WEB_ONLY_RULE]).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')}`),
    );
}

/** A browser outlines the button that has the focus after a key press; a phone does not. */
function blurFocusedButton(page: Page): Promise<void> {
  return page.evaluate(() => document.querySelector<HTMLElement>('[role=button]:focus-visible')?.blur());
}

export const test = baseTest.extend<{ captureScreen: CaptureScreen }>({
  /** Saves the current screen in both themes and sizes, and checks its accessibility. */
  captureScreen: ({ page, locale }, provide) =>
    provide(async (name, orientation = 'portrait') => {
      await blurFocusedButton(page);
      for (const { colorScheme, width, height } of VARIANTS) {
        await page.emulateMedia({ colorScheme });
        await page.setViewportSize(
          orientation === 'portrait' ? { width, height } : { width: height, height: width },
        );
        await page.waitForTimeout(LAYOUT_DELAY_MS);
        await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.${locale}.${colorScheme}.${width}.png` });
        if (width === 390)
          expect.soft(await listSeriousViolations(page), `${name} ${colorScheme}`).toEqual([]);
      }
    }),
});
