// An adjustment is the one-tap change that makes today's workout or ride match the recommendation.
import {isIntervalWorkout} from '../load/activityLoad';
import {isRace} from '../rides/rides';
import {hasRideStarted} from '../rides/rideSchedule';
import {EASY_RIDE_INTENSITY} from '../season/easyRideSession';
import {clamp} from '../statistics';
import {isMedicalRest, isEasyOrRest} from './recommendation';

const MIN_EASY_RIDE_MIN = 30;
const MAX_EASY_RIDE_MIN = 90;
const DURATION_STEP_MIN = 5;

function listSuitableAdjustments(workout, recommendation) {
  if (isMedicalRest(recommendation)) {
    return ['skip', 'move'];
  }
  if (workout.kind === 'mobility') {
    return [];
  }
  if (recommendation.level === 'rest') {
    return ['move', 'skip', 'replace'];
  }
  if (workout.isLighter) {
    return [];
  }
  // Half the intervals are still hard ones, and half the sets still load sore muscles.
  const needsReplacement = isIntervalWorkout(workout) || recommendation.reason === 'soreness';
  return needsReplacement ? ['replace', 'lighten', 'move'] : ['lighten', 'replace', 'move'];
}

/**
 * Lists those of 'lighten', 'replace', 'move' and 'skip' that suit `workout`, the best first.
 * `moveDate` is null when no day can take it.
 */
export function listWorkoutAdjustments({workout, recommendation, moveDate}) {
  if (workout.status !== 'planned' || !isEasyOrRest(recommendation)) {
    return [];
  }
  return listSuitableAdjustments(workout, recommendation).filter(
    adjustment => adjustment !== 'move' || moveDate !== null,
  );
}

/** Returns the fields of the easy version of `ride`: half as long, within 30 to 90 minutes. */
export function getEasyRideFields({plannedMin, intensity}) {
  const halfMin = Math.round(plannedMin / 2 / DURATION_STEP_MIN) * DURATION_STEP_MIN;
  return {
    plannedMin: Math.min(plannedMin, clamp(halfMin, MIN_EASY_RIDE_MIN, MAX_EASY_RIDE_MIN)),
    intensity: Math.min(intensity, EASY_RIDE_INTENSITY),
    // Otherwise the heart rate of a recent hard ride would replace `intensity` in the ride's plan.
    isManualIntensity: true,
  };
}

export function isRideAdjustable(ride, now) {
  return ride.type === 'training' && ride.status === 'planned' && !hasRideStarted(ride, now);
}

/** Lists those of 'shorten' and 'cancel' that suit a ride of `plannedMin` at `intensity`, the best first. */
export function listRideAdjustments({plannedMin, intensity}, recommendation) {
  if (!isEasyOrRest(recommendation)) {
    return [];
  }
  const isEasy = plannedMin <= MAX_EASY_RIDE_MIN && intensity <= EASY_RIDE_INTENSITY;
  return [
    ...(recommendation.level === 'rest' ? ['cancel'] : []),
    ...(isEasy || isMedicalRest(recommendation) ? [] : ['shorten']),
  ];
}

/** Lists the races among `rides` that have not started, if `recommendation` rules out a start. */
export function listRacesToCancel({rides, recommendation, now}) {
  const isPendingRace = ride =>
    isRace(ride) && ride.status === 'planned' && !hasRideStarted(ride, now);
  return isMedicalRest(recommendation) ? rides.filter(isPendingRace) : [];
}
