import {buildGroup, buildMember} from '../../../test/groupResponses';
import {buildCheckIn, OPTIMAL_READINGS} from '../../../test/readinessRecords';
import {createSnapshot} from '../records/recordSnapshot';
import {
  buildStatusUpdate,
  countRidersByBand,
  getMemberBand,
  getShareableBand,
} from './memberStatus';

const TODAY = '2027-06-15';
const NOW = new Date('2027-06-15T19:00:00');

test.each([
  ['2027-06-14T19:00:00', 'push'],
  ['2027-06-14T18:59:00', null],
  [null, null],
])('a band from %s shows as %s a day later', (updatedAt, expectedBand) => {
  expect(getMemberBand({band: 'push', updatedAt}, NOW)).toBe(expectedBand);
});

test('a rider in two groups is counted once', () => {
  const rider = buildMember('Jo', {band: 'push', updatedAt: '2027-06-15T07:00:00'});
  const groups = [
    buildGroup({members: [rider]}),
    buildGroup({members: [rider, buildMember('Sam')]}),
  ];

  expect(countRidersByBand(groups, NOW)).toEqual({push: 1, steady: 0, back_off: 0, none: 1});
});

test.each([
  ['with', [buildCheckIn(TODAY, 'morning', OPTIMAL_READINGS)], 'steady'],
  ['without', [], null],
])('the shareable band of a day %s a check-in', (_name, checkIns, expectedBand) => {
  const score = {
    collection: 'scores',
    id: `${TODAY}:morning`,
    fields: {date: TODAY, band: 'steady'},
  };
  const snapshot = createSnapshot([score, ...checkIns]);

  expect(getShareableBand({snapshot, today: TODAY, slot: 'morning'})).toBe(expectedBand);
});

describe('buildStatusUpdate', () => {
  const STATUS = {band: 'push', lastWorkoutDate: '2027-06-14'};

  const buildUpdate = (fields, updatedAt = '2027-06-15T18:30:00') =>
    buildStatusUpdate({
      status: {...STATUS, ...fields},
      sharedStatus: {...STATUS, updatedAt},
      profile: {eveningTime: '20:00'},
      now: NOW,
    });

  test('sends nothing when the server is current', () => {
    expect(buildUpdate({})).toBeNull();
  });

  test('sends a changed band', () => {
    expect(buildUpdate({band: 'steady'})).toEqual({band: 'steady', lastWorkoutDate: '2027-06-14'});
  });

  test('sends a workout without renewing the band', () => {
    expect(buildUpdate({lastWorkoutDate: '2027-06-15'})).toEqual({lastWorkoutDate: '2027-06-15'});
  });

  test('renews an unchanged band in the next slot', () => {
    expect(buildUpdate({}, '2027-06-15T07:00:00').band).toBe('push');
  });

  test('leaves yesterday’s band to expire', () => {
    expect(buildUpdate({band: null}, '2027-06-14T20:00:00')).toBeNull();
  });

  test('withdraws the band of a check-in that was undone', () => {
    expect(buildUpdate({band: null}).band).toBeNull();
  });
});
