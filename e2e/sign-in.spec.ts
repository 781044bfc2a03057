import { TEST_CODE } from './support/account';
import { expect, getTripCards, test, toInstant } from './support/fixtures';
import { blockApi, enterCode, requestCode } from './support/sync';

test('a wrong code shows "Code invalid", and the right one then signs in', async ({ page, account }) => {
  await page.goto('/');
  await requestCode(page, account.email);
  await enterCode(page, '123456');
  await expect(page.getByText('Code invalid')).toBeVisible();

  await enterCode(page, TEST_CODE);
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
});

test('a resent code signs in', async ({ page, account }) => {
  await page.goto('/');
  await requestCode(page, account.email);
  await expect(page.getByText('Check your email')).toBeVisible();
  await page.clock.fastForward(31_000);
  await page.getByRole('button', { name: 'Send a new code', exact: true }).click();
  await expect(page.getByText('We sent a new code')).toBeVisible();

  await enterCode(page, TEST_CODE);
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
});

test('signing in without a connection says so', async ({ page, account }) => {
  await blockApi(page);
  await page.goto('/');
  await requestCode(page, account.email);
  await expect(page.getByText('Can’t connect')).toBeVisible();
});

test('a cached session opens Today with its trips while offline', async ({ page, account, openApp }) => {
  await account.addTrip({ pickupAt: toInstant('11:00') });
  await openApp();
  await expect(getTripCards(page)).toHaveCount(1);

  await blockApi(page);
  await page.reload();
  await expect(page.getByText('Offline')).toBeVisible();
  await expect(getTripCards(page)).toHaveCount(1);
});
