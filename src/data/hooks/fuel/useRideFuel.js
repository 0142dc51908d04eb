import {useMemo} from 'react';
import {listPartPacks} from '../../../domain/events/eventPacks';
import {calculatePackList} from '../../../domain/fuel/packList';
import {getLoggedIntake, summarizePack} from '../../../domain/fuel/packLog';
import {listTimelineSteps} from '../../../domain/fuel/timeline';
import {getRideDate} from '../../../domain/rides/rides';
import {useHydrationPlan} from '../rides/useHydrationPlan';
import {useToday} from '../useClock';
import {useRecords, useSnapshot} from '../useRecords';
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
    pack: ride.pack ?? (plan && summarizePack({ride, plan, packList, pits: dayFuel.pits})),
  };
}

/** See getLoggedIntake. */
export function useLoggedIntake(ride) {
  return useRecords(snapshot => getLoggedIntake(snapshot, ride));
}

/** See listPartPacks. */
export function usePartPacks(event) {
  const snapshot = useSnapshot();
  const today = useToday();
  return useMemo(() => listPartPacks({snapshot, event, today}), [snapshot, event, today]);
}
