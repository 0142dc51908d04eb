// A step is an element of listTimelineSteps, and `fuel` the result of useRideFuel.
import {t} from 'i18next';
import {getIntakeUnit} from '../../components/fuel/fuelAppearance';
import {
  formatFluidVolume,
  listMealAmounts,
  listPackAmounts,
  listPitAmounts,
} from '../../components/fuel/fuelText';
import {getRideTitle} from '../../components/rides/rideText';
import {countRefills} from '../../domain/rides/intakeSchedule';
import {getRideDate} from '../../domain/rides/rides';
import {
  formatDate,
  formatDuration,
  formatQuantity,
  formatTime,
  joinDetails,
} from '../../i18n/format';

const isLeg = ({kind}) => kind === 'start' || kind === 'service';

function listStepAmounts(step, units) {
  if (step.kind === 'pit') {
    return listPitAmounts(step, units);
  }
  return isLeg(step) ? listPackAmounts(step, units) : listMealAmounts(step, units);
}

function describeRefills(leg, {packSizeMl, units}) {
  const count = packSizeMl ? countRefills(leg, packSizeMl) : 0;
  return count > 0
    ? t('fuel:timeline.refills', {count, size: formatFluidVolume(packSizeMl, units)})
    : null;
}

function describeRecovery({carbsG, isHourly}) {
  if (!carbsG) {
    return t('fuel:timeline.ordinaryRecovery');
  }
  return t(isHourly ? 'fuel:timeline.hourlyRecovery' : 'fuel:timeline.recovery');
}

/** Returns the texts of `step` as `{title, schedule, amounts, warning, note}`. */
export function describeStep(step, {packSizeMl, units}) {
  const duration =
    step.durationMin && t('fuel:timeline.duration', {duration: formatDuration(step.durationMin)});
  return {
    title: t(`fuel:timeline.steps.${step.kind}`),
    schedule: joinDetails(formatTime(step.time), duration),
    amounts: listStepAmounts(step, units),
    warning: isLeg(step) ? describeRefills(step, {packSizeMl, units}) : null,
    note: step.kind === 'finish' ? describeRecovery(step) : null,
  };
}

export function describeDeviation({field, amount}, units) {
  return t(amount < 0 ? 'fuel:timeline.shortfall' : 'fuel:timeline.excess', {
    amount: formatQuantity(Math.abs(amount), getIntakeUnit(field, units)),
    nutrient: t(`fuel:nutrients.${field}`).toLowerCase(),
  });
}

/** Returns the pack list as plain text for whoever brings the supplies. */
export function formatPackList({ride, fuel: {plan, packList, steps}, packSizeMl, units}) {
  const heading = [
    joinDetails(getRideTitle(ride), formatDate(getRideDate(ride), 'medium')),
    plan.heat && t(`fuel:heat.levels.${plan.heat.level}`),
  ];
  const stepParagraphs = steps
    .map(step => describeStep(step, {packSizeMl, units}))
    .filter(({amounts}) => amounts.length > 0)
    .map(({title, schedule, amounts, warning, note}) => [
      joinDetails(title, schedule),
      amounts.join(', '),
      warning,
      note,
    ]);
  const total = [
    t('fuel:timeline.total'),
    listPackAmounts({...plan, ...packList}, units).join(', '),
    ...packList.deviations.map(deviation => describeDeviation(deviation, units)),
  ];
  return [heading, ...stepParagraphs, total]
    .map(lines => lines.filter(Boolean).join('\n'))
    .join('\n\n');
}
