import type { Locator, Page } from '@playwright/test';

import { searchAddress } from '../support/address';
import { getButton } from '../support/button';
import { chooseFile, SCREENSHOT_PATH, SPOKEN_ORDER_PATH } from '../support/capture';
import { extractOrder, fillTrip, getTextField, openCapture, openNewTrip } from '../support/editor';
import { expect, getVisibleText, toInstant } from '../support/fixtures';
import { test } from '../support/screenshot-fixtures';
import { openTrip } from '../support/trip-detail';

const ORDERS = {
  en: {
    arrival: '19/1 6:30 Taoyuan Airport T2 to Xinyi district, flight BR198, 3 pax 4 bags',
    departure: '19/1 Banqiao to Taoyuan Airport, CI100 departs 09:30, 2 pax',
    longAddress: 'Tower B lobby, No. 100, Section 5, Zhongxiao East Road, Xinyi District, Taipei City 110',
    query: 'tao',
  },
  'zh-TW': {
    arrival: '1/19 6點半 接機 BR198 桃園機場T2 到 台北市信義區松仁路100號 3人4件',
    departure: '1/19 送機 CI100 09:30起飛 板橋到桃園機場 2人',
    longAddress: '台北市信義區忠孝東路五段100巷12弄3號B棟一樓大廳（市政府轉運站對面）',
    query: '桃園',
  },
};

function getOrders(locale: string | undefined) {
  return ORDERS[locale === 'zh-TW' ? 'zh-TW' : 'en'];
}

function getHeading(page: Page, name: string): Locator {
  return page.getByRole('heading', { name, exact: true });
}

function scrollToTop(element: Locator): Promise<void> {
  return element.evaluate((node) => node.scrollIntoView({ block: 'start' }));
}

test('Trip editor with an order and conflicts', async ({
  page,
  t,
  locale,
  account,
  openApp,
  captureScreen,
}) => {
  const dayOffset = 4;
  await account.addTrip({
    pickupAt: toInstant('05:45', dayOffset),
    dropoffAt: toInstant('06:45', dayOffset),
  });
  await account.addTrip({
    pickupAt: toInstant('08:20', dayOffset),
    originText: 'Tamsui',
    estDurationMin: 50,
  });
  await account.addPassenger({ name: 'Daniel Okafor', phone: '+886912345678' });
  await account.addSource({ name: 'Sunrise Travel', type: 'agency', payer: 'source', commissionPercent: 10 });
  await account.addSource({ name: 'North Dispatch', type: 'dispatch_group' });
  await openApp();
  await extractOrder(page, t, getOrders(locale).arrival);
  await expect(getVisibleText(page, /\d+ (km|公里)/)).toBeVisible();
  await captureScreen('editor-order');

  await getButton(page, t('editor:saveAndConfirm')).click();
  await expect(getButton(page, t('conflictSheet:saveAnyway'))).toBeVisible();
  await captureScreen('editor-conflicts');
  await getButton(page, t('edit')).click();

  await getTextField(page, t('editor:field.passengerName')).fill('Ms Wang');
  await getTextField(page, t('editor:field.passengerPhone')).fill('0912 345 678');
  await scrollToTop(getHeading(page, t('editor:section.passenger')));
  await captureScreen('editor-passenger');

  await page.getByRole('checkbox', { name: 'Sunrise Travel' }).click();
  await getTextField(page, t('editor:field.fare')).fill('1200');
  await scrollToTop(getHeading(page, t('editor:section.money')));
  await captureScreen('editor-money');

  await getButton(page, t('editor:section.distance')).click();
  await scrollToTop(getHeading(page, t('editor:section.needs')));
  await captureScreen('editor-details');

  await getButton(page, t('sourcePicker:other')).click();
  await page.getByRole('searchbox').fill('North');
  await captureScreen('source-search');
});

