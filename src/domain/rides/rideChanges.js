import {buildCreateChange, buildUpdateChanges} from '../records/recordChanges';

const TEXT_FIELDS = ['name', 'notes', 'raceClass'];

/** For each race outcome, the result fields that cannot have a value. */
const CLEARED_FIELDS_BY_OUTCOME = {
  dnf: {position: null},
  dns: {
    position: null,
    distanceKm: null,
    elevationM: null,
    durationMin: null,
    effort: null,
    didCramp: null,
  },
};

function trimTextFields(fields) {
  return Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [
      name,
      TEXT_FIELDS.includes(name) ? value?.trim() || null : value,
    ]),
  );
}

export function buildRideCreation(id, fields) {
  return [buildCreateChange('rides', id, {...trimTextFields(fields), status: 'planned'})];
}

export function buildRideUpdate(ride, fields) {
  return buildUpdateChanges('rides', ride, {
    ...trimTextFields(fields),
    ...CLEARED_FIELDS_BY_OUTCOME[fields.raceOutcome],
  });
}
