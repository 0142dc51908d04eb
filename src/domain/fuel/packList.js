// An item is `{product, count}`. A leg is the part of a ride between two service stops.
import {MAX_MAGNESIUM_MG, MAX_SODIUM_MG_PER_HOUR, roundParts} from '../rides/hydration';
import {calculatePeriodIntake} from '../rides/intakeSchedule';
import {sumValues} from '../statistics';
import {listLegPeriods} from './serviceStops';
import {selectUnits} from './unitSelection';

export const MAX_CARBS_G_PER_HOUR = 90;
export const MAX_DISSOLVED_CARBS_G_PER_ML = 0.08;
const MAX_UNITS_PER_HOUR = 20;
export const PACK_GOALS = {
  carbsG: {toleranceRatio: 0.15, weight: 2},
  sodiumMg: {toleranceRatio: 0.25, weight: 1},
};

const sumField = (legs, field) => sumValues(legs.map(leg => leg[field]));

export function sumItems(items, field) {
  return sumValues(items.map(({product, count}) => count * (product[field] ?? 0)));
}

function splitIntoLegs(plan, serviceStopsMin) {
  const {plannedMin, carbsG} = plan;
  const periods = listLegPeriods({serviceStopsMin, plannedMin});
  const carbsParts = roundParts(periods.map(period => (carbsG * period.durationMin) / plannedMin));
  return periods.map((period, index) => ({
    ...period,
    fluidMl: calculatePeriodIntake(plan, 'fluidMl', period),
    sodiumMg: calculatePeriodIntake(plan, 'sodiumMg', period),
    carbsG: carbsParts[index],
  }));
}

/** Selects the items of `leg`, which also offset the rounding errors of `packedLegs`. */
function selectLegItems(leg, packedLegs, products) {
  const packedItems = packedLegs.flatMap(({items}) => items);
  const goals = Object.entries(PACK_GOALS).map(([field, {toleranceRatio, weight}]) => {
    const runningTotal = sumField([...packedLegs, leg], field);
    return {
      field,
      weight,
      target: runningTotal - sumItems(packedItems, field),
      tolerance: toleranceRatio * runningTotal,
      scale: toleranceRatio * Math.max(1, leg[field]),
    };
  });
  const [carbsGoal] = goals;
  const scaleToLeg = amountPerHour => (amountPerHour * leg.durationMin) / 60;
  const limits = {
    unitCount: scaleToLeg(MAX_UNITS_PER_HOUR),
    carbsG: Math.min(scaleToLeg(MAX_CARBS_G_PER_HOUR), carbsGoal.target + carbsGoal.tolerance),
    dissolvedCarbsG: MAX_DISSOLVED_CARBS_G_PER_ML * leg.fluidMl,
    sodiumMg: scaleToLeg(MAX_SODIUM_MG_PER_HOUR),
    magnesiumMg:
      sumField([...packedLegs, leg], 'maxMagnesiumMg') - sumItems(packedItems, 'magnesiumMg'),
  };
  return selectUnits({products, goals, limits});
}

function mergeItems(items, products) {
  return products
    .map(product => ({
      product,
      count: sumField(
        items.filter(item => item.product === product),
        'count',
      ),
    }))
    .filter(item => item.count > 0);
}

/**
 * Packs `periods`, each `{durationMin, fluidMl, sodiumMg, carbsG}`, with the `products` that are not
 * excluded. Returns `{legs, items}`: the periods with their own `items`, and all items together.
 */
export function packPeriods(periods, products) {
  const includedProducts = products.filter(product => !product.isExcluded);
  const totalMin = sumField(periods, 'durationMin');
  const legsByPeriod = new Map();
  // The longest period is packed last, because it can correct the totals the most.
  [...periods]
    .sort((first, second) => first.durationMin - second.durationMin)
    .forEach(period => {
      const maxMagnesiumMg = Math.floor((MAX_MAGNESIUM_MG * period.durationMin) / totalMin);
      const leg = {...period, maxMagnesiumMg};
      const items = selectLegItems(leg, [...legsByPeriod.values()], includedProducts);
      legsByPeriod.set(period, {...leg, items});
    });
  const legs = periods.map(period => legsByPeriod.get(period));
  const legItems = legs.flatMap(leg => leg.items);
  return {legs, items: mergeItems(legItems, includedProducts)};
}

/**
 * Turns a `plan` from calculateRidePlan into whole units of the `products` that are not excluded.
 *
 * - `legs`: `[{startMin, endMin, durationMin, fluidMl, sodiumMg, carbsG, items}]`, whose amounts are
 *   the planned ones.
 * - `items`: those of all legs together.
 * - `deviations`: `[{field, amount}]` for each total outside its tolerance. A shortfall is negative.
 */
export function calculatePackList({plan, serviceStopsMin, products}) {
  const {legs, items} = packPeriods(splitIntoLegs(plan, serviceStopsMin), products);
  const deviations = Object.keys(PACK_GOALS)
    .map(field => ({field, amount: sumItems(items, field) - plan[field]}))
    .filter(({field, amount}) => Math.abs(amount) > PACK_GOALS[field].toleranceRatio * plan[field]);
  return {legs, items, deviations};
}
