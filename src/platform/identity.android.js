import {GoogleSignin} from '@react-native-google-signin/google-signin';
import Config from 'react-native-config';

export const identity = {
  provider: 'google',

  /** Resolves to the body of POST /auth/session, or to null if the rider cancels. */
  async requestCredential() {
    GoogleSignin.configure({webClientId: Config.GOOGLE_WEB_CLIENT_ID});
    await GoogleSignin.hasPlayServices();
    // Without this, Google reuses the previous account and never shows the account chooser.
    await GoogleSignin.signOut();
    const {type, data} = await GoogleSignin.signIn();
    return type === 'success'
      ? {provider: 'google', identityToken: data.idToken, displayName: data.user.givenName}
      : null;
  },
};
