import fc from 'fast-check';
import {gzipSync, zipSync} from 'fflate';
import {createPoints, simulateCircuit} from '../../../dev/history/simulatedRides';
import {
  buildFitFile,
  buildGpxText,
  buildPickedFile,
  buildTcxText,
  encodeFitFile,
  encodeFitMessages,
  encodeText,
  toFitTime,
} from '../../../test/activityFiles';
import {CodedError} from '../CodedError';
import {parseActivityFile} from './parseActivityFile';
import {readActivityFiles} from './readActivityFiles';

const START_TIME = '2027-06-15T08:00:00.000Z';
const START_MS = Date.parse(START_TIME);
/** One kilometre north in 100 seconds. */
const POINTS = createPoints(
  Array.from({length: 101}, (_, index) => ({x: 0, y: index * 10, altitudeM: 300, heartRate: 150})),
);
const SESSION = {
  startMs: START_MS,
  elapsedSec: 100.5,
  distanceKm: 1.02,
  elevationM: 12,
  avgHr: 148,
};
const FIT_FILE = buildFitFile({points: POINTS, sessions: [SESSION]});
const GPX_TEXT = buildGpxText(POINTS);

function parseFile(content) {
  const steps = parseActivityFile(
    typeof content === 'string' ? encodeText(content) : content,
    'ride',
  );
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}

describe('FIT', () => {
  test.each([
    ['little-endian', {}],
    ['big-endian', {isBigEndian: true}],
    ['with developer fields', {developerSize: 3}],
  ])('a file that is %s gives the device’s totals', (_, encoding) => {
    const [session] = parseFile(buildFitFile({points: POINTS, sessions: [SESSION], ...encoding}));
    expect(session).toMatchObject({
      startTime: START_TIME,
      elapsedSec: 100.5,
      distanceKm: 1.02,
      elevationM: 12,
      avgHr: 148,
    });
    expect(session.points[0]).toMatchObject({latitude: 45, altitudeM: 300, heartRate: 150});
  });

  test('a truncated file gives the totals of the points that it holds', () => {
    const [session] = parseFile(FIT_FILE.slice(0, 868));
    expect(session).toMatchObject({elapsedSec: 50, avgHr: 150});
    expect(session.distanceKm).toBeCloseTo(0.5, 3);
  });

  test('a header whose data size is 0 is read to the end', () => {
    expect(parseFile(FIT_FILE.slice().fill(0, 4, 8))).toMatchObject([{distanceKm: 1.02}]);
  });

  test('chained files give one entry per session, each with its own points', () => {
    const laterFile = buildFitFile({sessions: [{...SESSION, startMs: START_MS + 60_000}]});
    const sessions = parseFile(Uint8Array.from([...FIT_FILE, ...laterFile]));
    expect(sessions.map(session => session.points.length)).toEqual([60, 41]);
  });

  test('a compressed timestamp rolls over after 32 seconds', () => {
    const timestamp = toFitTime(START_MS);
    const createCompressedRecord = offsetSec => [0x80 | ((timestamp + offsetSec) & 0x1f), 150];
    const bytes = encodeFitFile([
      ...encodeFitMessages(20, [[253, 'uint32']], [[timestamp]]),
      ...encodeFitMessages(20, [[3, 'uint8']], []),
      ...[20, 40].flatMap(createCompressedRecord),
    ]);
    expect(parseFile(bytes)).toMatchObject([{elapsedSec: 40, avgHr: 150, distanceKm: null}]);
  });

  test('a clock that was never set gives no start time', () => {
    const sessions = [{...SESSION, startMs: Date.UTC(1990, 6, 1)}];
    expect(parseFile(buildFitFile({sessions}))).toMatchObject([{startTime: null}]);
  });
});

