import {
  addCarbLoad,
  calculateCarbLoadKcal,
  findCarbLoadDate,
  findCarbLoadRace,
} from '../fuel/carbLoading';
import {getProfile} from '../profile';
import {hasNewerFormula} from '../records/formulaVersion';
import {getRecordFields} from '../records/recordFields';
import {findDayPause, listNearbyRaces} from './deficitPause';
import {getAcceptedExpenditureKcal} from './expenditure';
import {
  calculateGoalKcal,
  calculateProfileTerms,
  calculateTargetsFromTerms,
  getTargetBreakdown,
} from './targets';
import {getAdjustmentKcal} from './weightTrend';

function findWeightKgOnDate(snapshot, date) {
  const entries = snapshot.listAll('weightEntries');
  return (entries.findLast(entry => entry.date <= date) ?? entries[0])?.kg;
}

function calculateDayTerms({snapshot, profile, date}) {
  return calculateProfileTerms(profile, {
    adjustmentKcal: getAdjustmentKcal({snapshot, profile, date}),
    expenditureKcal: getAcceptedExpenditureKcal({snapshot, profile, date}),
    dayPause: findDayPause({snapshot, profile, date}),
  });
}

/** Whether `target` lacks the goal, rate or accepted expenditure that `profile` had on its day. */
function hasOutdatedGoal({snapshot, profile, target}) {
  const startDates = [profile.goalStartDate, profile.energyStartDate].filter(Boolean);
  if (startDates.length === 0 || startDates.some(startDate => startDate > target.date)) {
    return false;
  }
  // The cause of a pause can be added or removed after the day, so the goal is valid both paused and
  // in full. A target stored before `goalPause` existed can only have been paused for a race.
  const hasNearbyRace = listNearbyRaces(snapshot, target.date).length > 0;
  const dayPause = target.goalPause ?? (hasNearbyRace ? 'race' : null);
  const {goalKcal} = calculateProfileTerms(profile, {dayPause});
  return (
    ![goalKcal, calculateGoalKcal(profile)].includes(target.goalKcal) ||
    Boolean(profile.acceptedExpenditure) !== Boolean(target.expenditureKcal)
  );
}

/**
 * Returns the terms of a past day's stored `target`. A phone that was offline may have stored it
 * from an outdated profile, so the parts of `profile` that were already in force replace its own.
 */
function getPastTerms({snapshot, profile, target}) {
  const {date} = target;
  const {weightKg, restingKcal} = calculateProfileTerms(profile);
  const terms = {...target};
  const isBodyOutdated = profile.bodyStartDate <= date && restingKcal !== target.restingKcal;
  if (isBodyOutdated && weightKg === findWeightKgOnDate(snapshot, date)) {
    Object.assign(terms, {weightKg, restingKcal});
  }
  const dayProfile = {...profile, weightKg: terms.weightKg};
  return hasOutdatedGoal({snapshot, profile: dayProfile, target})
    ? {...calculateDayTerms({snapshot, profile: dayProfile, date}), restingKcal: terms.restingKcal}
    : terms;
}

function getTargetsBeforeCarbLoad({snapshot, date, today, target}) {
  const profile = getProfile(snapshot);
  const rides = snapshot.listOnDate('rides', date);
  const pastTarget = date < today ? target : undefined;
  if (pastTarget?.weightKg != null && pastTarget.restingKcal != null) {
    return {date, ...calculateTargetsFromTerms(getPastTerms({snapshot, profile, target}), rides)};
  }

  const weightKg = (date < today ? findWeightKgOnDate(snapshot, date) : null) ?? profile.weightKg;
  if (pastTarget) {
    const {kcal, proteinG, carbsG, fatG} = pastTarget;
    return {date, kcal, proteinG, carbsG, fatG, weightKg: pastTarget.weightKg ?? weightKg};
  }
  const terms = calculateDayTerms({snapshot, profile: {...profile, weightKg}, date});
  return {date, ...calculateTargetsFromTerms(terms, rides)};
}

/** Returns the energy that `date` gains as a loading day. A past day keeps its stored amount. */
function getLoadedKcal({snapshot, date, today}) {
  const target = snapshot.getRecord('targets', date);
  if (target && date < today) {
    return Math.max(0, target.carbLoadKcal ?? 0);
  }
  const race = findCarbLoadRace(snapshot, date);
  return race?.isCarbLoading
    ? calculateCarbLoadKcal(getTargetsBeforeCarbLoad({snapshot, date, today}), race)
    : 0;
}

/**
 * Returns the Targets fields of `date`. A day before `today` keeps the profile terms that it ended
 * with, so only its rides can change it. Today and later days follow the current profile.
 */
export function getTargetFields({snapshot, date, today}) {
  const target = snapshot.getRecord('targets', date);
  if (hasNewerFormula(target)) {
    return getRecordFields(target);
  }
  const fields = getTargetsBeforeCarbLoad({snapshot, date, today, target});
  const loadingDate = findCarbLoadDate(snapshot, date);
  // A race that was cut short or cancelled never takes its day below a rest day's target.
  const offsetKcal = loadingDate
    ? Math.min(getLoadedKcal({snapshot, date: loadingDate, today}), fields.rideKcal ?? 0)
    : 0;
  return addCarbLoad(fields, getLoadedKcal({snapshot, date, today}) - offsetKcal);
}

/**
 * Returns `{race, event, carbsG, extraKcal}` if `today` is the loading day of a race, whether or not
 * the rider has accepted, and otherwise null.
 */
export function getCarbLoadOffer({snapshot, today}) {
  const race = findCarbLoadRace(snapshot, today);
  if (!race) {
    return null;
  }
  const targets = getTargetsBeforeCarbLoad({snapshot, date: today, today});
  const extraKcal = calculateCarbLoadKcal(targets, race);
  const event = snapshot.getRecord('events', race.eventId);
  return extraKcal > 0
    ? {race, event, carbsG: addCarbLoad(targets, extraKcal).carbsG, extraKcal}
    : null;
}

/** Returns the Targets fields of `date` and their `breakdown` (see getTargetBreakdown). */
export function getDayTargets({snapshot, date, today}) {
  const fields = getTargetFields({snapshot, date, today});
  return {...fields, breakdown: getTargetBreakdown(fields)};
}
