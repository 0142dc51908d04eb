import {Linking} from 'react-native';
import * as healthConnect from 'react-native-health-connect';
import {health} from './health.android';

// The constants and result shapes follow the library's type declarations and Kotlin serializers.
jest.mock('react-native-health-connect', () => ({
  ExerciseType: {OTHER_WORKOUT: 0, BIKING: 8},
  SdkAvailabilityStatus: {
    SDK_UNAVAILABLE: 1,
    SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED: 2,
    SDK_AVAILABLE: 3,
  },
  SleepStageType: {AWAKE: 1, OUT_OF_BED: 3},
  aggregateRecord: jest.fn(),
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(async () => true),
  readRecords: jest.fn(),
}));

const buildInterval = (startTime, endTime) => ({
  startTime: `2027-06-15T${startTime}:00Z`,
  endTime: `2027-06-15T${endTime}:00Z`,
});

const RANGE = buildInterval('00:00', '18:00');
const SESSION = {
  ...buildInterval('08:00', '09:30'),
  exerciseType: 0,
  title: 'Motocross',
  metadata: {id: 'session-id', dataOrigin: 'com.example.watch'},
};

/** Grants the record types in `data`, and serves their records one per page. */
function setGrantedData(data) {
  const getData = recordType => {
    if (!(recordType in data)) {
      throw new Error(`Caller lacks the permission to read ${recordType}`);
    }
    return data[recordType];
  };
  healthConnect.getGrantedPermissions.mockResolvedValue(
    Object.keys(data).map(recordType => ({accessType: 'read', recordType})),
  );
  healthConnect.aggregateRecord.mockImplementation(async ({recordType}) => getData(recordType));
  healthConnect.readRecords.mockImplementation(async (recordType, {pageToken = '0'}) => {
    const records = getData(recordType).slice(Number(pageToken));
    const nextPageToken = records.length > 1 ? String(Number(pageToken) + 1) : undefined;
    return {records: records.slice(0, 1), pageToken: nextPageToken};
  });
}

test.each([
  [1, 'unsupported'],
  [2, 'not_installed'],
  [3, 'available'],
])('SDK status %d is %s', async (status, expectedAvailability) => {
  healthConnect.getSdkStatus.mockResolvedValue(status);
  expect(await health.getAvailability()).toBe(expectedAvailability);
});

test('the store page opens while Health Connect is not installed', async () => {
  healthConnect.getSdkStatus.mockResolvedValue(2);
  await health.openSettings();
  expect(Linking.openURL).toHaveBeenCalledWith(
    'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata',
  );
});

test('a partial grant lists the granted types', async () => {
  setGrantedData({SleepSession: [], HeartRate: {}});
  expect(await health.getAccess()).toEqual({grantedTypes: ['sleep'], isFullyGranted: false});
});

test('every page of a granted type is read, and no refused type', async () => {
  const time = RANGE.startTime;
  setGrantedData({
    RestingHeartRate: [52, 54, 51].map(beatsPerMinute => ({time, beatsPerMinute})),
    HeartRateVariabilityRmssd: [{time, heartRateVariabilityMillis: 68}],
  });
  expect(await health.readSamples(RANGE)).toEqual({
    sleep: [],
    restingHr: [52, 54, 51].map(value => ({time, value})),
    hrv: [{time, value: 68}],
  });
});

test('sleep excludes the awake stages', async () => {
  const stages = [0, 1, 2, 3, 4, 5, 6, 7].map(stage => ({
    stage,
    ...buildInterval(`0${stage}:00`, `0${stage + 1}:00`),
  }));
  setGrantedData({SleepSession: [{...buildInterval('00:00', '08:00'), stages}]});
  const {sleep} = await health.readSamples(RANGE);
  expect(sleep.map(({startTime}) => startTime.slice(11, 13))).toEqual([
    '00',
    '02',
    '04',
    '05',
    '06',
  ]);
});

test('a sleep session without stages counts whole', async () => {
  setGrantedData({SleepSession: [{...buildInterval('00:00', '07:00'), stages: []}]});
  expect((await health.readSamples(RANGE)).sleep).toEqual([buildInterval('00:00', '07:00')]);
});

test('a session takes its totals from the aggregates', async () => {
  setGrantedData({
    ExerciseSession: [SESSION],
    Distance: {DISTANCE: {inKilometers: 21.5}},
    ElevationGained: {ELEVATION_GAINED_TOTAL: {inMeters: 340}},
    HeartRate: {BPM_AVG: 171},
  });
  expect(await health.readWorkouts(RANGE)).toEqual([
    {
      ...buildInterval('08:00', '09:30'),
      externalId: 'session-id',
      name: 'Motocross',
      kind: 'generic',
      isIndoor: false,
      durationMin: 90,
      distanceKm: 21.5,
      elevationM: 340,
      avgHr: 171,
    },
  ]);
});

test('a refused or empty aggregate gives no value', async () => {
  setGrantedData({ExerciseSession: [SESSION], HeartRate: {BPM_AVG: 0}});
  const workouts = await health.readWorkouts(RANGE);
  expect(workouts).toMatchObject([{distanceKm: undefined, avgHr: undefined}]);
});

test('stationary biking and running are omitted', async () => {
  setGrantedData({ExerciseSession: [8, 9, 56].map(exerciseType => ({...SESSION, exerciseType}))});
  expect(await health.readWorkouts(RANGE)).toMatchObject([{kind: 'cycling'}]);
});
