import {dehydrate, QueryClient} from '@tanstack/react-query';
import {openQueryCache} from './openQueryCache';
import {QUERY_KEYS} from './queryKeys';

const DATA = {state: 'active'};

/** Returns the state in which release 0.10.0 restores a query that `storedVersion` persisted. */
async function restoreQuery(queryKey, storedVersion) {
  const previousClient = new QueryClient();
  previousClient.setQueryData(queryKey, DATA);
  const cache = {buster: storedVersion, timestamp: 1, clientState: dehydrate(previousClient)};
  const {queryClient} = await openQueryCache(
    {getItem: async () => JSON.stringify(cache)},
    '0.10.0',
  );
  return queryClient.getQueryState(queryKey);
}

test.each(['', '0.9.0', '1.0.0'])(
  'the entitlement stamped "%s" is kept, as stale',
  async version => {
    const state = await restoreQuery(QUERY_KEYS.entitlement, version);

    expect(state).toMatchObject({data: DATA, isInvalidated: true});
  },
);

test('an upgrade discards data from before the oldest readable release', async () => {
  expect(await restoreQuery(QUERY_KEYS.groups, '0.0.9')).toBeUndefined();
});

test('an upgrade keeps a receipt that only the phone has', async () => {
  expect(await restoreQuery(QUERY_KEYS.pendingReceipt, '0.9.0')).toMatchObject({data: DATA});
});

test('a restart of the same release leaves a query as it was', async () => {
  expect(await restoreQuery(QUERY_KEYS.groups, '0.10.0')).toMatchObject({
    data: DATA,
    isInvalidated: false,
  });
});
