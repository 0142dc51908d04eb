import {useState} from 'react';
import {useSaveCheckIn} from '../../data/hooks/readiness/useSaveCheckIn';
import {useSnapshot} from '../../data/hooks/useRecords';
import {useRiderProfile, useUnits} from '../../data/hooks/useRiderProfile';
import {toLocalDate} from '../../domain/dates';
import {createCheckInDraft} from '../../domain/readiness/checkIns';
import {getCurrentSlot} from '../../domain/readiness/slots';
import {useEntitlementGate} from './useEntitlementGate';

/**
 * Returns `openCheckIn({date, slot})`, which defaults to the current slot, and the props of
 * CheckInSheet, or null while it is closed. An open sheet keeps its date and slot past midnight.
 */
export function useCheckInSheet() {
  const snapshot = useSnapshot();
  const profile = useRiderProfile();
  const units = useUnits();
  const requireEntitlement = useEntitlementGate();
  const {mutate, reset, isPending, error} = useSaveCheckIn();
  const [draft, setDraft] = useState(null);

  const openCheckIn = requireEntitlement(selection => {
    const now = new Date();
    const today = toLocalDate(now);
    const {date, slot} = selection ?? {date: today, slot: getCurrentSlot(profile, now)};
    reset();
    setDraft(draft ?? createCheckInDraft({snapshot, date, slot, today}));
  });
  const onClose = () => setDraft(null);
  const onSubmit = editedValues => mutate({draft, editedValues}, {onSuccess: onClose});

  return {openCheckIn, sheetProps: draft && {draft, units, isPending, error, onSubmit, onClose}};
}
