import {getCrampHistory} from '../../../domain/fuel/crampHistory';
import {useToday} from '../useClock';
import {useIsHistoryLoaded, useRecords} from '../useRecords';

/** See getCrampHistory. It is null until the old months are loaded, since its counts would be wrong. */
export function useCrampHistory(ride) {
  const today = useToday();
  const isLoaded = useIsHistoryLoaded();
  return useRecords(snapshot => (isLoaded ? getCrampHistory({snapshot, ride, today}) : null));
}
