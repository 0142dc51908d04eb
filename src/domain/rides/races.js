// A `race` is a ride of type race or an event's overall. Lists of races are in descending order of
// start.
import {calculateMean} from '../statistics';
import {isNonStarter, isRace} from './rides';
import {sortRidesByStart} from './rideSchedule';

const MAX_CHART_POINT_COUNT = 30;
const PODIUM_SIZE = 3;

/** Returns one key for "250 B" and "250b.", and empty text for a race without a class. */
export function normalizeClassName(raceClass) {
  return (raceClass ?? '').normalize('NFKC').replace(/[\s.]/g, '').toLowerCase();
}

export function listRaces(rides) {
  const races = rides.filter(ride => isRace(ride) && ride.status === 'completed');
  return sortRidesByStart(races).reverse();
}

/** Returns the recorded outcome. A position implies a finish; with neither, it returns null. */
export function getRaceOutcome(race) {
  return race.raceOutcome ?? (race.position == null ? null : 'finished');
}

export function isNonFinish(raceOutcome) {
  return raceOutcome === 'dnf' || raceOutcome === 'dns';
}

export function hasPosition(ride) {
  return isRace(ride) && getRaceOutcome(ride) === 'finished' && ride.position != null;
}

/** Whether `ride` is a finished race with a position and a field size. */
export function isRanked(ride) {
  return hasPosition(ride) && ride.fieldSize != null;
}

/** Returns the rounded share of the other riders that finished behind `position`. */
export function calculatePercentile({position, fieldSize}) {
  return fieldSize === 1 ? 100 : Math.round(((fieldSize - position) * 100) / (fieldSize - 1));
}

/** Lists the distinct classes, latest first. Names with one key are one class. */
export function listRaceClasses(races) {
  const classesByKey = new Map();
  races.forEach(({raceClass}) => {
    const key = normalizeClassName(raceClass);
    if (key && !classesByKey.has(key)) {
      classesByKey.set(key, raceClass);
    }
  });
  return [...classesByKey.values()];
}

export function filterRacesByClass(races, raceClass) {
  return races.filter(race => normalizeClassName(race.raceClass) === normalizeClassName(raceClass));
}

/** A DNS counts in no figure. A figure is null when no race has the result that it needs. */
export function summarizeRaces(races) {
  const startedRaces = races.filter(race => race.status !== 'planned' && !isNonStarter(race));
  const outcomes = startedRaces.map(getRaceOutcome).filter(Boolean);
  const positions = races.filter(hasPosition).map(race => race.position);
  const percentiles = races.filter(isRanked).map(calculatePercentile);
  return {
    raceCount: startedRaces.length,
    finishRatePct: calculateMean(outcomes.map(outcome => (outcome === 'finished' ? 100 : 0))),
    podiumCount: positions.filter(position => position <= PODIUM_SIZE).length,
    bestPosition: positions.length > 0 ? Math.min(...positions) : null,
    lastPercentile: percentiles[0] ?? null,
    meanPercentile: calculateMean(percentiles),
  };
}

/**
 * Returns at most 30 chart points `{x, y, races}`, oldest first. Above 30 ranked races, each point
 * is the mean percentile of consecutive races, because single results would overlap on a phone.
 */
export function createPercentileSeries(races) {
  const rankedRaces = races.filter(isRanked).reverse();
  const pointCount = Math.min(rankedRaces.length, MAX_CHART_POINT_COUNT);
  const getStartIndex = x => Math.floor((x * rankedRaces.length) / pointCount);
  return Array.from({length: pointCount}, (_, x) => {
    const bucket = rankedRaces.slice(getStartIndex(x), getStartIndex(x + 1));
    return {x, y: calculateMean(bucket.map(calculatePercentile)), races: bucket.reverse()};
  });
}
