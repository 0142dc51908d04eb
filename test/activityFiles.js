// Writes the points of dev/history/simulatedRides.js as activity files.
const FIT_EPOCH_MS = Date.UTC(1989, 11, 31);
const FIT_HEADER_SIZE = 12;
const FIT_BASE_TYPES = {
  enum: [0x00, 1],
  uint8: [0x02, 1],
  uint16: [0x84, 2],
  sint32: [0x85, 4],
  uint32: [0x86, 4],
};

export const toFitTime = timeMs => (timeMs - FIT_EPOCH_MS) / 1000;
const toSemicircles = degrees => (degrees * 2 ** 31) / 180;
const toIsoTime = timeMs => new Date(timeMs).toISOString();

function encodeInteger(value, size, isBigEndian) {
  const bytes = Array.from({length: size}, (_, index) => (Math.round(value) >> (8 * index)) & 0xff);
  return isBigEndian ? bytes.reverse() : bytes;
}

/**
 * Returns the bytes of a definition and of one message for each of `rows`. `fields` lists `[field
 * number, base type name]`, and each message ends in `developerSize` bytes of a developer field.
 */
export function encodeFitMessages(messageNumber, fields, rows, {isBigEndian, developerSize} = {}) {
  const types = fields.map(([, typeName]) => FIT_BASE_TYPES[typeName]);
  return [
    [developerSize ? 0x60 : 0x40, 0, isBigEndian ? 1 : 0],
    encodeInteger(messageNumber, 2, isBigEndian),
    fields.length,
    fields.map(([fieldNumber], index) => [fieldNumber, types[index][1], types[index][0]]),
    developerSize ? [1, 0, developerSize, 0] : [],
    rows.map(row => [
      0,
      row.map((value, index) => encodeInteger(value, types[index][1], isBigEndian)),
      Array(developerSize ?? 0).fill(7),
    ]),
  ].flat(4);
}

/** The CRC is left as 0. */
export function encodeFitFile(messageBytes) {
  const header = [FIT_HEADER_SIZE, 0x20, 0, 0, ...encodeInteger(messageBytes.length, 4)];
  return Uint8Array.from([...header, ...Buffer.from('.FIT'), ...messageBytes, 0, 0]);
}

/** `sessions` are `{startMs, elapsedSec, distanceKm, elevationM, avgHr}`. */
export function buildFitFile({
  points = [],
  sessions = [],
  fileType = 4,
  extraFields = [],
  ...encoding
}) {
  const recordFields = [
    [253, 'uint32'],
    [0, 'sint32'],
    [1, 'sint32'],
    [2, 'uint16'],
    [3, 'uint8'],
    ...extraFields,
  ];
  const recordRows = points.map(point => [
    toFitTime(point.timeMs),
    toSemicircles(point.latitude),
    toSemicircles(point.longitude),
    (point.altitudeM + 500) * 5,
    point.heartRate ?? 0xff,
    ...extraFields.map(() => 1),
  ]);
  const sessionFields = [
    [2, 'uint32'],
    [7, 'uint32'],
    [9, 'uint32'],
    [22, 'uint16'],
    [16, 'uint8'],
  ];
  const sessionRows = sessions.map(session => [
    toFitTime(session.startMs),
    session.elapsedSec * 1000,
    session.distanceKm * 100_000,
    session.elevationM,
    session.avgHr,
  ]);
  return encodeFitFile([
    ...encodeFitMessages(0, [[0, 'enum']], [[fileType]], encoding),
    ...encodeFitMessages(20, recordFields, recordRows, encoding),
    ...encodeFitMessages(18, sessionFields, sessionRows, encoding),
  ]);
}

export const encodeText = text => new TextEncoder().encode(text);

/** Each of `segments` is a list of points. The layout is that of Garmin Connect. */
export function buildGpxText(...segments) {
  const formatPoint = point => `
      <trkpt lat="${point.latitude.toFixed(20)}" lon="${point.longitude.toFixed(20)}">
        <ele>${point.altitudeM?.toFixed(12) ?? ''}</ele>
        <time>${toIsoTime(point.timeMs)}</time>
        <extensions>
          <ns3:TrackPointExtension>
            <ns3:atemp>21.0</ns3:atemp>
            <ns3:hr>${point.heartRate ?? ''}</ns3:hr>
            <ns3:cad>0</ns3:cad>
          </ns3:TrackPointExtension>
        </extensions>
      </trkpt>`;
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1"
  xmlns:ns3="http://www.garmin.com/xmlschemas/TrackPointExtension/v1">
  <trk>
    <name>Rocks &amp; roots</name>
    ${segments.map(points => `<trkseg>${points.map(formatPoint).join('')}</trkseg>`).join('')}
  </trk>
</gpx>`;
}

export function buildTcxText(points, distanceM) {
  const formatPoint = point => `
    <Trackpoint>
      <Time>${toIsoTime(point.timeMs)}</Time>
      <Position>
        <LatitudeDegrees>${point.latitude}</LatitudeDegrees>
        <LongitudeDegrees>${point.longitude}</LongitudeDegrees>
      </Position>
      <AltitudeMeters>${point.altitudeM}</AltitudeMeters>
      <HeartRateBpm><Value>${point.heartRate}</Value></HeartRateBpm>
    </Trackpoint>`;
  return `<?xml version="1.0" encoding="UTF-8"?>
<TrainingCenterDatabase xmlns="http://www.garmin.com/xmlschemas/TrainingCenterDatabase/v2">
  <Activities><Activity Sport="Other"><Lap>
    <DistanceMeters>${distanceM}</DistanceMeters>
    <Track>${points.map(formatPoint).join('')}</Track>
  </Lap></Activity></Activities>
</TrainingCenterDatabase>`;
}

/** Returns a file as the document picker lists it. */
export function buildPickedFile(name, bytes) {
  return {name, sizeBytes: bytes.length, readBytes: async () => bytes};
}
