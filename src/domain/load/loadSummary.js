import {addDays, countDaysBetween} from '../dates';
import {isCheckInAnswered} from '../readiness/scoreInputs';
import {listActivities, sumLoads} from './activityLoad';

export const WEEK_DAY_COUNT = 7;

const CHRONIC_DAY_COUNT = 28;
const MIN_CHRONIC_DAY_COUNT = 14;
const MIN_DATE = '0000-01-01';

/** Health backfills days from before the rider used the app, so its readings do not count. */
function findFirstRecordDate(snapshot, startDate, endDate) {
  return [
    listActivities(snapshot, startDate, endDate)[0],
    snapshot.listBetween('checkIns', startDate, endDate).find(isCheckInAnswered),
  ]
    .flatMap(record => record?.date ?? [])
    .sort()[0];
}

/** Returns the later of `startDate` and the date of the rider's first record, `today` with none. */
function getCoverageStartDate(snapshot, startDate, today) {
  // A record in the week before `startDate` makes reading the whole history unnecessary.
  const recordDate =
    findFirstRecordDate(snapshot, addDays(startDate, -WEEK_DAY_COUNT), startDate) ??
    findFirstRecordDate(snapshot, MIN_DATE, today) ??
    today;
  return recordDate > startDate ? recordDate : startDate;
}

/** Returns 'below', 'usual', 'above' or 'well_above', or null when `chronicWeeklyLoad` is null. */
export function getLoadStatus(weeklyLoad, chronicWeeklyLoad) {
  if (chronicWeeklyLoad === null) {
    return null;
  }
  const ratio = weeklyLoad / chronicWeeklyLoad;
  if (ratio > 1.3) {
    return ratio > 1.5 ? 'well_above' : 'above';
  }
  return ratio < 0.8 ? 'below' : 'usual';
}

/**
 * Returns the load of the seven days up to `today` and the inputs of getRecommendation.
 * `chronicWeeklyLoad`, the usual week, is null for another `pendingDayCount` days.
 */
export function getLoadSummary({snapshot, today}) {
  const weekStartDate = addDays(today, 1 - WEEK_DAY_COUNT);
  const startDate = addDays(weekStartDate, -CHRONIC_DAY_COUNT);
  const activities = listActivities(snapshot, startDate, today);
  const sumDayRange = (firstOffset, lastOffset) => {
    const [firstDate, lastDate] = [firstOffset, lastOffset].map(offset => addDays(today, offset));
    return sumLoads(activities.filter(({date}) => date >= firstDate && date <= lastDate));
  };

  const weeklyLoad = sumDayRange(1 - WEEK_DAY_COUNT, 0);
  const dayCount = countDaysBetween(
    getCoverageStartDate(snapshot, startDate, today),
    weekStartDate,
  );
  const pendingDayCount = Math.max(0, MIN_CHRONIC_DAY_COUNT - dayCount);
  const chronicWeeklyLoad =
    pendingDayCount > 0 ? null : ((sumLoads(activities) - weeklyLoad) * WEEK_DAY_COUNT) / dayCount;
  return {
    weeklyLoad,
    chronicWeeklyLoad,
    pendingDayCount,
    status: getLoadStatus(weeklyLoad, chronicWeeklyLoad),
    previousDayLoad: sumDayRange(-1, -1),
    // Today joins the three days only once it has more load than the day that it displaces.
    threeDayLoad: Math.max(sumDayRange(-3, -1), sumDayRange(-2, 0)),
  };
}