describe('GPX', () => {
  test.each([
    ['no change', text => text],
    ['a byte order mark and leading spaces', text => `\uFEFF  ${text}`],
    ['times without an offset', text => text.replaceAll('.000Z', '')],
    ['a namespace prefix', text => text.replace(/<(\/?)(gpx|trk|name|ele|time)/g, '<$1g:$2')],
    [
      'a commented-out point',
      text =>
        text.replace(
          '<trkseg>',
          '<trkseg><!-- <trkpt lat="1" lon="1"><time>2027-06-15T07:00:00Z</time></trkpt> -->',
        ),
    ],
  ])('a file with %s gives its values', (_, editText) => {
    const [session] = parseFile(editText(GPX_TEXT));
    expect(session).toMatchObject({
      name: 'Rocks & roots',
      startTime: START_TIME,
      elapsedSec: 100,
      elevationM: 0,
      avgHr: 150,
    });
    expect(session.distanceKm).toBeCloseTo(1, 3);
  });

  test.each(['</wrong>', '<script>'])('a point damaged by %s is the only one lost', damage => {
    expect(parseFile(GPX_TEXT.replace('</ele>', damage))[0].points).toHaveLength(100);
  });

  test('tracks on two days are two sessions', () => {
    const nextDay = POINTS.map(point => ({...point, timeMs: point.timeMs + 86_400_000}));
    expect(parseFile(buildGpxText(POINTS, nextDay))).toHaveLength(2);
  });
});

test('TCX gives the distance of its laps', () => {
  expect(parseFile(buildTcxText(POINTS, 1050))).toMatchObject([
    {startTime: START_TIME, elapsedSec: 100, distanceKm: 1.05, avgHr: 150},
  ]);
});

describe('archives', () => {
  test('a truncated gzip file gives what it holds', () => {
    const bytes = gzipSync(encodeText(buildGpxText(simulateCircuit({motos: [[900]]}))));
    expect(parseFile(bytes.slice(0, -2000))).toMatchObject([{startTime: START_TIME}]);
  });

  test('a gzip file that would unpack to 100 MB is refused', () => {
    const member = gzipSync(new Uint8Array(1_000_000));
    expect(() => parseFile(Buffer.concat(Array(100).fill(member)))).toThrow(
      expect.objectContaining({code: 'recording_too_large'}),
    );
  });
});

test.each([
  ['a FIT course', buildFitFile({fileType: 6, points: POINTS}), 'file_is_course'],
  ['FIT settings', buildFitFile({fileType: 2}), 'file_is_settings'],
  ['a FIT workout', buildFitFile({fileType: 5}), 'file_is_workout'],
  ['a FIT activity without data', buildFitFile({}), 'file_has_no_activity'],
  ['a GPX track without times', GPX_TEXT.replace(/<time>.*<\/time>/g, ''), 'file_is_course'],
  ['a GPX route', '<gpx><rte><rtept lat="45" lon="7"/></rte></gpx>', 'file_is_course'],
  ['a CSV file', 'Date,Race', 'file_format_unknown'],
  ['an empty file', '', 'file_format_unknown'],
])('%s is refused', (_, content, code) => {
  expect(() => parseFile(content)).toThrow(expect.objectContaining({code}));
});

describe('corrupted bytes give recordings or a CodedError', () => {
  const points = simulateCircuit({motos: [[30, 31, 32, 33]], stopSec: 5, radiusM: 60});
  const fitFile = buildFitFile({points, sessions: [SESSION]});
  const runOptions = {
    seed: 19,
    numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 200),
    endOnFailure: true,
  };
  // Most of a file's structure is in its first bytes.
  const editArbitrary = fc.tuple(fc.oneof(fc.nat(80), fc.nat()), fc.nat(255));

  async function listErrors(bytes) {
    const {skippedFiles} = await readActivityFiles({
      files: [buildPickedFile('ride', bytes)],
      now: new Date(START_MS),
      signal: new AbortController().signal,
      onProgress: () => {},
    });
    return skippedFiles.map(({error}) => error);
  }

  test.each([
    ['FIT', fitFile],
    ['GPX', encodeText(buildGpxText(POINTS.slice(0, 8)))],
    ['TCX', encodeText(buildTcxText(POINTS.slice(0, 8), 70))],
    ['gzip', gzipSync(fitFile, {mtime: 0})],
    ['zip', zipSync({'ride.fit': FIT_FILE}, {mtime: START_MS})],
  ])('%s', async (_, original) => {
    const property = fc.asyncProperty(
      fc.array(editArbitrary, {maxLength: 8}),
      fc.option(fc.nat(original.length), {freq: 2}),
      async (edits, length) => {
        const bytes = original.slice();
        edits.forEach(([index, value]) => {
          bytes[index % bytes.length] = value;
        });
        const errors = await listErrors(bytes.subarray(0, length ?? bytes.length));
        expect(errors.filter(error => !(error instanceof CodedError))).toEqual([]);
      },
    );
    await fc.assert(property, runOptions);
  });
});
