import {useTranslation} from 'react-i18next';
import {formatEventDates, formatResult, getPriorityName} from '../../components/events/eventText';
import {PRIORITY_COLORS} from '../../components/events/priorityColors';
import {HeroCard} from '../../components/HeroCard';
import {HeroStats} from '../../components/HeroStats';
import {HeatWarning} from '../../components/rides/HeatWarning';
import {formatRideTime, getRideTitle} from '../../components/rides/rideText';
import {Column, Row} from '../../components/Stack';
import {StatusChip} from '../../components/StatusChip';
import {Text} from '../../components/Text';
import {useNow, useToday} from '../../data/hooks/useClock';
import {useUnits} from '../../data/hooks/useRiderProfile';
import {hasRideStarted} from '../../domain/rides/rideSchedule';
import {joinDetails} from '../../i18n/format';
import {listEventStats} from './listEventStats';

function getHeadline({phase, daysToStart, dayNumber, dayCount, overalls, overallToLog}, t) {
  if (phase === 'cancelled') {
    return t('hero.cancelled');
  }
  if (phase === 'upcoming') {
    return t('countdown.days', {count: daysToStart});
  }
  if (phase === 'ongoing') {
    return dayCount === 1 ? t('hero.raceDay') : t('hero.day', {dayNumber, dayCount});
  }
  if (overallToLog) {
    return t('hero.ended');
  }
  return overalls.length === 1 ? formatResult(overalls[0]) : t('hero.complete');
}

function getMessage({phase, dayCount, nextPart}, now, t) {
  if (phase === 'cancelled') {
    return t('hero.cancelledMessage');
  }
  if (phase !== 'ongoing' || dayCount > 1 || !nextPart) {
    return null;
  }
  return t(hasRideStarted(nextPart, now) ? 'hero.riding' : 'hero.next', {
    part: getRideTitle(nextPart),
    time: formatRideTime(nextPart),
  });
}

/** `raceDay` is the result of getRaceDay. Dangerous heat replaces the headline. */
export function EventHero({event, raceDay}) {
  const {t} = useTranslation('events');
  const now = useNow();
  const today = useToday();
  const units = useUnits();

  const raceClass = event.results.length === 1 && event.results[0].raceClass;
  const priorityName = getPriorityName(event.priority);
  const message = getMessage(raceDay, now, t);
  const stats = listEventStats(event, raceDay, units);
  const hasStats = stats.length > 0 && !(raceDay.isHeatDangerous && raceDay.dayCount === 1);

  return (
    <HeroCard>
      <Column gap="sm">
        <Row isSpread isWrapping>
          <Text variant="overline" color="secondaryText">
            {joinDetails(formatEventDates(event, today), raceClass)}
          </Text>
          {priorityName ? (
            <StatusChip label={priorityName} color={PRIORITY_COLORS[event.priority]} />
          ) : null}
        </Row>
        {raceDay.isHeatDangerous ? (
          <HeatWarning ride={raceDay.hottestPart} units={units} />
        ) : (
          <Column gap="xs">
            <Text role="heading" variant="title">
              {getHeadline(raceDay, t)}
            </Text>
            {message ? <Text color="secondaryText">{message}</Text> : null}
          </Column>
        )}
      </Column>
      {hasStats ? <HeroStats stats={stats} /> : null}
    </HeroCard>
  );
}
