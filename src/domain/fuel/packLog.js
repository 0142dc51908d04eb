// A ride's intake is one food entry and one drink. Their id is derived from the ride's, so logging
// again, also on another phone, replaces them. An intake is `{fluidMl, carbsG, proteinG, fatG}`.
import fieldBounds from '../fieldBounds.json';
import {KCAL_PER_G, MACRO_NAMES, pickNutrients} from '../food/nutrients';
import {buildCreateChange, buildDeleteChange, buildUpdateChanges} from '../records/recordChanges';
import {getRideDate, getRideDurationMin} from '../rides/rides';
import {sumValues} from '../statistics';
import {getPackIntakeId} from './packIntakeId';
import {sumItems} from './packList';

export const PACK_SHARES = {all: 1, most: 0.75, half: 0.5, none: 0};

export const INTAKE_BOUNDS = {fluidMl: fieldBounds.Drink.volumeMl, ...fieldBounds.FoodEntry};

/** `loggedAt` is the start, so that a day's water total typed after the ride includes the drink. */
function getTimeFields(ride) {
  return {date: getRideDate(ride), loggedAt: new Date(ride.dateTime).toISOString()};
}

const NO_PIT = {durationMin: 0, fluidMl: 0, carbsG: 0, items: []};

/**
 * Returns the `pack` that a ride keeps once logged, so later settings do not change its history. It
 * includes the one of the day's `pits` (see getDayFuel) that ends with the start of `ride`.
 */
export function summarizePack({ride, plan, packList, pits}) {
  const pit = pits.find(({nextRideId}) => nextRideId === ride.id) ?? NO_PIT;
  const items = [...packList.items, ...pit.items];
  const getHourlyAmount = field =>
    Math.round(((plan[field] + pit[field]) * 60) / (plan.plannedMin + pit.durationMin));
  return {
    fluidMl: plan.fluidMl + pit.fluidMl,
    ...Object.fromEntries(MACRO_NAMES.map(name => [name, Math.round(sumItems(items, name))])),
    plannedCarbsGPerHour: getHourlyAmount('carbsG'),
    plannedFluidMlPerHour: getHourlyAmount('fluidMl'),
    pitMin: pit.durationMin,
  };
}

function scalePack(pack, ratio) {
  return Object.fromEntries(
    ['fluidMl', ...MACRO_NAMES].map(name => [
      name,
      Math.min(Math.round(pack[name] * ratio), INTAKE_BOUNDS[name].max),
    ]),
  );
}

/** Returns the intake for a key of PACK_SHARES. */
export function calculateShareIntake(pack, share) {
  return scalePack(pack, PACK_SHARES[share]);
}

/** Returns the intake for typed amounts, with protein and fat in the proportions of `pack`. */
export function completeIntake(pack, {fluidMl, carbsG}) {
  return {...scalePack(pack, pack.carbsG > 0 ? carbsG / pack.carbsG : 0), fluidMl, carbsG};
}

/** Returns the key of PACK_SHARES that gives `intake`, or null if it is absent or was edited. */
export function findPackShare(pack, intake) {
  const isMatch = ({fluidMl, carbsG}) => fluidMl === intake?.fluidMl && carbsG === intake.carbsG;
  return Object.keys(PACK_SHARES).find(share => isMatch(calculateShareIntake(pack, share))) ?? null;
}

/** Returns the intake recorded in the food and water logs, or null before the first answer. */
export function getLoggedIntake(snapshot, ride) {
  if (!ride.pack) {
    return null;
  }
  const {kcal: _kcal, ...macros} = pickNutrients(
    snapshot.getRecord('foodEntries', getPackIntakeId(ride)) ?? {},
  );
  return {fluidMl: snapshot.getRecord('drinks', getPackIntakeId(ride))?.volumeMl ?? 0, ...macros};
}

/** Returns the `{fluidMl, carbsG}` of `intake` per hour of `ride` and of its pack's pit time. */
export function calculateHourlyIntake(ride, {fluidMl, carbsG}) {
  const durationMin = getRideDurationMin(ride) + (ride.pack.pitMin ?? 0);
  const hourCount = Math.max(durationMin, fieldBounds.Ride.durationMin.min) / 60;
  return {fluidMl: Math.round(fluidMl / hourCount), carbsG: Math.round(carbsG / hourCount)};
}

function buildDrinkChanges({snapshot, ride, intake: {fluidMl: volumeMl}}) {
  const id = getPackIntakeId(ride);
  const drink = snapshot.getRecord('drinks', id);
  if (volumeMl < INTAKE_BOUNDS.fluidMl.min) {
    return [buildDeleteChange('drinks', id)];
  }
  return drink
    ? buildUpdateChanges('drinks', drink, {volumeMl})
    : [buildCreateChange('drinks', id, {...getTimeFields(ride), volumeMl})];
}

function buildFoodEntryChanges({snapshot, ride, intake, entryName}) {
  const id = getPackIntakeId(ride);
  const entry = snapshot.getRecord('foodEntries', id);
  const kcal = sumValues(MACRO_NAMES.map(name => KCAL_PER_G[name] * intake[name]));
  const nutrients = pickNutrients({...intake, kcal});
  if (kcal === 0) {
    return [buildDeleteChange('foodEntries', id)];
  }
  if (!entry) {
    const fields = {...getTimeFields(ride), name: entryName, meal: 'snack', source: 'manual'};
    return [buildCreateChange('foodEntries', id, {...fields, ...nutrients})];
  }
  // A change of fluid alone keeps the corrections that the rider made in the food log.
  return entry.carbsG === intake.carbsG ? [] : buildUpdateChanges('foodEntries', entry, nutrients);
}

/**
 * Logs `intake` for `ride`. `entryName` names a new food entry. An amount of 0 deletes its record
 * even if this phone has none, because an offline phone may have logged one earlier.
 */
export function buildPackLogChanges({snapshot, ride, pack, intake, entryName}) {
  return [
    ...buildUpdateChanges('rides', ride, {pack}),
    ...buildDrinkChanges({snapshot, ride, intake}),
    ...buildFoodEntryChanges({snapshot, ride, intake, entryName}),
  ];
}

/** Moves the logged intake of `ride` with it when its start is corrected to `dateTime`. */
export function buildPackMoveChanges({snapshot, ride, dateTime = ride.dateTime}) {
  if (!ride.pack || dateTime === ride.dateTime) {
    return [];
  }
  return ['drinks', 'foodEntries'].flatMap(collection => {
    const record = snapshot.getRecord(collection, getPackIntakeId(ride));
    return record ? buildUpdateChanges(collection, record, getTimeFields({dateTime})) : [];
  });
}
