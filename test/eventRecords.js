import {createEventRecords} from '../dev/history/events';

export {createFinishFields, createOverallRecord as buildOverall} from '../dev/history/events';

/** Practice, then two motos each in 250 B and Open B, an hour apart, with ids `sandhill:<index>`. */
export function buildMotoDay(start, overrides) {
  const classes = [{name: '250 B'}, {name: 'Open B'}];
  const fields = {eventId: 'sandhill', format: 'motos', name: 'Sandhill MX', classes};
  return createEventRecords({...fields, start, ...overrides});
}

/** Five days of six hours in the Bronze class, with ids `rally:<index>`. */
export function buildRally(start, overrides) {
  const classes = [{name: 'Bronze'}];
  const fields = {eventId: 'rally', format: 'stages', name: 'Carpathian Rally', classes};
  return createEventRecords({...fields, dayCount: 5, start, ...overrides});
}
