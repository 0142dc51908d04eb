// A gate is a short line across the route, like a finish line. Gates are tried wherever the route
// returns to, and the one whose crossings explain most of it times the laps.
import {calculateMedian, sumValues} from '../statistics';
import {hasCoordinates, listStops, projectPoints} from './geometry';

const GATE_COUNT = 32;
const GATE_HALF_WIDTH_M = 20;
const CELL_SIZE_M = 50;
const MIN_PASS_COUNT = 3;
// Gates are samples, so three passes of a circuit show as slightly fewer.
const MIN_SPAN_IN_LAPS = MIN_PASS_COUNT - 0.3;
const MIN_LAP_LENGTH_M = 150;
const MIN_LAP_MS = 10_000;
const MIN_GATE_SPEED_M_PER_SEC = 1.5;
const MIN_HEADING_COSINE = 0.5;
const LAP_LENGTH_TOLERANCE = 0.2;
const MIDPOINT_TOLERANCE = 0.1;
const PIT_STOP = {minMs: 30_000, radiusM: 15};
// On a long lap, a shorter standstill is a crash or a queue and belongs to the lap.
const MIN_PIT_STOP_LAP_SHARE = 0.25;
const MIN_COVERAGE_RATIO = 0.6;
const GOLDEN_RATIO = 1.618033988749895;

const measureDistance = (first, second) => Math.hypot(second.x - first.x, second.y - first.y);

function findMedianItem(items, getValue) {
  const sortedItems = [...items].sort((first, second) => getValue(first) - getValue(second));
  return sortedItems[Math.floor((items.length - 1) / 2)];
}

/** Returns the route as vertices with `x`, `y`, `timeMs` and `pathM`, the distance ridden so far. */
function createPath(points) {
  const path = projectPoints(points);
  path.forEach((vertex, index) => {
    const previous = path[index - 1];
    vertex.timeMs = vertex.point.timeMs;
    vertex.pathM = previous ? previous.pathM + measureDistance(previous, vertex) : 0;
  });
  return path;
}

function getSpeed(path, index) {
  const before = path[index - 1];
  const after = path[index + 1];
  return before && after?.timeMs > before.timeMs
    ? (measureDistance(before, after) * 1000) / (after.timeMs - before.timeMs)
    : 0;
}

/** Lists the indexes of the moving vertices in the grid cells that the route passes repeatedly. */
function listRevisitedIndexes(path) {
  const cellsByKey = new Map();
  const cells = path.map(({x, y, pathM}) => {
    const key = Math.floor(x / CELL_SIZE_M) * 32_768 + Math.floor(y / CELL_SIZE_M);
    const cell = cellsByKey.get(key) ?? {passCount: 0, pathM: -Infinity};
    cell.passCount += pathM - cell.pathM > 2 * CELL_SIZE_M ? 1 : 0;
    cell.pathM = pathM;
    cellsByKey.set(key, cell);
    return cell;
  });
  return [...path.keys()].filter(
    index =>
      cells[index].passCount >= MIN_PASS_COUNT && getSpeed(path, index) >= MIN_GATE_SPEED_M_PER_SEC,
  );
}

function listGates(path) {
  const indexes = listRevisitedIndexes(path);
  // Even steps could equal the lap length and put every gate in one place.
  return Array.from({length: Math.min(GATE_COUNT, indexes.length)}, (_, gateIndex) => {
    const index = indexes[Math.floor(((gateIndex * GOLDEN_RATIO) % 1) * indexes.length)];
    const [before, {x, y}, after] = path.slice(index - 1, index + 2);
    const lengthM = measureDistance(before, after);
    const headingX = (after.x - before.x) / lengthM;
    const headingY = (after.y - before.y) / lengthM;
    return {x, y, headingX, headingY, speed: getSpeed(path, index)};
  });
}

/** Returns the `{index, timeMs, pathM}` of each forward crossing, interpolated between vertices. */
function listCrossings(path, {x, y, headingX, headingY}) {
  const crossings = [];
  let previousAheadM = 0;
  for (let index = 0; index < path.length; index += 1) {
    const end = path[index];
    const aheadM = (end.x - x) * headingX + (end.y - y) * headingY;
    if (previousAheadM < 0 && aheadM >= 0) {
      const crossing = interpolateVertex(path, index, previousAheadM / (previousAheadM - aheadM));
      const sidewaysM = Math.abs((crossing.x - x) * headingY - (crossing.y - y) * headingX);
      const headingCosine = (aheadM - previousAheadM) / (end.pathM - path[index - 1].pathM);
      const isRepeat = crossing.pathM - crossings.at(-1)?.pathM < MIN_LAP_LENGTH_M;
      if (sidewaysM <= GATE_HALF_WIDTH_M && headingCosine >= MIN_HEADING_COSINE && !isRepeat) {
        crossings.push(crossing);
      }
    }
    previousAheadM = aheadM;
  }
  return crossings;
}

