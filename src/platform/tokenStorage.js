import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const service = 'app.roost.rider.session';

export const tokenStorage = {
  async loadSession() {
    const credentials = await getGenericPassword({service});
    return credentials ? {userId: credentials.username, token: credentials.password} : null;
  },
  saveSession: ({userId, token}) =>
    setGenericPassword(userId, token, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  clearSession: () => resetGenericPassword({service}),
};
