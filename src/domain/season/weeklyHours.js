import {addDays, getEarlierDate, getWeekEnd} from '../dates';
import {getRideDurationMin, isRace} from '../rides/rides';
import {calculateMean, sumValues} from '../statistics';
import {
  getDayDurationMin,
  listCountedRides,
  listTrainingDays,
  summarizeDays,
} from '../training/trainingDays';
import {getWorkoutDurationMin} from '../training/workouts';
import {isGrowingPhase} from './seasonWeek';

const USUAL_WEEK_SAMPLE_COUNT = 4;
// A week that has no plan yet is estimated as this share of the rider's usual week.
const VOLUME_RATIOS = {base: 1, build: 1, peak: 0.8, race: 0.4};
export const DELOAD_VOLUME_RATIO = 0.65;
const STEP_GROWTH_RATIO = 0.05;
const MAX_GROWING_STEP_COUNT = 5;
// A phase starts from the steps of those before it. `peak` and `race` add none.
const INITIAL_STEP_COUNTS = {base: 0, build: 3, peak: 8, race: 8};

function getVolumeRatio({phase, isDeload, progressionIndex}) {
  const addedStepCount = isGrowingPhase(phase)
    ? Math.min(progressionIndex, MAX_GROWING_STEP_COUNT)
    : 0;
  const growthRatio = 1 + STEP_GROWTH_RATIO * (INITIAL_STEP_COUNTS[phase] + addedStepCount);
  return growthRatio * (isDeload ? DELOAD_VOLUME_RATIO : VOLUME_RATIOS[phase]);
}

const sumRaceMin = rides => sumValues(rides.filter(isRace).map(getRideDurationMin));

/** A skipped workout still counts as planned. */
export function sumPlannedMin(days) {
  const skippedWorkouts = days
    .flatMap(day => day.workouts)
    .filter(({status}) => status === 'skipped');
  return sumValues([...days.map(getDayDurationMin), ...skippedWorkouts.map(getWorkoutDurationMin)]);
}

/** Returns the mean minutes of a planned day at step 0 of `base`, without races. */
function calculateUsualDayMin(weeks) {
  const durationsMin = weeks.flatMap(week =>
    week.days
      .filter(day => day.session)
      .map(day => (sumPlannedMin([day]) - sumRaceMin(day.rides)) / getVolumeRatio(week)),
  );
  return calculateMean(durationsMin.slice(-7 * USUAL_WEEK_SAMPLE_COUNT)) ?? 0;
}

/**
 * Adds `plannedMin` and `doneMin` to each of `seasonWeeks`. The days after
 * `lastPlannedDate` are estimated, and their races are added.
 */
export function addWeeklyMinutes({snapshot, seasonWeeks, lastPlannedDate}) {
  const weeks = seasonWeeks.map(week => {
    const endDate = getEarlierDate(getWeekEnd(week.startDate), lastPlannedDate);
    return {...week, days: listTrainingDays(snapshot, week.startDate, endDate)};
  });
  const usualDayMin = calculateUsualDayMin(weeks);
  return weeks.map(({days, ...week}) => {
    const {startDate} = week;
    const laterRides = listCountedRides(
      snapshot,
      addDays(startDate, days.length),
      getWeekEnd(startDate),
    );
    const estimatedMin = (7 - days.length) * usualDayMin * getVolumeRatio(week);
    return {
      ...week,
      plannedMin: Math.round(sumPlannedMin(days) + estimatedMin + sumRaceMin(laterRides)),
      doneMin: summarizeDays(days).durationMin,
    };
  });
}
