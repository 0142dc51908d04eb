import {QueryClientProvider, useQuery} from '@tanstack/react-query';
import {useContext, useEffect, useMemo} from 'react';
import {MINUTE_MS} from '../../domain/dates';
import {AccountContext, EntitlementContext, ServicesContext} from './contexts';
import {fetchEntitlement} from './fetchEntitlement';
import {PERSISTED_QUERY} from './openQueryCache';
import {QUERY_KEYS} from './queryKeys';

const ENTITLEMENT_REFRESH_INTERVAL_MS = 15 * MINUTE_MS;

export function AccountProvider({account, children}) {
  const {billing, connectivity, lifecycle} = useContext(ServicesContext);
  const {api, sync, queryClient} = account;

  const {data, error, refetch} = useQuery(
    {
      ...PERSISTED_QUERY,
      queryKey: QUERY_KEYS.entitlement,
      queryFn: () => fetchEntitlement({api, billing}),
      refetchInterval: ENTITLEMENT_REFRESH_INTERVAL_MS,
    },
    queryClient,
  );
  const entitlementState = useMemo(
    () => ({entitlement: data, error, refetch}),
    [data, error, refetch],
  );

  useEffect(() => {
    sync.requestSync();
  }, [sync]);
  useEffect(() => connectivity.subscribe(sync.requestSync), [connectivity, sync]);
  useEffect(() => lifecycle.subscribeToForeground(sync.requestSync), [lifecycle, sync]);

  return (
    <AccountContext value={account}>
      <QueryClientProvider client={queryClient}>
        <EntitlementContext value={entitlementState}>{children}</EntitlementContext>
      </QueryClientProvider>
    </AccountContext>
  );
}
