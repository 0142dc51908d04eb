import {addDays, getWeekEnd} from '../dates';
import {buildPlanChanges, findActivePlan, getPlanEndDate} from './trainingPlan';

// Next week is planned from Saturday on, since a weekend is often spent without a signal.
const LEAD_DAY_COUNT = 2;

/**
 * Returns the `{startDate, endDate}` to plan next, or null before the first plan and while the active
 * one covers this week and the next two days. `endDate` is always a Sunday.
 */
export function getContinuationRange(snapshot, today) {
  const plan = findActivePlan(snapshot);
  if (!plan) {
    return null;
  }
  const endDate = getPlanEndDate(plan);
  if (endDate >= getWeekEnd(today) && endDate >= addDays(today, LEAD_DAY_COUNT)) {
    return null;
  }
  const startDate = endDate < today ? today : addDays(endDate, 1);
  return {startDate, endDate: getWeekEnd(startDate)};
}

/**
 * Adds the sessions of `response` on days that have none, unless the plan has changed since
 * `request`. The plan's id follows from its first day, so two phones write the same records.
 */
export function buildContinuationChanges({snapshot, request, response, today, now}) {
  if (getContinuationRange(snapshot, today)?.startDate !== request.startDate) {
    return [];
  }
  const planId = `${request.startDate}:continued`;
  const isReplacement = ({collection, id}) =>
    collection !== 'plans' && snapshot.getRecord(collection, id);
  return buildPlanChanges({snapshot, request, response, planId, now}).filter(
    change => !isReplacement(change),
  );
}
