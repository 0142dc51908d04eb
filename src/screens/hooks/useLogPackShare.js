import {useTranslation} from 'react-i18next';
import {getPackEntryName} from '../../components/fuel/fuelText';
import {useToast} from '../../components/Toast';
import {useLogPacks} from '../../data/hooks/rides/useRideMutations';
import {calculateShareIntake} from '../../domain/fuel/packLog';
import {useEntitlementGate} from './useEntitlementGate';

/** Returns a handler that logs a key of PACK_SHARES for each `{ride, pack}` of `ridePacks`. */
export function useLogPackShare(ridePacks) {
  const {t} = useTranslation('fuel');
  const toast = useToast();
  const logPacks = useLogPacks();
  const requireEntitlement = useEntitlementGate();

  return requireEntitlement(share => {
    const packLogs = ridePacks.map(({ride, pack}) => ({
      ride,
      pack,
      intake: calculateShareIntake(pack, share),
      entryName: getPackEntryName(ride),
    }));
    logPacks.mutate(packLogs, {
      onSuccess: undo => toast.showUndo(t('intake.logged', {context: share}), undo),
      onError: toast.showError,
    });
  });
}
