export const LIMITS = {
  restSleepHours: 4,
  restSoreness: 5,
  easySleepHours: 5,
  poorSleepHours: 6,
  poorSleepQuality: 2,
  easySoreness: 4,
  restingHrRise: 8,
  lowHrvRestingHrRise: 4,
  dayLoad: 1500,
  relativeDayLoad: 900,
  dayLoadRatio: 0.6,
  threeDayLoad: 2500,
};

/** In order of precedence. A missing number is NaN, so no comparison with it holds. */
const RULES = [
  ['rest', 'head_injury', input => input.hasHeadInjury],
  ['rest', 'illness', input => input.isIll],
  ['rest', 'short_sleep', input => input.sleepHours < LIMITS.restSleepHours],
  ['rest', 'soreness', input => input.soreness >= LIMITS.restSoreness],
  ['easy', 'short_sleep', input => input.sleepHours <= LIMITS.easySleepHours],
  [
    'easy',
    'poor_sleep',
    input =>
      input.sleepHours < LIMITS.poorSleepHours && input.sleepQuality <= LIMITS.poorSleepQuality,
  ],
  ['easy', 'soreness', input => input.soreness >= LIMITS.easySoreness],
  ['easy', 'resting_hr', input => input.restingHrRise >= LIMITS.restingHrRise],
  ['easy', 'low_hrv', input => input.restingHrRise >= LIMITS.lowHrvRestingHrRise && input.isHrvLow],
  ['easy', 'previous_day_load', input => input.previousDayLoad >= LIMITS.dayLoad],
  [
    'easy',
    'previous_day_load',
    input =>
      input.previousDayLoad >= LIMITS.relativeDayLoad &&
      input.previousDayLoad / input.chronicWeeklyLoad > LIMITS.dayLoadRatio,
  ],
  [
    'easy',
    'three_day_load',
    input =>
      input.threeDayLoad >= LIMITS.threeDayLoad && input.threeDayLoad > input.chronicWeeklyLoad,
  ],
  ['easy', 'band', input => input.band === 'back_off'],
  ['push', 'band', input => input.band === 'push'],
  ['steady', 'band', () => true],
];

/**
 * Returns `{level, reason}`, where `level` is 'rest', 'easy', 'steady' or 'push'. A rule whose input
 * is null does not apply, and a null or unknown `band` counts as 'steady'.
 */
export function getRecommendation(values) {
  const getNumber = name => values[name] ?? NaN;
  const input = {
    ...values,
    sleepHours: getNumber('sleepHours'),
    sleepQuality: getNumber('sleepQuality'),
    soreness: getNumber('soreness'),
    restingHrRise: getNumber('restingHr') - getNumber('restingHrBaseline'),
    previousDayLoad: getNumber('previousDayLoad'),
    threeDayLoad: getNumber('threeDayLoad'),
    chronicWeeklyLoad: getNumber('chronicWeeklyLoad'),
  };
  const [level, reason] = RULES.find(([, , isMatch]) => isMatch(input));
  return {level, reason};
}

export function isEasyOrRest({level}) {
  return level === 'easy' || level === 'rest';
}

/** Whether the reason rules out all exercise, light training and races included. */
export function isMedicalRest({reason}) {
  return reason === 'illness' || reason === 'head_injury';
}
