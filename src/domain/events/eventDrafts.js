// A draft holds the initial values of the event form. Each of its `classes` has a `name`, and the
// `previousName` by which the event's records reference it unless it is new.
import {toOffsetDateTime} from '../dates';
import {getRepeatStart} from '../rides/rideDrafts';
import {getRideDate} from '../rides/rides';

const DEFAULT_START_TIME = '09:00';

/** Returns a morning start on the date of a ride form's `values`. */
export function getDefaultEventStart(values) {
  return toOffsetDateTime(`${getRideDate(values)}T${DEFAULT_START_TIME}`);
}

export function createEventDraft(event) {
  const {tempC = null, humidityPct = null} =
    event.parts.find(part => part.status === 'planned') ?? event.parts.at(-1);
  return {
    name: event.name ?? null,
    priority: event.priority ?? null,
    dateTime: event.dateTime,
    classes: event.results.map(({raceClass = ''}) => ({name: raceClass, previousName: raceClass})),
    tempC,
    humidityPct,
  };
}

export function createEventRepeatDraft(event, now) {
  return {...createEventDraft(event), dateTime: getRepeatStart(event, now), repeatUntil: null};
}
