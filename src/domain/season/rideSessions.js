// A `rideSession` is the plan's suggestion for a ride day: `{focus, durationMin, intensity, blocks}`.
import {addDays, MINUTE_MS, toLocalDate, toOffsetDateTime} from '../dates';
import {buildCreateChange} from '../records/recordChanges';
import {createNewDraft} from '../rides/rideDrafts';
import {getRideDate, getRideTime} from '../rides/rides';
import {hasRideEnded} from '../rides/rideSchedule';
import {clamp} from '../statistics';
import {listCountedRides} from '../training/trainingDays';

const RECENT_WEEK_OFFSETS = [1, 2, 3, 4];
const EVENING_START_TIME = '17:30';
const MORNING_START_TIME = '10:00';
const MAX_EVENING_RIDE_MIN = 120;
const START_STEP_MS = 15 * MINUTE_MS;

/** The id follows from the date, so a double tap or a second phone plans one ride. */
export function getSessionRideId(date) {
  return `${date}:session`;
}

/** Returns the time of the latest training ride on the weekday of `date`, else a default. */
function chooseStartTime({snapshot, date, durationMin}) {
  const lastRide = RECENT_WEEK_OFFSETS.flatMap(weekOffset =>
    snapshot.listOnDate('rides', addDays(date, -7 * weekOffset)),
  ).find(ride => ride.type === 'training');
  if (lastRide) {
    return getRideTime(lastRide);
  }
  const isWeekend = [0, 6].includes(new Date(date).getUTCDay());
  return isWeekend || durationMin > MAX_EVENING_RIDE_MIN ? MORNING_START_TIME : EVENING_START_TIME;
}

/**
 * Plans `rideSession` as a ride on `date` that starts after `now`, in the last ride's conditions.
 * `fields` override the ride's.
 */
export function buildSessionRideChanges({snapshot, date, rideSession, name, fields, now}) {
  const {durationMin, intensity} = rideSession;
  const recentRides = listCountedRides(
    snapshot,
    addDays(date, -7 * RECENT_WEEK_OFFSETS.length),
    date,
  );
  const {tempC, humidityPct} = createNewDraft({rides: recentRides, now});
  const usualStart = toOffsetDateTime(`${date}T${chooseStartTime({snapshot, date, durationMin})}`);
  const earliestStartMs = Math.ceil(now / START_STEP_MS) * START_STEP_MS;
  const latestStartMs = Date.parse(toOffsetDateTime(`${date}T23:59`));
  const startMs = clamp(Date.parse(usualStart), earliestStartMs, latestStartMs);
  const change = buildCreateChange('rides', getSessionRideId(date), {
    status: 'planned',
    type: 'training',
    name,
    dateTime: toOffsetDateTime(startMs),
    plannedMin: durationMin,
    intensity,
    tempC,
    humidityPct,
    ...fields,
  });
  return [change];
}

export function doesRideMatchSession(ride, {durationMin, intensity}) {
  return ride.plannedMin === durationMin && ride.intensity === intensity;
}

/** A ride that differs on its own day may have been eased on Today's advice, which then stands. */
export function isSessionRelevant({ride, rideSession, now}) {
  const isPending =
    ride.type === 'training' && ride.status === 'planned' && !hasRideEnded(ride, now);
  return (
    isPending && (getRideDate(ride) > toLocalDate(now) || doesRideMatchSession(ride, rideSession))
  );
}
