import {clamp} from '../statistics';
import {calculateScore, FULL_SLEEP_HOURS} from './score';
import {isInputRecorded} from './scoreInputs';
import {calculateWaterTargetMl} from './water';

const MAX_RATING = 5;
/** More is unsafe to make up at once, and a larger shortfall usually means an incomplete log. */
export const MAX_DIFFERENCES = {waterMl: 500, consumedKcal: 600};

/** Lists `{input, difference}` from each recorded input to its optimal value. */
function listDifferences({inputs, values}) {
  return Object.entries({
    sleepHours: FULL_SLEEP_HOURS,
    waterMl: calculateWaterTargetMl(values.weightKg),
    consumedKcal: values.targetKcal,
    sleepQuality: MAX_RATING,
    soreness: 1,
    restingHr: values.restingHrBaseline,
  })
    .filter(([input, optimalValue]) => optimalValue != null && isInputRecorded(inputs[input]))
    .map(([input, optimalValue]) => ({input, difference: optimalValue - values[input]}));
}

/** Lists 'waterMl' and 'consumedKcal' where the shortfall exceeds the largest suggestion. */
export function listLargeShortfalls(evaluation) {
  return listDifferences(evaluation)
    .filter(({input, difference}) => difference > MAX_DIFFERENCES[input])
    .map(({input}) => input);
}

/**
 * Returns the change to one recorded input that adds most to the total, as
 * `{input, difference, points}`, or null when none adds a point.
 */
export function findBestImprovement(evaluation) {
  const {values} = evaluation;
  const score = calculateScore(values);
  if (!score) {
    return null;
  }
  const calculatePoints = changedValues =>
    calculateScore({...values, ...changedValues}).total - score.total;
  return listDifferences(evaluation)
    .map(({input, difference: fullDifference}) => {
      const limit = MAX_DIFFERENCES[input] ?? Infinity;
      const difference = clamp(fullDifference, -limit, limit);
      return {input, difference, points: calculatePoints({[input]: values[input] + difference})};
    })
    .reduce((best, candidate) => (candidate.points > (best?.points ?? 0) ? candidate : best), null);
}
