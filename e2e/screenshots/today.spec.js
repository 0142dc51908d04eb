import {test} from '@playwright/test';
import {buildCheckIn} from '../../test/readinessRecords';
import {chooseOption, fillField, openApp, pressButton, switchStandIns} from '../support/app';
import {connectStrava, openConnections, syncStrava} from '../support/connections';
import {createRider, TODAY} from '../support/riders';
import {completeUsualCheckIn, getScoreRing} from '../support/today';
import {captureScreen} from './captureScreen';

/** Scrolls in the smallest viewport, so that the button is visible in every variant. */
async function scrollToButton(page, name) {
  await page.setViewportSize({width: 320, height: 568});
  await page.getByRole('button', {name}).scrollIntoViewIfNeeded();
}

test('first use', async ({page}) => {
  await openApp(page, {rider: await createRider(), time: '07:00'});
  await captureScreen(page, 'today-empty');
  await getScoreRing(page).click();
  await captureScreen(page, 'today-detail-empty');
  await pressButton(page, 'Add check-in');
  await captureScreen(page, 'today-check-in-empty');
  await fillField(page, 'Sleep', '8o');
  await pressButton(page, 'Get my score');
  await captureScreen(page, 'today-check-in-errors');
});

test('morning with history', async ({page}) => {
  await openApp(page, {rider: await createRider({historyDayCount: 45}), time: '07:00'});
  await captureScreen(page, 'today-morning');
  await pressButton(page, 'Edit check-in');
  await captureScreen(page, 'today-check-in');
  await pressButton(page, 'Close');
  await getScoreRing(page).click();
  await captureScreen(page, 'today-detail');
  await scrollToButton(page, 'Edit check-in');
  await captureScreen(page, 'today-detail-inputs');
  await page.getByRole('slider').click({position: {x: 128, y: 60}});
  await captureScreen(page, 'today-detail-gap');
});

test('evening, imperial and offline', async ({page}) => {
  const rider = await createRider({historyDayCount: 45, profile: {unitSystem: 'imperial'}});
  await openApp(page, {rider, time: '19:30'});
  await captureScreen(page, 'today-evening');
  await switchStandIns(page, {isOffline: true});
  await pressButton(page, 'Check in');
  await chooseOption(page, /^Soreness 5/);
  await captureScreen(page, 'today-check-in-evening');
  await pressButton(page, 'Get my score');
  await captureScreen(page, 'today-offline-sore');
  await pressButton(page, 'Add 16 fl oz of water');
  await scrollToButton(page, 'Add 16 fl oz of water');
  await captureScreen(page, 'today-water-undo');
});

test('Health data only', async ({page}) => {
  const readings = {source: 'health', healthSleepHours: 3.2, healthRestingHr: 58};
  const rider = await createRider({records: [buildCheckIn(TODAY, 'morning', readings)]});
  await openApp(page, {rider, time: '07:00'});
  await captureScreen(page, 'today-partial');
  await getScoreRing(page).click();
  await scrollToButton(page, 'Add check-in');
  await captureScreen(page, 'today-detail-partial');
  await pressButton(page, 'Add check-in');
  await captureScreen(page, 'today-check-in-health');
});

test('expired Strava connection', async ({page}) => {
  await openApp(page, {rider: await createRider(), time: '07:00'});
  await openConnections(page);
  const athlete = await connectStrava(page);
  await syncStrava(page);
  await athlete.revokeAccess();
  await syncStrava(page);
  await pressButton(page, 'Back');
  await completeUsualCheckIn(page);
  await scrollToButton(page, 'Fix');
  await captureScreen(page, 'today-strava-expired');
});

test('lapsed', async ({page}) => {
  const rider = await createRider({historyDayCount: 45, entitlement: 'expired'});
  await openApp(page, {rider, time: '23:58'});
  await captureScreen(page, 'today-locked');
});
