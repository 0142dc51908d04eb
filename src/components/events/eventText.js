import {t} from 'i18next';
import {listEventDates} from '../../domain/events/events';
import {
  getRaceOutcome,
  hasPosition,
  isNonFinish,
  isRanked,
  normalizeClassName,
} from '../../domain/rides/races';
import {appendYear, formatDate, formatDateRange} from '../../i18n/format';
import {formatPosition} from '../rides/rideText';

const UNKNOWN_POSITION_TEXT = '?';

/** Returns the options of `t` for a text whose `_class` variant names `raceClass`. */
export const getClassOptions = raceClass => ({raceClass, context: raceClass ? 'class' : undefined});

/** Formats as "Sunday 11 July" or "4–8 May", with the year unless it is that of `today`. */
export function formatEventDates(event, today) {
  const dates = listEventDates(event);
  const year = dates[0].slice(0, 4);
  const text =
    dates.length === 1 ? formatDate(dates[0], 'full') : formatDateRange(dates[0], dates.at(-1));
  return today.startsWith(year) ? text : appendYear(text, year);
}

/** Formats as "7th", "DNF" or "No result". */
export function formatShortResult(race) {
  return hasPosition(race)
    ? formatPosition(race.position)
    : t([`rides:outcomes.${getRaceOutcome(race)}`, 'rides:outcomes.unknown']);
}

/** Formats as "7th of 48" where the field size is known. */
export function formatResult(race) {
  return isRanked(race)
    ? t('rides:races.finish', {position: formatPosition(race.position), fieldSize: race.fieldSize})
    : formatShortResult(race);
}

/** Formats as "3rd", "3–5" or "3–DNF", up to the last part with a position, DNF or DNS. */
export function formatPartPositions(parts) {
  const isKnown = part => hasPosition(part) || isNonFinish(part.raceOutcome);
  const loggedParts = parts.slice(0, parts.findLastIndex(isKnown) + 1);
  if (loggedParts.length === 1) {
    return formatShortResult(loggedParts[0]);
  }
  return loggedParts
    .map(part => {
      if (hasPosition(part)) {
        return part.position;
      }
      return isKnown(part) ? formatShortResult(part) : UNKNOWN_POSITION_TEXT;
    })
    .join('–');
}

/** Formats an overall's parts as "Motos 3–5" or "By day 58–39–44", or as empty text. */
export function describeParts({format, parts = []}) {
  const positions = formatPartPositions(parts);
  return positions && t(`events:partPositions.${format}`, {positions, defaultValue: positions});
}

/** Formats as "Last year 12th of 40", and names the class if `race` is in another one. */
export function describeLastYear(race, lastYearsRace) {
  if (!lastYearsRace) {
    return '';
  }
  const {raceClass} = lastYearsRace;
  const isSameClass = normalizeClassName(raceClass) === normalizeClassName(race.raceClass);
  return t('events:lastYear', {
    result: formatResult(lastYearsRace),
    ...getClassOptions(isSameClass ? null : raceClass),
  });
}

/** Returns empty text for an unmarked race. */
export function getPriorityName(priority) {
  return t(`events:priority.names.${priority}`, {defaultValue: ''});
}
