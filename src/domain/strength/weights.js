// Gyms have either kilogram or pound weights, so each size is declared in the rider's own `units`.
import fieldBounds from '../fieldBounds.json';
import {stepQuantity, toRoundedMetric} from '../numberInput';
import {isAdult} from '../profile';
import {roundToDecimals} from '../units';
import {roundToMultiple} from './progression';

export const WEIGHT_SIZES = {
  metric: {
    bar: 20,
    plates: [25, 20, 15, 10, 5, 2.5, 1.25],
    steps: {barbell: 2.5, dumbbell: 2, kettlebell: 4, sandbag: 5},
  },
  imperial: {
    bar: 45,
    plates: [45, 35, 25, 10, 5, 2.5],
    steps: {barbell: 5, dumbbell: 5, kettlebell: 9, sandbag: 10},
  },
};
const KETTLEBELL_STEP_KG = WEIGHT_SIZES.metric.steps.kettlebell;
const WARM_UP_SETS = [
  {ratio: 0, reps: 8},
  {ratio: 0.5, reps: 5},
  {ratio: 0.75, reps: 3},
];

export const isBarbellLift = entry => Boolean(entry.weightCount) && entry.equipment === 'barbell';

const isLoadValid = loadKg => loadKg > 0 && loadKg <= fieldBounds.WorkoutSet.loadKg.max;

const isPoundKettlebell = (entry, units) =>
  entry.equipment === 'kettlebell' && units.system === 'imperial';

/** Returns the smallest change of load, in the rider's weight unit. */
function getLoadStep(entry, units) {
  return WEIGHT_SIZES[units.system].steps[entry.equipment];
}

/** Returns the empty bar, or the lightest weight. */
export function getMinLoadKg(entry, units) {
  const load = isBarbellLift(entry) ? WEIGHT_SIZES[units.system].bar : getLoadStep(entry, units);
  return toRoundedMetric(load, units.weight);
}

/** Returns how much the load rises after a complete attempt. */
export function getIncrementKg({entry, profile, units}) {
  // Kettlebells are made in 4 kg steps, whichever unit is printed on them.
  if (entry.equipment === 'kettlebell') {
    return KETTLEBELL_STEP_KG;
  }
  const isDoubled =
    isBarbellLift(entry) &&
    entry.category === 'legs' &&
    profile.skill !== 'novice' &&
    isAdult(profile);
  return units.weight.toMetric((isDoubled ? 2 : 1) * getLoadStep(entry, units));
}

/** Returns `loadKg` if it is a round number in the rider's unit, else the nearest weight that is. */
export function roundLoad({loadKg, entry, units}) {
  const load = roundToDecimals(units.weight.toDisplay(loadKg), 4);
  const isRound = load === roundToDecimals(load, 2);
  const step = isPoundKettlebell(entry, units) ? 1 : getLoadStep(entry, units);
  return toRoundedMetric(
    isRound ? load : Math.max(step, roundToMultiple(load, step)),
    units.weight,
  );
}

/** Returns the next weight in `direction`, 1 or −1. Without a `loadKg` it is the lightest. */
export function stepLoad({loadKg, direction, entry, units}) {
  const bounds = {...fieldBounds.WorkoutSet.loadKg, min: getMinLoadKg(entry, units)};
  if (!loadKg) {
    return bounds.min;
  }
  if (isPoundKettlebell(entry, units)) {
    return roundLoad({
      loadKg: Math.max(bounds.min, loadKg + direction * KETTLEBELL_STEP_KG),
      entry,
      units,
    });
  }
  return stepQuantity(loadKg, {
    step: direction * getLoadStep(entry, units),
    unit: units.weight,
    bounds,
  });
}

/** Lists the plates for one side of the bar in the rider's unit, or null if none add up to it. */
export function listPlates(loadKg, units) {
  const {bar, plates} = WEIGHT_SIZES[units.system];
  let remainder = roundToDecimals((units.weight.toDisplay(loadKg) - bar) / 2, 3);
  if (!isLoadValid(loadKg) || remainder < 0) {
    return null;
  }
  const sidePlates = plates.flatMap(plate => {
    const plateCount = Math.floor(remainder / plate);
    remainder -= plateCount * plate;
    return Array(plateCount).fill(plate);
  });
  return remainder === 0 ? sidePlates : null;
}

/** Lists the `{loadKg, reps}` that lead from the empty bar up to the working `loadKg`. */
export function listWarmUpSets(loadKg, units) {
  if (!isLoadValid(loadKg)) {
    return [];
  }
  const {bar, steps} = WEIGHT_SIZES[units.system];
  const load = roundToDecimals(units.weight.toDisplay(loadKg), 3);
  const getLoad = ratio =>
    bar + Math.max(0, roundToMultiple(ratio * load - bar, 2 * steps.barbell));
  return WARM_UP_SETS.map(({ratio, reps}) => ({load: getLoad(ratio), reps}))
    .filter((set, index, sets) => set.load < load && set.load !== sets[index - 1]?.load)
    .map(set => ({loadKg: units.weight.toMetric(set.load), reps: set.reps}));
}
