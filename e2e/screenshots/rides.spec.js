import {randomUUID} from 'node:crypto';
import {test} from '@playwright/test';
import {buildRaceResult, buildRide} from '../../test/rideRecords';
import {
  chooseOption,
  fillField,
  getVisibleText,
  openTab,
  pressButton,
  switchStandIns,
} from '../support/app';
import {openRideTab} from '../support/rides';
import {captureScreen, scrollToText} from './captureScreen';

const LONG_NAME = 'Black Ridge Extreme Hard Enduro Championship, round 4: the Devil’s Staircase';
const LONG_CLASS = 'Veteran Expert over 40, two-stroke 250–300 cc';
const NO_CONDITIONS = {tempC: undefined, humidityPct: undefined};

test('first use', async ({page}) => {
  await openRideTab(page);
  await captureScreen(page, 'rides-tab-empty');
  await pressButton(page, 'Race history');
  await captureScreen(page, 'rides-races-none');
  await pressButton(page, 'Log a past race');
  await captureScreen(page, 'rides-add-first');
  await fillField(page, 'Duration', '2000');
  await fillField(page, 'Temperature', '3o');
  await fillField(page, 'Humidity', '120');
  await pressButton(page, /^Save/);
  await captureScreen(page, 'rides-add-errors');
});

test('planning', async ({page}) => {
  await openRideTab(page, {historyDayCount: 90});
  await captureScreen(page, 'rides-tab');
  await pressButton(page, 'Add ride');
  await captureScreen(page, 'rides-add');
  await pressButton(page, 'Close');
  await pressButton(page, 'Open pre-ride plan');
  await captureScreen(page, 'rides-plan');
  await pressButton(page, /^Your pack/);
  await chooseOption(page, '3 L');
  await captureScreen(page, 'rides-pack-size');
  await pressButton(page, 'Save pack size');
  await scrollToText(page, 'Factors');
  await captureScreen(page, 'rides-plan-details');
  await pressButton(page, 'Ride options');
  await captureScreen(page, 'rides-options');
  await pressButton(page, 'Cancel ride');
  await captureScreen(page, 'rides-cancelled');
  await pressButton(page, 'Back');
  await openTab(page, 'Today');
  await scrollToText(page, 'Next ride');
  await captureScreen(page, 'rides-today-card');
});

test('sweat test', async ({page}) => {
  await openRideTab(page, {records: [buildRide(1)]});
  await pressButton(page, 'Open pre-ride plan');
  await pressButton(page, /^Measure your sweat rate/);
  await fillField(page, 'Weight before', '80');
  await fillField(page, 'Weight after', '87');
  await fillField(page, 'Fluid drunk', '1500');
  await pressButton(page, 'Work out my sweat rate');
  await captureScreen(page, 'rides-sweat-test-error');
  await fillField(page, 'Weight after', '78');
  await pressButton(page, 'Work out my sweat rate');
  await captureScreen(page, 'rides-sweat-test-result');
});

test('results', async ({page}) => {
  await openRideTab(page, {historyDayCount: 90});
  await pressButton(page, 'Race history');
  await captureScreen(page, 'rides-races');
  await pressButton(page, /^Granite Scramble/);
  await captureScreen(page, 'rides-summary-race');
  await pressButton(page, 'Edit result');
  await captureScreen(page, 'rides-result');
  await fillField(page, 'Position', '12');
  await fillField(page, 'Field size', '10');
  await fillField(page, 'Distance', '-4');
  await pressButton(page, 'Save result');
  await captureScreen(page, 'rides-result-errors');
});

test('long names, caps, imperial units and offline', async ({page}) => {
  await openRideTab(page, {
    profile: {unitSystem: 'imperial', sweatRateLph: 2.5, packSizeMl: 3000},
    records: [
      buildRide(1, {name: LONG_NAME, plannedMin: 450, tempC: 38, intensity: 5}),
      buildRide(3, {name: 'Mud Hounds', type: 'group', meetPoint: 'Old mill', ...NO_CONDITIONS}),
      buildRide(40, {status: 'cancelled'}),
      buildRide(-1),
      buildRaceResult(-2, {name: LONG_NAME, raceClass: LONG_CLASS, position: 412, fieldSize: 1500}),
    ],
  });
  await captureScreen(page, 'rides-tab-long');
  await scrollToText(page, 'Mud Hounds');
  await captureScreen(page, 'rides-tab-long-list');
  await pressButton(page, /^Mud Hounds/);
  await captureScreen(page, 'rides-plan-no-conditions');
  await pressButton(page, 'Back');
  await pressButton(page, 'Race history');
  await captureScreen(page, 'rides-races-one');
  await pressButton(page, 'Back');
  await switchStandIns(page, {isOffline: true});
  await pressButton(page, 'Open pre-ride plan');
  await captureScreen(page, 'rides-plan-capped-offline');
  await scrollToText(page, 'What to pack');
  await captureScreen(page, 'rides-plan-capped-totals');
  await chooseOption(page, 'Each hour');
  await captureScreen(page, 'rides-plan-capped-hours');
});

