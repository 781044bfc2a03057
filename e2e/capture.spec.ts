import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import type { TestAccount } from './support/account';
import { getButton } from './support/button';
import {
  buildOrderList,
  chooseFile,
  denyPermissions,
  extractText,
  getOrderCards,
  SCREENSHOT_PATH,
  SPOKEN_ORDER_PATH,
} from './support/capture';
import { expect, getVisibleText, test, toInstant } from './support/fixtures';

const ORDER = '19/1 06:30 Taoyuan Airport T2 to Xinyi district, flight BR198, 3 pax 4 bags';

async function openCapture(page: Page, tab: 'Photo' | 'Voice'): Promise<void> {
  await getButton(page, 'Add a trip').click();
  await page.getByRole('tab', { name: tab }).click();
}

async function expectServerTrips(account: TestAccount, trips: Record<string, unknown>[]): Promise<void> {
  await expect.poll(() => account.pullTrips()).toMatchObject(trips);
}

/** Restarts the app without a server, so that the trip can only come from the phone's own store. */
async function expectTripAfterRestart(page: Page, flightNo: string): Promise<void> {
  await page.route('**/sync/**', (route) => route.abort());
  await page.reload();
  await getButton(page, 'Search').click();
  await page.keyboard.type(flightNo);
  await expect(getVisibleText(page, 'Confirmed').last()).toBeVisible();
  await expect(getVisibleText(page, flightNo).first()).toBeVisible();
}

async function addWangTrip(account: TestAccount): Promise<void> {
  const passengerId = await account.addPassenger({ name: 'Ms Wang', phone: '+886912345678' });
  await account.addTrip({ passengerId, pickupAt: toInstant('06:00', 5), dropoffAt: toInstant('07:00', 5) });
}

test('a copied order becomes a confirmed trip in four taps', async ({ page, account, openApp }) => {
  await openApp();
  await page.evaluate((text) => navigator.clipboard.writeText(text), ORDER);
  for (const name of ['Add a trip', 'Paste', 'Extract', 'Save and confirm'])
    await getButton(page, name).click();
  await expectServerTrips(account, [
    { status: 'confirmed', pickupAt: toInstant('06:30', 4), flightNo: 'BR198', paxCount: 3 },
  ]);
  await expectTripAfterRestart(page, 'BR198');
});

test('a screenshot becomes a trip', async ({ page, account, openApp }) => {
  await openApp();
  await openCapture(page, 'Photo');
  await chooseFile(getButton(page, 'Choose from photos'), SCREENSHOT_PATH);
  await getButton(page, 'Extract').click();
  await getButton(page, 'Save and confirm').click({ timeout: 35_000 });
  await expectServerTrips(account, [{ flightNo: 'BR198', airport: 'TPE', paxCount: 3, fare: '1300.00' }]);
  await expectTripAfterRestart(page, 'BR198');
});

test('a spoken order becomes a trip', async ({ page, account, openApp }) => {
  await openApp();
  await openCapture(page, 'Voice');
  await chooseFile(getButton(page, 'Import an audio file'), SPOKEN_ORDER_PATH);
  await getButton(page, 'Extract').click();
  await getButton(page, 'Save and confirm').click({ timeout: 35_000 });
  await expectServerTrips(account, [{ pickupAt: toInstant('06:30', 1), flightNo: 'BR198', paxCount: 3 }]);
  await expectTripAfterRestart(page, 'BR198');
});

test('a list of ten is reviewed on one screen and saved together', async ({ page, account, t, openApp }) => {
  await openApp();
  await extractText(page, t, buildOrderList(10));
  await expect(page.getByRole('heading', { name: '10 orders' })).toBeVisible();
  await expect(getOrderCards(page).first()).toContainText('Fits');
  await getButton(page, 'Save and confirm 10 trips').click();
  await expectServerTrips(
    account,
    Array(10).fill({ estKm: expect.any(Number), estDurationMin: expect.any(Number) }),
  );
});

test('a list of a hundred renders only the cards in view and saves them all', async ({
  page,
  account,
  t,
  openApp,
}) => {
  await openApp();
  await extractText(page, t, buildOrderList(100, 4));
  await expect(getOrderCards(page).first()).toContainText('Fits');
  expect(await getOrderCards(page).count()).toBeLessThan(30);
  await getButton(page, 'Save and confirm 100 trips').click();
  await expect.poll(async () => (await account.pullTrips()).length).toBe(100);
});

test('an order that is edited during review is saved with the edit', async ({
  page,
  account,
  t,
  openApp,
}) => {
  await openApp();
  await extractText(page, t, buildOrderList(2));
  await getOrderCards(page).first().getByRole('button').click();
  await page.getByRole('textbox', { name: 'Fare', exact: true }).fill('1500');
  await getButton(page, 'Done').click();
  await expect(getOrderCards(page).first()).toContainText('1,500');
  await getOrderCards(page).last().getByRole('checkbox').click();
  await getButton(page, 'Save and confirm 1 trip').click();
  await getButton(page, 'Discard').click();
  await expectServerTrips(account, [{ fare: '1500.00' }]);
});

