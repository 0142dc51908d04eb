import {t} from 'i18next';
import {getCatalogEntry} from '../../domain/training/exercises';
import {formatQuantity, formatValue} from '../../i18n/format';
import {formatSeconds} from '../training/trainingText';

/** The weight unit with the two decimals that 1.25 kg plates need. */
export function getLoadUnit(units) {
  return {...units.weight, decimals: 2};
}

export function formatLength({reps, seconds}) {
  return reps ? t('strength:set.reps', {count: reps}) : formatSeconds(seconds);
}

function formatLoadedSet(set, load) {
  return set.reps
    ? t('strength:set.loadedReps', {load, reps: set.reps})
    : t('strength:set.loadedTime', {load, time: formatLength(set)});
}

/** Formats as "110 kg × 5", "32 kg, 45 s", "9 reps" or "75 s". A pair's load is that of one. */
export function formatSet(set, units) {
  return set.loadKg
    ? formatLoadedSet(set, formatQuantity(set.loadKg, getLoadUnit(units)))
    : formatLength(set);
}

/** Like formatSet, without the weight's symbol. */
export function formatShortSet(set, units) {
  return set.loadKg
    ? formatLoadedSet(set, formatValue(set.loadKg, getLoadUnit(units)))
    : formatLength(set);
}

/** Formats a suggestion of domain/strength/suggestions.js as formatSet does a set. */
export function formatSuggestedSet({exerciseId, loadKg, length}, units) {
  return formatSet({loadKg, [getCatalogEntry(exerciseId).measure]: length}, units);
}

/** Returns the one sentence that explains a suggestion. */
export function getSuggestionReason({exerciseId, reason}) {
  const context = getCatalogEntry(exerciseId).weightCount ? 'weighted' : undefined;
  return t(`strength:reason.${reason}`, {context});
}

/** Returns `{label, color}` for how a suggestion differs from last time, or null if it does not. */
export function describeSuggestedChange({exerciseId, loadKg, length, reason, lastAttempt}, units) {
  const formatLoadChange = () =>
    formatQuantity(Math.abs(loadKg - lastAttempt.loadKg), units.weight);
  if (reason === 'more_load') {
    return {label: t('strength:change.up', {amount: formatLoadChange()}), color: 'positive'};
  }
  if (reason === 'more_reps' && length > lastAttempt.reps) {
    const amount = formatLength({[getCatalogEntry(exerciseId).measure]: length - lastAttempt.reps});
    return {label: t('strength:change.up', {amount}), color: 'positive'};
  }
  const isReduced =
    (reason === 'long_break' || reason === 'repeated_miss') && loadKg < lastAttempt.loadKg;
  return isReduced
    ? {label: t('strength:change.down', {amount: formatLoadChange()}), color: 'warning'}
    : null;
}
