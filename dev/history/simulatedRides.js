// Invented routes, as the points of parseActivityFile.
import {createPoint} from '../../src/domain/activityFiles/points';

const ORIGIN = {latitude: 45, longitude: 7};
const METERS_PER_DEGREE = 111_195;
const FULL_TURN = 2 * Math.PI;
const APPROACH_SEC = 60;
const APPROACH_M = 400;

/** Converts samples of `{x, y, altitudeM, heartRate}`, in metres east and north, to points. */
export function createPoints(samples, {startMs = Date.UTC(2027, 5, 15, 8), stepSec = 1} = {}) {
  return samples.map(({x, y, ...values}, index) =>
    createPoint({
      timeMs: startMs + index * stepSec * 1000,
      latitude: ORIGIN.latitude + y / METERS_PER_DEGREE,
      longitude: ORIGIN.longitude + x / METERS_PER_DEGREE / Math.SQRT1_2,
      ...values,
    }),
  );
}

/** Returns a function from a share of a closed, winding loop to a value around 0. */
function createWave(seed, harmonics) {
  return share =>
    harmonics.reduce(
      (sum, harmonic) =>
        sum + Math.sin(harmonic * share * FULL_TURN + seed * harmonic ** 2) / harmonic,
      0,
    );
}

/** One loop of roughly `distanceKm`, on which the heart rate rises with each climb. */
export function simulateTrail({seed = 1, durationSec, distanceKm, avgHr = 145, ...timing}) {
  const sampleCount = Math.round(durationSec / (timing.stepSec ?? 1));
  const getBulge = createWave(seed, [2, 3, 5, 9, 17, 31, 59]);
  const getTwist = createWave(seed + 1, [4, 7, 13, 23, 47]);
  const getHeight = createWave(seed + 2, [1, 2, 5, 11, 23]);
  const samples = Array.from({length: sampleCount + 1}, (_, index) => {
    const share = index / sampleCount;
    const radiusM = distanceKm * 110 * (1 + 0.5 * getBulge(share));
    const angle = share * FULL_TURN + 0.5 * getTwist(share);
    return {
      x: 1.3 * radiusM * Math.cos(angle),
      y: 0.8 * radiusM * Math.sin(angle),
      altitudeM: 900 + 120 * getHeight(share),
      heartRate: Math.round(avgHr + 70 * (getHeight(share) - getHeight(share - 0.025))),
    };
  });
  return createPoints(samples, timing);
}

/**
 * A track day. Each of `motos` lists its lap times, and has a ride from the paddock and back and
 * then a stop of `stopSec`.
 */
export function simulateCircuit({motos, stopSec = 600, radiusM = 150, ...timing}) {
  const getBulge = createWave(4, [2, 3, 5]);
  const getPosition = share => {
    const distanceM = radiusM * (1 + 0.7 * getBulge(share));
    return {
      x: 1.5 * distanceM * Math.cos(share * FULL_TURN),
      y: 0.8 * distanceM * Math.sin(share * FULL_TURN),
    };
  };
  const approach = Array.from({length: APPROACH_SEC}, (_, index) => ({
    x: getPosition(0).x + APPROACH_M * (1 - index / APPROACH_SEC),
    y: 0,
    altitudeM: 210,
    heartRate: 125,
  }));
  const samples = motos.flatMap(lapTimesSec => {
    const lapSamples = [];
    let timeSec = 0;
    lapTimesSec.forEach((lapSec, lapIndex) => {
      for (; timeSec < lapSec; timeSec += 1) {
        const share = timeSec / lapSec;
        const heartRate = Math.min(180, 158 + 2 * lapIndex) + Math.round(4 * getBulge(share));
        lapSamples.push({...getPosition(share), altitudeM: 210 + 8 * getBulge(share), heartRate});
      }
      timeSec -= lapSec;
    });
    const stop = Array(stopSec).fill({...approach[0], heartRate: 105});
    return [...approach, ...lapSamples, ...[...approach].reverse(), ...stop];
  });
  return createPoints(samples, timing);
}
