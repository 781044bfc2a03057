import { expect } from '../support/fixtures';
import { test } from '../support/screenshot-fixtures';
import { reconnectNetwork, revokeSession } from '../support/sync';

test('Sign-in', async ({ page, account, t, captureScreen }) => {
  await page.addInitScript(() => localStorage.setItem('stand-in:social-providers', 'apple,google'));
  await page.goto('/');
  await expect(page.getByText(t('signIn:provider.google'))).toBeVisible();
  await captureScreen('sign-in');

  await page.getByRole('textbox', { name: t('signIn:email') }).fill(account.email);
  await page.getByRole('button', { name: t('signIn:sendCode') }).click();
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
});
