import {countDaysBetween, getWeekStart} from '../dates';

export const BLOCK_WEEK_COUNT = 4;
const MAX_PEAK_WEEKS_TO_RACE = 2;
const MAX_BUILD_WEEKS_TO_RACE = 10;

/** Whether the volume of `phase` depends on the step. */
export const isGrowingPhase = phase => phase === 'base' || phase === 'build';

/** Counts the Mondays after `startDate`, up to and including `endDate`. */
export function countWeeksBetween(startDate, endDate) {
  return countDaysBetween(getWeekStart(startDate), getWeekStart(endDate)) / 7;
}

const isDeloadIndex = weekIndex => weekIndex % BLOCK_WEEK_COUNT === BLOCK_WEEK_COUNT - 1;

function getRacePhase(weeksToRace) {
  if (weeksToRace === 0) {
    return 'race';
  }
  if (weeksToRace <= MAX_PEAK_WEEKS_TO_RACE) {
    return 'peak';
  }
  return weeksToRace <= MAX_BUILD_WEEKS_TO_RACE ? 'build' : 'base';
}

/**
 * Returns `{phase, isDeload}` for the week of `date`. `primaryRaceDate` is null without a goal race,
 * and `firstPlanDate` before the first plan, when `date` counts as the rider's first week.
 */
export function getSeasonWeek({date, primaryRaceDate, firstPlanDate}) {
  const weekIndex = Math.max(0, countWeeksBetween(firstPlanDate ?? date, date));
  const weeksToRace = primaryRaceDate ? countWeeksBetween(date, primaryRaceDate) : -1;
  if (weeksToRace >= 0) {
    return {
      phase: getRacePhase(weeksToRace),
      isDeload: weekIndex > 0 && isDeloadIndex(weeksToRace),
    };
  }
  const blockIndex = Math.floor(weekIndex / BLOCK_WEEK_COUNT);
  return {phase: blockIndex % 2 === 0 ? 'base' : 'build', isDeload: isDeloadIndex(weekIndex)};
}
