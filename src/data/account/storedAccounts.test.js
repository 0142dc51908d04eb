import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {clearAllMockStorages} from '@react-native-async-storage/async-storage/jest';
import {createErrorResponse, createFakeApi} from '../../../test/fakeApi';
import {restoreSession} from '../../../test/sessionStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

const OWNER = {identityDigest: 'digest-1', verifiedAt: '2027-06-15T07:00:00Z'};
const DRINK = {collection: 'drinks', id: 'drink-1', fields: {date: '2027-06-15', volumeMl: 250}};

beforeEach(() => {
  jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate']});
  clearAllMockStorages();
});

/** Syncs a drink as user-1. `signInAgain` then ends the session with a 401 and signs in. */
async function startPhone() {
  const handleSignIn = jest.fn();
  const api = await createFakeApi({
    records: [DRINK],
    entitlement: 'active',
    routes: {
      'GET /auth/owner': () => OWNER,
      'GET /groups': () => createErrorResponse(401, 'unauthorized'),
      'POST /auth/session': handleSignIn,
    },
  });
  const {store, account, signIn} = await restoreSession({fetch: api.fetch});
  await account.sync.requestSync();
  await jest.advanceTimersByTimeAsync(0);

  async function signInAgain(userId, storedAccountStatuses) {
    await Promise.allSettled([store.getState().account?.api.get('/groups')]);
    handleSignIn.mockReturnValue({userId, token: 'token-2', owner: OWNER, storedAccountStatuses});
    await signIn();
    return handleSignIn.mock.lastCall[0].body;
  }

  async function listDrinkIds() {
    const {records} = store.getState().account;
    await records.waitUntilFullyLoaded();
    const {snapshot} = records.state.getState();
    return snapshot.listAll('drinks').map(({id}) => id);
  }

  return {store, signInAgain, listDrinkIds};
}

test('sign-in names the stored account and the owner that was fetched for it', async () => {
  const {signInAgain} = await startPhone();

  const {storedAccounts} = await signInAgain('user-1', {'user-1': 'owned'});

  expect(storedAccounts).toEqual([{userId: 'user-1', owner: OWNER}]);
});

test.each([
  ['user-1', 'owned', ['drink-1']],
  ['user-1', 'unrelated', ['drink-1']],
  ['user-1', 'deleted', []],
  ['user-2', 'owned', ['drink-1']],
  ['user-2', 'unrelated', []],
  ['user-2', 'deleted', []],
])('%s, for whom the stored account is %s, has the drinks %j', async (userId, status, expected) => {
  const {signInAgain, listDrinkIds} = await startPhone();

  await signInAgain(userId, {'user-1': status});

  expect(await listDrinkIds()).toEqual(expected);
});

test('a deleted account is erased at the next sign-in', async () => {
  const {signInAgain} = await startPhone();

  await signInAgain('user-2', {'user-1': 'deleted'});

  expect(await createAsyncStorage('roost-user-1').getAllKeys()).toEqual([]);
});

test('another rider’s sign-in leaves the records for their owner', async () => {
  const {signInAgain, listDrinkIds} = await startPhone();
  await signInAgain('user-2', {'user-1': 'unrelated'});

  await signInAgain('user-3', {'user-1': 'owned', 'user-2': 'unrelated'});

  expect(await listDrinkIds()).toEqual(['drink-1']);
});

test('sign-out removes the account from the index', async () => {
  const {store, signInAgain} = await startPhone();
  await store.getState().signOut();

  const {storedAccounts} = await signInAgain('user-2', {});

  expect(storedAccounts).toEqual([]);
});
