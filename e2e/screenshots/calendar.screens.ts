import { openCalendar } from '../support/calendar';
import { toInstant } from '../support/fixtures';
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
