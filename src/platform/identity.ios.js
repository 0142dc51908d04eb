import {appleAuth} from '@invertase/react-native-apple-authentication';
import {v4 as createUuid} from 'uuid';

export const identity = {
  provider: 'apple',

  /** Resolves to the body of POST /auth/session, or to null if the rider cancels. */
  async requestCredential() {
    // The library sends Apple the SHA-256 of the nonce; the server compares against the raw value.
    const nonce = createUuid();
    try {
      const {identityToken, authorizationCode, fullName} = await appleAuth.performRequest({
        requestedOperation: appleAuth.Operation.LOGIN,
        requestedScopes: [appleAuth.Scope.FULL_NAME],
        nonce,
      });
      return {
        provider: 'apple',
        identityToken,
        authorizationCode,
        nonce,
        displayName: fullName?.givenName || null,
      };
    } catch (error) {
      if (error.code === appleAuth.Error.CANCELED) {
        return null;
      }
      throw error;
    }
  },
};
