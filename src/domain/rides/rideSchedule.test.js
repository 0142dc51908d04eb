import {findNextRide, isAwaitingResult, partitionRides} from './rideSchedule';

const NOW = new Date('2027-06-15T12:00:00+02:00');

function buildRide(start, overrides) {
  return {dateTime: `2027-06-${start}:00+02:00`, status: 'planned', plannedMin: 120, ...overrides};
}

test('rides split into the next, the upcoming in order and the past in reverse', () => {
  const [oldest, latest, next, following, last] = [
    '02T10:00',
    '12T10:00',
    '17T11:00',
    '17T13:30',
    '20T10:00',
  ].map(start => buildRide(start));

  expect(partitionRides([last, oldest, following, next, latest], NOW)).toEqual({
    nextRide: next,
    upcomingRides: [following, last],
    pastRides: [latest, oldest],
  });
});

test('a ride in progress is still the next ride', () => {
  const ride = buildRide('15T10:01');

  expect(findNextRide([ride], NOW)).toBe(ride);
});

test.each([
  {status: 'cancelled'},
  {status: 'completed'},
  {groupRideId: 'a', attendance: 'not_going'},
])('%j is never the next ride', overrides => {
  expect(findNextRide([buildRide('17T10:00', overrides)], NOW)).toBeUndefined();
});

test('a ride awaits its result from its planned end', () => {
  expect(isAwaitingResult(buildRide('15T10:00'), NOW)).toBe(true);
});

test('the planned end is an instant, whatever the UTC offset', () => {
  const ride = buildRide('15T09:00', {dateTime: '2027-06-15T09:00:00-07:00'});

  expect(isAwaitingResult(ride, NOW)).toBe(false);
});

test.each([{status: 'cancelled'}, {groupRideId: 'a'}])('%j awaits no result', overrides => {
  expect(isAwaitingResult(buildRide('12T10:00', overrides), NOW)).toBe(false);
});
