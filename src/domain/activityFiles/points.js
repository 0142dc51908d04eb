import {HOUR_MS} from '../dates';

const MAX_SESSION_GAP_MS = 6 * HOUR_MS;
const MAX_HEART_RATE = 250;
const MAX_ALTITUDE_M = 9000;

/**
 * Returns a point in which each missing or impossible value is null. `distanceM` is the device's
 * odometer. A device without a fix writes the position 0, 0.
 */
export function createPoint({timeMs, latitude, longitude, altitudeM, heartRate, distanceM}) {
  const hasCoordinates =
    Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180 && (latitude !== 0 || longitude !== 0);
  return {
    timeMs,
    latitude: hasCoordinates ? latitude : null,
    longitude: hasCoordinates ? longitude : null,
    altitudeM: Math.abs(altitudeM) <= MAX_ALTITUDE_M ? altitudeM : null,
    heartRate: heartRate > 0 && heartRate <= MAX_HEART_RATE ? heartRate : null,
    distanceM: distanceM >= 0 ? distanceM : null,
    isSegmentStart: false,
  };
}

export function sortPoints(points) {
  return points.sort((first, second) => first.timeMs - second.timeMs);
}

/** Splits sorted `points` into days of riding. A lone point has a corrupt time and is dropped. */
export function splitAtLongGaps(points) {
  const groups = [];
  points.forEach((point, index) => {
    if (index === 0 || point.timeMs - points[index - 1].timeMs > MAX_SESSION_GAP_MS) {
      groups.push([]);
    }
    groups[groups.length - 1].push(point);
  });
  return groups.filter(group => group.length > 1);
}
