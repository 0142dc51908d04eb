import {addDays} from '../dates';
import {groupItems} from '../groupItems';
import {getCatalogEntry, getSetLength, isStrengthEntry} from '../training/exercises';
import {getExerciseBlock, listWorkoutExercises} from '../training/workouts';
import {isLongBreak} from './progression';

const RECENT_DAY_COUNT = 42;

export const isLoadHeld = ({taper, volumeReductionPct, isLighter, isDeload}) =>
  Boolean(taper || volumeReductionPct || isLighter || isDeload);

/** Whether `exercise` progresses. Warm-ups, stretches and the drills of a cardio workout do not. */
export function isLift(workout, exercise) {
  const entry = getCatalogEntry(exercise.exerciseId);
  return (
    getExerciseBlock(exercise) === 'main' &&
    (Boolean(entry.weightCount) || (workout.kind === 'strength' && isStrengthEntry(entry)))
  );
}

/** Returns the sets at the load that was used most, or last if several were used as often. */
function listWorkingSets(sets) {
  return [...groupItems(sets, set => set.loadKg).values()].reduce((longest, group) =>
    group.length >= longest.length ? group : longest,
  );
}

/** Returns the attempt that `sets` make up, or no attempt if they have nothing to progress from. */
function createAttempts(snapshot, sets) {
  const [{workoutId, exerciseKey, exerciseId}] = sets;
  const workout = snapshot.getRecord('workouts', workoutId);
  const exercises = workout?.exercises.filter(({key}) => key === exerciseKey) ?? [];
  const [exercise] = listWorkoutExercises({...workout, exercises});
  const {weightCount} = getCatalogEntry(exerciseId) ?? {};
  const measuredSets = sets
    .filter(set => !weightCount || set.loadKg)
    .sort((first, second) => first.number - second.number);
  if (!exercise || !isLift(workout, exercise) || measuredSets.length === 0) {
    return [];
  }
  const workingSets = listWorkingSets(measuredSets).slice(0, exercise.sets);
  // Extra sets cannot spoil prescribed ones that were all done at the working load.
  const countedSets = workingSets.length === exercise.sets ? workingSets : sets;
  const getSuggestedReps = set => set.targetLength ?? getSetLength(exercise);
  const isLoadLowered = ({number, loadKg}) =>
    number > workingSets[0].number && loadKg < workingSets[0].loadKg;
  return [
    {
      workoutId,
      exerciseId,
      date: workout.date,
      startedAt: workout.startedAt,
      sets: measuredSets,
      loadKg: workingSets[0].loadKg ?? null,
      reps: Math.min(...workingSets.map(getSetLength)),
      targetReps: getSetLength(exercise),
      suggestedReps: getSuggestedReps(workingSets[0]),
      isComplete:
        countedSets.length >= exercise.sets &&
        countedSets.every(set => getSetLength(set) >= getSuggestedReps(set) && !isLoadLowered(set)),
      isHard: sets.some(set => set.isHard),
      isLoadHeld: isLoadHeld(workout),
      isShortened: getSetLength(exercise) < getSetLength(exercises[0]),
    },
  ];
}

const getSortKey = ({date, startedAt = ''}) => date + startedAt;

/** Groups `workoutSets` records into the attempts of progression.js, with their `sets`. */
export function groupAttempts(snapshot, sets) {
  return [...groupItems(sets, set => `${set.workoutId}:${set.exerciseKey}`).values()]
    .flatMap(attemptSets => createAttempts(snapshot, attemptSets))
    .sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
}

/**
 * A lighter workout that went well does not show that the full one would, so it is omitted unless
 * that leaves a long break before `date`.
 */
function omitEasyAttempts(attempts, date) {
  const fullAttempts = attempts.filter(
    attempt => !attempt.isLoadHeld || !attempt.isComplete || attempt.isHard,
  );
  const lastAttempt = fullAttempts.at(-1);
  return lastAttempt && !isLongBreak(lastAttempt.date, date) ? fullAttempts : attempts;
}

/**
 * Lists the latest attempts up to `date`, except that of `excludedWorkoutId` and those that a lighter
 * version shortened. It reads the whole history only if the last six weeks have none.
 */
export function listRecentAttempts({snapshot, exerciseId, date, excludedWorkoutId}) {
  const groupMatchingSets = sets =>
    groupAttempts(
      snapshot,
      sets.filter(
        set =>
          set.exerciseId === exerciseId && set.date <= date && set.workoutId !== excludedWorkoutId,
      ),
    ).filter(attempt => !attempt.isShortened);
  const attempts = groupMatchingSets(
    snapshot.listBetween('workoutSets', addDays(date, -RECENT_DAY_COUNT), date),
  );
  return attempts.length > 0
    ? omitEasyAttempts(attempts, date)
    : groupMatchingSets(snapshot.listAll('workoutSets'));
}
