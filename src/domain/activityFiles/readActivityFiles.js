import {createFileRecording} from '../recordings/fileImport';
import {assertActivityFileSize, listArchivedFiles} from './archives';
import {parseActivityFile} from './parseActivityFile';

const MAX_BLOCKING_MS = 100;

/** Returns the result of the generator `steps`, or an empty list once `signal` is aborted. */
async function runSteps(steps, {signal, pause}) {
  let pauseAtMs = performance.now() + MAX_BLOCKING_MS;
  let step = steps.next();
  while (!step.done && !signal.aborted) {
    if (performance.now() >= pauseAtMs) {
      await pause();
      pauseAtMs = performance.now() + MAX_BLOCKING_MS;
    } else {
      step = steps.next();
    }
  }
  return step.done ? step.value : [];
}

/**
 * Reads `files` (`{name, sizeBytes, readBytes}`) one at a time and keeps none of their points, so
 * that memory does not grow with their number. Before each, and every MAX_BLOCKING_MS within one, it
 * awaits `onProgress({name, readCount, totalCount})`. Resolves to `{recordings, skippedFiles}`, or
 * to null once `signal` is aborted.
 */
export async function readActivityFiles({files, now, signal, onProgress}) {
  const recordings = [];
  const skippedFiles = [];
  const queue = [...files];
  let readCount = 0;
  while (queue.length > 0) {
    const file = queue.shift();
    const progress = {name: file.name, readCount, totalCount: readCount + 1 + queue.length};
    const pause = () => onProgress(progress);
    await pause();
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
      const sessions = await runSteps(parseActivityFile(bytes, file.name), {signal, pause});
      recordings.push(...sessions.map(session => createFileRecording(session, now)));
    } catch (error) {
      skippedFiles.push({name: file.name, error});
    }
    readCount += 1;
  }
  return signal.aborted ? null : {recordings, skippedFiles};
}
