import type { Page } from '@playwright/test';

import { expect, getVisibleText, toInstant } from '../support/fixtures';
import { test } from '../support/screenshot-fixtures';

const LONG_NAME = '臺灣環島國際旅行社股份有限公司 桃園機場接送調度中心（北區夜班）';
const LONG_ADDRESS = '新北市板橋區縣民大道二段 7 號 板橋車站南二門臨時停車區（靠近新府路口）';

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).first().click();
}

test('Customers with a source month', async ({ page, t, addDemoData, openApp, captureScreen }) => {
  await addDemoData();
  await openApp();
  await page.getByRole('tab', { name: t('tabs:Customers') }).click();
  await expect(page.getByTestId('balance-overview')).toBeVisible();
  await captureScreen('customers-sources');

  await pressButton(page, /Sunrise Travel|旅行社/);
  await captureScreen('source');
  await pressButton(page, t('source:statement'));
  await captureScreen('statement');
  await pressButton(page, t('statement:settle'));
  await page.getByRole('textbox', { name: t('settlement:amount.received') }).fill('3000');
  await captureScreen('settlement');
  await page.getByRole('textbox', { name: t('settlement:amount.received') }).fill('999999');
  await captureScreen('settlement-error');
  await pressButton(page, /Use the full|填入全額/);
  await pressButton(page, t('settlement:save'));
  await captureScreen('statement-settled');
});

test('Customers with passengers', async ({ page, t, addDemoData, openApp, captureScreen }) => {
  await addDemoData();
  await openApp();
  await page.getByRole('tab', { name: t('tabs:Customers') }).click();
  await page.getByRole('tab', { name: t('customers:tab.passengers') }).click();
  await page.getByRole('radio', { name: t('customers:sort.debt') }).click();
  await captureScreen('customers-passengers');

  await pressButton(page, /Owes|應收/);
  await captureScreen('passenger');
  await pressButton(page, t('edit'));
  await captureScreen('passenger-editor');
  await pressButton(page, new RegExp(t('passenger:editor.merge')));
  await page.getByRole('dialog').getByRole('radio').first().click();
  await captureScreen('passenger-merge');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('close') })
    .click();
  await pressButton(page, t('close'));
  await pressButton(page, t('passenger:booking.again'));
  await captureScreen('passenger-booking');
});

test('Customers when empty', async ({ page, t, openApp, captureScreen }) => {
  await openApp();
  await page.getByRole('tab', { name: t('tabs:Customers') }).click();
  await captureScreen('customers-empty');

  await pressButton(page, t('customers:add.sources'));
  await page.getByRole('radio', { name: t('source:editor.commissionKind.percent') }).click();
  await pressButton(page, t('save'));
  await captureScreen('source-editor-error');
  await page.getByRole('textbox', { name: t('customers:form.sourceName') }).fill('Sunrise Travel');
  await page.getByRole('textbox', { name: t('source:editor.commissionValue.percent') }).fill('10');
  await pressButton(page, t('save'));
  await expect(getVisibleText(page, t('source:empty.title'))).toBeVisible();
  await captureScreen('source-empty');
});

test('Customers with long text and a debt to a source', async ({
  page,
  t,
  account,
  openApp,
  captureScreen,
}) => {
  const sourceId = await account.addSource({
    name: LONG_NAME,
    type: 'dispatch_group',
    notes: '每月 5 日結帳',
  });
  await account.addSource({ name: 'North Dispatch', isArchived: true });
  const trip = { status: 'completed', pickupAt: toInstant('09:00', -2), fare: '128000.50' } as const;
  await account.addTrip({
    ...trip,
    sourceId,
    originText: LONG_ADDRESS,
    amountPaid: trip.fare,
    commissionAmount: '12800.05',
    actualKm: 4100,
  });
  await account.addTrip({ ...trip, sourceId, fare: '1100', passengerPayableAmount: '900' });
  await account.addTrip({ ...trip, sourceType: 'referral' });
  await openApp();
  await page.getByRole('tab', { name: t('tabs:Customers') }).click();
  await captureScreen('customers-long');

  await pressButton(page, new RegExp(t('customers:unlinked.noName')));
  await captureScreen('unlinked-trips');
  await pressButton(page, t('back'));
  await pressButton(page, /臺灣環島/);
  await captureScreen('source-long');
  await pressButton(page, t('source:settleUp'));
  await captureScreen('settlement-waiting');
  await pressButton(page, t('close'));
  await pressButton(page, t('edit'));
  await page.getByRole('textbox', { name: t('customers:form.sourceName') }).fill('north dispatch');
  await captureScreen('source-editor');
  await page.getByText(t('delete'), { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen('source-editor-end');
});

test('A source deleted on another phone', async ({ page, t, account, openApp, captureScreen }) => {
  const id = await account.addSource({ name: 'North Dispatch' });
  await openApp();
  await page.getByRole('tab', { name: t('tabs:Customers') }).click();
  await pressButton(page, /North Dispatch/);
  await account.addSource({ id, deletedAt: toInstant('07:48') });
  await expect(getVisibleText(page, t('customers:gone.title'))).toBeVisible();
  await captureScreen('source-deleted');
});
