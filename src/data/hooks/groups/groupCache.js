export const GROUPS_KEY = ['groups', 'list'];
export const GROUP_NAMES_KEY = ['groups', 'names'];
export const DISPLAY_NAME_KEY = ['groups', 'displayName'];
export const BLOCKS_KEY = ['groups', 'blocks'];
export const CHATS_KEY = ['groups', 'chats'];
export const getMessagesKey = groupId => ['groups', 'messages', groupId];

/** Socket events keep these queries current, so a newly mounted screen need not refetch them. */
export const LIVE_QUERY = {staleTime: 30_000, refetchOnWindowFocus: 'always'};

export function refetchGroupQueries(queryClient) {
  return queryClient.invalidateQueries({queryKey: ['groups']});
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
  return updateCachedData(queryClient, CHATS_KEY, chats =>
    chats.map(chat => (chat.groupId === groupId ? updateChat(chat) : chat)),
  );
}

export function updateCachedPages(queryClient, groupId, updatePage) {
  return updateCachedData(queryClient, getMessagesKey(groupId), history => ({
    ...history,
    pages: history.pages.map(updatePage),
  }));
}
