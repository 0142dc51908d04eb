// Choosing whole units for two targets under several limits is a knapsack problem. A beam search
// solves it: each round adds one unit to the best selections of the round before.
import {isDissolved} from './products';

const BEAM_WIDTH = 16;
const NO_AMOUNTS = {unitCount: 0, carbsG: 0, dissolvedCarbsG: 0, sodiumMg: 0, magnesiumMg: 0};
const AMOUNT_FIELDS = Object.keys(NO_AMOUNTS);
// Among selections of similar accuracy, these prefer few products, more than one source of
// carbohydrate, and sodium from products that also have carbohydrate.
const PRODUCT_PENALTY = 0.15;
const CARBS_SHARE_PENALTY = 0.6;
const SALT_SHARE_PENALTY = 1.5;

function addUnit({counts, amounts}, product, index) {
  return {
    counts: counts.map((count, countIndex) => (countIndex === index ? count + 1 : count)),
    amounts: {
      unitCount: amounts.unitCount + 1,
      carbsG: amounts.carbsG + product.carbsG,
      dissolvedCarbsG: amounts.dissolvedCarbsG + (isDissolved(product) ? product.carbsG : 0),
      sodiumMg: amounts.sodiumMg + (product.sodiumMg ?? 0),
      magnesiumMg: amounts.magnesiumMg + (product.magnesiumMg ?? 0),
    },
  };
}

function calculatePenalty({counts, amounts}, products) {
  const calculateSquaredShare = (field, amount) => (amount / (amounts[field] || 1)) ** 2;
  // The drink is one source, however many products are dissolved in it.
  let penalty = CARBS_SHARE_PENALTY * calculateSquaredShare('carbsG', amounts.dissolvedCarbsG);
  products.forEach((product, index) => {
    const count = counts[index];
    if (count === 0) {
      return;
    }
    penalty += PRODUCT_PENALTY;
    if (product.carbsG === 0) {
      penalty +=
        SALT_SHARE_PENALTY * calculateSquaredShare('sodiumMg', count * (product.sodiumMg ?? 0));
    } else if (!isDissolved(product)) {
      penalty += CARBS_SHARE_PENALTY * calculateSquaredShare('carbsG', count * product.carbsG);
    }
  });
  return penalty;
}

function evaluateSelection({counts, amounts}, products, goals) {
  let cost = calculatePenalty({counts, amounts}, products);
  let missedWeight = 0;
  goals.forEach(({field, target, scale, tolerance, weight}) => {
    const error = Math.abs(amounts[field] - target);
    cost += (error / scale) ** 2;
    missedWeight += error > tolerance ? weight : 0;
  });
  return {counts, amounts, cost, missedWeight};
}

/**
 * Returns `[{product, count}]` within `limits`, which has a maximum for each of AMOUNT_FIELDS. Each
 * of `goals` is `{field, target, scale, tolerance, weight}`. The result has the lowest total `weight`
 * of goals missed by more than their `tolerance`, and then the lowest errors in units of `scale`.
 */
export function selectUnits({products, goals, limits}) {
  const evaluate = selection => evaluateSelection(selection, products, goals);
  let best = evaluate({counts: products.map(() => 0), amounts: NO_AMOUNTS});
  let beam = [best];

  while (beam.length > 0) {
    const extensions = beam
      .flatMap(selection => products.map((product, index) => addUnit(selection, product, index)))
      .filter(({amounts}) => AMOUNT_FIELDS.every(field => amounts[field] <= limits[field]));
    const extensionsByKey = new Map(
      extensions.map(selection => [selection.counts.join(), selection]),
    );
    const candidates = [...extensionsByKey.values()].map(evaluate);
    for (const candidate of candidates) {
      if ((candidate.missedWeight - best.missedWeight || candidate.cost - best.cost) < 0) {
        best = candidate;
      }
    }
    beam = candidates.sort((first, second) => first.cost - second.cost).slice(0, BEAM_WIDTH);
  }
  return products
    .map((product, index) => ({product, count: best.counts[index]}))
    .filter(item => item.count > 0);
}
