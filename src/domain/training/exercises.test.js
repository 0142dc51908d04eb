import {PLANK, SQUATS} from '../../../test/trainingRecords';
import exerciseTexts from '../../i18n/en/exercises.json';
import {listSimilarEntries, replaceExercise, searchCatalog} from './exercises';

const listIds = entries => entries.map(entry => entry.id);

describe('listSimilarEntries', () => {
  const listSimilarIds = (exerciseIds, equipment) =>
    listIds(
      listSimilarEntries({
        exercises: exerciseIds.map(exerciseId => ({exerciseId})),
        index: 0,
        equipment,
      }),
    );

  it('lists the same category, closest in measure and difficulty first', () => {
    expect(listSimilarIds(['bodyweight_squat'])).toEqual([
      'reverse_lunge',
      'glute_bridge',
      'calf_raise',
      'lateral_lunge',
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
  it('converts reps to seconds and keeps sets, rest and block', () => {
    expect(replaceExercise(SQUATS, 'wall_sit')).toEqual({
      exerciseId: 'wall_sit',
      block: 'main',
      sets: 2,
      seconds: 30,
      restSec: 90,
    });
  });

  it('converts a long hold to at most 20 reps', () => {
    expect(replaceExercise({...PLANK, seconds: 180}, 'dead_bug').reps).toBe(20);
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
