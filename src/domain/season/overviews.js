// What Train and Season show of the weeks of listSeasonWeeks.
import {addDays, getLaterDate, getWeekEnd, getWeekStart} from '../dates';
import {sumValues} from '../statistics';
import {listTrainingDays} from '../training/trainingDays';
import {findActivePlan, getPlanEndDate, isDayOpen} from '../training/trainingPlan';
import {isGrowingPhase} from './seasonWeek';
import {listSeasonWeeks} from './seasonWeeks';
import {addWeeklyMinutes, sumPlannedMin} from './weeklyHours';

const MAX_PAST_CHART_WEEK_COUNT = 12;

const findCurrentWeek = weeks => weeks.find(week => !week.isOver);
const findCurrentPhase = phases => phases.find(({weeks}) => findCurrentWeek(weeks));
const isRacePhase = ({phase}) => phase === 'race';

/**
 * Groups the current season's `weeks` as `{phase, weeks}`. A season starts after a goal race and ends
 * with the next one, or else with the block after the current one.
 */
function listPhases(weeks) {
  const phases = [];
  weeks.forEach(week => {
    if (phases.at(-1)?.phase !== week.phase) {
      phases.push({phase: week.phase, weeks: []});
    }
    phases.at(-1).weeks.push(week);
  });
  const currentIndex = phases.indexOf(findCurrentPhase(phases));
  const previousRaceIndex = phases.slice(0, currentIndex).findLastIndex(isRacePhase);
  const nextRaceOffset = phases.slice(currentIndex).findIndex(isRacePhase);
  const lastIndex = currentIndex + (nextRaceOffset === -1 ? 1 : nextRaceOffset);
  return phases.slice(previousRaceIndex + 1, lastIndex + 1);
}

/** `weekNumber` is 0 unless the phase holds `currentWeek`. */
function summarizePhase({phase, weeks}, currentWeek) {
  return {
    phase,
    startDate: weeks[0].startDate,
    endDate: getWeekEnd(weeks.at(-1).startDate),
    weekCount: weeks.length,
    weekNumber: weeks.indexOf(currentWeek) + 1,
    isOver: weeks.at(-1).isOver,
    sessionCount: sumValues(weeks.map(week => week.sessionCount)),
    doneCount: sumValues(weeks.map(week => week.doneCount)),
  };
}

function getWeekChange(week, previousWeek) {
  const stepChange = week.progressionIndex - (previousWeek?.progressionIndex ?? 0);
  const [change] = [
    ['race', week.phase === 'race'],
    ['after_race', previousWeek?.phase === 'race'],
    ['deload', week.isDeload],
    ['peak', week.phase === 'peak'],
    ['first', !previousWeek],
    ['new_phase', week.phase !== previousWeek?.phase],
    ['first_full', previousWeek?.isPartial],
    ['step_back', stepChange < 0],
    ['after_deload', previousWeek?.isDeload],
    ['step_up', stepChange > 0],
    ['ceiling', previousWeek?.isCompleted],
    ['repeat', true],
  ].find(([, isMatch]) => isMatch);
  return change;
}

/** A week is planned before the last one ends, whose sessions can then be missed or logged late. */
function isStepOutdated({snapshot, week, today}) {
  if (!isGrowingPhase(week.phase)) {
    return false;
  }
  return listTrainingDays(snapshot, today, getWeekEnd(week.startDate))
    .filter(day => day.workout && isDayOpen(day))
    .flatMap(day => snapshot.getRecord('plans', day.session.planId)?.phases ?? [])
    .some(
      ({startDate, progressionIndex}) =>
        startDate === week.startDate && progressionIndex !== week.progressionIndex,
    );
}

/**
 * Returns the current phase's summary with `change`, which names how this week differs from the
 * last, `isStepOutdated`, `isNextWeekDeload`, and `previousPlannedMin`, which is null unless last
 * week was all planned.
 */
export function getWeekOverview(snapshot, today) {
  const weeks = listSeasonWeeks(snapshot, today);
  const week = findCurrentWeek(weeks);
  const index = weeks.indexOf(week);
  const previousDays = listTrainingDays(
    snapshot,
    addDays(week.startDate, -7),
    addDays(week.startDate, -1),
  );
  return {
    ...summarizePhase(findCurrentPhase(listPhases(weeks)), week),
    change: getWeekChange(week, weeks[index - 1]),
    isStepOutdated: isStepOutdated({snapshot, week, today}),
    isNextWeekDeload: weeks[index + 1].isDeload,
    previousPlannedMin: previousDays.every(day => day.session) ? sumPlannedMin(previousDays) : null,
  };
}

/** Returns `{weeks, currentWeek, phases, hasPlan}`, with the minutes of addWeeklyMinutes. */
export function getSeasonOverview(snapshot, today) {
  const firstDate = addDays(getWeekStart(today), -7 * MAX_PAST_CHART_WEEK_COUNT);
  const phases = listPhases(listSeasonWeeks(snapshot, today));
  const seasonWeeks = phases
    .flatMap(phase => phase.weeks)
    .filter(week => week.startDate >= firstDate);
  const plan = findActivePlan(snapshot);
  const lastPlannedDate = plan ? getLaterDate(getPlanEndDate(plan), today) : today;
  const weeks = addWeeklyMinutes({snapshot, seasonWeeks, lastPlannedDate});
  return {
    weeks,
    currentWeek: findCurrentWeek(weeks),
    phases: phases
      .map(phase => summarizePhase(phase, findCurrentWeek(seasonWeeks)))
      .filter(phase => phase.endDate >= firstDate),
    hasPlan: Boolean(plan),
  };
}
