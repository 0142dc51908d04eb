import {calculateHydrationPlan} from '../../domain/hydration';
import {hasRideConditions} from '../../domain/rides';
import {getLatestRecoveryScore} from '../../domain/slotScores';
import {useToday} from './useClock';
import {useEntitlement} from './useEntitlement';
import {useRecords} from './useRecords';
import {useRiderProfile} from './useRiderProfile';

/**
 * Returns `{plan, isLocked}`. `plan` holds the inputs and results of calculateHydrationPlan. It is
 * null when `ride` has no temperature or humidity, and for a lapsed rider (`isLocked`).
 */
export function useHydrationPlan(ride) {
  const {sweatRateLph} = useRiderProfile();
  const {isEntitled} = useEntitlement();
  const today = useToday();
  const lastRecoveryScore = useRecords(snapshot => getLatestRecoveryScore({snapshot, today}));

  if (!isEntitled || !hasRideConditions(ride)) {
    return {plan: null, isLocked: !isEntitled};
  }
  const {plannedMin, intensity, tempC, humidityPct} = ride;
  const inputs = {sweatRateLph, plannedMin, intensity, tempC, humidityPct, lastRecoveryScore};
  return {plan: {...inputs, ...calculateHydrationPlan(inputs)}, isLocked: false};
}
