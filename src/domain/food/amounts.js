// Amounts are stored in grams. A food's `amountUnit` is the unit that the rider types them in.
import {parseNumber} from '../numberInput';
import {createUnit, FIXED_UNITS, ML_PER_FLUID_OUNCE, roundToDecimals} from '../units';

export const AMOUNT_UNITS = ['serving', 'g', 'oz', 'ml', 'fl_oz'];

const GRAMS_PER_OUNCE = 28.349523125;
// The household measures of US nutrition labels.
const ML_BY_MEASURE = {ml: 1, 'fl oz': ML_PER_FLUID_OUNCE, cup: 240, tbsp: 15, tsp: 5};
const VOLUME_PATTERN = /(?:^|\()([\d./ ]+) (ml|fl oz|cup|tbsp|tsp)s?(?:\)|,|$)/;
// From popcorn to honey. Any other ratio describes a prepared volume, or is an error.
const DENSITY_RANGE = {min: 0.03, max: 1.6};
const FRACTION_OPTIONS = {decimals: 2, allowsFractions: true};

function calculatePortionDensity({label, grams}) {
  const match = VOLUME_PATTERN.exec(label);
  return match && grams / (parseNumber(match[1], FRACTION_OPTIONS).value * ML_BY_MEASURE[match[2]]);
}

/** A product's values per 100 ml are stored as per 100 g, so its density counts as 1. */
export function getGramsPerMl({gramsPerMl, barcode, portions = []}) {
  const density = (barcode ? [] : portions)
    .map(calculatePortionDensity)
    .find(value => value >= DENSITY_RANGE.min && value <= DENSITY_RANGE.max);
  return gramsPerMl ?? roundToDecimals(density ?? 1, 4);
}

/** Returns the unit of a food or an entry. 'serving' is grams unless `portion` is passed. */
export function getAmountUnit(food, portion) {
  switch (food.amountUnit) {
    case 'serving':
      return portion
        ? createUnit('×', {...FRACTION_OPTIONS, metricPerUnit: portion.grams})
        : FIXED_UNITS.grams;
    case 'oz':
      return createUnit('oz', {...FRACTION_OPTIONS, metricPerUnit: GRAMS_PER_OUNCE});
    case 'ml':
      return createUnit('ml', {allowsThousands: true, metricPerUnit: getGramsPerMl(food)});
    case 'fl_oz':
      return createUnit('fl\u00A0oz', {
        ...FRACTION_OPTIONS,
        metricPerUnit: ML_PER_FLUID_OUNCE * getGramsPerMl(food),
      });
    default:
      return FIXED_UNITS.grams;
  }
}

export function countPortions(grams, portion) {
  return roundToDecimals(grams / portion.grams, 2);
}

/** Returns the portion that the amount of an item is counted in, if any. */
export function findPortion({food: {portions, amountUnit}, grams}) {
  return (
    portions.find(portion => portion.grams === grams) ??
    portions.find(portion => grams % (portion.grams / 2) === 0) ??
    (amountUnit === 'serving' ? portions[0] : undefined)
  );
}

/** Returns "1 bar" or "1.5 × bar". */
export function formatPortionCount(count, {label}) {
  return count === 1 ? label : `${count} × ${label.replace(/^1 (?=\D)/, '')}`;
}

export function findPortionLabel(item) {
  const portion = findPortion(item);
  return portion && (portion.grams === item.grams || item.food.amountUnit === 'serving')
    ? formatPortionCount(countPortions(item.grams, portion), portion)
    : null;
}
