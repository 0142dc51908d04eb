import {CodedError} from '../../src/domain/CodedError';
import {createDrink, deleteDrink, updateDrink} from './drinkChanges';
import {createFakeSyncServer} from './fakeSyncServer';
import {failOffline, failWrite, flushPromises, installFakeTimers, startPhone} from './testPhone';

let server;
let phone;
let otherPhone;

beforeEach(async () => {
  installFakeTimers();
  server = createFakeSyncServer({pageSize: 2});
  phone = await startPhone(jest.fn(server.handleRequest));
  otherPhone = await startPhone(server.handleRequest);
});

const createDrinksWithIds = ids => [...ids].map(id => createDrink(id));

/** Starts a sync and returns a function that lets its first response arrive. */
async function startDelayedSync() {
  let deliverResponse;
  phone.sendRequest.mockImplementationOnce(async body => {
    const response = await server.handleRequest(body);
    return new Promise(resolve => {
      deliverResponse = () => resolve(response);
    });
  });
  const syncing = phone.requestSync();
  await flushPromises();
  return async () => {
    deliverResponse();
    await syncing;
  };
}

describe('sending', () => {
  test('a save reaches another phone without a sync request', async () => {
    await phone.records.save(() => [createDrink('a')]);
    await flushPromises();
    await otherPhone.requestSync();
    expect(otherPhone.listDrinks()).toEqual([{id: 'a', date: '2027-06-15', volumeMl: 250}]);
  });

  test('a save made offline is sent after a restart', async () => {
    phone.sendRequest = failOffline;
    await phone.saveAndSync(createDrink('a'));
    phone.sendRequest = server.handleRequest;
    await phone.restartApp();
    await phone.requestSync();
    await otherPhone.requestSync();
    expect(otherPhone.listDrinkIds()).toEqual(['a']);
  });

  test('a mutation whose response was lost is not applied again', async () => {
    await phone.requestSync();
    phone.sendRequest.mockImplementationOnce(body => server.handleRequest(body).then(failOffline));
    await phone.saveAndSync(createDrink('a'));
    await otherPhone.saveAndSync(deleteDrink('a'));
    await phone.requestSync();
    expect(phone.listDrinks()).toEqual([]);
  });

  test('a save made during a request is sent by the same sync', async () => {
    const finishSync = await startDelayedSync();
    await phone.records.save(() => [createDrink('a')]);
    await finishSync();
    await otherPhone.requestSync();
    expect(otherPhone.listDrinkIds()).toEqual(['a']);
  });

  test('a confirmed record keeps its identity', async () => {
    await phone.records.save(() => [createDrink('a')]);
    const pendingDrink = phone.getDrink('a');
    await phone.requestSync();
    expect(phone.getDrink('a')).toBe(pendingDrink);
  });

  test('a sync with no changes writes nothing', async () => {
    await phone.saveAndSync(createDrink('a'));
    phone.interceptWrite = jest.fn();
    await phone.requestSync();
    expect(phone.interceptWrite).not.toHaveBeenCalled();
  });
});

describe('conflicts', () => {
  beforeEach(async () => {
    await phone.saveAndSync(createDrink('a'));
    await otherPhone.requestSync();
  });

  test('overlapping edits of different fields both win', async () => {
    await Promise.all([
      phone.saveAndSync(updateDrink('a', {volumeMl: 500})),
      otherPhone.saveAndSync(updateDrink('a', {date: '2027-06-14'})),
    ]);
    await phone.requestSync();
    expect(phone.listDrinks()).toEqual([{id: 'a', date: '2027-06-14', volumeMl: 500}]);
  });

  test('a stale edit does not restore a deleted record', async () => {
    await otherPhone.saveAndSync(deleteDrink('a'));
    await phone.saveAndSync(updateDrink('a', {volumeMl: 500}));
    expect(phone.listDrinks()).toEqual([]);
  });
});

