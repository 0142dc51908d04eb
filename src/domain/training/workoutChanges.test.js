import {buildRide} from '../../../test/rideRecords';
import {buildSession, buildWorkout, getOffsetDate, SQUATS} from '../../../test/trainingRecords';
import {createSnapshot} from '../records/recordSnapshot';
import {createNextSet} from '../strength/suggestions';
import {addExercises, removeExercise, swapExercise} from './exerciseEdits';
import {
  applyResumeTimeout,
  findLastWorkoutDate,
  findResumableWorkout,
  getWorkout,
  listPerformedWorkouts,
} from './performedWorkouts';
import {buildProgressMigrationChanges} from './progressMigration';
import {buildSetChanges, buildStepUndoChanges} from './setChanges';
import {getTrainingDay} from './trainingDays';
import {
  buildSequentialChanges,
  buildWorkoutDeleteChanges,
  buildWorkoutDoneChanges,
  buildWorkoutStartChanges,
  buildWorkoutUpdateChanges,
} from './workoutChanges';
import {findCurrentExercise, getWorkoutTotals, listExerciseResults} from './workouts';

const TODAY = getOffsetDate(0);
const START_TIME = new Date(`${TODAY}T23:50`);
// 19 sets.
const EXERCISES = [
  {...SQUATS, sets: 5},
  {...SQUATS, exerciseId: 'push_up', sets: 6},
  {...SQUATS, exerciseId: 'superman', sets: 8},
];

function logNextSet(state) {
  const set = createNextSet(findCurrentExercise(listExerciseResults(state.workout)));
  return buildSetChanges({
    ...state,
    set,
    elapsedMs: 120_000 * (state.workout.performedSets.length + 1),
  });
}

const logSets = setCount => [buildWorkoutStartChanges, ...Array(setCount).fill(logNextSet)];
const setFields = fields => state => buildWorkoutUpdateChanges({...state, fields});
const editExercises =
  (applyEdit, ...args) =>
  state =>
    setFields({exercises: applyEdit(state.workout, ...args)})(state);

/** Applies `builders` at START_TIME to the workout of a session, and returns the result. */
function runBuilders(builders, {dayOffset = 0, session, records = []} = {}) {
  const workoutId = `session:${getOffsetDate(dayOffset)}`;
  const initialSnapshot = createSnapshot([
    buildSession(dayOffset, {exercises: EXERCISES, ...session}),
    ...records,
  ]);
  const timedBuilders = builders.map(
    buildChanges => state => buildChanges({...state, now: START_TIME}),
  );
  const snapshot = initialSnapshot.applyChanges(
    buildSequentialChanges(initialSnapshot, workoutId, timedBuilders),
  );
  return {snapshot, workout: getWorkout(snapshot, workoutId)};
}

const describeResults = ({workout}) =>
  listExerciseResults(workout).map(
    ({exerciseId, sets, performedSets}) => `${exerciseId} ${performedSets.length}/${sets}`,
  );

describe('a started workout', () => {
  it('is done with its last set', () => {
    expect(runBuilders(logSets(19)).workout).toMatchObject({status: 'done', durationMin: 38});
  });

  it('lasts at least as long as its timed sets', () => {
    const exercises = [{exerciseId: 'steady_run', sets: 1, seconds: 2100, restSec: 0}];
    expect(runBuilders(logSets(1), {session: {exercises}}).workout.durationMin).toBe(35);
  });

  it('reopens when its last set is undone', () => {
    expect(runBuilders([...logSets(19), buildStepUndoChanges]).workout.status).toBe('started');
  });

  it('has 7 sets after Done at 7 of 19', () => {
    const {workout} = runBuilders([...logSets(7), buildWorkoutDoneChanges]);
    expect(getWorkoutTotals(workout)).toEqual({exerciseCount: 2, setCount: 7});
  });

  it('keeps 4 sets with the original exercise after a swap', () => {
    const result = runBuilders([
      ...logSets(4),
      editExercises(swapExercise, 'bodyweight_squat', 'wall_sit'),
    ]);
    expect(describeResults(result).slice(0, 2)).toEqual(['bodyweight_squat 4/5', 'wall_sit 0/1']);
  });

  it('keeps the logged sets when it becomes lighter', () => {
    const result = runBuilders([...logSets(9), setFields({isLighter: true})]);
    expect(describeResults(result)).toEqual([
      'bodyweight_squat 5/5',
      'push_up 4/4',
      'superman 0/4',
    ]);
  });

  it('keeps the logged sets of a removed exercise', () => {
    const {workout} = runBuilders([
      ...logSets(2),
      editExercises(removeExercise, 'bodyweight_squat'),
    ]);
    expect(getWorkoutTotals(workout).setCount).toBe(16);
  });

  it('lists the sets of an exercise that another phone removed', () => {
    expect(describeResults(runBuilders([...logSets(2), setFields({exercises: []})]))).toEqual([
      'bodyweight_squat 2/2',
    ]);
  });

  it('refuses a 31st exercise', () => {
    expect(() => runBuilders([editExercises(addExercises, Array(28).fill('plank'))])).toThrow(
      'the maximum is 30',
    );
  });

  it('stays on a day with a ride', () => {
    const {snapshot} = runBuilders(logSets(1), {records: [buildRide(0)]});
    expect(getTrainingDay(snapshot, TODAY).workout.status).toBe('started');
  });

  it('is resumable at 00:05 after a start at 23:50', () => {
    const {snapshot} = runBuilders(logSets(1));
    expect(findResumableWorkout(snapshot, new Date(`${getOffsetDate(1)}T00:05`)).date).toBe(TODAY);
  });

  it('is resumable at 00:05 if it was set up at noon and its first set was at 23:50', () => {
    const startAtNoon = state =>
      buildWorkoutStartChanges({...state, now: new Date(`${TODAY}T12:00`)});
    const {snapshot} = runBuilders([startAtNoon, ...logSets(1)]);
    expect(findResumableWorkout(snapshot, new Date(`${getOffsetDate(1)}T00:05`)).date).toBe(TODAY);
  });

  it('is done the next morning', () => {
    const {workout} = runBuilders(logSets(1));
    expect(applyResumeTimeout(workout, new Date(`${getOffsetDate(1)}T07:00`)).status).toBe('done');
  });
});

