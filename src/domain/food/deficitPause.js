import {addDays} from '../dates';
import {isAdult} from '../profile';
import {isRideCounted} from '../rides/rides';
import {calculateMinGoalKg} from './weightGoal';

// Glycogen stores take up to two days to fill.
const RACE_LEAD_DAY_COUNT = 2;

/** Lists the races on `date` and the two days after it, whatever their status. */
export function listNearbyRaces(snapshot, date) {
  return snapshot
    .listBetween('rides', date, addDays(date, RACE_LEAD_DAY_COUNT))
    .filter(ride => ride.type === 'race');
}

export function hasNearbyRace(snapshot, date) {
  return listNearbyRaces(snapshot, date).some(isRideCounted);
}

/** Returns why a day's target has no deficit: 'underage', 'underweight', 'race' or null. */
export function findDeficitPause(profile, {isRaceNear} = {}) {
  if (!isAdult(profile)) {
    return 'underage';
  }
  if (profile.weightKg <= calculateMinGoalKg(profile)) {
    return 'underweight';
  }
  return isRaceNear ? 'race' : null;
}
