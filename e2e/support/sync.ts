import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { TripFields } from '@/entities/trip';
import { formatAccountKey } from '@/shared/storage/account-keys';
import { serializeStoredValue } from '@/shared/storage/stored-format';

import type { TestAccount } from './account';
import { API_URL, toInstant } from './environment';
import { expect, getTripCards, getVisibleText } from './fixtures';

/** Unlike `context.setOffline`, this still lets the page itself reload. Returns a function that unblocks. */
export async function blockApi(page: Page): Promise<() => Promise<void>> {
  await page.route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'));
  return () => page.unroute(`${API_URL}/**`);
}

/** Relaunches the app with a new trip in its queue. `fields` may hold values that no form would accept. */
export async function relaunchWithQueuedTrip(
  page: Page,
  account: TestAccount,
  fields: Partial<TripFields> = {},
) {
  const trip = {
    status: 'confirmed',
    pickupAt: Date.parse(toInstant('11:00')),
    originText: 'Tamsui',
    destText: 'Jiufen',
    estKm: 60,
  };
  const change = {
    collection: 'trips',
    id: randomUUID(),
    updatedAt: Date.now(),
    fields: { ...trip, ...fields },
  };
  await page.evaluate(({ key, json }) => localStorage.setItem(`store:${key}`, json), {
    key: formatAccountKey(account.accountId, 'queue/1000'),
    json: serializeStoredValue([change]),
  });
  await page.reload();
}

/** Ends the page's session on the server, as its expiry would. */
export async function revokeSession(page: Page): Promise<void> {
  const json = await page.evaluate(() => localStorage.getItem('secure:session-token'));
  const headers = { Authorization: `Bearer ${JSON.parse(json!).value.token}` };
  await page.request.post(`${API_URL}/auth/sign-out`, { headers, failOnStatusCode: true });
}

/** Makes the app sync now instead of at its next retry. */
export async function reconnectNetwork(page: Page): Promise<void> {
  await page.context().setOffline(true);
  await page.context().setOffline(false);
}

export async function requestCode(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
}

export function enterCode(page: Page, code: string): Promise<void> {
  return page.getByRole('textbox', { name: 'Code' }).fill(code);
}

/** Confirms the only trip on Today, and returns to Today. */
export async function confirmOnlyTrip(page: Page): Promise<void> {
  await getTripCards(page).click();
  await page.getByRole('button', { name: 'Confirm trip' }).click();
  await expect(getVisibleText(page, 'Trip confirmed').first()).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
}
