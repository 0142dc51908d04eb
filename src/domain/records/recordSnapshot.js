// Each collection is indexed as `months`: month -> date -> records. A change copies only the month
// and day that it touches, so its cost does not depend on the length of the history.
//
// `datesById` lists every date that an id has had. It is never copied: related snapshots share it,
// which is safe because it only grows and a lookup confirms each date in its own `months`.
// `datesByParentId` is the same for the records of one parent.
import {groupItems} from '../groupItems';
import {getCollection, getRecordDate} from './collections';
import {applyChangeToFields} from './recordFields';

const UNDATED = '';
const NO_RECORDS = Object.freeze([]);
const createIndex = () => ({months: new Map(), datesById: new Map(), datesByParentId: new Map()});
const EMPTY_INDEX = createIndex();

const allRecordsByIndex = new WeakMap();

const getMonth = date => date.slice(0, 7);
const compareIds = (first, second) => (first.id < second.id ? -1 : 1);

function getDayRecords(index, date) {
  return index.months.get(getMonth(date))?.get(date) ?? NO_RECORDS;
}

function findRecord(index, id) {
  for (const date of index.datesById.get(id) ?? []) {
    const record = getDayRecords(index, date).find(candidate => candidate.id === id);
    if (record) {
      return record;
    }
  }
  return undefined;
}

function addDateForId(datesById, id, date) {
  const dates = datesById.get(id);
  if (!dates) {
    datesById.set(id, [date]);
  } else if (!dates.includes(date)) {
    dates.push(date);
  }
}

/** Copy-on-write: returns `parent.get(key)`, copied first if `originalParent` still shares it. */
function getWritableChild(parent, originalParent, key, copyChild) {
  if (parent.get(key) === originalParent?.get(key)) {
    parent.set(key, copyChild(parent.get(key)));
  }
  return parent.get(key);
}

function applyChangesToIndex(original, collection, changes) {
  const getDateKey = record => getRecordDate(collection, record) ?? UNDATED;
  const months = new Map(original.months);
  const index = {...(original === EMPTY_INDEX ? createIndex() : original), months};
  const {parentField} = getCollection(collection);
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
    const previousRecord = findRecord(index, change.id);
    const record = applyChangeToFields(previousRecord, change);
    if (previousRecord) {
      const day = getWritableDay(previousRecord);
      day.splice(day.indexOf(previousRecord), 1);
    }
    if (record) {
      record.id = change.id;
      getWritableDay(record).push(record);
      addDateForId(index.datesById, change.id, getDateKey(record));
      if (parentField) {
        addDateForId(index.datesByParentId, record[parentField], getDateKey(record));
      }
    }
  });

  changedDays.forEach(day => day.sort(compareIds));
  return changedDays.length > 0 ? index : original;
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

function createSnapshotFromIndexes(indexes) {
  const getIndex = collection => indexes.get(collection) ?? EMPTY_INDEX;

  const snapshot = {
    /** Returns the record, or undefined if there is none. */
    getRecord(collection, id) {
      return findRecord(getIndex(collection), id);
    },

    /** Returns the same array until a record of that collection and date changes. */
    listOnDate(collection, date) {
      return getDayRecords(getIndex(collection), date);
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

    /** Returns a new array of the records whose `parentField` is `parentId`, on any date. */
    listChildren(collection, parentId) {
      const index = getIndex(collection);
      const {parentField} = getCollection(collection);
      return [...(index.datesByParentId.get(parentId) ?? [])]
        .sort()
        .flatMap(date => getDayRecords(index, date))
        .filter(record => record[parentField] === parentId);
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

    /** Returns the names of the collections that have records, sorted. */
    listCollections() {
      return [...indexes.keys()].filter(name => snapshot.listAll(name).length > 0).sort();
    },

    applyChanges(changes) {
      if (changes.length === 0) {
        return snapshot;
      }
      const nextIndexes = new Map(indexes);
      const changesByCollection = groupItems(changes, change => change.collection);
      changesByCollection.forEach((collectionChanges, collection) => {
        const index = applyChangesToIndex(getIndex(collection), collection, collectionChanges);
        nextIndexes.set(collection, index);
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
