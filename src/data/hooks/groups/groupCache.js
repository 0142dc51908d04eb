import {QUERY_KEYS} from '../../account/queryKeys';

/** Socket events keep these queries current, so a newly mounted screen need not refetch them. */
export const LIVE_QUERY = {staleTime: 30_000, refetchOnWindowFocus: 'always'};

export function refetchGroupQueries(queryClient) {
  return queryClient.invalidateQueries({queryKey: QUERY_KEYS.allGroupData});
}

/**
 * Applies the idempotent `updateData` now, and again after a fetch in progress, whose older
 * response would otherwise undo it.
 */
export async function updateCachedData(queryClient, queryKey, updateData) {
  const applyUpdate = () => queryClient.setQueryData(queryKey, data => data && updateData(data));
  applyUpdate();
  if (queryClient.isFetching({queryKey})) {
    await queryClient.refetchQueries({queryKey}, {cancelRefetch: false});
    applyUpdate();
  }
}

export function updateCachedChat(queryClient, groupId, updateChat) {
  return updateCachedData(queryClient, QUERY_KEYS.chats, chats =>
    chats.map(chat => (chat.groupId === groupId ? updateChat(chat) : chat)),
  );
}

export function updateCachedPages(queryClient, groupId, updatePage) {
  return updateCachedData(queryClient, QUERY_KEYS.messages(groupId), history => ({
    ...history,
    pages: history.pages.map(updatePage),
  }));
}
