import {test} from '@playwright/test';
import {
  chooseOption,
  fillField,
  openApp,
  openTab,
  pressButton,
  switchStandIns,
} from '../support/app';
import {completeOnboarding, signInAsNewRider} from '../support/onboarding';
import {createRider} from '../support/riders';
import {captureScreen} from './captureScreen';

test('sign-in, onboarding and paywall', async ({page}) => {
  await openApp(page);
  await page.getByText('Continue with Apple').waitFor();
  await captureScreen(page, 'entry-sign-in');
  await signInAsNewRider(page);
  await completeOnboarding(page, stepIndex =>
    captureScreen(page, `entry-onboarding-${stepIndex + 1}`),
  );
  await page.getByText('Start free trial').waitFor();
  await captureScreen(page, 'entry-paywall');
  await switchStandIns(page, {billingMode: 'failing'});
  await chooseOption(page, /^Yearly/);
  await pressButton(page, 'Subscribe yearly');
  await captureScreen(page, 'entry-paywall-failed');
  await switchStandIns(page, {billingMode: 'slow'});
  await pressButton(page, 'Subscribe yearly');
  await captureScreen(page, 'entry-paywall-pending');
});

test('onboarding field errors', async ({page}) => {
  await openApp(page);
  await signInAsNewRider(page);
  await chooseOption(page, /^Motocross/);
  await pressButton(page, 'Continue');
  await chooseOption(page, /^Pro/);
  await pressButton(page, 'Continue');
  await chooseOption(page, 'Imperial');
  await fillField(page, 'Weight', '8o');
  await fillField(page, 'Height, feet', '5.11');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'entry-onboarding-errors');
});

test('first pull pending', async ({page}) => {
  await page.route('**/sync', () => {});
  await openApp(page);
  await signInAsNewRider(page);
  await page.getByText('Getting your records').waitFor();
  await captureScreen(page, 'entry-restore');
});

test('first pull failed', async ({page}) => {
  await page.route('**/sync', route => route.abort());
  await openApp(page);
  await signInAsNewRider(page);
  await page.getByRole('button', {name: 'Retry'}).waitFor();
  await captureScreen(page, 'entry-restore-failed');
});

test('sign-in while offline', async ({page}) => {
  await openApp(page, {settings: {isOffline: true}});
  await signInAsNewRider(page);
  await captureScreen(page, 'entry-sign-in-offline');
});

test('paywall of a lapsed rider', async ({page}) => {
  const rider = await createRider({entitlement: 'expired'});
  await openApp(page, {rider, settings: {billingMode: 'slow'}});
  await pressButton(page, 'See plans');
  await captureScreen(page, 'entry-paywall-loading');
  await page.getByText('Subscribe yearly').waitFor();
  await captureScreen(page, 'entry-paywall-lapsed');
  await switchStandIns(page, {billingMode: 'normal', isOffline: true});
  await pressButton(page, 'Subscribe yearly');
  await page.getByText('Finish activating').waitFor();
  await captureScreen(page, 'entry-paywall-paid');
});

test('crash', async ({page}) => {
  await openApp(page, {rider: await createRider()});
  // Without this method, listing the season's phases throws.
  await page.evaluate(() => delete Array.prototype.findLastIndex);
  await openTab(page, 'Train');
  await page.getByText('Restart Roost').waitFor();
  await captureScreen(page, 'entry-crash');
  await page.reload();
  await pressButton(page, 'Settings');
  await page.getByText('Share error report').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-crash-report');
});

test('update required', async ({page}) => {
  await openApp(page, {rider: await createRider()});
  await page.route(`${process.env.API_URL}/**`, route =>
    route.fulfill({status: 426, json: {code: 'update_required', message: ''}}),
  );
  await pressButton(page, 'Add 500 ml of water');
  await page.getByText('Time to update').waitFor();
  await captureScreen(page, 'entry-update-required');
});
