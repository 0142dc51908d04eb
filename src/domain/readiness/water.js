import {sumValues} from '../statistics';
import {getSlotId} from './slots';

const WATER_ML_PER_KG = 35;

export function calculateWaterTargetMl(weightKg) {
  return WATER_ML_PER_KG * weightKg;
}

export function sumDrinksMl(snapshot, date) {
  return sumValues(snapshot.listOnDate('drinks', date).map(drink => drink.volumeMl));
}

/** Returns the drink of `date` with the latest `loggedAt`, or undefined. */
export function findLatestDrink(snapshot, date) {
  return snapshot
    .listOnDate('drinks', date)
    .filter(drink => drink.loggedAt)
    .sort((first, second) => Date.parse(first.loggedAt) - Date.parse(second.loggedAt))
    .at(-1);
}

/**
 * Returns the water intake of `date` as `{value, source}` in ml, or null when none was logged. A
 * total typed in the evening check-in replaces the drinks logged before it; later drinks add to it.
 */
export function getDayWater(snapshot, date) {
  const drinksMl = sumDrinksMl(snapshot, date);
  const checkIn = snapshot.getRecord('checkIns', getSlotId(date, 'evening'));
  if (checkIn?.waterMl != null) {
    const differenceMl = drinksMl - (checkIn.loggedWaterMl ?? 0);
    return {value: Math.max(0, checkIn.waterMl + differenceMl), source: 'manual'};
  }
  return drinksMl > 0 ? {value: drinksMl, source: 'drinks'} : null;
}