test('a change moves the trip that it names', async ({ page, account, t, openApp }) => {
  await addWangTrip(account);
  await openApp();
  await extractText(page, t, 'Ms Wang on 20 Jan: pick-up changed to 05:30');
  await expect(getOrderCards(page)).toContainText('06:00 → 05:30');
  await getButton(page, 'Apply change').click();
  await expectServerTrips(account, [{ pickupAt: toInstant('05:30', 5), dropoffAt: toInstant('06:30', 5) }]);
});

for (const message of ['Ms Wang on 20 Jan: one hour later', '0912-345-678 延後一小時']) {
  test(`“${message}” moves the trip by an hour`, async ({ page, account, t, openApp }) => {
    await addWangTrip(account);
    await openApp();
    await extractText(page, t, message);
    await expect(getOrderCards(page)).toContainText('06:00 → 07:00');
    await getButton(page, 'Apply change').click();
    await expectServerTrips(account, [{ pickupAt: toInstant('07:00', 5), dropoffAt: toInstant('08:00', 5) }]);
  });
}

test('a shift that names no trip moves the one that the driver chooses', async ({
  page,
  account,
  t,
  openApp,
}) => {
  await addWangTrip(account);
  await openApp();
  await extractText(page, t, '延後一小時');
  await getButton(page, 'Choose the trip').click();
  await page.getByRole('radio', { name: /Ms Wang/ }).click();
  await getButton(page, 'Apply change').click();
  await expectServerTrips(account, [{ pickupAt: toInstant('07:00', 5) }]);
});

test('a cancellation cancels the trip that it names', async ({ page, account, t, openApp }) => {
  await addWangTrip(account);
  await openApp();
  await extractText(page, t, '1/20 0912-345-678 這趟取消');
  await getButton(page, 'Cancel this trip').click();
  await expectServerTrips(account, [{ status: 'cancelled' }]);
});

test('an order that is already saved is marked as a duplicate', async ({ page, account, t, openApp }) => {
  await account.addTrip({ pickupAt: toInstant('06:30', 4), flightNo: 'BR198' });
  await openApp();
  await extractText(page, t, ORDER);
  await expect(getOrderCards(page)).toContainText('Duplicate of your 06:30 trip');
  await expect(getOrderCards(page).getByRole('checkbox')).not.toBeChecked();
});

test('a corrupt image gets a clear message and stays on the page', async ({ page, openApp }) => {
  await openApp();
  await openCapture(page, 'Photo');
  const buffer = (await readFile(SCREENSHOT_PATH)).subarray(0, 2000);
  await chooseFile(getButton(page, 'Choose from photos'), {
    name: 'order.png',
    mimeType: 'image/png',
    buffer,
  });
  await getButton(page, 'Extract').click();
  await expect(getVisibleText(page, 'This image is damaged')).toBeVisible();
  await getButton(page, 'Go back and change it').click();
  await expect(getButton(page, 'Remove the image')).toBeVisible();
});

async function saveOfflinePhotoDraft(page: Page): Promise<void> {
  await page.context().setOffline(true);
  await openCapture(page, 'Photo');
  await chooseFile(getButton(page, 'Choose from photos'), SCREENSHOT_PATH);
  await getButton(page, 'Extract').click();
  await getButton(page, 'Save as draft').click();
}

test('acceptance check 4: a photo extracted offline is saved as a pending draft with missing info', async ({
  page,
  openApp,
}) => {
  await openApp();
  await saveOfflinePhotoDraft(page);
  await getButton(page, /1 draft to finish/).click();
  const draft = page.getByTestId('draft-card');
  await expect(draft).toContainText('Pending');
  await expect(draft.getByRole('img', { name: /^Missing info/ })).toBeVisible();
});

test('a photo draft survives a restart and is then read by itself', async ({ page, account, openApp }) => {
  await openApp();
  await page.route('**/extract', (route) => route.abort());
  await saveOfflinePhotoDraft(page);
  await expect(getButton(page, /1 draft to finish/)).toBeVisible();
  await page.context().setOffline(false);
  await page.reload();
  await expect(getButton(page, /1 draft to finish/)).toBeVisible();
  await page.unroute('**/extract');
  await page.clock.fastForward('00:30');
  await expectServerTrips(account, [{ status: 'pending', flightNo: 'BR198' }]);
});

test('a late result does not overwrite what the driver is typing', async ({ page, account, t, openApp }) => {
  await openApp();
  await page.context().setOffline(true);
  await extractText(page, t, ORDER);
  await page.getByRole('dialog').getByRole('button', { name: 'Enter manually' }).click();
  await page.getByRole('textbox', { name: 'Flight number' }).fill('CI5');
  await page.context().setOffline(false);
  await expect(getVisibleText(page, 'A draft has been read')).toBeVisible();
  await getButton(page, 'Save').click();
  await expectServerTrips(account, [{ flightNo: 'CI5', paxCount: 3, pickupAt: toInstant('06:30', 4) }]);
});

test('acceptance check 11: a denied microphone is explained with a link to Settings', async ({
  page,
  openApp,
}) => {
  await denyPermissions(page, ['microphone']);
  await openApp();
  await openCapture(page, 'Voice');
  await expect(getVisibleText(page, 'Microphone access is off')).toBeVisible();
  await getButton(page, 'Open Settings').click();
  expect(await page.evaluate('window.standIns.openedUrls')).toEqual(['app-settings:']);
});
