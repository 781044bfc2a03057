import { expect, test, toInstant } from './support/fixtures';

test('acceptance check 8: "ci100" finds the trip saved with flight "CI 100"', async ({
  page,
  account,
  openApp,
}) => {
  await account.addTrip({ pickupAt: toInstant('12:00', 2), flightNo: 'BR198' });
  await openApp();
  await page.getByRole('button', { name: 'Add a trip' }).click();
  await page.getByRole('button', { name: 'Enter manually' }).click();
  await page.getByRole('textbox', { name: 'Flight number' }).fill('CI 100');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Confirm trip' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'Search' }).click();
  await page.getByRole('searchbox').fill('ci100');

  await expect(page.getByTestId('search-result')).toHaveText([/CI100/]);
});
