import {defineConfig} from '@playwright/test';
import {launchOptions} from './e2e/support/chromium';
import {getMiddayTimeZone} from './e2e/support/timeZone';

// With PREVIEW_URL the tests use a running `npm run dev` instead of starting their own.
const {PREVIEW_URL, DATABASE_URL = 'postgresql:///roost_dev', E2E_PORT = '8200'} = process.env;
const metroPort = Number(E2E_PORT) + 1;
const baseURL = PREVIEW_URL ?? `http://localhost:${metroPort}`;

const databaseUrl = new URL(DATABASE_URL);
databaseUrl.pathname += '_e2e';

// The tests, the browser and the server share a time zone in which the run starts at midday, so it
// never crosses midnight. Each worker loads this file again, and inherits the first result.
if (!PREVIEW_URL) {
  process.env.E2E_TIME_ZONE ??= getMiddayTimeZone(new Date());
  process.env.TZ = process.env.E2E_TIME_ZONE;
}

export default defineConfig({
  testDir: 'e2e',
  testIgnore: 'screenshots/**',
  outputDir: `${__dirname}/build/e2e`,
  globalSetup: require.resolve('./e2e/support/waitForPreview'),
  fullyParallel: true,
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 15_000},
  use: {
    baseURL,
    launchOptions,
    locale: 'en-GB',
    timezoneId: process.env.E2E_TIME_ZONE,
    actionTimeout: 30_000,
    viewport: {width: 390, height: 844},
    contextOptions: {reducedMotion: 'reduce'},
    screenshot: 'only-on-failure',
  },
  webServer: PREVIEW_URL
    ? undefined
    : {
        command: 'npm run dev',
        cwd: __dirname,
        url: baseURL,
        env: {PORT: E2E_PORT, METRO_PORT: String(metroPort), DATABASE_URL: databaseUrl.href},
        gracefulShutdown: {signal: 'SIGTERM', timeout: 5000},
      },
});
