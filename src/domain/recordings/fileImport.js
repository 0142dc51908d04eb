import {CodedError} from '../CodedError';
import {HOUR_MS} from '../dates';
import {buildUpdateChanges, chainChanges} from '../records/recordChanges';
import {getRecordFields} from '../records/recordFields';
import {analyzeSession} from '../tracks/createTrack';
import {fitTracksToBudget} from '../tracks/trackBudget';
import {groupActivities, isOverlapping, selectDistinctActivities} from './activities';
import {buildMatchChanges, findMatches} from './matchChanges';
import {
  buildRecordingCreationChanges,
  createRecording,
  findRecordingRide,
  listRideRecordings,
} from './recordings';
import {buildRecordedRideChanges} from './riderChanges';

// A logger that writes local time as UTC is up to 14 hours ahead.
const MAX_CLOCK_LEAD_MS = 14 * HOUR_MS;

const compareEnds = (first, second) => Date.parse(first.endTime) - Date.parse(second.endTime);

/** Returns the recording, with its `track`, of a session of parseActivityFile. */
export function createFileRecording(session, now) {
  const startMs = Date.parse(session.startTime);
  if (!(startMs <= now.getTime() + MAX_CLOCK_LEAD_MS)) {
    throw new CodedError({
      code: 'recording_date_invalid',
      message: `startTime ${session.startTime} is missing or in the future`,
    });
  }
  const recording = createRecording({
    ...session,
    provider: 'file',
    externalId: String(Math.floor(startMs / 1000)),
    endTime: new Date(startMs + session.elapsedSec * 1000).toISOString(),
    durationMin: session.ridingSec / 60,
  });
  return {...recording, ...analyzeSession(session)};
}

/** Of a damaged file and its intact copy, which have one id, it keeps the longer. */
function selectLongestCopies(recordings) {
  const entries = [...recordings].sort(compareEnds).map(recording => [recording.id, recording]);
  return [...new Map(entries).values()];
}

function listNewRecordings(snapshot, recordings) {
  return selectLongestCopies(recordings)
    .filter(({id}) => !findRecordingRide(snapshot, id))
    .map(recording => snapshot.getRecord('recordings', recording.id) ?? recording);
}

/** Lists the plan's items for the intact copies of damaged files that a ride already holds. */
function listReplacements({snapshot, recordings}) {
  return selectLongestCopies(recordings).flatMap(recording => {
    const ride = findRecordingRide(snapshot, recording.id);
    return ride && compareEnds(recording, snapshot.getRecord('recordings', recording.id)) > 0
      ? [{recording, activity: groupActivities([recording])[0], ride}]
      : [];
  });
}

/**
 * Returns `{recording, activity, ride}` for each of `recordings` that is not in the log yet, latest
 * first. Without a `ride` to join, it becomes a new one.
 */
export function planFileImport({snapshot, recordings, now}) {
  const newRecordings = new Set(listNewRecordings(snapshot, recordings));
  const {activities, rideIds} = findMatches({snapshot, fetchedRecordings: [...newRecordings], now});
  const findRide = activity => snapshot.getRecord('rides', rideIds.get(activity));
  const loggedActivities = activities.filter(findRide);
  const newActivities = activities.filter(activity => {
    const files = activity.recordings.filter(recording => recording.provider === 'file');
    return files.length > 0 && files.every(file => newRecordings.has(file));
  });
  const isUnlogged = activity => !loggedActivities.some(other => isOverlapping(activity, other));
  const newItems = [
    ...newActivities.filter(findRide),
    ...selectDistinctActivities(newActivities.filter(isUnlogged)),
  ].map(activity => {
    const [recording, ...copies] = activity.recordings;
    const otherCopies = copies.filter(copy => copy.provider !== 'file');
    return {
      recording,
      activity: {...activity, recordings: [recording, ...otherCopies]},
      ride: findRide(activity),
    };
  });
  return [...newItems, ...listReplacements({snapshot, recordings})].sort(
    (first, second) => second.activity.startMs - first.activity.startMs,
  );
}

/** Lists the stored recordings whose tracks share a budget with `recordings` once those are imported. */
export function listAffectedRecordings(options) {
  return [...new Set(planFileImport(options).flatMap(item => item.ride?.id ?? []))]
    .flatMap(rideId => listRideRecordings(options.snapshot, rideId))
    .filter(recording => recording.hasTrack);
}

function buildTrackBudgetChanges({snapshot, items, storedTracks}) {
  const findTrack = ({id}) =>
    snapshot.getRecord('tracks', id) ?? storedTracks.find(track => track.id === id) ?? [];
  const rideIds = items.flatMap(
    ({recording}) => findRecordingRide(snapshot, recording.id)?.id ?? [],
  );
  return [...new Set(rideIds)].flatMap(rideId => {
    const tracks = listRideRecordings(snapshot, rideId).flatMap(findTrack);
    return fitTracksToBudget(tracks).flatMap((track, index) =>
      buildUpdateChanges('tracks', tracks[index], getRecordFields(track)),
    );
  });
}

/**
 * Takes the options of planFileImport and carries out its plan. `storedTracks` are those of
 * listAffectedRecordings, which `snapshot` does not hold.
 */
export function buildFileImportChanges(options) {
  const {snapshot, storedTracks = [], now} = options;
  const items = planFileImport(options);
  const fetchedRecordings = items.filter(item => item.ride).map(item => item.recording);
  const activities = items.filter(item => !item.ride).map(item => item.activity);
  return chainChanges(snapshot, [
    () => listReplacements(options).flatMap(item => buildRecordingCreationChanges(item.recording)),
    current => buildMatchChanges({snapshot: current, fetchedRecordings, now}),
    current => buildRecordedRideChanges({snapshot: current, activities, now}),
    current => buildTrackBudgetChanges({snapshot: current, items, storedTracks}),
  ]);
}
