import {createSessionStore} from '../src/data/account/createSessionStore';
import {fetchUntilAborted} from './fakeApi';
import {createFakeSocket} from './fakeSocket';

/** Starts a session store that is signed in as user-1, and returns it with its state. */
export async function restoreSession({fetch = fetchUntilAborted, tokenStorage} = {}) {
  let unrevokedTokens = [];
  const store = createSessionStore({
    config: {apiUrl: 'http://localhost', appVersion: '0.1.0'},
    connectivity: {isOnline: () => true, reportOnline() {}},
    createSocket: () => createFakeSocket(),
    fetch,
    identity: {requestCredential: async () => ({provider: 'apple', identityToken: 'identity-1'})},
    notifications: {async cancelAll() {}},
    share: {async deleteSharedFiles() {}},
    tokenStorage: {
      loadSession: async () => ({userId: 'user-1', token: 'token-1'}),
      async saveSession() {},
      async clearSession() {},
      loadUnrevokedTokens: async () => unrevokedTokens,
      async saveUnrevokedTokens(tokens) {
        unrevokedTokens = tokens;
      },
      ...tokenStorage,
    },
  });
  await store.getState().restoreSession();
  return {store, ...store.getState()};
}
