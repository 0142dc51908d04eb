import {calculateScore, FULL_SLEEP_HOURS, SUB_SCORE_NAMES, SUB_SCORE_WEIGHTS} from './score';
import {findReading, isInputRecorded, listSlotCheckIns} from './scoreInputs';
import {calculateWaterTargetMl} from './water';

const SHORT_SLEEP_HOURS = 5;
const MAX_RATING = 5;
const LOW_SUB_SCORE = 80;

/** The input that each sub-score cannot be calculated without. */
const PRIMARY_INPUTS = {
  sleep: 'sleepHours',
  recovery: 'soreness',
  hydration: 'waterMl',
  nutrition: 'consumedKcal',
};

/**
 * Returns why the rider should ease off on `date` whatever the band: 'short_sleep', 'very_sore' or
 * null. Only that day's own readings count, never a mean.
 */
export function getEaseOffReason({snapshot, date}) {
  const checkIns = listSlotCheckIns(snapshot, date, 'evening');
  if (findReading(checkIns, 'sleepHours')?.value < SHORT_SLEEP_HOURS) {
    return 'short_sleep';
  }
  return findReading(checkIns, 'soreness')?.value === MAX_RATING ? 'very_sore' : null;
}

/**
 * Returns the topic of the advice sentence for an evaluation with a score: `easeOffReason`,
 * 'estimate' when sleep and soreness are both unrecorded, the name of the recorded sub-score under
 * 80 that loses most points, 'unrated' when soreness is unrecorded, or 'balanced'.
 */
export function getAdviceTopic({score, inputs}, easeOffReason) {
  if (easeOffReason) {
    return easeOffReason;
  }
  if (![inputs.sleepHours, inputs.soreness].some(isInputRecorded)) {
    return 'estimate';
  }
  const getLostPoints = name => (100 - score[name]) * SUB_SCORE_WEIGHTS[name];
  const [weakestName] = SUB_SCORE_NAMES.filter(
    name => isInputRecorded(inputs[PRIMARY_INPUTS[name]]) && score[name] < LOW_SUB_SCORE,
  ).sort((first, second) => getLostPoints(second) - getLostPoints(first));
  return weakestName ?? (isInputRecorded(inputs.soreness) ? 'balanced' : 'unrated');
}

/**
 * Returns the change to one recorded input that adds most to the total, as
 * `{input, difference, points}`, or null when none adds a point.
 */
export function findBestImprovement({score, inputs, values}) {
  const optimalValues = {
    sleepHours: FULL_SLEEP_HOURS,
    waterMl: calculateWaterTargetMl(values.weightKg),
    consumedKcal: values.targetKcal,
    sleepQuality: MAX_RATING,
    soreness: 1,
    restingHr: values.restingHrBaseline,
  };
  return Object.entries(optimalValues)
    .filter(([input]) => isInputRecorded(inputs[input]))
    .map(([input, optimalValue]) => ({
      input,
      difference: optimalValue - values[input],
      points: calculateScore({...values, [input]: optimalValue}).total - score.total,
    }))
    .reduce((best, candidate) => (candidate.points > (best?.points ?? 0) ? candidate : best), null);
}
