import {addDays, getWeekStart, listDates} from '../dates';
import {getProfile, isAdult} from '../profile';
import {calculateMean, calculateMedian, clamp} from '../statistics';
import {getLoggedKcal} from './meals';
import {calculateFormulaKcal, clampExpenditureKcal, sumRideKcal} from './targets';
import {KCAL_PER_BODY_KG} from './weightGoal';
import {fitWeightTrend} from './weightTrend';

export const MIN_LOGGED_DAY_COUNT = 20;
export const MIN_WEIGH_IN_COUNT = 14;
export const MAX_STEP_KCAL = 100;

const WINDOW_DAY_COUNT = 28;
const MIN_SPAN_DAY_COUNT = 21;
const MAX_LOOKBACK_WEEK_COUNT = 26;

function measureExpenditure(days) {
  const foodDays = days.filter(day => day.consumedKcal > 0);
  const minIntakeKcal = calculateMedian(foodDays.map(day => day.consumedKcal)) / 2;
  const loggedDays = foodDays.filter(day => day.consumedKcal >= minIntakeKcal);
  const weighIns = days
    .filter(day => day.weightKg)
    .map(day => ({date: day.date, kg: day.weightKg}));
  const trend = fitWeightTrend(weighIns);
  const isMeasurable =
    loggedDays.length >= MIN_LOGGED_DAY_COUNT &&
    weighIns.length >= MIN_WEIGH_IN_COUNT &&
    trend?.spanDayCount >= MIN_SPAN_DAY_COUNT;
  // Riders eat more on ride days, so a ride counts only together with its day's intake.
  const netKcal = calculateMean(loggedDays.map(day => day.consumedKcal - (day.rideKcal ?? 0)));
  return {
    kcal: isMeasurable ? Math.round(netKcal - trend.kgPerDay * KCAL_PER_BODY_KG) : null,
    loggedDayCount: loggedDays.length,
    weighInCount: weighIns.length,
  };
}

/**
 * Returns the daily expenditure before riding from the last 28 calendar days of `days`
 * ([{date, consumedKcal, rideKcal, weightKg}], null where unknown), or null with too little data.
 */
export function estimateExpenditureKcal(days) {
  if (days.length === 0) {
    return null;
  }
  const sortedDays = [...days].sort((first, second) => (first.date < second.date ? -1 : 1));
  const startDate = addDays(sortedDays.at(-1).date, 1 - WINDOW_DAY_COUNT);
  return measureExpenditure(sortedDays.filter(day => day.date >= startDate)).kcal;
}

function listDaysBefore(snapshot, endDate) {
  return listDates(addDays(endDate, -WINDOW_DAY_COUNT), addDays(endDate, -1)).map(date => ({
    date,
    consumedKcal: getLoggedKcal(snapshot, date),
    rideKcal: sumRideKcal(snapshot.listOnDate('rides', date)),
    weightKg: snapshot.listOnDate('weightEntries', date)[0]?.kg,
  }));
}

/**
 * Returns `{kcal, usableKcal, formulaKcal, loggedDayCount, weighInCount}` for the 28 days before
 * `today`. `usableKcal` is `kcal` within 20% of the formula; both are null with too little data.
 */
export function getExpenditureOffer({snapshot, today}) {
  const profile = getProfile(snapshot);
  const measurement = measureExpenditure(listDaysBefore(snapshot, today));
  return {
    ...measurement,
    usableKcal: measurement.kcal === null ? null : clampExpenditureKcal(profile, measurement.kcal),
    formulaKcal: calculateFormulaKcal(profile),
  };
}

/**
 * Returns the accepted expenditure in effect on `date`, or null. Each week continues from the latest
 * stored target of the week before, so the cost does not depend on the length of the history.
 */
export function getAcceptedExpenditureKcal({snapshot, profile, date}) {
  const accepted = profile.acceptedExpenditure;
  if (!accepted || date < accepted.date || !isAdult(profile)) {
    return null;
  }

  function getWeekKcal(monday, remainingWeekCount) {
    if (monday <= accepted.date || remainingWeekCount === 0) {
      return accepted.kcal;
    }
    const previousMonday = addDays(monday, -7);
    const previousKcal =
      snapshot
        .listBetween('targets', previousMonday, addDays(monday, -1))
        .findLast(target => target.date >= accepted.date)?.expenditureKcal ??
      getWeekKcal(previousMonday, remainingWeekCount - 1);
    const kcal = estimateExpenditureKcal(listDaysBefore(snapshot, monday)) ?? previousKcal;
    return clamp(kcal, previousKcal - MAX_STEP_KCAL, previousKcal + MAX_STEP_KCAL);
  }

  return clampExpenditureKcal(profile, getWeekKcal(getWeekStart(date), MAX_LOOKBACK_WEEK_COUNT));
}
