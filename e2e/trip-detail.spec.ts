import type { Page } from '@playwright/test';

import { getButton } from './support/button';
import { expect, getTripCards, getVisibleText, pickDateTime, test, toInstant } from './support/fixtures';
import { openTrip } from './support/trip-detail';

const ARRIVAL = {
  direction: 'from_airport',
  originText: 'Taoyuan Airport',
  destText: 'Taipei 101',
  terminal: '2',
  flightNo: 'CI5',
  flightAt: toInstant('07:50'),
  pickupAt: toInstant('08:30'),
  dropoffAt: toInstant('09:20'),
} as const;

async function deleteTrip(page: Page): Promise<void> {
  await openTrip(page, 'Banqiao');
  await getButton(page, 'More').click();
  await page.getByRole('button', { name: 'Delete trip' }).click();
  await getButton(page, 'Delete').click();
  await expect(getVisibleText(page, 'Trip deleted')).toBeVisible();
}

test('acceptance check 5: confirming without a destination is blocked and the field is highlighted', async ({
  page,
  account,
  openApp,
}) => {
  await account.addTrip({ status: 'pending', pickupAt: toInstant('14:00'), destText: null });
  await openApp();
  await openTrip(page, 'Banqiao');
  await getButton(page, 'Confirm trip').click();

  await expect(
    page.getByRole('alert').filter({ hasText: 'A drop-off is needed to confirm.' }),
  ).toBeInViewport();
  await expect(getVisibleText(page, 'Pending')).toBeVisible();
  expect(await account.pullTrips()).toMatchObject([{ status: 'pending' }]);
});

test('acceptance check 6: paying 500 of 1,200 is partial and leaves a receivable of 700', async ({
  page,
  account,
  openApp,
}) => {
  await account.addTrip({ pickupAt: toInstant('14:00'), fare: '1200.00' });
  await openApp();
  await openTrip(page, 'Banqiao');
  await getButton(page, 'Mark paid').click();
  await page.getByRole('textbox', { name: 'Amount received' }).fill('500');
  await getButton(page, 'Save payment').dblclick();

  await expect(getVisibleText(page, 'Partly paid')).toBeVisible();
  await expect(getVisibleText(page, 'Collect NT$700')).toBeVisible();
  await expect.poll(() => account.pullTrips()).toMatchObject([{ amountPaid: '500.00' }]);

  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Earnings' }).click();
  await expect(page.getByTestId('receivable-total')).toHaveText('NT$700');
});

test('a double tap on Confirm does not also start the trip', async ({ page, account, openApp }) => {
  await account.addTrip({ status: 'pending', pickupAt: toInstant('14:00') });
  await openApp();
  await openTrip(page, 'Banqiao');
  await getButton(page, 'Confirm trip').dblclick({ delay: 100 });

  await expect.poll(() => account.pullTrips()).toMatchObject([{ status: 'confirmed' }]);
  await expect(getButton(page, 'Start trip')).toBeVisible();
});

test('a tap outside the payment sheet asks before it discards a typed amount', async ({
  page,
  account,
  openApp,
}) => {
  await account.addTrip({ pickupAt: toInstant('14:00'), fare: '1200.00' });
  await openApp();
  await openTrip(page, 'Banqiao');
  await getButton(page, 'Mark paid').click();
  const amountField = page.getByRole('textbox', { name: 'Amount received' });
  await amountField.fill('500');

  await getButton(page, 'Close').click({ position: { x: 20, y: 20 } });
  await getButton(page, 'Keep editing').click();
  await expect(amountField).toHaveValue('500');

  await getButton(page, 'Close').click({ position: { x: 20, y: 20 } });
  await getButton(page, 'Discard').click();
  await expect(amountField).toBeHidden();
});

test('acceptance check 9: a deleted trip returns on Undo, and is gone after sync otherwise', async ({
  page,
  account,
  openApp,
}) => {
  const tripId = await account.addTrip({ pickupAt: toInstant('14:00') });
  await openApp();

  await deleteTrip(page);
  await getButton(page, 'Undo').click();
  await expect(getTripCards(page)).toHaveCount(1);
  await page.clock.fastForward(10_000);
  expect(await account.pullTrips()).toHaveLength(1);

  await deleteTrip(page);
  await page.clock.fastForward(10_000);
  await expect.poll(() => account.pullRecords()).toMatchObject({ trips: [], deletedIds: [tripId] });
  await expect(getTripCards(page)).toHaveCount(0);
});

