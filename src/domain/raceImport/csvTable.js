import {utf8toString} from '@exodus/bytes/utf8.js';
import Papa from 'papaparse';
import {CodedError} from '../CodedError';
import {countKnownHeaders} from './columnMapping';
import {isDateText} from './dateCells';

const MAX_FILE_BYTES = 5_000_000;

const MAX_ROW_COUNT = 5000;
const DELIMITERS = [',', ';', '\t', '|'];
// The rows in which the delimiter and the header are looked for.
const SAMPLE_ROW_COUNT = 40;

export function assertFileSize(sizeBytes) {
  if (sizeBytes > MAX_FILE_BYTES) {
    const message = `The file has ${sizeBytes} bytes, more than ${MAX_FILE_BYTES}`;
    throw new CodedError({code: 'csv_too_large', message});
  }
}

function decodeText(bytes) {
  try {
    const text = utf8toString(bytes);
    if (text.includes('\0')) {
      throw new TypeError('The text contains NUL, as UTF-16 and binary files do');
    }
    return text;
  } catch (cause) {
    throw new CodedError({
      code: 'csv_not_utf8',
      message: `bytes is not UTF-8 text: ${cause.message}`,
      cause,
    });
  }
}

// Papa Parse takes one line ending per file, and reads a quote after padding as part of the text.
function parseRows(text, delimiter, preview) {
  const paddedQuotePattern = new RegExp(`(^|[${delimiter}]) +(?="[^"])`, 'gm');
  return Papa.parse(text.replace(paddedQuotePattern, '$1'), {delimiter, newline: '\n', preview});
}

/** Removes invisible characters and extra spaces, and the `="…"` or `'` that forces text in Excel. */
function cleanCell(cell) {
  return cell
    .replace(/[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^="(.*)"$|^'(?=\d+([-/. ]+\d+)*$|[=+@-])/, '$1')
    .normalize();
}

const countFilledCells = cells => cells.filter(Boolean).length;
const isResultRow = cells => countFilledCells(cells) > 1 && cells.some(isDateText);

/** Returns the delimiter that yields the most known headers and rows with a date. */
function detectDelimiter(text) {
  const scores = DELIMITERS.map(delimiter => {
    const rows = parseRows(text, delimiter, SAMPLE_ROW_COUNT).data.map(row => row.map(cleanCell));
    return Math.max(0, ...rows.map(countKnownHeaders)) + rows.filter(isResultRow).length;
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))];
}

/** Returns the index of the row with known headers, else of the row above the results, or -1. */
function findHeaderIndex(rows) {
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT).map(row => row.cells);
  const headerCounts = sampleRows.map(cells => (isResultRow(cells) ? 0 : countKnownHeaders(cells)));
  const maxHeaderCount = Math.max(...headerCounts);
  if (maxHeaderCount > 1) {
    return headerCounts.indexOf(maxHeaderCount);
  }
  const firstResultIndex = sampleRows.findIndex(isResultRow);
  return firstResultIndex === -1 ? 0 : firstResultIndex - 1;
}

/**
 * Reads CSV `bytes` as `{headers, rows: [{rowNumber, cells}]}`, without titles, empty rows and
 * repeated headers. `rowNumber` is a spreadsheet's. Without a header row, each header is empty.
 */
export function parseCsvTable(bytes) {
  assertFileSize(bytes.length);
  const text = decodeText(bytes).replace(/\r+\n|\r/g, '\n');
  const {data, errors} = parseRows(text, detectDelimiter(text));
  if (errors.length > 0) {
    const [{message, row}] = errors;
    throw new CodedError({code: 'csv_invalid_quotes', message, details: {rowNumber: row + 1}});
  }
  const filledRows = data
    .map((cells, index) => ({rowNumber: index + 1, cells: cells.map(cleanCell)}))
    .filter(row => countFilledCells(row.cells) > 0);
  const headerIndex = findHeaderIndex(filledRows);
  const headers = filledRows[headerIndex]?.cells;
  const headerText = headers?.join();
  const rows = filledRows.slice(headerIndex + 1).filter(row => row.cells.join() !== headerText);
  if (rows.length === 0 || rows.length > MAX_ROW_COUNT) {
    throw new CodedError({
      code: rows.length === 0 ? 'csv_empty' : 'csv_too_many_rows',
      message: `The file has ${rows.length} rows, outside 1 to ${MAX_ROW_COUNT}`,
    });
  }
  return {headers: headers ?? rows[0].cells.map(() => ''), rows};
}
