import {createStore} from 'zustand/vanilla';
import {CodedError} from '../../domain/CodedError';
import fieldBounds from '../../domain/fieldBounds.json';
import {createApiClient} from '../api/createApiClient';
import {createTokenRevoker} from './createTokenRevoker';
import {openAccount} from './openAccount';
import {applySignInResponse, listStoredAccounts} from './storedAccounts';

async function requestSession(services, credential) {
  const storedAccounts = (await listStoredAccounts())
    .slice(0, fieldBounds.SignInRequest.storedAccounts.maxItems)
    .map(({userId, owner}) => ({userId, owner}));
  return createApiClient(services).post('/auth/session', {body: {...credential, storedAccounts}});
}

/** The sign-in state. `account` is null while signed out. */
export function createSessionStore(services) {
  const {identity, notifications, share, tokenStorage} = services;
  const {revokeToken, retryRevocations} = createTokenRevoker(services);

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
      retryRevocations,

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
          const response = await requestSession(services, credential);
          // The end of the previous session would otherwise clear this token or these records.
          await lastCleanup;
          await applySignInResponse(response);
          const {userId, token} = response;
          await tokenStorage.saveSession({userId, token});
          await startSession({userId, token});
        }
      },

      async signOut() {
        const {account} = get();
        await Promise.all([
          revokeToken(account.getToken()),
          endSession(account, {shouldErase: true}),
        ]);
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
