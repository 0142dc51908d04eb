import {failOffline, failWrite, flushPromises, startPhone, TODAY} from '../testPhone';

const COLLECTIONS = ['drinks', 'profiles', 'weightEntries'];

/** The real client, on a network and a disk that advance only when an action says so. */
export async function startSimulatedPhone(handleRequest) {
  const storedChanges = [];
  const abandonedRequests = [];
  let connection = null;
  let writeFault = null;
  let crashKind = null;
  let hasCorruptValue = false;
  let today = TODAY;

  const phone = await startPhone(
    body =>
      new Promise(resolve => {
        connection = {body, resolve};
      }),
  );

  phone.interceptWrite = async commit => {
    if (!writeFault || writeFault.skipCount-- > 0) {
      return commit();
    }
    const {kind} = writeFault;
    writeFault = null;
    if (kind === 'diskFull') {
      failWrite();
    }
    if (kind === 'crashAfterWrite') {
      commit();
    }
    crashKind = kind;
    return new Promise(() => {});
  };

  function getVisibleRecords() {
    const {snapshot} = phone.getState();
    return Object.fromEntries(
      COLLECTIONS.flatMap(collection =>
        snapshot.listAll(collection).map(({id, ...fields}) => [`${collection}/${id}`, fields]),
      ),
    );
  }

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
    const recordsBeforeRestart = getVisibleRecords();
    phone.sync.stop();
    dropConnection();
    await phone.restartApp(today);
    await phone.records.waitUntilFullyLoaded();
    // A crash can fall between a transaction and the update of memory.
    if (!crashKind && !hasCorruptValue) {
      expect(getVisibleRecords()).toEqual(recordsBeforeRestart);
    }
    crashKind = null;
  }

  const actions = {
    deliverRequest,
    dropConnection,
    restartApp,
    async saveChanges(changes) {
      const saving = phone.records
        .save(() => changes)
        .then(
          () => true,
          () => false,
        );
      // After a crash the save never settles.
      const isSuccessful = await Promise.race([saving, flushPromises()]);
      if (isSuccessful || crashKind === 'crashAfterWrite') {
        storedChanges.push(...changes);
      }
    },
    startSync() {
      phone.requestSync();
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
    setClock(date) {
      today = date;
    },
    scheduleWriteFault(fault) {
      writeFault = {...fault};
    },
    corruptConfirmedValue(keyIndex) {
      const keys = [...phone.storedValues.keys()].filter(key => /^(shard:|checkpoint)/.test(key));
      if (keys.length > 0) {
        phone.storedValues.set(keys[keyIndex % keys.length], '{"formatVer');
        hasCorruptValue = true;
      }
    },
  };

  return {
    /** The changes of every save that succeeded, or that was written just before a crash. */
    storedChanges,
    getVisibleRecords,
    getState: phone.getState,

    async runAction(type, argument) {
      jest.setSystemTime(new Date(today));
      await actions[type](argument);
      await flushPromises();
      if (crashKind) {
        await restartApp();
      }
    },

    async syncWithoutFaults() {
      writeFault = null;
      dropConnection();
      await flushPromises();
      phone.sendRequest = handleRequest;
      await phone.requestSync();
      expect(phone.sync.state.getState().error).toBeNull();
    },
  };
}
