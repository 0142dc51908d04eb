// Confirmed records are kept as the server sent them: {collection, id, version, isDeleted, fields}.
// A shard is one month of them, stored in chunks under the keys `shard:<name>:<chunk index>`.
import {groupItems} from '../../domain/groupItems';
import {getRecordDate} from '../../domain/records/collections';
import {splitIntoChunks} from './chunks';
import {CORRUPT_VALUE} from './jsonStorage';
import {getRecordKey} from './recordKey';

const KEY_PREFIX = 'shard:';
const UNDATED_SHARD = 'undated';
const TOMBSTONE_SHARD_PREFIX = 'deleted-';
const VERSIONS_PER_TOMBSTONE_SHARD = 2000;
// Small enough that parsing one read does not block touches and animations.
const KEYS_PER_BACKGROUND_READ = 2;

const parseShardName = key => key.split(':')[1];

function getShardName(record) {
  if (record.isDeleted) {
    return TOMBSTONE_SHARD_PREFIX + Math.floor(record.version / VERSIONS_PER_TOMBSTONE_SHARD);
  }
  return getRecordDate(record.collection, record.fields)?.slice(0, 7) ?? UNDATED_SHARD;
}

/**
 * Holds the confirmed records. Its `stage…` methods need every shard loaded, and return
 * `{entries, commit}`: the storage entries to write, and a function that then updates memory.
 */
export function createShards(jsonStorage, storedKeys) {
  const keys = new Set(storedKeys.filter(key => key.startsWith(KEY_PREFIX)));
  const unloadedKeys = new Set(keys);
  const corruptShardNames = new Set();
  const recordsByShard = new Map();
  const recordsByKey = new Map();

  const listShardRecords = name => recordsByShard.get(name) ?? [];
  const findRecord = reference => recordsByKey.get(getRecordKey(reference));
  const indexRecord = record => recordsByKey.set(getRecordKey(record), record);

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
      records.forEach(indexRecord);
      return records;
    });
  }

  /** Rewrites the shards in `names` without `removedRecords` and with `addedRecords`. */
  function stageShards(names, removedRecords, addedRecords) {
    const addedByShard = groupItems(addedRecords, getShardName);
    const changedShards = new Map();
    new Set([...names, ...addedByShard.keys()]).forEach(name => {
      const keptRecords = listShardRecords(name).filter(record => !removedRecords.has(record));
      changedShards.set(name, keptRecords.concat(addedByShard.get(name) ?? []));
    });
    const previousKeys = [...keys].filter(key => changedShards.has(parseShardName(key)));
    const chunkEntries = [...changedShards].flatMap(([name, records]) =>
      splitIntoChunks(records).map((chunk, index) => [`${KEY_PREFIX}${name}:${index}`, chunk]),
    );
    const commit = () => {
      previousKeys.forEach(key => keys.delete(key));
      chunkEntries.forEach(([key]) => keys.add(key));
      removedRecords.forEach(record => recordsByKey.delete(getRecordKey(record)));
      addedRecords.forEach(indexRecord);
      changedShards.forEach((records, name) => {
        recordsByShard.set(name, records);
        corruptShardNames.delete(name);
      });
    };
    return {entries: [...previousKeys.map(key => [key, null]), ...chunkEntries], commit};
  }

  return {
    findRecord,
    listRecords: () => [...recordsByKey.values()],
    isFullyLoaded: () => unloadedKeys.size === 0,
    hasCorruptShard: () => corruptShardNames.size > 0,
    isUndatedShardCorrupt: () => corruptShardNames.has(UNDATED_SHARD),

    /** Loads the undated shard and the months from `startDate` on, and returns their records. */
    loadSince(startDate) {
      const isIncluded = name =>
        name === UNDATED_SHARD ||
        (!name.startsWith(TOMBSTONE_SHARD_PREFIX) && name >= startDate.slice(0, 7));
      return loadKeys([...unloadedKeys].filter(key => isIncluded(parseShardName(key))));
    },

    loadNext: () => loadKeys([...unloadedKeys].slice(0, KEYS_PER_BACKGROUND_READ)),

    /** Stores `records` in place of their previous versions, which may be in other shards. */
    stageUpsert(records) {
      const previousRecords = records.map(findRecord).filter(Boolean);
      return stageShards(previousRecords.map(getShardName), new Set(previousRecords), records);
    },

    stageReplacement: records =>
      stageShards([...keys].map(parseShardName), new Set(recordsByKey.values()), records),
  };
}
