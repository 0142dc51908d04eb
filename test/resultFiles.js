import {suggestMapping} from '../src/domain/raceImport/columnMapping';
import {parseCsvTable} from '../src/domain/raceImport/csvTable';
import {findDateAmbiguity} from '../src/domain/raceImport/dateCells';
import {parseResultRows} from '../src/domain/raceImport/resultRows';

/** Reads CSV `text` as the preview does before the rider makes any choice. */
export function readResultRows(text) {
  const table = parseCsvTable(Uint8Array.from(new TextEncoder().encode(text)));
  const mapping = suggestMapping(table);
  const dateOrder = findDateAmbiguity(table.rows.map(row => row.cells[mapping.date]))?.dateOrder;
  return parseResultRows({table, mapping, dateOrder, today: '2027-01-01'});
}
