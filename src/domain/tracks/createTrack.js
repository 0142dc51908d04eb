// A track is what the ride summary draws of one recording. docs/recordings.md lists its fields.
import {calculateMean, clamp, sumValues} from '../statistics';
import {detectLaps} from './detectLaps';
import {hasCoordinates} from './geometry';
import {createCircuit, groupMotos, summarizeMotos} from './lapStatistics';
import {decodeRoute, encodeRoute, simplifyPoints} from './routes';

// Sizes follow the duration, so that a ride in several recordings takes about as much as in one.
const ROUTE_VERTICES = {perMinute: 1.5, min: 120, max: 500};
const PROFILE_SAMPLES = {perMinute: 1, min: 60, max: 150};
const LAP_VERTEX_COUNT = 80;
const SUMMARY_VERTEX_COUNT = 250;
const MAX_LAP_COUNT = 600;
// Smart recording leaves up to about 10 seconds between points. A longer gap is a pause.
const MAX_HEART_RATE_STEP_MS = 30_000;
const MIN_CIRCUIT_DISTANCE_SHARE = 0.5;

const scaleCount = (elapsedSec, {perMinute, min, max}) =>
  clamp(Math.round((elapsedSec / 60) * perMinute), min, max);

/** Returns the mean of the field `name` in each step, with null for a step without one. Or null. */
function sampleProfile({points, name, startMs, stepSec, sampleCount}) {
  const groups = Array.from({length: sampleCount}, () => []);
  points.forEach(point => {
    if (point[name] !== null) {
      groups[Math.floor((point.timeMs - startMs) / 1000 / stepSec)]?.push(point[name]);
    }
  });
  return groups.some(values => values.length > 0)
    ? groups.map(values => (values.length > 0 ? Math.round(calculateMean(values)) : null))
    : null;
}

/** Returns `{minBpm, secondsByBpm}`, from which zones follow for any age. Or null. */
function createHistogram(points) {
  const msByBpm = [];
  points.forEach(({timeMs, heartRate}, index) => {
    const stepMs = points[index + 1]?.timeMs - timeMs;
    if (heartRate !== null && stepMs <= MAX_HEART_RATE_STEP_MS) {
      const bpm = Math.round(heartRate);
      msByBpm[bpm] = (msByBpm[bpm] ?? 0) + stepMs;
    }
  });
  const minBpm = msByBpm.findIndex(Boolean);
  const toSeconds = (durationMs = 0) => Math.round(durationMs / 1000);
  return minBpm < 0 ? null : {minBpm, secondsByBpm: Array.from(msByBpm.slice(minBpm), toSeconds)};
}

function analyzeLaps({positions, startMs, distanceKm}) {
  const laps = detectLaps(positions).slice(0, MAX_LAP_COUNT);
  if (laps.length === 0) {
    return {};
  }
  const bestLap = laps.reduce((best, lap) => (lap.durationSec < best.durationSec ? lap : best));
  const lapPoints = positions.filter(
    ({timeMs}) =>
      timeMs >= bestLap.startMs && timeMs <= bestLap.startMs + bestLap.durationSec * 1000,
  );
  const motos = groupMotos(laps, startMs);
  const isCircuitRide =
    sumValues(laps.map(lap => lap.lengthM)) >= distanceKm * 1000 * MIN_CIRCUIT_DISTANCE_SHARE;
  return {
    motos,
    lapRoute: isCircuitRide
      ? encodeRoute(simplifyPoints(lapPoints, LAP_VERTEX_COUNT), bestLap.startMs)
      : null,
    lapSummary: {...summarizeMotos(motos), circuit: createCircuit(laps, lapPoints)},
  };
}

/** Returns the `{track, lapSummary}` of a session of parseActivityFile. Either may be absent. */
export function analyzeSession({points, distanceKm}) {
  if (points.length < 2) {
    return {};
  }
  const startMs = points[0].timeMs;
  const elapsedSec = Math.max(1, Math.ceil((points.at(-1).timeMs - startMs) / 1000));
  const maxSampleCount = Math.min(scaleCount(elapsedSec, PROFILE_SAMPLES), points.length / 2);
  const stepSec = Math.ceil(elapsedSec / maxSampleCount);
  const profile = {points, startMs, stepSec, sampleCount: Math.ceil(elapsedSec / stepSec)};
  const positions = points.filter(hasCoordinates);
  const routePoints = simplifyPoints(positions, scaleCount(elapsedSec, ROUTE_VERTICES));
  const {lapSummary, ...lapFields} = analyzeLaps({positions, startMs, distanceKm});
  const track = {
    route: routePoints.length > 1 ? encodeRoute(routePoints, startMs) : null,
    elapsedSec,
    stepSec,
    altitudesM: sampleProfile({...profile, name: 'altitudeM'}),
    heartRates: sampleProfile({...profile, name: 'heartRate'}),
    histogram: createHistogram(points),
    ...lapFields,
  };
  return {track, lapSummary};
}

/** Returns the track of a provider's summary, which has only a route, or null. */
export function createSummaryTrack(polyline) {
  const points = simplifyPoints(decodeRoute({polyline}), SUMMARY_VERTEX_COUNT);
  return points.length > 1 ? {route: encodeRoute(points)} : null;
}
