import {spawnSync} from 'node:child_process';

const SETTINGS = {
  API_URL: 'https://api.roost.example',
  TERMS_URL: 'https://roost.example/terms',
  PRIVACY_URL: 'https://roost.example/privacy',
  SUPPORT_EMAIL: 'support@roost.example',
  GOOGLE_WEB_CLIENT_ID: 'web-client-id',
  APP_STORE_ID: '1234567890',
};
const SIGNING_ENVIRONMENT = {
  ROOST_KEYSTORE_PATH: '/keys/upload.keystore',
  ROOST_KEYSTORE_PASSWORD: 'keystore-password',
  ROOST_KEY_ALIAS: 'upload',
  ROOST_KEY_PASSWORD: 'key-password',
};

function runCheck(platform, {settings, env} = {}) {
  const dotenvLines = Object.entries({...SETTINGS, ...settings})
    .filter(([, value]) => value !== undefined)
    .map(entry => entry.join('='));
  const {status, stderr} = spawnSync(
    process.execPath,
    [`${__dirname}/checkReleaseSettings.mjs`, platform, ...dotenvLines],
    {encoding: 'utf8', env: {...SIGNING_ENVIRONMENT, ...env}},
  );
  return {status, message: stderr.trim()};
}

test.each(['ios', 'android'])('accepts complete %s settings', platform => {
  expect(runCheck(platform)).toEqual({status: 0, message: ''});
});

test.each([
  ['http://localhost:8000', '"http://localhost:8000"'],
  ['https://', '"https://"'],
  [undefined, '""'],
])('rejects the API address %s', (apiUrl, expectedValue) => {
  expect(runCheck('ios', {settings: {API_URL: apiUrl}})).toEqual({
    status: 1,
    message: `error: API_URL in .env.production must be an https URL, got ${expectedValue}`,
  });
});

test('requires the Google client id on Android only', () => {
  const settings = {GOOGLE_WEB_CLIENT_ID: undefined};

  expect(runCheck('ios', {settings}).status).toBe(0);
  expect(runCheck('android', {settings}).status).toBe(1);
});

test('names a missing Android signing variable', () => {
  expect(runCheck('android', {env: {ROOST_KEY_ALIAS: ''}})).toEqual({
    status: 1,
    message: 'error: ROOST_KEY_ALIAS is not set in the environment',
  });
});
