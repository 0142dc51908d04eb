import {toLocalDate} from '../../../domain/dates';
import {
  buildInjuryEndChanges,
  buildInjuryStartChanges,
  INJURY_AREAS,
  listInjuredAreas,
  listOpenInjuries,
} from '../../../domain/season/injuries';
import {useToday} from '../useClock';
import {useRecordMutation} from '../useRecordMutation';
import {useRecords} from '../useRecords';

export function useInjuredAreas() {
  const today = useToday();
  return useRecords(snapshot => listInjuredAreas(snapshot, today));
}

/** Returns the oldest injury of each area that has not ended. */
export function useOpenInjuries() {
  return useRecords(snapshot =>
    INJURY_AREAS.flatMap(area => listOpenInjuries(snapshot, area)[0] ?? []),
  );
}

/** A mutation that takes `{area, isInjured}` and starts or ends that injury today. */
export function useSetInjury() {
  return useRecordMutation(({area, isInjured}, snapshot) => {
    const buildChanges = isInjured ? buildInjuryStartChanges : buildInjuryEndChanges;
    return buildChanges({snapshot, area, today: toLocalDate(Date.now())});
  });
}
