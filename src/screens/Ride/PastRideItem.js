import {useTranslation} from 'react-i18next';
import {formatElapsedTime, formatPosition} from '../../components/rides/rideText';
import {StatusChip} from '../../components/StatusChip';
import {Text} from '../../components/Text';
import {useUnits} from '../../data/hooks/useRiderProfile';
import {getRaceOutcome, isRanked} from '../../domain/rides/races';
import {getRideResult, isRideCounted} from '../../domain/rides/rides';
import {formatQuantity, joinDetails} from '../../i18n/format';
import {DatedRideItem} from './DatedRideItem';
import {RowAction} from './RowAction';

function renderOutcome(ride, t) {
  // An import completes a race without its outcome.
  if (ride.status === 'planned' || (ride.type === 'race' && !getRaceOutcome(ride))) {
    return isRideCounted(ride) ? <RowAction label={t('list.noResult')} /> : null;
  }
  if (isRanked(ride)) {
    return <Text variant="rowTitle">{formatPosition(ride.position)}</Text>;
  }
  const isUnfinished = ride.type === 'race' && ['dnf', 'dns'].includes(ride.raceOutcome);
  return isUnfinished ? <StatusChip label={t(`outcomes.${ride.raceOutcome}`)} /> : null;
}

export function PastRideItem({ride}) {
  const {t} = useTranslation('rides');
  const units = useUnits();
  const {distanceKm, elevationM, durationMin} = getRideResult(ride);
  const subtitle = joinDetails(
    distanceKm != null && formatQuantity(distanceKm, units.distance),
    elevationM != null && formatQuantity(elevationM, units.elevation),
    durationMin != null && formatElapsedTime(durationMin),
  );
  return <DatedRideItem ride={ride} subtitle={subtitle} trailing={renderOutcome(ride, t)} />;
}
