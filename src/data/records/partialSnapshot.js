import {getCollection} from '../../domain/records/collections';

const LEADING_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}/;

export class HistoryNotLoadedError extends Error {}

/**
 * Wraps a snapshot that holds only the records from `startDate` on. A read whose result could
 * depend on an older record throws HistoryNotLoadedError instead of returning too little.
 */
export function guardPartialSnapshot(snapshot, startDate) {
  function assertLoaded(collection, date = '') {
    const {dateField, isDeferred} = getCollection(collection);
    if (isDeferred || (dateField && date < startDate)) {
      throw new HistoryNotLoadedError(`${collection} is loaded from ${startDate}, not "${date}"`);
    }
  }

  const guardList =
    listRecords =>
    (collection, ...dates) => {
      assertLoaded(collection, dates[0]);
      return listRecords(collection, ...dates);
    };

  return {
    getRecord(collection, id) {
      const record = snapshot.getRecord(collection, id);
      if (!record) {
        assertLoaded(collection, LEADING_DATE_PATTERN.exec(id)?.[0]);
      }
      return record;
    },
    listOnDate: guardList(snapshot.listOnDate),
    listBetween: guardList(snapshot.listBetween),
    listAll: guardList(snapshot.listAll),
    applyChanges: changes => guardPartialSnapshot(snapshot.applyChanges(changes), startDate),
  };
}
