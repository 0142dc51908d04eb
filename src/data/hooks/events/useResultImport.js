import {useMutation} from '@tanstack/react-query';
import {assertFileSize, parseCsvTable} from '../../../domain/raceImport/csvTable';
import {buildResultImportChanges} from '../../../domain/raceImport/resultImport';
import {useRecordMutation} from '../useRecordMutation';
import {useServices} from '../useServices';

/** A mutation that resolves to the chosen file's `{name, table}`, or to null if the rider cancels. */
export function usePickResultsFile() {
  const {documentPicker} = useServices();
  return useMutation({
    async mutationFn() {
      const [file] = await documentPicker.pickFiles();
      if (!file) {
        return null;
      }
      assertFileSize(file.sizeBytes);
      return {name: file.name, table: parseCsvTable(await file.readBytes())};
    },
  });
}

/** A mutation that takes the rows of parseResultRows. */
export function useImportResults() {
  return useRecordMutation((rows, snapshot) => buildResultImportChanges(snapshot, rows));
}
