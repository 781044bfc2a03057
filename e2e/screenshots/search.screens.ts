import { expect, getVisibleText, toInstant } from '../support/fixtures';
import { LONG_ADDRESS, LONG_PASSENGER_NAME, LONG_SOURCE_NAME } from '../support/long-text';
import { test } from '../support/screenshot-fixtures';

test('Search', async ({ page, t, addDemoData, openApp, captureScreen }) => {
  await addDemoData();
  await openApp();
  await page.getByRole('button', { name: t('search') }).click();
  await expect(page.getByTestId('search-result').first()).toBeVisible();
  await captureScreen('search-history');

  await page.getByRole('searchbox').fill('br 1');
  await captureScreen('search-results');

  await page.getByRole('searchbox').fill('zz999');
  await expect(getVisibleText(page, t('search:noResultTitle'))).toBeVisible();
  await captureScreen('search-no-result');

  await page.getByRole('button', { name: t('search:filter.dates') }).click();
  await captureScreen('search-dates');
});

test('Search without trips, and with long text', async ({ page, t, account, openApp, captureScreen }) => {
  await openApp();
  await page.getByRole('button', { name: t('search') }).click();
  await expect(getVisibleText(page, t('search:emptyMessage'))).toBeVisible();
  await captureScreen('search-empty');

  await account.addTrip({
    pickupAt: toInstant('09:00', -400),
    originText: LONG_ADDRESS,
    notes: `${LONG_ADDRESS}，需要收據`,
    fare: '128000.50',
    passengerId: await account.addPassenger({ name: LONG_PASSENGER_NAME }),
    sourceId: await account.addSource({ name: LONG_SOURCE_NAME }),
  });
  await expect(page.getByTestId('search-result')).toBeVisible();
  await page.getByRole('searchbox').fill('收據');
  await page.getByRole('button', { name: t('search:filter.source'), exact: true }).click();
  await captureScreen('search-sources');
  await page.getByRole('radio', { name: LONG_SOURCE_NAME }).click();
  await captureScreen('search-long');
});
