// A stored route is `{polyline, stepsSec?}`: positions in Google's encoded polyline format, and the
// seconds to each from the one before it. The first step counts from the start of the recording.
import {decode, encode} from '@googlemaps/polyline-codec';
import simplify from 'simplify-js';
import {projectPoints} from './geometry';

const SAMPLES_PER_VERTEX = 5;
const BLOCK_LENGTH = 40;
const INITIAL_TOLERANCE_M = 1;
const TOLERANCE_GROWTH = 1.4;

/** Douglas-Peucker takes quadratic time on the laps of a circuit, so it runs on short blocks. */
function simplifyVertices(vertices, toleranceM) {
  const keptVertices = [vertices[0]];
  for (let start = 0; start < vertices.length - 1; start += BLOCK_LENGTH) {
    const block = vertices.slice(start, start + BLOCK_LENGTH + 1);
    keptVertices.push(...simplify(block, toleranceM, true).slice(1));
  }
  return keptVertices;
}

/** Keeps at most `maxCount` of `points`, starting from an even sample of them. */
export function simplifyPoints(points, maxCount) {
  const stride = Math.ceil(points.length / (maxCount * SAMPLES_PER_VERTEX));
  let vertices = projectPoints(
    points.filter((_, index) => index % stride === 0 || index === points.length - 1),
  );
  let toleranceM = INITIAL_TOLERANCE_M;
  while (vertices.length > maxCount) {
    vertices = simplifyVertices(vertices, toleranceM);
    toleranceM *= TOLERANCE_GROWTH;
  }
  return vertices.map(vertex => vertex.point);
}

/** Without `startMs`, the route has no times. */
export function encodeRoute(points, startMs) {
  const polyline = encode(points.map(point => [point.latitude, point.longitude]));
  if (startMs === undefined) {
    return {polyline};
  }
  const timesSec = points.map(point => Math.max(0, Math.round((point.timeMs - startMs) / 1000)));
  return {
    polyline,
    stepsSec: timesSec.map((timeSec, index) => timeSec - (timesSec[index - 1] ?? 0)),
  };
}

/** Returns `{latitude, longitude, timeSec}` for each position. `timeSec` is null without times. */
export function decodeRoute({polyline, stepsSec}, startSec = 0) {
  let timeSec = startSec;
  return decode(polyline).map(([latitude, longitude], index) => {
    timeSec += stepsSec?.[index];
    return {latitude, longitude, timeSec: stepsSec ? timeSec : null};
  });
}
