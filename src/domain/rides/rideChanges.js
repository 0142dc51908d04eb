import {buildCreateChange, buildUpdateChanges} from '../records/recordChanges';
import {listWeeklyRepeats} from './localTime';

const TEXT_FIELDS = ['name', 'notes', 'raceClass'];
const CLEARED_CRAMP_FIELDS = {crampAreas: null, crampOnsetMin: null};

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
    armPump: null,
    ...CLEARED_CRAMP_FIELDS,
  },
};

export function trimTextFields(fields) {
  return Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [
      name,
      TEXT_FIELDS.includes(name) ? value?.trim() || null : value,
    ]),
  );
}

/**
 * Creates a planned ride, and with `repeatUntil` a copy each week up to that date. A forecast holds
 * for one week only, so the copies have no conditions.
 */
export function buildRideCreationChanges(id, {repeatUntil, ...values}) {
  const fields = {...trimTextFields(values), status: 'planned'};
  const {tempC, humidityPct, ...repeatedFields} = fields;
  return [
    buildCreateChange('rides', id, fields),
    ...listWeeklyRepeats(fields.dateTime, repeatUntil).map((dateTime, index) =>
      buildCreateChange('rides', `${id}-${index + 1}`, {...repeatedFields, dateTime}),
    ),
  ];
}

export function buildRideUpdateChanges(ride, fields) {
  return buildUpdateChanges('rides', ride, {
    ...trimTextFields(fields),
    ...(fields.status && {isCompletedByRecording: null}),
    ...(fields.didCramp === false && CLEARED_CRAMP_FIELDS),
    ...CLEARED_FIELDS_BY_OUTCOME[fields.raceOutcome],
  });
}
