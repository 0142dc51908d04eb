import Trophy from 'lucide-react-native/icons/trophy';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {CardList} from '../../components/Card';
import {describeLastYear, formatResult, getClassOptions} from '../../components/events/eventText';
import {ListRow} from '../../components/ListRow';
import {formatPosition} from '../../components/rides/rideText';
import {RowAction} from '../../components/rides/RowAction';
import {Text} from '../../components/Text';
import {useRaceHistory} from '../../data/hooks/events/useEventRecords';
import {createLastYearLookup} from '../../domain/events/raceHistory';
import {joinDetails} from '../../i18n/format';

/** One row per class. Before the event starts, only a class with a result last year has one. */
export function OverallList({raceDay: {phase, overalls}, onSelect}) {
  const races = useRaceHistory();
  const findLastYearsRace = useMemo(() => createLastYearLookup(races), [races]);
  const hasStarted = ['ongoing', 'ended'].includes(phase);

  const rows = overalls.map(overall => {
    const lastYearText = describeLastYear(overall, findLastYearsRace(overall));
    const rowProps = {icon: Trophy, color: 'warning'};
    if (hasStarted) {
      return (
        <OverallRow
          key={overall.id}
          {...rowProps}
          overall={overall}
          lastYearText={lastYearText}
          onPress={() => onSelect(overall)}
        />
      );
    }
    return lastYearText ? (
      <ListRow
        key={overall.id}
        {...rowProps}
        accessible
        title={lastYearText}
        subtitle={overall.raceClass}
      />
    ) : null;
  });

  return rows.some(Boolean) ? <CardList>{rows}</CardList> : null;
}

function OverallRow({overall, lastYearText, ...rowProps}) {
  const {t} = useTranslation('events');
  const {raceClass, raceOutcome, standing} = overall;
  return (
    <ListRow
      {...rowProps}
      title={t('overall.title', getClassOptions(raceClass))}
      subtitle={joinDetails(
        standing && t('overall.standing', {position: formatPosition(standing)}),
        lastYearText,
      )}
      trailing={
        raceOutcome ? (
          <Text variant="rowTitle">{formatResult(overall)}</Text>
        ) : (
          <RowAction label={t(standing ? 'overall.update' : 'overall.add')} />
        )
      }
    />
  );
}
