import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {RideBlocks} from '../../components/season/RideBlocks';
import {formatRideSession, getRideSessionTitle} from '../../components/season/seasonText';
import {Column} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useToast} from '../../components/Toast';
import {useUpdateRide} from '../../data/hooks/rides/useRideMutations';
import {useRideSession} from '../../data/hooks/season/useRideSession';
import {useNow} from '../../data/hooks/useClock';
import {getRideDate} from '../../domain/rides/rides';
import {doesRideMatchSession, isSessionRelevant} from '../../domain/season/rideSessions';
import {useEntitlementGate} from '../hooks/useEntitlementGate';

/** The plan's session for the day of a training ride. It changes the ride only on a tap. */
export function RideSessionCard({ride}) {
  const {t} = useTranslation('season');
  const toast = useToast();
  const now = useNow();
  const requireEntitlement = useEntitlementGate();
  const rideSession = useRideSession(getRideDate(ride));
  const updateRide = useUpdateRide();
  if (!rideSession || !isSessionRelevant({ride, rideSession, now})) {
    return null;
  }
  const fields = {plannedMin: rideSession.durationMin, intensity: rideSession.intensity};
  const applySession = () =>
    toast.offerUndo(updateRide.mutateAsync({rideId: ride.id, fields}), t('ride.applied'));

  return (
    <Card>
      <Column>
        <Text variant="overline" color="secondaryText">
          {t('ride.fromPlan')}
        </Text>
        <Text variant="rowTitle">{getRideSessionTitle(rideSession)}</Text>
        <Text variant="caption" color="secondaryText">
          {formatRideSession(rideSession)}
        </Text>
      </Column>
      <RideBlocks blocks={rideSession.blocks} />
      {doesRideMatchSession(ride, rideSession) ? null : (
        <Button
          variant="secondary"
          label={t('ride.apply')}
          onPress={requireEntitlement(applySession)}
        />
      )}
    </Card>
  );
}
