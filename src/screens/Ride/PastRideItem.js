import {renderOutcome} from '../../components/events/renderOutcome';
import {describeMeasurements} from '../../components/rides/rideText';
import {useUnits} from '../../data/hooks/useRiderProfile';
import {DatedRideItem} from './DatedRideItem';

export function PastRideItem({ride}) {
  const subtitle = describeMeasurements(ride, useUnits());
  return <DatedRideItem ride={ride} subtitle={subtitle} trailing={renderOutcome(ride)} />;
}
