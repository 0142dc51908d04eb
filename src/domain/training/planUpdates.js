// Why the stored sessions no longer fit the rider's records.
import isEqual from 'fast-deep-equal';
import {getWeekStart} from '../dates';
import {getProfile} from '../profile';
import {listInjuredAreas} from '../season/injuries';
import {findSeasonWeek} from '../season/seasonWeeks';
import {getRaceChange} from './planRaces';
import {listTrainingDays} from './trainingDays';
import {getPlanEndDate, getPlanSettings, isDayOpen} from './trainingPlan';

function haveRidesChanged({session, rides}) {
  return rides.length > 0
    ? session.kind !== 'ride'
    : session.kind === 'ride' && !session.rideSession;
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
 * 'goal_changed' or null. The remaining days of the plan that it continues count too.
 */
export function getPlanUpdateReason({snapshot, plan: activePlan, today}) {
  const endDate = getPlanEndDate(activePlan);
  if (today > endDate) {
    return 'ended';
  }
  const openDays = listTrainingDays(snapshot, today, endDate).filter(isDayOpen);
  const earlierPlans = openDays
    .filter(day => day.date < activePlan.weekStart)
    .flatMap(day => snapshot.getRecord('plans', day.session.planId) ?? []);
  const plans = [...new Set([...earlierPlans, activePlan])];
  const reasons = [
    ...plans.map(plan => getRaceChange({snapshot, plan, today})),
    openDays.some(haveRidesChanged) ? 'rides_changed' : null,
    ...plans.map(plan => getInputChange({snapshot, plan, today})),
  ];
  return reasons.find(Boolean) ?? null;
}
