import {addDays, toLocalDate} from '../dates';
import {getTrainingDay} from '../training/trainingDays';
import {groupActivities, isOverlapping, selectDistinctActivities} from './activities';
import {findMatches} from './matchChanges';
import {isFalseStart} from './matching';
import {findRecordingRide, listRideRecordings} from './recordings';

function listFreeRecordings(snapshot) {
  return listRideRecordings(snapshot, undefined).filter(recording => !recording.isDismissed);
}

/** Lists the activities that no ride holds and the rider has not dismissed, latest first. */
export function listOfferedActivities({snapshot, fetchedRecordings, now}) {
  const candidates = [
    ...fetchedRecordings.filter(({id}) => !snapshot.getRecord('recordings', id)),
    ...listFreeRecordings(snapshot),
  ];
  const {activities, rideIds} = findMatches({snapshot, fetchedRecordings: candidates, now});
  const answeredActivities = activities.filter(
    activity => rideIds.has(activity) || activity.recordings.some(({isDismissed}) => isDismissed),
  );
  const isOffered = activity =>
    !isFalseStart(activity) && !answeredActivities.some(other => isOverlapping(activity, other));
  return selectDistinctActivities(activities.filter(isOffered)).reverse();
}

/** Whether an offered `activity` may be the suggested ride of today or yesterday, not yet logged. */
export function isOnOpenRideDay({snapshot, activity, today}) {
  const date = toLocalDate(activity.startMs);
  return date >= addDays(today, -1) && Boolean(getTrainingDay(snapshot, date).rideSession);
}

/** Returns the `heldActivities` of `ride`, and the `freeActivities`, closest start first. */
export function listSelectableActivities({snapshot, fetchedRecordings, ride}) {
  const recordingsById = new Map(
    [
      ...listFreeRecordings(snapshot),
      ...fetchedRecordings,
      ...listRideRecordings(snapshot, ride.id),
    ].map(recording => [recording.id, recording]),
  );
  const findRideId = ({recordings}) =>
    recordings.map(({id}) => findRecordingRide(snapshot, id)).find(Boolean)?.id;
  const getGapMs = activity => Math.abs(activity.startMs - Date.parse(ride.dateTime));
  const activities = groupActivities([...recordingsById.values()]);
  return {
    heldActivities: activities.filter(activity => findRideId(activity) === ride.id),
    freeActivities: activities
      .filter(activity => !findRideId(activity))
      .sort((first, second) => getGapMs(first) - getGapMs(second)),
  };
}
