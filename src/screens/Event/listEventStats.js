import {t} from 'i18next';
import {formatPartPositions, formatShortResult} from '../../components/events/eventText';
import {formatElapsedTime, formatPosition, formatRideZone} from '../../components/rides/rideText';
import {summarizeEvent} from '../../domain/events/events';
import {getRideTime} from '../../domain/rides/rides';
import {formatTime, formatValue, MISSING_VALUE_TEXT} from '../../i18n/format';

function listScheduleStats(event, {overalls, dayCount}, {hours}) {
  const motoCount = overalls.flatMap(overall => overall.parts).length;
  return [
    {
      label: t('events:hero.firstStart'),
      unit: formatRideZone(event.dateTime),
      value: formatTime(getRideTime(event)),
    },
    event.format === 'motos'
      ? {label: t('events:hero.motos'), value: motoCount}
      : {label: t('events:hero.days'), value: dayCount},
    {
      label: t('events:hero.planned'),
      unit: hours.symbol,
      value: formatElapsedTime(summarizeEvent(event).plannedMin),
    },
  ];
}

/** Shows each class's motos, or its overall once known unless the headline already does. */
function listClassStats(overalls) {
  return overalls.map(overall => ({
    label: (overalls.length > 1 && overall.raceClass) || t('events:hero.motos'),
    value:
      overall.raceOutcome && overalls.length > 1
        ? formatShortResult(overall)
        : formatPartPositions(overall.parts) || MISSING_VALUE_TEXT,
  }));
}

function listStageStats(event, [overall], {hours, elevation}) {
  const {durationMin, elevationM} = summarizeEvent(event);
  return [
    !overall.raceOutcome && {
      label: t('events:overall.title'),
      value: overall.standing ? formatPosition(overall.standing) : MISSING_VALUE_TEXT,
    },
    {label: t('events:hero.ridden'), unit: hours.symbol, value: formatElapsedTime(durationMin)},
    {
      label: t('events:hero.climbed'),
      unit: elevation.symbol,
      value: elevationM > 0 ? formatValue(elevationM, elevation) : MISSING_VALUE_TEXT,
    },
  ].filter(Boolean);
}

/** Returns the props of the hero's Stats: the schedule until there is a result, then the results. */
export function listEventStats(event, raceDay, units) {
  if (raceDay.phase === 'cancelled') {
    return [];
  }
  if (raceDay.overalls.every(overall => overall.status === 'planned' && !overall.standing)) {
    return listScheduleStats(event, raceDay, units);
  }
  return event.format === 'motos'
    ? listClassStats(raceDay.overalls)
    : listStageStats(event, raceDay.overalls, units);
}
