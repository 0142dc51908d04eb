import {groupItems} from '../groupItems';
import {isAdult} from '../profile';
import {getCatalogEntry, getSetLength} from '../training/exercises';
import {groupAttempts} from './attempts';
import {estimateMaxKg} from './progression';

/** Returns what shows a lift's progress: 'estimated_max', 'load', 'reps' or 'seconds'. */
function getLiftMetric(exerciseId, profile) {
  const {weightCount, measure} = getCatalogEntry(exerciseId);
  if (!weightCount) {
    return measure;
  }
  return measure === 'reps' && isAdult(profile) ? 'estimated_max' : 'load';
}

function getMetricValue(set, metric) {
  return metric === 'estimated_max' ? estimateMaxKg(set) : (set.loadKg ?? getSetLength(set));
}

const getSetScore = set => (set.loadKg && set.reps ? estimateMaxKg(set) : (set.loadKg ?? 0));

/** Each returns a positive number if the first set is the better one. */
const RECORD_COMPARATORS = {
  best_set: (first, second) =>
    getSetScore(first) - getSetScore(second) || getSetLength(first) - getSetLength(second),
  heaviest: (first, second) =>
    (first.loadKg ?? 0) - (second.loadKg ?? 0) || getSetLength(first) - getSetLength(second),
};
// Equal estimated maximums can differ by a floating-point error.
const RECORD_TOLERANCE = 0.001;

/**
 * Lists the records among one exercise's `sets`, given oldest first, as `{type, set}`. 'best_set'
 * has the highest estimated maximum or the most reps or seconds; 'heaviest' follows if it is
 * another set. A tie goes to the earlier set.
 */
export function listRecords(sets) {
  return Object.entries(RECORD_COMPARATORS)
    .map(([type, compareSets]) => ({
      type,
      set: sets.reduce((best, set) => (compareSets(set, best) > RECORD_TOLERANCE ? set : best)),
    }))
    .filter(({set}, index, records) => set !== records[index - 1]?.set);
}

/** Omits the sets that one phone added to a workout while another deleted it. */
function listExerciseSets(snapshot, exerciseIds) {
  return snapshot
    .listAll('workoutSets')
    .filter(
      set => exerciseIds.includes(set.exerciseId) && snapshot.getRecord('workouts', set.workoutId),
    );
}

export function listLiftRecords(snapshot, exerciseId) {
  return listRecords(listExerciseSets(snapshot, [exerciseId]));
}

/** Lists one `{type, set}` for each lift in which `workout` beat an earlier record. */
export function listNewRecords(snapshot, workout) {
  const attempts = groupAttempts(snapshot, workout.performedSets);
  const liftIds = attempts.map(attempt => attempt.exerciseId);
  const earlierSets = listExerciseSets(snapshot, liftIds).filter(
    set => set.date <= workout.date && set.workoutId !== workout.id,
  );
  return attempts.flatMap(({exerciseId, loadKg, sets}) => {
    const comparableSets = earlierSets.filter(
      set => set.exerciseId === exerciseId && Boolean(set.loadKg) === Boolean(loadKg),
    );
    const records = comparableSets.length > 0 ? listRecords([...comparableSets, ...sets]) : [];
    return records.filter(({set}) => sets.includes(set)).slice(0, 1);
  });
}

/** Returns `{exerciseId, metric, attempts, points}`, with each day's best `value` as a point. */
function createLiftTrend(attempts, profile) {
  const [{exerciseId}] = attempts;
  const metric = getLiftMetric(exerciseId, profile);
  const attemptsByDate = groupItems(attempts, attempt => attempt.date);
  const points = [...attemptsByDate].map(([date, dayAttempts]) => ({
    date,
    value: Math.max(
      ...dayAttempts.flatMap(({sets}) => sets.map(set => getMetricValue(set, metric))),
    ),
  }));
  return {exerciseId, metric, attempts, points};
}

/**
 * Lists the trend of each lift between two dates, the heaviest first and then the most frequent.
 * `exerciseId` limits it to that lift.
 */
export function listLiftTrends({snapshot, profile, startDate, endDate, exerciseId}) {
  const sets = snapshot
    .listBetween('workoutSets', startDate, endDate)
    .filter(set => !exerciseId || set.exerciseId === exerciseId);
  const attempts = groupAttempts(snapshot, sets);
  return [...groupItems(attempts, attempt => attempt.exerciseId).values()]
    .sort(
      (first, second) => second.at(-1).loadKg - first.at(-1).loadKg || second.length - first.length,
    )
    .map(liftAttempts => createLiftTrend(liftAttempts, profile));
}
