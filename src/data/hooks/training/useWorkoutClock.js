import {useQuery} from '@tanstack/react-query';
import {useCallback} from 'react';
import {QUERY_KEYS} from '../../account/queryKeys';
import {loadWorkoutClock, storeWorkoutClock} from '../../account/workoutStorage';
import {useAccount} from '../useAccount';

/**
 * Returns `{storedClock, isLoading, updateClock}` for the one guided workout that this phone times.
 * `updateClock` takes a function from the stored clock to the next; either can be null.
 */
export function useWorkoutClock() {
  const {deviceStorage, queryClient} = useAccount();
  const {data = null, isPending} = useQuery({
    queryKey: QUERY_KEYS.workoutClock,
    queryFn: () => loadWorkoutClock(deviceStorage),
    staleTime: 'static',
  });
  const updateClock = useCallback(
    getNextClock => {
      const clock = getNextClock(queryClient.getQueryData(QUERY_KEYS.workoutClock) ?? null);
      queryClient.setQueryData(QUERY_KEYS.workoutClock, clock);
      return storeWorkoutClock(deviceStorage, clock);
    },
    [deviceStorage, queryClient],
  );
  return {storedClock: data, isLoading: isPending, updateClock};
}
