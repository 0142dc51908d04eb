// Choosing whole units for two targets under several limits is a knapsack problem. A beam search
// solves it: each round adds one unit to the best selections of the round before. A selection is
// `{counts, sums}`. Its cost follows from `sums` alone, so only the best get their `counts` copied.
import {isDissolved} from './products';

const BEAM_WIDTH = 16;
// Among selections of similar accuracy, these prefer few products, more than one source of
// carbohydrate, and sodium from products that also have carbohydrate.
const PRODUCT_PENALTY = 0.15;
const CARBS_SHARE_PENALTY = 0.6;
const SALT_SHARE_PENALTY = 1.5;
const EMPTY_SUMS = {
  unitCount: 0,
  productCount: 0,
  carbsG: 0,
  dissolvedCarbsG: 0,
  sodiumMg: 0,
  magnesiumMg: 0,
  // Each product's total is squared, so these are lowest when several products share the amount.
  squaredSolidCarbs: 0,
  squaredSaltSodium: 0,
};

const square = value => value * value;

function createUnit(product, productIndex) {
  const {carbsG} = product;
  const sodiumMg = product.sodiumMg ?? 0;
  return {
    productIndex,
    carbsG,
    sodiumMg,
    magnesiumMg: product.magnesiumMg ?? 0,
    dissolvedCarbsG: isDissolved(product) ? carbsG : 0,
    squaredSolidCarbs: isDissolved(product) ? 0 : square(carbsG),
    squaredSaltSodium: carbsG === 0 ? square(sodiumMg) : 0,
  };
}

function canAddUnit(sums, unit, limits) {
  return (
    sums.unitCount + 1 <= limits.unitCount &&
    sums.carbsG + unit.carbsG <= limits.carbsG &&
    sums.dissolvedCarbsG + unit.dissolvedCarbsG <= limits.dissolvedCarbsG &&
    sums.sodiumMg + unit.sodiumMg <= limits.sodiumMg &&
    sums.magnesiumMg + unit.magnesiumMg <= limits.magnesiumMg
  );
}

function addUnitToSums({counts, sums}, unit) {
  const count = counts[unit.productIndex];
  const squareIncrease = 2 * count + 1;
  return {
    unitCount: sums.unitCount + 1,
    productCount: sums.productCount + (count === 0 ? 1 : 0),
    carbsG: sums.carbsG + unit.carbsG,
    dissolvedCarbsG: sums.dissolvedCarbsG + unit.dissolvedCarbsG,
    sodiumMg: sums.sodiumMg + unit.sodiumMg,
    magnesiumMg: sums.magnesiumMg + unit.magnesiumMg,
    squaredSolidCarbs: sums.squaredSolidCarbs + squareIncrease * unit.squaredSolidCarbs,
    squaredSaltSodium: sums.squaredSaltSodium + squareIncrease * unit.squaredSaltSodium,
  };
}

function addUnitToCounts({counts}, {productIndex}) {
  const newCounts = counts.slice();
  newCounts[productIndex] += 1;
  return newCounts;
}

function calculatePenalty(sums) {
  // The drink is one source, however many products are dissolved in it.
  const squaredCarbs = square(sums.dissolvedCarbsG) + sums.squaredSolidCarbs;
  return (
    PRODUCT_PENALTY * sums.productCount +
    (CARBS_SHARE_PENALTY * squaredCarbs) / square(sums.carbsG || 1) +
    (SALT_SHARE_PENALTY * sums.squaredSaltSodium) / square(sums.sodiumMg || 1)
  );
}

function calculateRating(sums, goals) {
  let cost = calculatePenalty(sums);
  let missedWeight = 0;
  goals.forEach(goal => {
    const error = Math.abs(sums[goal.field] - goal.target);
    cost += square(error / goal.scale);
    missedWeight += error > goal.tolerance ? goal.weight : 0;
  });
  return {cost, missedWeight};
}

/** Returns the distinct selections of the cheapest `extensions`. */
function selectBeam(extensions) {
  const selectionsByKey = new Map();
  extensions.sort((first, second) => first.rating.cost - second.rating.cost);
  for (const {parent, unit, sums} of extensions) {
    const counts = addUnitToCounts(parent, unit);
    selectionsByKey.set(counts.join(), {counts, sums});
    if (selectionsByKey.size === BEAM_WIDTH) {
      break;
    }
  }
  return [...selectionsByKey.values()];
}

/**
 * Returns `[{product, count}]` within `limits`, the maxima that canAddUnit checks. Each of `goals` is
 * `{field, target, scale, tolerance, weight}`. The result has the lowest total `weight` of goals
 * missed by more than their `tolerance`, and then the lowest errors in units of `scale`.
 */
export function selectUnits({products, goals, limits}) {
  const units = products.map(createUnit);
  const isBelowTarget = ({sums}) => goals.some(({field, target}) => sums[field] < target);
  const listExtensions = parent =>
    units
      .filter(unit => canAddUnit(parent.sums, unit, limits))
      .map(unit => {
        const sums = addUnitToSums(parent, unit);
        return {parent, unit, sums, rating: calculateRating(sums, goals)};
      });

  let bestCounts = products.map(() => 0);
  let bestRating = calculateRating(EMPTY_SUMS, goals);
  let beam = [{counts: bestCounts, sums: EMPTY_SUMS}];
  while (beam.length > 0) {
    const extensions = beam.filter(isBelowTarget).flatMap(listExtensions);
    for (const {parent, unit, rating} of extensions) {
      if ((rating.missedWeight - bestRating.missedWeight || rating.cost - bestRating.cost) < 0) {
        bestCounts = addUnitToCounts(parent, unit);
        bestRating = rating;
      }
    }
    beam = selectBeam(extensions);
  }
  return products
    .map((product, index) => ({product, count: bestCounts[index]}))
    .filter(item => item.count > 0);
}
