import {getCatalogEntry} from '../training/exercises';
import {getUnits} from '../units';
import {getIncrementKg, listPlates, listWarmUpSets, stepLoad} from './weights';

const [METRIC, IMPERIAL] = ['metric', 'imperial'].map(getUnits);

it.each([
  ['barbell_deadlift', 'metric', {}, 5],
  ['barbell_deadlift', 'imperial', {}, 10],
  ['barbell_deadlift', 'metric', {skill: 'novice'}, 2.5],
  ['barbell_back_squat', 'imperial', {age: 17}, 5],
  ['barbell_bench_press', 'metric', {skill: 'novice'}, 2.5],
  ['barbell_row', 'imperial', {}, 5],
  ['goblet_squat', 'metric', {}, 2],
  ['goblet_squat', 'imperial', {}, 5],
  ['kettlebell_swing', 'metric', {}, 4],
])('the increment of %s in %s units for %j is %d', (exerciseId, system, profile, expected) => {
  const units = getUnits(system);
  const entry = getCatalogEntry(exerciseId);
  const incrementKg = getIncrementKg({
    entry,
    profile: {skill: 'expert', age: 30, ...profile},
    units,
  });
  expect(units.weight.toDisplay(incrementKg)).toBeCloseTo(expected, 6);
});

it.each([
  [110, 'metric', [25, 20]],
  [62.5, 'metric', [20, 1.25]],
  [20, 'metric', []],
  [61, 'metric', null],
  [15, 'metric', null],
  [1e12, 'metric', null],
  [NaN, 'metric', null],
  [235, 'imperial', [45, 45, 5]],
])('a bar of %d in %s units takes the plates %j', (load, system, expected) => {
  const units = getUnits(system);
  expect(listPlates(units.weight.toMetric(load), units)).toEqual(expected);
});

it.each([
  [110, [20, 55, 85]],
  [40, [20, 30]],
  [20, []],
])('the warm-up for %d kg has the loads %j', (loadKg, expected) => {
  expect(listWarmUpSets(loadKg, METRIC).map(set => set.loadKg)).toEqual(expected);
});

it.each([
  ['barbell_deadlift', null, 1, 45],
  ['barbell_deadlift', 45, -1, 45],
  ['barbell_deadlift', 225, 1, 230],
  ['kettlebell_swing', 35, 1, 44],
])('the stepper of %s goes from %s lb by %d to %d lb', (exerciseId, load, direction, expected) => {
  const entry = getCatalogEntry(exerciseId);
  const loadKg = stepLoad({
    loadKg: IMPERIAL.weight.toMetric(load),
    direction,
    entry,
    units: IMPERIAL,
  });
  expect(IMPERIAL.weight.toDisplay(loadKg)).toBeCloseTo(expected, 6);
});
