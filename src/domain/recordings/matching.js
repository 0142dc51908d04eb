// Matching is a function of the rides and activities alone, so their order of arrival is irrelevant.
import {DAY_MS, MINUTE_MS} from '../dates';
import {getRideDate, isRideCounted} from '../rides/rides';
import {hasRideStarted} from '../rides/rideSchedule';
import {compareIds, isOverlapping} from './activities';

export const MAX_START_DIFFERENCE_MS = 180 * MINUTE_MS;
export const MIN_DURATION_MIN = 3;
export const MIN_DURATION_OUTSIDE_PLAN_MIN = 30;
const MIN_PLANNED_SHARE = 0.5;

const getDurationMin = activity =>
  activity.durationMin ?? (activity.endMs - activity.startMs) / MINUTE_MS;

export function isFalseStart(activity) {
  return activity.endMs - activity.startMs < MIN_DURATION_MIN * MINUTE_MS;
}

/** A race from a results file counts only once it has a duration, which a recording gives it. */
const canHoldRecordings = ride => isRideCounted({...ride, isImportedResult: false});

function createSchedule(ride) {
  const startMs = Date.parse(ride.dateTime);
  const [utcOffset] = /(Z|[+-]\d\d:\d\d)$/.exec(ride.dateTime);
  return {
    ride,
    startMs,
    endMs: startMs + ride.plannedMin * MINUTE_MS,
    midnightMs: Date.parse(`${getRideDate(ride)}T00:00:00${utcOffset}`),
  };
}

function isMatch({startMs, endMs, midnightMs, ride}, activity) {
  if (Math.abs(activity.startMs - startMs) > MAX_START_DIFFERENCE_MS) {
    return false;
  }
  const isSameDay = activity.startMs >= midnightMs && activity.startMs < midnightMs + DAY_MS;
  const isDuringPlan = activity.startMs < endMs && activity.endMs > startMs;
  const minDurationMin = Math.max(
    MIN_DURATION_OUTSIDE_PLAN_MIN,
    ride.plannedMin * MIN_PLANNED_SHARE,
  );
  return isSameDay && (isDuringPlan || getDurationMin(activity) >= minDurationMin);
}

const isListed = (recordingIds, activity) =>
  Boolean(recordingIds) && activity.recordings.some(({id}) => recordingIds.includes(id));

/** Lists the `{ride, activity}` for which `isCandidate(schedule, activity)`, closest start first. */
function listPairs(schedules, activities, isCandidate) {
  return activities
    .flatMap(activity =>
      schedules
        .filter(schedule => isCandidate(schedule, activity))
        .filter(({ride}) => !isListed(ride.rejectedRecordingIds, activity))
        .map(({ride, startMs}) => ({ride, activity, gapMs: Math.abs(activity.startMs - startMs)})),
    )
    .sort(
      (first, second) =>
        first.gapMs - second.gapMs ||
        compareIds(first.ride, second.ride) ||
        compareIds(first.activity, second.activity),
    );
}

/** Returns the id of the ride that the rider chose for `activity`, or of its deleted ride. */
function findFixedRideId(activity, {chosenRides, rideIds}) {
  return (
    chosenRides.find(ride => isListed(ride.recordingIds, activity))?.id ??
    activity.recordings.find(({rideId}) => rideId && !rideIds.has(rideId))?.rideId
  );
}

/**
 * Returns a Map from those of `activities` that belong to a ride to its id. `rides` must include
 * every existing ride that their recordings name: a recording of a deleted ride stays used.
 */
export function matchActivities({rides, activities, now}) {
  const chosenRides = rides
    .filter(ride => ride.recordingIds && canHoldRecordings(ride))
    .sort(compareIds);
  const rideIds = new Set(rides.map(ride => ride.id));
  const matches = activities
    .map(activity => ({activity, rideId: findFixedRideId(activity, {chosenRides, rideIds})}))
    .filter(match => match.rideId);
  const schedules = rides
    .filter(ride => !ride.isManualMatch && canHoldRecordings(ride))
    .filter(ride => ride.isCompletedByRecording || hasRideStarted(ride, now))
    .map(createSchedule);

  const listOverlaps = activity => matches.filter(match => isOverlapping(match.activity, activity));
  const listOpenActivities = () => {
    const matchedActivities = new Set(matches.map(match => match.activity));
    return activities.filter(
      activity =>
        !matchedActivities.has(activity) &&
        !isFalseStart(activity) &&
        !activity.recordings.some(recording => recording.isDismissed),
    );
  };
  const matchedRideIds = new Set();
  // A rider is on one ride at a time. An activity overlaps itself, so it is never matched twice.
  const addMatch = ({ride, activity}) => {
    if (listOverlaps(activity).every(match => match.rideId === ride.id)) {
      matches.push({activity, rideId: ride.id});
      matchedRideIds.add(ride.id);
    }
  };

  listPairs(schedules, listOpenActivities(), isMatch).forEach(pair => {
    if (!matchedRideIds.has(pair.ride.id)) {
      addMatch(pair);
    }
  });
  listOpenActivities().forEach(activity => {
    const overlappedRideIds = listOverlaps(activity).map(match => match.rideId);
    const isContinuation = ({ride, startMs, endMs}) =>
      matchedRideIds.has(ride.id) &&
      ((activity.startMs >= startMs && activity.startMs < endMs) ||
        overlappedRideIds.includes(ride.id));
    listPairs(schedules, [activity], isContinuation).forEach(addMatch);
  });
  return new Map(matches.map(({activity, rideId}) => [activity, rideId]));
}
