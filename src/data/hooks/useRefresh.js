import {useCallback} from 'react';
import {useAccount} from './useAccount';

/** Returns the pull-to-refresh action: syncs records, then refetches every mounted query. */
export function useRefresh() {
  const {sync, queryClient} = useAccount();
  return useCallback(async () => {
    await sync.requestSync();
    await queryClient.invalidateQueries();
  }, [sync, queryClient]);
}
