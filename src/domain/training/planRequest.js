import {addDays, getWeekEnd} from '../dates';
import fieldBounds from '../fieldBounds.json';
import {getProfile, isAdult} from '../profile';
import {getGoalRaceDurations} from '../season/goalRaces';
import {listInjuredAreas} from '../season/injuries';
import {findLongestRecentRideMin} from '../season/longRide';
import {listSeasonWeeks} from '../season/seasonWeeks';
import {listWeekdays} from '../season/weekdays';
import {isPerformed, listPerformedWorkouts} from './performedWorkouts';
import {clampRideMin, listRequestRides} from './planRaces';
import {listTrainingDays} from './trainingDays';
import {findKeptWorkout, getPlanSettings, isDayFinal, MAX_PLAN_DAY_OFFSET} from './trainingPlan';

const PREVIOUS_DAY_COUNT = 6;
const RECENT_DAY_COUNT = 28;

/** A session that is not marked counts as trained, since the rider can still log it. */
function toRecordedDay({date, workout, rideSession}) {
  if (workout && workout.status !== 'skipped') {
    return {date, kind: workout.kind};
  }
  return {date, kind: rideSession ? 'ride' : 'rest'};
}

function summarizeWorkout({date, kind, focus, exercises}) {
  return {date, kind, focus, exerciseIds: exercises.map(exercise => exercise.exerciseId)};
}

function listRecentWorkouts({snapshot, today, startDate}) {
  const pendingWorkouts = listTrainingDays(snapshot, today, addDays(startDate, -1))
    .flatMap(day => day.workouts)
    .filter(workout => !isPerformed(workout) && workout.status !== 'skipped');
  return [
    ...listPerformedWorkouts(snapshot, addDays(today, -RECENT_DAY_COUNT), today),
    ...pendingWorkouts,
  ]
    .slice(-fieldBounds.PlanRequest.recentWorkouts.maxItems)
    .map(summarizeWorkout);
}

function getWorkoutFields({snapshot, today, startDate}) {
  const previousDays = listTrainingDays(
    snapshot,
    addDays(startDate, -PREVIOUS_DAY_COUNT),
    addDays(startDate, -1),
  );
  const days = listTrainingDays(snapshot, startDate, addDays(startDate, MAX_PLAN_DAY_OFFSET));
  return {
    previousDays: previousDays.map(toRecordedDay),
    keptDays: days.filter(isDayFinal).map(toRecordedDay),
    keptWorkouts: days.filter(findKeptWorkout).map(({date, sessionWorkout}) => ({
      ...summarizeWorkout(sessionWorkout),
      date,
      volumeReductionPct: sessionWorkout.volumeReductionPct,
    })),
    recentWorkouts: listRecentWorkouts({snapshot, today, startDate}),
  };
}

function getRideFields({snapshot, today, startDate}) {
  const goalDurations = getGoalRaceDurations(snapshot, startDate);
  return {
    rides: listRequestRides(snapshot, startDate),
    longestRecentRideMin: findLongestRecentRideMin({snapshot, today}),
    goalRace: goalDurations && {
      longestDayMin: clampRideMin(goalDurations.longestDayMin),
      motoMin: clampRideMin(goalDurations.longestPartMin),
    },
  };
}

function getProfileFields(profile) {
  const {weekdayKinds, ...settings} = getPlanSettings(profile);
  return {
    ...settings,
    isMinor: !isAdult(profile),
    ...(weekdayKinds && {
      workoutWeekdays: listWeekdays(weekdayKinds, 'workout'),
      rideWeekdays: listWeekdays(weekdayKinds, 'ride'),
    }),
  };
}

function listRequestWeeks({snapshot, today, startDate: planStartDate}) {
  return listSeasonWeeks(snapshot, today)
    .filter(week => getWeekEnd(week.startDate) >= planStartDate)
    .slice(0, 2)
    .map(({startDate, phase, progressionIndex, isDeload}) => ({
      startDate,
      phase,
      progressionIndex,
      isDeload,
    }));
}

/** Returns the body of POST /ai/plan. Without `endDate`, the plan covers a week. */
export function buildPlanRequest({snapshot, today, startDate = today, endDate}) {
  const context = {snapshot, today, startDate};
  return {
    startDate,
    endDate,
    weeks: listRequestWeeks(context),
    injuredAreas: listInjuredAreas(snapshot, startDate),
    ...getProfileFields(getProfile(snapshot)),
    ...getRideFields(context),
    ...getWorkoutFields(context),
  };
}
