import {useMemo} from 'react';
import {getSeasonOverview, getWeekOverview} from '../../../domain/season/overviews';
import {useToday} from '../useClock';
import {useSnapshot} from '../useRecords';

export function useWeekOverview() {
  const snapshot = useSnapshot();
  const today = useToday();
  return useMemo(() => getWeekOverview(snapshot, today), [snapshot, today]);
}

export function useSeasonOverview() {
  const snapshot = useSnapshot();
  const today = useToday();
  return useMemo(() => getSeasonOverview(snapshot, today), [snapshot, today]);
}
