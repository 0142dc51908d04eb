import {createNewDraft, createRepeatDraft, createResultDraft} from './rideDrafts';

// A Tuesday, in the local time zone.
const NOW = new Date('2027-06-15T12:20');
const SATURDAY_RIDE = {
  name: 'Creek beds',
  type: 'training',
  status: 'completed',
  dateTime: '2027-06-12T17:30:00+02:00',
  plannedMin: 150,
  intensity: 4,
  tempC: 26,
  humidityPct: 65,
  distanceKm: 38.4,
};

const matchLocalStart = start => expect.stringContaining(`${start}:00`);

test('a first ride starts tomorrow and has no conditions', () => {
  expect(createNewDraft({rides: [], now: NOW})).toEqual({
    name: null,
    type: 'training',
    priority: null,
    dateTime: matchLocalStart('2027-06-16T10:00'),
    plannedMin: 120,
    intensity: 3,
    tempC: null,
    humidityPct: null,
  });
});

test('a new ride is prefilled from the last ride, not from a later planned one', () => {
  const race = {
    ...SATURDAY_RIDE,
    status: 'planned',
    dateTime: '2027-09-05T08:00:00+02:00',
    tempC: 12,
    intensity: 5,
  };

  expect(createNewDraft({rides: [SATURDAY_RIDE, race], now: NOW})).toMatchObject({
    dateTime: matchLocalStart('2027-06-16T17:30'),
    plannedMin: 150,
    intensity: 4,
    tempC: 26,
    humidityPct: 65,
  });
});

test('a past draft starts on the last full hour that lets it end by now', () => {
  expect(createNewDraft({rides: [SATURDAY_RIDE], now: NOW, isPast: true}).dateTime).toEqual(
    matchLocalStart('2027-06-15T09:00'),
  );
});

test('a repeat copies the plan and not the result', () => {
  expect(createRepeatDraft(SATURDAY_RIDE, NOW)).toEqual({
    name: 'Creek beds',
    type: 'training',
    priority: null,
    serviceStopsMin: null,
    dateTime: matchLocalStart('2027-06-19T17:30'),
    plannedMin: 150,
    intensity: 4,
    tempC: 26,
    humidityPct: 65,
  });
});

test.each([
  ['2027-01-09', '2027-06-19'],
  ['2027-06-08', '2027-06-22'],
  ['2027-06-17', '2027-06-24'],
])('a ride on %s repeats on %s', (date, expected) => {
  const ride = {...SATURDAY_RIDE, dateTime: `${date}T17:30:00+01:00`};

  expect(createRepeatDraft(ride, NOW).dateTime).toEqual(matchLocalStart(`${expected}T17:30`));
});

test('a result draft holds no imported value', () => {
  const ride = {...SATURDAY_RIDE, stravaActivity: {distanceKm: 40, elevationM: 1120}};

  expect(createResultDraft(ride)).toMatchObject({distanceKm: 38.4, elevationM: null});
});
