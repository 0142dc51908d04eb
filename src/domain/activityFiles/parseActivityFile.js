import {CodedError} from '../CodedError';
import {
  calculateAverageHr,
  calculateClimbM,
  calculateDistanceKm,
  calculateRidingSec,
} from '../tracks/pointTotals';
import {decompressFile} from './archives';
import {hasFitHeader} from './fitMessages';
import {readFitSessions} from './fitSessions';
import {readXmlSessions} from './xmlSessions';

// A device whose clock was never set counts from 1970 or, in FIT, from 1989.
const MIN_START_MS = Date.UTC(1999, 0, 1);

/** Calculates from the points whatever the device did not total. */
function completeSession({points, ...session}) {
  const startMs = session.startMs ?? points[0].timeMs;
  const elapsedSec = session.elapsedSec ?? (points.at(-1).timeMs - startMs) / 1000;
  return {
    name: session.name ?? null,
    startTime: startMs >= MIN_START_MS ? new Date(startMs).toISOString() : null,
    elapsedSec,
    ridingSec: calculateRidingSec({points, elapsedSec, movingSec: session.movingSec}),
    distanceKm: session.distanceKm ?? calculateDistanceKm(points),
    elevationM: session.elevationM ?? calculateClimbM(points),
    avgHr: session.avgHr || calculateAverageHr(points),
    points,
  };
}

/**
 * Reads a FIT, GPX or TCX file, which may be gzipped. The format is taken from `bytes`, a
 * Uint8Array. Returns each session's `{name, startTime, elapsedSec, ridingSec, distanceKm,
 * elevationM, avgHr, points}`; see createPoint. Throws a CodedError if there is none.
 *
 * It and the generators that it calls yield no values: at each `yield` the caller can pause or stop.
 */
export function* parseActivityFile(bytes, fileName) {
  const content = yield* decompressFile(bytes);
  const rawSessions = hasFitHeader(content)
    ? readFitSessions(content)
    : yield* readXmlSessions(content);
  yield;
  const sessions = rawSessions.map(completeSession).filter(session => session.elapsedSec > 0);
  if (sessions.length === 0) {
    throw new CodedError({code: 'file_has_no_activity', message: `${fileName} holds no activity`});
  }
  yield;
  return sessions;
}
