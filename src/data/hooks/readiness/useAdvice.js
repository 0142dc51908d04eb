import {useMemo} from 'react';
import {getAdvice} from '../../../domain/readiness/advice';
import {findSeasonWeek} from '../../../domain/season/seasonWeeks';
import {useNow} from '../useClock';
import {useEntitlement} from '../useEntitlement';
import {useIsHistoryLoaded, useSnapshot} from '../useRecords';

const NO_ADVICE = {level: null, headline: null};

/** Returns getAdvice for the current slot's `evaluation`. A lapsed rider needs a stored score. */
export function useAdvice(evaluation) {
  const snapshot = useSnapshot();
  const now = useNow();
  const {isEntitled} = useEntitlement();
  const isHistoryLoaded = useIsHistoryLoaded();
  return useMemo(() => {
    if (!isEntitled && !evaluation.score) {
      return NO_ADVICE;
    }
    // The season counts from the first plan. Until that is loaded, today's session is the fallback.
    const isDeload = isHistoryLoaded
      ? findSeasonWeek(snapshot, evaluation.date).isDeload
      : snapshot.getRecord('sessions', evaluation.date)?.isDeload;
    return getAdvice({snapshot, evaluation, now, isDeload});
  }, [snapshot, evaluation, now, isEntitled, isHistoryLoaded]);
}
