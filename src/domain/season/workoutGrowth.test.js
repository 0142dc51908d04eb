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

it.each([
  ['after a deload', {isDeload: true}, {}],
  ['in a deload', {}, {isDeload: true}],
  ['after a taper', {volumeReductionPct: 40}, {}],
])('finds nothing %s', (_name, previousFields, fields) => {
  const snapshot = createRiderSnapshot([buildSession(-7, previousFields)]);
  const workout = buildSession(0, {exercises: [{...PLANK, seconds: 45}], ...fields}).fields;
  expect(findWorkoutGrowth(snapshot, workout)).toBeNull();
});
