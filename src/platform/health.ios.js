import {
  AuthorizationRequestStatus,
  CategoryValueSleepAnalysis,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryCategorySamples,
  queryQuantitySamples,
  queryStatisticsForQuantity,
  queryWorkoutSamples,
  requestAuthorization,
  WorkoutActivityType,
} from '@kingstinct/react-native-healthkit';
import {Linking} from 'react-native';
import {HEALTH_DATA_TYPES} from '../domain/connections/healthReadings';

const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis';
const RESTING_HEART_RATE = 'HKQuantityTypeIdentifierRestingHeartRate';
const HEART_RATE_VARIABILITY = 'HKQuantityTypeIdentifierHeartRateVariabilitySDNN';
const HEART_RATE = 'HKQuantityTypeIdentifierHeartRate';
const PERMISSIONS = {
  toRead: [
    SLEEP,
    RESTING_HEART_RATE,
    HEART_RATE_VARIABILITY,
    HEART_RATE,
    'HKQuantityTypeIdentifierDistanceCycling',
    'HKWorkoutTypeIdentifier',
  ],
};
const ASLEEP_VALUES = [
  CategoryValueSleepAnalysis.asleepUnspecified,
  CategoryValueSleepAnalysis.asleepCore,
  CategoryValueSleepAnalysis.asleepDeep,
  CategoryValueSleepAnalysis.asleepREM,
];
const WORKOUT_KINDS = {
  [WorkoutActivityType.cycling]: 'cycling',
  [WorkoutActivityType.other]: 'generic',
};
const NO_LIMIT = 0;

function createQueryOptions({startTime, endTime}) {
  const date = {startDate: new Date(startTime), endDate: new Date(endTime)};
  return {limit: NO_LIMIT, filter: {date}};
}

function toInterval({startDate, endDate}) {
  return {startTime: startDate.toISOString(), endTime: endDate.toISOString()};
}

async function readQuantities(identifier, unit, range) {
  const samples = await queryQuantitySamples(identifier, {...createQueryOptions(range), unit});
  // A resting heart rate sample spans its day and can start just before it, so use the midpoint.
  return samples.map(({startDate, endDate, quantity}) => ({
    time: new Date((startDate.getTime() + endDate.getTime()) / 2).toISOString(),
    value: quantity,
  }));
}

/** Queries by time, because a workout that another app saved has no heart rate samples attached. */
async function readAverageHeartRate({startDate, endDate}) {
  const options = {filter: {date: {startDate, endDate}}, unit: 'count/min'};
  const statistics = await queryStatisticsForQuantity(HEART_RATE, ['discreteAverage'], options);
  return statistics.averageQuantity?.quantity;
}

/** The library reports lengths in metres and durations in seconds. */
async function readRecording(workout) {
  const {uuid, workoutActivityType, duration, totalDistance, metadata} = workout;
  return {
    externalId: uuid,
    kind: WORKOUT_KINDS[workoutActivityType],
    isIndoor: Boolean(metadata.HKIndoorWorkout),
    ...toInterval(workout),
    durationMin: duration.quantity / 60,
    distanceKm: totalDistance && totalDistance.quantity / 1000,
    elevationM: metadata.HKElevationAscended?.quantity,
    avgHr: await readAverageHeartRate(workout),
  };
}

export const health = {
  name: 'apple_health',
  hrvMethod: 'sdnn',
  getAvailability: async () => (isHealthDataAvailable() ? 'available' : 'unsupported'),
  requestAccess: () => requestAuthorization(PERMISSIONS),
  openSettings: () => Linking.openURL('x-apple-health://'),

  /** HealthKit hides a refusal: once the rider has answered, a refused type reads as empty. */
  async getAccess() {
    const status = await getRequestStatusForAuthorization(PERMISSIONS);
    const hasAnswered = status === AuthorizationRequestStatus.unnecessary;
    return {grantedTypes: hasAnswered ? HEALTH_DATA_TYPES : [], isFullyGranted: hasAnswered};
  },

  async readSamples(range) {
    const [sleepSamples, restingHr, hrv] = await Promise.all([
      queryCategorySamples(SLEEP, createQueryOptions(range)),
      readQuantities(RESTING_HEART_RATE, 'count/min', range),
      readQuantities(HEART_RATE_VARIABILITY, 'ms', range),
    ]);
    const sleep = sleepSamples.filter(({value}) => ASLEEP_VALUES.includes(value)).map(toInterval);
    return {sleep, restingHr, hrv};
  },

  async readWorkouts(range) {
    const proxies = await queryWorkoutSamples(createQueryOptions(range));
    const workouts = proxies.map(proxy => proxy.toJSON());
    proxies.forEach(proxy => proxy.dispose());
    return Promise.all(
      workouts.filter(workout => workout.workoutActivityType in WORKOUT_KINDS).map(readRecording),
    );
  },
};
