// Format 1 stored a match as an `activityLinks` record, with its values only on the ride.
import {groupItems} from '../groupItems';
import {buildUpdateChanges} from '../records/recordChanges';
import {TOTALS_FIELDS} from '../rides/rides';
import {buildRecordingCreationChanges, getValidMeasurements} from './recordings';

/**
 * Creates the recording of each link that has none. Its ride lists it as chosen, so that today's
 * stricter rules do not take away a result that the rider has seen.
 */
export function buildLinkMigrationChanges(snapshot) {
  const links = snapshot
    .listAll('activityLinks')
    .filter(link => !snapshot.getRecord('recordings', link.id));
  return [...groupItems(links, link => link.rideId)].flatMap(([rideId, rideLinks]) => {
    const ride = snapshot.getRecord('rides', rideId);
    const recordingIds = [
      ...new Set([...(ride?.recordingIds ?? []), ...rideLinks.map(({id}) => id)]),
    ];
    return [
      ...rideLinks.flatMap(link => {
        const measurements = getValidMeasurements(ride?.[TOTALS_FIELDS[link.provider]] ?? {});
        return buildRecordingCreationChanges({...link, ...measurements});
      }),
      ...(ride ? buildUpdateChanges('rides', ride, {isManualMatch: true, recordingIds}) : []),
    ];
  });
}
