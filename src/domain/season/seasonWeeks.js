// The rider's weeks in order, computed on read from their plans, races and training.
import {addDays, getEarlierDate, getWeekStart} from '../dates';
import {getRideDate} from '../rides/rides';
import {clamp} from '../statistics';
import {listGoalRides} from './goalRaces';
import {addProgressionIndexes, countWeekSessions} from './progression';
import {BLOCK_WEEK_COUNT, countWeeksBetween, getSeasonWeek} from './seasonWeek';

// A year each way bounds the work, however long the history is.
const MAX_WEEK_OFFSET = 53;
const NO_SESSIONS = {sessionCount: 0, doneCount: 0, pendingCount: 0};

/** Returns the first day of the rider's first plan, or null. */
export function findFirstPlanDate(snapshot) {
  return snapshot.listAll('plans')[0]?.weekStart ?? null;
}

/** Returns getSeasonWeek for the rider's week of `date`. */
export function findSeasonWeek(snapshot, date) {
  const [goalRide] = listGoalRides(snapshot, getWeekStart(date));
  const primaryRaceDate = goalRide ? getRideDate(goalRide) : null;
  return getSeasonWeek({date, primaryRaceDate, firstPlanDate: findFirstPlanDate(snapshot)});
}

/**
 * Lists `{startDate, phase, isDeload, progressionIndex, isPartial, isOver, isCompleted}` with the counts of
 * countWeekSessions, from the first plan's week to the next goal race or two blocks from now,
 * whichever is later. Only the first plan's week can be partial.
 */
export function listSeasonWeeks(snapshot, today) {
  const firstPlanDate = getEarlierDate(findFirstPlanDate(snapshot) ?? today, today);
  const pastCount = Math.min(MAX_WEEK_OFFSET, countWeeksBetween(firstPlanDate, today));
  const firstStartDate = addDays(getWeekStart(today), -7 * pastCount);
  const goalDates = listGoalRides(snapshot, firstStartDate).map(getRideDate);
  const weeksToGoal = countWeeksBetween(today, goalDates.find(date => date >= today) ?? today);
  const length = pastCount + 1 + clamp(weeksToGoal, 2 * BLOCK_WEEK_COUNT, MAX_WEEK_OFFSET);

  const weeks = Array.from({length}, (_, index) => {
    const startDate = addDays(firstStartDate, 7 * index);
    const primaryRaceDate = goalDates.find(date => date >= startDate) ?? null;
    return {
      startDate,
      isPartial: startDate < firstPlanDate,
      isOver: index < pastCount,
      ...getSeasonWeek({date: startDate, primaryRaceDate, firstPlanDate}),
      ...(index <= pastCount ? countWeekSessions({snapshot, startDate, today}) : NO_SESSIONS),
    };
  });
  return addProgressionIndexes(weeks);
}
