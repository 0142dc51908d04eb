import {gzipSync, zipSync} from 'fflate';
import {simulateTrail} from '../../../dev/history/simulatedRides';
import {buildFitFile, buildGpxText, buildPickedFile, encodeText} from '../../../test/activityFiles';
import {NOW} from '../../../test/recordings';
import {readActivityFiles} from './readActivityFiles';

const RIDE_BYTES = buildFitFile({points: simulateTrail({durationSec: 600, distanceKm: 3})});

const readFiles = (files, options) =>
  readActivityFiles({
    files,
    now: NOW,
    signal: new AbortController().signal,
    onProgress: () => {},
    ...options,
  });

test('a skipped file in a zip is named with its reason, and the others are read', async () => {
  const bytes = zipSync({'all/course.fit': buildFitFile({fileType: 6}), 'ride.fit': RIDE_BYTES});
  expect(await readFiles([buildPickedFile('export.zip', bytes)])).toMatchObject({
    recordings: [{provider: 'file', durationMin: 10}],
    skippedFiles: [{name: 'course.fit', error: {code: 'file_is_course'}}],
  });
});

test('a zip gives the activities in its directories and inner zips', async () => {
  const bytes = zipSync({
    'rides/first.fit.gz': gzipSync(RIDE_BYTES),
    'more.zip': zipSync({'second.FIT': RIDE_BYTES}),
    'photo.jpg': Uint8Array.of(1, 2, 3),
  });
  expect(await readFiles([buildPickedFile('export.zip', bytes)])).toMatchObject({
    recordings: [{durationMin: 10}, {durationMin: 10}],
    skippedFiles: [],
  });
});

test('a truncated zip is skipped', async () => {
  const bytes = zipSync({'ride.fit': RIDE_BYTES}).slice(0, 100);
  expect((await readFiles([buildPickedFile('export.zip', bytes)])).skippedFiles).toMatchObject([
    {error: {code: 'zip_unreadable'}},
  ]);
});

test('a file over 80 MB is refused without being read', async () => {
  const file = {name: 'video.fit', sizeBytes: 80_000_001, readBytes: jest.fn()};
  expect((await readFiles([file])).skippedFiles).toMatchObject([
    {error: {code: 'recording_too_large'}},
  ]);
  expect(file.readBytes).not.toHaveBeenCalled();
});

test('a ride dated in the future is skipped', async () => {
  const {skippedFiles} = await readFiles([buildPickedFile('ride.fit', RIDE_BYTES)], {
    now: new Date('2027-06-01'),
  });
  expect(skippedFiles).toMatchObject([{error: {code: 'recording_date_invalid'}}]);
});

test('cancelling stops before the next file', async () => {
  const controller = new AbortController();
  const secondFile = {name: 'second.fit', sizeBytes: 1, readBytes: jest.fn()};
  const onProgress = ({readCount}) => readCount === 1 && controller.abort();
  const files = [buildPickedFile('first.fit', RIDE_BYTES), secondFile];
  expect(await readFiles(files, {signal: controller.signal, onProgress})).toBeNull();
  expect(secondFile.readBytes).not.toHaveBeenCalled();
});

test('cancelling stops within a long file', async () => {
  const bytes = encodeText(buildGpxText(simulateTrail({durationSec: 5000, distanceKm: 20})));
  let nowMs = 0;
  const readClock = jest.spyOn(performance, 'now').mockImplementation(() => (nowMs += 60));
  const controller = new AbortController();
  const onProgress = jest
    .fn()
    .mockImplementationOnce(() => {})
    .mockImplementation(() => controller.abort());
  const result = await readFiles([buildPickedFile('long.gpx', bytes)], {
    signal: controller.signal,
    onProgress,
  });
  readClock.mockRestore();
  expect(result).toBeNull();
  expect(onProgress).toHaveBeenCalledTimes(2);
});
