import {createErrorResponse, createFakeApi, fetchUntilAborted} from '../../../test/fakeApi';
import {restoreSession} from '../../../test/sessionStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

beforeEach(() => jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate']}));
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

const respondAsProxy = async () => new Response('<h1>Authorization Required</h1>', {status: 401});
const rejectKeychainCall = () => Promise.reject(new Error('The Keychain is unavailable'));

test('sign-out does not wait for the server', async () => {
  const {store, signOut} = await restoreSession();

  signOut();

  expect(store.getState().account).toBeNull();
});

test('the request that revokes the token outlives the session', async () => {
  const fetch = jest.fn(async () => new Response(null, {status: 204}));
  const {signOut} = await restoreSession({fetch});

  await signOut();

  const [[{method, url, signal}]] = fetch.mock.calls;
  expect([method, url, signal.aborted]).toEqual(['DELETE', 'http://localhost/auth/session', false]);
});

test('closing an account aborts its requests in flight', async () => {
  const fetch = jest.fn(fetchUntilAborted);
  const {account} = await restoreSession({fetch});
  account.api.get('/account/messages').catch(() => {});

  await account.close();

  expect(fetch.mock.calls[0][0].signal.aborted).toBe(true);
});

test('a closed account sends no request', async () => {
  const {account} = await restoreSession({fetch: async () => Response.json({})});

  await account.close();

  await expect(account.api.post('/groups')).rejects.toMatchObject({code: 'cancelled'});
});

test('sign-out resolves when the token cannot be cleared', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const {signOut} = await restoreSession({
    fetch: async () => Response.json({}),
    tokenStorage: {clearSession: rejectKeychainCall},
  });

  await expect(signOut()).resolves.toBeUndefined();
});

test('a request succeeds when its renewed token cannot be stored', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const {account} = await restoreSession({
    fetch: async () => Response.json({id: 'group-1'}, {headers: {'X-Session-Token': 'token-2'}}),
    tokenStorage: {saveSession: rejectKeychainCall},
  });

  expect(await account.api.post('/groups')).toEqual({id: 'group-1'});
});

test('any response retries a sync that found the server unreachable', async () => {
  const api = await createFakeApi({records: [], entitlement: 'active'});
  const fetch = jest.fn(api.fetch).mockRejectedValueOnce(new TypeError('Network request failed'));
  const {account} = await restoreSession({fetch});
  await account.sync.requestSync();

  await account.api.get('/groups');

  expect(account.sync.state.getState().isSyncing).toBe(true);
});

test('a proxy’s 401 does not sign out', async () => {
  const {store, account} = await restoreSession({fetch: respondAsProxy});

  await account.sync.requestSync();

  expect(store.getState().account).toBe(account);
});

test.each([
  ['no response', () => Promise.reject(new TypeError('Network request failed')), 2],
  ['a proxy’s 401', respondAsProxy, 2],
  ['the server’s 401', async () => createErrorResponse(401, 'unauthorized'), 1],
  ['a 204', async () => new Response(null, {status: 204}), 1],
])(
  'a revocation that got %s is retried only if it may have failed',
  async (_, respond, requestCount) => {
    const fetch = jest.fn(respond);
    const {signOut, retryRevocations} = await restoreSession({fetch});
    await signOut();
    await jest.advanceTimersByTimeAsync(0);

    await retryRevocations();

    const headers = fetch.mock.calls.map(([request]) => request.headers.get('Authorization'));
    expect(headers).toEqual(Array(requestCount).fill('Bearer token-1'));
  },
);
