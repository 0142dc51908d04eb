import {createRideSnapshot} from '../../../test/fuelRecords';
import {getDayFuel} from './dayFuel';

const MOTO = {type: 'race', plannedMin: 15, tempC: 35};
const MOTO_DAY = {'11T09:00': MOTO, '11T10:45': MOTO, '11T15:00': MOTO};

const getFuel = (ridesByStart, profile) =>
  getDayFuel({
    snapshot: createRideSnapshot(ridesByStart, {weightKg: 80, ...profile}),
    date: '2027-07-11',
  });

test('a day without rides has nothing to take', () => {
  expect(getFuel({'12T09:00': MOTO})).toEqual({before: null, pits: [], after: null});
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
    expect(getFuel(MOTO_DAY).pits[0]).toEqual({
      previousRideId: '11T09:00',
      nextRideId: '11T10:45',
      time: '09:15',
      durationMin: 90,
      fluidMl: 870,
      carbsG: 45,
    });
  });

  test('takes at most 750 ml an hour', () => {
    expect(getFuel(MOTO_DAY, {sweatRateLph: 2}).pits[1]).toMatchObject({
      durationMin: 240,
      fluidMl: 3000,
    });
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
