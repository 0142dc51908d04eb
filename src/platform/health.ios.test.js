import * as healthKit from '@kingstinct/react-native-healthkit';
import {health} from './health.ios';

// The constants and result shapes follow the library's type declarations and Swift serializers.
jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationRequestStatus: {unknown: 0, shouldRequest: 1, unnecessary: 2},
  CategoryValueSleepAnalysis: {asleepUnspecified: 1, asleepCore: 3, asleepDeep: 4, asleepREM: 5},
  WorkoutActivityType: {cycling: 13, other: 3000},
  getRequestStatusForAuthorization: jest.fn(),
  isHealthDataAvailable: jest.fn(),
  queryCategorySamples: jest.fn(async () => []),
  queryQuantitySamples: jest.fn(async () => []),
  queryStatisticsForQuantity: jest.fn(async () => ({sources: []})),
  queryWorkoutSamples: jest.fn(),
  requestAuthorization: jest.fn(async () => true),
}));

const RANGE = {startTime: '2027-06-01T00:00:00.000Z', endTime: '2027-06-15T18:00:00.000Z'};

const buildDates = (startTime, endTime) => ({
  startDate: new Date(`2027-06-15T${startTime}Z`),
  endDate: new Date(`2027-06-15T${endTime}Z`),
});

function setWorkout(overrides) {
  const workout = {
    uuid: 'workout-id',
    workoutActivityType: 13,
    ...buildDates('08:00', '10:30'),
    duration: {unit: 's', quantity: 7200},
    metadata: {},
    ...overrides,
  };
  const proxy = {toJSON: () => workout, dispose: jest.fn()};
  healthKit.queryWorkoutSamples.mockResolvedValue([proxy]);
  return proxy;
}

test('a device without HealthKit is unsupported', async () => {
  healthKit.isHealthDataAvailable.mockReturnValue(false);
  expect(await health.getAvailability()).toBe('unsupported');
});

test.each([
  [1, []],
  [2, ['sleep', 'restingHr', 'hrv', 'workouts']],
])('request status %d grants %j', async (status, expectedTypes) => {
  healthKit.getRequestStatusForAuthorization.mockResolvedValue(status);
  expect((await health.getAccess()).grantedTypes).toEqual(expectedTypes);
});

test('sleep excludes time in bed and time awake', async () => {
  healthKit.queryCategorySamples.mockResolvedValueOnce(
    [0, 1, 2, 3, 4, 5].map(value => ({value, ...buildDates(`0${value}:00`, '07:00')})),
  );
  const {sleep} = await health.readSamples(RANGE);
  expect(sleep.map(({startTime}) => startTime.slice(11, 16))).toEqual([
    '01:00',
    '03:00',
    '04:00',
    '05:00',
  ]);
});

test('a resting heart rate sample is dated at its midpoint', async () => {
  const sample = {quantity: 52, unit: 'count/min', ...buildDates('00:00', '14:00')};
  healthKit.queryQuantitySamples.mockResolvedValueOnce([sample]);
  const {restingHr} = await health.readSamples(RANGE);
  expect(restingHr).toEqual([{time: '2027-06-15T07:00:00.000Z', value: 52}]);
});

test('a workout is converted to the units of a ride', async () => {
  setWorkout({
    totalDistance: {unit: 'meters', quantity: 38_400},
    metadata: {HKElevationAscended: {unit: 'm', quantity: 1120}, HKIndoorWorkout: false},
  });
  const averageQuantity = {unit: 'count/min', quantity: 152};
  healthKit.queryStatisticsForQuantity.mockResolvedValueOnce({averageQuantity, sources: []});
  expect(await health.readWorkouts(RANGE)).toEqual([
    {
      externalId: 'workout-id',
      kind: 'cycling',
      isIndoor: false,
      startTime: '2027-06-15T08:00:00.000Z',
      endTime: '2027-06-15T10:30:00.000Z',
      durationMin: 120,
      distanceKm: 38.4,
      elevationM: 1120,
      avgHr: 152,
    },
  ]);
});

test.each([
  [{workoutActivityType: 3000}, [{kind: 'generic', distanceKm: undefined, avgHr: undefined}]],
  [{metadata: {HKIndoorWorkout: true}}, [{isIndoor: true}]],
  [{workoutActivityType: 37}, []],
])('a workout with %j reads as %j', async (overrides, expectedWorkouts) => {
  setWorkout(overrides);
  expect(await health.readWorkouts(RANGE)).toMatchObject(expectedWorkouts);
});

test('native workout objects are released', async () => {
  const proxy = setWorkout();
  await health.readWorkouts(RANGE);
  expect(proxy.dispose).toHaveBeenCalledTimes(1);
});

test('every queried type is requested, since HealthKit crashes otherwise', async () => {
  setWorkout();
  await health.requestAccess();
  await health.readSamples(RANGE);
  await health.readWorkouts(RANGE);
  const queriedTypes = [
    healthKit.queryCategorySamples,
    healthKit.queryQuantitySamples,
    healthKit.queryStatisticsForQuantity,
  ].flatMap(query => query.mock.calls.map(([identifier]) => identifier));
  expect(healthKit.requestAuthorization).toHaveBeenCalledWith({
    toRead: expect.arrayContaining([...queriedTypes, 'HKWorkoutTypeIdentifier']),
  });
});
