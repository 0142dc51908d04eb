import {addDays} from '../dates';
import {getRideDurationMin, isRideCounted} from '../rides/rides';
import {calculateMean} from '../statistics';

const HISTORY_DAY_COUNT = 365;
export const MAX_DURATION_DIFFERENCE_PCT = 35;
const MIN_RIDE_COUNT = 3;

/**
 * Summarizes the last year's rides of a duration like that of `ride` that have a cramp answer, as
 * `{rideCount, crampCount, meanOnsetMin}`. Returns null for fewer than three.
 */
export function getCrampHistory({snapshot, ride: {plannedMin}, today}) {
  const isSimilar = other =>
    Math.abs(getRideDurationMin(other) - plannedMin) * 100 <=
    MAX_DURATION_DIFFERENCE_PCT * plannedMin;
  const rides = snapshot
    .listBetween('rides', addDays(today, -HISTORY_DAY_COUNT), today)
    .filter(other => other.didCramp != null && isRideCounted(other) && isSimilar(other));
  if (rides.length < MIN_RIDE_COUNT) {
    return null;
  }
  const crampRides = rides.filter(other => other.didCramp);
  return {
    rideCount: rides.length,
    crampCount: crampRides.length,
    meanOnsetMin: calculateMean(crampRides.flatMap(other => other.crampOnsetMin ?? [])),
  };
}
