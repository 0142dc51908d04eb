import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const service = 'app.roost.rider.session';

export const tokenStorage = {
  async loadSession() {
    // Android's Keystore can lose its key. Signing in again replaces the entry and keeps all records.
    const credentials = await getGenericPassword({service}).catch(console.error);
    return credentials ? {userId: credentials.username, token: credentials.password} : null;
  },
  saveSession: ({userId, token}) =>
    setGenericPassword(userId, token, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  clearSession: () => resetGenericPassword({service}),
};
