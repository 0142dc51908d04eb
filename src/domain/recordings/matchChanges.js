// A match is stored as the recording's `rideId`, and as totals on the ride, so that load, targets
// and plans read a ride without its recordings.
import {addDays} from '../dates';
import {buildUpdateChanges, markAutomatic} from '../records/recordChanges';
import {TOTALS_FIELDS} from '../rides/rides';
import {groupActivities, sumRecordings} from './activities';
import {matchActivities} from './matching';
import {buildRecordingCreationChanges, listRideRecordings} from './recordings';

/** Returns the fields of TOTALS_FIELDS for a ride that holds `recordings`. */
function getTotalsFields(recordings) {
  const providers = Object.keys(TOTALS_FIELDS);
  return Object.fromEntries(
    providers.map((provider, index) => {
      const externalId = recordings.find(recording => recording.provider === provider)?.externalId;
      const isIncluded = recording => providers.indexOf(recording.provider) >= index;
      const totals = externalId && {externalId, ...sumRecordings(recordings.filter(isIncluded))};
      return [TOTALS_FIELDS[provider], totals];
    }),
  );
}

/** Sets the totals of `ride` to those of the recordings that it holds in `snapshot`. */
export function buildTotalsChanges(snapshot, ride, otherFields) {
  const fields = {...getTotalsFields(listRideRecordings(snapshot, ride.id)), ...otherFields};
  return buildUpdateChanges('rides', ride, fields);
}

/** A ride that only a recording completed is planned again when that moves to another ride. */
function getStatusFields(ride, hasRecordings) {
  if (hasRecordings) {
    return ride.status === 'planned' && {status: 'completed', isCompletedByRecording: true};
  }
  const isReopened = ride.status === 'completed' && ride.isCompletedByRecording;
  return isReopened && {status: 'planned', isCompletedByRecording: null};
}

function addAdjacentDates(dates) {
  return [
    ...new Set([...new Set(dates)].flatMap(date => [addDays(date, -1), date, addDays(date, 1)])),
  ];
}

/**
 * Returns the rides and activities that can affect each other around `dates`. A recording's `date`
 * is in the phone's time zone and a ride's in its own, so they can differ by a day.
 */
function collectCandidates({snapshot, dates, fetchedRecordings}) {
  const recordingDates = addAdjacentDates([...dates, ...fetchedRecordings.map(({date}) => date)]);
  const nearbyRecordings = [
    ...recordingDates.flatMap(date => snapshot.listOnDate('recordings', date)),
    ...fetchedRecordings.map(fetched => snapshot.getRecord('recordings', fetched.id) ?? fetched),
  ];
  const nearbyIds = new Set(nearbyRecordings.map(({id}) => id));
  const rides = [
    ...new Set([
      ...addAdjacentDates(recordingDates).flatMap(date => snapshot.listOnDate('rides', date)),
      ...nearbyRecordings.map(({rideId}) => snapshot.getRecord('rides', rideId)).filter(Boolean),
      ...snapshot.listAll('rides').filter(ride => ride.recordingIds?.some(id => nearbyIds.has(id))),
    ]),
  ];
  const heldRecordings = rides.flatMap(ride => listRideRecordings(snapshot, ride.id));
  return {
    rides,
    activities: groupActivities([...new Set([...nearbyRecordings, ...heldRecordings])]),
  };
}

/**
 * Returns the `rides` and `activities` around `dates` and `fetchedRecordings`, and the `rideIds` of
 * matchActivities. A fetched recording is one that a provider lists, whether stored or not.
 */
export function findMatches({snapshot, dates = [], fetchedRecordings = [], now}) {
  const {rides, activities} = collectCandidates({snapshot, dates, fetchedRecordings});
  return {rides, activities, rideIds: matchActivities({rides, activities, now})};
}

/** The copies of a stored recording are stored too, so that every phone groups them alike. */
function hasFreeRecord(snapshot, {recordings}) {
  return recordings.some(
    ({id, isDismissed}) => !isDismissed && snapshot.getRecord('recordings', id),
  );
}

/** Takes the options of findMatches, and returns the automatic changes that store its result. */
export function buildMatchChanges(options) {
  const {snapshot} = options;
  const {rides, activities, rideIds} = findMatches(options);
  const recordingChanges = activities.flatMap(activity => {
    const rideId = rideIds.get(activity);
    const isKept = rideId
      ? Boolean(snapshot.getRecord('rides', rideId))
      : hasFreeRecord(snapshot, activity);
    return activity.recordings.flatMap(recording => {
      if (snapshot.getRecord('recordings', recording.id)) {
        return buildUpdateChanges('recordings', recording, {rideId});
      }
      return isKept ? buildRecordingCreationChanges({...recording, rideId}) : [];
    });
  });
  const nextSnapshot = snapshot.applyChanges(recordingChanges);
  const rideChanges = rides.flatMap(ride => {
    const [hadRecordings, hasRecordings] = [snapshot, nextSnapshot].map(
      version => listRideRecordings(version, ride.id).length > 0,
    );
    // The server drops an automatic change to a ride that another phone has edited meanwhile.
    const hasOutdatedTotals = Object.entries(TOTALS_FIELDS).some(([provider, field]) =>
      snapshot.getRecord('recordings', `${provider}:${ride[field]?.externalId}`),
    );
    return hadRecordings || hasRecordings || hasOutdatedTotals
      ? buildTotalsChanges(nextSnapshot, ride, getStatusFields(ride, hasRecordings))
      : [];
  });
  return [...recordingChanges, ...rideChanges].map(markAutomatic);
}
