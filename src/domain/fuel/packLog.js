// A ride's intake is one food entry and one drink. Their id is derived from the ride's, so logging
// again, also on another phone, replaces them. An intake is `{fluidMl, carbsG, proteinG, fatG}`.
import fieldBounds from '../fieldBounds.json';
import {MACRO_NAMES, pickNutrients} from '../food/nutrients';
import {buildCreateChange, buildDeleteChange, buildUpdateChanges} from '../records/recordChanges';
import {getRideDate, getRideDurationMin} from '../rides/rides';
import {sumItems} from './packList';

export const PACK_SHARES = {all: 1, most: 0.75, half: 0.5, none: 0};

export const INTAKE_BOUNDS = {fluidMl: fieldBounds.Drink.volumeMl, ...fieldBounds.FoodEntry};

const getIntakeId = ride => `pack:${ride.id}`;

/** `loggedAt` is the start, so that a day's water total typed after the ride includes the drink. */
function getTimeFields(ride) {
  return {date: getRideDate(ride), loggedAt: new Date(ride.dateTime).toISOString()};
}

/** Returns the `pack` that a ride keeps once logged, so later settings do not change its history. */
export function summarizePack(plan, {items}) {
  return {
    fluidMl: plan.fluidMl,
    ...Object.fromEntries(MACRO_NAMES.map(name => [name, Math.round(sumItems(items, name))])),
    plannedCarbsGPerHour: plan.carbsGPerHour,
    plannedFluidMlPerHour: Math.round((plan.fluidMl * 60) / plan.plannedMin),
  };
}

/** Returns the intake for a key of PACK_SHARES. */
export function calculateShareIntake(pack, share) {
  return Object.fromEntries(
    ['fluidMl', ...MACRO_NAMES].map(name => [
      name,
      Math.min(Math.round(pack[name] * PACK_SHARES[share]), INTAKE_BOUNDS[name].max),
    ]),
  );
}

/** Returns the key of PACK_SHARES that gives `intake`, or null if it is absent or was edited. */
export function findPackShare(pack, intake) {
  const isMatch = ({fluidMl, carbsG}) => fluidMl === intake?.fluidMl && carbsG === intake.carbsG;
  return Object.keys(PACK_SHARES).find(share => isMatch(calculateShareIntake(pack, share))) ?? null;
}

/** Returns the intake as it stands in the food and water logs, or null before the first answer. */
export function getLoggedIntake(snapshot, ride) {
  if (!ride.pack) {
    return null;
  }
  const {kcal: _kcal, ...macros} = pickNutrients(
    snapshot.getRecord('foodEntries', getIntakeId(ride)) ?? {},
  );
  return {fluidMl: snapshot.getRecord('drinks', getIntakeId(ride))?.volumeMl ?? 0, ...macros};
}

/** Returns the `{fluidMl, carbsG}` of `intake` per hour ridden. */
export function calculateHourlyIntake(ride, {fluidMl, carbsG}) {
  const hourCount = Math.max(getRideDurationMin(ride), fieldBounds.Ride.durationMin.min) / 60;
  return {fluidMl: Math.round(fluidMl / hourCount), carbsG: Math.round(carbsG / hourCount)};
}

/** Logs `intake` for `ride`. `entryName` names a new food entry. */
export function buildPackLogChanges({snapshot, ride, pack, intake, entryName}) {
  const id = getIntakeId(ride);
  const kcal = 4 * (intake.carbsG + intake.proteinG) + 9 * intake.fatG;
  const nutrients = pickNutrients({...intake, kcal});

  const buildRecordChanges = ({collection, isEmpty, amounts, defaults}) => {
    const record = snapshot.getRecord(collection, id);
    if (isEmpty) {
      // Also without a record, because an offline phone may have logged one earlier.
      return [buildDeleteChange(collection, id)];
    }
    return record
      ? buildUpdateChanges(collection, record, amounts)
      : [buildCreateChange(collection, id, {...getTimeFields(ride), ...defaults, ...amounts})];
  };

  return [
    ...buildUpdateChanges('rides', ride, {pack}),
    ...buildRecordChanges({
      collection: 'drinks',
      isEmpty: intake.fluidMl < INTAKE_BOUNDS.fluidMl.min,
      amounts: {volumeMl: intake.fluidMl},
    }),
    ...buildRecordChanges({
      collection: 'foodEntries',
      isEmpty: nutrients.kcal === 0,
      amounts: nutrients,
      defaults: {name: entryName, meal: 'snack', source: 'manual'},
    }),
  ];
}

/** Moves the logged intake of `ride` with it when its start is corrected to `dateTime`. */
export function buildPackMoveChanges({snapshot, ride, dateTime}) {
  return ['drinks', 'foodEntries'].flatMap(collection => {
    const record = ride.pack && dateTime && snapshot.getRecord(collection, getIntakeId(ride));
    return record ? buildUpdateChanges(collection, record, getTimeFields({dateTime})) : [];
  });
}
