import {calculateMean, sumValues} from '../statistics';
import {isSameCircuit} from '../tracks/lapStatistics';
import {groupActivities, selectDistinctActivities} from './activities';
import {listRideRecordings} from './recordings';

/** Lists the recordings whose tracks make up the ride, oldest first, one copy of each. */
export function listTrackedRecordings(snapshot, rideId) {
  const recordings = listRideRecordings(snapshot, rideId).filter(({hasTrack}) => hasTrack);
  return selectDistinctActivities(groupActivities(recordings)).map(
    activity => activity.recordings[0],
  );
}

/** Returns `{lapCount, bestSec, fadeSec, circuit}` over those `recordings` with laps, or null. */
export function combineLapSummaries(recordings) {
  const summaries = recordings.map(recording => recording.lapSummary).filter(Boolean);
  const fadesSec = summaries.map(({fadeSec}) => fadeSec).filter(fadeSec => fadeSec != null);
  return summaries.length === 0
    ? null
    : {
        lapCount: sumValues(summaries.map(({lapCount}) => lapCount)),
        bestSec: Math.min(...summaries.map(({bestSec}) => bestSec)),
        fadeSec: calculateMean(fadesSec),
        circuit: summaries[0].circuit,
      };
}

/** Lists the rides before `ride` on `circuit`, latest first, as `{ride, ...combineLapSummaries}`. */
export function listEarlierCircuitRides({snapshot, ride, circuit}) {
  const isOnCircuit = ({lapSummary}) => lapSummary && isSameCircuit(circuit, lapSummary.circuit);
  const rideIds = new Set(
    snapshot
      .listAll('recordings')
      .filter(isOnCircuit)
      .map(({rideId}) => rideId),
  );
  return [...rideIds]
    .map(rideId => snapshot.getRecord('rides', rideId))
    .filter(other => Date.parse(other?.dateTime) < Date.parse(ride.dateTime))
    .map(other => ({
      ride: other,
      ...combineLapSummaries(listTrackedRecordings(snapshot, other.id).filter(isOnCircuit)),
    }))
    .filter(({lapCount}) => lapCount)
    .reverse();
}
