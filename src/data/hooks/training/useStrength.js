import {useMemo} from 'react';
import {addDays} from '../../../domain/dates';
import {listAttempts} from '../../../domain/strength/attempts';
import {
  createLiftTrend,
  listLiftRecords,
  listLiftTrends,
  listNewRecords,
} from '../../../domain/strength/liftTrends';
import {getNextSuggestion, getSuggestion} from '../../../domain/strength/suggestions';
import {useToday} from '../useClock';
import {useIsHistoryLoaded, useSnapshot} from '../useRecords';
import {useRiderProfile, useUnits} from '../useRiderProfile';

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

/** Lists the trends of the lifts done in the last `dayCount` days. */
export function useLiftTrends(dayCount) {
  const snapshot = useSnapshot();
  const profile = useRiderProfile();
  const today = useToday();
  return useMemo(
    () => listLiftTrends({snapshot, profile, startDate: addDays(today, -dayCount), endDate: today}),
    [snapshot, profile, today, dayCount],
  );
}

/** Returns the trend of one lift's whole history, or undefined if it has none. */
export function useLiftTrend(exerciseId) {
  const snapshot = useSnapshot();
  const profile = useRiderProfile();
  return useMemo(() => {
    const attempts = listAttempts(snapshot, exerciseId);
    return attempts.length > 0 ? createLiftTrend(attempts, profile) : undefined;
  }, [snapshot, profile, exerciseId]);
}

/** Returns the `{records, suggestion}` of a trend's lift. */
export function useLiftOutlook({exerciseId, attempts}) {
  const snapshot = useSnapshot();
  const units = useUnits();
  const today = useToday();
  return useMemo(
    () => ({
      records: listLiftRecords(snapshot, exerciseId),
      suggestion: getNextSuggestion({snapshot, lastAttempt: attempts.at(-1), today, units}),
    }),
    [snapshot, units, today, exerciseId, attempts],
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
