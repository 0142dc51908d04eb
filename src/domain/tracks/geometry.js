const METERS_PER_DEGREE = 111_195;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Takes the short way across the 180th meridian. */
const subtractLongitudes = (first, second) => ((first - second + 540) % 360) - 180;

export const hasCoordinates = point => point.latitude != null;

/** The equirectangular approximation, which is within 0.1% up to about 100 km. */
export function calculateDistanceM(first, second) {
  const north = second.latitude - first.latitude;
  const east =
    subtractLongitudes(second.longitude, first.longitude) *
    Math.cos((first.latitude + north / 2) * RADIANS_PER_DEGREE);
  return Math.sqrt(north * north + east * east) * METERS_PER_DEGREE;
}

/** Returns `{x, y, point}` for each of `points`, in metres east and north of the first. */
export function projectPoints(points) {
  const [origin] = points;
  const eastScale = METERS_PER_DEGREE * Math.cos(origin?.latitude * RADIANS_PER_DEGREE);
  return points.map(point => ({
    x: subtractLongitudes(point.longitude, origin.longitude) * eastScale,
    y: (point.latitude - origin.latitude) * METERS_PER_DEGREE,
    point,
  }));
}

/**
 * Lists the `{startMs, endMs}` of each period over `minMs` in which `points` stay within `radiusM`
 * of one position, or in which nothing was recorded.
 */
export function listStops(points, {minMs, radiusM}) {
  const stops = [];
  const addStop = (startMs, endMs) => endMs - startMs > minMs && stops.push({startMs, endMs});
  let anchor = points[0];
  let previous = anchor;
  points.forEach(point => {
    const isStationary =
      hasCoordinates(anchor) &&
      hasCoordinates(point) &&
      calculateDistanceM(anchor, point) <= radiusM;
    if (!isStationary) {
      addStop(anchor.timeMs, previous.timeMs);
      addStop(previous.timeMs, point.timeMs);
      anchor = point;
    }
    previous = point;
  });
  addStop(anchor?.timeMs, previous?.timeMs);
  return stops;
}
