// A `dateOrder` is 'DMY', 'MDY' or 'YMD'. It decides only a date that can be read in several ways.
import moment from 'moment';

const DATE_ORDERS = ['DMY', 'MDY', 'YMD'];
const MONTH_NAMES = moment.months().map(name => name.toLowerCase());
const MIN_YEAR = 1950;
const TIME_PATTERN = /[t ,]+(at )?\d{1,2}:\d\d.*$/;
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const ORDINAL_PATTERN = /(\d)(st|nd|rd|th)\b( of)?/;
const COMPACT_PATTERN = /^(\d{4})(\d\d)(\d\d)$/;
const DATE_PATTERN = /^[ ,.]*([a-z]+|\d+)[-–/., ]+([a-z]+|\d+)[-–/.,'’ ]+(\d+)\.?$/;

function splitDate(text) {
  const dateText = text
    .toLowerCase()
    .replace(TIME_PATTERN, '')
    .replace(WEEKDAY_PATTERN, '')
    .replace(ORDINAL_PATTERN, '$1')
    .replace(COMPACT_PATTERN, '$1-$2-$3');
  return DATE_PATTERN.exec(dateText)?.slice(1);
}

function parseMonth(text) {
  return text.length > 2 ? MONTH_NAMES.findIndex(name => name.startsWith(text)) + 1 : Number(text);
}

function createDate(parts, dateOrder) {
  const [dayText, monthText, yearText] = [...'DMY'].map(unit => parts[dateOrder.indexOf(unit)]);
  const year = yearText.length === 2 ? moment.parseTwoDigitYear(yearText) : Number(yearText);
  const monthIndex = parseMonth(monthText) - 1;
  const date = new Date(Date.UTC(year, monthIndex, Number(dayText)));
  const hasValidLengths = dayText.length <= 2 && yearText.length <= 4;
  return hasValidLengths && year >= MIN_YEAR && date.getUTCMonth() === monthIndex
    ? date.toISOString().slice(0, 10)
    : null;
}

/** Lists `{dateOrder, date}` for each order in which `text` is a date. */
function listReadings(text) {
  const parts = splitDate(text);
  if (!parts) {
    return [];
  }
  // Spreadsheets write 13-Apr-25, and never a two-digit year before a month's name.
  const isDayFirst = parts[0].length <= 2 && parts[1].length > 2;
  return (isDayFirst ? ['DMY'] : DATE_ORDERS)
    .map(dateOrder => ({dateOrder, date: createDate(parts, dateOrder)}))
    .filter(reading => reading.date);
}

const isAmbiguous = readings => readings.some(reading => reading.date !== readings[0].date);
const findReading = (readings, dateOrder) => readings.find(item => item.dateOrder === dateOrder);

export function isDateText(text) {
  return listReadings(text).length > 0;
}

/** Returns YYYY-MM-DD, or null if `text` is no date or `dateOrder` does not decide it. */
export function parseDateCell(text, dateOrder) {
  const readings = listReadings(text);
  return (isAmbiguous(readings) ? findReading(readings, dateOrder) : readings[0])?.date ?? null;
}

/** Returns "0/0/0000" for "13/04/2025". Only dates of one shape say anything about each other. */
const getDateShape = text => text.replace(/\d+/g, digits => (digits.length > 2 ? '0000' : '0'));

/**
 * Returns null if each of `texts` has one reading. Otherwise it returns `{text, readings,
 * dateOrder}`: an ambiguous date, its readings, and the order that the other dates prove, or null.
 */
export function findDateAmbiguity(texts) {
  const dates = [...new Set(texts)]
    .map(text => ({text, readings: listReadings(text), shape: getDateShape(text)}))
    .filter(({readings}) => readings.length > 0);
  const ambiguousDates = dates.filter(({readings}) => isAmbiguous(readings));
  if (ambiguousDates.length === 0) {
    return null;
  }
  const [{text, readings, shape}] = ambiguousDates;
  const possibleOrders = DATE_ORDERS.filter(dateOrder =>
    dates.every(date => date.shape !== shape || findReading(date.readings, dateOrder)),
  );
  const isProven =
    possibleOrders.length === 1 && ambiguousDates.every(date => date.shape === shape);
  return {text, readings, dateOrder: isProven ? possibleOrders[0] : null};
}
