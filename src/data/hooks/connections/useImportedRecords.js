import {addDays} from '../../../domain/dates';
import {IMPORT_DAY_COUNT} from '../../../domain/recordings/recordings';
import {isRideRecorded, summarizeRides} from '../../../domain/rides/rides';
import {useToday} from '../useClock';
import {useRecords} from '../useRecords';

/** Returns `{rideCount, distanceKm, nightCount}` of the recent records with imported values. */
export function useImportTotals() {
  const today = useToday();
  return useRecords(snapshot => {
    const listRecent = collection =>
      snapshot.listBetween(collection, addDays(today, 1 - IMPORT_DAY_COUNT), today);
    return {
      ...summarizeRides(listRecent('rides').filter(isRideRecorded)),
      nightCount: listRecent('checkIns').filter(checkIn => checkIn.healthSleepHours).length,
    };
  });
}
