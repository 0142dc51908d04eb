import {useMemo} from 'react';
import {findRecentHeartRate} from '../../../domain/connections/heartRateIntensity';
import {calculateRidePlan} from '../../../domain/fuel/ridePlan';
import {getLatestRecoveryScore} from '../../../domain/readiness/slotScores';
import {useToday} from '../useClock';
import {useEntitlement} from '../useEntitlement';
import {useRecords} from '../useRecords';
import {useRiderProfile} from '../useRiderProfile';

/**
 * Returns `{plan, heartRate, isLocked}`; see calculateRidePlan and findRecentHeartRate. `plan` is
 * also null for a lapsed rider (`isLocked`).
 */
export function useHydrationPlan(ride) {
  const profile = useRiderProfile();
  const {isEntitled} = useEntitlement();
  const today = useToday();
  const lastRecoveryScore = useRecords(snapshot => getLatestRecoveryScore({snapshot, today}));
  const heartRate = useRecords(snapshot =>
    findRecentHeartRate({snapshot, ride, age: profile.age, today}),
  );
  const plan = useMemo(
    () => (isEntitled ? calculateRidePlan({ride, profile, heartRate, lastRecoveryScore}) : null),
    [isEntitled, ride, profile, heartRate, lastRecoveryScore],
  );
  return {plan, heartRate, isLocked: !isEntitled};
}
