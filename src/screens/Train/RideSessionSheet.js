import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ErrorBanner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {RideBlocks} from '../../components/season/RideBlocks';
import {
  formatRideSession,
  getRideSessionReason,
  getRideSessionTitle,
} from '../../components/season/seasonText';
import {Sheet} from '../../components/Sheet';
import {Column} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useToast} from '../../components/Toast';
import {usePlanSessionRide} from '../../data/hooks/season/useRideSession';
import {useEntitlement} from '../../data/hooks/useEntitlement';
import {getSessionRideId} from '../../domain/season/rideSessions';
import {formatDate} from '../../i18n/format';

export function RideSessionSheet({date, rideSession, onClose}) {
  const {t} = useTranslation('season');
  const navigation = useNavigation();
  const toast = useToast();
  const {isEntitled} = useEntitlement();
  const planRide = usePlanSessionRide();
  const name = getRideSessionTitle(rideSession);

  const openScreen = (...route) => {
    onClose();
    navigation.navigate(...route);
  };
  const handleSuccess = undo => {
    openScreen('PreRide', {rideId: getSessionRideId(date)});
    toast.showUndo(t('ride.planned'), undo);
  };
  const handlePlan = () =>
    isEntitled
      ? planRide.mutate({date, rideSession, name}, {onSuccess: handleSuccess})
      : openScreen('Paywall');

  return (
    <Sheet
      overline={formatDate(date, 'full')}
      title={name}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={planRide.error} />
          <Button label={t('ride.plan')} isLoading={planRide.isPending} onPress={handlePlan} />
        </>
      }>
      <Column gap="xs">
        <Text variant="label">{formatRideSession(rideSession)}</Text>
        <Text color="secondaryText">{getRideSessionReason(rideSession)}</Text>
      </Column>
      <RideBlocks blocks={rideSession.blocks} />
    </Sheet>
  );
}
