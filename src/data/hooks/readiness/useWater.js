import {v4 as createUuid} from 'uuid';
import {toLocalDate} from '../../../domain/dates';
import {sumPlannedIntake} from '../../../domain/fuel/dayFuel';
import {
  calculateWaterTargetMl,
  findLatestDrink,
  getDayWater,
  isDrinkSuperseded,
} from '../../../domain/readiness/water';
import {buildCreateChange, buildDeleteChange} from '../../../domain/records/recordChanges';
import {useRecordMutation} from '../useRecordMutation';
import {useRecords} from '../useRecords';
import {useRiderProfile} from '../useRiderProfile';

/** `goalMl` includes `rideFluidMl`, the planned fluid of that day's rides and pits. */
export function useDayWater(date) {
  const {weightKg} = useRiderProfile();
  return useRecords(snapshot => {
    const rideFluidMl = sumPlannedIntake({snapshot, date, today: date}).fluidMl;
    const latestDrink = findLatestDrink(snapshot, date);
    return {
      waterMl: getDayWater(snapshot, date)?.value ?? 0,
      goalMl: calculateWaterTargetMl(weightKg) + rideFluidMl,
      rideFluidMl,
      latestDrink,
      isLatestDrinkSuperseded: Boolean(latestDrink) && isDrinkSuperseded(snapshot, latestDrink),
    };
  });
}

/** A mutation that takes the drink's volume in ml. */
export function useLogDrink() {
  return useRecordMutation(volumeMl => {
    const now = new Date();
    const fields = {date: toLocalDate(now), volumeMl, loggedAt: now.toISOString()};
    return [buildCreateChange('drinks', createUuid(), fields)];
  });
}

export function useDeleteDrink() {
  return useRecordMutation(drinkId => [buildDeleteChange('drinks', drinkId)]);
}