it.each([
  ['barbell_hip_thrust', 120],
  ['wall_sit', 90],
])('a swap of squats with 90 s of rest to %s rests %d s', (exerciseId, expectedRestSec) => {
  const {workout} = runBuilders([editExercises(swapExercise, 'bodyweight_squat', exerciseId)]);
  expect(workout.exercises[0].restSec).toBe(expectedRestSec);
});

describe('Done', () => {
  it.each([
    [5, 0],
    [-1, -1],
  ])('dates the workout of day offset %d at offset %d', (dayOffset, expectedOffset) => {
    expect(runBuilders([buildWorkoutDoneChanges], {dayOffset}).workout.date).toBe(
      getOffsetDate(expectedOffset),
    );
  });

  it('frees the day of a workout that was done early', () => {
    const {snapshot} = runBuilders([buildWorkoutDoneChanges], {dayOffset: 5});
    expect(getTrainingDay(snapshot, getOffsetDate(5)).workouts).toEqual([]);
  });
});

it('moves the sets with a corrected date', () => {
  const {workout} = runBuilders([...logSets(19), setFields({date: getOffsetDate(-40)})]);
  expect(workout.performedSets).toHaveLength(19);
});

it('deletes the sets with their workout', () => {
  expect(
    runBuilders([...logSets(3), buildWorkoutDeleteChanges]).snapshot.listAll('workoutSets'),
  ).toEqual([]);
});

describe('listPerformedWorkouts', () => {
  const FORMAT_1_RESULT = {status: 'done', durationMin: 42, completedSetCount: 7};

  it.each([
    ['omits a planned workout', [], {}, []],
    ['omits a started workout without a set', [...logSets(1), buildStepUndoChanges], {}, []],
    ['has the minutes so far of a started workout', logSets(3), {}, [{durationMin: 6}]],
    ['has a done session of format 1', [], FORMAT_1_RESULT, [{durationMin: 42}]],
    [
      'has that session once after a correction',
      [setFields({effort: 8})],
      FORMAT_1_RESULT,
      [{durationMin: 42, effort: 8}],
    ],
    ['omits that session after its deletion', [buildWorkoutDeleteChanges], FORMAT_1_RESULT, []],
  ])('%s', (_name, builders, session, expected) => {
    expect(
      listPerformedWorkouts(runBuilders(builders, {session}).snapshot, TODAY, TODAY),
    ).toMatchObject(expected);
  });
});

it.each([
  [-3, -2],
  [-1, -1],
])(
  'the last workout of a record at day offset %d and a format 1 session is at %d',
  (dayOffset, expectedOffset) => {
    const workouts = [buildWorkout(dayOffset).fields];
    const sessions = [
      buildSession(-2, {status: 'done'}).fields,
      buildSession(0, {status: 'skipped'}).fields,
    ];
    expect(findLastWorkoutDate({workouts, sessions, today: TODAY})).toBe(
      getOffsetDate(expectedOffset),
    );
  },
);

describe('the progress of format 1', () => {
  const migrateProgress = fields => {
    const progress = {elapsedMs: 600_000, updatedAt: START_TIME.getTime(), ...fields};
    return runBuilders([state => buildProgressMigrationChanges({...state, progress})]).workout;
  };

  it('resumes after its skipped exercises and logged sets', () => {
    const workout = migrateProgress({exerciseIndex: 1, completedSetCounts: [2, 3, 0]});
    expect(createNextSet(findCurrentExercise(listExerciseResults(workout)))).toMatchObject({
      exerciseId: 'push_up',
      number: 4,
    });
  });

  it('is done if its summary was never saved', () => {
    expect(migrateProgress({exerciseIndex: 3, completedSetCounts: [5, 6, 0]})).toMatchObject({
      status: 'done',
      durationMin: 10,
    });
  });
});
