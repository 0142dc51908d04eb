import {v4 as createUuid} from 'uuid';
import {toLocalDate, toOffsetDateTime} from '../../domain/dates';
import {buildCreateChange} from '../../domain/recordChanges';
import {calculateWaterTargetMl, getDayWater} from '../../domain/water';
import {useRecordMutation} from './useRecordMutation';
import {useRecords} from './useRecords';
import {useRiderProfile} from './useRiderProfile';

export function useDayWater(date) {
  const waterMl = useRecords(snapshot => getDayWater(snapshot, date)?.value ?? 0);
  return {waterMl, targetMl: calculateWaterTargetMl(useRiderProfile().weightKg)};
}

/** A mutation that takes the drink's volume in ml. */
export function useLogDrink() {
  return useRecordMutation(volumeMl => {
    const now = new Date();
    const fields = {date: toLocalDate(now), volumeMl, loggedAt: toOffsetDateTime(now)};
    return [buildCreateChange('drinks', createUuid(), fields)];
  });
}
