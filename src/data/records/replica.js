import {addDays} from '../../domain/dates';
import {createSnapshot} from '../../domain/records/recordSnapshot';
import {loadCheckpoint} from './checkpoint';
import {loadOutbox} from './outbox';
import {rebaseSnapshot} from './rebaseSnapshot';
import {buildRecoveryChanges} from './recoveryChanges';
import {createShards} from './shards';

// Covers the 30-day score chart and the 14-day heart rate baseline before it.
const RECENT_DAY_COUNT = 45;

/**
 * Loads the phone's copy of one account. Every operation stages its writes, stores them in one
 * transaction and only then updates memory. Operations must not overlap.
 */
export async function loadReplica(jsonStorage, today) {
  const storedKeys = await jsonStorage.listKeys();
  const checkpoint = await loadCheckpoint(jsonStorage);
  const outbox = await loadOutbox(jsonStorage, storedKeys);
  const shards = createShards(jsonStorage, storedKeys);
  let snapshot = createSnapshot();

  function rebaseRecords(references) {
    snapshot = rebaseSnapshot({snapshot, references, shards, outbox});
  }

  async function writeTransaction(...stagedWrites) {
    await jsonStorage.writeEntries(stagedWrites.flatMap(stagedWrite => stagedWrite.entries));
    stagedWrites.forEach(stagedWrite => stagedWrite.commit());
  }

  const recentRecords = await shards.loadSince(addDays(today, -RECENT_DAY_COUNT));
  rebaseRecords([...recentRecords, ...outbox.listMutations()]);

  return {
    getState: () => ({
      snapshot,
      isFullyLoaded: shards.isFullyLoaded(),
      // Without the undated shard the profile is missing, which must not lead to Onboarding.
      hasCompletedFirstPull:
        checkpoint.getValue().hasCompletedFirstPull && !shards.isUndatedShardCorrupt(),
      pendingCount: outbox.getPendingCount(),
      rejections: outbox.listRejections(),
    }),

    async loadRemainingShards() {
      while (!shards.isFullyLoaded()) {
        rebaseRecords(await shards.loadNext());
      }
    },

    async saveChanges(buildChanges) {
      const addition = outbox.stageChanges(buildChanges(snapshot));
      const nextSnapshot = snapshot.applyChanges(addition.mutations);
      await writeTransaction(addition);
      snapshot = nextSnapshot;
    },

    dismissRejection: mutationId => writeTransaction(outbox.stageDismissal(mutationId)),

    prepareSync() {
      const {cursor, epoch} = checkpoint.getValue();
      // Mutations wait for an epoch, by which the server refuses a request that predates a restore.
      const mutations = epoch === undefined ? [] : outbox.getNextBatch();
      return {
        request: {cursor, epoch, mutations},
        hasCorruptData: checkpoint.isCorrupt() || shards.hasCorruptShard(),
      };
    },

    async applyPage(response) {
      // The records that a batch changed arrive on the last page. Until then the batch stays
      // pending, and is sent again, so that its changes remain visible.
      const results = outbox.stageResults(response.hasMore ? [] : response.mutationResults);
      const upsert = shards.stageUpsert(response.records);
      await writeTransaction(upsert, results, checkpoint.stageResponse(response));
      rebaseRecords([...response.records, ...results.mutations]);
    },

    async applyFullPull(response) {
      const localRecords = shards.listRecords();
      const changes = buildRecoveryChanges({localRecords, serverRecords: response.records});
      // Pending mutations were made on top of the lost changes, so they are sent after them.
      const recovery = outbox.stageChanges(changes, {isPrepended: true});
      const replacement = shards.stageReplacement(response.records);
      await writeTransaction(replacement, recovery, checkpoint.stageResponse(response));
      rebaseRecords([...response.records, ...recovery.mutations]);
    },
  };
}