test('no conditions, an empty result and a DNF', async ({page}) => {
  await openRideTab(page, {records: [buildRide(1, {type: 'race', ...NO_CONDITIONS})]});
  await captureScreen(page, 'rides-tab-no-conditions');
  await pressButton(page, 'Add conditions');
  await captureScreen(page, 'rides-edit-conditions');
  await pressButton(page, 'Close');
  await pressButton(page, 'Open ride');
  await pressButton(page, 'Ride options');
  await pressButton(page, 'Log result');
  await chooseOption(page, 'DNF');
  await scrollToText(page, 'Distance');
  await captureScreen(page, 'rides-result-empty');
  await pressButton(page, 'Close');
  await captureScreen(page, 'rides-result-discard');
  await pressButton(page, 'Keep editing');
  await pressButton(page, 'Save result');
  await captureScreen(page, 'rides-summary-dnf');
});

test('a meeting point, and a past ride without a result', async ({page}) => {
  const records = [buildRide(1, {meetPoint: 'Old mill car park'}), buildRide(-1, NO_CONDITIONS)];
  await openRideTab(page, {records});
  await pressButton(page, 'Open pre-ride plan');
  await captureScreen(page, 'rides-plan-meet-point');
  await pressButton(page, 'Back');
  await pressButton(page, /Needs result/);
  await captureScreen(page, 'rides-plan-ended');
});

test('older months still loading', async ({page}) => {
  await openRideTab(page, {
    records: [buildRide(1), buildRaceResult(-1, {dateTime: '2020-06-06T10:00:00+02:00'})],
  });
  await getVisibleText(page, 'Pine Hollow Enduro').waitFor();
  await page.addInitScript(() => {
    const {get} = IDBObjectStore.prototype;
    IDBObjectStore.prototype.get = function getUnlessOldShard(key) {
      return key.startsWith('shard:2020') ? new Promise(() => {}) : get.call(this, key);
    };
  });
  await page.reload();
  await openTab(page, 'Ride');
  await captureScreen(page, 'rides-tab-loading');
  await pressButton(page, 'Race history');
  await captureScreen(page, 'rides-races-loading');
});

test('200 races', async ({page}) => {
  const raceClasses = ['Silver', 'Bronze', LONG_CLASS, 'Gold', 'Clubman'];
  const records = Array.from({length: 200}, (_, index) =>
    buildRaceResult(-2 - 9 * index, {
      raceClass: raceClasses[index % raceClasses.length],
      position: 1 + Math.floor(index / 9) + ((index * index) % 23),
    }),
  );
  await openRideTab(page, {records});
  await pressButton(page, 'Race history');
  await captureScreen(page, 'rides-races-200');
  await page.mouse.move(200, 700);
  await page.mouse.wheel(0, 6000);
  await captureScreen(page, 'rides-races-200-scrolled');
});

test('a ride deleted on another phone', async ({page}) => {
  const ride = buildRide(1);
  const {api} = await openRideTab(page, {records: [ride]});
  await pressButton(page, 'Open pre-ride plan');
  const deletion = {...ride, fields: {}, operation: 'delete', mutationId: randomUUID()};
  await api.post('/sync', {body: {cursor: 0, mutations: [deletion]}});
  await switchStandIns(page, {});
  await getVisibleText(page, 'This ride is gone').waitFor();
  await captureScreen(page, 'rides-not-found');
});

test('lapsed rider', async ({page}) => {
  const result = {
    name: 'Creek beds',
    status: 'completed',
    distanceKm: 138.4,
    elevationM: 11200,
    durationMin: 655,
    avgHr: 148,
    didCramp: true,
    notes: 'Arm pump on the last climb. Try softer grips and two clicks less rebound.',
  };
  await openRideTab(page, {
    entitlement: 'expired',
    records: [buildRide(2), buildRide(5, {name: 'Hill climbs'}), buildRide(-1, result)],
  });
  await captureScreen(page, 'rides-tab-lapsed');
  await pressButton(page, 'Open ride');
  await captureScreen(page, 'rides-plan-lapsed');
  await pressButton(page, 'Back');
  await pressButton(page, /^Creek beds/);
  await captureScreen(page, 'rides-summary-lapsed');
});
