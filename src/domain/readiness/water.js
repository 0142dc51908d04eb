import {addDays} from '../dates';
import {listFoodDrinks} from '../food/drinks';
import {sumValues} from '../statistics';
import {getSlotId} from './slots';

export const WATER_ML_PER_KG = 35;

// Format 1 has records without a time, which count as the oldest.
const toTimestampMs = dateTime => (dateTime ? Date.parse(dateTime) : 0);
const isLoggedAfter = (drink, dateTime) => toTimestampMs(drink.loggedAt) > toTimestampMs(dateTime);
const sumVolumesMl = drinks => sumValues(drinks.map(drink => drink.volumeMl));

export function calculateWaterTargetMl(weightKg) {
  return WATER_ML_PER_KG * weightKg;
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
 * Lists the check-ins with a typed water total for `date`, in the order typed. That evening's
 * check-in and the next morning's both ask for it.
 */
export function listWaterCheckIns(snapshot, date) {
  return [getSlotId(date, 'evening'), getSlotId(addDays(date, 1), 'morning')]
    .map(id => snapshot.getRecord('checkIns', id))
    .filter(checkIn => checkIn?.waterMl != null)
    .sort(
      (first, second) => toTimestampMs(first.waterTypedAt) - toTimestampMs(second.waterTypedAt),
    );
}

/** Whether a total typed after `drink` has replaced it. */
export function isDrinkSuperseded(snapshot, drink) {
  return listWaterCheckIns(snapshot, drink.date).some(
    ({waterTypedAt}) => !isLoggedAfter(drink, waterTypedAt),
  );
}

function sumLaterDrinksMl(drinks, {slot, waterTypedAt, loggedWaterMl = 0}) {
  if (waterTypedAt) {
    return sumVolumesMl(drinks.filter(drink => isLoggedAfter(drink, waterTypedAt)));
  }
  // Instead of a time, format 1 stores the sum of the drinks logged before an evening's total.
  return slot === 'evening' ? Math.max(0, sumVolumesMl(drinks) - loggedWaterMl) : 0;
}

/**
 * Returns the water intake of `date` as `{value, source}` in ml, or null when none was logged: the
 * latest typed total plus the drinks logged after it, or else the sum of all drinks.
 */
export function getDayWater(snapshot, date) {
  const checkIn = listWaterCheckIns(snapshot, date).at(-1);
  // The next morning's total covers the whole day, including meals that are logged later.
  const foodDrinks = checkIn?.slot === 'morning' ? [] : listFoodDrinks(snapshot, date);
  const drinks = snapshot.listOnDate('drinks', date).concat(foodDrinks);
  if (checkIn) {
    return {value: checkIn.waterMl + sumLaterDrinksMl(drinks, checkIn), source: 'manual'};
  }
  return drinks.length > 0 ? {value: sumVolumesMl(drinks), source: 'drinks'} : null;
}
