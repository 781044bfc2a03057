import { TestAccount } from '../support/account';
import { getButton } from '../support/button';
import { expect, getVisibleText, signIn } from '../support/fixtures';
import { LONG_ADDRESS } from '../support/long-text';
import { test } from '../support/screenshot-fixtures';
import { blockApi, relaunchWithQueuedTrip } from '../support/sync';

test('Settings', async ({ page, t, addDemoData, openApp, captureScreen }) => {
  await page.addInitScript(() => localStorage.setItem('stand-in:permission:notifications', 'denied'));
  await addDemoData();
  await openApp();
  await page.getByRole('tab', { name: t('tabs:Settings') }).click();
  await expect(getVisibleText(page, t('settings:remindersOff'))).toBeVisible();
  await captureScreen('settings');

  await page
    .getByRole('button', { name: t('settings:deleteAccount') })
    .evaluate((row) => row.scrollIntoView());
  await captureScreen('settings-end');

  await page.getByRole('button', { name: t('settings:currency') }).click();
  await captureScreen('settings-currency');
});

test('Settings with a long home base', async ({ page, t, account, openApp, captureScreen }) => {
  await account.updateSettings({ homeText: LONG_ADDRESS });
  await openApp();
  await page.getByRole('tab', { name: t('tabs:Settings') }).click();
  await captureScreen('settings-long');

  await page.getByRole('button', { name: t('settings:costPerKm') }).click();
  await page.getByRole('textbox', { name: t('settings:costPerKm') }).fill('-3');
  await getButton(page, t('save')).click();
  await captureScreen('home-and-cost-error');
});

test('Settings while offline', async ({ page, t, account, openApp, captureScreen }) => {
  await openApp();
  await blockApi(page);
  await relaunchWithQueuedTrip(page, account);
  await page.getByRole('tab', { name: t('tabs:Settings') }).click();
  await getButton(page, t('settings:signOut')).click();
  await captureScreen('settings-sign-out-unsynced');

  await getButton(page, t('cancel')).click();
  await getButton(page, t('settings:deleteAccount')).click();
  await captureScreen('settings-delete-account');
});

test('First run', async ({ page, request, t, captureScreen }) => {
  await signIn(page, (await TestAccount.signIn(request)).email, t);
  await expect(getVisibleText(page, t('settings:welcomeTitle'))).toBeVisible();
  await captureScreen('first-run');
});
