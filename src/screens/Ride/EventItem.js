import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {DatedRow} from '../../components/DatedRow';
import {formatShortResult, getPriorityName} from '../../components/events/eventText';
import {getRideTitle} from '../../components/rides/rideText';
import {RowAction} from '../../components/rides/RowAction';
import {Text} from '../../components/Text';
import {useNow, useToday} from '../../data/hooks/useClock';
import {getRaceDay} from '../../domain/events/raceDay';
import {getRideDate} from '../../domain/rides/rides';
import {joinDetails} from '../../i18n/format';
import {RideThumbnail} from './RideThumbnail';
import {RiskRow} from './RiskRow';

function renderResults({phase, overalls, overallToLog}, t) {
  if (phase !== 'ended') {
    return null;
  }
  if (overallToLog) {
    return <RowAction label={t('rides:list.noResult')} />;
  }
  const results = overalls.filter(overall => overall.raceOutcome).map(formatShortResult);
  return <Text variant="rowTitle">{results.join(', ')}</Text>;
}

/** A list row that represents all parts of `event`. */
export function EventItem({event, isPast}) {
  const {t} = useTranslation('events');
  const navigation = useNavigation();
  const today = useToday();
  const raceDay = getRaceDay(event, useNow());

  const isCancelled = raceDay.phase === 'cancelled';
  const subtitle = joinDetails(
    isCancelled && t('rides:list.cancelled'),
    raceDay.nextPart && getPriorityName(event.priority),
    event.format === 'motos' ? t('formats.motos') : t('dayCount', {count: raceDay.dayCount}),
    event.results
      .map(result => result.raceClass)
      .filter(Boolean)
      .join(', '),
  );

  const rowProps = {
    date: getRideDate(event),
    isToday: getRideDate(event) === today,
    color: isCancelled ? 'decorativeText' : 'ride',
    isOutlined: isCancelled,
    thumbnail: isPast ? <RideThumbnail rides={event.parts} /> : null,
    title: getRideTitle(event),
    subtitle,
    onPress: () => navigation.navigate('Event', {eventId: event.id}),
  };
  return raceDay.nextPart ? (
    <RiskRow {...rowProps} ride={raceDay.hottestPart ?? raceDay.nextPart} />
  ) : (
    <DatedRow {...rowProps} trailing={renderResults(raceDay, t)} />
  );
}
