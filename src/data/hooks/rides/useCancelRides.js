import {buildRideUpdateChanges} from '../../../domain/rides/rideChanges';
import {useRecordMutation} from '../useRecordMutation';

/** A mutation that takes a list of rides and cancels them in one save. */
export function useCancelRides() {
  return useRecordMutation(rides =>
    rides.flatMap(ride => buildRideUpdateChanges(ride, {status: 'cancelled'})),
  );
}
