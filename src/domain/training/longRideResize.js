// A week is planned on Saturday, before the weekend's ride that its long ride is sized from.
import {MAX_DATE, toLocalDate} from '../dates';
import {groupItems} from '../groupItems';
import {buildUpdateChanges} from '../records/recordChanges';
import {findLongestRecentRideMin} from '../season/longRide';
import {buildPlanRequest} from './planRequest';
import {listCountedRides} from './trainingDays';

const LONG_RIDE_FOCUSES = ['long_ride', 'race_pace'];
const MIN_RELEVANT_CHANGE_MIN = 5;

function listPendingLongRides(snapshot, today) {
  const hasCompletedRide = date =>
    listCountedRides(snapshot, date, date).some(ride => ride.status === 'completed');
  return snapshot
    .listBetween('sessions', today, MAX_DATE)
    .filter(session => LONG_RIDE_FOCUSES.includes(session.rideSession?.focus))
    .filter(session => !hasCompletedRide(session.date));
}

/** Returns `{plan, sessions, longestRecentRideMin}` for the first plan sized from another ride. */
function findOutdatedPlan(snapshot, today) {
  return [...groupItems(listPendingLongRides(snapshot, today), session => session.planId)]
    .map(([planId, sessions]) => ({plan: snapshot.getRecord('plans', planId), sessions}))
    .filter(({plan}) => Number.isFinite(plan?.longestRecentRideMin))
    .map(({plan, sessions}) => {
      const planDate = toLocalDate(Date.parse(plan.createdAt));
      const longestRecentRideMin = findLongestRecentRideMin({snapshot, today, planDate});
      return {plan, sessions, longestRecentRideMin};
    })
    .find(
      ({plan, longestRecentRideMin}) =>
        Math.abs((longestRecentRideMin ?? 0) - plan.longestRecentRideMin) >=
        MIN_RELEVANT_CHANGE_MIN,
    );
}

/** Returns the body of POST /ai/plan for the long rides that need a new length, or null. */
export function buildResizeRequest(snapshot, today) {
  const outdatedPlan = findOutdatedPlan(snapshot, today);
  if (!outdatedPlan) {
    return null;
  }
  const {sessions, longestRecentRideMin} = outdatedPlan;
  const range = {startDate: sessions[0].date, endDate: sessions.at(-1).date};
  return {
    ...buildPlanRequest({snapshot, today, ...range}),
    longestRecentRideMin,
    source: 'template',
  };
}

/**
 * Takes only the long rides from `response`, unless the rides or the plan have changed since
 * `request`. A day that `response` plans differently is left to the update prompt.
 */
export function buildResizeChanges({snapshot, request, response, today}) {
  const {plan, sessions, longestRecentRideMin} = findOutdatedPlan(snapshot, today) ?? {};
  if (
    sessions?.[0].date !== request.startDate ||
    longestRecentRideMin !== request.longestRecentRideMin
  ) {
    return [];
  }
  const hasGrown = longestRecentRideMin > plan.longestRecentRideMin;
  const buildSessionChanges = session => {
    const rideSession = response.sessions.find(({date}) => date === session.date)?.rideSession;
    // A short first ride would otherwise cut the default length of the first long ride.
    const isCutByNewRide = hasGrown && rideSession?.durationMin < session.rideSession.durationMin;
    return rideSession?.focus === session.rideSession.focus && !isCutByNewRide
      ? buildUpdateChanges('sessions', session, {rideSession})
      : [];
  };
  return [
    ...sessions.flatMap(buildSessionChanges),
    ...buildUpdateChanges('plans', plan, {longestRecentRideMin: longestRecentRideMin ?? 0}),
  ];
}
