import {t} from 'i18next';
import fieldBounds from '../../domain/fieldBounds.json';
import {getCatalogEntry} from '../../domain/training/exercises';
import {FIXED_UNITS} from '../../domain/units';

const MINUTES_OF_SECONDS = {
  symbol: FIXED_UNITS.minutes.symbol,
  decimals: 0,
  toDisplay: seconds => seconds / 60,
  toMetric: minutes => Math.round(minutes * 60),
};

/** Returns the `{name, label, unit, bounds, step}` of the field for an exercise's reps or time. */
export function getLengthField(exerciseId) {
  const {measure, isSteadyCardio} = getCatalogEntry(exerciseId);
  return {
    name: measure,
    label: t(`strength:field.${isSteadyCardio ? 'minutes' : measure}`),
    unit: isSteadyCardio ? MINUTES_OF_SECONDS : FIXED_UNITS.count,
    bounds: fieldBounds.WorkoutSet[measure],
    step: measure === 'reps' ? 1 : 5,
  };
}
