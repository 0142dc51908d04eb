/** In order of precedence. A missing number is NaN, so no comparison with it holds. */
const RULES = [
  ['rest', 'head_injury', input => input.hasHeadInjury],
  ['rest', 'illness', input => input.isIll],
  ['rest', 'short_sleep', input => input.sleepHours < 4],
  ['rest', 'soreness', input => input.soreness >= 5],
  ['easy', 'short_sleep', input => input.sleepHours <= 5],
  ['easy', 'poor_sleep', input => input.sleepHours < 6 && input.sleepQuality <= 2],
  ['easy', 'soreness', input => input.soreness >= 4],
  ['easy', 'resting_hr', input => input.restingHrRise >= 8],
  ['easy', 'low_hrv', input => input.restingHrRise >= 4 && input.isHrvLow],
  ['easy', 'previous_day_load', input => input.previousDayLoad >= 1500],
  [
    'easy',
    'previous_day_load',
    input => input.previousDayLoad >= 900 && input.previousDayLoad / input.chronicWeeklyLoad > 0.6,
  ],
  [
    'easy',
    'three_day_load',
    input => input.threeDayLoad >= 2500 && input.threeDayLoad > input.chronicWeeklyLoad,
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
