import {t} from 'i18next';
import {formatDate, formatQuantity} from '../../i18n/format';
import {getSignContext} from './foodText';

/** A weekly rate needs one more decimal than a body weight. */
export const getRateUnit = weightUnit => ({...weightUnit, decimals: 2});

/** Formats as "late May", since a projection is not accurate to the day. */
function formatApproximateDate(date, today) {
  const part = ['early', 'mid'][Math.floor((Number(date.slice(8)) - 1) / 10)] ?? 'late';
  const month = formatDate(date, today.startsWith(date.slice(0, 4)) ? 'month' : 'monthYear');
  return t(`food:goal.monthParts.${part}`, {month});
}

/** `projection` is the result of projectWeightGoal. */
export function describeProjection({projection: {goalKg, status, date}, today, unit}) {
  return t(`food:goal.status.${status}`, {
    weight: formatQuantity(goalKg, unit),
    date: date && formatApproximateDate(date, today),
  });
}

/** `cause` is the result of findAdjustmentCause. A past day can outlast its corrected cause. */
export function describeAdjustment({adjustmentKcal, cause, today, unit}) {
  if (!cause) {
    return t('food:target.trend.detail', {context: adjustmentKcal === 0 ? 'none' : undefined});
  }
  return t('food:target.trend.detail', {
    context: getSignContext(adjustmentKcal),
    weight: formatQuantity(Math.abs(cause.changeKg), unit),
    date: formatDate(
      cause.date,
      today.startsWith(cause.date.slice(0, 4)) ? 'dayMonth' : 'dayMonthYear',
    ),
  });
}
