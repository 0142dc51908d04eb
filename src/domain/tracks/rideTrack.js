// A ride track joins the tracks of a ride's recordings on one time axis, without the gaps between.
import {calculateHeartRateIntensity} from '../connections/heartRateIntensity';
import {sumValues} from '../statistics';
import {decodeRoute} from './routes';

const ZONE_COUNT = 5;

function listSamples({stepSec, altitudesM, heartRates}, startSec) {
  return (altitudesM ?? heartRates ?? []).map((_, index) => ({
    timeSec: startSec + (index + 0.5) * stepSec,
    altitudeM: altitudesM?.[index] ?? null,
    heartRate: heartRates?.[index] ?? null,
  }));
}

function addHeartRates(positions, {stepSec, heartRates}, startSec) {
  return positions.map(position => ({
    ...position,
    heartRate: heartRates?.[Math.floor((position.timeSec - startSec) / stepSec)] ?? null,
  }));
}

/**
 * Returns `{routes, lapRoute, samples, motos, histograms, elapsedSec}` for `tracks`, oldest first.
 * `lapRoute` is one lap, and is null unless every route was ridden mainly on a circuit.
 */
export function joinTracks(tracks) {
  const getStartSec = index =>
    sumValues(tracks.slice(0, index).map(track => track.elapsedSec ?? 0));
  const collectItems = listItems =>
    tracks.flatMap((track, index) => listItems(track, getStartSec(index)) ?? []);
  const routedTracks = tracks.filter(track => track.route);
  const isCircuit = routedTracks.length > 0 && routedTracks.every(track => track.lapRoute);
  return {
    routes: collectItems(
      (track, startSec) =>
        track.route && [addHeartRates(decodeRoute(track.route, startSec), track, startSec)],
    ),
    lapRoute: isCircuit ? decodeRoute(routedTracks[0].lapRoute) : null,
    samples: collectItems(listSamples),
    motos: collectItems((track, startSec) =>
      track.motos?.map(moto => ({...moto, startSec: startSec + moto.startSec})),
    ),
    histograms: collectItems(track => track.histogram),
    elapsedSec: getStartSec(tracks.length),
  };
}

function interpolatePosition(positions, timeSec) {
  const index = positions.findIndex(position => position.timeSec > timeSec);
  if (index <= 0) {
    return positions.at(index);
  }
  const [before, after] = positions.slice(index - 1, index + 1);
  const ratio = (timeSec - before.timeSec) / (after.timeSec - before.timeSec);
  const getValue = name => before[name] + (after[name] - before[name]) * ratio;
  return {latitude: getValue('latitude'), longitude: getValue('longitude')};
}

/** Returns how far through its lap `timeSec` is, from 0 to 1, or null outside the laps. */
function findLapProgress(motos, timeSec) {
  const moto = motos.findLast(({startSec}) => startSec <= timeSec);
  let remainingSec = timeSec - moto?.startSec;
  for (const lapSec of moto?.lapTimesSec ?? []) {
    if (remainingSec < lapSec) {
      return remainingSec / lapSec;
    }
    remainingSec -= lapSec;
  }
  return null;
}

/** Returns where on the drawn route the rider was at `timeSec`, or null. */
export function findPosition({routes, lapRoute, motos}, timeSec) {
  if (lapRoute) {
    const progress = findLapProgress(motos, timeSec);
    return progress === null
      ? null
      : interpolatePosition(lapRoute, progress * lapRoute.at(-1).timeSec);
  }
  const timedRoutes = routes.filter(([start]) => start.timeSec !== null);
  const route = timedRoutes.findLast(([start]) => start.timeSec <= timeSec) ?? timedRoutes[0];
  return route ? interpolatePosition(route, timeSec) : null;
}

/** Returns `{zonesSec, peakHr}`. The five zones are the intensities of a ride. */
export function summarizeHeartRate(histograms, age) {
  const zonesSec = Array(ZONE_COUNT).fill(0);
  histograms.forEach(({minBpm, secondsByBpm}) =>
    secondsByBpm.forEach((seconds, index) => {
      zonesSec[calculateHeartRateIntensity(minBpm + index, age) - 1] += seconds;
    }),
  );
  const peaks = histograms.map(({minBpm, secondsByBpm}) => minBpm + secondsByBpm.length - 1);
  return {zonesSec, peakHr: Math.max(...peaks)};
}
