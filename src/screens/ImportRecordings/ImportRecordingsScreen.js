import {useActivityFileReader} from '../../data/hooks/recordings/useActivityFileReader';
import {FileIntroduction} from './FileIntroduction';
import {FilePreview} from './FilePreview';
import {FileProgress} from './FileProgress';

/** Imports the files that the rider chooses, or the `fileUri` that another app opened in Roost. */
export function ImportRecordingsScreen({route}) {
  const {progress, result, error, pickFiles, reset} = useActivityFileReader(route.params?.fileUri);

  if (progress) {
    return <FileProgress {...progress} onCancel={reset} />;
  }
  return result ? (
    <FilePreview {...result} onChooseFiles={pickFiles} />
  ) : (
    <FileIntroduction error={error} onChooseFiles={pickFiles} />
  );
}
