import {useMemo} from 'react';
import {getLoadHistory} from '../../../domain/load/loadHistory';
import {getLoadSummary} from '../../../domain/load/loadSummary';
import {getBodyTrend, listBodyDays} from '../../../domain/readiness/bodyTrends';
import {useToday} from '../useClock';
import {useSnapshot} from '../useRecords';

/** Returns the fields of getLoadSummary, and of getLoadHistory for the last `dayCount` days. */
export function useTrainingLoad(dayCount) {
  const snapshot = useSnapshot();
  const today = useToday();
  return useMemo(
    () => ({...getLoadSummary({snapshot, today}), ...getLoadHistory({snapshot, today, dayCount})}),
    [snapshot, today, dayCount],
  );
}

/** Returns the fields of getBodyTrend, and the last `dayCount` `days` of `metric`. */
export function useBodyTrend(metric, dayCount) {
  const snapshot = useSnapshot();
  const today = useToday();
  return useMemo(
    () => ({
      ...getBodyTrend({snapshot, metric, today}),
      days: listBodyDays({snapshot, metric, today, dayCount}),
    }),
    [snapshot, metric, today, dayCount],
  );
}
