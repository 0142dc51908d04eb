import {addDays} from '../dates';
import {getRecordedValue, getRideDate, isRace, isRideCompletedAndCounted} from '../rides/rides';
import {sortRidesByStart} from '../rides/rideSchedule';

export const RECENT_DAY_COUNT = 14;
/** Tanaka's equation for the maximum heart rate at an age. */
export const MAX_HEART_RATE = {baseBpm: 208, bpmPerYear: 0.7};
/** The percentages of maximum heart rate at which intensities 2 to 5 start. */
export const INTENSITY_THRESHOLDS_PCT = [60, 70, 80, 90];

function getImportedHeartRate(ride) {
  return getRecordedValue(ride, 'avgHr');
}

/** Maps `avgHr` to an intensity from 1 to 5, by the maximum heart rate for `age`. */
export function calculateHeartRateIntensity(avgHr, age) {
  const maxHr = MAX_HEART_RATE.baseBpm - MAX_HEART_RATE.bpmPerYear * age;
  return 1 + INTENSITY_THRESHOLDS_PCT.filter(percent => avgHr * 100 >= percent * maxHr).length;
}

/** Returns the intensity from the ride's own imported heart rate, else the typed one. */
export function getRiddenIntensity(ride, age) {
  const avgHr = getImportedHeartRate(ride);
  return avgHr ? calculateHeartRateIntensity(avgHr, age) : ride.intensity;
}

/**
 * Returns the latest recent ride before `ride` with an imported heart rate, preferring one of its
 * type. The window of a past ride ends on its own day, so that its plan stays as it was shown.
 */
function findSourceRide({snapshot, ride, today}) {
  const endDate = getRideDate(ride) < today ? getRideDate(ride) : today;
  const rides = sortRidesByStart(
    snapshot
      .listBetween('rides', addDays(endDate, -RECENT_DAY_COUNT), endDate)
      .filter(isRideCompletedAndCounted)
      .filter(other => Date.parse(other.dateTime) < Date.parse(ride.dateTime))
      .filter(getImportedHeartRate),
  );
  return rides.findLast(other => other.type === ride.type) ?? rides.at(-1);
}

/** Returns the `{sourceRide, avgHr, intensity}` that can replace the intensity of `ride`, or null. */
export function findRecentHeartRate({snapshot, ride, age, today}) {
  const isInRange = getRideDate(ride) <= addDays(today, RECENT_DAY_COUNT);
  const sourceRide = isInRange && findSourceRide({snapshot, ride, today});
  if (!sourceRide) {
    return null;
  }
  const intensity = getRiddenIntensity(sourceRide, age);
  const isRaceLowered = isRace(ride) && !isRace(sourceRide) && intensity < ride.intensity;
  return isRaceLowered ? null : {sourceRide, avgHr: getImportedHeartRate(sourceRide), intensity};
}
