import {
  buildReadingChanges,
  calculateReadings,
  getRecentRange,
  getSampleRange,
} from '../../domain/connections/healthReadings';
import {toLocalDate} from '../../domain/dates';
import {buildProviderImportChanges, convertWorkouts} from '../../domain/recordings/providerChanges';
import {IMPORT_DAY_COUNT} from '../../domain/recordings/recordings';

// The system grants Health access to the app, so each account on a phone opts in separately.
const HEALTH_ENABLED_KEY = 'isHealthEnabled';

export function storeHealthEnabled(deviceStorage, isEnabled) {
  return deviceStorage.setItem(HEALTH_ENABLED_KEY, String(isEnabled));
}

async function saveWorkouts({account, saveRecords, signal}, provider, workouts) {
  const recordings = convertWorkouts(provider, workouts);
  // Another phone may have cancelled a ride or chosen its activity.
  await account.sync.requestSync();
  await saveRecords(snapshot =>
    signal.aborted
      ? []
      : buildProviderImportChanges({snapshot, provider, recordings, now: new Date()}),
  );
  return {fetchedRecordings: recordings, lastSyncAt: new Date().toISOString()};
}

/** Takes `{account, saveRecords, signal}` and resolves to `{fetchedRecordings, lastSyncAt}`. */
export async function importFromStrava(context) {
  const {account, signal} = context;
  const params = {query: {dayCount: IMPORT_DAY_COUNT}};
  const workouts = await account.api.get('/strava/activities', {params, signal});
  return saveWorkouts(context, 'strava', workouts);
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
  return {readings, ...(await saveWorkouts(context, 'health', workouts))};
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
