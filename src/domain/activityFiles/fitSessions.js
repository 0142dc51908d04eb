import {CodedError} from '../CodedError';
import {decodeFitMessages} from './fitMessages';
import {createPoint, sortPoints, splitAtLongGaps} from './points';

const FIT_EPOCH_MS = Date.UTC(1989, 11, 31);
const DEGREES_PER_SEMICIRCLE = 180 / 2 ** 31;
const ACTIVITY_FILE_TYPE = 4;
const ERROR_CODES_BY_FILE_TYPE = {2: 'file_is_settings', 5: 'file_is_workout', 6: 'file_is_course'};
const TIMER_EVENT = 0;
const START_EVENT_TYPE = 0;

const toTimeMs = timestamp => FIT_EPOCH_MS + timestamp * 1000;
const divideValue = (value, divisor) => (value === undefined ? null : value / divisor);

function createPoints({records, events}) {
  const points = sortPoints(
    records
      .filter(record => record.timestamp !== undefined)
      .map(record =>
        createPoint({
          timeMs: toTimeMs(record.timestamp),
          latitude: record.latitude * DEGREES_PER_SEMICIRCLE,
          longitude: record.longitude * DEGREES_PER_SEMICIRCLE,
          altitudeM: (record.enhancedAltitude ?? record.altitude) / 5 - 500,
          heartRate: record.heartRate,
          distanceM: record.distanceCm / 100,
        }),
      ),
  );
  let index = 0;
  events
    .filter(({event, eventType}) => event === TIMER_EVENT && eventType === START_EVENT_TYPE)
    .forEach(({timestamp}) => {
      while (points[index]?.timeMs < toTimeMs(timestamp)) {
        index += 1;
      }
      if (points[index]) {
        points[index].isSegmentStart = true;
      }
    });
  return points;
}

/** Returns each session's `points` with the totals that the device recorded. */
export function readFitSessions(bytes) {
  const messages = decodeFitMessages(bytes);
  const fileType = messages.fileIds[0]?.type ?? ACTIVITY_FILE_TYPE;
  if (fileType !== ACTIVITY_FILE_TYPE) {
    throw new CodedError({
      code: ERROR_CODES_BY_FILE_TYPE[fileType] ?? 'file_has_no_activity',
      message: `FIT file type ${fileType} is not an activity`,
    });
  }
  const points = createPoints(messages);
  const sessions = messages.sessions
    .filter(session => session.startTime !== undefined && session.elapsedMs > 0)
    .sort((first, second) => first.startTime - second.startTime)
    .map(session => ({
      startMs: toTimeMs(session.startTime),
      elapsedSec: session.elapsedMs / 1000,
      movingSec: divideValue(session.timerMs, 1000),
      distanceKm: divideValue(session.distanceCm, 100_000),
      elevationM: session.ascentM,
      avgHr: session.avgHr,
      points: [],
    }));
  if (sessions.length === 0) {
    return splitAtLongGaps(points).map(sessionPoints => ({points: sessionPoints}));
  }
  let index = 0;
  points.forEach(point => {
    while (sessions[index + 1]?.startMs <= point.timeMs) {
      index += 1;
    }
    sessions[index].points.push(point);
  });
  return sessions;
}
