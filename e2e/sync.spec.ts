import { TEST_CODE } from './support/account';
import {
  expect,
  getTripCards,
  getVisibleText,
  preparePage,
  signIn,
  test,
  toInstant,
} from './support/fixtures';
import {
  blockApi,
  confirmOnlyTrip,
  enterCode,
  reconnectNetwork,
  relaunchWithQueuedTrip,
  requestCode,
  revokeSession,
} from './support/sync';

const PENDING_TRIP = { status: 'pending', pickupAt: toInstant('11:00'), estKm: 40 } as const;

test('a second phone shows an edit without any action', async ({ page, browser, account, openApp, t }) => {
  await account.addTrip(PENDING_TRIP);
  await openApp();
  const secondPhone = await browser.newPage();
  await preparePage(secondPhone);
  await signIn(secondPhone, account.email, t);
  await expect(getTripCards(secondPhone)).toContainText('Pending');

  await confirmOnlyTrip(page);
  await expect(getTripCards(secondPhone)).toContainText('Confirmed');
  await secondPhone.close();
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

test('an offline edit survives a restart', async ({ page, account, openApp }) => {
  await account.addTrip(PENDING_TRIP);
  await openApp();
  await blockApi(page);
  await confirmOnlyTrip(page);

  await page.reload();
  await expect(page.getByText('Offline · 1 change saved on this phone')).toBeVisible();
  await expect(getTripCards(page)).toContainText('Confirmed');
});

test('an offline edit merges with another phone’s edit on reconnect', async ({
  page,
  context,
  account,
  openApp,
}) => {
  const id = await account.addTrip(PENDING_TRIP);
  await openApp();
  await context.setOffline(true);
  await confirmOnlyTrip(page);
  await account.addTrip({ id, destText: 'Jiufen' });

  await context.setOffline(false);
  await expect(getTripCards(page)).toContainText('Jiufen');
  expect(await account.pullTrips()).toMatchObject([{ status: 'confirmed', destText: 'Jiufen' }]);
});

test('a 401 keeps the queue until the driver signs in again', async ({ page, account, openApp }) => {
  await account.addTrip(PENDING_TRIP);
  await openApp();
  const unblockApi = await blockApi(page);
  await confirmOnlyTrip(page);
  await revokeSession(page);
  await unblockApi();
  await reconnectNetwork(page);
  await page.getByRole('button', { name: 'Continue offline' }).click();
  await expect(page.getByText('Signed out · 1 change saved on this phone')).toBeVisible();

  await page.getByRole('button', { name: 'Sign in' }).click();
  await requestCode(page, account.email);
  await enterCode(page, TEST_CODE);
  await expect.poll(() => account.pullTrips()).toMatchObject([{ status: 'confirmed' }]);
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
