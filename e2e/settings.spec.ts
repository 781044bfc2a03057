import { TestAccount } from './support/account';
import { enterAddress } from './support/address';
import { expect, getVisibleText, signIn, test } from './support/fixtures';

test('the first-run step stores the home base and the cost per km', async ({ page, request, t }) => {
  const account = await TestAccount.signIn(request);
  await signIn(page, account.email, t);

  await enterAddress(page, 'Home base', '板橋區');
  await page.getByRole('textbox', { name: 'Cost per km' }).fill('4.5');
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect
    .poll(async () => (await account.pullRecords()).settings)
    .toMatchObject([{ homeText: '板橋區', costPerKm: '4.50', currency: 'TWD' }]);
});

test('a skipped first-run step does not return', async ({ page, request, t }) => {
  await signIn(page, (await TestAccount.signIn(request)).email, t);
  await page.getByRole('button', { name: 'Skip' }).click();
  await expect(getVisibleText(page, 'No trips today — add one')).toBeVisible();

  await page.reload();

  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByRole('heading', { name: 'Planning' })).toBeVisible();
});

test('the chosen language survives a restart', async ({ page, openApp }) => {
  await openApp();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: '繁體中文' }).click();
  await expect(page.getByRole('tab', { name: '設定' })).toBeVisible();

  await page.reload();

  await expect(page.getByRole('heading', { name: '今天', exact: true })).toBeVisible();
});