/** Returns the position at `ratio` (0 to 1) of the step that ends at `index`. */
function interpolateVertex(path, index, ratio) {
  const getValue = name => path[index - 1][name] * (1 - ratio) + path[index][name] * ratio;
  return {
    index,
    x: getValue('x'),
    y: getValue('y'),
    timeMs: getValue('timeMs'),
    pathM: getValue('pathM'),
  };
}

function findMidpoint(path, start, end) {
  const middleM = (start.pathM + end.pathM) / 2;
  let [low, high] = [start.index, end.index];
  while (low < high) {
    const index = (low + high) >> 1;
    if (path[index].pathM < middleM) {
      low = index + 1;
    } else {
      high = index;
    }
  }
  return path[low];
}

/** Returns the loops between crossings that follow the usual one and hold no pit stop. */
function listGateLaps({path, stops, gate}) {
  const crossings = listCrossings(path, gate);
  const loops = crossings
    .slice(1)
    .map((end, index) => ({
      start: crossings[index],
      end,
      lengthM: end.pathM - crossings[index].pathM,
      durationMs: end.timeMs - crossings[index].timeMs,
      midpoint: findMidpoint(path, crossings[index], end),
    }))
    // GPS drift at a standstill adds up to loops that never leave the gate.
    .filter(loop => measureDistance(loop.midpoint, gate) > GATE_HALF_WIDTH_M)
    .filter(loop => loop.durationMs >= MIN_LAP_MS);
  const usualLoop = findMedianItem(loops, loop => loop.lengthM);
  const minStopMs = calculateMedian(loops.map(loop => loop.durationMs)) * MIN_PIT_STOP_LAP_SHARE;
  const pitStops = stops.filter(stop => stop.endMs - stop.startMs > minStopMs);
  return loops.filter(
    ({start, end, lengthM, midpoint}) =>
      Math.abs(lengthM / usualLoop.lengthM - 1) <= LAP_LENGTH_TOLERANCE &&
      measureDistance(midpoint, usualLoop.midpoint) <=
        GATE_HALF_WIDTH_M + usualLoop.lengthM * MIDPOINT_TOLERANCE &&
      !pitStops.some(stop => stop.startMs < end.timeMs && stop.endMs > start.timeMs),
  );
}

/**
 * Takes a gate with the usual lap count, because one at the paddock exit also times the way out as
 * part of a lap. The fastest of those is the least affected by GPS noise.
 */
function selectLaps(gates) {
  const getCoverageM = ({laps}) => sumValues(laps.map(lap => lap.lengthM));
  const minCoverageM = Math.max(...gates.map(getCoverageM)) * MIN_COVERAGE_RATIO;
  const coveringGates = gates.filter(gate => getCoverageM(gate) >= minCoverageM);
  const lapCount = findMedianItem(coveringGates, ({laps}) => laps.length)?.laps.length;
  const [best] = coveringGates
    .filter(({laps}) => laps.length === lapCount)
    .sort((first, second) => second.speed - first.speed);
  const spanM =
    Math.max(...gates.map(({laps}) => laps.at(-1).end.pathM)) -
    Math.min(...gates.map(({laps}) => laps[0].start.pathM));
  return best && spanM >= (getCoverageM(best) / best.laps.length) * MIN_SPAN_IN_LAPS
    ? best.laps
    : [];
}

/**
 * Returns the `{startMs, durationSec, lengthM, motoIndex}` of each lap in `points`, oldest first.
 * It is empty unless a circuit was ridden three times. A moto is a run of consecutive laps.
 */
export function detectLaps(points) {
  const positions = points.filter(hasCoordinates);
  const path = createPath(positions);
  const stops = listStops(positions, PIT_STOP);
  const gates = listGates(path)
    .map(gate => ({...gate, laps: listGateLaps({path, stops, gate})}))
    .filter(({laps}) => laps.length >= MIN_PASS_COUNT - 1);
  let motoIndex = -1;
  return selectLaps(gates).map(({start, durationMs, lengthM}, index, laps) => {
    motoIndex += laps[index - 1]?.end === start ? 0 : 1;
    return {startMs: start.timeMs, durationSec: durationMs / 1000, lengthM, motoIndex};
  });
}
