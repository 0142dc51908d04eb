import {useMutation} from '@tanstack/react-query';
import {QUERY_KEYS} from '../../account/queryKeys';
import {useAccount} from '../useAccount';
import {useServices} from '../useServices';
import {useShareText} from '../useShareText';
import {refetchGroupQueries, updateCachedData} from './groupCache';

/** A mutation that calls `sendRequest(api, variables)` and then refetches the group queries. */
export function useGroupMutation(sendRequest) {
  const {api, queryClient} = useAccount();
  const {haptics} = useServices();
  return useMutation({
    mutationFn: variables => sendRequest(api, variables),
    onSuccess() {
      haptics.playSuccess();
      return refetchGroupQueries(queryClient);
    },
  });
}

const saveDisplayName = (api, displayName) =>
  api.put('/account/display-name', {body: {displayName}});

/** The group is cached at once, so that its screen opens even if the refetch fails. */
function useAddGroup(path) {
  const {queryClient} = useAccount();
  return useGroupMutation(async (api, {displayName, ...body}) => {
    await saveDisplayName(api, displayName);
    const group = await api.post(path, {body});
    await updateCachedData(queryClient, QUERY_KEYS.groups, groups => [
      ...groups.filter(({id}) => id !== group.id),
      group,
    ]);
    return group;
  });
}

/** Takes `{name, displayName}` and resolves to the group. */
export function useCreateGroup() {
  return useAddGroup('/groups');
}

/** Takes `{code, displayName}` and resolves to the group. */
export function useJoinGroup() {
  return useAddGroup('/memberships');
}

export function useSaveDisplayName() {
  return useGroupMutation(saveDisplayName);
}

export function useRenameGroup(groupId) {
  return useGroupMutation((api, name) =>
    api.patch('/groups/{groupId}', {params: {path: {groupId}}, body: {name}}),
  );
}

/** Also drops the group's queued messages, which no screen could show or delete afterwards. */
function useRemoveGroup(path, groupId) {
  const {chatQueue} = useAccount();
  return useGroupMutation(async api => {
    await api.delete(path, {params: {path: {groupId}}});
    await chatQueue.removeGroupMessages(groupId).catch(console.error);
  });
}

export function useDeleteGroup(groupId) {
  return useRemoveGroup('/groups/{groupId}', groupId);
}

export function useLeaveGroup(groupId) {
  return useRemoveGroup('/memberships/{groupId}', groupId);
}

export function useRemoveMember(groupId, userId) {
  return useGroupMutation(api =>
    api.delete('/groups/{groupId}/members/{userId}', {params: {path: {groupId, userId}}}),
  );
}

/** Returns `{emailInvitation, shareInvitation}`: mutations that take an address and a text. */
export function useInvitations(groupId) {
  return {
    emailInvitation: useGroupMutation((api, email) =>
      api.post('/groups/{groupId}/invitations', {params: {path: {groupId}}, body: {email}}),
    ),
    shareInvitation: useShareText(),
  };
}

/** Schedules a ride, or edits the one with `rideId`. */
export function useSaveGroupRide(groupId, rideId) {
  return useGroupMutation((api, body) =>
    rideId
      ? api.put('/groups/{groupId}/rides/{rideId}', {params: {path: {groupId, rideId}}, body})
      : api.post('/groups/{groupId}/rides', {params: {path: {groupId}}, body}),
  );
}

export function useCancelGroupRide(groupId, rideId) {
  return useGroupMutation(api =>
    api.delete('/groups/{groupId}/rides/{rideId}', {params: {path: {groupId, rideId}}}),
  );
}

/** Takes 'going' or 'not_going'. */
export function useAnswerGroupRide(groupId, rideId) {
  return useGroupMutation((api, attendance) =>
    api.put('/groups/{groupId}/rides/{rideId}/answer', {
      params: {path: {groupId, rideId}},
      body: {attendance},
    }),
  );
}
