import { expect, type Locator, type Page } from '@playwright/test';

import { enterAddress } from './address';
import { getButton } from './button';
import { pickDateTime, TODAY, type Translate } from './fixtures';

export function getTextField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export async function openCapture(page: Page, t: Translate): Promise<void> {
  await getButton(page, t('today:addTrip')).click();
}

/** From Today, extracts `text` and waits for the editor. */
export async function extractOrder(page: Page, t: Translate, text: string): Promise<void> {
  await openCapture(page, t);
  await page.getByRole('tab', { name: t('capture:tabs.text') }).click();
  await getTextField(page, t('capture:text.label')).fill(text);
  await getButton(page, t('capture:extract')).click();
  await expect(page.getByRole('heading', { name: t('editor:title.order') })).toBeVisible();
}

/** From Today, opens an empty editor. */
export async function openNewTrip(page: Page, t: Translate): Promise<void> {
  await openCapture(page, t);
  await getButton(page, t('capture:enterManually')).click();
}

/** Fills the required fields of a trip today. */
export async function fillTrip(
  page: Page,
  t: Translate,
  { time, origin, destination }: { time: string; origin: string; destination: string },
): Promise<void> {
  await pickDateTime(getButton(page, t('editor:field.pickupDay')), TODAY);
  await pickDateTime(getButton(page, t('editor:field.pickupMinute')), time);
  await enterAddress(page, t('editor:field.origin'), origin);
  await enterAddress(page, t('editor:field.destination'), destination);
}
