import Papa from 'papaparse';
import {resolveEntryTotals} from '../food/nutrients';

const FORMAT_VERSION = 1;
// Excel reads a CSV file as UTF-8 only if it starts with a byte order mark.
const BYTE_ORDER_MARK = '\uFEFF';
// Papa Parse's default pattern misses text that contains a line break.
const FORMULA_PATTERN = /^(\s*[=+\-@]|[\t\r])/;

/** Returns one CSV row: a nested object becomes `parent.child` columns, and a list JSON text. */
function flattenRecord(record, prefix = '', row = {}) {
  Object.entries(record).forEach(([name, value]) => {
    if (Array.isArray(value)) {
      row[prefix + name] = JSON.stringify(value);
    } else if (value !== null && typeof value === 'object') {
      flattenRecord(value, `${prefix}${name}.`, row);
    } else {
      row[prefix + name] = value;
    }
  });
  return row;
}

function createCsvFile([tableName, records]) {
  const rows = records.map(record => flattenRecord(record));
  const text = Papa.unparse(rows, {
    columns: [...new Set(rows.flatMap(Object.keys))],
    escapeFormulae: FORMULA_PATTERN,
    quotes: value => typeof value === 'string',
  });
  return {name: `roost-${tableName}.csv`, mimeType: 'text/csv', text: BYTE_ORDER_MARK + text};
}

function listRecords(snapshot, collection) {
  const records = snapshot.listAll(collection);
  return collection === 'foodEntries' ? records.map(resolveEntryTotals) : records;
}

/**
 * Returns the files of an export as `{name, mimeType, text}`. `format` is 'json' or 'csv'.
 * `account` and `messages` are null when the rider exports without the server's data.
 */
export function createExportFiles({format, snapshot, account = null, messages = null, now}) {
  const records = Object.fromEntries(
    snapshot.listCollections().map(collection => [collection, listRecords(snapshot, collection)]),
  );
  if (format === 'csv') {
    return Object.entries({...records, messages, account: account && [account]})
      .filter(([, rows]) => rows?.length > 0)
      .map(createCsvFile);
  }
  const content = {
    formatVersion: FORMAT_VERSION,
    exportedAt: now.toISOString(),
    account,
    records,
    messages,
  };
  return [{name: 'roost-export.json', mimeType: 'application/json', text: JSON.stringify(content)}];
}
