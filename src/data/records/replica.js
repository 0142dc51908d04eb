import {addDays} from '../../domain/dates';
import {isOnDemand} from '../../domain/records/collections';
import {applyChangeToFields, getRecordFields} from '../../domain/records/recordFields';
import {createSnapshot} from '../../domain/records/recordSnapshot';
import {loadCheckpoint} from './checkpoint';
import {createOnDemandShards} from './onDemandShards';
import {loadOutbox} from './outbox';
import {guardPartialSnapshot, HistoryNotLoadedError} from './partialSnapshot';
import {rebaseSnapshot} from './rebaseSnapshot';
import {getRecordKey} from './recordKey';
import {buildRecoveryChanges} from './recoveryChanges';
import {loadRejections} from './rejections';
import {createShards} from './shards';

// Covers the 30-day score chart and the 14-day heart rate baseline before it.
const RECENT_DAY_COUNT = 45;

const omitOnDemand = items => items.filter(item => !isOnDemand(item));

/** Adds to each change its time and `baseFields`: the record as the rider saw it before. */
function addChangeOrigins(changes, findRecord) {
  const savedAt = Date.now();
  const fieldsByKey = new Map();
  return changes.map(change => {
    const key = getRecordKey(change);
    const fields = fieldsByKey.has(key) ? fieldsByKey.get(key) : findRecord(change);
    fieldsByKey.set(key, applyChangeToFields(fields, change));
    return {...change, baseFields: getRecordFields(fields), savedAt};
  });
}

/**
 * Loads the phone's copy of one account. Every operation stages its writes, stores them in one
 * transaction and only then updates memory. Operations must not overlap.
 */
