import {addDays, countDaysBetween} from '../dates';
import {isCheckInAnswered} from '../readiness/scoreInputs';
import {listActivities, sumLoads} from './activityLoad';

export const WEEK_DAY_COUNT = 7;
export const LOAD_STATUS_RATIOS = {below: 0.8, above: 1.3, wellAbove: 1.5};

const CHRONIC_DAY_COUNT = 28;
const MIN_CHRONIC_DAY_COUNT = 14;
const MAX_LOOKBACK_DAY_COUNT = 3650;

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
  // Any earlier record is enough, and a doubling range finds one without reading the whole history.
  for (let dayCount = WEEK_DAY_COUNT; dayCount < MAX_LOOKBACK_DAY_COUNT; dayCount *= 2) {
    if (findFirstRecordDate(snapshot, addDays(startDate, -dayCount), startDate)) {
      return startDate;
    }
  }
  return findFirstRecordDate(snapshot, startDate, today) ?? today;
}

/** Returns 'below', 'usual', 'above' or 'well_above', or null when `chronicWeeklyLoad` is null. */
export function getLoadStatus(weeklyLoad, chronicWeeklyLoad) {
  if (chronicWeeklyLoad === null) {
    return null;
  }
  const ratio = weeklyLoad / chronicWeeklyLoad;
  if (ratio > LOAD_STATUS_RATIOS.above) {
    return ratio > LOAD_STATUS_RATIOS.wellAbove ? 'well_above' : 'above';
  }
  return ratio < LOAD_STATUS_RATIOS.below ? 'below' : 'usual';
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
