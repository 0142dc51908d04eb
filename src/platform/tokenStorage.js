import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const SESSION_SERVICE = 'app.roost.rider.session';
const UNREVOKED_TOKENS_SERVICE = 'app.roost.rider.unrevoked-tokens';

// Android's Keystore can lose its key. Signing in again replaces the entry and keeps all records.
const loadCredentials = service => getGenericPassword({service}).catch(console.error);

const saveCredentials = (service, username, password) =>
  setGenericPassword(username, password, {
    service,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });

export const tokenStorage = {
  async loadSession() {
    const credentials = await loadCredentials(SESSION_SERVICE);
    return credentials ? {userId: credentials.username, token: credentials.password} : null;
  },
  saveSession: ({userId, token}) => saveCredentials(SESSION_SERVICE, userId, token),
  clearSession: () => resetGenericPassword({service: SESSION_SERVICE}),

  async loadUnrevokedTokens() {
    const credentials = await loadCredentials(UNREVOKED_TOKENS_SERVICE);
    return credentials ? JSON.parse(credentials.password) : [];
  },
  saveUnrevokedTokens: tokens =>
    saveCredentials(UNREVOKED_TOKENS_SERVICE, 'tokens', JSON.stringify(tokens)),
};
