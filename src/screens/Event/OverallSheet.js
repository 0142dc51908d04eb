import {useTranslation} from 'react-i18next';
import {describeParts, getClassOptions} from '../../components/events/eventText';
import {getRideTitle} from '../../components/rides/rideText';
import {useSaveOverall} from '../../data/hooks/events/useEventMutations';
import {useNow} from '../../data/hooks/useClock';
import {findClassFieldSize, isPartForfeited, listClassParts} from '../../domain/events/events';
import {isNonFinish} from '../../domain/rides/races';
import {findNextRide} from '../../domain/rides/rideSchedule';
import {ResultSheet} from './ResultSheet';

/** While the class has parts to come, a position is a standing unless the rider says otherwise. */
export function OverallSheet({event, result, onClose}) {
  const {t} = useTranslation('events');
  const now = useNow();
  const saveOverall = useSaveOverall();

  const {raceClass} = result;
  const parts = listClassParts(event, raceClass);
  const hasRetired = isNonFinish(result.raceOutcome);
  const isRacing =
    Boolean(findNextRide(parts, now)) ||
    (hasRetired && parts.some(part => isPartForfeited(part, now)));
  const getHint = raceOutcome =>
    t(isRacing && isNonFinish(raceOutcome) ? 'overall.forfeitHint' : 'overall.hint');

  return (
    <ResultSheet
      overline={describeParts({format: event.format, parts}) || getRideTitle(event)}
      title={t('overall.title', getClassOptions(raceClass))}
      result={result}
      suggestions={{
        raceOutcome: isRacing ? null : 'finished',
        fieldSize: findClassFieldSize(event, raceClass),
      }}
      mutation={saveOverall}
      variables={{eventId: event.id, raceClass}}
      undecidedLabel={isRacing ? t('overall.stillRacing') : undefined}
      getHint={getHint}
      onClose={onClose}
    />
  );
}
