import {buildRideUpdate} from './rideChanges';

const RACE = {
  id: 'race',
  name: 'Wolf Creek',
  raceOutcome: 'finished',
  position: 7,
  fieldSize: 48,
  distanceKm: 64,
};

const getChangedFields = fields => buildRideUpdate(RACE, fields)[0].fields;

test('text is trimmed, and blank text clears its field', () => {
  expect(getChangedFields({name: '  ', raceClass: ' Silver '})).toEqual({
    name: null,
    raceClass: 'Silver',
  });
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