test('a deletion completes when the app is closed during the undo window', async ({
  page,
  account,
  openApp,
}) => {
  const tripId = await account.addTrip({ pickupAt: toInstant('14:00') });
  await openApp();
  await deleteTrip(page);
  await page.reload();

  await expect(getVisibleText(page, 'No trips today — add one')).toBeVisible();
  await expect.poll(() => account.pullRecords()).toMatchObject({ trips: [], deletedIds: [tripId] });
});

test('a flight delay that breaks the next trip is flagged and shifts the trip', async ({
  page,
  account,
  openApp,
}) => {
  const tripId = await account.addTrip(ARRIVAL);
  await account.addTrip({ pickupAt: toInstant('11:00') });
  await openApp();
  await openTrip(page, 'Taipei 101');
  await expect(getVisibleText(page, /^Safe up to .* late$/)).toBeVisible();

  await getButton(page, 'Delay by 15 minutes').click();
  await expect(page.getByRole('heading', { name: '08:45 – 09:35' })).toBeVisible();

  await pickDateTime(getButton(page, 'New landing time'), '09:25');
  await expect(page.getByRole('dialog').getByText(/^Unreachable/)).toBeVisible();
  await getButton(page, 'Save anyway').click();

  await expect(getVisibleText(page, 'Too late for the next trip')).toBeVisible();
  await expect
    .poll(async () => (await account.pullTrips()).find(({ id }) => id === tripId))
    .toMatchObject({
      flightAt: toInstant('09:25'),
      pickupAt: toInstant('10:05'),
      dropoffAt: toInstant('10:55'),
    });
});

test('a working day runs from confirmation to payment', async ({ page, account, openApp }) => {
  const passengerId = await account.addPassenger({ name: 'Ms Okafor', phone: '+886912345678' });
  const stops = [{ text: 'Linkou', lat: null, lng: null }];
  await account.addTrip({ ...ARRIVAL, status: 'pending', passengerId, stops, fare: '1300.00', estKm: 46 });
  await account.addTrip({ pickupAt: toInstant('14:00'), fare: '1100.00', paymentMethod: 'transfer' });
  await openApp();
  const sheet = page.getByRole('dialog');
  const completeTrip = async () => {
    await getButton(page, 'Complete trip').click();
    await getButton(sheet, 'Complete trip').click();
    await expect(sheet).toBeHidden();
  };

  await test.step('confirm the arrival and meet the passenger', async () => {
    await openTrip(page, 'Taipei 101');
    await getButton(page, 'Confirm trip').click();
    await getButton(page, 'Navigate').click();
    await getButton(page, 'Message').click();
    await sheet.getByRole('button', { name: 'I have arrived' }).click();
    await getButton(page, 'Call').click();
    await getButton(page, 'Show sign').click();
    await expect(page.getByRole('heading', { name: 'Ms Okafor' })).toBeVisible();
    await getButton(page, 'Close').click();
  });

  await test.step('drive it and take cash', async () => {
    await getButton(page, 'Start trip').click();
    await expect(getVisibleText(page, 'In progress')).toBeVisible();
    for (const address of ['Linkou', 'Taipei 101']) {
      await getButton(page, 'Navigate').click();
      await sheet.getByRole('button', { name: address }).click();
      await expect(sheet).toBeHidden();
    }
    await completeTrip();
    await getButton(page, 'Back').click();
  });

  await test.step('close the afternoon trip afterwards and record its transfer', async () => {
    await page.clock.fastForward('08:00:00');
    await openTrip(page, 'Banqiao');
    await completeTrip();
    await getButton(page, 'Mark paid').click();
    await getButton(sheet, 'Save payment').click();
  });

  expect(await page.evaluate(() => window.standIns.openedUrls)).toEqual([
    'https://maps.apple.com/?daddr=Taoyuan%20Airport%20Terminal%202&dirflg=d',
    'sms:+886912345678&body=Hello%2C%20this%20is%20your%20driver.%20I%20have%20arrived.',
    'tel:+886912345678',
    'https://maps.apple.com/?daddr=Linkou&dirflg=d',
    'https://maps.apple.com/?daddr=Taipei%20101&dirflg=d',
  ]);
  await expect
    .poll(() => account.pullTrips())
    .toMatchObject([
      { status: 'completed', amountPaid: '1300.00', paymentMethod: 'cash', actualKm: 46 },
      { status: 'completed', amountPaid: '1100.00', paymentMethod: 'transfer' },
    ]);
});
