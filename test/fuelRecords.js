import {createProfileRecord} from '../dev/history/sampleProfile';
import {createSnapshot} from '../src/domain/records/recordSnapshot';
import {REFERENCE_RIDE} from './rideRecords';

/** `ridesByStart` maps a start in July 2027, such as '11T09:00', to fields. The start is the id. */
export function createRideSnapshot(ridesByStart, profile) {
  return createSnapshot([
    createProfileRecord(profile),
    ...Object.entries(ridesByStart).map(([start, fields]) => ({
      collection: 'rides',
      id: start,
      fields: {...REFERENCE_RIDE, dateTime: `2027-07-${start}:00+02:00`, ...fields},
    })),
  ]);
}
