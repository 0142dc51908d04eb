// An attempt is one workout's sets of an exercise: `{date, loadKg, reps, isComplete, isHard}`.
// `loadKg` is null for body weight, and `reps` is its shortest set, in seconds if the exercise is
// timed. Optional: `targetReps`, the plan's prescription then, and `suggestedReps`.
import {countDaysBetween} from '../dates';
import {roundToDecimals} from '../units';

const BREAK_DAY_COUNT = 21;
export const REDUCTION_FACTOR = 0.9;
export const MAX_INCREMENT_RATIO = 0.1;
const MAX_EXTRA_STEP_COUNT = 3;
const SECONDS_STEP = 5;
const HARDER_VARIATION_STEP_COUNT = 5;
const MAX_BODY_WEIGHT_FACTOR = 2;
// Absorbs the floating-point error of loads that were converted from pounds.
const RATIO_DECIMALS = 6;
const LOAD_DECIMALS = 8;

const getEpleyFactor = reps => 1 + reps / 30;
const getRepStep = ({isTimed}) => (isTimed ? SECONDS_STEP : 1);

export function estimateMaxKg({loadKg, reps}) {
  return loadKg * getEpleyFactor(reps);
}

export function isLongBreak(lastDate, date) {
  return countDaysBetween(lastDate, date) >= BREAK_DAY_COUNT;
}

export function roundToMultiple(value, step) {
  return roundToDecimals(
    Math.round(roundToDecimals(value / step, RATIO_DECIMALS)) * step,
    LOAD_DECIMALS,
  );
}

function isIncrementLarge({attempts, incrementKg}) {
  return (
    roundToDecimals(incrementKg / attempts.at(-1).loadKg, RATIO_DECIMALS) > MAX_INCREMENT_RATIO
  );
}

/** Returns the most reps that are asked at the last attempt's load. */
function getMaxReps(options) {
  const {attempts, targetReps} = options;
  if (attempts.at(-1).loadKg === null) {
    return Math.max(MAX_BODY_WEIGHT_FACTOR * targetReps, getHarderVariationReps(options));
  }
  return targetReps + (isIncrementLarge(options) ? MAX_EXTRA_STEP_COUNT * getRepStep(options) : 0);
}

/** Returns the reps from which a body-weight exercise offers its harder variation. */
export function getHarderVariationReps(options) {
  return options.targetReps + HARDER_VARIATION_STEP_COUNT * getRepStep(options);
}

function isConversionNeeded(options) {
  const {attempts, targetReps, isTimed} = options;
  const lastAttempt = attempts.at(-1);
  if (lastAttempt.loadKg === null || isTimed) {
    return false;
  }
  if (lastAttempt.targetReps) {
    return lastAttempt.targetReps !== targetReps;
  }
  return (
    lastAttempt.reps > getMaxReps(options) ||
    (lastAttempt.isComplete && lastAttempt.reps < targetReps)
  );
}

/** A miss at a load that was already reduced starts a new count. */
function hasRepeatedMiss({attempts}) {
  const [previousAttempt, lastAttempt] = [attempts.at(-2), attempts.at(-1)];
  return (
    Boolean(previousAttempt) &&
    !previousAttempt.isComplete &&
    !lastAttempt.isComplete &&
    previousAttempt.loadKg <= lastAttempt.loadKg
  );
}

/**
 * Returns the rule that suggestNextSet applies to the same `options`: 'first_attempt', 'long_break',
 * 'repeated_miss', 'new_target', 'missed', 'held', 'felt_hard', 'more_reps', 'more_load' or
 * 'max_reps'.
 */
