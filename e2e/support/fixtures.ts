import { test as baseTest, expect, type Locator, type Page } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';

import * as namespaces from '@/shared/i18n/namespaces';

import { TEST_CODE, TestAccount } from './account';
import { API_URL, START_TIME } from './environment';

export { expect };
export { getDay, toInstant, TODAY } from './environment';

/** Takes keys with their namespace, such as `t('today:addTrip')`. */
export type Translate = TFunction<['common', ...(keyof typeof namespaces)[]]>;

interface Fixtures {
  /** A new account with settings and no trips. Add records before `openApp`, or later as a second phone. */
  account: TestAccount;
  /** Signs in to `account` and waits for Today with its records. */
  openApp: () => Promise<void>;
  /** Fills `account` with three months of demo trips in the project's language. */
  addDemoData: () => Promise<void>;
  t: Translate;
}

function createTranslator(locale: string | undefined): Translate {
  const language = locale === 'zh-TW' ? 'zh-TW' : 'en';
  const messages = Object.entries(namespaces).map(([name, namespace]) => [name, namespace[language]]);
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { [language]: Object.fromEntries(messages) },
    defaultNS: 'common',
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n.t as Translate;
}

/** Points a page at the test server and sets its clock. The `page` fixture is already prepared. */
export async function preparePage(page: Page): Promise<void> {
  await page.addInitScript((apiUrl) => localStorage.setItem('stand-in:api-url', apiUrl), API_URL);
  await page.clock.install({ time: START_TIME });
}

export async function openCodeStep(page: Page, email: string, t: Translate): Promise<void> {
  await page.goto('/');
  await page.getByRole('textbox', { name: t('signIn:email') }).fill(email);
  await page.getByRole('button', { name: t('signIn:sendCode') }).click();
}

export async function signIn(page: Page, email: string, t: Translate): Promise<void> {
  await openCodeStep(page, email, t);
  const firstPull = page.waitForResponse(
    async (response) =>
      response.url().includes('/sync/pull') && response.ok() && !(await response.json()).hasMore,
  );
  await page.getByRole('textbox', { name: t('signIn:code'), exact: true }).fill(TEST_CODE);
  await firstPull;
}

/** Opens a date or time field and enters `value` (yyyy-MM-dd or HH:mm) in the stand-in picker. */
export async function pickDateTime(field: Locator, value: string): Promise<void> {
  await field.click();
  const input = field.page().getByTestId('date-time-input');
  await input.fill(value);
  await input.press('Enter');
  await expect(input).toBeHidden();
}

/** Screens below the current one stay in the DOM, hidden. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}

export function getTripCards(page: Page): Locator {
  return page.getByTestId('trip-card').filter({ visible: true });
}

export const test = baseTest.extend<Fixtures>({
  page: async ({ page }, provide) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await preparePage(page);
    await provide(page);
    expect(pageErrors).toEqual([]);
  },
  t: ({ locale }, provide) => provide(createTranslator(locale)),
  account: async ({ request }, provide) => {
    const account = await TestAccount.signIn(request);
    await account.updateSettings({ currency: 'TWD', costPerKm: '5.00', bufferMin: 20 });
    await provide(account);
  },
  openApp: ({ page, account, t }, provide) =>
    provide(async () => {
      await signIn(page, account.email, t);
      await expect(page.getByRole('tab', { name: t('tabs:Today') })).toBeVisible();
    }),
  addDemoData: ({ request, account, locale }, provide) =>
    provide(async () => {
      const email = locale === 'zh-TW' ? 'siji@example.com' : 'driver@example.com';
      // Parallel workers sign in to the same demo account, and each new code replaces the previous one.
      await expect(async () => account.copyRecordsFrom(await TestAccount.signIn(request, email))).toPass();
    }),
});
