import { expect, getVisibleText, toInstant } from '../support/fixtures';
import { test } from '../support/screenshot-fixtures';

test('Earnings', async ({ page, t, account, addDemoData, openApp, captureScreen }) => {
  await addDemoData();
  await openApp();
  await page.getByRole('tab', { name: t('tabs:Earnings') }).click();
  await expect(page.getByTestId('net-amount')).toBeVisible();
  await captureScreen('earnings-month');

  await account.addTrip({ status: 'completed', pickupAt: toInstant('23:00', -2), costs: '9000' });
  await page.getByRole('radio', { name: t('earnings:kind.week') }).click();
  await expect(getVisibleText(page, t('earnings:missingFare', { count: 1 }))).toBeVisible();
  await captureScreen('earnings-week-with-loss');

  await page.getByRole('heading', { name: t('earnings:unpaid') }).evaluate((title) => title.scrollIntoView());
  await captureScreen('earnings-end');

  await page.getByRole('button', { name: t('earnings:receivable.due') }).click();
  await captureScreen('unpaid');
});

test('Earnings without trips', async ({ page, t, openApp, captureScreen }) => {
  await openApp();
  await page.getByRole('tab', { name: t('tabs:Earnings') }).click();
  await expect(getVisibleText(page, t('earnings:emptyMessage'))).toBeVisible();
  await captureScreen('earnings-empty');
});
