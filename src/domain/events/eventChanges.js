import {buildPackMoveChanges} from '../fuel/packLog';
import {buildCreateChange, buildDeleteChange, buildUpdateChanges} from '../records/recordChanges';
import {listWeeklyRepeats} from '../rides/localTime';
import {isNonFinish, normalizeClassName} from '../rides/races';
import {buildRideCreationChanges, trimTextFields} from '../rides/rideChanges';
import {getRideDate, isNonStarter} from '../rides/rides';
import {hasRideStarted} from '../rides/rideSchedule';
import {copyParts, createClassMotos, createNextPart} from './eventParts';
import {findEvent, getEventResultId, isScoredPart, listClassParts} from './events';

const NON_STARTER_FIELDS = {status: 'completed', raceOutcome: 'dns'};
const REINSTATED_FIELDS = {status: 'planned', raceOutcome: null};

const omitUndefined = fields =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));

const pickConditions = ({tempC, humidityPct}) => omitUndefined({tempC, humidityPct});

function buildPartCreationChanges({eventId, idPrefix, parts, conditions}) {
  return parts.flatMap((part, index) =>
    buildRideCreationChanges(`${idPrefix}:${index}`, {
      ...part,
      ...conditions,
      type: 'race',
      eventId,
    }),
  );
}

/**
 * Creates an event of `parts` from form `values`, and with `values.repeatUntil` a copy each week.
 * A forecast holds for one week only, so the copies have no conditions.
 */
export function buildEventCreationChanges({eventId, format, parts, values}) {
  const {name, priority, dateTime, repeatUntil} = values;
  return [dateTime, ...listWeeklyRepeats(dateTime, repeatUntil)].flatMap((start, weekIndex) => {
    const id = weekIndex === 0 ? eventId : `${eventId}-${weekIndex}`;
    return [
      buildCreateChange('events', id, trimTextFields({format, name, priority})),
      ...buildPartCreationChanges({
        eventId: id,
        idPrefix: id,
        parts: copyParts(parts, start),
        conditions: weekIndex === 0 ? pickConditions(values) : {},
      }),
    ];
  });
}

/** Returns the name that a draft's `classes` give to `raceClass`. */
function getRenamedClass(raceClass, classes) {
  const key = normalizeClassName(raceClass);
  const entry = classes.find(
    ({previousName}) => previousName !== undefined && normalizeClassName(previousName) === key,
  );
  return (entry ? entry.name.trim() : raceClass) || null;
}

const renamePartClass = (part, classes) =>
  isScoredPart(part) ? {...part, raceClass: getRenamedClass(part.raceClass, classes)} : part;

/** Returns the schedule of `parts` after a draft's changes, then the motos of its new classes. */
function reviseParts(parts, {dateTime, classes = []}) {
  const movedParts = dateTime ? copyParts(parts, dateTime) : parts;
  const revisedParts = movedParts.map(part => renamePartClass(part, classes));
  classes
    .filter(({previousName}) => previousName === undefined)
    .forEach(({name}) => revisedParts.push(...createClassMotos(revisedParts, name)));
  return revisedParts;
}

export function buildEventRepeatChanges({event, copyId, values}) {
  const parts = reviseParts(event.parts, values);
  return buildEventCreationChanges({eventId: copyId, format: event.format, parts, values});
}

const listStoredResults = (snapshot, event) =>
  event.results.filter(result => snapshot.getRecord('eventResults', result.id));

function buildResultRenameChanges(results, classes) {
  const creations = results
    .map(result => ({result, raceClass: getRenamedClass(result.raceClass, classes)}))
    .filter(({result, raceClass}) => raceClass !== (result.raceClass ?? null))
    .map(({result: {id, ...fields}, raceClass}) => ({
      previousId: id,
      change: buildCreateChange('eventResults', getEventResultId(fields.eventId, raceClass), {
        raceOutcome: null,
        position: null,
        fieldSize: null,
        ...fields,
        raceClass,
      }),
    }));
  // When two classes exchange names, each result replaces the other and neither is deleted.
  const deletions = creations
    .filter(({previousId}) => creations.every(({change}) => change.id !== previousId))
    .map(({previousId}) => buildDeleteChange('eventResults', previousId));
  return [...deletions, ...creations.map(({change}) => change)];
}

/**
 * Applies the changed `values` of a draft to the whole event. Parts already ridden keep their
 * conditions while others are still planned. New parts get ids that start with `idPrefix`.
 */