test('Trip editor from empty', async ({ page, t, locale, context, addDemoData, openApp, captureScreen }) => {
  await addDemoData();
  await openApp();
  await openNewTrip(page, t);
  await captureScreen('editor-empty');

  await page.getByRole('radio', { name: t('trip:direction.charter') }).click();
  await getButton(page, t('editor:addStop')).click();
  await getButton(page, t('editor:saveAndConfirm')).click();
  await expect(getVisibleText(page, t('editor:error.date'))).toBeVisible();
  await captureScreen('editor-errors');

  await searchAddress(page, t('editor:field.origin'), getOrders(locale).query);
  await page.waitForResponse(/\/places/);
  await captureScreen('address-search');

  await context.setOffline(true);
  await page.getByRole('searchbox').fill(getOrders(locale).longAddress);
  await expect(getVisibleText(page, t('place:unavailable'))).toBeVisible();
  await captureScreen('address-search-offline');

  await getButton(page, t('place:useTypedText')).click();
  await searchAddress(page, t('editor:field.destination'), 'Jiufen');
  await getButton(page, t('done')).click();
  await expect(getVisibleText(page, t('editor:route.unavailable'))).toBeVisible();
  await scrollToTop(getHeading(page, t('editor:section.where')));
  await captureScreen('editor-offline');
});

test('Trip editor with invalid values', async ({ page, t, locale, account, openApp, captureScreen }) => {
  await account.addTrip({ pickupAt: toInstant('11:00'), destText: getOrders(locale).longAddress });
  await openApp();
  await openTrip(page, '11:00');
  await getButton(page, t('edit')).click();
  await captureScreen('editor-stored');

  const typedValues = { passengerPhone: '0912', flightNo: 'BR12345', fare: '1000', amountPaid: '1200' };
  for (const field of Object.keys(typedValues) as (keyof typeof typedValues)[])
    await getTextField(page, t(`editor:field.${field}`)).fill(typedValues[field]);
  await getButton(page, t('save')).click();
  await expect(getVisibleText(page, t('editor:error.aboveFare'))).toBeVisible();
  await captureScreen('editor-invalid');
});

test('Address search without results', async ({ page, t, openApp, captureScreen }) => {
  await openApp();
  await openNewTrip(page, t);
  await searchAddress(page, t('editor:field.origin'), '');
  await captureScreen('address-search-empty');

  await page.route('**/places*', () => {});
  await page.getByRole('searchbox').fill('Jiufen');
  await expect(page.getByRole('progressbar', { name: t('loading') })).toBeVisible();
  await captureScreen('address-search-loading');
});

test('Trip editor with a suggested pick-up', async ({ page, t, locale, openApp, captureScreen }) => {
  await openApp();
  await extractOrder(page, t, getOrders(locale).departure);
  await expect(getButton(page, t('editor:suggestion.apply'))).toBeVisible();
  await captureScreen('editor-suggestion');
});

test('Trip editor with an image', async ({ page, t, openApp, captureScreen }) => {
  await openApp();
  await openCapture(page, t);
  await page.getByRole('tab', { name: t('capture:tabs.image') }).click();
  await chooseFile(getButton(page, t('capture:photo.gallery')), SCREENSHOT_PATH);
  await getButton(page, t('capture:extract')).click();
  await getButton(page, t('orderSource:viewImage')).waitFor();
  await captureScreen('editor-image');

  await getButton(page, t('orderSource:viewImage')).click();
  await captureScreen('original-image');
});

test('Trip editor with a recording', async ({ page, t, openApp, captureScreen }) => {
  await openApp();
  await openCapture(page, t);
  await page.getByRole('tab', { name: t('capture:tabs.audio') }).click();
  await chooseFile(getButton(page, t('capture:voice.import')), SPOKEN_ORDER_PATH);
  await getButton(page, t('capture:extract')).click();
  await expect(getHeading(page, t('editor:title.order'))).toBeVisible({ timeout: 45_000 });
  await captureScreen('editor-recording');
});

test('Trip editor with a duplicate', async ({ page, t, account, openApp, captureScreen }) => {
  await account.addTrip({ pickupAt: toInstant('11:00') });
  await openApp();
  await openNewTrip(page, t);
  await fillTrip(page, t, { time: '11:00', origin: 'Banqiao', destination: 'Taoyuan Airport T1' });
  await getVisibleText(page, t('editor:duplicate')).scrollIntoViewIfNeeded();
  await captureScreen('editor-duplicate');

  await getButton(page, t('editor:field.paymentMethod')).click();
  await captureScreen('editor-select');
});
