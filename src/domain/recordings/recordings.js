// A recording is one source's account of a ride: `{id, date, provider, externalId, startTime,
// endTime, name?, distanceKm?, elevationM?, durationMin?, avgHr?}`. `provider` is 'file', 'strava'
// or 'health'. It becomes a record, with a `rideId`, once a ride holds it.
import {toLocalDate} from '../dates';
import fieldBounds from '../fieldBounds.json';
import {groupItems} from '../groupItems';
import {buildCreateChange, buildDeleteChange} from '../records/recordChanges';
import {createSummaryTrack} from '../tracks/createTrack';
import {roundToDecimals} from '../units';

export const IMPORT_DAY_COUNT = 30;

export const MEASUREMENT_DECIMALS = {distanceKm: 2, elevationM: 0, durationMin: 0, avgHr: 0};

const recordingsByRideCache = new WeakMap();

/** Omits the values of a faulty sensor, which the server would reject. */
export function getValidMeasurements(values) {
  const isValid = (value, {min, max}) => value != null && value >= min && value <= max;
  return Object.fromEntries(
    Object.entries(MEASUREMENT_DECIMALS)
      .filter(([name]) => isValid(values[name], fieldBounds.ImportedActivity[name]))
      .map(([name, decimals]) => [name, roundToDecimals(values[name], decimals)]),
  );
}

export function createRecording({provider, externalId, startTime, endTime, name, ...values}) {
  return {
    id: `${provider}:${externalId}`,
    date: toLocalDate(Date.parse(startTime)),
    provider,
    externalId,
    startTime,
    endTime,
    name: [...(name?.trim() ?? '')].slice(0, fieldBounds.Ride.name.maxLength).join('') || null,
    ...getValidMeasurements(values),
  };
}

/** Lists the stored recordings of the ride `rideId`. */
export function listRideRecordings(snapshot, rideId) {
  const recordings = snapshot.listAll('recordings');
  if (!recordingsByRideCache.has(recordings)) {
    recordingsByRideCache.set(
      recordings,
      groupItems(recordings, recording => recording.rideId),
    );
  }
  return recordingsByRideCache.get(recordings).get(rideId) ?? [];
}

/** Returns the existing ride that holds the recording `id`, if any. */
export function findRecordingRide(snapshot, id) {
  const rideId = snapshot.getRecord('recordings', id)?.rideId;
  return rideId && snapshot.getRecord('rides', rideId);
}

/**
 * Stores a recording, with its `track` or a track of its provider's `polyline`. The track comes
 * first, so that another phone has it by the time that it has the recording.
 */
export function buildRecordingCreationChanges({id, polyline, track: fileTrack, ...fields}) {
  const track = polyline ? createSummaryTrack(polyline) : fileTrack;
  return [
    ...(track ? [buildCreateChange('tracks', id, track)] : []),
    buildCreateChange('recordings', id, {...fields, ...(track && {hasTrack: true})}),
  ];
}

export function buildRecordingDeletionChanges({id, hasTrack}) {
  return [
    buildDeleteChange('recordings', id),
    ...(hasTrack ? [buildDeleteChange('tracks', id)] : []),
  ];
}
