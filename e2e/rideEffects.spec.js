import {expect, test} from '@playwright/test';
import {simulateTrail} from '../dev/history/simulatedRides';
import {buildFitFile} from '../test/activityFiles';
import {buildRideOn} from '../test/seasonRecords';
import {chooseOption, fillField, openTab, pressButton} from './support/app';
import {chooseActivityFiles} from './support/recordings';
import {createRider} from './support/riders';
import {advanceToDay, getSeasonDate, openTrainOnDay} from './support/season';
import {completeUsualCheckIn} from './support/today';

const SATURDAY_OFFSET = 5;

/** Checks, on Sunday, everything that follows from Saturday's ride. */
async function expectEffects(page, {headline, longRide, pack, saturdayTarget}) {
  await openTab(page, 'Today');
  await expect(page.getByRole('heading', {name: headline, exact: true})).toBeVisible();
  await expect(page.getByRole('button', {name: /^Evening loop/})).toContainText(pack);
  await openTab(page, 'Train');
  await expect(page.getByRole('listitem').nth(SATURDAY_OFFSET + 7)).toContainText(longRide);
  await openTab(page, 'Food');
  await expect(page.getByText(`of ${saturdayTarget} kcal`)).toBeVisible();
}

test('advice, long ride, fuel and calories follow a ride that is recorded, corrected and deleted', async ({
  page,
}) => {
  const weekdayKinds = ['off', 'workout', 'off', 'workout', 'off', 'ride', 'off'];
  const nextRide = buildRideOn(getSeasonDate(9), {name: 'Evening loop', intensity: 2});
  await openTrainOnDay(page, await createRider({profile: {weekdayKinds}, records: [nextRide]}), 0);
  await pressButton(page, 'Generate plan');
  await pressButton(page, 'Continue without AI');
  await page.getByRole('button', {name: /^Long ride/}).waitFor();
  await advanceToDay(page, SATURDAY_OFFSET + 1);
  await openTab(page, 'Today');
  await completeUsualCheckIn(page);
  await openTab(page, 'Food');
  await pressButton(page, 'Choose a day');
  await chooseOption(page, /^Yesterday/);
  const effectsWithoutRide = {
    headline: 'Day off',
    longRide: '1 h 30 min',
    pack: '60 g carbs · 1.9 L fluid',
    saturdayTarget: '2,492',
  };
  await expectEffects(page, effectsWithoutRide);

  await openTab(page, 'Ride');
  await pressButton(page, /^Import watch files/);
  const startMs = new Date(`${getSeasonDate(SATURDAY_OFFSET)}T10:00`).getTime();
  const trail = {startMs, durationSec: 12_900, distanceKm: 60, avgHr: 160, stepSec: 10};
  await chooseActivityFiles(page, {'trail.fit': buildFitFile({points: simulateTrail(trail)})});
  await pressButton(page, 'Import 1 recording');
  await expectEffects(page, {
    headline: 'Go easy',
    longRide: '3 h 57 min',
    pack: '90 g carbs · 2.3 L fluid',
    saturdayTarget: '4,212',
  });

  await openTab(page, 'Ride');
  await pressButton(page, /^Training ride/);
  await pressButton(page, 'Edit result');
  await fillField(page, 'Duration', '100');
  await pressButton(page, 'Save result');
  await pressButton(page, 'Back');
  await expectEffects(page, {
    headline: 'Day off',
    longRide: '1 h 50 min',
    pack: '90 g carbs · 2.3 L fluid',
    saturdayTarget: '3,292',
  });

  await openTab(page, 'Ride');
  await pressButton(page, /^Training ride/);
  await pressButton(page, 'Ride options');
  await pressButton(page, 'Delete ride');
  await expectEffects(page, effectsWithoutRide);
});
