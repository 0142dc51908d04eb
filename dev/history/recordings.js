import {sumRecordings} from '../../src/domain/recordings/activities';
import {createFileRecording} from '../../src/domain/recordings/fileImport';
import {buildRecordingCreationChanges} from '../../src/domain/recordings/recordings';
import {applyChangeToFields} from '../../src/domain/records/recordFields';
import {createRideHistory} from './rides';
import {simulateCircuit, simulateTrail} from './simulatedRides';

const RECORDED_RIDE_COUNT = 20;
export const CIRCUIT_NAME = 'Sand track';
const LAP_GAPS_SEC = [3.4, 0.7, 0, 0.6, 1.8, 3.5, 4.9, 6.4, 7.2, 7.6];
const MOTO_COUNT = 3;

/** An older ride, with a higher `rideIndex`, has slower laps and more fade. */
function createMotos(rideIndex) {
  return Array.from({length: MOTO_COUNT}, (_, motoIndex) =>
    LAP_GAPS_SEC.map(gapSec => 112 + rideIndex / 8 + motoIndex + gapSec * (0.8 + rideIndex / 30)),
  );
}

/** Returns the record of a completed ride with the records of a watch file that agrees with it. */
export function addRecording(ride, rideIndex) {
  const {distanceKm, elevationM, durationMin, ...fields} = ride.fields;
  const startMs = Date.parse(fields.dateTime);
  const durationSec = durationMin * 60;
  const avgHr = 82 + 18 * fields.intensity;
  const points =
    fields.name === CIRCUIT_NAME
      ? simulateCircuit({
          startMs,
          motos: createMotos(rideIndex),
          stopSec: Math.round(durationSec / MOTO_COUNT) - 1290,
        })
      : simulateTrail({startMs, seed: rideIndex, durationSec, distanceKm, avgHr, stepSec: 20});
  const session = {
    startTime: fields.dateTime,
    elapsedSec: durationSec,
    ridingSec: durationSec,
    distanceKm,
    elevationM,
    avgHr,
    points,
  };
  const recording = {...createFileRecording(session, new Date(startMs)), rideId: ride.id};
  const fileActivity = {externalId: recording.externalId, ...sumRecordings([recording])};
  return [
    {...ride, fields: {...fields, fileActivity}},
    ...buildRecordingCreationChanges(recording).map(change => ({
      collection: change.collection,
      id: change.id,
      fields: applyChangeToFields({}, change),
    })),
  ];
}

/** The rides of createRideHistory, with a watch file for most of the latest ones. */
export function createRecordedRideHistory(options) {
  return createRideHistory(options).flatMap((ride, index) =>
    ride.fields.status === 'completed' && index < RECORDED_RIDE_COUNT && index % 7 !== 3
      ? addRecording(ride, index)
      : ride,
  );
}
