import {useMemo} from 'react';
import {getAdvice} from '../../../domain/readiness/advice';
import {useNow} from '../useClock';
import {useEntitlement} from '../useEntitlement';
import {useSnapshot} from '../useRecords';

const NO_ADVICE = {level: null, headline: null};

/** Returns getAdvice for the current slot's `evaluation`. A lapsed rider needs a stored score. */
export function useAdvice(evaluation) {
  const snapshot = useSnapshot();
  const now = useNow();
  const {isEntitled} = useEntitlement();
  return useMemo(
    () => (isEntitled || evaluation.score ? getAdvice({snapshot, evaluation, now}) : NO_ADVICE),
    [snapshot, evaluation, now, isEntitled],
  );
}
