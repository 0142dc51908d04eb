import {buildSessionRideChanges} from '../../../domain/season/rideSessions';
import {getTrainingDay} from '../../../domain/training/trainingDays';
import {useRecordMutation} from '../useRecordMutation';
import {useRecords} from '../useRecords';

/** Returns the plan's suggestion for `date`, also when the rider has planned a ride on it. */
export function useRideSession(date) {
  return useRecords(snapshot => getTrainingDay(snapshot, date).session?.rideSession);
}

/** A mutation that takes `{date, rideSession, name, fields?}`. */
export function usePlanSessionRide() {
  return useRecordMutation((variables, snapshot) =>
    buildSessionRideChanges({...variables, snapshot, now: new Date()}),
  );
}
