import isEqual from 'fast-deep-equal';
import {t} from 'i18next';
import {getRecordDate} from '../../domain/records/collections';
import {getTypedFields} from '../../domain/records/unsavedChanges';
import {
  formatDate,
  formatNumber,
  formatQuantity,
  formatTime,
  joinDetails,
  MISSING_VALUE_TEXT,
} from '../../i18n/format';
import {formatGrams, splitFoodName} from '../food/foodText';
import {getRateUnit} from '../food/weightText';

/** A field's name ends in its stored unit. The values are keys of getUnits(). */
const UNIT_NAMES_BY_SUFFIX = {
  Cm: 'height',
  GPerHour: 'gramsPerHour',
  Hours: 'hours',
  Kg: 'weight',
  kg: 'weight',
  Km: 'distance',
  Lph: 'sweatRate',
  Mg: 'milligrams',
  MgPerL: 'milligramsPerLitre',
  Min: 'minutes',
  Ml: 'volume',
  Pct: 'percent',
  C: 'temperature',
  G: 'grams',
  M: 'elevation',
};
const FREE_TEXT_FIELDS = ['name', 'notes', 'brand', 'raceClass', 'meetPoint'];
const DATE_TIME_PATTERN = /^(\d{4}-\d{2}-\d{2})?T?(\d{2}:\d{2})?/;

const findUnitSuffix = name => Object.keys(UNIT_NAMES_BY_SUFFIX).find(end => name.endsWith(end));

/** Formats `fieldSize` or `field_size` as "Field size". */
function formatIdentifier(identifier) {
  const words = identifier.replace(/_|(?=[A-Z])/g, ' ').toLowerCase();
  return words.charAt(0).toUpperCase() + words.slice(1);
}

function formatFieldLabel(name) {
  const nameWithoutUnit = name.slice(0, name.length - (findUnitSuffix(name)?.length ?? 0));
  return t(`sync:fields.${name}`, {defaultValue: formatIdentifier(nameWithoutUnit)});
}

function formatText(name, text) {
  if (FREE_TEXT_FIELDS.includes(name)) {
    return text;
  }
  const [, date, time] = DATE_TIME_PATTERN.exec(text);
  return date || time
    ? joinDetails(date && formatDate(date, 'medium'), time && formatTime(time))
    : t(`sync:values.${text}`, {defaultValue: formatIdentifier(text)});
}

function formatFieldValue(name, value, units) {
  if (value == null || value.length === 0) {
    return MISSING_VALUE_TEXT;
  }
  if (name === 'weeklyRateKg') {
    return t('sync:weeklyRate', {weight: formatQuantity(value, getRateUnit(units.weight))});
  }
  if (typeof value === 'number') {
    const unit = units[UNIT_NAMES_BY_SUFFIX[findUnitSuffix(name)]];
    return unit ? formatQuantity(value, unit) : formatNumber(value, 1);
  }
  if (typeof value !== 'object') {
    return formatText(name, String(value));
  }
  const items = Object.values(value);
  return items.some(item => typeof item === 'object')
    ? t('sync:itemCount', {count: items.length})
    : Object.entries(value)
        .map(([key, item]) => formatFieldValue(Array.isArray(value) ? name : key, item, units))
        .join(', ');
}

/** Formats one line for each of `ingredients` that `otherIngredients` lacks, and counts the rest. */
function formatIngredients(ingredients, otherIngredients = []) {
  const lines = ingredients
    .filter(ingredient => !otherIngredients.some(other => isEqual(ingredient, other)))
    .map(({name, grams}) => `${formatGrams(grams)} ${splitFoodName(name).title}`);
  const count = ingredients.length - lines.length;
  return [...lines, ...(count > 0 ? [t('sync:unchangedCount', {count})] : [])].join('\n');
}

/** Lists `{name, label, lostText, currentText}` for each typed field of an unsaved change. */
export function describeLostValues(change, units) {
  const formatVersion = (name, value, otherValue) =>
    name === 'ingredients' && value
      ? formatIngredients(value, otherValue)
      : formatFieldValue(name, value, units);
  return Object.entries(getTypedFields(change)).map(([name, value]) => ({
    name,
    label: formatFieldLabel(name),
    lostText: formatVersion(name, value, change.record?.[name]),
    currentText: formatVersion(name, change.record?.[name], value),
  }));
}

export function formatChangeTitle({collection, recordFields}) {
  const date = getRecordDate(collection, recordFields);
  return joinDetails(
    recordFields.name ||
      t([`settings:sync.collections.${collection}`, 'settings:sync.collections.unknown']),
    date && formatDate(date, 'short'),
  );
}
