import { TEST_CODE } from '../support/account';
import { getButton } from '../support/button';
import { openCalendar } from '../support/calendar';
import { expect, getVisibleText, openCodeStep } from '../support/fixtures';
import { test } from '../support/screenshot-fixtures';

test('Today during the first download', async ({ page, t, account, captureScreen }) => {
  await page.route('**/sync/pull*', () => {});
  await openCodeStep(page, account.email, t);
  await page.getByRole('textbox', { name: t('signIn:code'), exact: true }).fill(TEST_CODE);
  await expect(getVisibleText(page, t('sync:status.downloading'))).toBeVisible();
  await expect(page.getByRole('progressbar', { name: t('loading') })).toBeVisible();
  await captureScreen('today-loading');
});

test('Screens while the history loads', async ({ page, t, openApp, captureScreen }) => {
  const captureSkeleton = async (name: string) => {
    await expect(page.getByRole('progressbar', { name: t('loading') })).toBeVisible();
    await captureScreen(name);
  };
  await openApp();
  await page.addInitScript(() => {
    // The stand-in reads history rows with this method, and recent rows through an index.
    IDBObjectStore.prototype.getAll = () => new EventTarget() as IDBRequest;
  });
  await page.reload();

  await getButton(page, t('search')).click();
  await captureSkeleton('search-loading');
  await getButton(page, t('back')).click();

  await openCalendar(page, t);
  for (let step = 0; step < 3; step++) await getButton(page, t('calendar:previousMonth')).click();
  await captureSkeleton('calendar-loading');
  await getButton(page, t('calendar:dayView')).click();
  await captureSkeleton('day-loading');
  await getButton(page, t('back')).click();

  await page.getByRole('tab', { name: t('tabs:Earnings') }).click();
  await captureSkeleton('earnings-loading');

  await page.getByRole('tab', { name: t('tabs:Customers') }).click();
  await captureSkeleton('customers-loading');

  await page.evaluate(() => window.standIns.tapNotification('trip-in-history'));
  await expect(getButton(page, t('back'))).toBeVisible();
  await captureSkeleton('trip-loading');
});

test('Storage that cannot be opened', async ({ page, t, openApp, captureScreen }) => {
  await openApp();
  await page.addInitScript(() => {
    IDBIndex.prototype.getAll = () => {
      throw new DOMException('The database is corrupt.', 'UnknownError');
    };
  });
  await page.reload();
  await expect(getVisibleText(page, t('account:loadFailed.title'))).toBeVisible();
  await captureScreen('storage-error');

  await getButton(page, t('account:loadFailed.reset')).click();
  await captureScreen('storage-reset');
});
