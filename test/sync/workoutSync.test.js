import {createProfileRecord} from '../../dev/history/sampleProfile';
import {getWorkout} from '../../src/domain/training/performedWorkouts';
import {buildPlanRequest} from '../../src/domain/training/planRequest';
import {buildProgressMigrationChanges} from '../../src/domain/training/progressMigration';
import {buildSetChanges, buildSetCorrectionChanges} from '../../src/domain/training/setChanges';
import {getTrainingDay} from '../../src/domain/training/trainingDays';
import {buildPlanChanges} from '../../src/domain/training/trainingPlan';
import {
  buildSequentialChanges,
  buildWorkoutDoneChanges,
  buildWorkoutStartChanges,
} from '../../src/domain/training/workoutChanges';
import {buildCreation} from '../recordChanges';
import {
  buildDeadliftRecords,
  buildLiftRecords,
  buildPlan,
  buildSession,
  DEADLIFTS,
  getOffsetDate,
  REST_DAY,
} from '../trainingRecords';
import {createFakeSyncServer} from './fakeSyncServer';
import {installFakeTimers, startPhone} from './testPhone';

const today = getOffsetDate(0);
const getState = snapshot => ({snapshot, workout: getWorkout(snapshot, `session:${today}`)});

/** Saves each of two `builders` on its own phone, syncs in that order, and returns the result. */
async function mergeOfflineSaves(records, builders) {
  installFakeTimers();
  const {handleRequest} = createFakeSyncServer();
  const phones = [await startPhone(handleRequest), await startPhone(handleRequest)];
  await phones[0].saveAndSync(...records.map(buildCreation));
  await phones[1].requestSync();
  await Promise.all(phones.map((phone, index) => phone.records.save(builders[index])));
  await phones[0].requestSync();
  await phones[1].requestSync();
  return getTrainingDay(phones[1].getState().snapshot, today).workouts;
}

const finishWorkout = snapshot => buildWorkoutDoneChanges({...getState(snapshot), now: Date.now()});

const regeneratePlan = snapshot =>
  buildPlanChanges({
    snapshot,
    request: buildPlanRequest({snapshot, today}),
    response: {source: 'ai', sessions: [{...REST_DAY, date: today, taper: false}]},
    planId: 'plan-2',
    now: new Date(),
  });

test.each([
  ['a Regenerate that syncs later', [finishWorkout, regeneratePlan]],
  ['a Regenerate that syncs earlier', [regeneratePlan, finishWorkout]],
  ['Done on the other phone too', [finishWorkout, finishWorkout]],
])('a finished workout is listed once after %s', async (_name, builders) => {
  const records = [createProfileRecord(), buildPlan(0), buildSession(0)];

  expect(await mergeOfflineSaves(records, builders)).toMatchObject([
    {focus: 'full_body', status: 'done'},
  ]);
});

test('a finished workout stays done after a later Start on the other phone', async () => {
  const logWorkout = () => buildDeadliftRecords(0, 100).map(buildCreation);
  const startWorkout = snapshot =>
    buildWorkoutStartChanges({...getState(snapshot), now: Date.now()});

  expect(
    await mergeOfflineSaves(
      [buildSession(0, {exercises: [DEADLIFTS]})],
      [logWorkout, startWorkout],
    ),
  ).toMatchObject([{status: 'done'}]);
});

test('a workout keeps its sets when Done on the other phone gives it another date', async () => {
  const yesterday = getOffsetDate(-1);
  const set = {exerciseKey: 'plank', exerciseId: 'plank', number: 1, seconds: 40};
  const logSetYesterday = snapshot =>
    buildSequentialChanges(snapshot, `session:${today}`, [
      state => buildWorkoutStartChanges({...state, now: new Date(`${yesterday}T18:00`)}),
      state => buildSetChanges({...state, set}),
    ]);

  expect(
    await mergeOfflineSaves([buildSession(0)], [logSetYesterday, finishWorkout]),
  ).toMatchObject([{date: today, performedSets: [set]}]);
});

test('a workout that two phones started on different days lists the sets of both', async () => {
  const logSets = (dayOffset, numbers) => snapshot =>
    buildSequentialChanges(snapshot, `session:${today}`, [
      state =>
        buildWorkoutStartChanges({...state, now: new Date(`${getOffsetDate(dayOffset)}T18:00`)}),
      ...numbers.map(
        number => state =>
          buildSetChanges({
            ...state,
            set: {exerciseKey: 'plank', exerciseId: 'plank', number, seconds: 40},
          }),
      ),
    ]);

  expect(
    await mergeOfflineSaves([buildSession(0)], [logSets(-1, [1, 2]), logSets(0, [1])]),
  ).toMatchObject([{performedSets: [{number: 1}, {number: 2}]}]);
});

test('corrections of two sets on two phones are both kept', async () => {
  const correctSet = (index, reps) => snapshot => {
    const state = getState(snapshot);
    return buildSetCorrectionChanges({
      ...state,
      set: state.workout.performedSets[index],
      fields: {reps},
    });
  };

  const [workout] = await mergeOfflineSaves(buildDeadliftRecords(0, 100), [
    correctSet(0, 6),
    correctSet(1, 4),
  ]);

  expect(workout.performedSets).toMatchObject([{reps: 6}, {reps: 4}]);
});

describe('the progress of format 1', () => {
  const records = [buildSession(0, {exercises: [DEADLIFTS]})];
  const migrateProgress = snapshot =>
    buildProgressMigrationChanges({
      ...getState(snapshot),
      progress: {
        exerciseIndex: 0,
        completedSetCounts: [1],
        elapsedMs: 120_000,
        updatedAt: Date.now(),
      },
    });

  test('reaches the other phone', async () => {
    expect(await mergeOfflineSaves(records, [migrateProgress, () => []])).toMatchObject([
      {status: 'started', durationMin: 2, performedSets: [{reps: 5}]},
    ]);
  });

  test('does not overwrite the workout that the other phone logged', async () => {
    const logWorkout = () =>
      buildLiftRecords(0, DEADLIFTS, [{loadKg: 100, reps: 3}]).map(buildCreation);

    expect(await mergeOfflineSaves(records, [logWorkout, migrateProgress])).toMatchObject([
      {status: 'done', durationMin: 40, performedSets: [{loadKg: 100, reps: 3}]},
    ]);
  });
});
