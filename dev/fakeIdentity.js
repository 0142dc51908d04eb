import {Platform} from 'react-native';
import {createStore} from 'zustand/vanilla';
import {createTestCredential} from './testRiders';

/** While a sign-in waits, holds the `resolve(riderName)` that the rider chooser calls. */
export const signInRequest = createStore(() => ({resolve: null}));

export const fakeIdentity = {
  provider: Platform.OS === 'android' ? 'google' : 'apple',

  async requestCredential() {
    const riderName = await new Promise(resolve => signInRequest.setState({resolve}));
    signInRequest.setState({resolve: null});
    return riderName ? createTestCredential(riderName) : null;
  },
};
