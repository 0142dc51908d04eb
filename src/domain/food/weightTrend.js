import {addDays, countDaysBetween, getWeekStart} from '../dates';
import {groupItems} from '../groupItems';
import {calculateTheilSenSlope, clamp} from '../statistics';
import {roundToDecimals} from '../units';

const MIN_SPAN_DAY_COUNT = 7;
export const TOLERANCE_KG = 0.3;
export const STEP_KCAL = 100;
export const MAX_ADJUSTMENT_KCAL = 300;
const EMPTY_REPLAY = {entries: [], steps: []};

let lastReplay = EMPTY_REPLAY;

function convertToPoints(entries, startDate) {
  return entries.map(({date, kg}) => ({x: countDaysBetween(startDate, date), y: kg}));
}

function fitPoints(points) {
  const spanDayCount = points.length > 0 ? points.at(-1).x - points[0].x : 0;
  if (spanDayCount < MIN_SPAN_DAY_COUNT) {
    return null;
  }
  const kgPerDay = calculateTheilSenSlope(points);
  return {kgPerDay, spanDayCount, changeKg: roundToDecimals(kgPerDay * spanDayCount, 3)};
}

/**
 * Returns `{kgPerDay, spanDayCount, changeKg}` of the Theil–Sen line from the first to the last of
 * `entries` (sorted by date), or null when they span fewer than seven days.
 */
export function fitWeightTrend(entries) {
  return fitPoints(convertToPoints(entries, entries[0]?.date));
}

function getStepKcal(goal, changeKg) {
  if (changeKg > TOLERANCE_KG && goal !== 'gain') {
    return -STEP_KCAL;
  }
  return changeKg < -TOLERANCE_KG && goal !== 'lose' ? STEP_KCAL : 0;
}

const addStep = (adjustmentKcal, stepKcal) =>
  clamp(adjustmentKcal + stepKcal, -MAX_ADJUSTMENT_KCAL, MAX_ADJUSTMENT_KCAL);

/**
 * Lists `{date, changeKg, adjustmentKcal}` for each Monday whose 14 days went against `goal`. Those
 * up to `changedDate` are taken from `previousSteps`.
 */
function replaySteps({entries, goal, goalStartDate, previousSteps, changedDate}) {
  const startDate = addDays(getWeekStart(changedDate), -7);
  const laterEntries = entries.filter(({date}) => date >= startDate && date >= goalStartDate);
  const pointsByWeek = groupItems(convertToPoints(laterEntries, startDate), ({x}) =>
    Math.floor(x / 7),
  );
  const steps = previousSteps.filter(step => step.date <= changedDate);
  pointsByWeek.forEach((points, weekIndex) => {
    const previousPoints = pointsByWeek.get(weekIndex - 1) ?? [];
    const changeKg = fitPoints(previousPoints.concat(points))?.changeKg ?? 0;
    const stepKcal = getStepKcal(goal, changeKg);
    if (stepKcal !== 0) {
      steps.push({
        date: addDays(startDate, 7 * (weekIndex + 1)),
        changeKg,
        adjustmentKcal: addStep(steps.at(-1)?.adjustmentKcal ?? 0, stepKcal),
      });
    }
  });
  return steps;
}

/** Returns the earliest date at which two sorted lists of entries differ, if any. */
function findChangedDate(previousEntries, entries) {
  let index = 0;
  while (index < entries.length && entries[index] === previousEntries[index]) {
    index += 1;
  }
  return [previousEntries[index]?.date, entries[index]?.date].sort()[0];
}

/**
 * The steps follow from the weights alone, so a corrected weight corrects them. They are replayed
 * from the first changed entry, so a new weigh-in costs one fit however long the history is.
 */
function listSteps(snapshot, {goal, goalStartDate = ''}) {
  const entries = snapshot.listAll('weightEntries');
  const key = `${goal}:${goalStartDate}`;
  const {entries: previousEntries, steps: previousSteps} =
    lastReplay.key === key ? lastReplay : EMPTY_REPLAY;
  const changedDate = entries !== previousEntries && findChangedDate(previousEntries, entries);
  const steps = changedDate
    ? replaySteps({entries, goal, goalStartDate, previousSteps, changedDate})
    : previousSteps;
  lastReplay = {key, entries, steps};
  return steps;
}

/** Continues the adjustment of the latest stored target that has one, by the steps after it. */
function continueStoredAdjustment({snapshot, profile, date}) {
  const target = snapshot
    .listBetween('targets', profile.goalStartDate ?? '', date)
    .findLast(
      fields => fields.adjustmentKcal != null && !fields.goalPause && !fields.expenditureKcal,
    );
  return listSteps(snapshot, profile)
    .filter(step => step.date > (target?.date ?? '') && step.date <= date)
    .reduce(
      (totalKcal, step) => addStep(totalKcal, getStepKcal(profile.goal, step.changeKg)),
      target?.adjustmentKcal ?? 0,
    );
}

/** Returns the accumulated weight-trend adjustment in effect on `date`. */
export function getAdjustmentKcal({snapshot, profile, date}) {
  // Just after launch the snapshot lacks the old months, and so the steps from their weights.
  if (snapshot.isPartial) {
    return continueStoredAdjustment({snapshot, profile, date});
  }
  return listSteps(snapshot, profile).findLast(step => step.date <= date)?.adjustmentKcal ?? 0;
}

/** Returns `{date, changeKg}` of the latest step in the direction of `adjustmentKcal`, if any. */
export function findAdjustmentCause({snapshot, profile, date, adjustmentKcal}) {
  return listSteps(snapshot, profile).findLast(
    step => step.date <= date && step.changeKg * adjustmentKcal < 0,
  );
}
