import { LONG_ADDRESS } from '../support/calendar';
import { expect, getTripCards, getVisibleText, toInstant } from '../support/fixtures';
import { test } from '../support/screenshot-fixtures';

test('Today with trips', async ({ page, addDemoData, openApp, captureScreen }) => {
  await addDemoData();
  await openApp();
  await expect(getTripCards(page).first()).toBeVisible();
  await page.waitForLoadState('networkidle');
  await captureScreen('today');

  await getTripCards(page)
    .last()
    .evaluate((card) => card.scrollIntoView());
  await captureScreen('today-end');
});

test('Today without trips, offline', async ({ page, context, t, account, openApp, captureScreen }) => {
  await account.addTrip({
    pickupAt: toInstant('04:50', 1),
    estDurationMin: 55,
    flightNo: 'IT200',
    fare: '900',
  });
  await openApp();
  await context.setOffline(true);
  await expect(getVisibleText(page, t('sync:status.offline'))).toBeVisible();
  await captureScreen('today-empty-offline');
});

test('Today with long text, a trip in progress and an overdue one', async ({
  page,
  account,
  openApp,
  captureScreen,
}) => {
  await account.addTrip({ pickupAt: toInstant('21:00', -1), originText: LONG_ADDRESS });
  await account.addTrip({
    status: 'in_progress',
    pickupAt: toInstant('07:20'),
    destText: LONG_ADDRESS,
    fare: '12800',
  });
  await account.addTrip({ pickupAt: toInstant('08:10'), originText: LONG_ADDRESS, flightNo: 'JX821' });
  await openApp();
  await expect(getTripCards(page).first()).toBeVisible();
  await captureScreen('today-in-progress');
});

test('Today with a short night ahead', async ({ page, t, account, openApp, captureScreen }) => {
  await account.addTrip({
    pickupAt: toInstant('22:30'),
    estDurationMin: 60,
    flightNo: 'BR195',
    fare: '1100',
  });
  await account.addTrip({
    pickupAt: toInstant('04:50', 1),
    estDurationMin: 55,
    flightNo: 'IT200',
    fare: '900',
  });
  await openApp();
  await getVisibleText(page, t('common:tomorrow')).evaluate((title) => title.scrollIntoView());
  await captureScreen('today-short-night');
});
