import {useInfiniteQuery, useQuery} from '@tanstack/react-query';
import {useEffect, useMemo, useState, useSyncExternalStore} from 'react';
import {useStore} from 'zustand';
import {createChatRows, markChatRead} from '../../../domain/groups/chat';
import {PERSISTED_QUERY} from '../../account/openQueryCache';
import {QUERY_KEYS} from '../../account/queryKeys';
import {useAccount} from '../useAccount';
import {useServices} from '../useServices';
import {LIVE_QUERY} from './groupCache';
import {useHasActiveGroups} from './useGroups';

// A Redis outage drops events between server processes without closing the phone's socket.
const HISTORY_REFETCH_INTERVAL_MS = 60_000;

function useChats(selectValue) {
  const {api, readReceipts, userId} = useAccount();
  const hasActiveGroups = useHasActiveGroups();
  const receipts = useStore(readReceipts.state);
  const applyReceipt = chat =>
    receipts[chat.groupId] ? markChatRead(chat, receipts[chat.groupId].messageId, userId) : chat;
  const {data} = useQuery({
    ...PERSISTED_QUERY,
    ...LIVE_QUERY,
    queryKey: QUERY_KEYS.chats,
    queryFn: ({signal}) => api.get('/chats', {signal}),
    select: chats => selectValue(chats.map(applyReceipt)),
    enabled: hasActiveGroups,
  });
  return hasActiveGroups ? data : undefined;
}

/** Returns the recent `messages` and the `unreadCount` of a group, which are kept for offline use. */
export function useRecentChat(groupId) {
  return useChats(chats => chats.find(chat => chat.groupId === groupId));
}

export function useTotalUnreadCount() {
  return useChats(chats => chats.reduce((total, chat) => total + chat.unreadCount, 0)) ?? 0;
}

/** Returns the `rows` of a chat and the query of its pages, which exist only while it is open. */
export function useChatHistory(groupId) {
  const {api, chatQueue, userId} = useAccount();
  const recentChat = useRecentChat(groupId);
  const allQueuedMessages = useStore(chatQueue.state);
  const query = useInfiniteQuery({
    queryKey: QUERY_KEYS.messages(groupId),
    queryFn: ({pageParam, signal}) =>
      api.get('/groups/{groupId}/messages', {
        params: {path: {groupId}, query: {beforeId: pageParam}},
        signal,
      }),
    initialPageParam: null,
    getNextPageParam: page => (page.hasMore ? page.messages.at(-1)?.id : undefined),
    initialData: recentChat && {pages: [recentChat], pageParams: [null]},
    gcTime: 0,
    refetchInterval: HISTORY_REFETCH_INTERVAL_MS,
  });

  const pages = query.data?.pages;
  const rows = useMemo(() => {
    const queuedMessages = allQueuedMessages.filter(message => message.groupId === groupId);
    return createChatRows({pages: pages ?? [], queuedMessages, userId});
  }, [pages, allQueuedMessages, groupId, userId]);
  return {rows, query};
}

/** Marks a chat as read for as long as its screen is visible. */
export function useReadMarker(groupId, isFocused) {
  const {readReceipts} = useAccount();
  const {lifecycle} = useServices();
  const isForeground = useSyncExternalStore(
    lifecycle.subscribeToForeground,
    lifecycle.isForeground,
  );
  const chat = useRecentChat(groupId);
  const messageId = isFocused && isForeground && chat?.unreadCount ? chat.messages[0]?.id : null;

  useEffect(() => {
    if (messageId) {
      readReceipts.addReceipt({groupId, messageId});
    }
  }, [readReceipts, groupId, messageId]);
}

/** Returns `[draft, saveDraft]` for unsent text, which survives leaving the chat. */
export function useChatDraft(groupId) {
  const {deviceStorage} = useAccount();
  const [draft, setDraft] = useState(null);
  const storageKey = `chatDraft:${groupId}`;

  useEffect(() => {
    deviceStorage
      .getItem(storageKey)
      .then(storedDraft => setDraft(typedDraft => typedDraft ?? storedDraft), console.error);
  }, [deviceStorage, storageKey]);

  const saveDraft = text => {
    setDraft(text);
    deviceStorage.setItem(storageKey, text).catch(console.error);
  };
  return [draft ?? '', saveDraft];
}
