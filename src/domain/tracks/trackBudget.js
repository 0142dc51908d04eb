// analyzeSession sizes a track without knowing its ride, so many tracks of one ride are reduced here.
import {calculateMean} from '../statistics';
import {decodeRoute, encodeRoute, simplifyPoints} from './routes';

const MAX_RIDE_BYTES = 15_000;
// A route of fewer characters has about 20 vertices, and a further reduction would lose its shape.
const MIN_POLYLINE_LENGTH = 120;
const MIN_SAMPLE_COUNT = 16;

const countBytes = value => JSON.stringify(value).length;
const isRouteReducible = ({route}) => route?.polyline.length > MIN_POLYLINE_LENGTH;
const isProfileReducible = track =>
  (track.altitudesM ?? track.heartRates)?.length > MIN_SAMPLE_COUNT;

function halveRoute(route) {
  const points = decodeRoute(route).map(point => ({...point, timeMs: point.timeSec * 1000}));
  const keptPoints = simplifyPoints(points, Math.ceil(points.length / 2));
  return encodeRoute(keptPoints, route.stepsSec ? 0 : undefined);
}

function halveSamples(samples) {
  return Array.from({length: Math.ceil(samples.length / 2)}, (_, index) => {
    const values = samples.slice(2 * index, 2 * index + 2).filter(value => value !== null);
    return values.length > 0 ? Math.round(calculateMean(values)) : null;
  });
}

function halveTrack(track) {
  const {route, stepSec, altitudesM, heartRates} = track;
  return {
    ...track,
    ...(isRouteReducible(track) && {route: halveRoute(route)}),
    ...(isProfileReducible(track) && {
      stepSec: 2 * stepSec,
      altitudesM: altitudesM && halveSamples(altitudesM),
      heartRates: heartRates && halveSamples(heartRates),
    }),
  };
}

/**
 * Halves the route and profiles of the largest of a ride's `tracks` until all fit in MAX_RIDE_BYTES
 * or none can be reduced. Lap times and heart-rate zones keep their precision.
 */
export function fitTracksToBudget(tracks) {
  if (countBytes(tracks) < MAX_RIDE_BYTES) {
    return tracks;
  }
  const [largestTrack] = tracks
    .filter(track => isRouteReducible(track) || isProfileReducible(track))
    .sort((first, second) => countBytes(second) - countBytes(first));
  return largestTrack
    ? fitTracksToBudget(tracks.map(track => (track === largestTrack ? halveTrack(track) : track)))
    : tracks;
}
