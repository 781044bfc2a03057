import { enterAddress } from './support/address';
import { pasteOrder } from './support/calendar';
import { expect, getVisibleText, pickDateTime, test, toInstant } from './support/fixtures';

test.beforeEach(async ({ page, account, openApp }) => {
  await account.addTrip({ pickupAt: toInstant('04:50', 1), dropoffAt: toInstant('05:45', 1) });
  await openApp();
  await page.getByRole('button', { name: 'Fit check' }).click();
});

test('a pasted order that clashes is moved to a time that fits and saved with all its details', async ({
  page,
  t,
  account,
}) => {
  await pasteOrder(page, t, '16/1 05:30 Neihu to Taoyuan Airport T2, flight BR198, 3 pax 4 bags, NT$1200');
  await expect(getVisibleText(page, 'Overlaps by 15 min')).toBeVisible();

  await page.getByRole('button', { name: /^Try / }).click();
  await expect(getVisibleText(page, 'This trip fits')).toBeVisible();
  await page.getByRole('textbox', { name: 'Tolls' }).fill('40');
  await expect(getVisibleText(page, 'Left for you')).toBeVisible();

  await page.getByRole('button', { name: 'Create trip' }).click();
  await page.getByRole('button', { name: 'Save and confirm' }).click();
  await expect
    .poll(() => account.pullTrips())
    .toContainEqual(
      expect.objectContaining({
        flightNo: 'BR198',
        paxCount: 3,
        luggageCount: 4,
        fare: '1200.00',
        costs: '40.00',
      }),
    );
});

test('offline it checks by the buffer, and the verdict updates once a route arrives', async ({ page }) => {
  await page.context().setOffline(true);
  await pickDateTime(page.getByRole('button', { name: 'Date', exact: true }), '2027-01-16');
  await pickDateTime(page.getByRole('button', { name: 'Time', exact: true }), '06:30');
  await enterAddress(page, 'Pick-up', 'Keelung');
  await enterAddress(page, 'Drop-off', 'Songshan Airport');
  await expect(getVisibleText(page, 'No clash found')).toBeVisible();
  await expect(getVisibleText(page, '45 min gap · route estimate unavailable')).toBeVisible();

  await page.context().setOffline(false);
  await expect(getVisibleText(page, 'You can’t get there in time')).toBeVisible();
});
