import {addDays} from '../dates';
import {getRideDurationMin} from '../rides/rides';
import {clampRideMin} from '../training/planRaces';
import {listCountedRides} from '../training/trainingDays';

const RECENT_DAY_COUNT = 28;

/** Returns the longest ride completed from four weeks before `planDate` to `today`, or null. */
export function findLongestRecentRideMin({snapshot, today, planDate = today}) {
  const durationsMin = listCountedRides(snapshot, addDays(planDate, -RECENT_DAY_COUNT), today)
    .filter(ride => ride.status === 'completed')
    .map(getRideDurationMin);
  return durationsMin.length > 0 ? clampRideMin(Math.max(...durationsMin)) : null;
}
