import { expect, getTripCards, getVisibleText } from '../support/fixtures';
import { test } from '../support/screenshot-fixtures';

test('Today with trips', async ({ page, addDemoData, openApp, captureScreen }) => {
  await addDemoData();
  await openApp();
  await expect(getTripCards(page).first()).toBeVisible();
  await captureScreen('today');
});

test('Today without trips', async ({ page, t, openApp, captureScreen }) => {
  await openApp();
  await expect(getVisibleText(page, t('today:emptyTitle'))).toBeVisible();
  await captureScreen('today-empty');
});
