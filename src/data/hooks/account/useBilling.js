import {useMutation, useQuery} from '@tanstack/react-query';
import {CodedError} from '../../../domain/CodedError';
import {QUERY_KEYS} from '../../account/queryKeys';
import {useAccount} from '../useAccount';
import {useEntitlement} from '../useEntitlement';
import {usePersistedState} from '../usePersistedState';
import {useServices} from '../useServices';

const RECEIPT_REFUSAL_CODES = ['receipt_invalid', 'restore_required'];

export function useOffers() {
  const {billing} = useServices();
  return useQuery({queryKey: QUERY_KEYS.offers, queryFn: () => billing.getOffers()});
}

/** Returns `[isClosed, setIsClosed]` for the offer that follows Onboarding. */
export function useIsTrialOfferClosed() {
  return usePersistedState(QUERY_KEYS.isTrialOfferClosed);
}

/** Returns a function that has the server decide the entitlement from a store transaction. */
function useReportTransaction() {
  const {api, queryClient} = useAccount();
  return async body => {
    const entitlement = await api.put('/entitlement', {body});
    await queryClient.cancelQueries({queryKey: QUERY_KEYS.entitlement});
    queryClient.setQueryData(QUERY_KEYS.entitlement, entitlement);
  };
}

/**
 * A mutation that takes the `planId` of an offer. `hasPendingReceipt` means that the store has
 * charged the rider and the server has not answered. The mutation then only resends that receipt.
 */
export function usePurchase() {
  const {billing} = useServices();
  const {entitlement} = useEntitlement();
  const reportTransaction = useReportTransaction();
  const [pendingReceipt, setPendingReceipt] = usePersistedState(QUERY_KEYS.pendingReceipt);
  // fetchEntitlement also reports the store's receipt, which changes the server's `expiresAt`.
  const hasPendingReceipt =
    pendingReceipt !== null && pendingReceipt.previousExpiresAt === entitlement.expiresAt;

  const mutation = useMutation({
    async mutationFn(planId) {
      const transaction = hasPendingReceipt
        ? pendingReceipt.transaction
        : await billing.purchase(planId);
      if (transaction.receipt) {
        setPendingReceipt({transaction, previousExpiresAt: entitlement.expiresAt});
      }
      await reportTransaction(transaction);
    },
    onSettled(_data, error) {
      if (!error || RECEIPT_REFUSAL_CODES.includes(error.code)) {
        setPendingReceipt(null);
      }
    },
  });
  return {...mutation, hasPendingReceipt};
}

/** Only this mutation moves the subscription of a deleted account to the signed-in one. */
export function useRestorePurchase() {
  const {billing} = useServices();
  const reportTransaction = useReportTransaction();
  return useMutation({
    async mutationFn() {
      const transaction = await billing.restore();
      if (transaction.state !== 'active') {
        throw new CodedError({
          code: 'nothing_to_restore',
          message: `transaction.state is ${transaction.state}, not active`,
        });
      }
      await reportTransaction({...transaction, isRestore: true});
    },
  });
}
