import {countDaysBetween, HOUR_MS, toLocalDate} from '../dates';
import {getRideHeat} from '../rides/heat';
import {addLocalMinutes} from '../rides/localTime';
import {getRideDate, getRideDurationMin, isRideCounted} from '../rides/rides';
import {findNextRide, hasRideEnded, hasRideStarted} from '../rides/rideSchedule';
import {hasEventEnded, isEventCancelled, isPartUnlogged, listEventDates} from './events';
import {createOverallRace} from './raceHistory';

const RECOVERY_DURATION_MS = 4 * HOUR_MS;

function getPhase(event, now) {
  if (isEventCancelled(event)) {
    return 'cancelled';
  }
  if (hasEventEnded(event, now)) {
    return 'ended';
  }
  return toLocalDate(now) < getRideDate(event) ? 'upcoming' : 'ongoing';
}

function findHottestPart(parts) {
  return parts
    .filter(getRideHeat)
    .sort((first, second) => getRideHeat(second).indexC - getRideHeat(first).indexC)[0];
}

/** Motos seldom start on time, so one can be logged at any hour of its day. */
function findPartToLog(event, now) {
  const isDue = part =>
    part.partKind === 'moto' ? getRideDate(part) <= toLocalDate(now) : hasRideStarted(part, now);
  // A part that the rider passed over for a later one is not asked for again.
  const lastLoggedIndex = event.parts.findLastIndex(part => part.position != null);
  return event.parts.slice(lastLoggedIndex + 1).find(part => isPartUnlogged(part) && isDue(part));
}

function getFuelDate({event, nextPart, now}) {
  const today = toLocalDate(now);
  const lastPartToday = event.parts.findLast(
    part => isRideCounted(part) && getRideDate(part) === today,
  );
  const isFuelDueToday =
    lastPartToday &&
    now - Date.parse(addLocalMinutes(lastPartToday.dateTime, getRideDurationMin(lastPartToday))) <
      RECOVERY_DURATION_MS;
  return nextPart && !isFuelDueToday ? getRideDate(nextPart) : today;
}

/**
 * Returns the state of `event` at `now`:
 *
 * - `phase`: 'upcoming', 'ongoing', 'ended' or 'cancelled'.
 * - `daysToStart`, `dayNumber`, `dayCount`: only days with a part are numbered.
 * - `date`: the day whose fuel is shown. It is today until four hours after today's last finish,
 *   then the date of `nextPart`.
 * - `hottestPart`: of the next day with a planned part, if its heat is high or above and a class
 *   is undecided.
 * - `overalls`: one race per class, as in the race history.
 * - `partToLog`, `overallToLog`: the results that are due, if any.
 */
export function getRaceDay(event, now) {
  const today = toLocalDate(now);
  const dates = listEventDates(event);
  const phase = getPhase(event, now);
  const nextPart = findNextRide(event.parts, now);
  const remainingParts = event.parts.filter(
    part => part === nextPart || (part.status === 'planned' && getRideDate(part) >= today),
  );
  const overalls = event.results.map(result => createOverallRace(event, result));
  const undecidedOverall = overalls.find(
    overall => !overall.raceOutcome && overall.parts.length > 0,
  );
  const hottestPart =
    undecidedOverall &&
    findHottestPart(
      remainingParts.filter(part => getRideDate(part) === getRideDate(remainingParts[0])),
    );
  return {
    phase,
    daysToStart: countDaysBetween(today, dates[0]),
    dayNumber: dates.filter(date => date <= today).length,
    dayCount: dates.length,
    date: getFuelDate({event, nextPart, now}),
    nextPart,
    hottestPart,
    isHeatDangerous: Boolean(hottestPart && getRideHeat(hottestPart).isDangerous),
    overalls,
    partToLog: undecidedOverall && findPartToLog(event, now),
    overallToLog: phase === 'ended' ? undecidedOverall : undefined,
  };
}

/** Returns the one of a day's `pits` that the rider is in, or undefined. */
export function findCurrentPit({event, pits, now}) {
  const nextPart = findNextRide(event.parts, now);
  const pit = pits.find(({nextRideId}) => nextRideId === nextPart?.id);
  const previousPart = event.parts.find(part => part.id === pit?.previousRideId);
  return previousPart && hasRideEnded(previousPart, now) && !hasRideStarted(nextPart, now)
    ? pit
    : undefined;
}
