import {createProfileRecord} from '../../../dev/history/sampleProfile';
import {buildCheckIn, OPTIMAL_READINGS} from '../../../test/readinessRecords';
import {PLANK, SQUATS} from '../../../test/trainingRecords';
import {createSnapshot} from '../records/recordSnapshot';
import {estimateDurationMin, getLighterWorkoutReason, listWorkoutExercises} from './workouts';

describe('listWorkoutExercises', () => {
  const getLighterExercise = exercise =>
    listWorkoutExercises({isLighter: true, exercises: [exercise]})[0];

  it('halves the sets of the lighter version, rounding up', () => {
    expect(getLighterExercise({...SQUATS, sets: 3})).toMatchObject({sets: 2, reps: 10});
  });

  it('halves the length of a single set', () => {
    expect(getLighterExercise(PLANK)).toMatchObject({sets: 1, seconds: 20});
  });

  it('keeps the full warm-up in the lighter version', () => {
    expect(getLighterExercise({...PLANK, block: 'warm_up'}).seconds).toBe(40);
  });

  it('omits an exercise that is not in the catalog', () => {
    const exercises = [{...PLANK, exerciseId: 'unknown'}, SQUATS];
    expect(listWorkoutExercises({exercises})).toEqual([SQUATS]);
  });
});

it('counts both sides and the rest in the estimated duration', () => {
  expect(estimateDurationMin([{exerciseId: 'reverse_lunge', sets: 3, reps: 10, restSec: 60}])).toBe(
    6,
  );
});

describe('getLighterWorkoutReason', () => {
  const date = '2027-06-15';
  const getEveningReason = record =>
    getLighterWorkoutReason({
      snapshot: createSnapshot([createProfileRecord(), record]),
      now: new Date(`${date}T19:00`),
    });

  it('keeps a morning Back off through the evening', () => {
    const fields = {date, slot: 'morning', total: 40, band: 'back_off'};
    expect(getEveningReason({collection: 'scores', id: `${date}:morning`, fields})).toBe(
      'back_off',
    );
  });

  it('reports soreness 5 whatever the band', () => {
    expect(
      getEveningReason(buildCheckIn(date, 'morning', {...OPTIMAL_READINGS, soreness: 5})),
    ).toBe('very_sore');
  });

  it('is null on a Push day', () => {
    expect(getEveningReason(buildCheckIn(date, 'morning', OPTIMAL_READINGS))).toBeNull();
  });
});
