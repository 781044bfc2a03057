import { searchAddress } from './support/address';
import { getButton } from './support/button';
import { extractOrder, fillTrip, getTextField, openNewTrip } from './support/editor';
import { expect, getVisibleText, test, toInstant } from './support/fixtures';

test('acceptance check 1: a pasted order fills the editor', async ({ page, t, openApp }) => {
  await openApp();
  await extractOrder(page, t, '15/10 06:30 Taoyuan Airport T2 to Xinyi district, flight BR198, 3 pax 4 bags');

  await expect(getButton(page, 'Date')).toContainText('Fri 15 Oct');
  await expect(getButton(page, 'Pick-up time')).toContainText('06:30');
  await expect(getTextField(page, 'Airport')).toHaveValue('TPE');
  await expect(getTextField(page, 'Flight number')).toHaveValue('BR198');
  await expect(page.getByRole('status', { name: 'Passengers: 3' })).toBeVisible();
  await expect(page.getByRole('status', { name: 'Luggage: 4' })).toBeVisible();
});

test('acceptance check 2: a trip inside another shows an overlap', async ({ page, t, account, openApp }) => {
  await account.addTrip({ pickupAt: toInstant('08:00'), dropoffAt: toInstant('09:30') });
  await openApp();
  await openNewTrip(page, t);
  await fillTrip(page, t, { time: '09:00', origin: 'Neihu', destination: 'Beitou' });
  await getButton(page, 'Save').click();

  await expect(page.getByRole('dialog', { name: '1 schedule conflict' })).toContainText('Overlaps by 27 min');
  await getButton(page, 'Save anyway').click();
  await expect.poll(() => account.pullTrips()).toHaveLength(2);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('acceptance check 3: a 40-minute gap with a 30-minute route is tight', async ({
  page,
  t,
  account,
  openApp,
}) => {
  const times = { pickupAt: toInstant('09:00'), dropoffAt: toInstant('10:00') };
  await account.addTrip({ ...times, originText: 'Tamsui', destText: 'Banqiao' });
  await openApp();
  await openNewTrip(page, t);
  await fillTrip(page, t, { time: '10:40', origin: 'Shilin', destination: 'Neihu' });
  await getButton(page, 'Save and confirm').click();

  await expect(page.getByRole('dialog', { name: '1 schedule conflict' })).toContainText(
    'Tight · 40 min gap · 30 min drive',
  );
});

test('a terminal suggestion fills the flight details and the route', async ({
  page,
  t,
  account,
  openApp,
}) => {
  await openApp();
  await openNewTrip(page, t);
  await fillTrip(page, t, { time: '14:00', origin: 'Banqiao', destination: 'Airport' });
  await searchAddress(page, 'To', 'taoyuan airport t2');
  await page.getByRole('button', { name: /Terminal 2/ }).click();
  await getButton(page, 'Save and confirm').click();

  const route = { estKm: expect.any(Number), estDurationMin: expect.any(Number) };
  await expect
    .poll(() => account.pullTrips())
    .toMatchObject([
      { status: 'confirmed', direction: 'to_airport', airport: 'TPE', terminal: '2', ...route },
    ]);
});

test('saving scrolls back to the first error', async ({ page, t, openApp }) => {
  await openApp();
  await openNewTrip(page, t);
  await getTextField(page, 'Flight number').fill('198');
  await getTextField(page, 'Fare').fill('-5');
  await getTextField(page, 'Notes').fill('Gate 3');
  await getButton(page, 'Save and confirm').click();

  await expect(getVisibleText(page, 'Choose the date.')).toBeInViewport();
});
