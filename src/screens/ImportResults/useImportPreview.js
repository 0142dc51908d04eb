import {useMemo, useState} from 'react';
import {useToday} from '../../data/hooks/useClock';
import {useSnapshot} from '../../data/hooks/useRecords';
import {
  assignColumn,
  REQUIRED_IMPORT_FIELDS,
  suggestMapping,
} from '../../domain/raceImport/columnMapping';
import {findDateAmbiguity} from '../../domain/raceImport/dateCells';
import {classifyResultRows} from '../../domain/raceImport/resultImport';
import {parseResultRows} from '../../domain/raceImport/resultRows';

/** Holds the rider's choices for `table`. No row is read while `missingChoice` names an open one. */
export function useImportPreview(table) {
  const snapshot = useSnapshot();
  const today = useToday();
  const [mapping, setMapping] = useState(() => suggestMapping(table));
  const [chosenDateOrder, setDateOrder] = useState(null);

  const dateAmbiguity = useMemo(
    () => findDateAmbiguity(table.rows.map(row => row.cells[mapping.date] ?? '')),
    [table, mapping.date],
  );
  const dateOrder = chosenDateOrder ?? dateAmbiguity?.dateOrder;
  const lacksColumn = REQUIRED_IMPORT_FIELDS.some(field => mapping[field] === null);
  const missingChoice = (lacksColumn && 'columns') || (dateAmbiguity && !dateOrder && 'dateOrder');
  const rows = useMemo(
    () => (missingChoice ? [] : parseResultRows({table, mapping, dateOrder, today})),
    [missingChoice, table, mapping, dateOrder, today],
  );
  const classifiedRows = useMemo(() => classifyResultRows(snapshot, rows), [snapshot, rows]);

  const setColumn = (field, index) => {
    setMapping(assignColumn(mapping, field, index));
    if (field === 'date') {
      setDateOrder(null);
    }
  };

  return {
    ...classifiedRows,
    rows,
    mapping,
    dateAmbiguity,
    dateOrder,
    missingChoice,
    setColumn,
    setDateOrder,
  };
}
