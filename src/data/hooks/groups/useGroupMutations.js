import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {v4 as createUuid} from 'uuid';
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

/** Makes the server treat every attempt of the calling form as one request. */
export function useIdempotencyHeader() {
  const [idempotencyKey] = useState(createUuid);
  return {'Idempotency-Key': idempotencyKey};
}

const renameGroup = (api, groupId, name) =>
  api.patch('/groups/{groupId}', {params: {path: {groupId}}, body: {name}});

/** The group is cached at once, so that its screen opens even if the refetch fails. */
function useAddGroup(sendRequest) {
  const {queryClient} = useAccount();
  return useGroupMutation(async (api, body) => {
    const group = await sendRequest(api, body);
    await updateCachedData(queryClient, QUERY_KEYS.groups, groups => [
      ...groups.filter(({id}) => id !== group.id),
      group,
    ]);
    return group;
  });
}

/** Takes `{name, displayName}` and resolves to the group. */
export function useCreateGroup() {
  const header = useIdempotencyHeader();
  return useAddGroup(async (api, body) => {
    const group = await api.post('/groups', {params: {header}, body});
    // A retry returns the group of the first attempt, whose name the rider may have corrected.
    if (group.name !== body.name) {
      await renameGroup(api, group.id, body.name);
    }
    return group;
  });
}

/** Takes `{code, displayName}` and resolves to the group. */
export function useJoinGroup() {
  return useAddGroup((api, body) => api.post('/memberships', {body}));
}

export function useSaveDisplayName() {
  return useGroupMutation((api, displayName) =>
    api.put('/account/display-name', {body: {displayName}}),
  );
}

export function useRenameGroup(groupId) {
  return useGroupMutation((api, name) => renameGroup(api, groupId, name));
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

/** `emailInvitation` and `shareInvitation` are mutations that take an address and a text. */
export function useInvitations(groupId) {
  const {config} = useServices();
  return {
    getJoinUrl: code => `${config.apiUrl}/join/${code}`,
    emailInvitation: useGroupMutation((api, email) =>
      api.post('/groups/{groupId}/invitations', {params: {path: {groupId}}, body: {email}}),
    ),
    shareInvitation: useShareText(),
  };
}
