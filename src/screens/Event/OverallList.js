import Trophy from 'lucide-react-native/icons/trophy';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {CardList} from '../../components/Card';
import {describeLastYear, formatResult, getClassOptions} from '../../components/events/eventText';
import {ListRow} from '../../components/ListRow';
import {RowAction} from '../../components/rides/RowAction';
import {Text} from '../../components/Text';
import {useRaceHistory} from '../../data/hooks/events/useEventRecords';
import {createLastYearLookup} from '../../domain/events/raceHistory';
import {getRaceOutcome} from '../../domain/rides/races';
import {joinDetails} from '../../i18n/format';

/** One row per class. Before the event starts, only a class with a result last year has one. */
export function OverallList({event, raceDay: {phase, overalls}, onSelect}) {
  const {t} = useTranslation('events');
  const races = useRaceHistory();
  const findLastYearsRace = useMemo(() => createLastYearLookup(races), [races]);
  const hasStarted = ['ongoing', 'ended'].includes(phase);

  const rows = overalls.map((overall, index) => {
    const lastYearText = describeLastYear(overall, findLastYearsRace(overall));
    if (!hasStarted) {
      return lastYearText ? (
        <ListRow
          key={overall.id}
          accessible
          icon={Trophy}
          color="warning"
          title={lastYearText}
          subtitle={overall.raceClass}
        />
      ) : null;
    }
    const result = overall.raceOutcome ? overall : event.results[index];
    const isStanding = !overall.raceOutcome && result.position != null;
    return (
      <ListRow
        key={overall.id}
        icon={Trophy}
        color="warning"
        title={t('overall.title', getClassOptions(overall.raceClass))}
        subtitle={joinDetails(isStanding && t('overall.standing'), lastYearText)}
        trailing={
          getRaceOutcome(result) ? (
            <Text variant="rowTitle">{formatResult(result)}</Text>
          ) : (
            <RowAction label={t('overall.add')} />
          )
        }
        onPress={() => onSelect(overall)}
      />
    );
  });

  return rows.some(Boolean) ? <CardList>{rows}</CardList> : null;
}
