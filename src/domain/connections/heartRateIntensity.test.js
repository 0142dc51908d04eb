import {createSnapshot} from '../records/recordSnapshot';
import {calculateHeartRateIntensity, findRecentHeartRate} from './heartRateIntensity';

/** Evaluates `rideFields` on 20 June after training rides at 150 bpm, which is intensity 4. */
function findHeartRate(overridesByDay, rideFields) {
  const snapshot = createSnapshot(
    Object.entries(overridesByDay).map(([day, overrides]) => ({
      collection: 'rides',
      id: day,
      fields: {
        dateTime: `2027-06-${day}T10:00:00+02:00`,
        type: 'training',
        status: 'completed',
        healthActivity: {externalId: day, avgHr: 150},
        ...overrides,
      },
    })),
  );
  const ride = {
    dateTime: '2027-06-22T10:00:00+02:00',
    type: 'training',
    intensity: 5,
    ...rideFields,
  };
  return findRecentHeartRate({snapshot, ride, age: 40, today: '2027-06-20'});
}

test.each([
  [107, 1],
  [108, 2],
  [125, 2],
  [126, 3],
  [143, 3],
  [144, 4],
  [161, 4],
  [162, 5],
  [200, 5],
])('%d bpm at age 40 is intensity %d', (avgHr, expectedIntensity) => {
  expect(calculateHeartRateIntensity(avgHr, 40)).toBe(expectedIntensity);
});

test.each([
  ['the latest ride is used', {10: {}, 12: {}}, '12'],
  ['a ride of the same type is preferred', {10: {}, 12: {type: 'race'}}, '10'],
  ['another type is the fallback', {12: {type: 'race'}}, '12'],
  ['a ride 14 days ago counts', {'06': {}}, '06'],
  ['a ride 15 days ago does not count', {'05': {}}, undefined],
  [
    'a heart rate that was not imported does not count',
    {12: {healthActivity: null, avgHr: 150}},
    undefined,
  ],
  ['a cancelled ride does not count', {12: {status: 'cancelled'}}, undefined],
])('%s', (_, overridesByDay, expectedId) => {
  expect(findHeartRate(overridesByDay)?.sourceRide.id).toBe(expectedId);
});

test.each([
  ['applies to a ride in 14 days', {dateTime: '2027-07-04T10:00:00+02:00'}, 4],
  ['does not apply to a ride in 15 days', {dateTime: '2027-07-05T10:00:00+02:00'}, undefined],
  ['does not apply to an earlier ride', {dateTime: '2027-06-11T10:00:00+02:00'}, undefined],
  ['does not lower the intensity of a race', {type: 'race'}, undefined],
  ['raises the intensity of a race', {type: 'race', intensity: 3}, 4],
])('the heart rate of a training ride %s', (_, rideFields, expectedIntensity) => {
  expect(findHeartRate({12: {}}, rideFields)?.intensity).toBe(expectedIntensity);
});

test('the heart rate of a race can lower the intensity of the next race', () => {
  expect(findHeartRate({12: {type: 'race'}}, {type: 'race'}).intensity).toBe(4);
});
