import {useMemo} from 'react';
import {addDays} from '../../../domain/dates';
import {listLiftRecords, listLiftTrends, listNewRecords} from '../../../domain/strength/liftTrends';
import {
  getNextSuggestion,
  getSuggestion,
  hasRemainingSets,
} from '../../../domain/strength/suggestions';
import {useToday} from '../useClock';
import {useIsHistoryLoaded, useSnapshot} from '../useRecords';
import {useRiderProfile, useUnits} from '../useRiderProfile';
import {useResumableWorkout} from './useWorkout';

/** Returns the suggestion of getSuggestion, or null without an `exercise`. */
export function useSuggestion(workout, exercise) {
  const snapshot = useSnapshot();
  const units = useUnits();
  const today = useToday();
  const date = workout.date > today ? workout.date : today;
  return useMemo(
    () => (exercise ? getSuggestion({snapshot, workout, exercise, date, units}) : null),
    [snapshot, workout, exercise, date, units],
  );
}

/** Lists the trends of the last `dayCount` days: of every lift, or only of `exerciseId`. */
export function useLiftTrends(dayCount, exerciseId) {
  const snapshot = useSnapshot();
  const profile = useRiderProfile();
  const endDate = useToday();
  const startDate = addDays(endDate, -dayCount);
  return useMemo(
    () => listLiftTrends({snapshot, profile, startDate, endDate, exerciseId}),
    [snapshot, profile, startDate, endDate, exerciseId],
  );
}

/** Returns the resumable workout if the lift has sets left in it. */
export function useUnfinishedWorkout(exerciseId) {
  const workout = useResumableWorkout();
  return workout && hasRemainingSets(workout, exerciseId) ? workout : undefined;
}

/** Returns the `{records, suggestion}` of a trend's lift. */
export function useLiftOutlook({exerciseId, attempts}) {
  const snapshot = useSnapshot();
  const units = useUnits();
  const today = useToday();
  const unfinishedWorkout = useUnfinishedWorkout(exerciseId);
  return useMemo(
    () => ({
      records: listLiftRecords(snapshot, exerciseId),
      suggestion: getNextSuggestion({
        snapshot,
        lastAttempt: attempts.at(-1),
        unfinishedWorkout,
        today,
        units,
      }),
    }),
    [snapshot, units, today, exerciseId, attempts, unfinishedWorkout],
  );
}

/** Lists the records that `workout` set, once the sets to compare them with are loaded. */
export function useNewRecords(workout) {
  const snapshot = useSnapshot();
  const isHistoryLoaded = useIsHistoryLoaded();
  return useMemo(
    () => (isHistoryLoaded ? listNewRecords(snapshot, workout) : []),
    [snapshot, isHistoryLoaded, workout],
  );
}
