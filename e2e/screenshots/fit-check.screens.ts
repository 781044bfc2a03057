import { enterAddress } from '../support/address';
import { pasteOrder } from '../support/calendar';
import { expect, getVisibleText, pickDateTime, toInstant } from '../support/fixtures';
import { test } from '../support/screenshot-fixtures';

test('Fit check', async ({ page, t, locale, addDemoData, openApp, captureScreen }) => {
  const isChinese = locale === 'zh-TW';
  const pickTime = (time: string) =>
    pickDateTime(page.getByRole('button', { name: t('fitCheck:time'), exact: true }), time);
  await addDemoData();
  await openApp();
  await page.getByRole('button', { name: t('today:fitCheck') }).click();
  await captureScreen('fit-check-empty');

  await pickTime('11:50');
  await enterAddress(page, t('fitCheck:origin'), isChinese ? '桃園機場第一航廈' : 'Taoyuan Airport T1');
  await enterAddress(page, t('fitCheck:destination'), isChinese ? '台北市大安區' : 'Da’an District, Taipei');
  await page.getByRole('textbox', { name: t('fitCheck:cost.tolls') }).fill('40');
  await page.getByRole('textbox', { name: t('fitCheck:cost.tolls') }).blur();
  await expect(getVisibleText(page, t('fitCheck:verdict.fits'))).toBeVisible();
  await captureScreen('fit-check');

  await pickTime('11:10');
  await expect(getVisibleText(page, t('fitCheck:verdict.tight'))).toBeVisible();
  await page.getByRole('textbox', { name: t('fitCheck:cost.tolls') }).fill('4o');
  await captureScreen('fit-check-tight-error');

  await pickTime('11:50');
  await page.getByRole('textbox', { name: t('fitCheck:cost.tolls') }).fill('40');
  await page.getByRole('textbox', { name: t('fitCheck:cost.fare') }).fill('1200');
  await getVisibleText(page, t('fitCheck:profit.left')).scrollIntoViewIfNeeded();
  await captureScreen('fit-check-fare');

  await pasteOrder(
    page,
    t,
    isChinese
      ? '1/15 10:30 送機 新北市板橋區文化路二段182巷3弄79號社區大門口 → 桃機T2 BR198 收1300回200\n\n1/16 18:00 接機 桃機T1 → 內湖 CI101 1100元'
      : '15/1 10:30 No. 79, Lane 182, Section 2, Wenhua Road, Banqiao District, New Taipei to Taoyuan Airport T2, BR198, NT$1300\n\n16/1 18:00 Taoyuan Airport T1 to Neihu, CI101',
  );
  await expect(getVisibleText(page, t('fitCheck:verdict.overlap'))).toBeVisible();
  await getVisibleText(page, t('fitCheck:paste.next')).scrollIntoViewIfNeeded();
  await captureScreen('fit-check-conflict');
});

test('Fit check while checking the route', async ({ page, t, openApp, captureScreen }) => {
  await openApp();
  await page.route('**/route', () => {});
  await page.getByRole('button', { name: t('today:fitCheck') }).click();
  await pasteOrder(page, t, '15/1 12:00 Neihu to Taoyuan Airport T2');
  await expect(getVisibleText(page, t('fitCheck:verdict.checking'))).toBeVisible();
  await captureScreen('fit-check-loading');
});

test('Fit check offline', async ({ page, t, account, openApp, captureScreen }) => {
  await account.updateSettings({ costPerKm: null });
  await account.addTrip({ pickupAt: toInstant('09:00') });
  await openApp();
  await page.context().setOffline(true);
  await page.getByRole('button', { name: t('today:fitCheck') }).click();
  await pasteOrder(page, t, '15/1 12:00 Neihu to Beitou');
  await pickDateTime(page.getByRole('button', { name: t('fitCheck:time'), exact: true }), '12:00');
  await enterAddress(page, t('fitCheck:origin'), 'Neihu');
  await enterAddress(page, t('fitCheck:destination'), 'Beitou');
  await expect(getVisibleText(page, t('fitCheck:verdict.unverified'))).toBeVisible();
  await captureScreen('fit-check-offline');
  await getVisibleText(page, t('fitCheck:cost.setRate')).click();
  await captureScreen('fit-check-cost-sheet');
});
