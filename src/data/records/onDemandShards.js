// The confirmed records of an `isOnDemand` collection are never held in memory. They are spread by
// id over a fixed number of shards, under the keys `onDemand:<shard>:<chunk index>`, so that a read
// is small and a full pull still fits in one transaction.
import {groupItems} from '../../domain/groupItems';
import {splitIntoChunks} from './chunks';
import {CORRUPT_VALUE, createStorageError} from './jsonStorage';
import {getRecordKey} from './recordKey';

const KEY_PREFIX = 'onDemand:';
const SHARD_COUNT = 251;

function getShardName({id}) {
  return String([...id].reduce((hash, char) => (hash * 31 + char.charCodeAt(0)) % SHARD_COUNT, 0));
}

/** Its `stage…` methods give `{entries, commitToMemory}`, as those of createShards do. */
export function createOnDemandShards(jsonStorage, storedKeys) {
  const keys = new Set(storedKeys.filter(key => key.startsWith(KEY_PREFIX)));
  let isCorrupt = false;

  function listKeys(references) {
    const shardNames = new Set(references.map(getShardName));
    return shardNames.size > 0 ? [...keys].filter(key => shardNames.has(key.split(':')[1])) : [];
  }

  async function readKeys(keysToRead) {
    const values = (await jsonStorage.readEntries(keysToRead)).map(([, value]) => value);
    isCorrupt ||= values.includes(CORRUPT_VALUE);
    return values.filter(value => value !== CORRUPT_VALUE).flat();
  }

  function stageShards(previousKeys, records) {
    const chunkEntries = [...groupItems(records, getShardName)].flatMap(([name, shardRecords]) =>
      splitIntoChunks(shardRecords).map((chunk, index) => [`${KEY_PREFIX}${name}:${index}`, chunk]),
    );
    const commitToMemory = () => {
      previousKeys.forEach(key => keys.delete(key));
      chunkEntries.forEach(([key]) => keys.add(key));
      isCorrupt = false;
    };
    return {entries: [...previousKeys.map(key => [key, null]), ...chunkEntries], commitToMemory};
  }

  return {
    hasCorruptShard: () => isCorrupt,

    /** Reads the shards that hold `references` ([{collection, id}]), or without them every shard. */
    readRecords: references => readKeys(references ? listKeys(references) : [...keys]),

    async stageUpsert(records) {
      const previousKeys = listKeys(records);
      const allRecords = [...(await readKeys(previousKeys)), ...records];
      // Rewriting a corrupt shard would hide its loss. The next sync pulls every record instead.
      if (isCorrupt) {
        throw createStorageError(
          `Cannot write ${previousKeys.join(', ')} while a shard is corrupt`,
        );
      }
      const recordsByKey = new Map(allRecords.map(record => [getRecordKey(record), record]));
      return stageShards(previousKeys, [...recordsByKey.values()]);
    },

    stageReplacement: records => stageShards([...keys], records),
  };
}
