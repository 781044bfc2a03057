import { TestAccount } from '../support/account';
import { expect, getVisibleText, signIn } from '../support/fixtures';
import { test } from '../support/screenshot-fixtures';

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

test('First run', async ({ page, request, t, captureScreen }) => {
  await signIn(page, (await TestAccount.signIn(request)).email, t);
  await expect(getVisibleText(page, t('settings:welcomeTitle'))).toBeVisible();
  await captureScreen('first-run');
});
