import {useState} from 'react';

/** Returns the `refreshing` and `onRefresh` props of a RefreshControl or FlashList. */
export function usePullToRefresh(refreshData) {
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = () => {
    setRefreshing(true);
    refreshData().finally(() => setRefreshing(false));
  };
  return {refreshing, onRefresh};
}
