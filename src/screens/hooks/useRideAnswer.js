import {useAnswerGroupRide} from '../../data/hooks/groups/useGroupRideMutations';
import {useEntitlementGate} from './useEntitlementGate';

/** `answerRide` takes 'going' or 'not_going', and opens the Paywall for a lapsed rider. */
export function useRideAnswer(groupId, rideId) {
  const requireEntitlement = useEntitlementGate();
  const {mutate, isPending, variables} = useAnswerGroupRide(groupId, rideId);
  return {answerRide: requireEntitlement(mutate), pendingAttendance: isPending ? variables : null};
}
