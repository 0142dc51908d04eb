import {useMemo} from 'react';
import {getDayTargets} from '../../../domain/food/dayTargets';
import {listDayEntries} from '../../../domain/food/meals';
import {sumNutrients} from '../../../domain/food/nutrients';
import {useToday} from '../useClock';
import {useRecords, useSnapshot} from '../useRecords';

/** Returns the `{totals, targets}` of `date`. */
export function useFoodDay(date) {
  const snapshot = useSnapshot();
  const today = useToday();
  return useMemo(
    () => ({
      totals: sumNutrients(listDayEntries(snapshot, date)),
      targets: getDayTargets({snapshot, date, today}),
    }),
    [snapshot, date, today],
  );
}

export function useMealEntries(date, meal) {
  return useRecords(snapshot =>
    listDayEntries(snapshot, date).filter(entry => entry.meal === meal),
  );
}
