// A draft holds the initial values of a ride form.
import moment from 'moment';
import {addDays, countDaysBetween, toLocalDate, toOffsetDateTime} from '../dates';
import {getRideDate, getRideTime, hasRideConditions, isRace, isRideCounted} from './rides';
import {hasRideStarted, sortRidesByStart} from './rideSchedule';

const DRAFT_FIELDS = [
  'name',
  'type',
  'priority',
  'dateTime',
  'plannedMin',
  'intensity',
  'tempC',
  'humidityPct',
  'serviceStopsMin',
];
const RESULT_DRAFT_FIELDS = [
  'distanceKm',
  'elevationM',
  'durationMin',
  'effort',
  'didCramp',
  'crampAreas',
  'crampOnsetMin',
  'armPump',
  'notes',
  'raceClass',
  'position',
  'fieldSize',
];
const DEFAULT_TIME = '10:00';
export const DEFAULT_PLANNED_MIN = 120;
export const DEFAULT_INTENSITY = 3;

/** Returns `{dateTime, plannedMin, intensity}` for tomorrow, modelled on `lastRide` if given. */
export function createScheduleDraft(now, lastRide) {
  const time = lastRide ? getRideTime(lastRide) : DEFAULT_TIME;
  return {
    dateTime: toOffsetDateTime(`${addDays(toLocalDate(now), 1)}T${time}`),
    plannedMin: lastRide?.plannedMin ?? DEFAULT_PLANNED_MIN,
    intensity: lastRide?.intensity ?? DEFAULT_INTENSITY,
  };
}

function pickFields(ride, fields) {
  return Object.fromEntries(fields.map(field => [field, ride[field] ?? null]));
}

export function createEditDraft(ride) {
  return pickFields(ride, DRAFT_FIELDS);
}

/** Holds typed values only, so that saving the form never copies an imported value. */
export function createResultDraft(ride) {
  const raceOutcome = isRace(ride) ? (ride.raceOutcome ?? 'finished') : null;
  return {...pickFields(ride, RESULT_DRAFT_FIELDS), raceOutcome};
}

/** Returns the fields that make `ride` a planned one again. The class of an event's part stays. */
export function createClearedResult({eventId, raceClass}) {
  return {...createResultDraft(eventId ? {raceClass} : {}), status: 'planned'};
}

/** Returns the latest ride outside an event that has started, else the nearest upcoming one. */
function findPrefillRide(rides, now) {
  const sortedRides = sortRidesByStart(rides.filter(ride => isRideCounted(ride) && !ride.eventId));
  return sortedRides.findLast(ride => hasRideStarted(ride, now)) ?? sortedRides[0];
}

/** Prefills from the last of `rides`. With `isPast`, the draft is a ride that has just ended. */
export function createNewDraft({rides, now, type = 'training', priority = null, isPast}) {
  const schedule = createScheduleDraft(now, findPrefillRide(rides, now));
  const {tempC = null, humidityPct = null} =
    findPrefillRide(rides.filter(hasRideConditions), now) ?? {};
  const pastStart = moment(now).subtract(schedule.plannedMin, 'minutes').startOf('hour');
  const dateTime = isPast ? toOffsetDateTime(pastStart) : schedule.dateTime;
  return {name: null, type, priority, ...schedule, dateTime, tempC, humidityPct};
}

/** Returns the ride's start on the first date with its weekday after both the ride and today. */
export function getRepeatStart(ride, now) {
  const date = getRideDate(ride);
  const elapsedWeekCount = Math.max(0, Math.floor(countDaysBetween(date, toLocalDate(now)) / 7));
  const nextDate = addDays(date, (elapsedWeekCount + 1) * 7);
  return toOffsetDateTime(`${nextDate}T${getRideTime(ride)}`);
}

export function createRepeatDraft(ride, now) {
  return {...createEditDraft(ride), dateTime: getRepeatStart(ride, now)};
}
