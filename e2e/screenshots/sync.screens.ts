import { expect, getVisibleText } from '../support/fixtures';
import { test } from '../support/screenshot-fixtures';
import { blockApi, relaunchWithQueuedTrip } from '../support/sync';

test('Sync while offline, and once it is up to date', async ({
  page,
  account,
  t,
  openApp,
  captureScreen,
}) => {
  await openApp();
  const unblockApi = await blockApi(page);
  await relaunchWithQueuedTrip(page, account);
  const banner = page.getByRole('button', { name: t('sync:status.offline') });
  await expect(banner).toBeVisible();
  await captureScreen('today-offline');

  await banner.click();
  await captureScreen('sync-offline');

  await unblockApi();
  await page.getByRole('button', { name: t('sync:syncNow') }).click();
  await expect(getVisibleText(page, t('sync:status.synced'))).toBeVisible();
  await captureScreen('sync-up-to-date');
});

test('Sync with a server error', async ({ page, account, t, openApp, captureScreen }) => {
  await openApp();
  await page.route('**/sync/push*', (route) => route.fulfill({ status: 500 }));
  await relaunchWithQueuedTrip(page, account);
  await page.getByRole('button', { name: t('sync:status.serverError') }).click();
  await expect(getVisibleText(page, t('sync:explanation.serverError'))).toBeVisible();
  await captureScreen('sync-server-error');
});

test('Sync with a rejected change', async ({ page, account, t, openApp, captureScreen }) => {
  await openApp();
  await relaunchWithQueuedTrip(page, account, { paxCount: 99 });
  await page.getByRole('button', { name: t('sync:rejectedCount', { count: 1 }) }).click();
  await expect(page.getByText(t('sync:status.rejected'))).toBeVisible();
  await captureScreen('sync-rejected');
});
