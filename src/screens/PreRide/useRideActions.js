import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useToast} from '../../components/Toast';
import {useDeleteRide, useUpdateRide} from '../../data/hooks/rides/useRideMutations';
import {useRiderProfile, useUnits} from '../../data/hooks/useRiderProfile';
import {useShareText} from '../../data/hooks/useShareText';
import {useEntitlementGate} from '../hooks/useEntitlementGate';
import {formatPackList} from './timelineText';

/**
 * Returns the handlers for one ride, which lead a lapsed rider to the Paywall. `fuel` is the result of
 * useRideFuel; without a plan in it, `sharePackList` is null.
 */
export function useRideActions(ride, fuel) {
  const {t} = useTranslation('rides');
  const navigation = useNavigation();
  const toast = useToast();
  const requireEntitlement = useEntitlementGate();
  const updateRide = useUpdateRide();
  const deleteRide = useDeleteRide();
  const shareText = useShareText();
  const {packSizeMl} = useRiderProfile();
  const units = useUnits();

  const rideId = ride.id;
  const sharePackList = () =>
    shareText.mutate(formatPackList({ride, fuel, packSizeMl, units}), {onError: toast.showError});
  const createStatusHandler = (status, message) => {
    const update = {rideId, fields: {status}, isReopened: ride.status === 'completed'};
    return requireEntitlement(() => toast.offerUndo(updateRide.mutateAsync(update), message));
  };

  return {
    sharePackList: fuel.plan ? sharePackList : null,
    editRide: () => navigation.navigate('EditRide', {rideId}),
    repeatRide: () => navigation.navigate('EditRide', {repeatRideId: rideId}),
    logResult: () => navigation.navigate('LogResult', {rideId}),
    cancelRide: createStatusHandler('cancelled', t('menu.cancelled')),
    restoreRide: createStatusHandler('planned', t('menu.restored')),
    removeResult: createStatusHandler('planned', t('menu.resultRemoved')),
    deleteRide: requireEntitlement(() => {
      toast.offerUndo(deleteRide.mutateAsync(rideId), t('menu.deleted'));
      navigation.goBack();
    }),
  };
}
