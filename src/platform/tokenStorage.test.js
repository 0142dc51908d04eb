import {getGenericPassword, setGenericPassword} from 'react-native-keychain';
import {tokenStorage} from './tokenStorage';

jest.mock('react-native-keychain', () => {
  const credentialsByService = new Map();
  return {
    ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly'},
    getGenericPassword: jest.fn(async ({service}) => credentialsByService.get(service) ?? false),
    resetGenericPassword: async ({service}) => credentialsByService.delete(service),
    setGenericPassword: jest.fn(async (username, password, {service}) =>
      credentialsByService.set(service, {username, password}),
    ),
  };
});

beforeEach(() => tokenStorage.saveSession({userId: 'user-1', token: 'session-token'}));

test('loads the saved session', async () => {
  expect(await tokenStorage.loadSession()).toEqual({userId: 'user-1', token: 'session-token'});
});

test('has no session after it is cleared', async () => {
  await tokenStorage.clearSession();

  expect(await tokenStorage.loadSession()).toBeNull();
});

test('a backup cannot move the session to another phone', () => {
  const [, , options] = setGenericPassword.mock.lastCall;

  expect(options.accessible).toBe('AccessibleAfterFirstUnlockThisDeviceOnly');
});

test('a session that cannot be decrypted counts as signed out', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  getGenericPassword.mockRejectedValueOnce(new Error('Decryption failed'));

  expect(await tokenStorage.loadSession()).toBeNull();
});

test('an unrevoked token outlasts the session', async () => {
  await tokenStorage.saveUnrevokedTokens(['session-token']);

  await tokenStorage.clearSession();

  expect(await tokenStorage.loadUnrevokedTokens()).toEqual(['session-token']);
});
