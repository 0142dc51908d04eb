import {useMemo} from 'react';
import {
  findNextRace,
  getTrainingDay,
  listTrainingDays,
} from '../../../domain/training/trainingDays';
import {
  findActivePlan,
  getPlanEndDate,
  getPlanUpdateReason,
} from '../../../domain/training/trainingPlan';
import {useToday} from '../useClock';
import {useSnapshot} from '../useRecords';
import {useWorkoutUnderWay} from './useWorkout';

/**
 * Returns `{plan, days, currentDay, nextRace, updateReason}`. `plan` is undefined and `days` empty
 * before the first plan and after the active one has ended. A workout under way is the current
 * day's, even if it began before midnight.
 */
export function useTrainingPlan() {
  const snapshot = useSnapshot();
  const today = useToday();
  const workoutUnderWay = useWorkoutUnderWay();
  return useMemo(() => {
    const activePlan = findActivePlan(snapshot);
    const updateReason = activePlan && getPlanUpdateReason({snapshot, plan: activePlan, today});
    const plan = updateReason === 'ended' ? undefined : activePlan;
    const currentDay = getTrainingDay(snapshot, today);
    return {
      plan,
      days: plan ? listTrainingDays(snapshot, plan.weekStart, getPlanEndDate(plan)) : [],
      currentDay: {...currentDay, workout: workoutUnderWay ?? currentDay.workout},
      nextRace: findNextRace(snapshot, today),
      updateReason,
    };
  }, [snapshot, today, workoutUnderWay]);
}
