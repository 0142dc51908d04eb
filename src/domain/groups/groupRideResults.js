import {buildCreateChange} from '../records/recordChanges';
import {isScheduledByGroup} from '../rides/rides';

/** Returns the fields of `ride` that the owner of its group can change. */
export function pickSchedule({dateTime, meetPoint = null, plannedMin, intensity}) {
  return {dateTime, meetPoint, plannedMin, intensity};
}

/**
 * Returns the ride for a result form that opened with `openedRide`: `storedRide`, except that a move
 * or cancellation by the group is ignored.
 */
export function getResultRide(openedRide, storedRide) {
  const currentRide = storedRide ?? openedRide;
  return openedRide && isScheduledByGroup(currentRide)
    ? {...currentRide, ...pickSchedule(openedRide)}
    : storedRide;
}

/**
 * Returns the changes that precede a result for `ride`. They store a group's schedule as typed
 * values, even if unchanged, so that a concurrent move or cancellation does not apply to the result.
 */
export function buildPinnedScheduleChanges(snapshot, ride) {
  if (!isScheduledByGroup(ride)) {
    return [];
  }
  const {id, ...fields} = ride;
  return snapshot.getRecord('rides', id)
    ? [{operation: 'update', collection: 'rides', id, fields: pickSchedule(ride)}]
    : [buildCreateChange('rides', id, fields)];
}
