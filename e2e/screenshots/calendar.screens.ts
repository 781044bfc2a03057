import { LONG_ADDRESS, openCalendar } from '../support/calendar';
import { TODAY, toInstant } from '../support/fixtures';
import { test } from '../support/screenshot-fixtures';

test('Calendar and Day', async ({ page, t, account, addDemoData, openApp, captureScreen }) => {
  const getCell = (dayOfMonth: number) =>
    page
      .getByRole('radiogroup')
      .getByRole('radio')
      .nth(dayOfMonth - 1);
  const openDay = () => page.getByRole('button', { name: t('calendar:dayView') }).click();
  const goBack = () => page.getByRole('button', { name: t('common:back') }).click();
  await addDemoData();
  for (const time of ['05:00', '08:00', '11:00', '14:00', '17:00', '20:00'])
    await account.addTrip({ pickupAt: toInstant(time, 13) });
  await openApp();
  await openCalendar(page, t);
  await openDay();
  await captureScreen('day-timeline');
  await page.getByRole('tab', { name: t('calendar:day.list') }).click();
  await captureScreen('day-list');
  await goBack();

  await getCell(19).click();
  await captureScreen('calendar');
  await openDay();
  await captureScreen('day-overlap');
  await goBack();

  await getCell(24).click();
  await openDay();
  await captureScreen('day-charter');
  await goBack();

  await page.getByRole('radio', { name: t('trip:status.pending') }).click();
  await captureScreen('calendar-filtered');
});

test('Calendar and Day with long text, offline', async ({ page, t, account, openApp, captureScreen }) => {
  const places = { originText: LONG_ADDRESS, destText: '桃園機場第二航廈', fare: '12800' };
  await account.addTrip({ ...places, pickupAt: toInstant('08:10'), estDurationMin: 45, flightNo: 'JX821' });
  await account.addTrip({
    ...places,
    pickupAt: toInstant('09:10'),
    estDurationMin: 70,
    destText: LONG_ADDRESS,
  });
  await account.addTrip({ ...places, status: 'pending', pickupDate: TODAY });
  await page.route('**/route', (route) => route.abort());
  await openApp();
  await page.context().setOffline(true);
  await openCalendar(page, t);
  await captureScreen('calendar-long-offline');
  await page.getByRole('button', { name: t('calendar:dayView') }).click();
  await captureScreen('day-long-offline');
});

test('Calendar without trips', async ({ page, t, openApp, captureScreen }) => {
  await openApp();
  await openCalendar(page, t);
  for (let step = 0; step < 4; step++)
    await page.getByRole('button', { name: t('calendar:previousMonth') }).click();
  await captureScreen('calendar-empty');
  await page.getByRole('button', { name: t('calendar:dayView') }).click();
  await captureScreen('day-empty');
  await page.getByRole('button', { name: t('common:back') }).click();
  await page.getByRole('button', { name: t('calendar:noTrips') }).click();
  await captureScreen('calendar-month-sheet');
});