describe('a rejected mutation among valid ones', () => {
  beforeEach(() =>
    phone.saveAndSync(createDrink('a'), createDrink('b', {volumeMl: -1}), createDrink('c')),
  );

  test('is the only one undone', () => {
    expect(phone.listDrinkIds()).toEqual(['a', 'c']);
  });

  test('is kept with its fields across a restart', async () => {
    await phone.restartApp();
    expect(phone.getState().rejections).toMatchObject([
      {collection: 'drinks', id: 'b', fields: {volumeMl: -1}, error: {code: 'validation_failed'}},
    ]);
  });

  test('stays dismissed after a restart', async () => {
    await phone.records.dismissRejection(phone.getState().rejections[0].mutationId);
    expect(phone.getState().rejections).toEqual([]);
    await phone.restartApp();
    expect(phone.getState().rejections).toEqual([]);
  });
});

describe('paging', () => {
  beforeEach(() => otherPhone.saveAndSync(...createDrinksWithIds('abcde')));

  const failSecondRequest = () =>
    phone.sendRequest
      .mockImplementationOnce(server.handleRequest)
      .mockImplementationOnce(failOffline);

  test('a new phone pulls every page', async () => {
    await phone.requestSync();
    expect(phone.listDrinkIds()).toEqual(['a', 'b', 'c', 'd', 'e']);
    expect(phone.getState().hasCompletedFirstPull).toBe(true);
  });

  test('an interrupted first pull is not complete', async () => {
    failSecondRequest();
    await phone.requestSync();
    expect(phone.getState().hasCompletedFirstPull).toBe(false);
  });

  test('an interrupted pull resumes from its cursor', async () => {
    failSecondRequest();
    await phone.requestSync();
    await phone.restartApp();
    await phone.requestSync();
    expect(phone.sync.state.getState().receivedCount).toBe(3);
  });

  test('an applied save stays visible until its page arrives', async () => {
    await phone.requestSync();
    await otherPhone.saveAndSync(...createDrinksWithIds('fgh'));
    failSecondRequest();
    await phone.saveAndSync(createDrink('z'));
    expect(phone.listDrinkIds().join('')).toBe('abcdefgz');
  });
});

describe('failures', () => {
  test('a failed sync is retried', async () => {
    phone.sendRequest.mockImplementationOnce(failOffline);
    await phone.saveAndSync(createDrink('a'));
    expect(phone.sync.state.getState().error.code).toBe('offline');
    await jest.runAllTimersAsync();
    expect(phone.sync.state.getState().error).toBeNull();
    expect(phone.getState().pendingCount).toBe(0);
  });

  test('a 401 is not retried', async () => {
    phone.sendRequest.mockRejectedValue(new CodedError({code: 'unauthorized'}));
    await phone.requestSync();
    expect(jest.getTimerCount()).toBe(0);
  });

  test('a response without results fails the sync and keeps the batch', async () => {
    phone.sendRequest = body => server.handleRequest({...body, mutations: []});
    await phone.saveAndSync(createDrink('a'));
    expect(phone.sync.state.getState().error.code).toBe('internal_error');
    expect(phone.getState().pendingCount).toBe(1);
  });

  test('a page that cannot be stored is reported and not shown', async () => {
    await otherPhone.saveAndSync(createDrink('a'));
    phone.interceptWrite = failWrite;
    await phone.requestSync();
    expect(phone.sync.state.getState().error.code).toBe('storage_failed');
    expect(phone.listDrinks()).toEqual([]);
  });
});

describe('stopping', () => {
  test.each([
    ['stop', () => phone.sync.stop()],
    ['close', () => phone.records.close()],
    ['erase', () => phone.records.erase()],
  ])('a response that arrives after %s is not stored', async (_, interruptSync) => {
    await otherPhone.saveAndSync(createDrink('a'));
    const finishSync = await startDelayedSync();
    await interruptSync();
    await finishSync();
    expect(phone.storedValues.size).toBe(0);
  });

  test('stop cancels the retry', async () => {
    phone.sendRequest = failOffline;
    await phone.requestSync();
    phone.sync.stop();
    expect(jest.getTimerCount()).toBe(0);
  });
});
