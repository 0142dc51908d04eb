import {useQuery} from '@tanstack/react-query';
import {QUERY_KEYS} from '../account/queryKeys';
import {loadCrashReport} from '../crashReport';

/** Returns the last crash on this phone as `{occurredAt, text}`, if there was one. */
export function useCrashReport() {
  return useQuery({queryKey: QUERY_KEYS.crashReport, queryFn: loadCrashReport}).data;
}
