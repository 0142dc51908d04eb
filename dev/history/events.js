import {addDays, toOffsetDateTime} from '../../src/domain/dates';
import {buildEventCreationChanges} from '../../src/domain/events/eventChanges';
import {createEventParts, DEFAULT_EVENT_SETUP} from '../../src/domain/events/eventParts';
import {getEventResultId} from '../../src/domain/events/events';
import {applyChangeToFields} from '../../src/domain/records/recordFields';

export const RALLY = {format: 'stages', name: 'Carpathian Rally', classes: [{name: 'Bronze'}]};
export const DAYS_TO_RALLY = 75;
const DAYS_SINCE_MOTO_DAY = 43;

/** `start` is a local date-time. `partFields` adds fields to the parts with those indexes. */
export function createEventRecords({eventId, start, partFields = {}, ...setup}) {
  const values = {...DEFAULT_EVENT_SETUP, dateTime: toOffsetDateTime(start), ...setup};
  const parts = createEventParts(values);
  const changes = buildEventCreationChanges({eventId, format: values.format, parts, values});
  return changes.map((change, index) => ({
    collection: change.collection,
    id: change.id,
    fields: {...applyChangeToFields(undefined, change), ...partFields[index - 1]},
  }));
}

export function createOverallRecord(eventId, raceClass, fields) {
  const id = getEventResultId(eventId, raceClass);
  return {collection: 'eventResults', id, fields: {eventId, raceClass, ...fields}};
}

export function createFinishFields(position) {
  return {status: 'completed', raceOutcome: 'finished', position};
}

export function createPastRally(date, {name = RALLY.name, positionGain = 0} = {}) {
  const eventId = `sample-rally-${date}`;
  const partFields = [72, 58, 61].map((position, index) => ({
    ...createFinishFields(position - positionGain),
    durationMin: 385 + 22 * index,
    distanceKm: 96 + 7 * index,
    elevationM: 3400 + 260 * index,
  }));
  return [
    ...createEventRecords({...RALLY, name, eventId, start: `${date}T07:00`, partFields}),
    createOverallRecord(eventId, 'Bronze', {
      raceOutcome: 'finished',
      position: 63 - positionGain,
      fieldSize: 148,
    }),
  ];
}

function createPastMotoDay(date) {
  const eventId = 'sample-moto-day';
  return [
    ...createEventRecords({
      eventId,
      format: 'motos',
      name: 'Sandhill MX',
      priority: 'tertiary',
      classes: [{name: 'Open B'}],
      start: `${date}T09:00`,
      startIntervalMin: 120,
      partFields: [undefined, 9, 7].map(createFinishFields),
    }),
    createOverallRecord(eventId, 'Open B', {raceOutcome: 'finished', position: 8, fieldSize: 24}),
  ];
}

/** The goal race, its edition in each earlier year, and a moto day. */
export function createEventHistory({today, dayCount}) {
  const rallyDate = addDays(today, DAYS_TO_RALLY);
  const editionCount = Math.floor((dayCount + DAYS_TO_RALLY) / 364);
  return [
    ...createEventRecords({
      ...RALLY,
      eventId: 'sample-rally',
      priority: 'primary',
      start: `${rallyDate}T07:00`,
      tempC: 18,
      humidityPct: 60,
    }),
    ...Array.from({length: editionCount}, (_, index) =>
      createPastRally(addDays(rallyDate, -364 * (index + 1))),
    ).flat(),
    ...(dayCount > DAYS_SINCE_MOTO_DAY
      ? createPastMotoDay(addDays(today, -DAYS_SINCE_MOTO_DAY))
      : []),
  ];
}
