import {t} from 'i18next';
import {formatDuration, joinDetails} from '../../i18n/format';

/** Formats as "Wrist, back and knee". */
export function formatInjuredAreas(injuredAreas) {
  const names = injuredAreas
    .map(area => t(`season:injuries.areas.${area}`))
    .map((name, index) => (index === 0 ? name : name.toLowerCase()));
  return names.length > 1
    ? t('season:injuries.list', {firstNames: names.slice(0, -1).join(', '), lastName: names.at(-1)})
    : names.join('');
}

/** The last key covers a focus that a newer release added. */
export function getRideSessionTitle({focus}) {
  return t([`season:ride.focus.${focus}.title`, 'season:ride.unknownTitle']);
}

export function getRideSessionReason({focus}) {
  return t(`season:ride.focus.${focus}.reason`, {defaultValue: ''});
}

/** Formats as "2 h · Working hard". */
export function formatRideSession({durationMin, intensity}) {
  return joinDetails(formatDuration(durationMin), t(`rides:intensities.${intensity}`));
}
