import {useQuery} from '@tanstack/react-query';
import {useCallback} from 'react';
import {buildGroupRideChanges, getAttendance} from '../../../domain/groups/groupRides';
import {PERSISTED_QUERY} from '../../account/openQueryCache';
import {QUERY_KEYS} from '../../account/queryKeys';
import {useAccount} from '../useAccount';
import {useEntitlement} from '../useEntitlement';
import {useSaveRecords} from '../useSaveRecords';
import {LIVE_QUERY} from './groupCache';

/** Returns a query function that fetches groups and reconciles the Ride tab with the response. */
function useGroupFetch(path) {
  const {api, records, sync, userId} = useAccount();
  const saveRecords = useSaveRecords();

  return async ({signal}) => {
    const groups = await api.get(path, {signal});
    const buildChanges = snapshot =>
      buildGroupRideChanges({snapshot, groups, userId, now: new Date()});

    await records.waitUntilFullyLoaded();
    if (buildChanges(records.state.getState().snapshot).length > 0) {
      // A result logged on another phone must arrive first, or its ride could be deleted here.
      await sync.requestSync();
      if (!sync.state.getState().error && !signal.aborted) {
        await saveRecords(buildChanges);
      }
    }
    return groups;
  };
}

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
  const {userId} = useAccount();
  return useQuery({
    ...PERSISTED_QUERY,
    ...LIVE_QUERY,
    queryKey: QUERY_KEYS.groups,
    queryFn: useGroupFetch('/groups'),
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
  return useQuery({queryKey: QUERY_KEYS.groupNames, queryFn: useGroupFetch('/memberships')});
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
