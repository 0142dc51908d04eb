import {t} from 'i18next';
import {isPartUnlogged} from '../../domain/events/events';
import {hasPosition, isNonFinish} from '../../domain/rides/races';
import {isRace, isRideCounted} from '../../domain/rides/rides';
import {RowAction} from '../rides/RowAction';
import {StatusChip} from '../StatusChip';
import {Text} from '../Text';
import {formatShortResult} from './eventText';

/** Returns the `trailing` of the row of a ride that is over, or null for the default chevron. */
export function renderOutcome(ride) {
  // An import completes a race without its outcome.
  if (ride.status === 'planned' || (isRace(ride) && isPartUnlogged(ride))) {
    return isRideCounted(ride) ? <RowAction label={t('rides:list.noResult')} /> : null;
  }
  if (hasPosition(ride)) {
    return <Text variant="rowTitle">{formatShortResult(ride)}</Text>;
  }
  const isUnfinished = isRace(ride) && isNonFinish(ride.raceOutcome);
  return isUnfinished ? <StatusChip label={formatShortResult(ride)} /> : null;
}
