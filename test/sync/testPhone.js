import {createRecordStore} from '../../src/data/records/createRecordStore';
import {createSyncEngine} from '../../src/data/records/createSyncEngine';
import {CodedError} from '../../src/domain/CodedError';
import {createFakeStorage} from './fakeStorage';

export const TODAY = '2027-06-15';

export async function failOffline() {
  throw new CodedError({code: 'offline', message: 'No connection'});
}

export function failWrite() {
  throw new Error('database or disk is full');
}

/** Resolves once every promise that is not waiting for a timer or the network has settled. */
export function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

/** Keeps retries from running unless a test advances the clock. */
export function installFakeTimers() {
  jest.useFakeTimers({doNotFake: ['setImmediate', 'nextTick']});
}

/**
 * Starts the real store and sync engine on fake storage. A test injects faults by replacing the
 * phone's `sendRequest` or `interceptWrite`, or by editing `storedValues`.
 */
export async function startPhone(sendRequest = failOffline) {
  const phone = {
    sendRequest,
    storedValues: new Map(),
    interceptWrite: commitWrite => commitWrite(),

    getState: () => phone.records.state.getState(),
    getDrink: id => phone.getState().snapshot.getRecord('drinks', id),
    listDrinks: () => phone.getState().snapshot.listAll('drinks'),
    listDrinkIds: () => phone.listDrinks().map(drink => drink.id),
    requestSync: () => phone.sync.requestSync(),

    async saveAndSync(...changes) {
      await phone.records.save(() => changes);
      await phone.requestSync();
    },

    /** Completes one sync of an offline phone through `handleRequest`, and leaves it offline. */
    async syncOnce(handleRequest) {
      // The first call waits for a sync that a save has started, which fails.
      await phone.requestSync();
      phone.sendRequest = handleRequest;
      await phone.requestSync();
      phone.sendRequest = failOffline;
    },

    /** Discards everything in memory, and resolves when the first screen could render. */
    async restartApp(today = TODAY) {
      phone.sync?.stop();
      const storage = createFakeStorage({
        values: phone.storedValues,
        interceptWrite: commitWrite => phone.interceptWrite(commitWrite),
      });
      phone.records = createRecordStore({storage});
      phone.sync = createSyncEngine({
        records: phone.records,
        sendSyncRequest: body => phone.sendRequest(body),
      });
      await phone.records.load(today);
    },
  };
  await phone.restartApp();
  return phone;
}

/** Starts a phone and completes its first pull through `sendRequest`. */
export async function startSyncedPhone(sendRequest) {
  const phone = await startPhone(sendRequest);
  await phone.requestSync();
  return phone;
}
