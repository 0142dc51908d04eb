import {useQuery} from '@tanstack/react-query';
import {QUERY_KEYS} from '../../account/queryKeys';
import {useAccount} from '../useAccount';

// Scrolling through years of rides must not keep every track in memory.
const TRACK_GC_TIME_MS = 30_000;

export async function readTracks(records, recordings) {
  const snapshot = await records.readRecords(
    recordings.map(({id}) => ({collection: 'tracks', id})),
  );
  return recordings.map(({id}) => snapshot.getRecord('tracks', id)).filter(Boolean);
}

/** A query that reads the tracks of `recordings` from the phone's storage. */
export function useTracks(recordings) {
  const {records} = useAccount();
  return useQuery({
    queryKey: QUERY_KEYS.tracks(recordings),
    queryFn: () => readTracks(records, recordings),
    enabled: recordings.length > 0,
    gcTime: TRACK_GC_TIME_MS,
    refetchOnReconnect: false,
    refetchOnWindowFocus: false,
  });
}
