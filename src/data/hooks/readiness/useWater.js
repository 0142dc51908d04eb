import {v4 as createUuid} from 'uuid';
import {toLocalDate} from '../../../domain/dates';
import {
  calculateWaterTargetMl,
  findLatestDrink,
  getDayWater,
} from '../../../domain/readiness/water';
import {buildCreateChange, buildDeleteChange} from '../../../domain/records/recordChanges';
import {useRecordMutation} from '../useRecordMutation';
import {useRecords} from '../useRecords';
import {useRiderProfile} from '../useRiderProfile';

export function useDayWater(date) {
  const waterMl = useRecords(snapshot => getDayWater(snapshot, date)?.value ?? 0);
  const latestDrink = useRecords(snapshot => findLatestDrink(snapshot, date));
  return {waterMl, latestDrink, targetMl: calculateWaterTargetMl(useRiderProfile().weightKg)};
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
