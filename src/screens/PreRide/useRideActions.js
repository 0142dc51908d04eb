import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useToast} from '../../components/Toast';
import {useDeleteRide, useUpdateRide} from '../../data/hooks/rides/useRideMutations';
import {createClearedResult} from '../../domain/rides/rideDrafts';
import {useEntitlementGate} from '../hooks/useEntitlementGate';

/** Returns the handlers for one ride. Each leads a lapsed rider to the Paywall. */
export function useRideActions(rideId) {
  const {t} = useTranslation('rides');
  const navigation = useNavigation();
  const toast = useToast();
  const requireEntitlement = useEntitlementGate();
  const updateRide = useUpdateRide();
  const deleteRide = useDeleteRide();

  const offerUndo = (savePromise, message) =>
    savePromise.then(undo => toast.showUndo(message, undo), toast.showError);
  const createUpdateHandler = (fields, message) =>
    requireEntitlement(() => offerUndo(updateRide.mutateAsync({rideId, fields}), message));

  return {
    editRide: () => navigation.navigate('EditRide', {rideId}),
    repeatRide: () => navigation.navigate('EditRide', {repeatRideId: rideId}),
    logResult: () => navigation.navigate('LogResult', {rideId}),
    cancelRide: createUpdateHandler({status: 'cancelled'}, t('menu.cancelled')),
    restoreRide: createUpdateHandler({status: 'planned'}, t('menu.restored')),
    removeResult: createUpdateHandler(createClearedResult(), t('menu.resultRemoved')),
    deleteRide: requireEntitlement(() => {
      offerUndo(deleteRide.mutateAsync(rideId), t('menu.deleted'));
      navigation.goBack();
    }),
  };
}
