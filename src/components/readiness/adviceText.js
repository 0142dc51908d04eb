import {t} from 'i18next';
import {isMedicalRest} from '../../domain/readiness/recommendation';
import {sumValues} from '../../domain/statistics';
import {formatDuration, formatNumber} from '../../i18n/format';

const HEADLINE_COLORS = {
  rest: 'danger',
  back_off: 'danger',
  no_start: 'danger',
  extreme_heat: 'danger',
  race_extreme_heat: 'danger',
  easy: 'warning',
  steady: 'warning',
  injury: 'warning',
  heat: 'warning',
  race_heat: 'warning',
  push: 'positive',
};

const HEAT_ACTIONS = ['heat', 'race_heat'];

export function getHeadlineColor({headline}) {
  return HEADLINE_COLORS[headline] ?? 'text';
}

/** Returns the interpolation values of the translation `reasons.<reason>`. */
function getReasonValues({level, reason, inputs}) {
  switch (reason) {
    case 'short_sleep':
    case 'poor_sleep':
      return {duration: formatDuration(inputs.sleepHours * 60)};
    case 'resting_hr':
      return {bpm: formatNumber(inputs.restingHr - inputs.restingHrBaseline)};
    case 'previous_day_load': {
      const activities = inputs.previousDayActivities;
      return {
        duration: formatDuration(sumValues(activities.map(activity => activity.durationMin))),
        context: activities.every(activity => activity.ride) ? 'ride' : '',
      };
    }
    case 'band':
      return {context: inputs.hasBackOffMorning ? 'morning' : ''};
    default:
      return {context: level};
  }
}

/** Beside a ring that reads Push, the reason acknowledges the score that it overrules. */
function formatReason(advice) {
  const reason = t(`today:reasons.${advice.reason}`, getReasonValues(advice));
  const hasSecondReason = HEAT_ACTIONS.includes(advice.action);
  return advice.inputs.band === 'push' && !isMedicalRest(advice) && !hasSecondReason
    ? t('today:reasonDespiteScore', {reason: reason[0].toLowerCase() + reason.slice(1)})
    : reason;
}

/** Returns the one sentence that gives the reason for `advice`. */
export function formatAdviceSentence(advice, slot) {
  const sprintContext = advice.isSprintDay ? 'sprint' : undefined;
  if (advice.topic) {
    const context = sprintContext ?? (slot === 'evening' ? slot : advice.level);
    return t(`today:advice.${advice.topic}`, {context});
  }
  return t(`today:reasonActions.${advice.action}`, {
    context: sprintContext,
    reason: formatReason(advice),
  });
}
