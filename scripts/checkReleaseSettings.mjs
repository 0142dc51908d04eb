// Gradle and Xcode run this in a release build: checkReleaseSettings.mjs <platform> <dotenv text>...
import {parseEnv} from 'node:util';
import {exitWithMessage} from './lib/processes.mjs';

const URL_SETTINGS = ['API_URL', 'TERMS_URL', 'PRIVACY_URL'];
const REQUIRED_SETTINGS = {
  ios: ['SUPPORT_EMAIL', 'APP_STORE_ID'],
  android: ['SUPPORT_EMAIL', 'GOOGLE_WEB_CLIENT_ID'],
};
const SIGNING_VARIABLES = {
  ios: [],
  android: [
    'ROOST_KEYSTORE_PATH',
    'ROOST_KEYSTORE_PASSWORD',
    'ROOST_KEY_ALIAS',
    'ROOST_KEY_PASSWORD',
  ],
};

const isHttpsUrl = text => URL.canParse(text) && text.startsWith('https://');

const [platform, ...dotenvLines] = process.argv.slice(2);
const settings = parseEnv(dotenvLines.join('\n'));
const errors = [
  ...URL_SETTINGS.filter(name => !isHttpsUrl(settings[name])).map(
    name => `${name} in .env.production must be an https URL, got "${settings[name] ?? ''}"`,
  ),
  ...REQUIRED_SETTINGS[platform]
    .filter(name => !settings[name])
    .map(name => `${name} is not set in .env.production`),
  ...SIGNING_VARIABLES[platform]
    .filter(name => !process.env[name])
    .map(name => `${name} is not set in the environment`),
];
if (errors.length > 0) {
  // Xcode lists a line as a build error when it has this prefix.
  exitWithMessage(errors.map(message => `error: ${message}`).join('\n'));
}
