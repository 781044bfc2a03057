import { expect, type Page } from '@playwright/test';

/** Opens the address field named `label` and types `text` in its search. */
export async function searchAddress(page: Page, label: string, text: string): Promise<void> {
  await page.getByRole('button', { name: label, exact: true }).click();
  await page.getByRole('dialog').getByRole('searchbox').fill(text);
}

/** Enters `text` as free text in the address field named `label`. */
export async function enterAddress(page: Page, label: string, text: string): Promise<void> {
  await searchAddress(page, label, text);
  const input = page.getByRole('dialog').getByRole('searchbox');
  await input.press('Enter');
  await expect(input).toBeHidden();
}
