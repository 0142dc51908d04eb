import {groupItems} from '../src/domain/groupItems';
import {
  buildProviderImportChanges,
  convertWorkouts,
} from '../src/domain/recordings/providerChanges';
import {listRideRecordings} from '../src/domain/recordings/recordings';
import {buildCreateChange} from '../src/domain/records/recordChanges';
import {createSnapshot} from '../src/domain/records/recordSnapshot';
import {REFERENCE_RIDE} from './rideRecords';

/** Builds an outdoor Strava ride that starts at the ISO 8601 `startTime`. */
export function buildWorkout(externalId, startTime, {durationMin = 155, ...overrides} = {}) {
  const startMs = Date.parse(startTime);
  return {
    provider: 'strava',
    externalId,
    kind: 'cycling',
    isIndoor: false,
    startTime: new Date(startMs).toISOString(),
    endTime: new Date(startMs + durationMin * 60_000).toISOString(),
    durationMin,
    distanceKm: 38.4,
    elevationM: 1120,
    avgHr: 152,
    ...overrides,
  };
}

export const NOW = new Date('2027-06-17T20:37:00+02:00');

export const toDateTime = (time, day = 15) => `2027-06-${day}T${time}:00+02:00`;

/** Builds the recording of a 30-minute Strava workout that starts at `time` on `day`. */
export function buildFetchedRecording(externalId, time, {day, ...overrides} = {}) {
  const workout = buildWorkout(externalId, toDateTime(time, day), {durationMin: 30, ...overrides});
  return convertWorkouts(workout.provider, [workout])[0];
}

/** Adds a planned two-hour ride for each of `times`, which is also its id. */
export function addRides(times, {day, ...overrides} = {}, snapshot = createSnapshot()) {
  return snapshot.applyChanges(
    times.map(time =>
      buildCreateChange('rides', time, {
        ...REFERENCE_RIDE,
        dateTime: toDateTime(time, day),
        ...overrides,
      }),
    ),
  );
}

/** Imports `recordings` as the whole list of each one's provider. */
export function importRecordings(snapshot, ...allRecordings) {
  return [...groupItems(allRecordings, ({provider}) => provider)].reduce(
    (current, [provider, recordings]) =>
      current.applyChanges(
        buildProviderImportChanges({snapshot: current, provider, recordings, now: NOW}),
      ),
    snapshot,
  );
}

/** Returns the `externalId`s that each ride holds, by ride id. */
export function getMatches(snapshot) {
  const listExternalIds = ({id}) =>
    listRideRecordings(snapshot, id)
      .map(({externalId}) => externalId)
      .sort();
  return Object.fromEntries(
    snapshot.listAll('rides').map(ride => [ride.id, listExternalIds(ride)]),
  );
}
