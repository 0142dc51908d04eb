import {groupItems} from '../groupItems';
import {calculateMean, calculateMedian} from '../statistics';
import {roundToDecimals} from '../units';
import {calculateDistanceM} from './geometry';

const MIN_FADE_LAP_COUNT = 6;
const CIRCUIT_LENGTH_TOLERANCE = 0.1;
const CIRCUIT_CENTER_TOLERANCE = 0.05;
const MIN_CENTER_TOLERANCE_M = 60;

/** Groups the result of detectLaps as `{startSec, lapTimesSec}`, counted from `startMs`. */
export function groupMotos(laps, startMs) {
  return [...groupItems(laps, lap => lap.motoIndex).values()].map(motoLaps => ({
    startSec: Math.max(0, Math.round((motoLaps[0].startMs - startMs) / 1000)),
    lapTimesSec: motoLaps.map(lap => roundToDecimals(lap.durationSec, 1)),
  }));
}

/** Returns the number of laps in a third of the moto, or 0 if it is too short to have a fade. */
export function countFadeLaps(lapTimesSec) {
  return lapTimesSec.length < MIN_FADE_LAP_COUNT ? 0 : Math.floor(lapTimesSec.length / 3);
}

/** Returns `{fadeSec, fadePct}`: the last third's mean lap against the first third's. Or null. */
export function calculateFade(lapTimesSec) {
  const lapCount = countFadeLaps(lapTimesSec);
  if (lapCount === 0) {
    return null;
  }
  const firstSec = calculateMean(lapTimesSec.slice(0, lapCount));
  const fadeSec = calculateMean(lapTimesSec.slice(-lapCount)) - firstSec;
  return {fadeSec, fadePct: (fadeSec / firstSec) * 100};
}

/** Returns `{lapCount, bestSec, meanSec, fadeSec, fadePct}`. The fade is the mean over `motos`. */
export function summarizeMotos(motos) {
  const lapTimesSec = motos.flatMap(moto => moto.lapTimesSec);
  const fades = motos.map(moto => calculateFade(moto.lapTimesSec)).filter(Boolean);
  const getMean = values => (values.length > 0 ? roundToDecimals(calculateMean(values), 1) : null);
  return {
    lapCount: lapTimesSec.length,
    bestSec: Math.min(...lapTimesSec),
    meanSec: getMean(lapTimesSec),
    fadeSec: getMean(fades.map(fade => fade.fadeSec)),
    fadePct: getMean(fades.map(fade => fade.fadePct)),
  };
}

/** Identifies a circuit by the length of `laps` and the centre of the box around `lapPoints`. */
export function createCircuit(laps, lapPoints) {
  const getCenter = name => {
    const values = new Float64Array(lapPoints.map(point => point[name])).sort();
    return roundToDecimals((values[0] + values[values.length - 1]) / 2, 5);
  };
  return {
    latitude: getCenter('latitude'),
    longitude: getCenter('longitude'),
    lengthM: Math.round(calculateMedian(laps.map(lap => lap.lengthM))),
  };
}

export function isSameCircuit(first, second) {
  return (
    Math.abs(first.lengthM / second.lengthM - 1) <= CIRCUIT_LENGTH_TOLERANCE &&
    calculateDistanceM(first, second) <=
      Math.max(MIN_CENTER_TOLERANCE_M, first.lengthM * CIRCUIT_CENTER_TOLERANCE)
  );
}
