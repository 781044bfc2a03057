import { getButton } from '../support/button';
import { expect } from '../support/fixtures';
import { test } from '../support/screenshot-fixtures';
import { blockApi, reconnectNetwork, revokeSession } from '../support/sync';

test('Sign-in', async ({ page, account, t, captureScreen }) => {
  await page.addInitScript(() => localStorage.setItem('stand-in:social-providers', 'apple,google'));
  await page.goto('/');
  await expect(page.getByText(t('signIn:provider.google'))).toBeVisible();
  await captureScreen('sign-in');

  await page.getByRole('textbox', { name: t('signIn:email') }).fill('mei@example');
  await getButton(page, t('signIn:sendCode')).click();
  await captureScreen('sign-in-email-invalid');

  const unblockApi = await blockApi(page);
  await page.getByRole('textbox', { name: t('signIn:email') }).fill(account.email);
  await getButton(page, t('signIn:sendCode')).click();
  await expect(page.getByText(t('signIn:error.offline'))).toBeVisible();
  await captureScreen('sign-in-offline');

  await unblockApi();
  await getButton(page, t('signIn:sendCode')).click();
  await page.getByRole('textbox', { name: t('signIn:code') }).fill('123456');
  await expect(page.getByText(t('signIn:error.codeInvalid'))).toBeVisible();
  await captureScreen('sign-in-code-invalid');
});

test('Sign-in after the session ended', async ({ page, t, openApp, captureScreen }) => {
  await openApp();
  await revokeSession(page);
  await reconnectNetwork(page);
  await expect(page.getByText(t('signIn:expiredTitle'))).toBeVisible();
  await captureScreen('sign-in-expired');

  await page.getByRole('button', { name: t('signIn:continueOffline') }).click();
  await captureScreen('today-signed-out');

  await page.getByRole('tab', { name: t('tabs:Settings') }).click();
  await getButton(page, new RegExp(`^${t('settings:sync')}`)).click();
  await captureScreen('sync-signed-out');
});

test('Sign-in after the account was deleted', async ({ page, t, openApp, captureScreen }) => {
  await openApp();
  await page.getByRole('tab', { name: t('tabs:Settings') }).click();
  await getButton(page, t('settings:deleteAccount')).click();
  await getButton(page, t('account:deletion.confirm')).click();
  await expect(page.getByText(t('signIn:accountDeleted'))).toBeVisible();
  await captureScreen('sign-in-account-deleted');
});
