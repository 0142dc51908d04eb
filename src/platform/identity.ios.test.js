import {appleAuth} from '@invertase/react-native-apple-authentication';
import {identity} from './identity.ios';

const performRequest = jest.spyOn(appleAuth, 'performRequest');
const RESPONSE = {identityToken: 'apple-jwt', authorizationCode: 'code', fullName: null};

const createAppleError = code => Object.assign(new Error(`AuthorizationError ${code}`), {code});

test('a first sign-in returns the token, the authorization code and the given name', async () => {
  performRequest.mockResolvedValue({...RESPONSE, fullName: {givenName: 'Sam'}});

  expect(await identity.requestCredential()).toMatchObject({
    provider: 'apple',
    identityToken: 'apple-jwt',
    authorizationCode: 'code',
    displayName: 'Sam',
  });
});

test('the server gets the nonce that the library hashed for Apple', async () => {
  performRequest.mockResolvedValue(RESPONSE);

  const {nonce} = await identity.requestCredential();

  expect(nonce).toHaveLength(36);
  expect(performRequest).toHaveBeenLastCalledWith(expect.objectContaining({nonce}));
});

test('cancelling resolves to null', async () => {
  performRequest.mockRejectedValue(createAppleError('1001'));

  expect(await identity.requestCredential()).toBeNull();
});

test('any other failure rejects', async () => {
  performRequest.mockRejectedValue(createAppleError('1004'));

  await expect(identity.requestCredential()).rejects.toMatchObject({code: '1004'});
});
