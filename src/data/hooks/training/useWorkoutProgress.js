import {useQuery} from '@tanstack/react-query';
import {isProgressValid} from '../../../domain/training/workoutProgress';
import {QUERY_KEYS} from '../../account/queryKeys';
import {loadWorkoutProgress, storeWorkoutProgress} from '../../account/workoutProgressStorage';
import {useAccount} from '../useAccount';

/**
 * Returns `{progress, isLoading, saveProgress}` for the guided run of `workout`. `progress` stays
 * on this phone and is null before the start. See domain/training/workoutProgress.js.
 */
export function useWorkoutProgress(workout) {
  const {deviceStorage, queryClient} = useAccount();
  const queryKey = QUERY_KEYS.workoutProgress(workout.date);
  const {data, isPending} = useQuery({
    queryKey,
    queryFn: () => loadWorkoutProgress(deviceStorage, workout.date),
    staleTime: 'static',
  });

  function saveProgress(progress) {
    queryClient.setQueryData(queryKey, progress);
    return storeWorkoutProgress(deviceStorage, workout.date, progress);
  }

  return {
    progress: isProgressValid(data, workout) ? data : null,
    isLoading: isPending,
    saveProgress,
  };
}
