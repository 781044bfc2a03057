import type { Page } from '@playwright/test';

import { enterAddress } from './support/address';
import { getButton } from './support/button';
import { expect, getDay, getVisibleText, pickDateTime, test, toInstant } from './support/fixtures';

const DAYS_TO_MID_DECEMBER = -31;

function readLastSharedText(page: Page): Promise<string | undefined> {
  return page.evaluate(() => window.standIns.sharedTexts.at(-1));
}

test('a month with an agency: trips, statement, short payment and remainder', async ({
  page,
  t,
  account,
  openApp,
}) => {
  const balanceCard = page.getByTestId('source-balance');
  await openApp();

  await test.step('add the agency', async () => {
    await page.getByRole('tab', { name: 'Customers' }).click();
    await getButton(page, 'Add a source').click();
    await page.getByRole('textbox', { name: 'Name' }).fill('Sunrise Travel');
    await page.getByRole('radio', { name: 'Travel agency' }).click();
    await page.getByRole('radio', { name: 'This source' }).click();
    await page.getByRole('radio', { name: 'Percent' }).click();
    await page.getByRole('textbox', { name: 'Percent of the fare' }).fill('10');
    await getButton(page, 'Save').click();
    await expect(getVisibleText(page, 'Travel agency · 10% commission')).toBeVisible();
  });

  await test.step('enter and complete a January trip with the defaults of the agency', async () => {
    await getButton(page, 'Add a trip').click();
    await pickDateTime(getButton(page, t('editor:field.pickupDay')), getDay(-1));
    await pickDateTime(getButton(page, t('editor:field.pickupMinute')), '09:00');
    await enterAddress(page, t('editor:field.origin'), 'Neihu');
    await enterAddress(page, t('editor:field.destination'), 'Tamsui');
    await page.getByRole('textbox', { name: t('editor:field.fare'), exact: true }).fill('1000');
    await getButton(page, t('editor:saveAndConfirm')).click();
    await getButton(page, 'Complete trip').click();
    await getButton(page.getByRole('dialog'), 'Complete trip').click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await getButton(page, 'Back').click();
    await expect(balanceCard).toContainText('They owe youNT$900');
  });

  await test.step('receive its December trips from another phone', async () => {
    await expect.poll(async () => (await account.pullRecords()).sources).toHaveLength(1);
    const sourceId = (await account.pullRecords()).sources[0]!.id;
    for (const [index, fare] of [2400, 1300, 2000].entries()) {
      await account.addTrip({
        sourceId,
        status: 'completed',
        pickupAt: toInstant('09:00', DAYS_TO_MID_DECEMBER + index),
        fare: String(fare),
        passengerPayableAmount: '0',
        commissionAmount: String(fare / 10),
      });
    }
    await expect(balanceCard).toContainText('They owe youNT$6,030');
  });

  await test.step('share the December statement', async () => {
    await getButton(page, 'Previous').click();
    await getButton(page, 'Statement').click();
    await getButton(page, 'Share as text').click();
    expect(await readLastSharedText(page)).toContain(
      'Fares · 3 trips: 5,700\nCommission: −570\nSunrise Travel owes the driver: NT$5,130',
    );
    const download = page.waitForEvent('download');
    await getButton(page, 'CSV file').click();
    expect((await download).suggestedFilename()).toBe('Statement Sunrise Travel 2026-12.csv');
  });

  await test.step('record a short payment', async () => {
    await getButton(page, 'Settle this statement').click();
    await page.getByRole('textbox', { name: 'Amount they paid you' }).fill('4000');
    await expect(getVisibleText(page, 'They will still owe NT$1,130')).toBeVisible();
    await getButton(page, 'Record settlement').click();
    await expect(page.getByTestId('statement-summary')).toContainText('Already settled−4,000');
  });

  await test.step('carry the remainder into January', async () => {
    await getButton(page, 'Next').click();
    await expect(page.getByTestId('statement-summary')).toContainText(
      'NT$2,030Carried from earlier months1,130',
    );
  });

  await test.step('settle the remainder', async () => {
    await getButton(page, 'Back').click();
    await getButton(page, 'Settle up').click();
    await getButton(page, 'Record settlement').click();
    await expect(balanceCard).toContainText('Nothing owed either wayNT$0');
    await expect
      .poll(async () => (await account.pullTrips()).map(({ amountPaid }) => amountPaid).sort())
      .toEqual(['1000.00', '1300.00', '2000.00', '2400.00']);
  });
});
