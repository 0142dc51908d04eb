import {DAY_MS} from '../dates';
import {buildDeleteChange, buildUpdateChanges, chainChanges} from '../records/recordChanges';
import {getChangedFields} from '../records/recordFields';
import {calculateRidingSec} from '../tracks/pointTotals';
import {buildLinkMigrationChanges} from './linkMigration';
import {buildMatchChanges, buildTotalsChanges} from './matchChanges';
import {
  buildRecordingCreationChanges,
  buildRecordingDeletionChanges,
  createRecording,
  findRecordingRide,
  IMPORT_DAY_COUNT,
} from './recordings';

// No provider has a motorcycle type, so riders record as cycling or as a generic workout.
const RIDE_KINDS = ['cycling', 'generic'];
// The server counts the days by its own clock, so the oldest one may be incomplete.
const COMPLETE_LIST_MS = (IMPORT_DAY_COUNT - 1) * DAY_MS;

/** Returns the recordings of those `workouts` of Strava or Health that can be rides. */
export function convertWorkouts(provider, workouts) {
  return workouts
    .filter(({kind, isIndoor}) => RIDE_KINDS.includes(kind) && !isIndoor)
    .map(workout => {
      const elapsedSec = (Date.parse(workout.endTime) - Date.parse(workout.startTime)) / 1000;
      const ridingSec = calculateRidingSec({elapsedSec, movingSec: workout.durationMin * 60});
      const recording = createRecording({...workout, provider, durationMin: ridingSec / 60});
      return {...recording, polyline: workout.polyline};
    });
}

/** Follows edits at the provider, for the recordings that a ride holds. */
function buildRefreshChanges(snapshot, fetchedRecordings) {
  return fetchedRecordings.flatMap(fetchedRecording => {
    if (!findRecordingRide(snapshot, fetchedRecording.id)) {
      return [];
    }
    const storedRecording = snapshot.getRecord('recordings', fetchedRecording.id);
    const {polyline, date: _date, ...fields} = fetchedRecording;
    const isEdited = Object.keys(getChangedFields(storedRecording, fields)).length > 0;
    return isEdited || (polyline && !storedRecording.hasTrack)
      ? buildRecordingCreationChanges(fetchedRecording)
      : [];
  });
}

/** Deletes the Strava recordings that satisfy `isRemoved`. Their rides stay completed. */
function buildRemovalChanges(snapshot, isRemoved) {
  const [recordings, links] = ['recordings', 'activityLinks'].map(collection =>
    snapshot
      .listAll(collection)
      .filter(record => record.provider === 'strava' && isRemoved(record)),
  );
  const rides = new Set(recordings.map(({rideId}) => snapshot.getRecord('rides', rideId)));
  return chainChanges(snapshot, [
    () => recordings.flatMap(buildRecordingDeletionChanges),
    () => links.map(link => buildDeleteChange('activityLinks', link.id)),
    current => [...rides].filter(Boolean).flatMap(ride => buildTotalsChanges(current, ride)),
  ]);
}

export function buildStravaRemovalChanges(snapshot) {
  return chainChanges(snapshot, [
    () => buildRemovalChanges(snapshot, () => true),
    current =>
      current
        .listAll('rides')
        .flatMap(ride => buildUpdateChanges('rides', ride, {stravaActivity: null})),
  ]);
}

/**
 * Stores what `provider` lists for the last IMPORT_DAY_COUNT days. A recording that Strava no longer
 * lists was deleted there. One that Health does not list may be on the rider's other phone.
 */
export function buildProviderImportChanges({snapshot, provider, recordings, now}) {
  const listedIds = new Set(recordings.map(({id}) => id));
  const isDeleted = ({id, startTime}) =>
    !listedIds.has(id) && now.getTime() - Date.parse(startTime) < COMPLETE_LIST_MS;
  return chainChanges(snapshot, [
    buildLinkMigrationChanges,
    current => (provider === 'strava' ? buildRemovalChanges(current, isDeleted) : []),
    current => buildRefreshChanges(current, recordings),
    current => buildMatchChanges({snapshot: current, fetchedRecordings: recordings, now}),
  ]);
}
