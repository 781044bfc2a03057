import type { Page } from '@playwright/test';

import { getTripCards } from './fixtures';

/** Opens the trip whose card contains `text`. */
export async function openTrip(page: Page, text: string): Promise<void> {
  await getTripCards(page).filter({ hasText: text }).first().click();
}
