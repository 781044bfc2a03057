import { expect, getTripCards, getVisibleText, test, toInstant } from './support/fixtures';

test('acceptance check 10: a trip confirmed 61 minutes ahead reminds a minute later', async ({
  page,
  account,
  openApp,
}) => {
  await account.addTrip({ status: 'pending', pickupAt: toInstant('09:01') });
  await openApp();
  await page.clock.setSystemTime(toInstant('08:00'));
  await getTripCards(page).click();
  await page.getByRole('button', { name: 'Confirm trip' }).click();
  const getDelivered = () => page.evaluate(() => window.standIns.getDeliveredNotifications());
  await page.waitForFunction(() => window.standIns.getScheduledNotifications().length === 1);
  expect(await getDelivered()).toEqual([]);

  await page.clock.fastForward('01:00');

  expect(await getDelivered()).toMatchObject([{ title: 'Pick-up at 09:01, in 1 h' }]);
});

test('tapping a reminder opens its trip', async ({ page, account, openApp }) => {
  const tripId = await account.addTrip({ pickupAt: toInstant('10:00', 3), notes: 'Meet at the side gate' });
  await openApp();

  await page.evaluate((id) => window.standIns.tapNotification(id), tripId);

  await expect(getVisibleText(page, 'Meet at the side gate')).toBeVisible();
});
