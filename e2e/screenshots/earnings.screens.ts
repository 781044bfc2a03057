import { expect, getVisibleText, toInstant } from '../support/fixtures';
import { LONG_PASSENGER_NAME, LONG_SOURCE_NAME } from '../support/long-text';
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

test('Earnings with long text and large amounts', async ({ page, t, account, openApp, captureScreen }) => {
  await account.addTrip({
    status: 'completed',
    pickupAt: toInstant('09:00', -2),
    passengerId: await account.addPassenger({ name: LONG_PASSENGER_NAME }),
    sourceId: await account.addSource({ name: LONG_SOURCE_NAME }),
    fare: '1280000.50',
    costs: '128000.25',
    amountPaid: '500',
    actualKm: 14_100,
  });
  await openApp();
  await page.getByRole('tab', { name: t('tabs:Earnings') }).click();
  await captureScreen('earnings-long');

  await page.getByRole('heading', { name: t('earnings:unpaid') }).evaluate((title) => title.scrollIntoView());
  await captureScreen('earnings-long-end');

  await page.getByRole('button', { name: t('earnings:receivable.due') }).click();
  await page.getByRole('tab', { name: t('earnings:receivable.upcoming') }).click();
  await captureScreen('unpaid-empty');
});
