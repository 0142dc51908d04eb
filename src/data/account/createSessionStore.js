import {createStore} from 'zustand/vanilla';
import {createApiClient} from '../api/createApiClient';
import {openAccount} from './openAccount';

/** The sign-in state. `account` is null while signed out. */
export function createSessionStore(services) {
  const {identity, tokenStorage} = services;

  return createStore((set, get) => {
    async function startSession(session) {
      const account = await openAccount({
        services,
        session,
        onUnauthorized: error => endSession({shouldErase: error.code === 'account_deleted', error}),
      });
      set({account, signOutError: null});
    }

    async function endSession({shouldErase, error = null}) {
      const {account} = get();
      if (!account) {
        return;
      }
      set({account: null, signOutError: error});
      await Promise.all([
        shouldErase ? account.erase() : account.close(),
        tokenStorage.clearSession(),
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
        // Sign-out must work offline. The token is erased either way, and expires unless renewed.
        await get()
          .account.api.delete('/auth/session')
          .catch(() => {});
        await endSession({shouldErase: true});
      },

      async deleteAccount() {
        await get().account.api.delete('/account');
        await endSession({shouldErase: true});
      },
    };
  });
}
