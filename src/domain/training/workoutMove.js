import {addDays} from '../dates';
import {buildUpdateChanges} from '../records/recordChanges';
import {getTrainingDay, isRace, listCountedRides, listTrainingDays} from './trainingDays';

const MAX_MOVE_DAY_COUNT = 7;
const MAX_CONSECUTIVE_DAY_COUNT = 3;
const STRENGTH_FREE_DAY_COUNT = 2;
const RACE_REST_RECOMMENDATIONS = ['race_preparation', 'race_recovery'];

const REST_FIELDS = {
  kind: 'rest',
  focus: null,
  isLighter: null,
  isReplaced: null,
  exercises: [],
  restRecommendation: 'sleep_and_nutrition',
};

const buildSessionChanges = (snapshot, date, fields) =>
  buildUpdateChanges('sessions', snapshot.getRecord('sessions', date), fields);

/** Counts the consecutive training days next to `targetDate` in `direction`, −1 or 1. */
function countAdjacentTrainingDays({snapshot, targetDate, vacatedDate, direction}) {
  const isTrainingDay = date => {
    const {workout, rides} = getTrainingDay(snapshot, date);
    return rides.length > 0 || (date !== vacatedDate && workout && workout.status !== 'skipped');
  };
  let dayCount = 0;
  while (isTrainingDay(addDays(targetDate, direction * (dayCount + 1)))) {
    dayCount += 1;
  }
  return dayCount;
}

function canReceiveWorkout(snapshot, {date, session, rides, sessionWorkout}, workout) {
  const countDays = direction =>
    countAdjacentTrainingDays({snapshot, targetDate: date, vacatedDate: workout.date, direction});
  const nextRides = listCountedRides(snapshot, date, addDays(date, STRENGTH_FREE_DAY_COUNT));
  return (
    session?.kind === 'rest' &&
    !sessionWorkout &&
    rides.length === 0 &&
    !RACE_REST_RECOMMENDATIONS.includes(session.restRecommendation) &&
    (session.volumeReductionPct ?? 0) === (workout.volumeReductionPct ?? 0) &&
    !(workout.kind === 'strength' && nextRides.some(isRace)) &&
    countDays(-1) + 1 + countDays(1) <= MAX_CONSECUTIVE_DAY_COUNT
  );
}

/** Returns the next rest day that can take the workout of `date` within the plan's rules, or null. */
export function findMoveDate({snapshot, date}) {
  const {workout} = getTrainingDay(snapshot, date);
  if (workout?.status !== 'planned') {
    return null;
  }
  const days = listTrainingDays(snapshot, addDays(date, 1), addDays(date, MAX_MOVE_DAY_COUNT));
  return days.find(day => canReceiveWorkout(snapshot, day, workout))?.date ?? null;
}

/** Moves the workout planned on `date` to `targetDate`, from findMoveDate, and rests on `date`. */
export function buildMoveWorkoutChanges({snapshot, date, targetDate}) {
  const {kind, focus, exercises} = snapshot.getRecord('sessions', date);
  const movedFields = {kind, focus, exercises, status: 'planned', restRecommendation: null};
  return [
    ...buildSessionChanges(snapshot, targetDate, movedFields),
    ...buildSessionChanges(snapshot, date, REST_FIELDS),
  ];
}
