import {t} from 'i18next';
import {formatDuration, joinDetails} from '../../i18n/format';

export function formatInjuredAreas(injuredAreas) {
  return injuredAreas.map(area => t(`season:injuries.areas.${area}`)).join(', ');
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
