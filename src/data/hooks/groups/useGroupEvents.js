import {useEffect} from 'react';
import {
  addMessageToChat,
  addMessageToPage,
  removeMessageFromPage,
} from '../../../domain/groups/chat';
import {QUERY_KEYS} from '../../account/queryKeys';
import {useAccount} from '../useAccount';
import {
  refetchGroupQueries,
  updateCachedChat,
  updateCachedData,
  updateCachedPages,
} from './groupCache';
import {useHasActiveGroups} from './useGroups';

function applyStatus(group, status) {
  const members = group.members.map(member =>
    member.userId === status.userId ? {...member, ...status} : member,
  );
  return {...group, members};
}

function createEventListeners({queryClient, userId}) {
  return {
    // Events are not replayed, so each connection starts by fetching what it missed.
    connect: () => refetchGroupQueries(queryClient),
    'group:update': () => refetchGroupQueries(queryClient),
    'group:ride': () => {
      queryClient.invalidateQueries({queryKey: QUERY_KEYS.groups});
      queryClient.invalidateQueries({queryKey: QUERY_KEYS.rideNotices});
    },

    'status:update': ({groupId, ...status}) =>
      updateCachedData(queryClient, QUERY_KEYS.groups, groups =>
        groups.map(group => (group.id === groupId ? applyStatus(group, status) : group)),
      ),

    'chat:message': message => {
      updateCachedChat(queryClient, message.groupId, chat =>
        addMessageToChat(chat, message, userId),
      );
      updateCachedPages(queryClient, message.groupId, (page, pageIndex) =>
        pageIndex === 0 ? addMessageToPage(page, message) : page,
      );
    },

    'chat:delete': ({groupId, id}) => {
      updateCachedPages(queryClient, groupId, page => removeMessageFromPage(page, id));
      queryClient.invalidateQueries({queryKey: QUERY_KEYS.chats});
    },
  };
}

/** Keeps the socket open while the rider has a group, and applies its events to the queries. */
export function useGroupEvents() {
  const {socket, queryClient, userId} = useAccount();
  const hasActiveGroups = useHasActiveGroups();

  useEffect(() => {
    if (!hasActiveGroups) {
      return undefined;
    }
    const unsubscribeFunctions = Object.entries(createEventListeners({queryClient, userId})).map(
      ([event, listener]) => socket.subscribe(event, listener),
    );
    socket.open();
    return () => {
      socket.close();
      unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    };
  }, [socket, queryClient, userId, hasActiveGroups]);
}
