import {addDays, getEarlierDate, getLaterDate, getWeekStart} from '../dates';
import {
  buildCreateChange,
  buildDeleteChange,
  buildUpdateChanges,
  markAutomatic,
} from '../records/recordChanges';
import {toWeekdayKinds} from '../season/weekdays';
import {isPerformed} from './performedWorkouts';
import {getPlanRaceFields} from './planRaces';
import {getTrainingDay, listTrainingDays} from './trainingDays';
import {isWorkout} from './workouts';

// A plan has at most eight days.
export const MAX_PLAN_DAY_OFFSET = 7;

export function getPlanSettings(profile) {
  const {discipline, skill, trainDaysPerWeek, equipment = [], weekdayKinds} = profile;
  const settings = {discipline, skill, trainDaysPerWeek, equipment: [...equipment].sort()};
  return weekdayKinds ? {...settings, weekdayKinds} : settings;
}

export function getPlanEndDate(plan) {
  return plan.endDate ?? addDays(plan.weekStart, 6);
}

const listActivePlans = snapshot =>
  snapshot.listAll('plans').filter(plan => plan.status === 'active');

/** Two phones can each leave an active plan; the later one wins. */
export function findActivePlan(snapshot) {
  return listActivePlans(snapshot)
    .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt))
    .at(-1);
}

/** Lists the training days from the first planned day of this week to the end of `plan`. */
export function listPlanDays({snapshot, plan, today}) {
  const weekStart = getWeekStart(today);
  const [firstSession] = snapshot.listBetween('sessions', weekStart, today);
  const firstPlannedDate = getEarlierDate(firstSession?.date ?? today, plan.weekStart);
  const startDate = getLaterDate(firstPlannedDate, weekStart);
  return listTrainingDays(snapshot, startDate, getPlanEndDate(plan));
}

/**
 * Whether no plan may change a day: its workout has been performed, also on another day, the rider
 * has started another one on it, or they moved its workout away.
 */
export function isDayFinal({session, sessionWorkout, workout}) {
  return sessionWorkout ? isPerformed(sessionWorkout) : Boolean(workout || session?.isEdited);
}

/** Returns the day's unfinished workout if the rider has skipped, started or changed it. */
export function findKeptWorkout({sessionWorkout: workout}) {
  if (!workout || isPerformed(workout)) {
    return undefined;
  }
  const {status, isEdited, isLighter, isReplaced} = workout;
  return status !== 'planned' || isEdited || isLighter || isReplaced ? workout : undefined;
}

/** Whether the day has a session that a new plan replaces. */
export function isDayOpen(day) {
  return Boolean(day.session) && !isDayFinal(day) && !findKeptWorkout(day);
}

function buildPlanFields({snapshot, request, response, now}) {
  const {startDate, endDate = addDays(startDate, 6), weeks, injuredAreas} = request;
  const lastDate = [endDate, ...response.sessions.map(session => session.date)].sort().at(-1);
  return {
    createdAt: now.toISOString(),
    weekStart: startDate,
    endDate: lastDate,
    status: 'active',
    source: response.source,
    settings: getPlanSettings({...request, weekdayKinds: toWeekdayKinds(request)}),
    injuredAreas,
    longestRecentRideMin: request.longestRecentRideMin ?? 0,
    phases: weeks.filter(week => week.startDate <= lastDate),
    ...getPlanRaceFields(snapshot, request),
  };
}

/** The server returns a session for one of `request.keptWorkouts` only if that one breaks a rule. */
function buildSessionChanges({snapshot, request, planId}, session) {
  const day = getTrainingDay(snapshot, session.date);
  const keptWorkout = findKeptWorkout(day);
  const isChangedSinceRequest =
    keptWorkout && !request.keptWorkouts.some(({date}) => date === session.date);
  if (isDayFinal(day) || isChangedSinceRequest) {
    return [];
  }
  return [
    ...(keptWorkout?.status === 'started' ? [buildDeleteChange('workouts', keptWorkout.id)] : []),
    buildCreateChange('sessions', session.date, {
      ...session,
      planId,
      status: keptWorkout?.status === 'skipped' && isWorkout(session) ? 'skipped' : 'planned',
      isLighter: null,
      isReplaced: null,
      isEdited: null,
      moveOriginId: null,
      movedAt: null,
    }),
  ];
}

/** Returns the automatic changes that make `response` the active plan. */
export function buildPlanChanges({snapshot, request, response, planId, now}) {
  const planFields = buildPlanFields({snapshot, request, response, now});
  const daysAfterEnd = listTrainingDays(
    snapshot,
    addDays(planFields.endDate, 1),
    addDays(planFields.endDate, MAX_PLAN_DAY_OFFSET),
  );
  return [
    ...listActivePlans(snapshot).flatMap(plan =>
      buildUpdateChanges('plans', plan, {status: 'superseded'}),
    ),
    buildCreateChange('plans', planId, planFields),
    ...response.sessions.flatMap(session =>
      buildSessionChanges({snapshot, request, planId}, session),
    ),
    ...daysAfterEnd.filter(isDayOpen).map(day => buildDeleteChange('sessions', day.date)),
  ].map(markAutomatic);
}

/** Whether `response` replaces a workout that the rider had started or changed in `snapshot`. */
export function hasReplacedKeptWorkout({snapshot, response}) {
  return response.sessions
    .map(({date}) => findKeptWorkout(getTrainingDay(snapshot, date)))
    .some(workout => workout && workout.status !== 'skipped');
}
