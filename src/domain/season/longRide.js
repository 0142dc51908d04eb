import {addDays, getWeekStart, toLocalDate} from '../dates';
import {getRideDurationMin} from '../rides/rides';
import {clampRideMin} from '../training/planRaces';
import {listCountedRides, listTrainingDays} from '../training/trainingDays';

const RECENT_DAY_COUNT = 28;
const MIN_RELEVANT_CHANGE_MIN = 5;

/** Returns the longest ride completed from four weeks before `planDate` to `today`, or null. */
export function findLongestRecentRideMin({snapshot, today, planDate = today}) {
  const durationsMin = listCountedRides(snapshot, addDays(planDate, -RECENT_DAY_COUNT), today)
    .filter(ride => ride.status === 'completed')
    .map(getRideDurationMin);
  return durationsMin.length > 0 ? clampRideMin(Math.max(...durationsMin)) : null;
}

/** A week is planned on Saturday, before the weekend's ride that its long ride is sized from. */
export function isLongRideOutdated(snapshot, today) {
  return listTrainingDays(snapshot, today, addDays(getWeekStart(today), 6))
    .filter(day => day.rideSession?.focus === 'long_ride')
    .map(day => snapshot.getRecord('plans', day.session.planId))
    .filter(plan => Number.isFinite(plan?.longestRecentRideMin))
    .some(plan => {
      const planDate = toLocalDate(Date.parse(plan.createdAt));
      const longestMin = findLongestRecentRideMin({snapshot, today, planDate}) ?? 0;
      return Math.abs(longestMin - plan.longestRecentRideMin) >= MIN_RELEVANT_CHANGE_MIN;
    });
}
