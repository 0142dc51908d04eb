import {useMemo} from 'react';
import {calculatePackList} from '../../../domain/fuel/packList';
import {getLoggedIntake, summarizePack} from '../../../domain/fuel/packLog';
import {listTimelineSteps} from '../../../domain/fuel/timeline';
import {getRideDate} from '../../../domain/rides/rides';
import {useHydrationPlan} from '../rides/useHydrationPlan';
import {useRecords} from '../useRecords';
import {useDayFuel} from './useDayFuel';
import {useProducts} from './useProducts';

/**
 * Adds to the result of useHydrationPlan: `packList` (calculatePackList), `steps` (listTimelineSteps)
 * and `pack` (summarizePack). They are null without a plan, except for a `pack` that was logged.
 */
export function useRideFuel(ride) {
  const {plan, heartRate, isLocked} = useHydrationPlan(ride);
  const products = useProducts();
  const dayFuel = useDayFuel(getRideDate(ride), ride.id);
  const {serviceStopsMin} = ride;
  const packList = useMemo(
    () => plan && calculatePackList({plan, serviceStopsMin, products}),
    [plan, serviceStopsMin, products],
  );
  return {
    plan,
    heartRate,
    isLocked,
    packList,
    steps: plan && listTimelineSteps({ride, legs: packList.legs, dayFuel}),
    pack: ride.pack ?? (plan && summarizePack(plan, packList)),
  };
}

/** See getLoggedIntake. */
export function useLoggedIntake(ride) {
  return useRecords(snapshot => getLoggedIntake(snapshot, ride));
}
