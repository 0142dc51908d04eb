// A `race` of the history is a race ride, or one class's overall at an event. An overall has the
// result fields of a ride, with its `eventId`, `format`, that class's `parts` and, until it has
// an outcome, the provisional position as `standing`.
import {countDaysBetween} from '../dates';
import {groupItems} from '../groupItems';
import {filterRacesByClass, getRaceOutcome} from '../rides/races';
import {getRideDate, isNonStarter, isRace} from '../rides/rides';
import {isAwaitingResult, sortRidesByStart} from '../rides/rideSchedule';
import {hasEventEnded, isScoredPart, listClassParts, listStandaloneRides} from './events';

const DAYS_PER_YEAR = 365;
const YEAR_PATTERN = /\b(19|20)\d\d\b/g;
const DIACRITIC_PATTERN = /[\u0300-\u036f]/g;
const PUNCTUATION_PATTERN = /[\s!-/:-@[-`{-~\u2010-\u201f]/g;

/** Returns one key for "Mühlberg Enduro" and "MUHLBERG-Enduro 2026". */
export function normalizeRaceName(name) {
  return (name ?? '')
    .normalize('NFD')
    .toLowerCase()
    .replace(DIACRITIC_PATTERN, '')
    .replace(YEAR_PATTERN, '')
    .replace(PUNCTUATION_PATTERN, '');
}

export function createOverallRace(event, result) {
  const parts = listClassParts(event, result.raceClass).filter(part => part.status !== 'cancelled');
  const hasMissedAll = parts.length > 0 && parts.every(isNonStarter);
  const raceOutcome = result.raceOutcome ?? (hasMissedAll ? 'dns' : null);
  const isCompleted = raceOutcome || parts.some(part => part.status === 'completed');
  return {
    ...result,
    type: event.type,
    format: event.format,
    name: event.name,
    dateTime: event.dateTime,
    status: isCompleted ? 'completed' : 'planned',
    raceOutcome,
    position: raceOutcome === 'finished' ? result.position : null,
    standing: raceOutcome ? null : (result.position ?? null),
    parts,
  };
}

function listOverallRaces(event, now) {
  const hasEnded = hasEventEnded(event, now);
  return event.results
    .map(result => createOverallRace(event, result))
    .filter(race => race.raceOutcome || (hasEnded && race.parts.length > 0))
    .reverse();
}

/** Lists every race that has a result or is over, latest first, with an event's classes in order. */
export function listRaceHistory({rides, events, now}) {
  const standaloneRaces = listStandaloneRides(rides, events).filter(
    ride =>
      isRace(ride) &&
      isScoredPart(ride) &&
      (ride.status === 'completed' || isAwaitingResult(ride, now)),
  );
  const overallRaces = events.flatMap(event => listOverallRaces(event, now));
  return sortRidesByStart([...standaloneRaces, ...overallRaces]).reverse();
}

const getYear = race => Number(race.dateTime.slice(0, 4));

/**
 * Returns `findLastYearsRace(race)`: the result among `races` with the same name in the previous
 * year, in the same class if there is one, and nearest to the anniversary.
 */
export function createLastYearLookup(races) {
  const racesByEdition = groupItems(
    races.filter(race => race.name && getRaceOutcome(race) && !isNonStarter(race)),
    race => `${getYear(race)}:${normalizeRaceName(race.name)}`,
  );
  return race => {
    const editions =
      racesByEdition.get(`${getYear(race) - 1}:${normalizeRaceName(race.name)}`) ?? [];
    const classEditions = filterRacesByClass(editions, race.raceClass);
    const countOffsetDays = edition =>
      Math.abs(countDaysBetween(getRideDate(edition), getRideDate(race)) - DAYS_PER_YEAR);
    return [...(classEditions.length > 0 ? classEditions : editions)].sort(
      (first, second) => countOffsetDays(first) - countOffsetDays(second),
    )[0];
  };
}
