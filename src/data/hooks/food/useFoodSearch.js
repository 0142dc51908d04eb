import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {filterFoods, mergeSearchResults} from '../../../domain/food/foodSearch';
import {QUERY_KEYS} from '../../account/queryKeys';
import {useAccount} from '../useAccount';
import {useIsOffline} from '../useIsOffline';

const DEBOUNCE_MS = 200;

/**
 * Returns the rider's `savedFoods` and the server's `databaseFoods` for `query`. A new
 * query cancels the request of the previous one, so a late response never replaces a newer one.
 */
export function useFoodSearch(query) {
  const {api, records} = useAccount();
  const isOffline = useIsOffline();
  const {data, error, isPending, isPlaceholderData, refetch} = useQuery({
    queryKey: QUERY_KEYS.foodSearch(query),
    async queryFn({signal}) {
      await new Promise(resolve => setTimeout(resolve, DEBOUNCE_MS));
      return signal.aborted || !query
        ? []
        : api.get('/food/search', {params: {query: {q: query}}, signal});
    },
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  });

  // Not subscribed to the snapshot: logging a result would move its row to the saved foods.
  const results = useMemo(() => {
    const responses = isPlaceholderData ? filterFoods(data, query) : data;
    return mergeSearchResults({snapshot: records.state.getState().snapshot, query, responses});
  }, [records, query, data, isPlaceholderData]);
  return {
    ...results,
    isLoading: isPending || isPlaceholderData,
    isOffline: isOffline && error?.code === 'offline',
    error,
    refetch,
  };
}
