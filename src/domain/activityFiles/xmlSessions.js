import {utf8toStringLoose} from '@exodus/bytes/utf8.js';
import {CodedError} from '../CodedError';
import {sumValues} from '../statistics';
import {createPoint, sortPoints, splitAtLongGaps} from './points';
import {
  collectTexts,
  iterateElements,
  parseNumber,
  parseTimeMs,
  removeComments,
  splitAtTag,
} from './xmlElements';

const ROOT_PATTERN = /<(\w+:)?(gpx|TrainingCenterDatabase)[\s>]/;
const MAX_PROLOG_BYTES = 16_384;
const POINTS_PER_STEP = 500;

function convertGpxPoint(element) {
  const texts = collectTexts(element);
  return createPoint({
    timeMs: parseTimeMs(texts.get('time')),
    latitude: parseNumber(element.attributes.lat),
    longitude: parseNumber(element.attributes.lon),
    altitudeM: parseNumber(texts.get('ele')),
    heartRate: parseNumber(texts.get('hr') ?? texts.get('heartrate')),
  });
}

function convertTcxPoint(element) {
  const texts = collectTexts(element);
  return createPoint({
    timeMs: parseTimeMs(texts.get('Time')),
    latitude: parseNumber(texts.get('LatitudeDegrees')),
    longitude: parseNumber(texts.get('LongitudeDegrees')),
    altitudeM: parseNumber(texts.get('AltitudeMeters')),
    heartRate: parseNumber(texts.get('Value') ?? texts.get('HeartRateBpm')),
    distanceM: parseNumber(texts.get('DistanceMeters')),
  });
}

/** Returns the timed points in `text`, oldest first. */
function* readPoints(text, {segmentTag, pointTag, convertPoint}) {
  const points = [];
  for (const segment of splitAtTag(text, segmentTag)) {
    const firstIndex = points.length;
    for (const element of iterateElements(segment, pointTag)) {
      const point = convertPoint(element);
      if (point.timeMs > 0) {
        points.push(point);
      }
      if (points.length % POINTS_PER_STEP === 0) {
        yield;
      }
    }
    if (points[firstIndex]) {
      points[firstIndex].isSegmentStart = true;
    }
  }
  return sortPoints(points);
}

/** Returns the text of the first element named `tagName` that precedes the tag `childTag`. */
function readHeaderText(text, tagName, childTag) {
  const [header] = text.split(`<${childTag}`, 1);
  const [element] = iterateElements(header, tagName, {decodeEntities: true});
  return element?.children.find(child => typeof child === 'string');
}

function createCourseError(tagName) {
  return new CodedError({
    code: 'file_is_course',
    message: `The file has no <${tagName}> with a time`,
  });
}

function* readGpxSessions(text, prefix) {
  const [segmentTag, pointTag] = [`${prefix}trkseg`, `${prefix}trkpt`];
  const points = yield* readPoints(text, {segmentTag, pointTag, convertPoint: convertGpxPoint});
  if (points.length === 0 && [pointTag, `${prefix}rtept`].some(tag => text.includes(`<${tag}`))) {
    throw createCourseError(pointTag);
  }
  const [track = ''] = splitAtTag(text, `${prefix}trk`);
  const name = readHeaderText(track, `${prefix}name`, segmentTag);
  return splitAtLongGaps(points).map(sessionPoints => ({name, points: sessionPoints}));
}

function* readTcxActivity(activity, prefix) {
  const [segmentTag, pointTag] = [`${prefix}Track`, `${prefix}Trackpoint`];
  const laps = splitAtTag(activity, `${prefix}Lap`);
  const sumLaps = name =>
    sumValues(laps.map(lap => parseNumber(readHeaderText(lap, prefix + name, segmentTag)) || 0));
  const distanceKm = sumLaps('DistanceMeters') / 1000 || null;
  const pointGroups = splitAtLongGaps(
    yield* readPoints(activity, {segmentTag, pointTag, convertPoint: convertTcxPoint}),
  );
  if (pointGroups.length > 0) {
    return pointGroups.map(points => ({points, ...(pointGroups.length === 1 && {distanceKm})}));
  }
  const startMs = parseTimeMs(readHeaderText(activity, `${prefix}Id`, `${prefix}Lap`));
  const elapsedSec = sumLaps('TotalTimeSeconds');
  return startMs > 0 && elapsedSec > 0 ? [{startMs, elapsedSec, distanceKm, points: []}] : [];
}

function* readTcxSessions(text, prefix) {
  const activities = splitAtTag(text, `${prefix}Activity`);
  if (activities.length === 0 && text.includes(`<${prefix}Course`)) {
    throw createCourseError('Activity');
  }
  const sessions = [];
  for (const activity of activities) {
    sessions.push(...(yield* readTcxActivity(activity, prefix)));
  }
  return sessions;
}

/** Returns the sessions of a GPX or TCX file, each with `points` and any totals of the device. */
export function* readXmlSessions(bytes) {
  const root = ROOT_PATTERN.exec(utf8toStringLoose(bytes.subarray(0, MAX_PROLOG_BYTES)));
  if (!root) {
    throw new CodedError({
      code: 'file_format_unknown',
      message: `The first ${MAX_PROLOG_BYTES} bytes have no FIT header and no GPX or TCX root element`,
    });
  }
  const [, prefix = '', rootName] = root;
  const readSessions = rootName === 'gpx' ? readGpxSessions : readTcxSessions;
  return yield* readSessions(removeComments(utf8toStringLoose(bytes)), prefix);
}
