// A match is stored twice: its values on the ride, and an `activityLinks` record that outlives the
// ride, so that the recording stays used after the ride is deleted.
import {toLocalDate} from '../dates';
import {buildCreateChange, buildDeleteChange, buildUpdateChanges} from '../records/recordChanges';
import {
  getRecordingId,
  getRideActivity,
  getValidMeasurements,
  hasSameId,
  PROVIDER_FIELDS,
} from './recordings';

function toStoredRecording(recording) {
  const {externalId, startTime, endTime} = recording;
  return {externalId, startTime, endTime, ...getValidMeasurements(recording)};
}

/** Returns the ride fields that store `activity`, with null for a provider that it lacks. */
export function getActivityFields(activity) {
  return Object.fromEntries(
    Object.entries(PROVIDER_FIELDS).map(([provider, field]) => {
      const recording = activity.find(candidate => candidate.provider === provider);
      return [field, recording ? toStoredRecording(recording) : null];
    }),
  );
}

/** Compares by key, because PostgreSQL returns the keys of a stored object in its own order. */
function hasEqualValues(first, second) {
  return Object.keys({...first, ...second}).every(key => first?.[key] === second?.[key]);
}

function buildLinkCreation(recording, rideId) {
  const {provider, externalId, startTime, endTime} = recording;
  const fields = {date: toLocalDate(startTime), provider, externalId, startTime, endTime, rideId};
  return buildCreateChange('activityLinks', getRecordingId(recording), fields);
}

function excludeRecordings(recordings, excludedRecordings) {
  return recordings.filter(first => !excludedRecordings.some(second => hasSameId(first, second)));
}

/** Returns the changes that replace the activity of `ride` and set its other `fields`. */
export function buildMatchChanges(ride, activity, fields) {
  const storedActivity = getRideActivity(ride);
  const changedEntries = Object.entries(getActivityFields(activity)).filter(
    ([field, value]) => !hasEqualValues(value, ride[field]),
  );
  return [
    ...buildUpdateChanges('rides', ride, {...Object.fromEntries(changedEntries), ...fields}),
    ...excludeRecordings(storedActivity, activity).map(recording =>
      buildDeleteChange('activityLinks', getRecordingId(recording)),
    ),
    ...excludeRecordings(activity, storedActivity).map(recording =>
      buildLinkCreation(recording, ride.id),
    ),
  ];
}

/** Stores the rider's own choice, which no import replaces. An empty `activity` means none. */
export function buildManualMatchChanges(ride, activity) {
  return buildMatchChanges(ride, activity, {isManualMatch: true});
}

export function buildStravaRemovalChanges(snapshot) {
  return [
    ...snapshot
      .listAll('rides')
      .flatMap(ride => buildUpdateChanges('rides', ride, {stravaActivity: null})),
    ...snapshot
      .listAll('activityLinks')
      .filter(link => link.provider === 'strava')
      .map(link => buildDeleteChange('activityLinks', link.id)),
  ];
}
