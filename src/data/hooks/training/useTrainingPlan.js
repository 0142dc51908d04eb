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

/**
 * Returns `{plan, days, currentDay, nextRace, updateReason}`. `plan` is undefined and `days` empty
 * before the first plan and after the active one has ended.
 */
export function useTrainingPlan() {
  const snapshot = useSnapshot();
  const today = useToday();
  return useMemo(() => {
    const activePlan = findActivePlan(snapshot);
    const updateReason = activePlan && getPlanUpdateReason({snapshot, plan: activePlan, today});
    const plan = updateReason === 'ended' ? undefined : activePlan;
    return {
      plan,
      days: plan ? listTrainingDays(snapshot, plan.weekStart, getPlanEndDate(plan)) : [],
      currentDay: getTrainingDay(snapshot, today),
      nextRace: findNextRace(snapshot, today),
      updateReason,
    };
  }, [snapshot, today]);
}
