import {useMutation} from '@tanstack/react-query';
import {useEffect, useRef, useState} from 'react';
import {readActivityFiles} from '../../../domain/activityFiles/readActivityFiles';
import {useServices} from '../useServices';

/**
 * Reads the file `fileUri`, or those that the rider chooses after `pickFiles()`. Returns `{progress,
 * result, error, pickFiles, reset}`, with the progress and result of readActivityFiles. `reset`
 * also cancels the reading.
 */
export function useActivityFileReader(fileUri) {
  const {documentPicker} = useServices();
  const [progress, setProgress] = useState(null);
  const controllerRef = useRef(null);

  const handleProgress = nextProgress => {
    setProgress(nextProgress);
    // Parsing blocks the JavaScript thread, so rendering and touches get a turn at each report.
    return new Promise(resolve => setTimeout(resolve));
  };
  const {mutate, reset, data, error, isPending} = useMutation({
    async mutationFn(uri) {
      controllerRef.current?.abort();
      controllerRef.current = new AbortController();
      const {signal} = controllerRef.current;
      setProgress(null);
      const files = uri
        ? [await documentPicker.openFile(uri)]
        : await documentPicker.pickFiles({allowsMultiple: true});
      const options = {files, signal, now: new Date(), onProgress: handleProgress};
      return files.length > 0 ? readActivityFiles(options) : null;
    },
  });

  useEffect(() => {
    if (fileUri) {
      mutate(fileUri);
    }
    return () => controllerRef.current?.abort();
  }, [mutate, fileUri]);

  return {
    progress: isPending ? progress : null,
    result: data,
    error,
    pickFiles: () => mutate(),
    reset() {
      controllerRef.current?.abort();
      reset();
    },
  };
}
