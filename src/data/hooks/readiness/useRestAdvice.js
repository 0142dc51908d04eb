import {getRideDate} from '../../../domain/rides/rides';
import {hasRideEnded} from '../../../domain/rides/rideSchedule';
import {useNow, useToday} from '../useClock';
import {useAdvice} from './useAdvice';
import {useCurrentSlot, useSlotEvaluation} from './useScores';

/** Returns `{advice, slot}` if the level is 'rest' and `ride` is still to be ridden today, else null. */
export function useRestAdvice(ride) {
  const now = useNow();
  const today = useToday();
  const slot = useCurrentSlot();
  const advice = useAdvice(useSlotEvaluation(today, slot));
  const isPendingToday =
    ride?.status === 'planned' && getRideDate(ride) === today && !hasRideEnded(ride, now);
  return isPendingToday && advice.level === 'rest' ? {advice, slot} : null;
}
