import {toOffsetDateTime} from '../src/domain/dates';
import {buildEventCreationChanges} from '../src/domain/events/eventChanges';
import {createEventParts, DEFAULT_EVENT_SETUP} from '../src/domain/events/eventParts';
import {getEventResultId} from '../src/domain/events/events';
import {applyChangeToFields} from '../src/domain/records/recordFields';

/** `start` is a local date-time. `partFields` adds fields to the parts with those indexes. */
function buildEvent({eventId, start, partFields = {}, ...overrides}) {
  const values = {...DEFAULT_EVENT_SETUP, dateTime: toOffsetDateTime(start), ...overrides};
  const parts = createEventParts(values);
  const changes = buildEventCreationChanges({eventId, format: values.format, parts, values});
  return changes.map((change, index) => ({
    collection: change.collection,
    id: change.id,
    fields: {...applyChangeToFields(undefined, change), ...partFields[index - 1]},
  }));
}

/** Practice, then two motos each in 250 B and Open B, an hour apart. Part ids are `sandhill:<index>`. */
export function buildMotoDay(start, overrides) {
  const classes = [{name: '250 B'}, {name: 'Open B'}];
  const fields = {eventId: 'sandhill', format: 'motos', name: 'Sandhill MX', classes};
  return buildEvent({...fields, start, ...overrides});
}

/** Five days of six hours in the Bronze class. Part ids are `rally:<index>`. */
export function buildRally(start, overrides) {
  const classes = [{name: 'Bronze'}];
  const fields = {eventId: 'rally', format: 'stages', name: 'Carpathian Rally', classes};
  return buildEvent({...fields, dayCount: 5, start, ...overrides});
}

export function buildOverall(eventId, raceClass, fields) {
  const id = getEventResultId(eventId, raceClass);
  return {collection: 'eventResults', id, fields: {eventId, raceClass, ...fields}};
}

export function createFinishFields(position) {
  return {status: 'completed', raceOutcome: 'finished', position};
}
