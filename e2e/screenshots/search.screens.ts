import { expect, getVisibleText } from '../support/fixtures';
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
