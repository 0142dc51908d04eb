// The rider's own decisions about recordings.
import {MINUTE_MS, toOffsetDateTime} from '../dates';
import fieldBounds from '../fieldBounds.json';
import {
  buildCreateChange,
  buildDeleteChange,
  buildUpdateChanges,
  chainChanges,
  markAutomatic,
} from '../records/recordChanges';
import {buildRideUpdateChanges} from '../rides/rideChanges';
import {createClearedResult, DEFAULT_INTENSITY, DEFAULT_PLANNED_MIN} from '../rides/rideDrafts';
import {getRideDate, TOTALS_FIELDS} from '../rides/rides';
import {clamp} from '../statistics';
import {listRecordings} from './activities';
import {buildMatchChanges} from './matchChanges';
import {
  buildRecordingCreationChanges,
  buildRecordingDeletionChanges,
  findRecordingRide,
  listRideRecordings,
} from './recordings';

const CLEARED_TOTALS = Object.fromEntries(Object.values(TOTALS_FIELDS).map(name => [name, null]));
const CLEARED_VALUES = {
  name: null,
  distanceKm: null,
  elevationM: null,
  durationMin: null,
  avgHr: null,
  lapSummary: null,
  hasTrack: null,
};

const listRecordingIds = activities => listRecordings(activities).map(({id}) => id);

/** Two phones that add the same activity arrive at the same id, and so at one ride. */
function createRideId(snapshot, activity, attemptIndex = 0) {
  const id = `recorded-${activity.startMs}-${attemptIndex}`;
  return snapshot.getRecord('rides', id) ? createRideId(snapshot, activity, attemptIndex + 1) : id;
}

/** The ride's own fields outlive a disconnection and reach the model, so Strava fills none. */
function buildRideCreation(snapshot, activity) {
  const source = activity.recordings.find(recording => recording.provider !== 'strava');
  const {min, max} = fieldBounds.Ride.plannedMin;
  return buildCreateChange('rides', createRideId(snapshot, activity), {
    name: source?.name ?? null,
    type: 'training',
    status: 'completed',
    dateTime: toOffsetDateTime(activity.startMs - (activity.startMs % MINUTE_MS)),
    plannedMin: clamp(source?.durationMin ?? DEFAULT_PLANNED_MIN, min, max),
    intensity: DEFAULT_INTENSITY,
    isManualMatch: true,
    recordingIds: listRecordingIds([activity]),
  });
}

/** Adds a completed ride for each of `activities` that no ride holds. */
export function buildRecordedRideChanges({snapshot, activities, now}) {
  const fetchedRecordings = listRecordings(activities);
  return chainChanges(snapshot, [
    () =>
      activities
        .filter(({recordings}) => !recordings.some(({id}) => findRecordingRide(snapshot, id)))
        .map(activity => buildRideCreation(snapshot, activity)),
    current => buildMatchChanges({snapshot: current, fetchedRecordings, now}),
  ]);
}

/** Gives `ride` exactly `activities`, which no import replaces. An empty list means none. */
export function buildSelectionChanges({snapshot, ride, activities, now}) {
  const fields = {isManualMatch: true, recordingIds: listRecordingIds(activities)};
  const fetchedRecordings = listRecordings(activities);
  return chainChanges(snapshot, [
    () => buildUpdateChanges('rides', ride, fields),
    // The record of a dismissed recording, or of one whose ride was deleted, has no values.
    () =>
      fetchedRecordings
        .filter(({id}) => !findRecordingRide(snapshot, id))
        .flatMap(recording => buildRecordingCreationChanges({...recording, isDismissed: null}))
        .map(markAutomatic),
    current =>
      buildMatchChanges({snapshot: current, dates: [getRideDate(ride)], fetchedRecordings, now}),
  ]);
}

/**
 * Removes the result of `ride`, sets `fields` and frees its recordings. Unless the ride also moves,
 * they never match it again by themselves.
 */
export function buildReopenChanges({snapshot, ride, fields, now}) {
  const rejectedRecordingIds = [
    ...new Set([
      ...(ride.rejectedRecordingIds ?? []),
      ...(fields.dateTime ? [] : listRideRecordings(snapshot, ride.id).map(({id}) => id)),
    ]),
  ];
  const clearedFields = {
    ...createClearedResult(ride),
    ...CLEARED_TOTALS,
    isManualMatch: null,
    recordingIds: null,
    rejectedRecordingIds: rejectedRecordingIds.length > 0 ? rejectedRecordingIds : null,
  };
  const dates = listRideRecordings(snapshot, ride.id).map(({date}) => date);
  return chainChanges(snapshot, [
    () => buildRideUpdateChanges(ride, {...clearedFields, ...fields}),
    current => buildMatchChanges({snapshot: current, dates, now}),
  ]);
}

/**
 * A file is deleted, and can be imported again. A provider would list its recording again, so the
 * id and times stay, with `fields`.
 */
function buildErasureChanges(recording, fields) {
  if (recording.provider === 'file') {
    return buildRecordingDeletionChanges(recording);
  }
  const {id, date, provider, externalId, startTime, endTime, hasTrack} = recording;
  const keptFields = {date, provider, externalId, startTime, endTime};
  return [
    buildCreateChange('recordings', id, {...keptFields, ...CLEARED_VALUES, ...fields}),
    ...(hasTrack ? [buildDeleteChange('tracks', id)] : []),
  ];
}

export function buildDismissalChanges(activity) {
  return activity.recordings.flatMap(recording =>
    buildErasureChanges(recording, {isDismissed: true}),
  );
}

/** Returns `changes` followed by those that erase the routes and values of the rides they delete. */
export function addRecordingErasure(snapshot, changes) {
  const recordings = changes
    .filter(({operation, collection}) => operation === 'delete' && collection === 'rides')
    .flatMap(({id}) => listRideRecordings(snapshot, id));
  return [...changes, ...recordings.flatMap(recording => buildErasureChanges(recording))];
}
