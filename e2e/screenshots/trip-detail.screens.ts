import type { Page } from '@playwright/test';

import type { TestAccount } from '../support/account';
import { getButton } from '../support/button';
import { expect, getVisibleText, TODAY, toInstant } from '../support/fixtures';
import { test } from '../support/screenshot-fixtures';
import { openTrip } from '../support/trip-detail';

const SAMPLE_TEXT = {
  en: {
    passenger: 'Ms Okafor',
    source: 'Sunrise Travel',
    airport: 'Taoyuan Airport T2',
    hotel: 'Grand Hyatt Taipei',
    longAddress: '12F-3, No. 168, Lane 553, Section 4, Zhongxiao East Road, Xinyi District, Taipei City',
    vehicle: '7-seat van',
    needs: 'Folding wheelchair, and help with the steps at the hotel entrance',
    notes: 'Meet at the pillar by exit 2. Prefers a quiet ride.',
    order: '15/1 pick-up CI5 lands 07:50 T2 to Grand Hyatt, Ms Okafor 0912345678, 3 pax 4 bags, 1 child seat',
  },
  zh: {
    passenger: '歐陽美玲 小姐',
    source: '日出旅行社',
    airport: '桃園機場第二航廈',
    hotel: '台北君悅酒店',
    longAddress: '台北市信義區忠孝東路四段553巷168弄12號12樓之3（社區後門地下停車場入口）',
    vehicle: '七人座',
    needs: '有一台可折疊輪椅，到飯店門口需要協助上下階梯並搬運行李',
    notes: '在 2 號出口柱子旁會合，車上請保持安靜。',
    order: '1/15 接機 CI5 07:50 抵達 二航 到君悅 歐陽小姐 0912345678 3人4件 安全座椅1',
  },
};

function getSampleText(locale: string | undefined) {
  return locale === 'zh-TW' ? SAMPLE_TEXT.zh : SAMPLE_TEXT.en;
}

async function addArrival(account: TestAccount, locale: string | undefined): Promise<string> {
  const text = getSampleText(locale);
  return account.addTrip({
    direction: 'from_airport',
    originText: text.airport,
    destText: text.hotel,
    airport: 'TPE',
    terminal: '2',
    flightNo: 'CI5',
    flightAt: toInstant('07:50'),
    pickupAt: toInstant('08:30'),
    dropoffAt: toInstant('09:20'),
    estKm: 46,
    paxCount: 3,
    luggageCount: 4,
    childSeats: 1,
    vehicleType: text.vehicle,
    notes: text.notes,
    orderText: text.order,
    fare: '1300.00',
    amountPaid: '500.00',
    commissionAmount: '130.00',
    paymentMethod: 'cash',
    passengerId: await account.addPassenger({ name: text.passenger, phone: '+886912345678' }),
    sourceId: await account.addSource({ name: text.source, type: 'agency' }),
  });
}

