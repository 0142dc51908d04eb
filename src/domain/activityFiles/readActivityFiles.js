import {createFileRecording} from '../recordings/fileImport';
import {assertActivityFileSize, listArchivedFiles} from './archives';
import {parseActivityFile} from './parseActivityFile';

/**
 * Reads `files` (`{name, sizeBytes, readBytes}`) one at a time and keeps none of their points, so
 * that memory does not grow with their number. Before each it awaits `onProgress({name, readCount,
 * totalCount})`. Resolves to `{recordings, skippedFiles}`, or to null once `signal` is aborted.
 */
export async function readActivityFiles({files, now, signal, onProgress}) {
  const recordings = [];
  const skippedFiles = [];
  const queue = [...files];
  let readCount = 0;
  while (queue.length > 0) {
    const file = queue.shift();
    await onProgress({name: file.name, readCount, totalCount: readCount + 1 + queue.length});
    if (signal.aborted) {
      break;
    }
    try {
      assertActivityFileSize(file);
      const bytes = await file.readBytes();
      const archivedFiles = listArchivedFiles(bytes, file.depth);
      if (archivedFiles) {
        queue.unshift(...archivedFiles);
        continue;
      }
      const sessions = parseActivityFile(bytes, file.name);
      recordings.push(...sessions.map(session => createFileRecording(session, now)));
    } catch (error) {
      skippedFiles.push({name: file.name, error});
    }
    readCount += 1;
  }
  return signal.aborted ? null : {recordings, skippedFiles};
}
