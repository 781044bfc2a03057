import type { Page } from '@playwright/test';

import { enterAddress } from './support/address';
import { getDayCell, openCalendar } from './support/calendar';
import { expect, getTripCards, getVisibleText, pickDateTime, test, toInstant } from './support/fixtures';

async function swipeLeft(page: Page, day: string): Promise<void> {
  const { x, y } = (await getDayCell(page, day).boundingBox())!;
  await page.mouse.move(x + 20, y + 20);
  await page.mouse.down();
  await page.mouse.move(x - 160, y + 20, { steps: 8 });
  await page.mouse.up();
}

test('the month shows a clash, keeps it under a filter and turns with a swipe', async ({
  page,
  t,
  account,
  openApp,
}) => {
  await account.addTrip({ pickupAt: toInstant('04:50', 3), dropoffAt: toInstant('05:45', 3) });
  await account.addTrip({ status: 'pending', pickupAt: toInstant('05:30', 3), originText: 'Neihu' });
  await openApp();
  await openCalendar(page, t);
  await expect(getVisibleText(page, '2 trips · 1 clash')).toBeVisible();

  await getDayCell(page, 'Mon 18 Jan · 2 trips · Clash').click();
  await expect(getVisibleText(page, 'Overlaps by 15 min')).toBeVisible();

  await page.getByRole('radio', { name: 'Pending' }).click();
  await expect(getTripCards(page)).toHaveText([/Neihu.*Overlap/]);

  await swipeLeft(page, 'Fri 22 Jan');
  await expect(getDayCell(page, 'Mon 1 Feb')).toBeChecked();
  await page.getByRole('button', { name: 'Go to today' }).click();
  await expect(getDayCell(page, 'Fri 15 Jan')).toBeChecked();
});

test('the day shows the drive between trips and opens Fit check from a free window', async ({
  page,
  t,
  account,
  openApp,
}) => {
  await account.addTrip({ pickupAt: toInstant('08:30'), dropoffAt: toInstant('09:20') });
  await account.addTrip({ pickupAt: toInstant('14:00'), originText: 'Tamsui' });
  await openApp();
  await openCalendar(page, t);
  await page.getByRole('button', { name: 'Day view' }).click();
  await expect(getVisibleText(page, '2 trips · Next 08:30, Banqiao')).toBeVisible();
  await expect(page.getByRole('img', { name: /^Now, 07:4/ })).toBeInViewport();
  await expect(getVisibleText(page, /^[\d hmin]+ drive$/)).toBeVisible();

  await page.getByRole('button', { name: /Free 09:20–/ }).click();
  await expect(page.getByRole('button', { name: 'Time', exact: true })).toContainText('09:40');
});

test('day 2 of a charter is marked, listed and refused by Fit check', async ({
  page,
  t,
  account,
  openApp,
}) => {
  await account.addTrip({
    direction: 'charter',
    pickupAt: toInstant('09:00', 4),
    dropoffAt: toInstant('18:00', 6),
    destText: 'Sun Moon Lake',
  });
  await openApp();
  await openCalendar(page, t);
  await getDayCell(page, 'Wed 20 Jan · 1 trip').click();
  await expect(page.getByTestId('band-upcoming')).toHaveCount(3);
  await expect(getTripCards(page)).toHaveText([/until Thu 21 Jan.*Sun Moon Lake/]);

  await page.getByRole('button', { name: 'Fit check' }).click();
  await pickDateTime(page.getByRole('button', { name: 'Time', exact: true }), '13:00');
  await enterAddress(page, 'Pick-up', 'Neihu');
  await enterAddress(page, 'Drop-off', 'Songshan Airport');
  await expect(getVisibleText(page, 'Overlaps another trip')).toBeVisible();
  await expect(getVisibleText(page, 'No other pick-up time that day fits')).toBeVisible();
});
