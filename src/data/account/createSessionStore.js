import {createStore} from 'zustand/vanilla';
import {CodedError} from '../../domain/CodedError';
import {createApiClient} from '../api/createApiClient';
import {openAccount} from './openAccount';

/** The sign-in state. `account` is null while signed out. */
export function createSessionStore(services) {
  const {identity, notifications, share, tokenStorage} = services;

  return createStore((set, get) => {
    async function startSession(session) {
      const account = await openAccount({
        services,
        session,
        onUnauthorized: error =>
          endSession(account, {shouldErase: error.code === 'account_deleted', error}),
      });
      set({account, signOutError: null});
    }

    // A 401 can end the session while sign-out is in flight, so this can run twice for `account`.
    async function endSession(account, {shouldErase, error = null}) {
      set({account: null, signOutError: error});
      await Promise.all([
        shouldErase ? account.erase() : account.close(),
        tokenStorage.clearSession(),
        notifications.cancelAll(),
        share.deleteSharedFiles(),
      ]);
    }

    return {
      isLoading: true,
      loadError: null,
      account: null,
      signOutError: null,

      async restoreSession() {
        try {
          const session = await tokenStorage.loadSession();
          if (session) {
            await startSession(session);
          }
          set({isLoading: false});
        } catch (loadError) {
          set({loadError});
        }
      },

      async signIn() {
        const credential = await identity.requestCredential();
        if (credential) {
          const {userId, token} = await createApiClient(services).post('/auth/session', {
            body: credential,
          });
          await tokenStorage.saveSession({userId, token});
          await startSession({userId, token});
        }
      },

      async signOut() {
        const {account} = get();
        // Sign-out must work offline. The token is erased either way, and expires unless renewed.
        await account.api.delete('/auth/session').catch(() => {});
        await endSession(account, {shouldErase: true});
      },

      async deleteAccount() {
        const {account} = get();
        await account.api.delete('/account');
        const error = new CodedError({
          code: 'account_deleted',
          message: 'DELETE /account succeeded',
        });
        await endSession(account, {shouldErase: true, error});
      },
    };
  });
}
