import {buildCreateChange, buildDeleteChange} from '../../src/domain/records/recordChanges';
import {buildUndoChanges} from '../../src/domain/records/undoChanges';
import {createFakeSyncServer} from './fakeSyncServer';
import {installFakeTimers, startPhone, startSyncedPhone} from './testPhone';

let server;
let phone;

const createTrack = id => buildCreateChange('tracks', id, {elapsedSec: 600});
const listTrackIds = async ({records}) =>
  (await records.readRecords()).listAll('tracks').map(({id}) => id);
const listShardKeys = () =>
  [...phone.storedValues.keys()].filter(key => key.startsWith('onDemand:'));

beforeEach(async () => {
  installFakeTimers();
  server = createFakeSyncServer();
  phone = await startSyncedPhone(server.handleRequest);
  await phone.saveAndSync(createTrack('a'));
});

describe('after a restart', () => {
  const references = [{collection: 'tracks', id: 'a'}];

  beforeEach(async () => {
    await phone.restartApp();
    await phone.records.waitUntilFullyLoaded();
  });

  test('a track is read by its id', async () => {
    const snapshot = await phone.records.readRecords(references);

    expect(snapshot.getRecord('tracks', 'a')).toEqual({id: 'a', elapsedSec: 600});
  });

  test('a track that was read is in no published snapshot', async () => {
    await phone.records.readRecords(references);

    expect(phone.getState().snapshot.listCollections()).toEqual([]);
  });
});

test('an unsent track is read after a restart', async () => {
  const offlinePhone = await startPhone();
  await offlinePhone.saveAndSync(createTrack('b'));
  await offlinePhone.restartApp();
  expect(await listTrackIds(offlinePhone)).toEqual(['b']);
});

test('a deletion reaches another phone', async () => {
  const otherPhone = await startSyncedPhone(server.handleRequest);
  await phone.saveAndSync(buildDeleteChange('tracks', 'a'), createTrack('b'));
  await otherPhone.requestSync();
  expect(await listTrackIds(otherPhone)).toEqual(['b']);
});

test('Undo reverts a synced deletion and creation', async () => {
  const mutations = await phone.records.save(() => [
    buildDeleteChange('tracks', 'a'),
    createTrack('b'),
  ]);
  await phone.requestSync();
  await phone.saveAndSync(...buildUndoChanges(phone.getState().snapshot, mutations));
  expect(await listTrackIds(await startSyncedPhone(server.handleRequest))).toEqual(['a']);
});

test('a track that a restored server lost is uploaded again', async () => {
  const backup = server.createBackup();
  await phone.saveAndSync(createTrack('b'));
  server.restoreBackup(backup);
  await phone.requestSync();
  expect(await listTrackIds(await startSyncedPhone(server.handleRequest))).toEqual(['a', 'b']);
});

test('a corrupt shard is repaired by a full pull of 1,201 tracks in one transaction', async () => {
  await phone.saveAndSync(
    ...Array.from({length: 1200}, (_, index) => createTrack(`file:${index}`)),
  );
  phone.storedValues.set(listShardKeys()[0], '{');
  expect((await listTrackIds(phone)).length).toBeLessThan(1201);

  await phone.requestSync();

  expect(await listTrackIds(phone)).toHaveLength(1201);
});

test('a track that an older release stored in an ordinary shard is moved', async () => {
  const [key] = listShardKeys();
  phone.storedValues.set('shard:undated:0', phone.storedValues.get(key));
  phone.storedValues.delete(key);
  await phone.restartApp();

  await phone.requestSync();

  expect(await listTrackIds(phone)).toEqual(['a']);
  expect(phone.storedValues.has('shard:undated:0')).toBe(false);
});
