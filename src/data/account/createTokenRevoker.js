import {SIGNED_OUT_CODES} from '../../domain/CodedError';
import {createApiClient} from '../api/createApiClient';

/** Keeps each signed-out token in secure storage until the server has revoked it. */
export function createTokenRevoker(services) {
  const {tokenStorage} = services;
  let lastWrite = Promise.resolve();

  function writeTokens(updateTokens) {
    const write = lastWrite.then(async () => {
      const tokens = updateTokens(await tokenStorage.loadUnrevokedTokens());
      await tokenStorage.saveUnrevokedTokens(tokens);
    });
    lastWrite = write.catch(console.error);
    return lastWrite;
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
