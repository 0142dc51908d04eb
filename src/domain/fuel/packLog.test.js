import {createRideSnapshot} from '../../../test/fuelRecords';
import {
  buildPackLogChanges,
  buildPackMoveChanges,
  calculateHourlyIntake,
  calculateShareIntake,
  findPackShare,
  getLoggedIntake,
  summarizePack,
} from './packLog';

const RIDE_ID = '11T22:00';
const PACK = {fluidMl: 2000, carbsG: 100, proteinG: 4, fatG: 8};
const UNLOGGED_SNAPSHOT = createRideSnapshot({[RIDE_ID]: {status: 'completed', plannedMin: 180}});

const getRide = snapshot => snapshot.getRecord('rides', RIDE_ID);

function buildShareChanges(snapshot, share) {
  const intake = calculateShareIntake(PACK, share);
  return buildPackLogChanges({
    snapshot,
    ride: getRide(snapshot),
    pack: PACK,
    intake,
    entryName: 'Fuel',
  });
}

const logShares = (...shares) =>
  shares.reduce(
    (snapshot, share) => snapshot.applyChanges(buildShareChanges(snapshot, share)),
    UNLOGGED_SNAPSHOT,
  );

const listAmounts = (snapshot, date = '2027-07-11') => ({
  volumesMl: snapshot.listOnDate('drinks', date).map(drink => drink.volumeMl),
  energiesKcal: snapshot.listOnDate('foodEntries', date).map(entry => entry.kcal),
});

test.each([
  ['all', [2000], [488]],
  ['most', [1500], [366]],
  ['half', [1000], [244]],
  ['none', [], []],
])(
  '%s of the pack logs %j ml and %j kcal on the day of the start',
  (share, volumesMl, energiesKcal) => {
    expect(listAmounts(logShares(share))).toEqual({volumesMl, energiesKcal});
  },
);

test('a later answer replaces the earlier ones', () => {
  expect(listAmounts(logShares('all', 'all', 'none', 'half'))).toEqual({
    volumesMl: [1000],
    energiesKcal: [244],
  });
});

test.each([
  ['half', {volumesMl: [1000], energiesKcal: [244]}],
  ['none', {volumesMl: [], energiesKcal: []}],
])('"all" on one offline phone and "%s" on another count once', (share, expected) => {
  const changes = ['all', share].flatMap(phoneShare =>
    buildShareChanges(UNLOGGED_SNAPSHOT, phoneShare),
  );

  expect(listAmounts(UNLOGGED_SNAPSHOT.applyChanges(changes))).toEqual(expected);
});

test.each([
  [[], null],
  [['none'], 'none'],
  [['most'], 'most'],
])('the answers %j read back as %s', (shares, expectedShare) => {
  const snapshot = logShares(...shares);

  expect(findPackShare(PACK, getLoggedIntake(snapshot, getRide(snapshot)))).toBe(expectedShare);
});

test('an edit in the food log is the intake of the ride', () => {
  const edit = {
    operation: 'update',
    collection: 'foodEntries',
    id: 'pack:11T22:00',
    fields: {carbsG: 62},
  };
  const snapshot = logShares('all').applyChanges([edit]);

  expect(getLoggedIntake(snapshot, getRide(snapshot))).toMatchObject({fluidMl: 2000, carbsG: 62});
});

test('the intake follows a corrected date of the ride', () => {
  const snapshot = logShares('all');
  const changes = buildPackMoveChanges({
    snapshot,
    ride: getRide(snapshot),
    dateTime: '2027-07-10T22:00:00+02:00',
  });

  expect(listAmounts(snapshot.applyChanges(changes), '2027-07-10')).toEqual({
    volumesMl: [2000],
    energiesKcal: [488],
  });
});

test('the drink of a 24-hour ride stays within the bounds of its record', () => {
  expect(calculateShareIntake({...PACK, fluidMl: 23_100}, 'all').fluidMl).toBe(15_000);
});

describe('a moto after 45 minutes in the pits', () => {
  const ride = {id: 'moto', plannedMin: 15};
  const items = [{product: {carbsG: 22}, count: 1}];
  const pack = summarizePack({
    ride,
    plan: {plannedMin: 15, fluidMl: 240, carbsG: 0},
    packList: {items: []},
    pits: [
      {nextRideId: 'moto', durationMin: 45, fluidMl: 300, carbsG: 23, items},
      {previousRideId: 'moto', durationMin: 90, fluidMl: 600, carbsG: 45, items},
    ],
  });

  test('has that pit time in its pack', () => {
    expect(pack).toMatchObject({fluidMl: 540, carbsG: 22, plannedFluidMlPerHour: 540});
  });

  test('spreads its intake over both', () => {
    expect(calculateHourlyIntake({...ride, pack}, pack)).toEqual({fluidMl: 540, carbsG: 22});
  });
});
