// Why the stored sessions no longer fit the rider's records.
import isEqual from 'fast-deep-equal';
import {getWeekStart} from '../dates';
import {getProfile} from '../profile';
import {listInjuredAreas} from '../season/injuries';
import {findSeasonWeek} from '../season/seasonWeeks';
import {getRaceChange} from './planRaces';
import {listTrainingDays} from './trainingDays';
import {getPlanEndDate, getPlanSettings, isDayOpen} from './trainingPlan';
import {findWorkoutConflict} from './workoutLimits';

/** A ride logged on a rest day displaces nothing, and hasWorkoutConflict finds a rule that it breaks. */
function haveRidesChanged({session, rides}) {
  if (rides.length === 0) {
    return session.kind === 'ride' && !session.rideSession;
  }
  const isLoggedOnRestDay =
    session.kind === 'rest' && rides.every(ride => ride.status === 'completed');
  return session.kind !== 'ride' && !isLoggedOnRestDay;
}

/** A move and another phone's new plan can each keep the rules, and break one once they merge. */
function hasWorkoutConflict(snapshot, {date, sessionWorkout: workout, rides}) {
  const isPending = workout?.status === 'planned' && rides.length === 0;
  return isPending && Boolean(findWorkoutConflict({snapshot, workout, date}));
}

function hasPhaseChanged({snapshot, plan, today}) {
  return (plan.phases ?? [])
    .filter(({startDate}) => startDate >= getWeekStart(today))
    .some(
      ({startDate, phase, isDeload}) =>
        !isEqual(findSeasonWeek(snapshot, startDate), {phase, isDeload}),
    );
}

function getInputChange({snapshot, plan, today}) {
  const profile = getProfile(snapshot);
  if (!isEqual(plan.injuredAreas ?? [], listInjuredAreas(snapshot, today))) {
    return 'injuries_changed';
  }
  if (!isEqual(getPlanSettings(plan.settings ?? profile), getPlanSettings(profile))) {
    return 'settings_changed';
  }
  return hasPhaseChanged({snapshot, plan, today}) ? 'goal_changed' : null;
}

/**
 * Returns why the active `plan` should be generated again: 'ended', 'race_added', 'race_moved',
 * 'race_removed', 'priority_changed', 'rides_changed', 'injuries_changed', 'settings_changed',
 * 'goal_changed', 'workout_conflict' or null. The remaining days of the plan that it continues
 * count too.
 */
export function getPlanUpdateReason({snapshot, plan: activePlan, today}) {
  const endDate = getPlanEndDate(activePlan);
  if (today > endDate) {
    return 'ended';
  }
  const days = listTrainingDays(snapshot, today, endDate);
  const openDays = days.filter(isDayOpen);
  const earlierPlans = openDays
    .filter(day => day.date < activePlan.weekStart)
    .flatMap(day => snapshot.getRecord('plans', day.session.planId) ?? []);
  const plans = [...new Set([...earlierPlans, activePlan])];
  const reasons = [
    ...plans.map(plan => getRaceChange({snapshot, plan, today})),
    openDays.some(haveRidesChanged) ? 'rides_changed' : null,
    ...plans.map(plan => getInputChange({snapshot, plan, today})),
    days.some(day => hasWorkoutConflict(snapshot, day)) ? 'workout_conflict' : null,
  ];
  return reasons.find(Boolean) ?? null;
}
