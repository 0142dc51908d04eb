import exerciseTexts from '../../i18n/en/exercises.json';
import {listSimilarEntries, replaceExercise, searchCatalog} from './exercises';

const listIds = entries => entries.map(entry => entry.id);

describe('listSimilarEntries', () => {
  const listSimilarIds = (exerciseIds, equipment) =>
    listIds(
      listSimilarEntries({
        exercises: exerciseIds.map(exerciseId => ({exerciseId})),
        exerciseId: exerciseIds[0],
        equipment,
      }),
    );

  it('lists the same category, closest in trained areas, measure and difficulty first', () => {
    expect(listSimilarIds(['bodyweight_squat'])).toEqual([
      'reverse_lunge',
      'lateral_lunge',
      'glute_bridge',
      'calf_raise',
      'wall_sit',
    ]);
  });

  it('includes exercises for the equipment that the rider has', () => {
    expect(listSimilarIds(['bodyweight_squat'], ['dumbbell'])).toContain('goblet_squat');
  });

  it('excludes exercises that the workout already has', () => {
    expect(listSimilarIds(['bodyweight_squat', 'wall_sit'])).not.toContain('wall_sit');
  });

  it('replaces steady cardio only with steady cardio', () => {
    expect(listSimilarIds(['steady_run'], ['rower'])).toEqual(['steady_row', 'brisk_walk']);
  });
});

describe('replaceExercise', () => {
  const SHARED_FIELDS = {block: 'main', sets: 4, restSec: 90};

  it.each([
    [
      {exerciseId: 'barbell_deadlift', reps: 5},
      {exerciseId: 'wall_sit', seconds: 45},
    ],
    [
      {exerciseId: 'pull_up', reps: 6},
      {exerciseId: 'band_pull_apart', reps: 15},
    ],
    [
      {exerciseId: 'band_row', reps: 20},
      {exerciseId: 'dumbbell_row', reps: 10},
    ],
    [
      {exerciseId: 'steady_run', seconds: 600},
      {exerciseId: 'steady_row', seconds: 600},
    ],
  ])('replaces %j with %j', (original, expected) => {
    expect(replaceExercise({...SHARED_FIELDS, ...original}, expected.exerciseId)).toEqual({
      ...SHARED_FIELDS,
      ...expected,
    });
  });
});

describe('searchCatalog', () => {
  const searchIds = query => listIds(searchCatalog(query, entry => exerciseTexts[entry.id].name));

  it.each(['push-up', 'Push ups', ' PUSHUPS '])('finds push-ups for %j', query => {
    expect(searchIds(query)).toEqual(['knee_push_up', 'push_up', 'pike_push_up']);
  });

  it.each(["farmer's carry", 'carry farmers'])(
    'ignores apostrophes and word order in %j',
    query => {
      expect(searchIds(query)).toEqual(['farmer_carry']);
    },
  );

  it.each(['(*', 'присед'])('finds nothing for %j', query => {
    expect(searchIds(query)).toEqual([]);
  });
});
