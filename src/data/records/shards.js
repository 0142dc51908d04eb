// Confirmed records are kept as the server sent them: {collection, id, version, isDeleted, fields}
// and their edit times. A shard is one month of them, stored in chunks under the keys
// `shard:<name>:<chunk index>`.
import {groupItems} from '../../domain/groupItems';
import {getCollection, getRecordDate} from '../../domain/records/collections';
import {splitIntoChunks} from './chunks';
import {CORRUPT_VALUE} from './jsonStorage';
import {getRecordKey} from './recordKey';

const KEY_PREFIX = 'shard:';
const UNDATED_SHARD = 'undated';
const TOMBSTONE_SHARD_PREFIX = 'deleted-';
const DEFERRED_SHARD_PREFIX = 'deferred-';
const MONTH_PATTERN = /^\d{4}-\d{2}$/;
const VERSIONS_PER_TOMBSTONE_SHARD = 2000;

const parseShardName = key => key.split(':')[1];

function getShardName(record) {
  if (record.isDeleted) {
    return TOMBSTONE_SHARD_PREFIX + Math.floor(record.version / VERSIONS_PER_TOMBSTONE_SHARD);
  }
  const name = getRecordDate(record.collection, record.fields)?.slice(0, 7) ?? UNDATED_SHARD;
  return getCollection(record.collection).isDeferred ? DEFERRED_SHARD_PREFIX + name : name;
}

/**
 * Holds the confirmed records. Its `stage…` methods need every shard loaded, and return
 * `{entries, commitToMemory}`: the storage entries to write, and a function that then updates memory.
 */
export function createShards(jsonStorage, storedKeys) {
  const keys = new Set(storedKeys.filter(key => key.startsWith(KEY_PREFIX)));
  const unloadedKeys = new Set(keys);
  const corruptShardNames = new Set();
  const recordsByShard = new Map();
  // `{record, shardName}`. Another release may have stored a record in another shard than this one
  // would, so the name is the one that it was read from.
  const locationsByKey = new Map();
  const outdatedCopies = new Set();

  const listShardRecords = name => recordsByShard.get(name) ?? [];
  const findLocation = reference => locationsByKey.get(getRecordKey(reference));
  const findRecord = reference => findLocation(reference)?.record;

  /** Where storage holds several copies of a record, the highest version counts. */
  function indexRecord(record, shardName) {
    const key = getRecordKey(record);
    const otherCopy = locationsByKey.get(key)?.record;
    if (otherCopy?.version > record.version) {
      outdatedCopies.add(record);
      return;
    }
    if (otherCopy) {
      outdatedCopies.add(otherCopy);
    }
    locationsByKey.set(key, {record, shardName});
  }

  async function loadKeys(keysToLoad) {
    const entries = await jsonStorage.readEntries(keysToLoad);
    keysToLoad.forEach(key => unloadedKeys.delete(key));
    return entries.flatMap(([key, records]) => {
      const name = parseShardName(key);
      if (records === CORRUPT_VALUE) {
        corruptShardNames.add(name);
        return [];
      }
      recordsByShard.set(name, listShardRecords(name).concat(records));
      records.forEach(record => indexRecord(record, name));
      return records;
    });
  }

  /** Rewrites the shards in `names` without `removedRecords` and with `addedRecords`. */
  function stageShards(names, removedRecords, addedRecords) {
    const addedByShard = groupItems(addedRecords, getShardName);
    const isKept = record => !outdatedCopies.has(record) && !removedRecords.has(record);
    const changedShards = new Map();
    new Set([...names, ...addedByShard.keys()]).forEach(name => {
      const keptRecords = listShardRecords(name).filter(isKept);
      changedShards.set(name, keptRecords.concat(addedByShard.get(name) ?? []));
    });
    const previousKeys = [...keys].filter(key => changedShards.has(parseShardName(key)));
    const chunkEntries = [...changedShards].flatMap(([name, records]) =>
      splitIntoChunks(records).map((chunk, index) => [`${KEY_PREFIX}${name}:${index}`, chunk]),
    );
    const commitToMemory = () => {
      previousKeys.forEach(key => keys.delete(key));
      chunkEntries.forEach(([key]) => keys.add(key));
      removedRecords.forEach(record => locationsByKey.delete(getRecordKey(record)));
      addedRecords.forEach(record => indexRecord(record, getShardName(record)));
      changedShards.forEach((records, name) => {
        recordsByShard.set(name, records);
        corruptShardNames.delete(name);
      });
    };
    return {entries: [...previousKeys.map(key => [key, null]), ...chunkEntries], commitToMemory};
  }

  const listRecords = () => [...locationsByKey.values()].map(({record}) => record);

  return {
    findRecord,
    listRecords,
    isFullyLoaded: () => unloadedKeys.size === 0,
    hasCorruptShard: () => corruptShardNames.size > 0,
    isUndatedShardCorrupt: () => corruptShardNames.has(UNDATED_SHARD),

    /** Loads the undated shard and the months from `startDate` on, and returns their records. */
    loadSince(startDate) {
      const isIncluded = name =>
        name === UNDATED_SHARD || (MONTH_PATTERN.test(name) && name >= startDate.slice(0, 7));
      return loadKeys([...unloadedKeys].filter(key => isIncluded(parseShardName(key))));
    },

    /** Loads one value, which is small enough that parsing it delays no touch or save. */
    loadNext: () => loadKeys([...unloadedKeys].slice(0, 1)),

    /** Stores `records` in place of their previous versions, which may be in other shards. */
    stageUpsert(records) {
      const locations = records.map(findLocation).filter(Boolean);
      return stageShards(
        locations.map(({shardName}) => shardName),
        new Set(locations.map(({record}) => record)),
        records,
      );
    },

    stageReplacement: records =>
      stageShards([...keys].map(parseShardName), new Set(listRecords()), records),
  };
}
