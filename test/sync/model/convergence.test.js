import fc from 'fast-check';
import {createFakeSyncServer} from '../fakeSyncServer';
import {installFakeTimers} from '../testPhone';
import {createSequenceArbitrary, PHONE_ACTIONS} from './actions';
import {createComparedServer} from './comparedServer';
import {startSimulatedPhone} from './simulatedPhone';

const {SYNC_SEQUENCE_COUNT = 150, SYNC_SEED = 1, SYNC_SERVER_URL} = process.env;
const RUN_PARAMETERS = {numRuns: Number(SYNC_SEQUENCE_COUNT), seed: Number(SYNC_SEED)};
const PHONE_INDEXES = [0, 1, 2];
const SMALL_PAGE = {pageSize: 2};

jest.setTimeout(Math.max(60_000, RUN_PARAMETERS.numRuns * 3000));
beforeEach(installFakeTimers);

const toChange = ({operation, collection, id, fields}) => ({operation, collection, id, fields});

/** The reference model: the records that `changes` leave, and those of them that are invalid. */
function runModel(changes) {
  const records = {};
  const deletedKeys = new Set();
  const invalidChanges = [];
  for (const change of changes) {
    const key = `${change.collection}/${change.id}`;
    if (change.operation === 'delete') {
      delete records[key];
      deletedKeys.add(key);
    } else if (change.operation === 'update' && !(key in records)) {
      if (!deletedKeys.has(key)) {
        invalidChanges.push(change);
      }
    } else if (change.fields.volumeMl < 0) {
      invalidChanges.push(change);
    } else {
      const entries = Object.entries({...records[key], ...change.fields});
      records[key] = Object.fromEntries(entries.filter(([, value]) => value !== null));
    }
  }
  return {records, invalidChanges};
}

test('three phones converge, and each stored save reaches the server once and in order', async () => {
  const actions = {...PHONE_ACTIONS, corruptConfirmedValue: [1, fc.nat(9)]};
  const sequenceArbitrary = createSequenceArbitrary(actions, PHONE_INDEXES.length);

  async function checkSequence(sequence) {
    const server = SYNC_SERVER_URL
      ? await createComparedServer(SYNC_SERVER_URL)
      : createFakeSyncServer(SMALL_PAGE);
    // A Map keeps the position of the first arrival when a mutation is sent again.
    const arrivalsById = new Map();
    const phones = await Promise.all(
      PHONE_INDEXES.map(phoneIndex =>
        startSimulatedPhone(body => {
          body.mutations.forEach(mutation =>
            arrivalsById.set(mutation.mutationId, {...mutation, phoneIndex}),
          );
          return server.handleRequest(body);
        }),
      ),
    );

    for (const {type, phoneIndex, argument} of sequence) {
      await phones[phoneIndex].runAction(type, argument);
    }
    for (const phone of [...phones, ...phones]) {
      await phone.syncWithoutFaults();
      await phone.runAction('restartApp');
    }

    const arrivals = [...arrivalsById.values()];
    const expected = runModel(arrivals);
    phones.forEach((phone, phoneIndex) => {
      const listOwn = changes => changes.filter(change => change.phoneIndex === phoneIndex);
      expect(listOwn(arrivals).map(toChange)).toEqual(phone.storedChanges);
      expect(phone.getVisibleRecords()).toEqual(expected.records);
      expect(phone.getState().pendingCount).toBe(0);
      expect(new Set(phone.getState().rejections.map(({mutationId}) => mutationId))).toEqual(
        new Set(listOwn(expected.invalidChanges).map(({mutationId}) => mutationId)),
      );
    });
  }

  await fc.assert(fc.asyncProperty(sequenceArbitrary, checkSequence), RUN_PARAMETERS);
});

test('one phone loses no stored save when the server is restored from backups', async () => {
  const actions = {...PHONE_ACTIONS, createBackup: [2], restoreBackup: [2]};

  async function checkSequence(sequence) {
    const server = createFakeSyncServer(SMALL_PAGE);
    const phone = await startSimulatedPhone(server.handleRequest);
    let backup = server.createBackup();

    for (const {type, argument} of sequence) {
      if (type === 'createBackup') {
        backup = server.createBackup();
      } else if (type === 'restoreBackup') {
        server.restoreBackup(backup);
      } else {
        await phone.runAction(type, argument);
      }
    }
    await phone.syncWithoutFaults();
    const newPhone = await startSimulatedPhone(server.handleRequest);
    await newPhone.syncWithoutFaults();

    const expected = runModel(phone.storedChanges);
    expect(phone.getVisibleRecords()).toEqual(expected.records);
    expect(newPhone.getVisibleRecords()).toEqual(expected.records);
  }

  await fc.assert(
    fc.asyncProperty(createSequenceArbitrary(actions, 1), checkSequence),
    RUN_PARAMETERS,
  );
});
