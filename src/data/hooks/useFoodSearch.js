import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {convertFoodResponse} from '../../domain/foods';
import {excludeFoods, searchSavedFoods} from '../../domain/savedFoods';
import {useAccount} from './useAccount';
import {useSnapshot} from './useRecords';

const DEBOUNCE_MS = 200;
const STALE_TIME_MS = 300_000;
const MAX_SAVED_COUNT = 5;
const MAX_FALLBACK_SAVED_COUNT = 25;

/**
 * Returns the rider's `savedFoods` and the server's `databaseFoods` for a non-empty `query`. A new
 * query cancels the request of the previous one, so a late response never replaces a newer one.
 */
export function useFoodSearch(query) {
  const {api} = useAccount();
  const snapshot = useSnapshot();
  const savedMatches = useMemo(() => searchSavedFoods(snapshot, query), [snapshot, query]);
  const search = useQuery({
    queryKey: ['foodSearch', query],
    async queryFn({signal}) {
      await new Promise(resolve => setTimeout(resolve, DEBOUNCE_MS));
      return signal.aborted ? [] : api.get('/food/search', {params: {query: {q: query}}, signal});
    },
    placeholderData: keepPreviousData,
    staleTime: STALE_TIME_MS,
    gcTime: 0,
  });

  const {data = [], error, refetch} = search;
  const savedFoods = savedMatches.slice(0, error ? MAX_FALLBACK_SAVED_COUNT : MAX_SAVED_COUNT);
  const databaseFoods = excludeFoods(
    data.map(response => convertFoodResponse(response, 'search')),
    savedFoods,
  );
  const isLoading = search.isPending || search.isPlaceholderData;
  return {savedFoods, databaseFoods, isLoading, error, refetch};
}
