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

/** Lists `{name, label, lostText, currentText}` for each typed field of an unsaved change. */
export function describeLostValues(change, units) {
  return Object.entries(getTypedFields(change)).map(([name, value]) => ({
    name,
    label: formatFieldLabel(name),
    lostText: formatFieldValue(name, value, units),
    currentText: formatFieldValue(name, change.record?.[name], units),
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
