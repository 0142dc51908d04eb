import {createStore} from 'zustand/vanilla';
import {CodedError} from '../../domain/CodedError';
import {createApiClient} from '../api/createApiClient';
import {openAccount} from './openAccount';

/** The sign-in state. `account` is null while signed out. */
export function createSessionStore(services) {
  const {identity, notifications, share, tokenStorage} = services;

  return createStore((set, get) => {
    let lastCleanup;

    async function startSession(session) {
      const account = await openAccount({
        services,
        session,
        onUnauthorized: error =>
          endSession(account, {shouldErase: error.code === 'account_deleted', error}),
      });
      set({account, signOutError: null});
    }

    /** Never rejects, because no screen of `account` remains to show a failure. */
    async function endSession(account, {shouldErase, error = null}) {
      set({account: null, signOutError: error});
      const steps = [
        shouldErase ? account.erase() : account.close(),
        tokenStorage.clearSession(),
        notifications.cancelAll(),
        share.deleteSharedFiles(),
      ];
      lastCleanup = Promise.all(steps.map(step => step.catch(console.error)));
      await lastCleanup;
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
          // The end of the previous session would otherwise clear this token or these records.
          await lastCleanup;
          await tokenStorage.saveSession({userId, token});
          await startSession({userId, token});
        }
      },

      async signOut() {
        const {account} = get();
        // Sign-out does not wait for the server. An unrevoked token is erased here, and expires.
        account.revokeToken().catch(() => {});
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
