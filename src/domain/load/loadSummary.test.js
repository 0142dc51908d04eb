import {createProfileRecord} from '../../../dev/history/sampleProfile';
import {buildCheckIn, buildRideWithLoad} from '../../../test/readinessRecords';
import {getOffsetDate} from '../../../test/trainingRecords';
import {createSnapshot} from '../records/recordSnapshot';
import {getLoadStatus, getLoadSummary} from './loadSummary';

/** `loads` lists `[dayOffset, load]`. */
function summarizeLoads(loads, otherRecords = []) {
  const rides = loads.map(([dayOffset, load]) => buildRideWithLoad(dayOffset, load));
  const snapshot = createSnapshot([createProfileRecord(), ...rides, ...otherRecords]);
  return getLoadSummary({snapshot, today: getOffsetDate(0)});
}

const buildMorning = (dayOffset, readings) =>
  buildCheckIn(getOffsetDate(dayOffset), 'morning', readings);

test('the last seven days include today', () => {
  expect(
    summarizeLoads([
      [-7, 900],
      [-6, 300],
      [0, 600],
    ]).weeklyLoad,
  ).toBe(900);
});

test('the last three days end yesterday until today has load', () => {
  expect(
    summarizeLoads([
      [-4, 60],
      [-3, 900],
      [-2, 900],
      [-1, 840],
    ]),
  ).toMatchObject({
    previousDayLoad: 840,
    threeDayLoad: 2640,
  });
});

test('the last three days include a large ride today', () => {
  expect(
    summarizeLoads([
      [-3, 300],
      [-1, 600],
      [0, 2400],
    ]).threeDayLoad,
  ).toBe(3000);
});

describe('the usual week', () => {
  test('is the mean of the 28 days before the last seven', () => {
    const loads = [
      [-35, 6000],
      [-34, 3000],
      [-7, 1800],
      [-6, 6000],
    ];
    expect(summarizeLoads(loads).chronicWeeklyLoad).toBe(1200);
  });

  test('covers only the days since the first record', () => {
    expect(
      summarizeLoads([
        [-20, 1200],
        [-10, 1800],
      ]).chronicWeeklyLoad,
    ).toBe(1500);
  });

  test('counts a break after an old record as days without load', () => {
    expect(
      summarizeLoads([
        [-200, 1200],
        [-10, 1800],
      ]).chronicWeeklyLoad,
    ).toBe(450);
  });

  test('needs 14 days', () => {
    expect(summarizeLoads([[-19, 1200]])).toMatchObject({
      chronicWeeklyLoad: null,
      status: null,
      pendingDayCount: 1,
    });
  });

  test('starts at a check-in', () => {
    const summary = summarizeLoads([[-10, 1800]], [buildMorning(-27, {soreness: 2})]);
    expect(summary.chronicWeeklyLoad).toBe(600);
  });

  test('does not start at readings that Health backfilled', () => {
    const summary = summarizeLoads([[-3, 1800]], [buildMorning(-21, {healthSleepHours: 7})]);
    expect(summary.chronicWeeklyLoad).toBeNull();
  });
});

test.each([
  [799, 1000, 'below'],
  [800, 1000, 'usual'],
  [1300, 1000, 'usual'],
  [1301, 1000, 'above'],
  [1500, 1000, 'above'],
  [1501, 1000, 'well_above'],
  [0, 0, 'usual'],
  [300, 0, 'well_above'],
])('%d against a usual week of %d is %s', (weeklyLoad, chronicWeeklyLoad, expectedStatus) => {
  expect(getLoadStatus(weeklyLoad, chronicWeeklyLoad)).toBe(expectedStatus);
});
