import {createProfileRecord} from '../../../dev/history/sampleProfile';
import {
  buildDeadliftRecords,
  buildLiftRecords,
  DEADLIFTS,
  getOffsetDate,
  PLANK,
  SQUATS,
} from '../../../test/trainingRecords';
import {parseQuantity} from '../numberInput';
import {createSnapshot} from '../records/recordSnapshot';
import {getUnits, roundToDecimals} from '../units';
import {getSuggestion} from './suggestions';

function suggestLift({
  records,
  exercise = DEADLIFTS,
  workout,
  profile,
  dayOffset = 0,
  system = 'metric',
}) {
  return getSuggestion({
    snapshot: createSnapshot([createProfileRecord(profile), ...records]),
    workout: {kind: 'strength', exercises: [exercise], ...workout},
    exercise,
    date: getOffsetDate(dayOffset),
    units: getUnits(system),
  });
}

const buildDeadlifts = (...sets) =>
  buildLiftRecords(
    -7,
    DEADLIFTS,
    sets.map(([loadKg, reps]) => ({loadKg, reps})),
  );

it.each([
  ['a missing set', buildDeadlifts([100, 5]), 100],
  ['a ramp of loads', buildDeadlifts([60, 5], [80, 5]), 85],
  ['one heavier set among the working sets', buildDeadlifts([100, 5], [100, 5], [130, 5]), 105],
  ['an extra set of fewer reps', buildDeadlifts([100, 5], [100, 5], [100, 3]), 105],
  ['an extra set at a lower load', buildDeadlifts([100, 5], [100, 5], [80, 5]), 105],
  ['sets without a load', buildDeadlifts([null, 5], [null, 5]), null],
  ['an attempt a year ago', buildDeadliftRecords(-365, 100), 90],
])('the load that follows %s', (_name, records, expectedLoadKg) => {
  expect(suggestLift({records}).loadKg).toBe(expectedLoadKg);
});

it.each([{taper: true}, {volumeReductionPct: 40}, {isLighter: true}, {isDeload: true}])(
  'holds the load in a workout with %j',
  workout => {
    expect(suggestLift({records: buildDeadliftRecords(-7, 100), workout})).toMatchObject({
      loadKg: 100,
      reason: 'held',
    });
  },
);

it('holds a load that the rider lowered to finish the sets', () => {
  const sets = [100, 100, 80].map(loadKg => ({loadKg, reps: 5}));
  const records = buildLiftRecords(-7, {...DEADLIFTS, sets: 3}, sets);
  expect(suggestLift({records}).loadKg).toBe(100);
});

it.each([
  ['stays after a miss', buildDeadlifts([100, 5], [100, 3]), {loadKg: 100, reps: 5}, 100],
  ['rises from the full workout', buildDeadliftRecords(-7, 100), {loadKg: 60, reps: 5}, 105],
  ['stays if that was a miss', buildDeadliftRecords(-7, 100), {loadKg: 100, reps: 3}, 100],
  ['rises from it after a break', buildDeadliftRecords(-30, 100), {loadKg: 90, reps: 5}, 95],
])('with a lighter workout in between, the load %s', (_name, fullRecords, set, expectedLoadKg) => {
  const records = [...fullRecords, ...buildLiftRecords(-3, DEADLIFTS, [set], {isLighter: true})];
  expect(suggestLift({records}).loadKg).toBe(expectedLoadKg);
});

it('rounds a kilogram load to 5 lb after a change of units', () => {
  const {loadKg} = suggestLift({records: buildDeadliftRecords(-7, 100), system: 'imperial'});
  expect(getUnits('imperial').weight.toDisplay(loadKg)).toBeCloseTo(230, 6);
});

it('suggests 230 lb as the same number of kilograms as a typed 230', () => {
  const {loadKg} = suggestLift({records: buildDeadliftRecords(-7, 100), system: 'imperial'});
  expect(loadKg).toBe(parseQuantity('230', getUnits('imperial').weight).value);
});

it('does not progress from a set that the lighter version halved', () => {
  const records = [
    ...buildLiftRecords(-7, PLANK, [{seconds: 60}]),
    ...buildLiftRecords(-3, PLANK, [{seconds: 30}], {isLighter: true}),
  ];
  expect(suggestLift({records, exercise: PLANK}).length).toBe(65);
});

it('does not progress from the warm-up sets of the same exercise', () => {
  const records = buildLiftRecords(-7, {...SQUATS, block: 'warm_up'}, [{reps: 10}, {reps: 10}]);
  expect(suggestLift({records, exercise: SQUATS}).reason).toBe('first_attempt');
});

it.each([
  [13, ['dumbbell'], null],
  [14, ['dumbbell'], 'goblet_squat'],
  [14, [], 'lateral_lunge'],
])(
  'after %d squats with the equipment %j, the harder variation is %s',
  (reps, equipment, expectedId) => {
    const records = buildLiftRecords(-7, SQUATS, [{reps}, {reps}]);
    expect(suggestLift({records, exercise: SQUATS, profile: {equipment}}).harderId).toBe(
      expectedId,
    );
  },
);

describe('16 weeks with a hard attempt, three misses, a taper and a three-week break', () => {
  // One character a week: . complete, h hard, m missed reps, t taper, - no workout.
  const WEEKS = '...hm.mm.t.---..';

  /** Follows each suggestion, and returns it as "load×reps" in the rider's units. */
  function simulateWeeks({exercise, firstLoad, system = 'metric'}) {
    const {weight} = getUnits(system);
    const records = [];
    const results = [...WEEKS].map((outcome, weekIndex) => {
      if (outcome === '-') {
        return outcome;
      }
      const dayOffset = 7 * weekIndex;
      const suggestion = suggestLift({
        records,
        exercise,
        workout: {taper: outcome === 't'},
        dayOffset,
        system,
      });
      const {length} = suggestion;
      const set = {
        loadKg: suggestion.loadKg ?? weight.toMetric(firstLoad),
        reps: length,
        targetLength: length,
      };
      const lastSet = {
        ...set,
        reps: outcome === 'm' ? length - 2 : length,
        isHard: outcome === 'h',
      };
      records.push(...buildLiftRecords(dayOffset, exercise, [set, lastSet]));
      return `${roundToDecimals(weight.toDisplay(set.loadKg), 4)}×${length}`;
    });
    return results.join(' ');
  }

  it('take a deadlift in kilograms', () => {
    expect(simulateWeeks({exercise: DEADLIFTS, firstLoad: 80})).toBe(
      '80×5 85×5 90×5 95×5 95×5 95×5 100×5 100×5 90×5 90×5 95×5 - - - 85×5 90×5',
    );
  });

  it('take a deadlift in pounds', () => {
    expect(simulateWeeks({exercise: DEADLIFTS, firstLoad: 185, system: 'imperial'})).toBe(
      '185×5 195×5 205×5 215×5 215×5 215×5 225×5 225×5 200×5 200×5 210×5 - - - 190×5 200×5',
    );
  });

  it('take a light dumbbell press', () => {
    const exercise = {...SQUATS, exerciseId: 'overhead_press'};
    expect(simulateWeeks({exercise, firstLoad: 14})).toBe(
      '14×10 14×11 14×12 14×13 14×13 14×13 16×10 16×10 14×10 14×10 14×11 - - - 12×10 12×11',
    );
  });
});
