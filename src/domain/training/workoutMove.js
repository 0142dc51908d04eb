import {addDays} from '../dates';
import {buildUpdateChanges} from '../records/recordChanges';
import {findSeasonWeek} from '../season/seasonWeeks';
import {getTrainingDay, listTrainingDays} from './trainingDays';
import {findWorkoutConflict} from './workoutLimits';

const MAX_MOVE_DAY_COUNT = 7;
const MISSED_OFFER_DAY_COUNT = 3;
const REPEAT_GAP_DAY_COUNT = 2;
const MOVABLE_STATUSES = ['planned', 'skipped'];
const RACE_REST_RECOMMENDATIONS = ['race_preparation', 'race_recovery'];

const REST_FIELDS = {
  kind: 'rest',
  focus: null,
  isLighter: null,
  isReplaced: null,
  exercises: [],
  moveOriginId: null,
  movedAt: null,
  restRecommendation: 'sleep_and_nutrition',
};

export const isMovable = workout => MOVABLE_STATUSES.includes(workout?.status);

/** A workout keeps its volume, so it stays within its taper and never enters a deload week. */
function findMoveConflict(snapshot, session, restSession) {
  if (restSession.restReason === 'head_injury') {
    return 'head_injury';
  }
  if (RACE_REST_RECOMMENDATIONS.includes(restSession.restRecommendation)) {
    return restSession.restRecommendation;
  }
  const hasSameVolume =
    (restSession.volumeReductionPct ?? 0) === (session.volumeReductionPct ?? 0) &&
    (session.isDeload || !findSeasonWeek(snapshot, restSession.date).isDeload);
  const conflict = findWorkoutConflict({snapshot, workout: session, date: restSession.date});
  return conflict ?? (hasSameVolume ? null : 'other_volume');
}

/**
 * Lists `{date, conflict}` for each rest day of the week from `today` on. `conflict` is why the
 * workout of `date` cannot move there, or null.
 */
export function listMoveTargets({snapshot, date, today}) {
  const {session, workout} = getTrainingDay(snapshot, date);
  if (!isMovable(workout)) {
    return [];
  }
  return listTrainingDays(snapshot, today, addDays(today, MAX_MOVE_DAY_COUNT))
    .filter(day => day.session?.kind === 'rest')
    .filter(day => !day.sessionWorkout && !day.workout && day.rides.length === 0)
    .map(day => ({date: day.date, conflict: findMoveConflict(snapshot, session, day.session)}));
}

/** Returns the first day from `today` on that can take the workout of `date`, or null. */
export function findMoveDate({snapshot, date, today = date}) {
  return listMoveTargets({snapshot, date, today}).find(({conflict}) => !conflict)?.date ?? null;
}

/** A missed workout is not made up if the plan repeats it before `targetDate` or just after. */
function isPlannedAgain({snapshot, workout, targetDate}) {
  const endDate = addDays(targetDate, REPEAT_GAP_DAY_COUNT);
  return listTrainingDays(snapshot, addDays(workout.date, 1), endDate).some(
    day => day.workout?.focus && day.workout.focus === workout.focus,
  );
}

/**
 * Returns `{workout, targetDate}` for the latest missed workout that can still move, or null.
 * Openers serve only the race two days after them.
 */
export function findMissedWorkoutOffer(snapshot, today) {
  const offer = listTrainingDays(
    snapshot,
    addDays(today, -MISSED_OFFER_DAY_COUNT),
    addDays(today, -1),
  )
    .filter(({workout}) => workout?.status === 'planned' && workout.focus !== 'race_openers')
    .map(({date, workout}) => ({workout, targetDate: findMoveDate({snapshot, date, today})}))
    .findLast(candidate => candidate.targetDate && !isPlannedAgain({snapshot, ...candidate}));
  return offer ?? null;
}

/** Moves the workout of `date` to `targetDate` if it still fits there, and rests on `date`. */
export function buildMoveWorkoutChanges({snapshot, date, targetDate, now}) {
  if (findMoveDate({snapshot, date, today: targetDate}) !== targetDate) {
    return [];
  }
  const buildSessionChanges = (sessionDate, fields) =>
    buildUpdateChanges('sessions', snapshot.getRecord('sessions', sessionDate), {
      ...fields,
      status: 'planned',
      restReason: null,
      isEdited: true,
    });
  const {kind, focus, exercises, isDeload, planId, moveOriginId} = snapshot.getRecord(
    'sessions',
    date,
  );
  return [
    ...buildSessionChanges(targetDate, {
      kind,
      focus,
      exercises,
      isDeload,
      restRecommendation: null,
      moveOriginId: moveOriginId ?? `${planId}:${date}`,
      movedAt: now.toISOString(),
    }),
    ...buildSessionChanges(date, REST_FIELDS),
  ];
}
