import {createFakeSocket} from '../../../test/fakeSocket';
import {createSocketClient} from '../api/createSocketClient';
import {createDeviceStorage} from './createDeviceStorage';
import {openChatQueue} from './openChatQueue';

beforeEach(() => jest.useFakeTimers());

function createFakeDeviceStorage(overrides) {
  const values = new Map();
  return createDeviceStorage({
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
    ...overrides,
  });
}

/** `failures` answer the first events: an Error is a lost acknowledgement, an object a refusal. */
async function openQueue({deviceStorage = createFakeDeviceStorage(), failures = []} = {}) {
  const fakeSocket = createFakeSocket(async () => {
    const error = await failures.shift();
    return error instanceof Error ? Promise.reject(error) : {error};
  });
  const socket = createSocketClient({config: {}, createSocket: () => fakeSocket}, {onError() {}});
  const queue = await openChatQueue({deviceStorage, socket});
  return {
    ...queue,
    addTexts: (...texts) => Promise.all(texts.map(text => queue.addMessage({groupId: 'g', text}))),
    listSentEvents: () => fakeSocket.sentEvents.map(({event}) => event),
    listSent: field => fakeSocket.sentEvents.map(({payload}) => payload[field]),
    async connectAndWait(durationMs = 0) {
      fakeSocket.connect();
      await jest.advanceTimersByTimeAsync(durationMs);
    },
  };
}

test('messages queued offline are sent in order after a restart', async () => {
  const deviceStorage = createFakeDeviceStorage();
  await (await openQueue({deviceStorage})).addTexts('First', 'Second');
  const queue = await openQueue({deviceStorage});

  await queue.connectAndWait();

  expect(queue.listSent('text')).toEqual(['First', 'Second']);
});

test('an acknowledged message is gone after a restart', async () => {
  const deviceStorage = createFakeDeviceStorage();
  const queue = await openQueue({deviceStorage});
  await queue.addTexts('First');

  await queue.connectAndWait();

  expect((await openQueue({deviceStorage})).state.getState()).toEqual([]);
});

test('a lost acknowledgement repeats the message with the same clientId', async () => {
  const queue = await openQueue({failures: [new Error('timeout')]});
  await queue.addTexts('First');
  const [{clientId}] = queue.state.getState();

  await queue.connectAndWait(5000);

  expect(queue.listSent('clientId')).toEqual([clientId, clientId]);
});

test('a later message waits for the retry of an earlier one', async () => {
  const queue = await openQueue({failures: [{code: 'service_unavailable'}]});
  await queue.addTexts('First', 'Second');

  await queue.connectAndWait(5000);

  expect(queue.listSent('text')).toEqual(['First', 'First', 'Second']);
});

test('a rate limit delays the retry by retryAfterSeconds', async () => {
  const failures = [{code: 'rate_limited', details: {retryAfterSeconds: 40}}];
  const queue = await openQueue({failures});
  await queue.addTexts('First');

  await queue.connectAndWait(39_000);

  expect(queue.listSent('text')).toEqual(['First']);
});

test('a refused message is kept as failed and does not block the next', async () => {
  const queue = await openQueue({failures: [{code: 'validation_failed'}]});
  await queue.addTexts('First', 'Second');

  await queue.connectAndWait();

  expect(queue.state.getState()).toMatchObject([{text: 'First', errorCode: 'validation_failed'}]);
});

test('removing the messages of one group keeps those of another', async () => {
  const queue = await openQueue();
  await queue.addMessage({groupId: 'group-1', text: 'First'});
  await queue.addMessage({groupId: 'group-2', text: 'Second'});

  await queue.removeGroupMessages('group-1');

  expect(queue.state.getState()).toMatchObject([{text: 'Second'}]);
});

test('a message that cannot be stored is rejected', async () => {
  const setItem = () => Promise.reject(new Error('disk full'));
  const queue = await openQueue({deviceStorage: createFakeDeviceStorage({setItem})});

  await expect(queue.addTexts('First')).rejects.toMatchObject({code: 'storage_failed'});
});

test('closing cancels the retry', async () => {
  const queue = await openQueue({failures: [new Error('timeout')]});
  await queue.addTexts('First');
  await queue.connectAndWait();

  queue.close();

  expect(jest.getTimerCount()).toBe(0);
});

test.each([
  ['acknowledged', undefined],
  ['lost', new Error('timeout')],
  ['refused', {code: 'internal_error'}],
])('a message deleted in flight and then %s is deleted on the server', async (_name, failure) => {
  const delayedFailure = new Promise(resolve => setTimeout(resolve, 1000, failure));
  const queue = await openQueue({failures: [delayedFailure]});
  await queue.addTexts('Wrong group');
  await queue.connectAndWait();

  await queue.deleteMessage(queue.state.getState()[0]);
  await queue.connectAndWait(6000);

  expect(queue.listSentEvents()).toEqual(['chat:send', 'chat:delete']);
});

test('a message deleted offline is not sent after a restart', async () => {
  const deviceStorage = createFakeDeviceStorage();
  const offlineQueue = await openQueue({deviceStorage});
  await offlineQueue.addTexts('Wrong group');
  await offlineQueue.deleteMessage(offlineQueue.state.getState()[0]);
  const queue = await openQueue({deviceStorage});

  await queue.connectAndWait();

  expect(queue.listSentEvents()).toEqual(['chat:delete']);
});

test('a refused deletion is repeated', async () => {
  const queue = await openQueue({failures: [{code: 'internal_error'}]});
  await queue.connectAndWait();

  await queue.deleteMessage({groupId: 'g', clientId: 'first'});
  await queue.connectAndWait(5000);

  expect(queue.listSentEvents()).toEqual(['chat:delete', 'chat:delete']);
});
