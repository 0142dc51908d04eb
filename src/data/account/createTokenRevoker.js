import {SIGNED_OUT_CODES} from '../../domain/CodedError';
import {createTaskQueue} from '../../domain/createTaskQueue';
import {createApiClient} from '../api/createApiClient';

/** Keeps each signed-out token in secure storage until the server has revoked it. */
export function createTokenRevoker(services) {
  const {tokenStorage} = services;
  const enqueueTask = createTaskQueue();

  function writeTokens(updateTokens) {
    return enqueueTask(async () => {
      const tokens = updateTokens(await tokenStorage.loadUnrevokedTokens());
      await tokenStorage.saveUnrevokedTokens(tokens);
    }).catch(console.error);
  }

  async function sendRevocation(token) {
    try {
      await createApiClient(services, {getToken: () => token}).delete('/auth/session');
    } catch (error) {
      if (!SIGNED_OUT_CODES.includes(error.code)) {
        return;
      }
    }
    await writeTokens(tokens => tokens.filter(storedToken => storedToken !== token));
  }

  return {
    /** Resolves once `token` is stored, without waiting for the server. */
    revokeToken(token) {
      const write = writeTokens(tokens => [...tokens, token]);
      sendRevocation(token);
      return write;
    },

    async retryRevocations() {
      const tokens = await tokenStorage.loadUnrevokedTokens();
      await Promise.all(tokens.map(sendRevocation));
    },
  };
}
