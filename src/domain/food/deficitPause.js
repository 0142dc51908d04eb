import {addDays} from '../dates';
import {isAdult} from '../profile';
import {isIllOnDate} from '../readiness/illness';
import {isRace, isRideCounted} from '../rides/rides';
import {calculateMinGoalKg} from './weightGoal';
import {isGoalWeightReached} from './weightHistory';

// Glycogen stores take up to two days to fill.
const RACE_LEAD_DAY_COUNT = 2;

/** Lists the races on `date` and the two days after it, whatever their status. */
export function listNearbyRaces(snapshot, date) {
  return snapshot.listBetween('rides', date, addDays(date, RACE_LEAD_DAY_COUNT)).filter(isRace);
}

/** Returns the pause that the records cause on `date`: 'reached', 'illness', 'race' or null. */
export function findDayPause({snapshot, profile, date}) {
  if (isGoalWeightReached({snapshot, profile, date})) {
    return 'reached';
  }
  if (isIllOnDate(snapshot, date)) {
    return 'illness';
  }
  return listNearbyRaces(snapshot, date).some(isRideCounted) ? 'race' : null;
}

/** Returns the pause that holds on every day: 'underage', 'underweight' or null. */
export function findProfilePause(profile) {
  if (!isAdult(profile)) {
    return 'underage';
  }
  return profile.weightKg <= calculateMinGoalKg(profile) ? 'underweight' : null;
}
