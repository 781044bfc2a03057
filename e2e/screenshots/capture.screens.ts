import { readFile } from 'node:fs/promises';

import { getButton } from '../support/button';
import {
  chooseFile,
  denyPermissions,
  getOrderCards,
  extractText,
  SCREENSHOT_PATH,
  SPOKEN_ORDER_PATH,
} from '../support/capture';
import { expect, getVisibleText, toInstant } from '../support/fixtures';
import { test } from '../support/screenshot-fixtures';

const MESSAGES = {
  en: [
    '19 Jan 08:45 Beitou to Taoyuan Airport, SUV, 4 pax, NT$900',
    '19 Jan 16:10 Songshan Airport to Xindian, JL99, SUV, NT$700',
    '19 Jan 22:25 Taoyuan Airport T2 to No. 100, Section 2, Academia Road, Nangang District, BR195, van, 6 pax, NT$1150',
    'Ms Wang on 20 Jan: pick-up changed to 05:30',
    'Please cancel the 19 Jan trip',
    'Cancel Mr Lee 25 Jan',
  ],
  'zh-TW': [
    '1/19 08:45 北投 送機 桃園機場 休旅 4人 900',
    '1/19 16:10 松山機場 接機 到新店 JL99 休旅 700',
    '1/19 22:25 桃機二航 接機 BR195 到台北市南港區研究院路二段128巷100弄12號5樓 九人座 6人 1150',
    '1/20 王小姐 改成 05:30',
    '1/19 那趟取消',
    '1/25 李先生 取消',
  ],
};

const FOLLOW_UPS = {
  en: ['20 Jan 06:00 Zhonghe to Taoyuan Airport T1, Ms Wang, CI100', 'Ms Wang on 20 Jan: one hour later'],
  'zh-TW': ['1/20 06:00 中和 送機 桃機一航 王小姐 CI100', '1/20 王小姐 延後一小時'],
} as const;

test('Capture with each input', async ({ page, t, locale, addDemoData, openApp, captureScreen }) => {
  await addDemoData();
  await openApp();
  await getButton(page, t('today:addTrip')).click();
  await captureScreen('capture-text-empty');

  await page.getByRole('textbox').fill(MESSAGES[locale === 'zh-TW' ? locale : 'en'].join('\n'));
  await page.route('**/extract', () => {});
  await getButton(page, t('capture:extract')).click();
  await captureScreen('capture-reading');
  await getButton(page, t('common:cancel')).click();
  await getButton(page, t('common:clear')).click();
  await expect(getButton(page, t('common:undo'))).toBeHidden();

  await page.getByRole('tab', { name: t('capture:tabs.image') }).click();
  await captureScreen('capture-photo-empty');
  await chooseFile(getButton(page, t('capture:photo.gallery')), SCREENSHOT_PATH);
  await captureScreen('capture-photo');
  await getButton(page, t('capture:extract')).click();
  await captureScreen('capture-uploading');
  await getButton(page, t('common:cancel')).click();

  await page.getByRole('tab', { name: t('capture:tabs.audio') }).click();
  await captureScreen('capture-voice-empty');
  await getButton(page, t('capture:voice.start')).click();
  await expect(page.getByRole('timer')).toHaveText(/^0:(?!0[01])/);
  await captureScreen('capture-recording');
  await getButton(page, t('capture:voice.stop')).click();
  await captureScreen('capture-recorded');

  const json = { code: 'audio_language_unsupported', message: '' };
  await page.route('**/extract', (route) => route.fulfill({ status: 422, json }));
  await getButton(page, t('capture:extract')).click();
  await captureScreen('capture-language-unsupported');
  await getButton(page, t('capture:dictate')).click();
  await captureScreen('capture-dictation');
});

test('Capture with denied permissions', async ({ page, t, openApp, captureScreen }) => {
  await denyPermissions(page, ['microphone', 'camera', 'gallery']);
  await openApp();
  await getButton(page, t('today:addTrip')).click();
  await page.getByRole('tab', { name: t('capture:tabs.audio') }).click();
  await captureScreen('capture-microphone-denied');
  await page.getByRole('tab', { name: t('capture:tabs.image') }).click();
  await captureScreen('capture-photo-denied');
});

test('An imported recording that the server fails to read', async ({ page, t, openApp, captureScreen }) => {
  await openApp();
  await getButton(page, t('today:addTrip')).click();
  await page.getByRole('tab', { name: t('capture:tabs.audio') }).click();
  await chooseFile(getButton(page, t('capture:voice.import')), {
    name: 'Sunrise Travel 晨光旅行社 voice message 2027-01-15 07.41.26 (forwarded copy 2).m4a',
    mimeType: 'audio/mp4',
    buffer: await readFile(SPOKEN_ORDER_PATH),
  });
  await captureScreen('capture-imported');

  await page.route('**/extract', (route) => route.fulfill({ status: 504 }));
  await getButton(page, t('capture:extract')).click();
  await captureScreen('capture-timeout');
});

test('A draft that cannot be read', async ({ page, t, openApp, captureScreen }) => {
  await openApp();
  await getButton(page, t('today:addTrip')).click();
  await page.getByRole('textbox').fill('a'.repeat(20_001));
  await captureScreen('capture-too-long');
  await page.getByRole('textbox').fill('OK, thanks');
  await getButton(page, t('capture:extract')).click();
  await expect(getVisibleText(page, t('extraction:no_order.title'))).toBeVisible();
  await captureScreen('capture-no-order');
  await getButton(page, t('capture:saveAsDraft')).click();
  await getButton(page, new RegExp(t('today:draftCount', { count: 1 }))).click();
  await captureScreen('drafts-failed');
  await getButton(page, t('drafts:delete')).click();
  await getButton(page, t('common:delete')).click();
  await captureScreen('drafts-empty');
});

