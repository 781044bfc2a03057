import type { Page } from '@playwright/test';

import { expect, getVisibleText, toInstant } from '../support/fixtures';
import { LONG_ADDRESS, LONG_PASSENGER_NAME, LONG_SOURCE_NAME } from '../support/long-text';
import { test } from '../support/screenshot-fixtures';

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).first().click();
}

test('Customers with a source month', async ({ page, t, addDemoData, openApp, captureScreen }) => {
  await addDemoData();
  await openApp();
  await page.getByRole('tab', { name: t('tabs:Customers') }).click();
  await expect(page.getByTestId('balance-overview')).toBeVisible();
  await captureScreen('customers-sources');
  await pressButton(page, t('customers:period.allTime'));
  await captureScreen('customers-period');
  await page.getByRole('radio', { name: t('customers:period.thisMonth') }).click();
  await page.getByRole('searchbox').fill('zz');
  await captureScreen('customers-no-match');
  await page.getByRole('searchbox').clear();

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
  await page.getByRole('textbox', { name: t('source:editor.name') }).fill('Sunrise Travel');
  await page.getByRole('textbox', { name: t('source:editor.commissionValue.percent') }).fill('10');
  await pressButton(page, t('save'));
  await expect(getVisibleText(page, t('source:empty.title'))).toBeVisible();
  await captureScreen('source-empty');
});

test('Passengers when empty', async ({ page, t, openApp, captureScreen }) => {
  await openApp();
  await page.getByRole('tab', { name: t('tabs:Customers') }).click();
  await page.getByRole('tab', { name: t('customers:tab.passengers') }).click();
  await captureScreen('customers-passengers-empty');

  await pressButton(page, t('customers:add.passengers'));
  await page.getByRole('textbox', { name: t('customers:form.phone') }).fill('0912');
  await pressButton(page, t('save'));
  await captureScreen('passenger-editor-error');
  await page.getByRole('textbox', { name: t('customers:form.phone') }).fill('+886912345678');
  await pressButton(page, t('save'));
  await expect(getVisibleText(page, t('passenger:empty.message'))).toBeVisible();
  await captureScreen('passenger-empty');
});

test('A passenger with long text', async ({ page, t, account, openApp, captureScreen }) => {
  const passengerId = await account.addPassenger({
    name: LONG_PASSENGER_NAME,
    phone: '+447911123456',
    notes: LONG_ADDRESS,
  });
  const trip = { passengerId, originText: LONG_ADDRESS, pickupAt: toInstant('09:00', -2) };
  await account.addTrip({ ...trip, status: 'completed', fare: '128000.50' });
  await account.addTrip({ ...trip, status: 'cancelled' });
  await openApp();
  await page.getByRole('tab', { name: t('tabs:Customers') }).click();
  await page.getByRole('tab', { name: t('customers:tab.passengers') }).click();
  await captureScreen('customers-passengers-long');

  await pressButton(page, /Maximiliana/);
  await captureScreen('passenger-long');
});

test('An archived source with nothing this month', async ({ page, t, account, openApp, captureScreen }) => {
  const sourceId = await account.addSource({ name: 'North Dispatch', isArchived: true });
  await account.addTrip({ sourceId, status: 'completed', pickupAt: toInstant('09:00', -40), fare: '900' });
  await openApp();
  await page.getByRole('tab', { name: t('tabs:Customers') }).click();
  await pressButton(page, t('customers:showArchived', { count: 1 }));
  await pressButton(page, /North Dispatch/);
  await captureScreen('source-archived');

  await pressButton(page, t('source:statement'));
  await captureScreen('statement-empty');
  await pressButton(page, t('back'));
  await pressButton(page, t('source:settleUp'));
  await captureScreen('settlement-empty');
});

test('Customers with long text and a debt to a source', async ({
  page,
  t,
  account,
  openApp,
  captureScreen,
}) => {
  const sourceId = await account.addSource({
    name: LONG_SOURCE_NAME,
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
  await account.addTrip({ sourceId, pickupAt: trip.pickupAt });
  await account.addTrip({ ...trip, sourceType: 'referral' });
  await openApp();
  await page.getByRole('tab', { name: t('tabs:Customers') }).click();
  await captureScreen('customers-long');

  await pressButton(page, new RegExp(t('customers:unlinked.noName')));
  await captureScreen('unlinked-trips');
  await pressButton(page, t('back'));
  await pressButton(page, /臺灣環島/);
  await captureScreen('source-long');
  await pressButton(page, t('source:statement'));
  await captureScreen('statement-long');
  await pressButton(page, t('back'));
  await pressButton(page, t('source:settleUp'));
  await captureScreen('settlement-waiting');
  await pressButton(page, t('close'));
  await pressButton(page, t('edit'));
  await page.getByRole('textbox', { name: t('source:editor.name') }).fill('north dispatch');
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
