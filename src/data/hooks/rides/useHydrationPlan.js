import {evaluateHeartRate, findHeartRateRide} from '../../../domain/connections/heartRateIntensity';
import {getLatestRecoveryScore} from '../../../domain/readiness/slotScores';
import {calculateHydrationPlan} from '../../../domain/rides/hydration';
import {hasRideConditions} from '../../../domain/rides/rides';
import {useToday} from '../useClock';
import {useEntitlement} from '../useEntitlement';
import {useRecords} from '../useRecords';
import {useRiderProfile} from '../useRiderProfile';

/**
 * Returns `{plan, heartRate, isLocked}`. `plan` holds the inputs and results of
 * calculateHydrationPlan. It is null when `ride` has no temperature or humidity, and for a lapsed
 * rider (`isLocked`). A recent `heartRate` sets its intensity unless the rider switched that off.
 */
export function useHydrationPlan(ride) {
  const {age, sweatRateLph} = useRiderProfile();
  const {isEntitled} = useEntitlement();
  const today = useToday();
  const lastRecoveryScore = useRecords(snapshot => getLatestRecoveryScore({snapshot, today}));
  const sourceRide = useRecords(snapshot => findHeartRateRide({snapshot, type: ride.type, today}));

  if (!isEntitled || !hasRideConditions(ride)) {
    return {plan: null, isLocked: !isEntitled};
  }
  const heartRate = sourceRide && evaluateHeartRate(sourceRide, age);
  const intensity = heartRate && !ride.isManualIntensity ? heartRate.intensity : ride.intensity;
  const {plannedMin, tempC, humidityPct} = ride;
  const inputs = {sweatRateLph, plannedMin, intensity, tempC, humidityPct, lastRecoveryScore};
  return {plan: {...inputs, ...calculateHydrationPlan(inputs)}, heartRate, isLocked: false};
}
