import {addDays} from '../dates';
import {isRideCounted} from '../rides/rides';
import {sortRidesByStart} from '../rides/rideSchedule';
import {getRideActivity} from './recordings';

const RECENT_DAY_COUNT = 14;
/** The percentages of maximum heart rate at which intensities 2 to 5 start. */
const INTENSITY_THRESHOLDS_PCT = [60, 70, 80, 90];

function getImportedHeartRate(ride) {
  return getRideActivity(ride).find(recording => recording.avgHr != null)?.avgHr;
}

/** Returns the latest recent ride with an imported heart rate, preferring one of `type`. */
export function findHeartRateRide({snapshot, type, today}) {
  const rides = sortRidesByStart(
    snapshot
      .listBetween('rides', addDays(today, -RECENT_DAY_COUNT), today)
      .filter(ride => ride.status === 'completed' && isRideCounted(ride))
      .filter(getImportedHeartRate),
  );
  return rides.findLast(ride => ride.type === type) ?? rides.at(-1);
}

/** Maps `avgHr` to an intensity from 1 to 5, by Tanaka's maximum heart rate for `age`. */
export function calculateHeartRateIntensity(avgHr, age) {
  const maxHr = 208 - 0.7 * age;
  return 1 + INTENSITY_THRESHOLDS_PCT.filter(percent => avgHr * 100 >= percent * maxHr).length;
}

export function evaluateHeartRate(sourceRide, age) {
  const avgHr = getImportedHeartRate(sourceRide);
  return {sourceRide, avgHr, intensity: calculateHeartRateIntensity(avgHr, age)};
}
