import {clamp} from './statistics';
import {roundToDecimals} from './units';

const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
// Groups: integer part, thousands separator, fraction after a different separator.
const GROUPED_PATTERN = /^([1-9]\d{0,2}([ .,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const DURATION_PATTERN = /^(\d{1,2})(?::([0-5]\d)| ?h(?: ?([0-5]?\d)(?: ?m(?:in)?)?)?)$/i;
const FRACTION_PATTERN = /^(?:(\d+) +)?(\d+) ?[/⁄] ?([1-9]\d*)$/;
const VULGAR_FRACTION_PATTERN = /[¼-¾⅐-⅞]/;
// Absorbs floating-point error in a converted bound: 131 °F is 55.00000000000001 °C.
const METRIC_DECIMALS = 8;
const INPUT_DECIMALS = 2;
const MIN_ROUNDED_INPUT_VALUE = 10;

/** Reads "1/2", "1 1/2" or "1½". "11/2" may be 1½ without its space, so it is not read. */
function parseFraction(text) {
  const expandedText = text.replace(
    VULGAR_FRACTION_PATTERN,
    glyph => ` ${glyph.normalize('NFKD')}`,
  );
  const [, whole = 0, numerator, denominator] = FRACTION_PATTERN.exec(expandedText.trim()) ?? [];
  const fraction = numerator / denominator;
  return fraction < 1 || numerator?.length === 1 ? {value: Number(whole) + fraction} : null;
}

/** Reads typed text as `{value}`, or as `{error: 'ambiguous' | 'invalid'}`. Empty text is null. */
export function parseNumber(text, {allowsThousands, allowsFractions, minutesPerUnit} = {}) {
  const normalizedText = text.trim().replace(/\s+/g, ' ').replace('−', '-');
  if (normalizedText === '') {
    return {value: null};
  }
  const duration = minutesPerUnit && DURATION_PATTERN.exec(normalizedText);
  if (duration) {
    const minutes = Number(duration[1]) * 60 + Number(duration[2] ?? duration[3] ?? 0);
    return {value: minutes / minutesPerUnit};
  }
  const fraction = allowsFractions && parseFraction(normalizedText);
  if (fraction) {
    return fraction;
  }
  const grouped = GROUPED_PATTERN.exec(normalizedText);
  if (grouped) {
    const value = Number(`${grouped[1].replace(/\D/g, '')}.${grouped[3] ?? 0}`);
    return allowsThousands ? {value} : {error: 'ambiguous'};
  }
  return DECIMAL_PATTERN.test(normalizedText)
    ? {value: Number(normalizedText.replace(',', '.'))}
    : {error: 'invalid'};
}

/** Converts so that equal values in `unit` are always the same metric number. */
export function toRoundedMetric(value, unit) {
  return roundToDecimals(unit.toMetric(value), METRIC_DECIMALS);
}

/** Like parseNumber, with the value converted from `unit` to metric. */
export function parseQuantity(text, unit) {
  const result = parseNumber(text, unit);
  return result.value == null ? result : {value: toRoundedMetric(result.value, unit)};
}

/**
 * Returns the number that a field in `unit` shows for `metricValue`. A typed one keeps two decimals,
 * and a converted one has the unit's own: 1 L is 34 fl oz, not 33.81.
 */
export function toInputValue(metricValue, unit) {
  const displayValue = roundToDecimals(unit.toDisplay(metricValue), 2 * INPUT_DECIMALS);
  const isConverted = displayValue !== roundToDecimals(displayValue, INPUT_DECIMALS);
  const isRounded = isConverted && Math.abs(displayValue) >= MIN_ROUNDED_INPUT_VALUE;
  return roundToDecimals(displayValue, isRounded ? unit.decimals : INPUT_DECIMALS);
}

/** Converts metric bounds to `unit`, rounded inward so that both ends are valid entries. */
export function getDisplayBounds({min, max}, unit) {
  const factor = 10 ** unit.decimals;
  const scaleBound = bound => roundToDecimals(unit.toDisplay(bound) * factor, METRIC_DECIMALS);
  return {min: Math.ceil(scaleBound(min)) / factor, max: Math.floor(scaleBound(max)) / factor};
}

/** Moves a metric value to the next multiple of `step` in `unit`. A negative step moves down. */
export function stepQuantity(metricValue, {step, unit, bounds}) {
  const stepCount = Math.floor(roundToDecimals(unit.toDisplay(metricValue) / step, 4)) + 1;
  const {min, max} = getDisplayBounds(bounds, unit);
  const displayValue = clamp(stepCount * step, min, max);
  return toRoundedMetric(displayValue, unit);
}
