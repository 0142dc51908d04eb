import {buildRideCreationChanges, buildRideUpdateChanges} from './rideChanges';

const RACE = {
  id: 'race',
  name: 'Wolf Creek',
  raceOutcome: 'finished',
  position: 7,
  fieldSize: 48,
  distanceKm: 64,
};

const getChangedFields = fields => buildRideUpdateChanges(RACE, fields)[0].fields;

test('text is trimmed', () => {
  expect(getChangedFields({raceClass: ' Silver '})).toEqual({raceClass: 'Silver'});
});

test('blank text clears its field', () => {
  expect(getChangedFields({name: '  '})).toEqual({name: null});
});

test('a DNF clears the position', () => {
  expect(getChangedFields({raceOutcome: 'dnf'})).toEqual({raceOutcome: 'dnf', position: null});
});

test('a DNS clears the measurements too', () => {
  expect(getChangedFields({raceOutcome: 'dns'})).toEqual({
    raceOutcome: 'dns',
    position: null,
    distanceKm: null,
  });
});

test('a weekly ride is copied up to its end date, without the forecast', () => {
  const fields = {dateTime: '2027-06-17T17:30:00+02:00', tempC: 24, repeatUntil: '2027-07-07'};
  const changes = buildRideCreationChanges('ride', fields);
  expect(changes.map(({id, fields: ride}) => [id, ride.dateTime.slice(0, 16), ride.tempC])).toEqual(
    [
      ['ride', '2027-06-17T17:30', 24],
      ['ride-1', '2027-06-24T17:30', undefined],
      ['ride-2', '2027-07-01T17:30', undefined],
    ],
  );
});
