// The server applies the rest and taper rules to a plan. These checks keep them when the rider
// moves a workout or puts one back, which works offline.
import {addDays, countDaysBetween} from '../dates';
import {getRacePriority} from '../events/racePriorities';
import {getRideDate, isRace} from '../rides/rides';
import {sumValues} from '../statistics';
import {isRaceRecoveryDay} from './raceRecovery';
import {listCountedRides, listTrainingDays} from './trainingDays';

const MAX_CONSECUTIVE_DAY_COUNT = 3;
const MAX_WEEKLY_DAY_COUNT = 5;
const STRENGTH_FREE_DAY_COUNT = 2;
// From the day before the race, backwards.
export const FULL_TAPER_PCTS = [60, 60, 60, 40, 40, 40, 40];
export const TAPER_PCTS_BY_PRIORITY = {secondary: [40, 40, 40], tertiary: []};

const listRaces = (snapshot, date, firstOffset, lastOffset) =>
  listCountedRides(snapshot, addDays(date, firstOffset), addDays(date, lastOffset)).filter(isRace);

/** Returns the deepest reduction that a race gives `date`: 0, 40 or 60. */
export function getTaperPct(snapshot, date) {
  const reductionPcts = listRaces(snapshot, date, 1, FULL_TAPER_PCTS.length).map(race => {
    const taperPcts = TAPER_PCTS_BY_PRIORITY[getRacePriority(snapshot, race)] ?? FULL_TAPER_PCTS;
    return taperPcts[countDaysBetween(date, getRideDate(race)) - 1] ?? 0;
  });
  return Math.max(0, ...reductionPcts);
}

/** Returns 'race_eve', 'taper' or 'race_recovery' if a race rules out `workout` on `date`, else null. */
export function findRaceConflict({snapshot, workout, date}) {
  if (
    workout.kind === 'strength' &&
    listRaces(snapshot, date, 1, STRENGTH_FREE_DAY_COUNT).length > 0
  ) {
    return 'race_eve';
  }
  if (getTaperPct(snapshot, date) > (workout.volumeReductionPct ?? 0)) {
    return 'taper';
  }
  return isRaceRecoveryDay(snapshot, date) ? 'race_recovery' : null;
}

function findRestConflict({snapshot, workout, date}) {
  const isOtherTraining = day =>
    day.rides.length > 0 ||
    day.rideSession ||
    (day.date !== workout.date && day.workout && day.workout.status !== 'skipped');
  const dayCounts = listTrainingDays(snapshot, addDays(date, -6), addDays(date, 6)).map(day =>
    day.date === date || isOtherTraining(day) ? 1 : 0,
  );
  // The most training days in any `length` consecutive days that include `date`, at index 6.
  const countPeakDays = length =>
    Math.max(
      ...Array.from({length}, (_, offset) =>
        sumValues(dayCounts.slice(6 - offset, 6 - offset + length)),
      ),
    );
  if (countPeakDays(MAX_CONSECUTIVE_DAY_COUNT + 1) > MAX_CONSECUTIVE_DAY_COUNT) {
    return 'consecutive_days';
  }
  return countPeakDays(7) > MAX_WEEKLY_DAY_COUNT ? 'weekly_limit' : null;
}

/**
 * Returns the rule that `workout` would break on `date`, once it has left `workout.date`: one of
 * findRaceConflict, 'consecutive_days' or 'weekly_limit'. Returns null if it breaks none.
 */
export function findWorkoutConflict(placement) {
  return findRaceConflict(placement) ?? findRestConflict(placement);
}
