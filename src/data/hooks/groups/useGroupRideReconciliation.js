import {matchQuery, useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {buildGroupRideChanges} from '../../../domain/groups/rideCopies';
import {QUERY_KEYS} from '../../account/queryKeys';
import {useAccount} from '../useAccount';
import {useEntitlement} from '../useEntitlement';
import {useSaveRecords} from '../useSaveRecords';
import {useGroups} from './useGroups';

/** Calls `listener(data)` for each response, and not for restored or locally updated data. */
function subscribeToResponses(queryClient, queryKey, listener) {
  return queryClient.getQueryCache().subscribe(({query, action}) => {
    if (action?.type === 'success' && !action.manual && matchQuery({queryKey}, query)) {
      listener(action.data);
    }
  });
}

/** Reconciles the rider's copies of group rides with each response that lists the groups' rides. */
export function useGroupRideReconciliation() {
  const {api, queryClient, records, sync, userId} = useAccount();
  const {isEntitled} = useEntitlement();
  const saveRecords = useSaveRecords();
  useGroups();
  useQuery({
    queryKey: QUERY_KEYS.groupSchedules,
    queryFn: ({signal}) => api.get('/group-schedules', {signal}),
    enabled: !isEntitled,
  });

  useEffect(() => {
    let latestGroups;
    const buildChanges = snapshot =>
      latestGroups
        ? buildGroupRideChanges({
            snapshot,
            groups: latestGroups,
            userId,
            isEntitled,
            now: new Date(),
          })
        : [];

    const hasChanges = () => buildChanges(records.state.getState().snapshot).length > 0;

    async function reconcileCopies() {
      await records.waitUntilFullyLoaded();
      if (hasChanges()) {
        // The server discards an automatic change to a record that another phone has changed.
        await sync.requestSync();
      }
      if (hasChanges()) {
        await saveRecords(buildChanges);
      }
    }

    const queryKey = isEntitled ? QUERY_KEYS.groups : QUERY_KEYS.groupSchedules;
    const unsubscribe = subscribeToResponses(queryClient, queryKey, groups => {
      latestGroups = groups;
      // The next response repeats a failed save.
      reconcileCopies().catch(console.error);
    });
    return () => {
      latestGroups = undefined;
      unsubscribe();
    };
  }, [queryClient, records, sync, saveRecords, userId, isEntitled]);
}
