import {createRideSnapshot} from '../../../test/fuelRecords';
import {getDayFuel, sumPlannedIntake} from './dayFuel';

const MOTO = {type: 'race', plannedMin: 15, tempC: 35};
const MOTO_DAY = {'11T09:00': MOTO, '11T10:45': MOTO, '11T15:00': MOTO};

const DAY = {date: '2027-07-11', today: '2027-07-11'};

const describeItems = items => items.map(({product, count}) => `${count} ${product.kind}`);

const getFuel = (ridesByStart, profile) =>
  getDayFuel({
    snapshot: createRideSnapshot(ridesByStart, {weightKg: 80, ...profile}),
    date: '2027-07-11',
  });

test('a day without rides has nothing to take', () => {
  expect(getFuel({'12T09:00': MOTO})).toEqual({before: null, pits: [], pitItems: [], after: null});
});

test('2 g/kg and 6 ml/kg come two and a half hours before the first ride', () => {
  expect(getFuel(MOTO_DAY).before).toEqual({
    rideId: '11T09:00',
    time: '06:30',
    carbsG: 160,
    fluidMl: 480,
  });
});

test('1 g/kg and 0.3 g/kg of protein follow the last ride', () => {
  expect(getFuel(MOTO_DAY).after).toEqual({
    rideId: '11T15:00',
    time: '15:15',
    carbsG: 80,
    proteinG: 24,
    isHourly: false,
  });
});

test.each([
  [90, false, false],
  [91, false, true],
  [150, false, true],
  [151, true, true],
])('a %i-minute training ride has a meal before: %s, after: %s', (plannedMin, ...expected) => {
  const {before, after} = getFuel({'11T09:00': {plannedMin}});

  expect([Boolean(before), Boolean(after)]).toEqual(expected);
});

test.each([
  ['12T11:00', true],
  ['12T11:01', false],
])('after a finish at 11:00 and a next ride on %s, recovery is hourly: %s', (start, expected) => {
  expect(getFuel({'11T09:00': {}, [start]: {}}).after.isHourly).toBe(expected);
});

describe('time in the pits', () => {
  test('takes 30 g/h and replaces 80% of half the sweat rate times the heat factor', () => {
    expect(getFuel(MOTO_DAY).pits[0]).toMatchObject({
      previousRideId: '11T09:00',
      nextRideId: '11T10:45',
      time: '09:15',
      durationMin: 90,
      fluidMl: 870,
      sodiumMg: 696,
      carbsG: 45,
    });
  });

  test('takes at most 750 ml an hour', () => {
    expect(getFuel(MOTO_DAY, {sweatRateLph: 2}).pits[1]).toMatchObject({
      durationMin: 240,
      fluidMl: 3000,
    });
  });

  test('is packed in whole units of the rider’s products', () => {
    expect(describeItems(getFuel(MOTO_DAY).pits[0].items)).toEqual(['1 mix', '1 gel', '1 tablet']);
  });

  test('takes at most 1,200 mg of sodium an hour', () => {
    const {pits} = getFuel(MOTO_DAY, {sweatRateLph: 2, sweatSodiumMgPerL: 2000});

    expect(pits[1]).toMatchObject({durationMin: 240, sodiumMg: 4800});
  });

  test('spans a cancelled moto', () => {
    const {pits} = getFuel({...MOTO_DAY, '11T10:45': {...MOTO, status: 'cancelled'}});

    expect(pits).toMatchObject([{durationMin: 345}]);
  });

  test.each([
    ['a morning and an evening training ride', '11T18:00'],
    ['overlapping rides', '11T10:00'],
  ])('does not lie between %s', (_, start) => {
    expect(getFuel({'11T09:00': {}, [start]: {}}).pits).toEqual([]);
  });
});

test.each([
  ['two rides', {}, 4160],
  ['a ride and a completed one', {status: 'completed'}, 4160],
  ['a ride and a cancelled one', {status: 'cancelled'}, 2080],
  ['a ride and one without conditions', {tempC: null}, 2080],
])('the planned fluid of %s', (_, secondRide, expectedMl) => {
  const snapshot = createRideSnapshot({'11T09:00': {}, '11T15:00': secondRide});

  expect(sumPlannedIntake({snapshot, ...DAY}).fluidMl).toBe(expectedMl);
});

test('the planned intake of a moto day includes its pits', () => {
  const moto = {...MOTO, intensity: 5};
  const snapshot = createRideSnapshot({'11T09:00': moto, '11T10:45': moto});

  expect(sumPlannedIntake({snapshot, ...DAY})).toEqual({fluidMl: 348 + 870 + 348, carbsG: 45});
});
