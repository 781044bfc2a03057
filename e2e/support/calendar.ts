import type { Locator, Page } from '@playwright/test';

import type { Translate } from './fixtures';

export const LONG_ADDRESS = '新北市板橋區縣民大道二段 7 號 板橋車站南二門臨時停車區（靠近新府路口）';

export async function openCalendar(page: Page, t: Translate): Promise<void> {
  await page.getByRole('tab', { name: t('tabs:Calendar') }).click();
}

/** `label` is the start of the cell's accessible name, such as "Mon 18 Jan". */
export function getDayCell(page: Page, label: string): Locator {
  return page.getByRole('radio', { name: new RegExp(`^${label}`) });
}

/** Copies `message` and pastes it in the open Fit check. */
export async function pasteOrder(page: Page, t: Translate, message: string): Promise<void> {
  await page.evaluate((text) => navigator.clipboard.writeText(text), message);
  await page.getByRole('button', { name: t('fitCheck:paste.action') }).click();
}