export function getProgressionReason(options) {
  const {attempts, date, targetReps, isLoadHeld} = options;
  const lastAttempt = attempts.at(-1);
  if (!lastAttempt) {
    return 'first_attempt';
  }
  const conditions = {
    long_break: isLongBreak(lastAttempt.date, date),
    repeated_miss: hasRepeatedMiss(options),
    // A held load never rises, not even for fewer reps.
    new_target: isConversionNeeded(options) && !(isLoadHeld && targetReps < lastAttempt.reps),
    missed: !lastAttempt.isComplete,
    held: isLoadHeld,
    felt_hard: lastAttempt.isHard,
    more_reps: lastAttempt.reps < getMaxReps(options),
    more_load: lastAttempt.loadKg !== null,
  };
  return Object.keys(conditions).find(reason => conditions[reason]) ?? 'max_reps';
}

function suggestBodyWeightReps(options, reason) {
  const {attempts, targetReps} = options;
  const lastAttempt = attempts.at(-1);
  const step = getRepStep(options);
  const repsByReason = {
    long_break: roundToMultiple(REDUCTION_FACTOR * lastAttempt.reps, step),
    missed: lastAttempt.suggestedReps ?? Math.max(lastAttempt.reps, targetReps),
    more_reps: Math.max(
      lastAttempt.reps + step,
      targetReps > lastAttempt.targetReps ? targetReps : 0,
    ),
  };
  // A plan that prescribes less than last time, such as the lighter version, shortens the sets too.
  const planRatio = Math.min(1, targetReps / (lastAttempt.targetReps ?? targetReps));
  return Math.max(step, Math.round(planRatio * (repsByReason[reason] ?? lastAttempt.reps)));
}

/** Returns the reps that were asked last time, unless the plan's have changed. */
function getRepeatedReps(options) {
  const {attempts, targetReps} = options;
  const lastAttempt = attempts.at(-1);
  if (isConversionNeeded(options)) {
    return targetReps;
  }
  return Math.min(
    lastAttempt.suggestedReps ?? Math.max(lastAttempt.reps, targetReps),
    getMaxReps(options),
  );
}

function suggestWeightedSet(options, reason) {
  const {attempts, targetReps, incrementKg, minLoadKg = incrementKg} = options;
  const lastAttempt = attempts.at(-1);
  const step = getRepStep(options);
  const roundLoad = loadKg =>
    Math.max(Math.min(minLoadKg, lastAttempt.loadKg), roundToMultiple(loadKg, incrementKg));
  const equivalentKg = isConversionNeeded(options)
    ? estimateMaxKg(lastAttempt) / getEpleyFactor(targetReps)
    : lastAttempt.loadKg;

  switch (reason) {
    case 'long_break':
    case 'repeated_miss': {
      const loadKg = Math.min(lastAttempt.loadKg, roundLoad(REDUCTION_FACTOR * equivalentKg));
      // A light weight has no step 10% below it, so the sets get shorter instead.
      const reps = loadKg < equivalentKg ? targetReps : Math.max(step, targetReps - 2 * step);
      return {loadKg, reps};
    }
    case 'new_target':
      return {loadKg: roundLoad(equivalentKg), reps: targetReps};
    case 'more_reps':
      return {loadKg: lastAttempt.loadKg, reps: lastAttempt.reps + step};
    case 'more_load':
      return {
        loadKg: roundToDecimals(lastAttempt.loadKg + incrementKg, LOAD_DECIMALS),
        reps: targetReps,
      };
    default:
      return {loadKg: lastAttempt.loadKg, reps: getRepeatedReps(options)};
  }
}

/**
 * Returns `{loadKg, reps}` for the sets on `date`, or null for a first attempt. `options` are
 * `{attempts, date, targetReps, incrementKg}`, and optionally `minLoadKg` (the empty bar),
 * `isLoadHeld` (a deload or taper) and `isTimed`.
 */
export function suggestNextSet(options) {
  const reason = getProgressionReason(options);
  if (reason === 'first_attempt') {
    return null;
  }
  return options.attempts.at(-1).loadKg === null
    ? {loadKg: null, reps: suggestBodyWeightReps(options, reason)}
    : suggestWeightedSet(options, reason);
}
