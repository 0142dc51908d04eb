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
  ['tertiary', 1, 'taper'],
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

test('a race that the rider did not start needs no recovery', () => {
  const race = buildRace(-1, {status: 'completed', raceOutcome: 'dns'});
  expect(getDayTypeAt('07:00', [race])).toBe('open');
});

test('every recovery day of the plan follows a race', () => {
  const session = buildSession(0, {...REST_DAY, restRecommendation: 'race_recovery'});
  expect(getDayTypeAt('07:00', [session])).toBe('after_race');
});

test('a ride takes the place of a rest day', () => {
  expect(getDayTypeAt('07:00', [buildSession(0, REST_DAY), buildRide(0)])).toBe('open');
});
