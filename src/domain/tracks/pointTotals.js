import {MINUTE_MS} from '../dates';
import {calculateMean, sumValues} from '../statistics';
import {calculateDistanceM, hasCoordinates, listStops} from './geometry';

export const LONG_STOP = {minMs: 20 * MINUTE_MS, radiusM: 40};
const MAX_ELAPSED_TO_MOVING_RATIO = 2;
// A receiver at rest drifts by a few metres, and its altitude by more.
const MIN_STEP_M = 4;
const MIN_CLIMB_STEP_M = 5;
const ALTITUDE_SMOOTHING_MS = 10_000;
const MAX_SPEED_M_PER_SEC = 100;

/**
 * Pushing the bike is riding, so only long stops are deducted. Without `points`, a recording that
 * was left running shows in an `elapsedSec` far above its `movingSec`.
 */
export function calculateRidingSec({points = [], elapsedSec, movingSec}) {
  if (points.length < 2) {
    return movingSec && elapsedSec > MAX_ELAPSED_TO_MOVING_RATIO * movingSec
      ? movingSec
      : elapsedSec;
  }
  // A watch that is paused at the finish and saved hours later counts those hours as elapsed.
  const unrecordedMs = elapsedSec * 1000 - (points.at(-1).timeMs - points[0].timeMs);
  const stopsMs = listStops(points, LONG_STOP).map(({startMs, endMs}) => endMs - startMs);
  const stoppedMs = sumValues(stopsMs) + (unrecordedMs > LONG_STOP.minMs ? unrecordedMs : 0);
  // Some devices write the moving time as the elapsed time, which already excludes the stops.
  return Math.max(0, elapsedSec - Math.max(0, stoppedMs + Math.min(0, unrecordedMs)) / 1000);
}

function calculateGpsDistanceM(points) {
  let totalM = 0;
  let anchor = null;
  let previous = null;
  points.forEach(point => {
    anchor = point.isSegmentStart ? null : anchor;
    if (!hasCoordinates(point)) {
      return;
    }
    const stepM = anchor ? calculateDistanceM(anchor, point) : Infinity;
    if (stepM >= MIN_STEP_M) {
      const stepSec = Math.max(1, (point.timeMs - previous?.timeMs) / 1000);
      totalM += stepM <= MIN_STEP_M + MAX_SPEED_M_PER_SEC * stepSec ? stepM : 0;
      anchor = point;
    }
    previous = point;
  });
  return totalM;
}

/** Prefers the device's odometer. Returns null if `points` have neither that nor positions. */
export function calculateDistanceKm(points) {
  const hasOdometer = point => point.distanceM != null;
  const odometerM = points.findLast(hasOdometer)?.distanceM - points.find(hasOdometer)?.distanceM;
  if (odometerM > 0) {
    return odometerM / 1000;
  }
  return points.some(hasCoordinates) ? calculateGpsDistanceM(points) / 1000 : null;
}

/** Sums each rise of the smoothed altitude that reaches MIN_CLIMB_STEP_M. Null without altitudes. */
export function calculateClimbM(points) {
  let totalM = null;
  let previous = null;
  let smoothedM;
  let extremeM;
  let isClimbing;
  points.forEach(point => {
    previous = point.isSegmentStart ? null : previous;
    if (point.altitudeM === null) {
      return;
    }
    if (previous) {
      const weight = Math.min(1, (point.timeMs - previous.timeMs) / ALTITUDE_SMOOTHING_MS);
      smoothedM += (point.altitudeM - smoothedM) * weight;
    } else {
      [smoothedM, extremeM, isClimbing] = [point.altitudeM, point.altitudeM, false];
      totalM ??= 0;
    }
    const riseM = smoothedM - extremeM;
    const isRising = riseM > 0;
    if (isRising === isClimbing || Math.abs(riseM) >= MIN_CLIMB_STEP_M) {
      totalM += Math.max(0, riseM);
      extremeM = smoothedM;
      isClimbing = isRising;
    }
    previous = point;
  });
  return totalM === null ? null : Math.round(totalM);
}

export function calculateAverageHr(points) {
  const mean = calculateMean(points.map(point => point.heartRate).filter(Boolean));
  return mean === null ? null : Math.round(mean);
}
