import {CodedError} from '../CodedError';
import {
  calculateAverageHr,
  calculateClimbM,
  calculateDistanceKm,
  calculateRidingSec,
} from '../tracks/pointTotals';
import {decompressFile, listArchivedFiles} from './archives';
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

/** Skips the `files` that hold no activity, unless that is all of them. */
function parseArchivedFiles(files) {
  const errors = [];
  const sessions = files.flatMap(file => {
    try {
      return parseFile(file.readBytes(), file);
    } catch (error) {
      errors.push(error);
      return [];
    }
  });
  if (sessions.length === 0) {
    throw errors[0];
  }
  return sessions;
}

function parseFile(bytes, {name, depth}) {
  const archivedFiles = listArchivedFiles(bytes, depth);
  if (archivedFiles) {
    return parseArchivedFiles(archivedFiles);
  }
  const content = decompressFile(bytes);
  const sessions = (hasFitHeader(content) ? readFitSessions(content) : readXmlSessions(content))
    .map(completeSession)
    .filter(session => session.elapsedSec > 0);
  if (sessions.length === 0) {
    throw new CodedError({code: 'file_has_no_activity', message: `${name} holds no activity`});
  }
  return sessions;
}

/**
 * Reads a FIT, GPX or TCX file, which may be gzipped or in a zip. The format is taken from `bytes`,
 * a Uint8Array. Returns, oldest first, each session's `{name, startTime, elapsedSec, ridingSec,
 * distanceKm, elevationM, avgHr, points}`; see createPoint. Throws a CodedError if there is none.
 */
export function parseActivityFile(bytes, fileName) {
  const getStartMs = session => Date.parse(session.startTime) || 0;
  return parseFile(bytes, {name: fileName}).sort(
    (first, second) => getStartMs(first) - getStartMs(second),
  );
}
