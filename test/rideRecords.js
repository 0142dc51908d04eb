import {addDays, toLocalDate, toOffsetDateTime} from '../src/domain/dates';

/** With a sweat rate of 1.0 L/h: a loss of 2.6 L, 2,080 ml to drink and a 41% cramp risk. */
export const REFERENCE_RIDE = {
  name: 'Quarry loop',
  type: 'training',
  status: 'planned',
  plannedMin: 120,
  intensity: 3,
  tempC: 30,
  humidityPct: 50,
};

/** Builds the record of a ride that starts at 10:00, `dayOffset` days from today. */
export function buildRide(dayOffset, overrides) {
  const dateTime = toOffsetDateTime(`${addDays(toLocalDate(Date.now()), dayOffset)}T10:00`);
  return {
    collection: 'rides',
    id: `ride${dayOffset}`,
    fields: {...REFERENCE_RIDE, dateTime, ...overrides},
  };
}

export function buildRaceResult(dayOffset, overrides) {
  return buildRide(dayOffset, {
    name: 'Pine Hollow Enduro',
    type: 'race',
    status: 'completed',
    raceClass: 'Silver',
    raceOutcome: 'finished',
    position: 7,
    fieldSize: 48,
    ...overrides,
  });
}
