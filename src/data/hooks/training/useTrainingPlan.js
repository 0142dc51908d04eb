import {useMemo} from 'react';
import {getPlanUpdateReason} from '../../../domain/training/planUpdates';
import {getTrainingDay} from '../../../domain/training/trainingDays';
import {findActivePlan, listPlanDays} from '../../../domain/training/trainingPlan';
import {useToday} from '../useClock';
import {useSnapshot} from '../useRecords';
import {useResumableWorkout} from './useWorkout';

/**
 * Returns `{plan, days, currentDay, updateReason}`. `plan` is undefined and `days` empty
 * before the first plan and after the active one has ended. A resumable workout is the current
 * day's, even if it began before midnight.
 */
export function useTrainingPlan() {
  const snapshot = useSnapshot();
  const today = useToday();
  const resumableWorkout = useResumableWorkout();
  return useMemo(() => {
    const activePlan = findActivePlan(snapshot);
    const updateReason = activePlan && getPlanUpdateReason({snapshot, plan: activePlan, today});
    const plan = updateReason === 'ended' ? undefined : activePlan;
    const currentDay = getTrainingDay(snapshot, today);
    return {
      plan,
      days: plan ? listPlanDays({snapshot, plan, today}) : [],
      currentDay: {...currentDay, workout: resumableWorkout ?? currentDay.workout},
      updateReason,
    };
  }, [snapshot, today, resumableWorkout]);
}
