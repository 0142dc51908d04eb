import {estimateMaxKg, suggestNextSet} from './progression';

const INCOMPLETE = {isComplete: false};

/** Each of `attempts` overrides a complete 100 kg × 5 on 1 June. The next one is a week later. */
function suggestSet(attempts, options) {
  return suggestNextSet({
    attempts: attempts.map(fields => ({
      date: '2027-06-01',
      loadKg: 100,
      reps: 5,
      isComplete: true,
      isHard: false,
      ...fields,
    })),
    date: '2027-06-08',
    targetReps: 5,
    incrementKg: 5,
    ...options,
  });
}

it('estimates a maximum of 128 kg from 110 kg × 5', () => {
  expect(estimateMaxKg({loadKg: 110, reps: 5})).toBeCloseTo(128.3, 1);
});

it('suggests nothing for a first attempt', () => {
  expect(suggestSet([])).toBeNull();
});

it.each([
  ['rises after a complete attempt', [{}], {}, 105],
  ['stays after a hard attempt', [{isHard: true}], {}, 100],
  ['stays after one incomplete attempt', [{}, {...INCOMPLETE, reps: 3}], {}, 100],
  ['falls after two incomplete attempts', [INCOMPLETE, INCOMPLETE], {}, 90],
  [
    'stays after a first miss at the reduced load',
    [INCOMPLETE, INCOMPLETE, {...INCOMPLETE, loadKg: 90}],
    {},
    90,
  ],
  ['rises after 20 days', [{}], {date: '2027-06-21'}, 105],
  ['falls after 21 days', [{}], {date: '2027-06-22'}, 90],
  ['falls once after two misses and a break', [INCOMPLETE, INCOMPLETE], {date: '2027-08-01'}, 90],
  ['falls to the nearest increment', [{loadKg: 130}], {date: '2027-08-01'}, 115],
  ['stays in a deload or taper', [{}], {isLoadHeld: true}, 100],
  ['rises by an increment of exactly 10%', [{loadKg: 50}], {}, 55],
])('the load %s', (_name, attempts, options, expectedLoadKg) => {
  expect(suggestSet(attempts, options)).toEqual({loadKg: expectedLoadKg, reps: 5});
});

it.each([
  ['the empty bar', 20, {incrementKg: 2.5, minLoadKg: 20}],
  ['one increment', 2, {incrementKg: 2}],
])('the reps fall instead of a load of %s', (_name, loadKg, options) => {
  const attempt = {...INCOMPLETE, loadKg};
  expect(suggestSet([attempt, attempt], options)).toEqual({loadKg, reps: 3});
});

describe('a new rep target', () => {
  it.each([
    [5, 10, 87.5],
    [10, 5, 115],
    [8, 5, 107.5],
  ])('converts 100 kg × %d to %d reps at %d kg', (reps, targetReps, expectedLoadKg) => {
    expect(suggestSet([{reps}], {targetReps, incrementKg: 2.5})).toEqual({
      loadKg: expectedLoadKg,
      reps: targetReps,
    });
  });

  it('does not raise a held load', () => {
    expect(suggestSet([{}], {targetReps: 3, isLoadHeld: true})).toEqual({loadKg: 100, reps: 3});
  });

  it('does not raise the load after a break', () => {
    expect(suggestSet([{reps: 12}], {date: '2027-08-01'})).toEqual({loadKg: 100, reps: 5});
  });

  it('converts an incomplete attempt from the reps that were done', () => {
    const attempt = {...INCOMPLETE, reps: 2, targetReps: 5};
    expect(suggestSet([attempt], {targetReps: 10})).toEqual({loadKg: 80, reps: 10});
  });
});

it.each([
  [10, {loadKg: 12, reps: 11}],
  [12, {loadKg: 12, reps: 13}],
  [13, {loadKg: 14, reps: 10}],
])('with an increment over 10%%, 12 kg × %d leads to %j', (reps, expected) => {
  expect(suggestSet([{loadKg: 12, reps}], {targetReps: 10, incrementKg: 2})).toEqual(expected);
});

it.each([
  ['gains a rep', [{reps: 12}], {}, 13],
  ['gains five seconds', [{reps: 40}], {targetReps: 40, isTimed: true}, 45],
  ['repeats the reps after one miss', [{...INCOMPLETE, reps: 11, suggestedReps: 14}], {}, 14],
  ['falls to the reps done after two misses', [INCOMPLETE, {...INCOMPLETE, reps: 9}], {}, 9],
  ['falls by 10% after a break', [{reps: 20}], {date: '2027-08-01'}, 18],
  ['follows a plan that asks for more', [{reps: 8, targetReps: 6}], {}, 12],
  ['stops at twice the planned reps', [{reps: 24}], {}, 24],
])('a body-weight exercise %s', (_name, attempts, options, expectedReps) => {
  const bodyWeightAttempts = attempts.map(attempt => ({...attempt, loadKg: null}));
  expect(suggestSet(bodyWeightAttempts, {targetReps: 12, ...options})).toEqual({
    loadKg: null,
    reps: expectedReps,
  });
});
