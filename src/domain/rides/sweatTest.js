import fieldBounds from '../fieldBounds.json';
import {roundToDecimals} from '../units';
import {calculateSweatFactor} from './hydration';

/**
 * Returns the rate measured on a ride and the `sweatRateLph` for the profile. The latter is divided
 * by that ride's sweat factor, because every hydration plan multiplies by its own.
 */
export function evaluateSweatTest({
  weightBeforeKg,
  weightAfterKg,
  fluidDrunkMl,
  durationMin,
  tempC,
  intensity,
}) {
  const measuredLph = (weightBeforeKg - weightAfterKg + fluidDrunkMl / 1000) / (durationMin / 60);
  const sweatRateLph = roundToDecimals(measuredLph / calculateSweatFactor({tempC, intensity}), 2);
  const {min, max} = fieldBounds.Profile.sweatRateLph;
  return {measuredLph, sweatRateLph, isPlausible: sweatRateLph >= min && sweatRateLph <= max};
}
