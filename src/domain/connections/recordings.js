// A recording is one provider's account of a workout: `{provider, externalId, kind, isIndoor,
// startTime, endTime, name?, distanceKm?, elevationM?, durationMin?, avgHr?}`, where `kind` is
// 'cycling', 'generic' or 'other'. An activity lists the recordings of one ride, one per provider.
import fieldBounds from '../fieldBounds.json';
import {roundToDecimals} from '../units';

export const IMPORT_DAY_COUNT = 30;

/** The ride field that stores each provider's recording. */
export const PROVIDER_FIELDS = {strava: 'stravaActivity', health: 'healthActivity'};

const RIDE_KINDS = ['cycling', 'generic'];
const MEASUREMENT_DECIMALS = {distanceKm: 2, elevationM: 0, durationMin: 0, avgHr: 0};
const MIN_OVERLAP_RATIO = 0.5;
// Barometric and GPS altitude differ far more than two GPS distances do.
const TOLERANCES = {
  distanceKm: {ratio: 0.2, absolute: 1},
  elevationM: {ratio: 0.4, absolute: 100},
};

/** Omits the values of a faulty sensor, which the server would reject with the whole change. */
export function getValidMeasurements(recording) {
  const isValid = (value, {min, max}) => value != null && value >= min && value <= max;
  return Object.fromEntries(
    Object.entries(MEASUREMENT_DECIMALS)
      .filter(([name]) => isValid(recording[name], fieldBounds.ImportedActivity[name]))
      .map(([name, decimals]) => [name, roundToDecimals(recording[name], decimals)]),
  );
}

/** No provider has a motorcycle type, so riders record as cycling or as a generic workout. */
export function isRideRecording({kind, isIndoor}) {
  return RIDE_KINDS.includes(kind) && !isIndoor;
}

/** Returns the activity stored on `ride`, which is empty if the ride has no match. */
export function getRideActivity(ride) {
  return Object.entries(PROVIDER_FIELDS)
    .filter(([, field]) => ride[field])
    .map(([provider, field]) => ({provider, ...ride[field]}));
}

export function getRecordingId({provider, externalId}) {
  return `${provider}:${externalId}`;
}

export function hasSameId(first, second) {
  return first.provider === second.provider && first.externalId === second.externalId;
}

/** Whether more than half of the time of `recording` is shared with `other`. */
function isMostlyInside(recording, other) {
  const startMs = Date.parse(recording.startTime);
  const endMs = Date.parse(recording.endTime);
  const overlapMs =
    Math.min(endMs, Date.parse(other.endTime)) - Math.max(startMs, Date.parse(other.startTime));
  return overlapMs > (endMs - startMs) * MIN_OVERLAP_RATIO;
}

/** Whether either recording lies mostly inside the other. */
export function isOverlapping(first, second) {
  return isMostlyInside(first, second) || isMostlyInside(second, first);
}

/** A value of 0 comes from a device without the sensor, so it contradicts nothing. */
function isWithinTolerance(first, second, {ratio, absolute}) {
  const tolerance = Math.max(absolute, ratio * Math.max(first, second));
  return !first || !second || Math.abs(first - second) <= tolerance;
}

export function isSameRide(first, second) {
  return (
    hasSameId(first, second) ||
    (isMostlyInside(first, second) &&
      isMostlyInside(second, first) &&
      Object.entries(TOLERANCES).every(([name, tolerance]) =>
        isWithinTolerance(first[name], second[name], tolerance),
      ))
  );
}

/** Orders by descending number of measurements. */
export function sortByCompleteness(recordings) {
  const countMeasurements = recording => Object.keys(getValidMeasurements(recording)).length;
  return [...recordings].sort(
    (first, second) => countMeasurements(second) - countMeasurements(first),
  );
}

/** Keeps the first of `recordings` from each provider. */
export function createActivity(recordings) {
  return Object.keys(PROVIDER_FIELDS)
    .map(provider => recordings.find(recording => recording.provider === provider))
    .filter(Boolean);
}

/** Groups `recordings` into activities. Health can hold one ride twice, from a watch and an app. */
export function mergeRecordings(recordings) {
  const groups = [];
  sortByCompleteness(recordings).forEach(recording => {
    const group = groups.find(([first]) => isSameRide(first, recording));
    if (group) {
      group.push(recording);
    } else {
      groups.push([recording]);
    }
  });
  return groups.map(createActivity);
}
