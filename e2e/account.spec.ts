import type { Page } from '@playwright/test';

import { TEST_CODE, TestAccount } from './support/account';
import { API_URL } from './support/environment';
import { expect, getTripCards, test, toInstant } from './support/fixtures';
import { blockApi, confirmOnlyTrip, enterCode, requestCode } from './support/sync';

/** Returns the stored keys and the number of stored records that belong to the account. */
function readAccountData(page: Page, accountId: string) {
  return page.evaluate(async (id) => {
    const getResult = <T>(request: IDBRequest<T>) =>
      new Promise<T>((resolve) => request.addEventListener('success', () => resolve(request.result)));
    const database = await getResult(indexedDB.open(`records-${id}`));
    return {
      keys: Object.keys(localStorage).filter((key) => `${key}${localStorage.getItem(key)}`.includes(id)),
      recordCount: await getResult(database.transaction('records').objectStore('records').count()),
    };
  }, accountId);
}

test('deleting the account removes its data from the server and the phone', async ({
  page,
  request,
  account,
  openApp,
}) => {
  await account.addTrip({ pickupAt: toInstant('11:00') });
  await openApp();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Delete account and all data' }).click();
  await page.getByRole('button', { name: 'Delete everything' }).click();

  await expect(page.getByText('Your account and its data were deleted.')).toBeVisible();
  expect(await readAccountData(page, account.accountId)).toEqual({ keys: [], recordCount: 0 });
  expect(await (await TestAccount.signIn(request, account.email)).pullTrips()).toEqual([]);
});

test('a phone is wiped when its account is deleted on another phone', async ({
  page,
  request,
  account,
  openApp,
}) => {
  await account.addTrip({ pickupAt: toInstant('11:00') });
  await openApp();
  await expect(getTripCards(page)).toHaveCount(1);

  await request.delete(`${API_URL}/account`, { headers: { Authorization: `Bearer ${account.token}` } });
  await expect(page.getByText('Your account and its data were deleted.')).toBeVisible();
  expect(await readAccountData(page, account.accountId)).toEqual({ keys: [], recordCount: 0 });
});

test('after a sign-out with unsynced changes, another account sees and uploads none of them', async ({
  page,
  request,
  account,
  openApp,
}) => {
  const otherAccount = await TestAccount.signIn(request);
  await otherAccount.updateSettings({ currency: 'TWD' });
  await otherAccount.addTrip({ pickupAt: toInstant('15:00'), destText: 'Keelung' });
  await account.addTrip({ status: 'pending', pickupAt: toInstant('11:00') });
  await openApp();
  const unblockApi = await blockApi(page);
  await confirmOnlyTrip(page);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Sign out anyway' }).click();
  await expect(page.getByRole('textbox', { name: 'Email' })).toBeVisible();
  await unblockApi();

  await requestCode(page, otherAccount.email);
  await enterCode(page, TEST_CODE);
  await expect(getTripCards(page)).toHaveText([/Keelung/]);
  expect(await otherAccount.pullTrips()).toMatchObject([{ destText: 'Keelung' }]);
});
