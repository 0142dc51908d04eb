import {getUnits} from '../units';
import {hasRideConditions} from './rides';

const FAHRENHEIT = getUnits('imperial').temperature;
const EXTREME_INDEX_F = 125;
export const HEAT_LEVELS = [
  {level: 'high', minIndexF: 90},
  {level: 'dangerous', minIndexF: 103},
  {level: 'extreme', minIndexF: EXTREME_INDEX_F},
];

function calculateRegressionF(tempF, humidityPct) {
  return (
    -42.379 +
    2.04901523 * tempF +
    10.14333127 * humidityPct -
    0.22475541 * tempF * humidityPct -
    0.00683783 * tempF ** 2 -
    0.05481717 * humidityPct ** 2 +
    0.00122874 * tempF ** 2 * humidityPct +
    0.00085282 * tempF * humidityPct ** 2 -
    0.00000199 * tempF ** 2 * humidityPct ** 2
  );
}

function calculateAdjustmentF(tempF, humidityPct) {
  if (humidityPct < 13 && tempF >= 80 && tempF <= 112) {
    return -((13 - humidityPct) / 4) * Math.sqrt((17 - Math.abs(tempF - 95)) / 17);
  }
  if (humidityPct > 85 && tempF >= 80 && tempF <= 87) {
    return ((humidityPct - 85) / 10) * ((87 - tempF) / 5);
  }
  return 0;
}

/** Implements https://www.wpc.ncep.noaa.gov/html/heatindex_equation.shtml. */
export function calculateHeatIndexC({tempC, humidityPct}) {
  const tempF = FAHRENHEIT.toDisplay(tempC);
  const simpleIndexF = 0.5 * (tempF + 61 + (tempF - 68) * 1.2 + humidityPct * 0.094);
  return FAHRENHEIT.toMetric(
    (simpleIndexF + tempF) / 2 < 80
      ? simpleIndexF
      : calculateRegressionF(tempF, humidityPct) + calculateAdjustmentF(tempF, humidityPct),
  );
}

/**
 * Returns `{level, isDangerous, indexC}`, or null below the high level and for a ride without
 * conditions. `indexC` is clamped at the extreme level, beyond which the regression diverges.
 */
export function getRideHeat(ride) {
  if (!hasRideConditions(ride)) {
    return null;
  }
  const indexF = Math.min(FAHRENHEIT.toDisplay(calculateHeatIndexC(ride)), EXTREME_INDEX_F);
  const {level} = HEAT_LEVELS.findLast(({minIndexF}) => Math.round(indexF) >= minIndexF) ?? {};
  return level ? {level, isDangerous: level !== 'high', indexC: FAHRENHEIT.toMetric(indexF)} : null;
}