async function dismissSheet(page: Page): Promise<void> {
  await page.mouse.click(200, 20);
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('Trip detail and its sheets', async ({ page, locale, account, t, openApp, captureScreen }) => {
  await addArrival(account, locale);
  await account.addTrip({ pickupAt: toInstant('10:30') });
  await openApp();
  await openTrip(page, '08:30');
  await captureScreen('trip-detail');

  await page.getByRole('button', { name: t('orderSource:title.text') }).click();
  await getVisibleText(page, getSampleText(locale).order).scrollIntoViewIfNeeded();
  await captureScreen('trip-detail-end');

  const sheetButtons = {
    message: t('tripContact:message'),
    payment: t('payment:markPaid'),
    delay: t('tripDetail:flight.delayBy', { minutes: 60 }),
    menu: t('more'),
  };
  for (const [name, label] of Object.entries(sheetButtons)) {
    await getButton(page, label).click();
    await captureScreen(`trip-${name}`);
    await dismissSheet(page);
  }
});

test('Trip detail dialogs', async ({ page, locale, account, t, openApp, captureScreen }) => {
  await addArrival(account, locale);
  await openApp();
  await openTrip(page, '08:30');
  await getButton(page, t('payment:markPaid')).click();
  // Focusing a field while the sheet slides in makes the browser scroll the sheet's container.
  await expect(getButton(page, t('payment:save'))).toBeInViewport({ ratio: 1 });
  await page.getByRole('textbox', { name: t('payment:amount') }).fill('9000');
  await getButton(page, t('payment:save')).click();
  await captureScreen('trip-payment-error');
  await page.mouse.click(200, 20);
  await captureScreen('trip-discard');
  await getButton(page, t('discard')).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await getButton(page, t('more')).click();
  await page.getByRole('button', { name: t('tripDetail:menu.delete') }).click();
  await captureScreen('trip-delete');
});

test('Trip cancellation', async ({ page, locale, account, t, openApp, captureScreen }) => {
  await addArrival(account, locale);
  await openApp();
  await openTrip(page, '08:30');
  await getButton(page, t('more')).click();
  await page.getByRole('button', { name: t('tripStatus:action.cancel') }).click();
  await captureScreen('trip-cancel');
  await page.getByRole('textbox', { name: t('tripStatus:cancellation.fee') }).fill('300');
  await captureScreen('trip-cancel-fee');
  await getButton(page.getByRole('dialog'), t('tripStatus:action.cancel')).click();
  await captureScreen('trip-cancelled');
});

test('Trip in progress with long text', async ({ page, locale, account, t, openApp, captureScreen }) => {
  const { longAddress, needs } = getSampleText(locale);
  const id = await addArrival(account, locale);
  const stops = [{ text: longAddress, lat: null, lng: null }];
  await account.addTrip({
    id,
    status: 'in_progress',
    stops,
    specialNeeds: needs,
    passengerPayableAmount: '1100.00',
  });
  await account.addTrip({ pickupAt: toInstant('09:00') });
  await openApp();
  await openTrip(page, '08:30');
  await captureScreen('trip-long-text');

  await getButton(page, t('tripContact:navigate')).click();
  await captureScreen('trip-navigate');
  await dismissSheet(page);

  await getButton(page, t('tripStatus:action.complete')).click();
  await captureScreen('trip-complete');
  await getButton(page.getByRole('dialog'), t('tripStatus:action.complete')).click();
  await captureScreen('trip-completed');
});

test('Overpaid charter of several days', async ({ page, account, t, openApp, captureScreen }) => {
  await account.addTrip({
    direction: 'charter',
    destText: 'Sun Moon Lake',
    pickupAt: toInstant('09:00'),
    dropoffAt: toInstant('18:00', 2),
    fare: '18000.00',
    amountPaid: '20000.00',
  });
  await account.addTrip({ pickupAt: toInstant('14:00', 1) });
  await openApp();
  await page.context().setOffline(true);
  await openTrip(page, '09:00');
  await captureScreen('trip-charter-offline');

  await getVisibleText(page, t('tripDetail:when.duration')).scrollIntoViewIfNeeded();
  await captureScreen('trip-overpaid');
});

test('Draft, blocked and deleted', async ({ page, account, t, openApp, captureScreen }) => {
  const id = await account.addTrip({ status: 'pending', pickupDate: TODAY, destText: null });
  await openApp();
  await openTrip(page, 'Banqiao');
  await captureScreen('trip-draft');

  await getButton(page, t('tripStatus:action.confirm')).click();
  await captureScreen('trip-confirm-blocked');

  await getButton(page, t('tripContact:showSign')).click();
  await captureScreen('sign-empty');
  await getButton(page, t('close')).click();

  await account.pushRecords('trips', [{ id, updatedAt: toInstant('07:48'), deletedAt: toInstant('07:48') }]);
  await expect(getVisibleText(page, t('tripDetail:gone.title'))).toBeVisible();
  await captureScreen('trip-deleted');
});

test('Pick-up sign', async ({ page, locale, account, t, openApp, captureScreen }) => {
  const id = await addArrival(account, locale);
  await openApp();
  await openTrip(page, '08:30');
  await getButton(page, t('tripContact:showSign')).click();
  const captureSign = async (name: string, text: string) => {
    await expect(page.getByRole('heading', { name: text })).toBeVisible();
    await captureScreen(name, 'landscape');
    await expect(page.getByTestId('sign-lines')).toBeInViewport({ ratio: 1 });
  };
  const { passenger, longAddress } = getSampleText(locale);
  await captureSign('sign', passenger);

  await account.addTrip({ id, signText: longAddress });
  await getButton(page, t('tripDetail:sign.invert')).click();
  await captureSign('sign-long-inverted', longAddress);
});
