import {addDays, countDaysBetween} from '../dates';
import {groupItems} from '../groupItems';
import {listActivities, sumLoads} from './activityLoad';
import {WEEK_DAY_COUNT} from './loadSummary';

const MAX_DAILY_PERIOD_COUNT = 31;

/**
 * Returns `{periodDayCount, periods}` for about `dayCount` days up to `today`: a period per day for
 * up to a month, else per seven days. A period is `{startDate, endDate, activities, rideLoad,
 * workoutLoad}`.
 */
export function getLoadHistory({snapshot, today, dayCount}) {
  const periodDayCount = dayCount > MAX_DAILY_PERIOD_COUNT ? WEEK_DAY_COUNT : 1;
  const periodCount = Math.round(dayCount / periodDayCount);
  const firstDate = addDays(today, 1 - periodCount * periodDayCount);
  const activitiesByIndex = groupItems(listActivities(snapshot, firstDate, today), ({date}) =>
    Math.floor(countDaysBetween(firstDate, date) / periodDayCount),
  );
  const periods = Array.from({length: periodCount}, (_, index) => {
    const activities = activitiesByIndex.get(index) ?? [];
    return {
      startDate: addDays(firstDate, index * periodDayCount),
      endDate: addDays(firstDate, (index + 1) * periodDayCount - 1),
      activities,
      rideLoad: sumLoads(activities.filter(activity => activity.ride)),
      workoutLoad: sumLoads(activities.filter(activity => activity.workout)),
    };
  });
  return {periodDayCount, periods};
}
