import type { Page } from '@playwright/test';

import { TEST_CODE, TestAccount } from './support/account';
import { API_URL } from './support/environment';
import { expect, getTripCards, test, toInstant } from './support/fixtures';
import { blockApi, enterCode, relaunchWithQueuedTrip, requestCode, revokeSession } from './support/sync';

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

test('another account on the same phone sees and uploads nothing of the first', async ({
  page,
  request,
  account,
  openApp,
}) => {
  const otherAccount = await TestAccount.signIn(request);
  await otherAccount.updateSettings({ currency: 'TWD' });
  await otherAccount.addTrip({ pickupAt: toInstant('15:00'), destText: 'Keelung' });
  await openApp();
  const unblockApi = await blockApi(page);
  await relaunchWithQueuedTrip(page, account);
  await revokeSession(page);
  await unblockApi();

  await requestCode(page, otherAccount.email);
  await enterCode(page, TEST_CODE);
  await expect(getTripCards(page)).toHaveText([/Keelung/]);
  expect(await otherAccount.pullTrips()).toMatchObject([{ destText: 'Keelung' }]);
});
