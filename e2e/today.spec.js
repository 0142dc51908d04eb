import {expect, test} from '@playwright/test';
import {addDays} from '../src/domain/dates';
import {formatDate} from '../src/i18n/format';
import {
  buildCheckIn,
  buildDrink,
  buildRideWithLoad,
  OPTIMAL_READINGS,
} from '../test/readinessRecords';
import {buildPlan, buildSession} from '../test/trainingRecords';
import {chooseOption, getVisibleText, openApp, pressButton, switchStandIns} from './support/app';
import {createRider, fetchServerRecords, TODAY} from './support/riders';
import {completeUsualCheckIn, getScoreRing} from './support/today';

test('a usual check-in takes four taps', async ({page}) => {
  await openApp(page, {rider: await createRider(), time: '07:00'});
  await completeUsualCheckIn(page);
  await expect(getScoreRing(page)).toHaveAccessibleName('Performance Score 88 of 100, Push');
});

test('at midnight the water of the day moves into the new morning score', async ({page}) => {
  const records = [buildCheckIn(TODAY, 'morning', OPTIMAL_READINGS), buildDrink(TODAY, 1400)];
  await openApp(page, {rider: await createRider({records}), time: '23:50'});
  await expect(getVisibleText(page, 'Evening score')).toBeVisible();
  await expect(getVisibleText(page, '1,400 / 2,800 ml')).toBeVisible();

  await page.clock.fastForward('11:00');

  await expect(getVisibleText(page, formatDate(addDays(TODAY, 1), 'full'))).toBeVisible();
  await expect(getVisibleText(page, 'Morning score')).toBeVisible();
  await expect(getVisibleText(page, '0 / 2,800 ml')).toBeVisible();
  await expect(page.getByLabel('Hydration 50')).toBeVisible();
});

test('a check-in started before midnight is saved to the day that it started on', async ({
  page,
}) => {
  const rider = await createRider();
  await openApp(page, {rider, time: '23:50'});
  await pressButton(page, 'Check in');
  await chooseOption(page, /^Sleep quality 3/);

  await page.clock.fastForward('11:00');
  await chooseOption(page, /^Soreness 3/);
  await pressButton(page, 'Get my score');

  await expect
    .poll(() => fetchServerRecords(rider, 'checkIns'))
    .toContainEqual(expect.objectContaining({date: TODAY, slot: 'evening', soreness: 3}));
});

test('the morning after a long ride, the workout is lightened offline in one tap', async ({
  page,
}) => {
  const records = [buildRideWithLoad(-1, 2520), buildPlan(0), buildSession(0)];
  const rider = await createRider({records});
  await openApp(page, {rider, time: '07:00'});
  await switchStandIns(page, {isOffline: true});
  await completeUsualCheckIn(page);
  await expect(getVisibleText(page, /^Good score, but you rode for 7\sh yesterday/)).toBeVisible();

  await pressButton(page, 'Lighten');
  await switchStandIns(page, {isOffline: false});

  await expect.poll(() => fetchServerRecords(rider, 'sessions')).toMatchObject([{isLighter: true}]);
});

test.describe('with a change on offer', () => {
  test.use({viewport: {width: 320, height: 568}});
  test.beforeEach(async ({page}) => {
    const checkIn = buildCheckIn(TODAY, 'morning', {...OPTIMAL_READINGS, sleepHours: 5});
    const rider = await createRider({records: [checkIn, buildPlan(0), buildSession(0)]});
    await openApp(page, {rider, time: '07:00'});
  });

  test('water is above the fold on a small phone', async ({page}) => {
    await expect(page.getByRole('button', {name: 'Add 250 ml of water'})).toBeInViewport({
      ratio: 1,
    });
  });

  test('Keep plan holds after a restart', async ({page}) => {
    await pressButton(page, 'Keep plan');
    await page.clock.runFor(1000);
    await page.reload();
    await expect(page.getByRole('button', {name: 'Start', exact: true})).toBeVisible();
  });
});

test('touching the chart selects that day', async ({page}) => {
  await openApp(page, {rider: await createRider({historyDayCount: 40}), time: '07:00'});
  await getScoreRing(page).click();

  await page.getByRole('slider').click({position: {x: 8, y: 60}});

  const expectedHeading = formatDate(addDays(TODAY, -29), 'full');
  await expect(page.getByRole('heading', {name: expectedHeading})).toBeVisible();
});
