import {useQuery} from '@tanstack/react-query';
import {useStore} from 'zustand';
import {PERSISTED_QUERY} from '../../account/openQueryCache';
import {QUERY_KEYS} from '../../account/queryKeys';
import {useAccount} from '../useAccount';

/** Returns the moves and cancellations of rides that the rider was going on, until dismissed. */
export function useRideNotices() {
  const {api, readReceipts} = useAccount();
  const receipts = useStore(readReceipts.state);
  const {data = []} = useQuery({
    ...PERSISTED_QUERY,
    queryKey: QUERY_KEYS.rideNotices,
    queryFn: ({signal}) => api.get('/ride-notices', {signal}),
  });
  return {
    notices: data.filter(notice => !receipts[notice.id]),
    dismissNotice: notice => readReceipts.addReceipt({noticeId: notice.id}),
  };
}
