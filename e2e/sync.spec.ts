import { TEST_CODE } from './support/account';
import { expect, getTripCards, getVisibleText, test, toInstant } from './support/fixtures';
import { blockApi, enterCode, relaunchWithQueuedTrip, requestCode, revokeSession } from './support/sync';

test('an edit on another phone appears without any action', async ({ page, account, openApp }) => {
  const id = await account.addTrip({ pickupAt: toInstant('11:00') });
  const socketOpened = page.waitForEvent('websocket', (socket) => socket.url().includes('/socket.io'));
  await openApp();
  await socketOpened;

  await account.addTrip({ id, destText: 'Yangmingshan' });
  await expect(getTripCards(page)).toContainText('Yangmingshan');
});

test('a first pull of several pages completes', async ({ page, account, openApp }) => {
  const updatedAt = new Date().toISOString();
  const history = Array.from({ length: 600 }, (_, index) => ({
    id: crypto.randomUUID(),
    updatedAt,
    status: 'completed',
    pickupAt: toInstant('11:00', -1 - index),
  }));
  await account.pushRecords('trips', history);
  await account.addTrip({ pickupAt: toInstant('11:00') });
  await openApp();
  await expect(getTripCards(page)).toHaveCount(1);
});

test('a queued trip reaches the server when the connection returns', async ({
  page,
  context,
  account,
  openApp,
}) => {
  await openApp();
  const unblockApi = await blockApi(page);
  await relaunchWithQueuedTrip(page, account);
  await expect(page.getByText('Offline · 1 change saved on this phone')).toBeVisible();

  await context.setOffline(true);
  await unblockApi();
  await context.setOffline(false);
  await expect(page.getByText('Offline')).toBeHidden();
  expect(await account.pullTrips()).toMatchObject([{ destText: 'Jiufen' }]);
});

test('a 401 keeps the queue until the driver signs in again', async ({ page, account, openApp }) => {
  await openApp();
  const unblockApi = await blockApi(page);
  await relaunchWithQueuedTrip(page, account);
  await revokeSession(page);
  await unblockApi();
  await page.getByRole('button', { name: 'Continue offline' }).click();
  await expect(page.getByText('Signed out · 1 change saved on this phone')).toBeVisible();

  await page.getByRole('button', { name: 'Sign in' }).click();
  await requestCode(page, account.email);
  await enterCode(page, TEST_CODE);
  await expect.poll(() => account.pullTrips()).toMatchObject([{ destText: 'Jiufen' }]);
});

test('discarding a rejected value syncs the rest of the trip', async ({ page, account, openApp }) => {
  await openApp();
  await relaunchWithQueuedTrip(page, account, { paxCount: 99 });
  await page.getByRole('button', { name: '1 change can’t sync' }).click();
  await expect(page.getByText('The server didn’t accept this: number of passengers.')).toBeVisible();

  await page.getByRole('button', { name: 'Discard' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
  await expect(getVisibleText(page, 'Up to date')).toBeVisible();
  expect(await account.pullTrips()).toMatchObject([{ destText: 'Jiufen', paxCount: null }]);
});
