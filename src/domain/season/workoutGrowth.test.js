import {createRiderSnapshot} from '../../../test/seasonRecords';
import {buildSession, PLANK, SQUATS} from '../../../test/trainingRecords';
import {findWorkoutGrowth} from './workoutGrowth';

const findGrowth = exercises =>
  findWorkoutGrowth(createRiderSnapshot([buildSession(-7)]), buildSession(0, {exercises}).fields);

it('finds the exercise that has grown since the week before', () => {
  expect(findGrowth([SQUATS, {...PLANK, seconds: 45}])).toMatchObject({
    exercise: {exerciseId: 'plank', seconds: 45},
    previousExercise: {seconds: 40},
  });
});

it('finds nothing in a repeated workout', () => {
  expect(findGrowth([SQUATS, PLANK])).toBeNull();
});
