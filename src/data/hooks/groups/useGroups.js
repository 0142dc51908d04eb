import {useQuery} from '@tanstack/react-query';
import {useCallback} from 'react';
import {getAttendance} from '../../../domain/groups/groupRides';
import {PERSISTED_QUERY} from '../../account/openQueryCache';
import {QUERY_KEYS} from '../../account/queryKeys';
import {useAccount} from '../useAccount';
import {useEntitlement} from '../useEntitlement';
import {LIVE_QUERY} from './groupCache';

function personalizeGroup(group, userId) {
  const members = group.members.map(member => ({...member, isSelf: member.userId === userId}));
  return {
    ...group,
    isOwner: group.ownerId === userId,
    members: members.sort((first, second) => second.isSelf - first.isSelf),
    rides: group.rides.map(ride => ({...ride, attendance: getAttendance(ride, userId)})),
  };
}

/** A query of the rider's groups, with `isOwner`, each member's `isSelf` and own `attendance`. */
export function useGroups() {
  const {api, userId} = useAccount();
  return useQuery({
    ...PERSISTED_QUERY,
    ...LIVE_QUERY,
    queryKey: QUERY_KEYS.groups,
    queryFn: ({signal}) => api.get('/groups', {signal}),
    select: useCallback(groups => groups.map(group => personalizeGroup(group, userId)), [userId]),
    enabled: useEntitlement().isEntitled,
  });
}

/** Returns undefined once the rider is no longer a member. */
export function useGroup(groupId) {
  return useGroups().data?.find(group => group.id === groupId);
}

export function useHasActiveGroups() {
  const {isEntitled} = useEntitlement();
  return useGroups().data?.length > 0 && isEntitled;
}

/** A query of `{id, name}`, which is all that a lapsed rider sees of their groups. */
export function useGroupNames() {
  const {api} = useAccount();
  return useQuery({queryKey: QUERY_KEYS.groupNames, queryFn: () => api.get('/memberships')});
}

/** Returns the name that the rider's groups see, or '' while it is unknown. */
export function useDisplayName() {
  const {api} = useAccount();
  const {data} = useQuery({
    ...PERSISTED_QUERY,
    queryKey: QUERY_KEYS.displayName,
    queryFn: () => api.get('/account/display-name'),
  });
  return data?.displayName ?? '';
}
