import {getProfile} from '../profile';
import {calculateTargets, calculateTargetsFromTerms, getTargetBreakdown} from './targets';
import {getAdjustmentKcal} from './weightTrend';

function findWeightKgOnDate(snapshot, date) {
  const entries = snapshot.listAll('weightEntries');
  return (entries.findLast(entry => entry.date <= date) ?? entries[0])?.kg;
}

/**
 * Returns the Targets fields of `date`. A day before `today` keeps the profile terms of its stored
 * record, so only its rides can change it. Today and later days follow the current profile.
 */
export function getTargetFields({snapshot, date, today}) {
  const rides = snapshot.listOnDate('rides', date);
  const stored = date < today ? snapshot.getRecord('targets', date) : undefined;
  if (stored?.weightKg != null && stored.restingKcal != null) {
    return {date, ...calculateTargetsFromTerms(stored, rides)};
  }

  const profile = getProfile(snapshot);
  const weightKg = (date < today ? findWeightKgOnDate(snapshot, date) : null) ?? profile.weightKg;
  if (stored) {
    const {kcal, proteinG, carbsG, fatG} = stored;
    return {date, kcal, proteinG, carbsG, fatG, weightKg: stored.weightKg ?? weightKg};
  }
  const adjustmentKcal = getAdjustmentKcal({snapshot, profile, date});
  return {date, ...calculateTargets({profile: {...profile, weightKg}, rides, adjustmentKcal})};
}

/** Returns the Targets fields of `date` and their `breakdown` (see getTargetBreakdown). */
export function getDayTargets({snapshot, date, today}) {
  const fields = getTargetFields({snapshot, date, today});
  return {...fields, breakdown: getTargetBreakdown(fields)};
}
