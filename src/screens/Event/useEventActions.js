import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import {getRideTitle} from '../../components/rides/rideText';
import {useToast} from '../../components/Toast';
import {
  useAddEventPart,
  useDeleteEvent,
  useSetEventStatus,
} from '../../data/hooks/events/useEventMutations';
import {useSavePartResult} from '../../data/hooks/rides/useRideMutations';
import {useEntitlementGate} from '../hooks/useEntitlementGate';

/** Returns the handlers for one event. Each leads a lapsed rider to the Paywall. */
export function useEventActions(eventId) {
  const {t} = useTranslation('events');
  const navigation = useNavigation();
  const toast = useToast();
  const requireEntitlement = useEntitlementGate();
  const addPart = useAddEventPart();
  const setStatus = useSetEventStatus();
  const deleteEvent = useDeleteEvent();
  const savePartResult = useSavePartResult();

  const saveWithUndo = requireEntitlement((mutation, variables, message) =>
    toast.offerUndo(mutation.mutateAsync(variables), message),
  );

  return {
    editEvent: () => navigation.navigate('EditRide', {eventId}),
    repeatEvent: () => navigation.navigate('EditRide', {repeatEventId: eventId}),
    addPart: raceClass =>
      saveWithUndo(addPart, {eventId, raceClass, idPrefix: createUuid()}, t('menu.partAdded')),
    markPartDone: part =>
      saveWithUndo(
        savePartResult,
        {rideId: part.id, fields: {raceOutcome: 'finished'}},
        t('parts.markedDone', {part: getRideTitle(part)}),
      ),
    cancelEvent: () => saveWithUndo(setStatus, {eventId, status: 'cancelled'}, t('menu.cancelled')),
    restoreEvent: () => saveWithUndo(setStatus, {eventId, status: 'planned'}, t('menu.restored')),
    deleteEvent: requireEntitlement(() => {
      saveWithUndo(deleteEvent, {eventId}, t('menu.deleted'));
      navigation.goBack();
    }),
  };
}
