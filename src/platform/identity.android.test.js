import {GoogleSignin} from '@react-native-google-signin/google-signin';
import {identity} from './identity.android';

jest.mock('react-native-config', () => ({GOOGLE_WEB_CLIENT_ID: 'web-client-id'}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));

beforeEach(() => {
  const data = {idToken: 'google-jwt', user: {givenName: 'Sam'}};
  GoogleSignin.signIn.mockResolvedValue({type: 'success', data});
});

test('returns the ID token and the given name', async () => {
  expect(await identity.requestCredential()).toEqual({
    provider: 'google',
    identityToken: 'google-jwt',
    displayName: 'Sam',
  });
});

test('requests a token whose audience is the web client', async () => {
  await identity.requestCredential();

  expect(GoogleSignin.configure).toHaveBeenCalledWith({webClientId: 'web-client-id'});
});

test('cancelling resolves to null', async () => {
  GoogleSignin.signIn.mockResolvedValue({type: 'cancelled', data: null});

  expect(await identity.requestCredential()).toBeNull();
});
