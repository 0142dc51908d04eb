// The step within a phase, from how many of each week's sessions were done.
import {addDays} from '../dates';
import {getRideDate, isRideCompletedAndCounted} from '../rides/rides';
import {
  getSessionWorkoutId,
  isDuplicateMove,
  listPerformedWorkouts,
} from '../training/performedWorkouts';
import {isWorkout} from '../training/workouts';

// Volume has levelled off by this step. Counting on would delay the step back after a break.
const MAX_PROGRESSION_INDEX = 10;
const MISSED_WEEKS_PER_STEP_BACK = 2;

/**
 * Returns `{sessionCount, doneCount, pendingCount}` for the week from the Monday `startDate`. A ride
 * counts only once it is completed, because logging rides is optional.
 */
export function countWeekSessions({snapshot, startDate, today}) {
  const endDate = addDays(startDate, 6);
  const doneIds = listPerformedWorkouts(snapshot, startDate, endDate).map(workout => workout.id);
  const rideDates = new Set(
    snapshot
      .listBetween('rides', startDate, endDate)
      .filter(isRideCompletedAndCounted)
      .map(getRideDate),
  );
  const openSessions = snapshot
    .listBetween('sessions', startDate, endDate)
    .filter(session => isWorkout(session) && !isDuplicateMove(snapshot, session))
    .filter(({date}) => !doneIds.includes(getSessionWorkoutId(date)) && !rideDates.has(date));
  const doneCount = doneIds.length + rideDates.size;
  const isPending = ({date, status}) => date >= today && status === 'planned';
  return {
    sessionCount: doneCount + openSessions.length,
    doneCount,
    pendingCount: openSessions.filter(isPending).length,
  };
}

/** A week that is not over counts as completed while its pending sessions can still complete it. */
function isWeekCompleted({isOver, sessionCount, doneCount, pendingCount}) {
  return sessionCount === 0 ? !isOver : 3 * (doneCount + pendingCount) >= 2 * sessionCount;
}

/**
 * Adds `progressionIndex` and `isCompleted` to consecutive `weeks`, which have `phase`, `isDeload`,
 * `isPartial`, `isOver` and the counts of countWeekSessions. A goal race resets every phase.
 */
export function addProgressionIndexes(weeks) {
  const indexesByPhase = new Map();
  let missedWeekCount = 0;
  return weeks.map(week => {
    const progressionIndex = indexesByPhase.get(week.phase) ?? 0;
    const isCompleted = isWeekCompleted(week);
    missedWeekCount = isCompleted ? 0 : missedWeekCount + 1;
    if (week.phase === 'race') {
      indexesByPhase.clear();
    } else if (isCompleted && !week.isDeload && !week.isPartial) {
      indexesByPhase.set(week.phase, Math.min(MAX_PROGRESSION_INDEX, progressionIndex + 1));
    } else if (!isCompleted && missedWeekCount % MISSED_WEEKS_PER_STEP_BACK === 0) {
      indexesByPhase.forEach((index, phase) => indexesByPhase.set(phase, Math.max(0, index - 1)));
    }
    return {...week, progressionIndex, isCompleted};
  });
}
