import {buildStravaRemovalChanges} from '../../domain/connections/activityChanges';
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

/** Imports from Strava if it is connected, and resolves to the state that replaces `previous`. */
export async function importFromStrava(context) {
  const {account, saveRecords, isEntitled, previous, signal} = context;
  const connection = await account.api.get('/strava/connection', {signal});
  if (connection.status === 'off' && previous && previous.status !== 'off') {
    // The server has removed Strava's values from its copy, but not from unsent changes.
    await saveRecords(buildStravaRemovalChanges);
  }
  if (connection.status !== 'connected' || !isEntitled) {
    return connection;
  }
  try {
    const params = {query: {dayCount: IMPORT_DAY_COUNT}};
    const activities = await account.api.get('/strava/activities', {params, signal});
    const recordings = activities.map(activity => ({provider: 'strava', ...activity}));
    return {...connection, ...(await saveRecordings(context, recordings))};
  } catch (error) {
    return error.code === 'strava_expired'
      ? {...connection, status: 'expired'}
      : {...previous, ...connection, errorCode: error.code ?? 'unknown'};
  }
}

async function saveHealthData(context) {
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

/** Imports from Health if it is connected, and resolves to the state that replaces `previous`. */
export async function importFromHealth(context) {
  const {account, health, isEntitled, previous} = context;
  const availability = await health.getAvailability();
  if (availability !== 'available') {
    return {status: availability};
  }
  if ((await account.deviceStorage.getItem(HEALTH_ENABLED_KEY)) !== 'true') {
    return {status: 'off'};
  }
  const access = await health.getAccess();
  if (access.grantedTypes.length === 0) {
    return {status: 'denied', lastSyncAt: previous?.lastSyncAt};
  }
  const connection = {...previous, ...access, status: 'connected', errorCode: null};
  try {
    return isEntitled ? {...connection, ...(await saveHealthData(context))} : connection;
  } catch (error) {
    const errorCode = error.code === 'storage_failed' ? error.code : 'health_read_failed';
    return {...connection, errorCode};
  }
}