test('Trip detail of a draft that is not read yet', async ({ page, t, openApp, captureScreen }) => {
  await openApp();
  await page.context().setOffline(true);
  await extractText(page, t, 'OK, thanks');
  await getButton(page, t('capture:saveAsDraft')).click();
  await getButton(page, t('common:search')).click();
  await page.getByTestId('search-result').click();
  await expect(getVisibleText(page, t('tripDetail:extraction.waiting.title'))).toBeVisible();
  await captureScreen('trip-extraction-waiting');

  await page.context().setOffline(false);
  await expect(getVisibleText(page, t('tripDetail:extraction.failed.title'))).toBeVisible({
    timeout: 45_000,
  });
  await captureScreen('trip-extraction-failed');
});

test('Order review and Drafts', async ({ page, t, locale, account, openApp, captureScreen }) => {
  const isChinese = locale === 'zh-TW';
  const places = isChinese ? { originText: '中和', destText: '桃園機場第一航廈' } : { originText: 'Zhonghe' };
  const passengerId = await account.addPassenger({ name: isChinese ? '王小姐' : 'Ms Wang' });
  await account.addTrip({ ...places, passengerId, pickupAt: toInstant('06:00', 5), estDurationMin: 45 });
  await account.addTrip({ ...places, pickupAt: toInstant('15:30', 4), estDurationMin: 65 });
  await account.addTrip({ ...places, pickupAt: toInstant('12:00', 4), estDurationMin: 45 });
  await openApp();
  await extractText(page, t, MESSAGES[isChinese ? 'zh-TW' : 'en'].join('\n\n'));
  await getOrderCards(page).nth(1).getByRole('checkbox').click();
  await expect(getVisibleText(page, t('orderReview:verdict.checking'))).toHaveCount(0);
  await captureScreen('order-review');

  await getVisibleText(page, t('orderReview:noMatch')).scrollIntoViewIfNeeded();
  await captureScreen('order-review-unmatched');
  await getButton(page, t('orderReview:chooseTrip')).click();
  await captureScreen('order-review-candidates');
  await page.getByRole('radio').first().click();
  await captureScreen('order-review-cancellation');
  await getButton(page, t('common:back')).click();

  await page.context().setOffline(true);
  await getButton(page, t('today:addTrip')).click();
  await page.getByRole('tab', { name: t('capture:tabs.image') }).click();
  await chooseFile(getButton(page, t('capture:photo.gallery')), SCREENSHOT_PATH);
  await getButton(page, t('capture:extract')).click();
  await expect(getButton(page, t('capture:saveAsDraft'))).toBeInViewport();
  await captureScreen('capture-offline');
  await getButton(page, t('capture:saveAsDraft')).click();
  await getButton(page, new RegExp(t('today:draftCount', { count: 7 }))).click();
  await captureScreen('drafts');

  await page.context().setOffline(false);
  await expect(getVisibleText(page, t('drafts:filled'))).toBeVisible({ timeout: 45_000 });
  await captureScreen('drafts-filled');
});

test('Order review of a duplicate and of a time shift', async ({
  page,
  t,
  locale,
  account,
  openApp,
  captureScreen,
}) => {
  const isChinese = locale === 'zh-TW';
  const [duplicate, shift] = FOLLOW_UPS[isChinese ? 'zh-TW' : 'en'];
  const places = isChinese ? { originText: '中和', destText: '桃園機場第一航廈' } : { originText: 'Zhonghe' };
  const passengerId = await account.addPassenger({ name: isChinese ? '王小姐' : 'Ms Wang' });
  const times = { pickupAt: toInstant('06:00', 5), dropoffAt: toInstant('06:45', 5) };
  await account.addTrip({ ...places, ...times, passengerId, flightNo: 'CI100' });
  await account.addTrip({ ...places, pickupAt: toInstant('07:30', 5) });
  await openApp();
  await extractText(page, t, duplicate);
  await getButton(page, t('orderSource:title.text')).click();
  await captureScreen('order-review-duplicate');
  await getButton(page, t('common:done')).click();

  await extractText(page, t, shift);
  await expect(getOrderCards(page)).toContainText('06:00 → 07:00');
  await captureScreen('order-review-shift');
  await getButton(page, t('orderReview:applyChange')).click();
  await expect(getButton(page, t('orderReview:conflicts.saveAnyway'))).toBeVisible();
  await captureScreen('order-review-conflict');
});

test('Order review without routes', async ({ page, t, locale, openApp, captureScreen }) => {
  await openApp();
  await page.route('**/route', () => {});
  await extractText(page, t, MESSAGES[locale === 'zh-TW' ? locale : 'en'].slice(0, 2).join('\n\n'));
  await expect(getVisibleText(page, t('orderReview:verdict.checking'))).toHaveCount(2);
  await captureScreen('order-review-loading');

  await page.route('**/route', (route) => route.abort());
  await expect(getVisibleText(page, t('orderReview:verdict.no_route'))).toHaveCount(2, { timeout: 60_000 });
  await captureScreen('order-review-offline');
});

test('Order review with nothing left', async ({ page, t, account, openApp, captureScreen }) => {
  await account.addTrip({ pickupAt: toInstant('06:00', 5), flightNo: 'CI100' });
  await openApp();
  await extractText(page, t, 'Cancel CI100 20 Jan');
  await getButton(page, t('orderReview:cancellation.addFee')).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('tripStatus:action.cancel') })
    .click();
  await expect(getVisibleText(page, t('orderReview:emptyTitle'))).toBeVisible();
  await captureScreen('order-review-empty');
});
