import {
  buildPracticeDoneChanges,
  buildRideDeletionChanges,
} from '../../../domain/events/eventChanges';
import {buildPackLogChanges, buildPackMoveChanges} from '../../../domain/fuel/packLog';
import {buildPinnedScheduleChanges} from '../../../domain/groups/groupRideResults';
import {PROFILE_ID} from '../../../domain/profile';
import {
  addRecordingErasure,
  buildReopenChanges,
  buildSelectionChanges,
} from '../../../domain/recordings/riderChanges';
import {buildUpdateChanges, chainChanges} from '../../../domain/records/recordChanges';
import {requireRecord} from '../../../domain/records/requireRecord';
import {buildRideCreationChanges, buildRideUpdateChanges} from '../../../domain/rides/rideChanges';
import {useRecordMutation} from '../useRecordMutation';

function buildStoredRideUpdate({rideId, fields, isReopened, activities, packLog}, snapshot) {
  const ride = requireRecord(snapshot.getRecord('rides', rideId), 'rides', rideId);
  const now = new Date();
  return chainChanges(snapshot, [
    () =>
      isReopened
        ? buildReopenChanges({snapshot, ride, fields, now})
        : buildRideUpdateChanges(ride, fields),
    () => buildPackMoveChanges({snapshot, ride, dateTime: fields.dateTime}),
    () => buildPracticeDoneChanges({snapshot, ride, fields}),
    current =>
      activities ? buildSelectionChanges({snapshot: current, ride, activities, now}) : [],
    () => (packLog ? buildPackLogChanges({snapshot, ride, ...packLog}) : []),
  ]);
}

/** A mutation that takes `{rideId, fields}` and creates a planned ride. */
export function useCreateRide() {
  return useRecordMutation(({rideId, fields}) => buildRideCreationChanges(rideId, fields));
}

/**
 * A mutation that takes `{rideId, fields}`. `isReopened` removes the ride's result, `activities`
 * replace its recordings, and a `packLog` (see buildPackLogChanges) its logged intake.
 */
export function useUpdateRide() {
  return useRecordMutation(buildStoredRideUpdate);
}

/** Like useUpdateRide, but takes the `ride` of useResultRide in place of `rideId`. */
export function useSaveResult() {
  return useRecordMutation(({ride, ...update}, snapshot) => {
    const scheduleChanges = buildPinnedScheduleChanges(snapshot, ride);
    return [
      ...scheduleChanges,
      ...buildStoredRideUpdate(
        {...update, rideId: ride.id},
        snapshot.applyChanges(scheduleChanges),
      ),
    ];
  });
}

/** A mutation that takes `{rideId, fields}` and completes a part of an event. */
export function useSavePartResult() {
  return useRecordMutation(({rideId, fields}, snapshot) =>
    buildStoredRideUpdate({rideId, fields: {...fields, status: 'completed'}}, snapshot),
  );
}

/** A mutation that takes a list of `{ride, pack, intake, entryName}`; see buildPackLogChanges. */
export function useLogPacks() {
  return useRecordMutation((packLogs, snapshot) =>
    packLogs.flatMap(({ride, ...packLog}) =>
      buildStoredRideUpdate({rideId: ride.id, fields: {}, packLog}, snapshot),
    ),
  );
}

/** A mutation that takes the ride's id. */
export function useDeleteRide() {
  return useRecordMutation((rideId, snapshot) =>
    addRecordingErasure(snapshot, buildRideDeletionChanges(snapshot, rideId)),
  );
}

/** A mutation that takes `{rideId, fields}` and, to update the profile, `sweatRateLph`. */
export function useSaveSweatTest() {
  return useRecordMutation(({sweatRateLph, ...rideUpdate}, snapshot) => [
    ...buildStoredRideUpdate(rideUpdate, snapshot),
    ...(sweatRateLph
      ? buildUpdateChanges('profiles', snapshot.getRecord('profiles', PROFILE_ID), {
          sweatRateLph,
          measuredSweatRateLph: sweatRateLph,
        })
      : []),
  ]);
}
