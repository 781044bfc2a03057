import type { Locator, Page } from '@playwright/test';

import { getButton } from './button';
import { getDay } from './environment';
import type { Translate } from './fixtures';

export const SCREENSHOT_PATH = 'e2e/fixtures/order-screenshot.png';
export const SPOKEN_ORDER_PATH = 'e2e/fixtures/spoken-order.m4a';

export function getOrderCards(page: Page): Locator {
  return page.getByTestId('order-card').filter({ visible: true });
}

/** Opens Capture from Today and extracts `text`. */
export async function extractText(page: Page, t: Translate, text: string): Promise<void> {
  await getButton(page, t('today:addTrip')).click();
  await page.getByRole('textbox', { name: t('capture:text.label') }).fill(text);
  await getButton(page, t('capture:extract')).click();
}

export async function chooseFile(
  button: Locator,
  file: Parameters<Locator['setInputFiles']>[0],
): Promise<void> {
  const [chooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.click()]);
  await chooser.setFiles(file);
}

export async function denyPermissions(page: Page, names: string[]): Promise<void> {
  await page.addInitScript(
    (keys) => keys.forEach((key) => localStorage.setItem(`stand-in:permission:${key}`, 'denied')),
    names,
  );
}

/** A dispatch list with one order a day from tomorrow on, or `ordersPerDay` of them four hours apart. */
export function buildOrderList(orderCount: number, ordersPerDay = 1): string {
  return Array.from({ length: orderCount }, (_, index) => {
    const day = getDay(1 + Math.floor(index / ordersPerDay));
    const hour = String(6 + 4 * (index % ordersPerDay)).padStart(2, '0');
    return `${day} ${hour}:00 Banqiao to Taoyuan Airport T1, CI${100 + index}, 2 pax, NT$${1000 + index}`;
  }).join('\n');
}
