import {DAY_MS} from '../../../src/domain/dates';
import {applyChangeToFields} from '../../../src/domain/records/recordFields';
import {failOffline, failWrite, flushPromises, startPhone} from '../testPhone';

/**
 * The real client, on a network and a disk that advance only when an action says so.
 * `onChangeSaved` receives each change that reached the disk, with the `visibleFields` before it.
 */
export async function startSimulatedPhone({handleRequest, getTimeMs, onChangeSaved}) {
  const abandonedRequests = [];
  let connection = null;
  let writeFault = null;
  let crashKind = null;
  let hasCorruptValue = false;
  let clockErrorDays = 0;

  const openConnection = body =>
    new Promise(resolve => {
      connection = {body, resolve};
    });
  const phone = await startPhone(openConnection);
  const listStoredKeys = () =>
    [...phone.storedValues].filter(([, text]) => text).map(([key]) => key);
  const listRides = () => phone.getState().snapshot.listAll('rides');

  phone.interceptWrite = async commitWrite => {
    if (!writeFault || writeFault.skipCount-- > 0) {
      return commitWrite();
    }
    const {kind} = writeFault;
    writeFault = null;
    if (kind === 'diskFull') {
      failWrite();
    }
    if (kind === 'crashAfterWrite') {
      commitWrite();
    }
    crashKind = kind;
    return new Promise(() => {});
  };

  /** A request that has not reached the server may still arrive after later ones. */
  function dropConnection() {
    if (connection && !connection.response) {
      abandonedRequests.push(connection.body);
    }
    connection?.resolve(failOffline());
    connection = null;
  }

  async function deliverRequest() {
    if (connection) {
      connection.response ??= await handleRequest(connection.body);
    }
  }

  async function restartApp() {
    const recordsBeforeRestart = listRides();
    phone.sync.stop();
    dropConnection();
    await phone.restartApp(new Date().toISOString().slice(0, 10));
    await flushPromises();
    // A crash can fall between a transaction and the update of memory.
    if (!crashKind && !hasCorruptValue) {
      expect(listRides()).toEqual(recordsBeforeRestart);
    }
    crashKind = null;
  }

  const actions = {
    deliverRequest,
    dropConnection,
    restartApp,
    async saveChanges(changes) {
      const ridesById = new Map(listRides().map(ride => [ride.id, ride]));
      const previousKeys = new Set(listStoredKeys());
      // After a crash the save never settles, so its outcome is read from storage.
      phone.records.save(() => changes).catch(() => {});
      await flushPromises();
      const isNewSegment = key => key.startsWith('outbox:') && !previousKeys.has(key);
      if (listStoredKeys().some(isNewSegment)) {
        changes.forEach(change => {
          const visibleFields = ridesById.get(change.id);
          ridesById.set(change.id, applyChangeToFields(visibleFields, change));
          onChangeSaved({...change, visibleFields});
        });
      }
    },
    startSync() {
      phone.requestSync();
    },
    async completeSync() {
      writeFault = null;
      dropConnection();
      await flushPromises();
      phone.sendRequest = handleRequest;
      await phone.requestSync();
      phone.sendRequest = openConnection;
      expect(phone.sync.state.getState().error).toBeNull();
    },
    async deliverResponse() {
      await deliverRequest();
      connection?.resolve(connection.response);
      connection = null;
    },
    async deliverAbandonedRequest() {
      if (abandonedRequests.length > 0) {
        await handleRequest(abandonedRequests.shift());
      }
    },
    setClockError(dayCount) {
      clockErrorDays = dayCount;
    },
    scheduleWriteFault(fault) {
      writeFault = {...fault};
    },
    corruptConfirmedValue(keyIndex) {
      const keys = listStoredKeys().filter(key => /^(shard:|checkpoint)/.test(key));
      if (keys.length > 0) {
        phone.storedValues.set(keys[keyIndex % keys.length], '{"formatVer');
        hasCorruptValue = true;
      }
    },
  };

  return {
    listRides,
    getState: phone.getState,
    dropAbandonedRequests: () => abandonedRequests.splice(0),

    async runAction(type, argument) {
      jest.setSystemTime(getTimeMs() + clockErrorDays * DAY_MS);
      await actions[type](argument);
      await flushPromises();
      if (crashKind) {
        await restartApp();
      }
    },
  };
}
