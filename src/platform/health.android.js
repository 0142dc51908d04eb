import {Linking} from 'react-native';
import {
  aggregateRecord,
  ExerciseType,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
  SleepStageType,
} from 'react-native-health-connect';

const STORE_URL =
  'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';
const RECORD_TYPES = {
  sleep: 'SleepSession',
  restingHr: 'RestingHeartRate',
  hrv: 'HeartRateVariabilityRmssd',
  workouts: 'ExerciseSession',
};
const AGGREGATE_RECORD_TYPES = ['Distance', 'ElevationGained', 'HeartRate'];
const ALL_RECORD_TYPES = [...Object.values(RECORD_TYPES), ...AGGREGATE_RECORD_TYPES];
const AVAILABILITY_BY_STATUS = {
  [SdkAvailabilityStatus.SDK_UNAVAILABLE]: 'unsupported',
  [SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED]: 'not_installed',
  [SdkAvailabilityStatus.SDK_AVAILABLE]: 'available',
};
// Health Connect defines this stage, but the library has no constant for it.
const AWAKE_IN_BED_STAGE = 7;
const AWAKE_STAGES = [SleepStageType.AWAKE, SleepStageType.OUT_OF_BED, AWAKE_IN_BED_STAGE];
const WORKOUT_KINDS = {[ExerciseType.BIKING]: 'cycling', [ExerciseType.OTHER_WORKOUT]: 'generic'};

async function getAvailability() {
  return AVAILABILITY_BY_STATUS[await getSdkStatus()];
}

/** Reading a record type that is not in this list throws. */
async function listGrantedRecordTypes() {
  await initialize();
  const permissions = await getGrantedPermissions();
  return permissions
    .filter(({accessType}) => accessType === 'read')
    .map(({recordType}) => recordType);
}

function createTimeRangeFilter({startTime, endTime}) {
  return {operator: 'between', startTime, endTime};
}

async function readAllRecords(recordType, range, grantedRecordTypes) {
  if (!grantedRecordTypes.includes(recordType)) {
    return [];
  }
  const timeRangeFilter = createTimeRangeFilter(range);
  let page = await readRecords(recordType, {timeRangeFilter});
  const records = [...page.records];
  while (page.pageToken) {
    page = await readRecords(recordType, {timeRangeFilter, pageToken: page.pageToken});
    records.push(...page.records);
  }
  return records;
}

function listAsleepIntervals(session) {
  const intervals = session.stages?.length
    ? session.stages.filter(({stage}) => !AWAKE_STAGES.includes(stage))
    : [session];
  return intervals.map(({startTime, endTime}) => ({startTime, endTime}));
}

async function readRecording(session, grantedRecordTypes) {
  const {metadata, exerciseType, title, startTime, endTime} = session;
  const timeRangeFilter = createTimeRangeFilter(session);
  const readAggregate = recordType => {
    // A step counter also writes distance, so only heart rate may come from another app.
    const dataOriginFilter = recordType === 'HeartRate' ? [] : [metadata.dataOrigin];
    return grantedRecordTypes.includes(recordType)
      ? aggregateRecord({recordType, timeRangeFilter, dataOriginFilter})
      : null;
  };
  const [distance, elevation, heartRate] = await Promise.all(
    AGGREGATE_RECORD_TYPES.map(readAggregate),
  );
  return {
    externalId: metadata.id,
    kind: WORKOUT_KINDS[exerciseType],
    isIndoor: false,
    name: title,
    startTime,
    endTime,
    durationMin: (Date.parse(endTime) - Date.parse(startTime)) / 60_000,
    // The library reports an aggregate without samples as 0.
    distanceKm: distance?.DISTANCE.inKilometers || undefined,
    elevationM: elevation?.ELEVATION_GAINED_TOTAL.inMeters || undefined,
    avgHr: heartRate?.BPM_AVG || undefined,
  };
}

export const health = {
  name: 'health_connect',
  hrvMethod: 'rmssd',
  getAvailability,

  async requestAccess() {
    await initialize();
    await requestPermission(ALL_RECORD_TYPES.map(recordType => ({accessType: 'read', recordType})));
  },

  /** Opens the store page while Health Connect is missing or outdated. */
  async openSettings() {
    const isInstalled = (await getAvailability()) === 'available';
    return isInstalled ? openHealthConnectSettings() : Linking.openURL(STORE_URL);
  },

  async getAccess() {
    const grantedRecordTypes = await listGrantedRecordTypes();
    const isGranted = recordType => grantedRecordTypes.includes(recordType);
    return {
      grantedTypes: Object.keys(RECORD_TYPES).filter(type => isGranted(RECORD_TYPES[type])),
      isFullyGranted: ALL_RECORD_TYPES.every(isGranted),
    };
  },

  async readSamples(range) {
    const grantedRecordTypes = await listGrantedRecordTypes();
    const [sleep, restingHr, hrv] = await Promise.all(
      ['sleep', 'restingHr', 'hrv'].map(type =>
        readAllRecords(RECORD_TYPES[type], range, grantedRecordTypes),
      ),
    );
    return {
      sleep: sleep.flatMap(listAsleepIntervals),
      restingHr: restingHr.map(record => ({time: record.time, value: record.beatsPerMinute})),
      hrv: hrv.map(record => ({time: record.time, value: record.heartRateVariabilityMillis})),
    };
  },

  async readWorkouts(range) {
    const grantedRecordTypes = await listGrantedRecordTypes();
    const sessions = await readAllRecords(RECORD_TYPES.workouts, range, grantedRecordTypes);
    return Promise.all(
      sessions
        .filter(session => session.exerciseType in WORKOUT_KINDS)
        .map(session => readRecording(session, grantedRecordTypes)),
    );
  },
};
