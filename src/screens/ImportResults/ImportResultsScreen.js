import {useState} from 'react';
import {usePickResultsFile} from '../../data/hooks/events/useResultImport';
import {ImportIntroduction} from './ImportIntroduction';
import {ImportPreview} from './ImportPreview';

export function ImportResultsScreen() {
  const pickFile = usePickResultsFile();
  const [file, setFile] = useState(null);
  return file ? (
    <ImportPreview file={file} onBack={() => setFile(null)} />
  ) : (
    <ImportIntroduction
      error={pickFile.error}
      isLoading={pickFile.isPending}
      onChooseFile={() => pickFile.mutate(undefined, {onSuccess: setFile})}
    />
  );
}
