import {useMemo} from 'react';
import {getScoreHistory} from '../../../domain/readiness/scoreHistory';
import {isCheckInAnswered} from '../../../domain/readiness/scoreInputs';
import {getCurrentSlot, getSlotId} from '../../../domain/readiness/slots';
import {evaluateSlot} from '../../../domain/readiness/slotScores';
import {useClockValue, useToday} from '../useClock';
import {useEntitlement} from '../useEntitlement';
import {useSnapshot} from '../useRecords';
import {useRiderProfile} from '../useRiderProfile';

export function useCurrentSlot() {
  const profile = useRiderProfile();
  return useClockValue(timestampMs => getCurrentSlot(profile, timestampMs));
}

/**
 * Returns the evaluation of `date` and `slot` (see domain/readiness/slotScores.js) with
 * `isCheckedIn`. Its score is the stored one, except in the current slot of an entitled rider.
 */
export function useSlotEvaluation(date, slot) {
  const snapshot = useSnapshot();
  const today = useToday();
  const currentSlot = useCurrentSlot();
  const {isEntitled} = useEntitlement();
  const isLive = isEntitled && date === today && slot === currentSlot;

  return useMemo(() => {
    const id = getSlotId(date, slot);
    const {inputs, values, score: liveScore} = evaluateSlot({snapshot, date, slot, today});
    const score = isLive ? liveScore : (snapshot.getRecord('scores', id) ?? null);
    return {
      date,
      slot,
      inputs,
      values,
      score,
      isCheckedIn: isCheckInAnswered(snapshot.getRecord('checkIns', id)),
    };
  }, [snapshot, date, slot, today, isLive]);
}

export function useScoreHistory(slot) {
  const snapshot = useSnapshot();
  const today = useToday();
  return useMemo(() => getScoreHistory({snapshot, slot, today}), [snapshot, slot, today]);
}
