import {useMutation, useQuery} from '@tanstack/react-query';
import {QUERY_KEYS} from '../../account/queryKeys';
import {useAccount} from '../useAccount';
import {useGroupMutation} from './useGroupMutations';

const createMessageOptions = ({groupId, id}) => ({params: {path: {groupId, messageId: id}}});

/** Takes the text, and resolves once it is queued on the phone. */
export function useSendMessage(groupId) {
  const {chatQueue} = useAccount();
  return useMutation({mutationFn: text => chatQueue.addMessage({groupId, text})});
}

export function useRetryMessage(message) {
  const {chatQueue} = useAccount();
  return useMutation({mutationFn: () => chatQueue.retryMessage(message.clientId)});
}

export function useDeleteMessage(message) {
  const {chatQueue} = useAccount();
  const deleteQueued = useMutation({mutationFn: () => chatQueue.deleteMessage(message)});
  const deleteSent = useGroupMutation(api =>
    api.delete('/groups/{groupId}/messages/{messageId}', createMessageOptions(message)),
  );
  return message.delivery === 'sent' ? deleteSent : deleteQueued;
}

export function useReportMessage(message) {
  return useGroupMutation(api =>
    api.put('/groups/{groupId}/messages/{messageId}/report', createMessageOptions(message)),
  );
}

export function useBlockRider(userId) {
  return useGroupMutation(api => api.put('/blocks/{userId}', {params: {path: {userId}}}));
}

/** Takes the blocked rider's `userId`. */
export function useUnblockRider() {
  return useGroupMutation((api, userId) =>
    api.delete('/blocks/{userId}', {params: {path: {userId}}}),
  );
}

export function useBlockedRiders() {
  const {api} = useAccount();
  return (
    useQuery({queryKey: QUERY_KEYS.blockedRiders, queryFn: () => api.get('/blocks')}).data ?? []
  );
}
