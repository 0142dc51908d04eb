import {PLANK, SQUATS} from '../../../test/trainingRecords';
import {estimateDurationMin, listWorkoutExercises} from './workouts';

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
