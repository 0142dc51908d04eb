import {clamp} from '../statistics';

export const EASY_RIDE_INTENSITY = 2;
const MIN_DURATION_MIN = 30;
const MAX_DURATION_MIN = 60;

/** Returns `rideSession` as steady riding of up to an hour, unless it is already that easy. */
export function getEasyRideSession(rideSession) {
  if (['easy_ride', 'shakedown'].includes(rideSession.focus)) {
    return rideSession;
  }
  const durationMin = clamp(rideSession.durationMin, MIN_DURATION_MIN, MAX_DURATION_MIN);
  const intensity = EASY_RIDE_INTENSITY;
  const blocks = [{drill: 'steady', repeatCount: 1, durationMin, restMin: 0, intensity}];
  return {focus: 'easy_ride', durationMin, intensity, blocks};
}
