import {simulateCircuit, simulateTrail} from '../../dev/history/simulatedRides';
import {addDays} from '../../src/domain/dates';
import {buildFitFile} from '../../test/activityFiles';
import {pressButton} from './app';
import {TODAY} from './riders';

const getStartMs = dayOffset => new Date(`${addDays(TODAY, dayOffset)}T10:04`).getTime();

export function buildTrailFile(dayOffset) {
  const options = {startMs: getStartMs(dayOffset), seed: -dayOffset, stepSec: 5};
  return buildFitFile({points: simulateTrail({...options, durationSec: 25_320, distanceKm: 80})});
}

export function buildCircuitFile(dayOffset) {
  const motos = Array(2).fill([112, 112, 113, 114, 116, 117, 118, 119]);
  return buildFitFile({points: simulateCircuit({startMs: getStartMs(dayOffset), motos})});
}

/** `filesByName` maps each file's name to its bytes. */
export async function chooseActivityFiles(page, filesByName, buttonName = 'Choose files') {
  const chooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  const files = Object.entries(filesByName).map(([name, bytes]) => ({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(bytes),
  }));
  await (await chooserPromise).setFiles(files);
}
