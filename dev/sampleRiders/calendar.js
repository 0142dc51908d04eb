import {addDays} from '../../src/domain/dates';
import {addRecording} from '../history/recordings';
import {createResultFields, createRideRecord} from '../history/rides';

const FORECAST_DAY_COUNT = 7;

export const WEDNESDAY = 3;
export const SATURDAY = 6;
export const SUNDAY = 7;

/** Lists the integers from `first` to `last`, both included. */
export function listWeekOffsets(first, last) {
  return Array.from({length: last - first + 1}, (_, index) => first + index);
}

export const hasForecast = (date, today) => date <= addDays(today, FORECAST_DAY_COUNT);

/**
 * Returns the records of a ride with `fields`: with a result and a watch file before `today`, else
 * as planned. `weekOffset` makes older laps slower and gives each week its own route.
 */
export function createRideRecords({
  date,
  time,
  weekOffset,
  today,
  random,
  resultFields,
  ...fields
}) {
  if (date >= today) {
    const conditions = hasForecast(date, today) && {tempC: 24, humidityPct: 55};
    return [createRideRecord(date, time, {...fields, ...conditions, status: 'planned'})];
  }
  const result = {...createResultFields(fields.plannedMin, random), ...resultFields};
  return addRecording(createRideRecord(date, time, {...fields, ...result}), -weekOffset);
}
