import {getCarbLoadOffer} from '../../../domain/food/dayTargets';
import {useToday} from '../useClock';
import {useRecords} from '../useRecords';

/** See getCarbLoadOffer. */
export function useCarbLoadOffer() {
  const today = useToday();
  return useRecords(snapshot => getCarbLoadOffer({snapshot, today}));
}
