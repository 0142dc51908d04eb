import {buildImportChanges} from '../../domain/connections/activityMatching';
import {
  buildReadingChanges,
  calculateReadings,
  getRecentRange,
  getSampleRange,
} from '../../domain/connections/healthReadings';
import {IMPORT_DAY_COUNT, isRideRecording} from '../../domain/connections/recordings';
import {toLocalDate} from '../../domain/dates';

// The system grants Health access to the app, so each account on a phone opts in separately.
const HEALTH_ENABLED_KEY = 'isHealthEnabled';

export function storeHealthEnabled(deviceStorage, isEnabled) {
  return deviceStorage.setItem(HEALTH_ENABLED_KEY, String(isEnabled));
}

async function saveRecordings({account, saveRecords, signal}, recordings) {
  // Another phone may have cancelled a ride or chosen its activity.
  await account.sync.requestSync();
  await saveRecords(snapshot =>
    signal.aborted ? [] : buildImportChanges({snapshot, recordings, now: new Date()}),
  );
  return {recordings: recordings.filter(isRideRecording), lastSyncAt: new Date().toISOString()};
}

/** Takes `{account, saveRecords, signal}` and resolves to `{recordings, lastSyncAt}`. */
export async function importFromStrava(context) {
  const {account, signal} = context;
  const params = {query: {dayCount: IMPORT_DAY_COUNT}};
  const activities = await account.api.get('/strava/activities', {params, signal});
  const recordings = activities.map(activity => ({provider: 'strava', ...activity}));
  return saveRecordings(context, recordings);
}

/** Also takes `health`, and also resolves to `readings`. */
export async function importFromHealth(context) {
  const {health, saveRecords, signal} = context;
  const now = new Date();
  const today = toLocalDate(now);
  const readings = calculateReadings(await health.readSamples(getSampleRange(now)), today);
  await saveRecords(snapshot =>
    signal.aborted
      ? []
      : buildReadingChanges({snapshot, readings, hrvMethod: health.hrvMethod, today}),
  );
  const workouts = await health.readWorkouts(getRecentRange(now, IMPORT_DAY_COUNT));
  const recordings = workouts.map(workout => ({provider: 'health', ...workout}));
  return {readings, ...(await saveRecordings(context, recordings))};
}

export async function readHealthConnection({deviceStorage, health}) {
  const availability = await health.getAvailability();
  if (availability !== 'available') {
    return {status: availability};
  }
  if ((await deviceStorage.getItem(HEALTH_ENABLED_KEY)) !== 'true') {
    return {status: 'off'};
  }
  const access = await health.getAccess();
  return access.grantedTypes.length > 0 ? {...access, status: 'connected'} : {status: 'denied'};
}