export async function loadReplica(jsonStorage, today) {
  const storedKeys = await jsonStorage.listKeys();
  const checkpoint = await loadCheckpoint(jsonStorage);
  const outbox = await loadOutbox(jsonStorage, storedKeys);
  const rejections = await loadRejections(jsonStorage, storedKeys, outbox.corruptKeys);
  const shards = createShards(jsonStorage, storedKeys);
  const onDemandShards = createOnDemandShards(jsonStorage, storedKeys);
  let snapshot = createSnapshot();
  // An older release stores an unknown on-demand collection in `shards`. A full pull moves it.
  let hasMisplacedRecords = false;

  function rebaseRecords(references) {
    snapshot = rebaseSnapshot({snapshot, references: omitOnDemand(references), shards, outbox});
  }

  /** Returns the snapshot with the on-demand records of `references`, or without them with all. */
  async function readRecords(references) {
    const records = await onDemandShards.readRecords(references);
    const recordsByKey = new Map(records.map(record => [getRecordKey(record), record]));
    return rebaseSnapshot({
      snapshot,
      references: references ?? [...records, ...outbox.listMutations().filter(isOnDemand)],
      shards: {findRecord: reference => recordsByKey.get(getRecordKey(reference))},
      outbox,
    });
  }

  async function writeTransaction(...stagedWrites) {
    await jsonStorage.writeEntries(stagedWrites.flatMap(stagedWrite => stagedWrite.entries));
    stagedWrites.forEach(stagedWrite => stagedWrite.commitToMemory());
  }

  const recentStartDate = addDays(today, -RECENT_DAY_COUNT);
  const recentRecords = await shards.loadSince(recentStartDate);
  hasMisplacedRecords = recentRecords.some(isOnDemand);
  rebaseRecords([...recentRecords, ...outbox.listMutations()]);

  async function loadNextShard() {
    const records = await shards.loadNext();
    hasMisplacedRecords ||= records.some(isOnDemand);
    rebaseRecords(records);
  }

  /** Loads the older months first only if `buildChanges` reads or changes one of their records. */
  async function collectChanges(buildChanges) {
    const view = shards.isFullyLoaded()
      ? snapshot
      : guardPartialSnapshot(snapshot, recentStartDate);
    try {
      const changes = buildChanges(view);
      const storedSnapshot = changes.some(isOnDemand)
        ? await readRecords(changes.filter(isOnDemand))
        : snapshot;
      return addChangeOrigins(changes, change =>
        (change.operation === 'create' || isOnDemand(change) ? storedSnapshot : view).getRecord(
          change.collection,
          change.id,
        ),
      );
    } catch (error) {
      if (!(error instanceof HistoryNotLoadedError)) {
        throw error;
      }
      while (!shards.isFullyLoaded()) {
        await loadNextShard();
      }
      return collectChanges(buildChanges);
    }
  }

  /**
   * Rebases the records of a response. Returns `pendingMutations` if that changed any record, since
   * they were saved without the server's changes, and otherwise none.
   */
  function mergeRecords(references, pendingMutations) {
    const previousSnapshot = snapshot;
    rebaseRecords(references);
    return snapshot === previousSnapshot ? [] : pendingMutations;
  }

  return {
    getState: () => ({
      snapshot,
      isFullyLoaded: shards.isFullyLoaded(),
      // Without the undated shard the profile is missing, which must not lead to Onboarding.
      hasCompletedFirstPull:
        checkpoint.getValue().hasCompletedFirstPull && !shards.isUndatedShardCorrupt(),
      pendingCount: outbox.getPendingCount(),
      rejections: rejections.listAll(),
    }),

    loadNextShard,
    readRecords,

    async saveChanges(buildChanges) {
      const addition = outbox.stageChanges(await collectChanges(buildChanges));
      const nextSnapshot = snapshot.applyChanges(omitOnDemand(addition.mutations));
      await writeTransaction(addition, rejections.stageCorrections(addition.mutations));
      snapshot = nextSnapshot;
      return addition.mutations;
    },

    dismissRejection: mutationId => writeTransaction(rejections.stageDismissal(mutationId)),

    prepareSync() {
      const {cursor, epoch, lastMutationId} = checkpoint.getValue();
      // Mutations wait for an epoch, by which the server refuses a request that predates a restore.
      const mutations = epoch === undefined ? [] : outbox.getNextBatch();
      return {
        request: {cursor, epoch, lastMutationId, mutations},
        hasCorruptData:
          checkpoint.isCorrupt() ||
          shards.hasCorruptShard() ||
          onDemandShards.hasCorruptShard() ||
          hasMisplacedRecords,
      };
    },

    async applyPage(response) {
      // The records that a batch changed arrive on the last page. Until then the batch stays
      // pending, and is sent again, so that its changes remain visible.
      const results = response.hasMore ? [] : response.mutationResults;
      const pendingMutations = outbox.listMutations();
      const removal = outbox.stageRemoval(new Set(results.map(({mutationId}) => mutationId)));
      const lastResult = results.findLast(({status}) => status === 'applied');
      await writeTransaction(
        shards.stageUpsert(omitOnDemand(response.records)),
        await onDemandShards.stageUpsert(response.records.filter(isOnDemand)),
        removal,
        rejections.stageResults(pendingMutations, results),
        checkpoint.stageResponse(response, lastResult?.mutationId),
      );
      return mergeRecords([...response.records, ...removal.mutations], pendingMutations);
    },

    async applyFullPull(response) {
      const localRecords = [...shards.listRecords(), ...(await onDemandShards.readRecords())];
      const changes = buildRecoveryChanges({localRecords, serverRecords: response.records});
      const pendingMutations = outbox.listMutations();
      // Pending mutations were made on top of the lost changes, so they are sent after them.
      const recovery = outbox.stageChanges(changes, {isPrepended: true});
      await writeTransaction(
        shards.stageReplacement(omitOnDemand(response.records)),
        onDemandShards.stageReplacement(response.records.filter(isOnDemand)),
        recovery,
        checkpoint.stageResponse(response),
      );
      hasMisplacedRecords = false;
      return mergeRecords([...response.records, ...recovery.mutations], pendingMutations);
    },
  };
}
