import { expect, getTripCards, getVisibleText, toInstant } from '../support/fixtures';
import { test } from '../support/screenshot-fixtures';

const LONG_ADDRESS = '新北市板橋區縣民大道二段 7 號 板橋車站南二門臨時停車區（靠近新府路口）';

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
