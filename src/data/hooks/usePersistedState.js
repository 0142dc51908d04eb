import {skipToken, useQuery} from '@tanstack/react-query';
import {PERSISTED_QUERY} from '../account/openQueryCache';
import {useAccount} from './useAccount';

/** Returns `[value, setValue]` for state that lasts until sign-out, across restarts. */
export function usePersistedState(queryKey) {
  const {queryClient} = useAccount();
  const {data = null} = useQuery({...PERSISTED_QUERY, queryKey, queryFn: skipToken});
  return [data, value => queryClient.setQueryData(queryKey, value)];
}
