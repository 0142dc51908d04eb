import {createSnapshot} from '../records/recordSnapshot';
import {calculateHeartRateIntensity, findHeartRateRide} from './heartRateIntensity';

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
  expect(findHeartRateRide({snapshot, type: 'training', today: '2027-06-20'})?.id).toBe(expectedId);
});
