import { expect, test, toInstant } from './support/fixtures';

test('acceptance check 7: two completed trips give a net of 1,650', async ({ page, account, openApp }) => {
  await account.addTrip({
    status: 'completed',
    pickupAt: toInstant('08:00', -10),
    fare: '1000',
    costs: '100',
  });
  await account.addTrip({ status: 'completed', pickupAt: toInstant('08:00', -1), fare: '800', costs: '50' });
  await openApp();

  await page.getByRole('tab', { name: 'Earnings' }).click();

  await expect(page.getByTestId('net-amount')).toHaveText('NT$1,650');
});

test('the CSV export holds the trips', async ({ page, account, openApp }) => {
  await account.addTrip({ pickupAt: toInstant('08:00', -400), originText: '台北市信義區' });
  await openApp();
  await page.getByRole('tab', { name: 'Settings' }).click();

  await page.getByRole('button', { name: 'Export as CSV' }).click();

  await expect
    .poll(() => page.evaluate(() => window.standIns.sharedFiles))
    .toEqual([{ name: 'landside-trips-2027-01-15.csv', content: expect.stringContaining(',台北市信義區,') }]);
});
