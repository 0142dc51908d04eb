import {createRideSnapshot} from '../../../test/fuelRecords';
import {getCrampHistory} from './crampHistory';

const CRAMPED = {status: 'completed', durationMin: 200, didCramp: true};

/** The history for a 200-minute ride, from two similar rides and one with `fields`. */
function getHistory(fields) {
  const snapshot = createRideSnapshot({
    '01T09:00': {...CRAMPED, crampOnsetMin: 120},
    '02T09:00': {...CRAMPED, didCramp: false},
    '03T09:00': {...CRAMPED, ...fields},
  });
  return getCrampHistory({snapshot, ride: {plannedMin: 200}, today: '2027-07-11'});
}

test('three similar rides give the count of cramps and their mean onset', () => {
  expect(getHistory({crampOnsetMin: 180})).toEqual({
    rideCount: 3,
    crampCount: 2,
    meanOnsetMin: 150,
  });
});

test('a cramp without an onset counts, but not in the mean', () => {
  expect(getHistory()).toEqual({rideCount: 3, crampCount: 2, meanOnsetMin: 120});
});

test.each([
  ['35% shorter', {durationMin: 130}],
  ['35% longer', {durationMin: 270}],
  ['of 365 days ago', {dateTime: '2026-07-11T09:00:00+02:00'}],
])('a ride %s is similar', (_, fields) => {
  expect(getHistory(fields).rideCount).toBe(3);
});

test.each([
  ['over 35% shorter', {durationMin: 129}],
  ['over 35% longer', {durationMin: 271}],
  ['of 366 days ago', {dateTime: '2026-07-10T09:00:00+02:00'}],
  ['without a cramp answer', {didCramp: null}],
])('a ride %s leaves too few for a history', (_, fields) => {
  expect(getHistory(fields)).toBeNull();
});
