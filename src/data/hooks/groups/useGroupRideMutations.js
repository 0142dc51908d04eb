import {useMutation} from '@tanstack/react-query';
import isEqual from 'fast-deep-equal';
import {pickSchedule} from '../../../domain/groups/groupRideResults';
import {
  buildAnswerChanges,
  buildMissedRideChanges,
  findScheduledCopy,
} from '../../../domain/groups/rideCopies';
import {isAwaitingResult} from '../../../domain/rides/rideSchedule';
import {useAccount} from '../useAccount';
import {useRecordMutation} from '../useRecordMutation';
import {useSaveRecords} from '../useSaveRecords';
import {useGroupMutation, useIdempotencyHeader} from './useGroupMutations';

/** Schedules a ride, or edits the one with `editedRideId`. */
export function useSaveGroupRide(groupId, editedRideId) {
  const header = useIdempotencyHeader();

  const updateRide = (api, body, rideId = editedRideId) =>
    api.put('/groups/{groupId}/rides/{rideId}', {params: {path: {groupId, rideId}}, body});

  const scheduleRide = async (api, body) => {
    const params = {path: {groupId}, header};
    const ride = await api.post('/groups/{groupId}/rides', {params, body});
    // A retry returns the ride of the first attempt, which the rider may have corrected since.
    if (!isEqual(pickSchedule(ride), body)) {
      await updateRide(api, body, ride.id);
    }
  };

  return useGroupMutation(editedRideId ? updateRide : scheduleRide);
}

export function useCancelGroupRide(groupId, rideId) {
  return useGroupMutation(api =>
    api.delete('/groups/{groupId}/rides/{rideId}', {params: {path: {groupId, rideId}}}),
  );
}

/** Takes 'going' or 'not_going'. Declining a ride that awaits its result needs no connection. */
export function useAnswerGroupRide(groupId, rideId) {
  const {records} = useAccount();
  const saveRecords = useSaveRecords();
  const saveMissedRide = useRecordMutation(buildMissedRideChanges);
  const sendAnswer = useGroupMutation(async (api, attendance) => {
    await api.put('/groups/{groupId}/rides/{rideId}/answer', {
      params: {path: {groupId, rideId}},
      body: {attendance},
    });
    await saveRecords(snapshot => buildAnswerChanges(snapshot, rideId, attendance));
  });

  return useMutation({
    mutationFn(attendance) {
      const copy = findScheduledCopy(records.state.getState().snapshot, rideId);
      return attendance === 'not_going' && copy && isAwaitingResult(copy, new Date())
        ? saveMissedRide.mutateAsync(copy)
        : sendAnswer.mutateAsync(attendance);
    },
  });
}
