import {expect, test} from '@playwright/test';
import {buildCheckIn, OPTIMAL_READINGS} from '../test/readinessRecords';
import {getVisibleText, openApp, pressButton, switchStandIns} from './support/app';
import {createRider, fetchServerRecords, TODAY} from './support/riders';
import {completeUsualCheckIn, getScoreRing} from './support/today';

test('a check-in saved offline survives a restart and reaches a second device once', async ({
  page,
  browser,
}) => {
  const rider = await createRider();
  await openApp(page, {rider, time: '07:00'});
  await switchStandIns(page, {isOffline: true});
  await completeUsualCheckIn(page);
  await pressButton(page, 'Add 500 ml of water');
  await expect(getVisibleText(page, '500 / 2,800 ml')).toBeVisible();

  await page.reload();
  await expect(getScoreRing(page)).toHaveAccessibleName(/88 of 100/);
  expect(await fetchServerRecords(rider, 'checkIns')).toEqual([]);

  await switchStandIns(page, {isOffline: false});
  await expect.poll(() => fetchServerRecords(rider, 'checkIns')).toMatchObject([{soreness: 2}]);
  const secondPage = await browser.newPage();
  await openApp(secondPage, {rider, time: '07:30'});

  await expect(getScoreRing(secondPage)).toHaveAccessibleName(/88 of 100/);
  await expect(getVisibleText(secondPage, '500 / 2,800 ml')).toBeVisible();
  await secondPage.close();
});

test('drinks logged on two devices add up in the stored score', async ({page, browser}) => {
  const rider = await createRider({records: [buildCheckIn(TODAY, 'evening', OPTIMAL_READINGS)]});
  const devices = [page, await browser.newPage()];
  for (const device of devices) {
    await openApp(device, {rider, time: '19:00'});
    await switchStandIns(device, {isOffline: true});
    await pressButton(device, 'Add 500 ml of water');
    await expect(device.getByLabel('Hydration 18')).toBeVisible();
  }

  for (const device of devices) {
    await switchStandIns(device, {isOffline: false});
  }

  await expect.poll(() => fetchServerRecords(rider, 'scores')).toMatchObject([{hydration: 36}]);
  await devices[1].close();
});
