import fieldBounds from '../fieldBounds.json';
import {parseNumber} from '../numberInput';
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
  const {value = NaN} = parseNumber(text.replace(/['’]/g, ' '), {allowsThousands: true});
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

/**
 * Reads each row of `table` as `{rowNumber, name, date, raceClass, raceOutcome, position,
 * fieldSize}`, or as `{rowNumber, name, problem: {reason, ...values}}`.
 */
export function parseResultRows({table, mapping, dateOrder, today}) {
  return table.rows.map(({rowNumber, cells}) => {
    const texts = {};
    Object.entries(mapping).forEach(([field, index]) => {
      const text = cells[index] ?? '';
      texts[field] = EMPTY_CELL_PATTERN.test(text) ? '' : text;
    });
    const name = texts.name || null;
    const date = parseDateCell(texts.date, dateOrder);
    const hasExtraCells = cells.slice(table.headers.length).some(Boolean);
    const result = parseResult(texts);
    const problem = findRowProblem({texts, date, today, hasExtraCells}) ?? result.problem;
    return problem
      ? {rowNumber, name, problem}
      : {rowNumber, name, date, raceClass: texts.raceClass || null, ...result};
  });
}
