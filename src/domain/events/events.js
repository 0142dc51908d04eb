// An `event` is an `events` record joined with its `parts`, which are rides in order of start, and
// its `results`, one per class. It has the `type` and `dateTime` of a ride, so lists can mix both.
import {groupItems} from '../groupItems';
import {filterRacesByClass, getRaceOutcome, normalizeClassName} from '../rides/races';
import {
  getRideDate,
  getRideDurationMin,
  getRideResult,
  isNonStarter,
  isRideCounted,
} from '../rides/rides';
import {hasRideEnded, hasRideStarted, sortRidesByStart} from '../rides/rideSchedule';
import {sumValues} from '../statistics';

export const isScoredPart = part => part.partKind !== 'practice';

/** The id follows from the class, so two phones write one record per class. */
export function getEventResultId(eventId, raceClass) {
  return `${eventId}:${normalizeClassName(raceClass)}`;
}

/** A class without a stored result gets an empty one. A stored result outlives its class's parts. */
function listClassResults(eventId, parts, storedResults) {
  const emptyResults = parts
    .filter(isScoredPart)
    .map(({raceClass}) => ({id: getEventResultId(eventId, raceClass), eventId, raceClass}));
  const resultsById = groupItems([...emptyResults, ...storedResults], result => result.id);
  return [...resultsById.values()].map(results => results.at(-1));
}

/** Joins the records of the three collections. An event without parts is omitted. */
export function joinEvents({eventRecords, rides, resultRecords}) {
  const partsByEventId = groupItems(rides, ride => ride.eventId);
  const resultsByEventId = groupItems(resultRecords, result => result.eventId);
  return eventRecords
    .filter(record => partsByEventId.has(record.id))
    .map(record => {
      const parts = sortRidesByStart(partsByEventId.get(record.id));
      const results = listClassResults(record.id, parts, resultsByEventId.get(record.id) ?? []);
      return {...record, type: 'race', dateTime: parts[0].dateTime, parts, results};
    });
}

/** Returns the event, or undefined if there is none. */
export function findEvent(snapshot, eventId) {
  const record = eventId && snapshot.getRecord('events', eventId);
  if (!record) {
    return undefined;
  }
  const rides = snapshot.listAll('rides');
  const resultRecords = snapshot.listAll('eventResults');
  return joinEvents({eventRecords: [record], rides, resultRecords})[0];
}

/** Lists the events of `rides`, each with only those rides as its parts and no stored results. */
export function listRideEvents(snapshot, rides) {
  const eventIds = new Set(rides.flatMap(ride => ride.eventId ?? []));
  const eventRecords = [...eventIds].flatMap(id => snapshot.getRecord('events', id) ?? []);
  return joinEvents({eventRecords, rides, resultRecords: []});
}

/** Lists the `rides` that are in none of `events`, including any part of a deleted event. */
export function listStandaloneRides(rides, events) {
  const eventIds = new Set(events.map(event => event.id));
  return rides.filter(ride => !eventIds.has(ride.eventId));
}

export function listClassParts(event, raceClass) {
  return filterRacesByClass(event.parts.filter(isScoredPart), raceClass);
}

export function listEventDates(event) {
  return [...new Set(event.parts.map(getRideDate))];
}

export function isEventCancelled(event) {
  return event.parts.every(part => part.status === 'cancelled');
}

/**
 * An event ends once every class has its outcome, or with its last part that is not cancelled. A
 * cancelled event ends with its schedule.
 */
export function hasEventEnded(event, now) {
  const isCancelled = isEventCancelled(event);
  const isDecided = event.results.length > 0 && event.results.every(result => result.raceOutcome);
  return (
    isDecided ||
    event.parts.every(
      part => hasRideEnded(part, now) || (part.status === 'cancelled' && !isCancelled),
    )
  );
}

/** Whether `part` is a DNS ahead of its start, as after an overall DNF. */
export function isPartForfeited(part, now) {
  return isNonStarter(part) && !hasRideStarted(part, now);
}

export function isPartUnlogged(part) {
  return isScoredPart(part) && part.status !== 'cancelled' && !getRaceOutcome(part);
}

/** Returns `{durationMin, elevationM}` of the parts that took place, and the `plannedMin` of all. */
export function summarizeEvent(event) {
  const countedParts = event.parts.filter(isRideCounted);
  const riddenParts = countedParts.filter(part => part.status === 'completed');
  return {
    plannedMin: sumValues(countedParts.map(part => part.plannedMin)),
    durationMin: sumValues(riddenParts.map(getRideDurationMin)),
    elevationM: sumValues(riddenParts.map(part => getRideResult(part).elevationM ?? 0)),
  };
}

/** Returns the field size of the class's latest part that has one, or null. */
export function findClassFieldSize(event, raceClass) {
  return listClassParts(event, raceClass).findLast(part => part.fieldSize)?.fieldSize ?? null;
}
