import type { Page } from '@playwright/test';

import { expect, getVisibleText, test, toInstant } from './support/fixtures';

const DAYS_TO_MID_DECEMBER = -31;

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).first().click();
}

function readLastSharedText(page: Page): Promise<string | undefined> {
  return page.evaluate(() => window.standIns.sharedTexts.at(-1));
}

test('a month with an agency: trips, statement, short payment and remainder', async ({
  page,
  account,
  openApp,
}) => {
  const balanceCard = page.getByTestId('source-balance');
  await openApp();

  await test.step('add the agency', async () => {
    await page.getByRole('tab', { name: 'Customers' }).click();
    await pressButton(page, 'Add a source');
    await page.getByRole('textbox', { name: 'Name' }).fill('Sunrise Travel');
    await page.getByRole('radio', { name: 'Travel agency' }).click();
    await page.getByRole('radio', { name: 'This source' }).click();
    await page.getByRole('radio', { name: 'Percent' }).click();
    await page.getByRole('textbox', { name: 'Percent of the fare' }).fill('10');
    await pressButton(page, 'Save');
    await expect(getVisibleText(page, 'Travel agency · 10% commission')).toBeVisible();
  });

  await test.step('complete its trips in December and January', async () => {
    await expect.poll(async () => (await account.pullRecords()).sources).toHaveLength(1);
    const sourceId = (await account.pullRecords()).sources[0]!.id;
    const fares = [2400, 1300, 2000, 1000];
    const dayOffsets = [DAYS_TO_MID_DECEMBER, DAYS_TO_MID_DECEMBER + 1, DAYS_TO_MID_DECEMBER + 2, -1];
    for (const [index, fare] of fares.entries()) {
      await account.addTrip({
        sourceId,
        status: 'completed',
        pickupAt: toInstant('09:00', dayOffsets[index]),
        fare: String(fare),
        passengerPayableAmount: '0',
        commissionAmount: String(fare / 10),
      });
    }
    await expect(balanceCard).toContainText('They owe youNT$6,030');
  });

  await test.step('share the December statement', async () => {
    await pressButton(page, 'Previous');
    await pressButton(page, 'Statement');
    await pressButton(page, 'Share as text');
    expect(await readLastSharedText(page)).toContain(
      'Fares · 3 trips: 5,700\nCommission: −570\nSunrise Travel owes the driver: NT$5,130',
    );
    const download = page.waitForEvent('download');
    await pressButton(page, 'CSV file');
    expect((await download).suggestedFilename()).toBe('Statement Sunrise Travel 2026-12.csv');
  });

  await test.step('record a short payment', async () => {
    await pressButton(page, 'Settle this statement');
    await page.getByRole('textbox', { name: 'Amount they paid you' }).fill('4000');
    await expect(getVisibleText(page, 'They will still owe NT$1,130')).toBeVisible();
    await pressButton(page, 'Record settlement');
    await expect(page.getByTestId('statement-summary')).toContainText('Already settled−4,000');
  });

  await test.step('carry the remainder into January', async () => {
    await pressButton(page, 'Next');
    await expect(page.getByTestId('statement-summary')).toContainText(
      'NT$2,030Carried from earlier months1,130',
    );
  });

  await test.step('settle the remainder', async () => {
    await pressButton(page, 'Back');
    await pressButton(page, 'Settle up');
    await pressButton(page, 'Record settlement');
    await expect(balanceCard).toContainText('Nothing owed either wayNT$0');
    await expect
      .poll(async () => (await account.pullTrips()).map(({ amountPaid }) => amountPaid).sort())
      .toEqual(['1000.00', '1300.00', '2000.00', '2400.00']);
  });
});
