import {createProfileRecord} from '../../../dev/history/sampleProfile';
import {buildRide} from '../../../test/rideRecords';
import {buildRace, buildSession, getOffsetDate, REST_DAY} from '../../../test/trainingRecords';
import {createSnapshot} from '../records/recordSnapshot';
import {getDayType} from './dayType';

function getDayTypeAt(time, records) {
  const snapshot = createSnapshot([createProfileRecord(), ...records]);
  return getDayType({snapshot, now: new Date(`${getOffsetDate(0)}T${time}`)});
}

test.each([
  [undefined, 7, 'taper'],
  [undefined, 8, 'open'],
  ['secondary', 3, 'taper'],
  ['secondary', 4, 'open'],
  ['tertiary', 1, 'race_eve'],
  ['tertiary', 2, 'open'],
])('with a race of priority %s in %d days, the day is %s', (priority, dayOffset, expected) => {
  expect(getDayTypeAt('07:00', [buildRace(dayOffset, {priority})])).toBe(expected);
});

test.each([
  ['11:00', 'race'],
  ['12:00', 'after_race'],
])('with a race from 10:00 to 12:00, the day at %s is %s', (time, expected) => {
  expect(getDayTypeAt(time, [buildRace(0)])).toBe(expected);
});

test('a workout on the day before a training race is kept short', () => {
  expect(getDayTypeAt('07:00', [buildSession(0), buildRace(1, {priority: 'tertiary'})])).toBe(
    'taper',
  );
});

test('the time between two stages prepares for the second', () => {
  expect(getDayTypeAt('15:00', [buildRace(0), buildRace(1)])).toBe('race_eve');
});

test('a race that runs past midnight is still a race', () => {
  expect(getDayTypeAt('01:00', [buildRace(-1, {plannedMin: 1440})])).toBe('race');
});

test('a race that the rider did not start needs no recovery', () => {
  const race = buildRace(-1, {status: 'completed', raceOutcome: 'dns'});
  expect(getDayTypeAt('07:00', [race])).toBe('open');
});

test.each([
  ['a race of 239 minutes', 1, 239, 1],
  ['a race of four hours', 2, 240, 1],
  ['three race days', 3, 15, 3],
  ['seven race days', 5, 360, 7],
])('without a plan, %s is followed by %d rest days', (_, restDayCount, durationMin, dayCount) => {
  const buildRaces = daysAgo =>
    Array.from({length: dayCount}, (_race, index) =>
      buildRace(-daysAgo - index, {status: 'completed', durationMin}),
    );
  expect(getDayTypeAt('07:00', buildRaces(restDayCount))).toBe('after_race');
  expect(getDayTypeAt('07:00', buildRaces(restDayCount + 1))).toBe('open');
});

test('every recovery day of the plan follows a race', () => {
  const session = buildSession(0, {...REST_DAY, restRecommendation: 'race_recovery'});
  expect(getDayTypeAt('07:00', [session])).toBe('after_race');
});

test('a ride replaces a rest day', () => {
  expect(getDayTypeAt('07:00', [buildSession(0, REST_DAY), buildRide(0)])).toBe('open');
});