export function buildEventUpdateChanges({snapshot, event, values, idPrefix}) {
  const {name, priority, classes = []} = values;
  const revisedParts = reviseParts(event.parts, values);
  const hasPlannedPart = event.parts.some(part => part.status === 'planned');
  return [
    ...buildUpdateChanges('events', event, trimTextFields(omitUndefined({name, priority}))),
    ...event.parts.flatMap((part, index) =>
      buildUpdateChanges('rides', part, {
        dateTime: revisedParts[index].dateTime,
        raceClass: revisedParts[index].raceClass,
        ...(part.status === 'planned' || !hasPlannedPart ? pickConditions(values) : {}),
      }),
    ),
    ...event.parts.flatMap((ride, index) =>
      buildPackMoveChanges({snapshot, ride, dateTime: revisedParts[index].dateTime}),
    ),
    ...buildPartCreationChanges({
      eventId: event.id,
      idPrefix,
      parts: revisedParts.slice(event.parts.length),
      conditions: {...pickConditions(event.parts.at(-1)), ...pickConditions(values)},
    }),
    ...buildResultRenameChanges(listStoredResults(snapshot, event), classes),
  ];
}

export function buildAddedPartChanges({event, raceClass, idPrefix}) {
  return buildPartCreationChanges({
    eventId: event.id,
    idPrefix,
    parts: [createNextPart(event, raceClass)],
    conditions: pickConditions(event.parts.at(-1)),
  });
}

/** Sets `status`, 'cancelled' or 'planned', on every part that has no result. */
export function buildEventStatusChanges({event, status}) {
  return event.parts
    .filter(part => part.status !== 'completed')
    .flatMap(part => buildUpdateChanges('rides', part, {status}));
}

export function buildEventDeletionChanges({snapshot, event}) {
  return [
    buildDeleteChange('events', event.id),
    ...event.parts.map(part => buildDeleteChange('rides', part.id)),
    ...listStoredResults(snapshot, event).map(({id}) => buildDeleteChange('eventResults', id)),
  ];
}

/** Deletes a ride, and its event if it was the only part. */
export function buildRideDeletionChanges(snapshot, rideId) {
  const event = findEvent(snapshot, snapshot.getRecord('rides', rideId)?.eventId);
  return event?.parts.length === 1
    ? buildEventDeletionChanges({snapshot, event})
    : [buildDeleteChange('rides', rideId)];
}

/** Completes the unmarked practice before a moto that `fields` complete, unless it is a DNS. */
export function buildPracticeDoneChanges({snapshot, ride, fields}) {
  if (
    ride.partKind !== 'moto' ||
    fields.status !== 'completed' ||
    isNonStarter({...ride, ...fields})
  ) {
    return [];
  }
  return snapshot
    .listOnDate('rides', getRideDate(ride))
    .filter(part => part.eventId === ride.eventId && !isScoredPart(part))
    .filter(part => part.status === 'planned' && hasRideStarted(part, new Date(ride.dateTime)))
    .flatMap(part =>
      buildUpdateChanges('rides', part, {status: 'completed', raceOutcome: 'finished'}),
    );
}

/** Makes DNS the planned parts that `outcome` forfeits, and reinstates those of `previousOutcome`. */
function buildForfeitChanges({event, raceClass, previousOutcome, outcome = previousOutcome, now}) {
  const classParts = event.results.length === 1 ? event.parts : listClassParts(event, raceClass);
  return classParts.flatMap(part => {
    const isForfeitedBy = raceOutcome =>
      raceOutcome === 'dns' || (raceOutcome === 'dnf' && !hasRideStarted(part, now));
    if (isForfeitedBy(outcome)) {
      return part.status === 'planned' ? buildUpdateChanges('rides', part, NON_STARTER_FIELDS) : [];
    }
    return isForfeitedBy(previousOutcome) && isNonStarter(part)
      ? buildUpdateChanges('rides', part, REINSTATED_FIELDS)
      : [];
  });
}

/**
 * Saves `fields` of the overall in `raceClass`. After a DNF or DNS the parts that the rider no
 * longer starts become DNS, so that they leave the targets and the training plan. A correction
 * of that outcome plans them again.
 */
export function buildOverallChanges({event, raceClass, fields, now}) {
  const id = getEventResultId(event.id, raceClass);
  const previousResult = event.results.find(result => result.id === id) ?? {};
  const updates = buildUpdateChanges('eventResults', previousResult, {
    ...fields,
    ...(isNonFinish(fields.raceOutcome) && {position: null}),
  });
  return [
    // The record may not exist yet, and a creation merges into one that another phone has made.
    ...updates.map(update =>
      buildCreateChange('eventResults', id, {...update.fields, eventId: event.id, raceClass}),
    ),
    ...buildForfeitChanges({
      event,
      raceClass,
      previousOutcome: previousResult.raceOutcome,
      outcome: fields.raceOutcome,
      now,
    }),
  ];
}
