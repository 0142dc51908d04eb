import fieldBounds from '../fieldBounds.json';
import {groupItems} from '../groupItems';
import {parseNumber} from '../numberInput';
import {normalizeClassName} from '../rides/races';
import {parseDateCell} from './dateCells';

const BOUNDS = fieldBounds.Ride;
const OUTCOME_PATTERNS = {
  finished: /^(finished|finisher|fin|classified|completed|ok)$/,
  dnf: /^(dnf|didnotfinish|ret|retired)$/,
  dns: /^(dns|didnotstart)$/,
};
const EMPTY_CELL_PATTERN = /^([-–—?]*|#?n\/?a|null)$/i;
// Separates "12th of 48", "7/31" and "7 (31)".
const FIELD_SIZE_SEPARATOR = / ?(?:\/|\bout of\b|\bof\b|\((?:of )?) ?/i;
const POSITION_MARKS_PATTERN = /^[p#=] ?|(st|nd|rd|th|\.|°|º)( place)?$/gi;

function parseOutcome(text) {
  const key = text.toLowerCase().replace(/[ .]/g, '');
  return Object.keys(OUTCOME_PATTERNS).find(outcome => OUTCOME_PATTERNS[outcome].test(key));
}

/** Returns a whole number within the bounds of a position, null for empty text, or NaN. */
function parseCount(text) {
  const {value = NaN} = parseNumber(text.normalize('NFKC').replace(/['’]/g, ' '), {
    allowsThousands: true,
  });
  const {min, max} = BOUNDS.position;
  return value === null || (Number.isInteger(value) && value >= min && value <= max) ? value : NaN;
}

/** Returns the result fields, or `{problem}`. A DNF or DNS in either column drops the position. */
function parseResult(texts) {
  const [finishText, inlineSizeText = '', ...extraTexts] = texts.position
    .replace(/\)$/, '')
    .split(FIELD_SIZE_SEPARATOR);
  const outcomes = [texts.raceOutcome, finishText].map(parseOutcome);
  const raceOutcome = outcomes.find(outcome => outcome && outcome !== 'finished') ?? 'finished';
  const hasPosition = raceOutcome === 'finished' && !outcomes[1];
  const position = hasPosition ? parseCount(finishText.replace(POSITION_MARKS_PATTERN, '')) : null;
  const fieldSizeText = inlineSizeText || texts.fieldSize;
  const fieldSize = parseCount(fieldSizeText);

  if (texts.raceOutcome && !outcomes[0]) {
    return {problem: {reason: 'invalid_outcome', text: texts.raceOutcome}};
  }
  if (Number.isNaN(position) || extraTexts.length > 0) {
    return {problem: {reason: 'invalid_position', text: texts.position}};
  }
  if (position === null && !outcomes.some(Boolean)) {
    return {problem: {reason: 'missing_position'}};
  }
  if (Number.isNaN(fieldSize)) {
    return {problem: {reason: 'invalid_field_size', text: fieldSizeText}};
  }
  if (fieldSize !== null && position > fieldSize) {
    return {problem: {reason: 'position_above_field', position, fieldSize}};
  }
  return {raceOutcome, position, fieldSize};
}

function findRowProblem({texts, date, today, hasExtraCells}) {
  if (hasExtraCells) {
    return {reason: 'extra_cells'};
  }
  if (!date) {
    return texts.date ? {reason: 'invalid_date', text: texts.date} : {reason: 'missing_date'};
  }
  if (date > today) {
    return {reason: 'future_date', text: texts.date};
  }
  const field = ['name', 'raceClass'].find(name => texts[name].length > BOUNDS[name].maxLength);
  return field && {reason: `${field}_too_long`, maxLength: BOUNDS[field].maxLength};
}

function readCell(cells, index) {
  const text = cells[index] ?? '';
  return EMPTY_CELL_PATTERN.test(text) ? '' : text;
}

/** Gives every row of a class the spelling of its first row. */
function unifyClassNames(rows) {
  const getClassKey = row => normalizeClassName(row.raceClass);
  const rowsByClass = groupItems(rows, getClassKey);
  return rows.map(row => ({...row, raceClass: rowsByClass.get(getClassKey(row))[0].raceClass}));
}

/**
 * Reads each row of `table` that has a value in a mapped column, as `{rowNumber, name, raceClass}`
 * with either `{date, raceOutcome, position, fieldSize}` or `{problem: {reason, ...values}}`.
 */
export function parseResultRows({table, mapping, dateOrder, today}) {
  const columns = Object.entries(mapping);
  const rows = table.rows.flatMap(({rowNumber, cells}) => {
    const texts = Object.fromEntries(
      columns.map(([field, index]) => [field, readCell(cells, index)]),
    );
    if (!Object.values(texts).some(Boolean)) {
      return [];
    }
    const row = {rowNumber, name: texts.name || null, raceClass: texts.raceClass || null};
    const date = parseDateCell(texts.date, dateOrder);
    const hasExtraCells = cells.slice(table.headers.length).some(Boolean);
    const result = parseResult(texts);
    const problem = findRowProblem({texts, date, today, hasExtraCells}) ?? result.problem;
    return [problem ? {...row, problem} : {...row, date, ...result}];
  });
  return unifyClassNames(rows);
}
