import moment from 'moment';
import {addDays} from '../dates';
import {isRideCounted} from '../rides/rides';
import {hasRideStarted} from '../rides/rideSchedule';
import {buildMatchChanges} from './activityChanges';
import {
  createActivity,
  getRecordingId,
  getRideActivity,
  hasSameId,
  isOverlapping,
  isRideRecording,
  isSameRide,
  mergeRecordings,
  PROVIDER_FIELDS,
  sortByCompleteness,
} from './recordings';

const MAX_START_DIFFERENCE_MS = 3 * 3_600_000;

/** Returns the links of `recordings` and around their dates, and the nearby or linked rides. */
function listNearbyRecords(snapshot, recordings) {
  if (recordings.length === 0) {
    return {rides: [], links: []};
  }
  // A local date differs from the date in `startTime` by at most one day.
  const dates = recordings.map(({startTime}) => startTime.slice(0, 10)).sort();
  const range = [addDays(dates[0], -1), addDays(dates.at(-1), 1)];
  const links = [
    ...snapshot.listBetween('activityLinks', ...range),
    // A link keeps its date when the provider corrects `startTime`.
    ...recordings.map(recording => snapshot.getRecord('activityLinks', getRecordingId(recording))),
  ].filter(Boolean);
  const rideIds = new Set([
    ...snapshot.listBetween('rides', ...range).map(ride => ride.id),
    ...links.map(link => link.rideId),
  ]);
  return {rides: [...rideIds].map(id => snapshot.getRecord('rides', id)).filter(Boolean), links};
}

/** Returns Infinity for an empty `activity`. */
function getStartDifferenceMs(ride, activity) {
  const rideStartMs = Date.parse(ride.dateTime);
  return Math.min(...activity.map(({startTime}) => Math.abs(Date.parse(startTime) - rideStartMs)));
}

/** Whether another ride, even a deleted one, used `recording` or one made at the same time. */
function isUsedByOtherRide(recording, ride, links) {
  return links.some(
    link =>
      link.rideId !== ride.id && (hasSameId(link, recording) || isOverlapping(link, recording)),
  );
}

function listUnmatchedActivities(rides, recordings) {
  const storedRecordings = rides.flatMap(getRideActivity);
  return mergeRecordings(
    recordings.filter(recording => !storedRecordings.some(stored => isSameRide(stored, recording))),
  );
}

/** Updates the values of the recordings on `ride`, and adds the other provider's recording. */
function buildRecordingUpdates(ride, recordings, links) {
  const storedActivity = getRideActivity(ride);
  const updatedRecordings = storedActivity.map(
    stored => recordings.find(recording => hasSameId(stored, recording)) ?? stored,
  );
  const otherRecordings = recordings.filter(
    recording =>
      !ride[PROVIDER_FIELDS[recording.provider]] &&
      storedActivity.some(stored => isSameRide(stored, recording)) &&
      !isUsedByOtherRide(recording, ride, links),
  );
  const activity = createActivity([...updatedRecordings, ...sortByCompleteness(otherRecordings)]);
  return buildMatchChanges(ride, activity);
}

function findClosestPair({snapshot, recordings, now}) {
  const {rides, links} = listNearbyRecords(snapshot, recordings);
  const activities = listUnmatchedActivities(rides, recordings);
  return rides
    .filter(ride => isRideCounted(ride) && hasRideStarted(ride, now) && !ride.isManualMatch)
    .flatMap(ride =>
      activities.map(activity => ({
        ride,
        activity,
        differenceMs: getStartDifferenceMs(ride, activity),
      })),
    )
    .filter(({differenceMs}) => differenceMs <= MAX_START_DIFFERENCE_MS)
    .sort((first, second) => first.differenceMs - second.differenceMs)
    .find(
      ({ride, activity, differenceMs}) =>
        differenceMs < getStartDifferenceMs(ride, getRideActivity(ride)) &&
        moment.parseZone(ride.dateTime).isSame(activity[0].startTime, 'day') &&
        !activity.some(recording => isUsedByOtherRide(recording, ride, links)),
    );
}

/**
 * Splits `recordings` at each gap so long that no ride can match a recording on both sides of it.
 * Pairing takes cubic time in the size of a cluster.
 */
function splitIntoClusters(recordings) {
  const clusters = [];
  [...recordings]
    .sort((first, second) => Date.parse(first.startTime) - Date.parse(second.startTime))
    .forEach(recording => {
      const isNearby = ({endTime}) =>
        Date.parse(recording.startTime) - Date.parse(endTime) <= 2 * MAX_START_DIFFERENCE_MS;
      if (!clusters.at(-1)?.some(isNearby)) {
        clusters.push([]);
      }
      clusters.at(-1).push(recording);
    });
  return clusters;
}

/** Terminates because each match brings one ride's activity strictly closer to its start. */
function buildPairingChanges({snapshot, clusters, now}) {
  const changes = clusters
    .map(recordings => findClosestPair({snapshot, recordings, now}))
    .filter(Boolean)
    .flatMap(({ride, activity}) => buildMatchChanges(ride, activity, {status: 'completed'}));
  if (changes.length === 0) {
    return [];
  }
  return [
    ...changes,
    ...buildPairingChanges({snapshot: snapshot.applyChanges(changes), clusters, now}),
  ];
}

/** Returns the changes that match `recordings`, from any providers, to the existing rides. */
export function buildImportChanges({snapshot, recordings: allRecordings, now}) {
  const recordings = allRecordings.filter(isRideRecording);
  const {rides, links} = listNearbyRecords(snapshot, recordings);
  const updates = rides.flatMap(ride => buildRecordingUpdates(ride, recordings, links));
  const clusters = splitIntoClusters(recordings);
  return [
    ...updates,
    ...buildPairingChanges({snapshot: snapshot.applyChanges(updates), clusters, now}),
  ];
}

/** Lists the activity of `ride`, then those that no ride holds, closest start first. */
export function listSelectableActivities({snapshot, recordings: allRecordings, ride}) {
  const recordings = allRecordings.filter(isRideRecording);
  const {rides} = listNearbyRecords(snapshot, recordings);
  const unmatchedActivities = listUnmatchedActivities(rides, recordings).sort(
    (first, second) => getStartDifferenceMs(ride, first) - getStartDifferenceMs(ride, second),
  );
  return [getRideActivity(ride), ...unmatchedActivities].filter(activity => activity.length > 0);
}
