// Each collection has two indexes, both split into small maps: `idBuckets` (hash of the id -> id ->
// record) and `months` (month -> date -> records). A change copies only the maps that it touches,
// so its cost does not depend on the length of the history.
import {applyChangeToFields, getRecordDate} from './recordFields';

const ID_BUCKET_COUNT = 127;
const UNDATED = '';
const NO_RECORDS = Object.freeze([]);
const EMPTY_INDEX = {idBuckets: new Map(), months: new Map()};

const allRecordsByIndex = new WeakMap();

const getDateKey = record => getRecordDate(record) ?? UNDATED;
const getMonth = date => date.slice(0, 7);
const compareIds = (first, second) => (first.id < second.id ? -1 : 1);

function hashId(id) {
  let hash = 0;
  for (let index = 0; index < id.length; index += 1) {
    hash = (hash * 31 + id.charCodeAt(index)) % ID_BUCKET_COUNT;
  }
  return hash;
}

/** Copy-on-write: returns `parent.get(key)`, copied first if `originalParent` still shares it. */
function getWritableChild(parent, originalParent, key, copyChild) {
  if (parent.get(key) === originalParent?.get(key)) {
    parent.set(key, copyChild(parent.get(key)));
  }
  return parent.get(key);
}

function applyChangesToIndex(original, changes) {
  const idBuckets = new Map(original.idBuckets);
  const months = new Map(original.months);
  const changedDays = [];

  const copyMap = map => new Map(map);
  const copyDay = (records = []) => {
    const copy = records.slice();
    changedDays.push(copy);
    return copy;
  };
  const getWritableDay = record => {
    const date = getDateKey(record);
    const month = getMonth(date);
    const days = getWritableChild(months, original.months, month, copyMap);
    return getWritableChild(days, original.months.get(month), date, copyDay);
  };

  changes.forEach(change => {
    const bucket = getWritableChild(idBuckets, original.idBuckets, hashId(change.id), copyMap);
    const previousRecord = bucket.get(change.id);
    const record = applyChangeToFields(previousRecord, change);
    if (previousRecord) {
      const day = getWritableDay(previousRecord);
      day.splice(day.indexOf(previousRecord), 1);
      bucket.delete(change.id);
    }
    if (record) {
      record.id = change.id;
      getWritableDay(record).push(record);
      bucket.set(change.id, record);
    }
  });

  changedDays.forEach(day => day.sort(compareIds));
  return changedDays.length > 0 ? {idBuckets, months} : original;
}

function listValuesInKeyOrder(map, isKeyIncluded) {
  return [...map.keys()]
    .filter(isKeyIncluded)
    .sort()
    .map(key => map.get(key));
}

function listRecords(index, isMonthIncluded, isDateIncluded) {
  return listValuesInKeyOrder(index.months, isMonthIncluded)
    .flatMap(days => listValuesInKeyOrder(days, isDateIncluded))
    .flat();
}

function groupByCollection(changes) {
  const groups = new Map();
  changes.forEach(change => {
    if (!groups.has(change.collection)) {
      groups.set(change.collection, []);
    }
    groups.get(change.collection).push(change);
  });
  return groups;
}

function createSnapshotFromIndexes(indexes) {
  const getIndex = collection => indexes.get(collection) ?? EMPTY_INDEX;

  const snapshot = {
    /** Returns the record, or undefined if there is none or `id` is null. */
    getRecord(collection, id) {
      return id == null ? undefined : getIndex(collection).idBuckets.get(hashId(id))?.get(id);
    },

    /** Returns the same array until a record of that collection and date changes. */
    listOnDate(collection, date) {
      return getIndex(collection).months.get(getMonth(date))?.get(date) ?? NO_RECORDS;
    },

    /** Returns a new array of the records from `startDate` to `endDate`, both included. */
    listBetween(collection, startDate, endDate) {
      const [startMonth, endMonth] = [startDate, endDate].map(getMonth);
      return listRecords(
        getIndex(collection),
        month => month >= startMonth && month <= endMonth,
        date => date >= startDate && date <= endDate,
      );
    },

    /** Returns the same array until that collection changes. */
    listAll(collection) {
      const index = getIndex(collection);
      if (!allRecordsByIndex.has(index)) {
        const includeAll = () => true;
        allRecordsByIndex.set(index, listRecords(index, includeAll, includeAll));
      }
      return allRecordsByIndex.get(index);
    },

    applyChanges(changes) {
      if (changes.length === 0) {
        return snapshot;
      }
      const nextIndexes = new Map(indexes);
      groupByCollection(changes).forEach((collectionChanges, collection) => {
        nextIndexes.set(collection, applyChangesToIndex(getIndex(collection), collectionChanges));
      });
      return createSnapshotFromIndexes(nextIndexes);
    },
  };
  return snapshot;
}

/**
 * Creates an immutable view of `records`, given as [{collection, id, fields}]. Its lists are ordered
 * by date, then by id, and are shared between callers: copy one before sorting it.
 */
export function createSnapshot(records = []) {
  return createSnapshotFromIndexes(new Map()).applyChanges(
    records.map(({collection, id, fields}) => ({operation: 'create', collection, id, fields})),
  );
}
