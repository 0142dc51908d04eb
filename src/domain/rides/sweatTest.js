import {MINUTE_MS} from '../dates';
import fieldBounds from '../fieldBounds.json';
import {roundToDecimals} from '../units';
import {calculateSweatFactor} from './hydration';
import {getRecordedValue, getRideDurationMin} from './rides';

/**
 * Returns the time between the weigh-ins. Until it is typed, that is the recording's elapsed time,
 * because a rider also sweats while stopped.
 */
export function getSweatTestMin(ride) {
  const [startTime, endTime] = ['startTime', 'endTime'].map(name => getRecordedValue(ride, name));
  const elapsedMin = endTime && (Date.parse(endTime) - Date.parse(startTime)) / MINUTE_MS;
  return Math.round(ride.sweatTestMin ?? elapsedMin ?? getRideDurationMin(ride));
}

/**
 * Returns the rate measured on a ride and the `sweatRateLph` for the profile. The latter is divided
 * by that ride's sweat factor, because every hydration plan multiplies by its own.
 */
export function evaluateSweatTest({
  weightBeforeKg,
  weightAfterKg,
  fluidDrunkMl,
  sweatTestMin,
  tempC,
  intensity,
}) {
  const measuredLph = (weightBeforeKg - weightAfterKg + fluidDrunkMl / 1000) / (sweatTestMin / 60);
  const sweatRateLph = roundToDecimals(measuredLph / calculateSweatFactor({tempC, intensity}), 2);
  const {min, max} = fieldBounds.Profile.sweatRateLph;
  return {measuredLph, sweatRateLph, isPlausible: sweatRateLph >= min && sweatRateLph <= max};
}
