import {useEffect} from 'react';
import {useStore} from 'zustand';
import {markChatRead} from '../../../domain/groups/chat';
import {QUERY_KEYS} from '../../account/queryKeys';
import {useAccount} from '../useAccount';
import {updateCachedChat, updateCachedData} from './groupCache';

async function sendReadMarker({api, queryClient, userId}, {groupId, messageId}) {
  await api.put('/groups/{groupId}/read-marker', {params: {path: {groupId}}, body: {messageId}});
  await updateCachedChat(queryClient, groupId, chat => markChatRead(chat, messageId, userId));
  const chat = queryClient.getQueryData(QUERY_KEYS.chats)?.find(item => item.groupId === groupId);
  // Only the server can count unread messages beyond the cached ones.
  if (chat?.unreadCount > chat?.messages.length) {
    await queryClient.invalidateQueries({queryKey: QUERY_KEYS.chats});
  }
}

async function sendNoticeDismissal({api, queryClient}, {noticeId}) {
  await api.delete('/ride-notices/{noticeId}', {params: {path: {noticeId}}});
  await updateCachedData(queryClient, QUERY_KEYS.rideNotices, notices =>
    notices.filter(({id}) => id !== noticeId),
  );
}

/** Keeps `receipt` after a failure, unless its group is gone. */
function deliverReceipt(account, receipt) {
  const sendReceipt = receipt.groupId ? sendReadMarker : sendNoticeDismissal;
  const removeReceipt = () => account.readReceipts.removeReceipt(receipt);
  return sendReceipt(account, receipt).then(
    removeReceipt,
    error => error.code === 'group_not_found' && removeReceipt(),
  );
}

/** Sends each read receipt when it is added, and again after each sync until it is delivered. */
export function useReadReceiptDelivery() {
  const account = useAccount();
  const receipts = useStore(account.readReceipts.state);
  const isSyncing = useStore(account.sync.state, state => state.isSyncing);

  useEffect(() => {
    if (!isSyncing) {
      Object.values(receipts).forEach(receipt => deliverReceipt(account, receipt));
    }
  }, [account, receipts, isSyncing]);
}
