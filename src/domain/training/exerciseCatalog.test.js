import exerciseTexts from '../../i18n/en/exercises.json';
import trainingTexts from '../../i18n/en/training.json';
import catalog from './exerciseCatalog.json';

const CATEGORIES = [
  'legs',
  'pull',
  'push',
  'grip',
  'core',
  'balance',
  'cardio',
  'mobility',
  'rider',
];
const EQUIPMENT = [
  'none',
  'dumbbell',
  'kettlebell',
  'barbell',
  'sandbag',
  'band',
  'pull_up_bar',
  'bench',
  'rower',
  'exercise_bike',
];

const ids = catalog.map(({id}) => id);
const matchOneOf = values => expect.stringMatching(`^(${values.join('|')})$`);
const listBodyWeightExercises = category =>
  catalog.filter(exercise => exercise.category === category && exercise.equipment === 'none');

describe('the exercise catalog', () => {
  it('has no duplicate id', () => {
    expect([...new Set(ids)]).toEqual(ids);
  });

  it('describes each exercise with known values', () => {
    for (const exercise of catalog) {
      expect(exercise).toMatchObject({
        id: expect.stringMatching(/^[a-z]+(_[a-z]+)*$/),
        category: matchOneOf(CATEGORIES),
        equipment: matchOneOf(EQUIPMENT),
        measure: matchOneOf(['reps', 'seconds']),
        isPerSide: expect.any(Boolean),
        setLength: expect.any(Number),
      });
      expect([1, 2, 3]).toContain(exercise.difficulty);
    }
  });

  it.each(['trainedAreas', 'loadedAreas'])('uses exactly the %s that have a name', field => {
    const areas = new Set(catalog.flatMap(exercise => exercise[field]));

    expect(areas).toEqual(new Set(Object.keys(trainingTexts[field])));
  });

  it('has the duration of a rep for each exercise that counts reps', () => {
    expect(catalog.filter(entry => entry.measure === 'reps' && !entry.secondsPerRep)).toEqual([]);
  });

  it('contains every harder variation', () => {
    expect(catalog.filter(({harderId}) => harderId && !ids.includes(harderId))).toEqual([]);
  });

  it('has a name and a cue for each exercise, and no other text', () => {
    const expectedText = {name: expect.stringMatching(/\S/), cue: expect.stringMatching(/\S/)};

    expect(exerciseTexts).toEqual(Object.fromEntries(ids.map(id => [id, expectedText])));
  });

  it.each(CATEGORIES)('has at least three %s exercises without equipment', category => {
    expect(listBodyWeightExercises(category).length).toBeGreaterThanOrEqual(3);
  });

  it.each(CATEGORIES)('has a %s exercise of difficulty 1 without equipment', category => {
    expect(listBodyWeightExercises(category).map(({difficulty}) => difficulty)).toContain(1);
  });
});
