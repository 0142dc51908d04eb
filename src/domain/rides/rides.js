import {sumValues} from '../statistics';

const RESULT_FIELDS = ['distanceKm', 'elevationM', 'durationMin', 'avgHr'];

const MAX_SPRINT_RACE_MIN = 45;

/**
 * The ride fields that hold the totals of its recordings. Each covers its provider's and those of
 * the providers after it, so the first one present is complete, and only one holds Strava's values.
 */
export const TOTALS_FIELDS = {
  strava: 'stravaActivity',
  file: 'fileActivity',
  health: 'healthActivity',
};

export const isRace = ride => ride.type === 'race';

/** Returns the calendar day of the ride in the UTC offset that it was planned in. */
export function getRideDate(ride) {
  return ride.dateTime.slice(0, 10);
}

/** Returns the start as HH:mm in the UTC offset that the ride was planned in. */
export function getRideTime(ride) {
  return ride.dateTime.slice(11, 16);
}

export function hasRideConditions(ride) {
  return ride.tempC != null && ride.humidityPct != null;
}

/** Whether the group owns the ride's schedule. A logged result makes the ride the rider's own. */
export function isScheduledByGroup(ride) {
  return Boolean(ride.groupRideId) && ride.status === 'planned';
}

/** Returns a measurement, `startTime` or `endTime` of the ride's recordings, or null. */
export function getRecordedValue(ride, field) {
  return (
    ride.stravaActivity?.[field] ??
    ride.fileActivity?.[field] ??
    ride.healthActivity?.[field] ??
    null
  );
}

export function isRideRecorded(ride) {
  return Object.values(TOTALS_FIELDS).some(field => ride[field]);
}

/** Returns each measurement as typed by the rider, else as imported, else null. */
export function getRideResult(ride) {
  return Object.fromEntries(
    RESULT_FIELDS.map(field => [field, ride[field] ?? getRecordedValue(ride, field)]),
  );
}

/** Returns the actual duration once there is one, else the planned duration. */
export function getRideDurationMin(ride) {
  return getRideResult(ride).durationMin ?? ride.plannedMin;
}

export function isNonStarter(ride) {
  return isRace(ride) && ride.raceOutcome === 'dns';
}

/** A race from a results file has a default schedule, which says nothing about its energy or load. */
function hasUnknownDuration(ride) {
  return ride.isImportedResult && getRideResult(ride).durationMin === null;
}

/** Whether the ride counts in targets, load and plans. */
export function isRideCounted(ride) {
  if (ride.status !== 'planned') {
    return ride.status === 'completed' && !isNonStarter(ride) && !hasUnknownDuration(ride);
  }
  return !ride.groupRideId || ride.attendance === 'going';
}

export function isRideCompletedAndCounted(ride) {
  return ride.status === 'completed' && isRideCounted(ride);
}

/** Returns the count and total distance of those `rides` that took place. A moto day is one. */
export function summarizeRides(rides) {
  const riddenRides = rides.filter(ride => ride.status === 'completed' && !isNonStarter(ride));
  const partDays = riddenRides
    .filter(ride => ride.eventId)
    .map(part => `${part.eventId}:${getRideDate(part)}`);
  return {
    rideCount: riddenRides.length - partDays.length + new Set(partDays).size,
    distanceKm: sumValues(riddenRides.map(ride => getRideResult(ride).distanceKm ?? 0)),
  };
}

/** Whether `ride` is a race that is too short to pace, or to eat and drink in. */
export function isSprintRace(ride) {
  return isRace(ride) && ride.plannedMin <= MAX_SPRINT_RACE_MIN;
}
