import {useMutation, useQuery} from '@tanstack/react-query';
import {CodedError} from '../../../domain/CodedError';
import {QUERY_KEYS} from '../../account/queryKeys';
import {useAccount} from '../useAccount';
import {useServices} from '../useServices';

export function useOffers() {
  const {billing} = useServices();
  return useQuery({queryKey: QUERY_KEYS.offers, queryFn: () => billing.getOffers()});
}

/** Runs a store transaction, then lets the server decide the entitlement from its result. */
function useStoreTransaction(runTransaction) {
  const {api, queryClient} = useAccount();
  return useMutation({
    async mutationFn(variables) {
      const entitlement = await api.put('/entitlement', {body: await runTransaction(variables)});
      await queryClient.cancelQueries({queryKey: QUERY_KEYS.entitlement});
      queryClient.setQueryData(QUERY_KEYS.entitlement, entitlement);
    },
  });
}

/** A mutation that takes the `planId` of an offer. */
export function usePurchase() {
  const {billing} = useServices();
  return useStoreTransaction(planId => billing.purchase(planId));
}

export function useRestorePurchase() {
  const {billing} = useServices();
  return useStoreTransaction(async () => {
    const entitlement = await billing.restore();
    if (entitlement.state !== 'active') {
      throw new CodedError({
        code: 'nothing_to_restore',
        message: 'The store has no active subscription',
      });
    }
    return entitlement;
  });
}
