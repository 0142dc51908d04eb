import {expect, test} from '@playwright/test';
import {createFakeEntitlement} from '../../dev/fakeReceipts';
import {buildRide} from '../../test/rideRecords';
import {openApp, openTab, pressButton, switchStandIns} from '../support/app';
import {
  authorizeStrava,
  connectHealth,
  connectStrava,
  createAthlete,
  getConnectionCard,
  openConnections,
  syncStrava,
} from '../support/connections';
import {createRider} from '../support/riders';
import {captureScreen} from './captureScreen';

async function captureCard(page, cardName, expectedText, name) {
  const card = getConnectionCard(page, cardName);
  await expect(card).toContainText(expectedText);
  // Scrolls at the smaller size, where the card can be below the fold.
  await page.setViewportSize({width: 320, height: 568});
  await card.evaluate(element => element.scrollIntoView({block: 'nearest'}));
  await captureScreen(page, `connections-${name}`);
}

test('Strava states', async ({page}) => {
  const athlete = createAthlete();
  await openApp(page, {rider: await createRider()});
  await openConnections(page);
  await captureCard(page, 'Strava', 'Off', 'off');
  await authorizeStrava(page, athlete, ['Public activities', 'Private activities']);
  await captureCard(page, 'Strava', 'leave them ticked', 'strava-scope-missing');
  await authorizeStrava(page, athlete, ['Private activities']);
  await captureCard(page, 'Strava', 'Connected', 'strava-public-only');
  await athlete.revokeAccess();
  await syncStrava(page);
  await captureCard(page, 'Strava', 'Expired', 'strava-expired');
  await connectStrava(page, athlete);
  await switchStandIns(page, {storeEntitlement: createFakeEntitlement('expired')});
  await page.getByText('Imports are paused').waitFor();
  await captureScreen(page, 'connections-locked');
  await switchStandIns(page, {isOffline: true});
  await pressButton(page, 'Disconnect Strava');
  await pressButton(page, 'Disconnect and remove');
  await captureScreen(page, 'connections-disconnect-offline');
});

test('loading and no answer', async ({page}) => {
  await page.route('**/strava/connection', () => {});
  await openApp(page, {rider: await createRider(), settings: {healthPermission: 'unsupported'}});
  await openConnections(page);
  await captureScreen(page, 'connections-loading');
  await page.route('**/strava/connection', route => route.fulfill({status: 503}));
  await captureCard(page, 'Strava', 'Retry', 'no-answer');
});

test('Health states', async ({page}) => {
  await openApp(page, {rider: await createRider(), settings: {healthPermission: 'no_data'}});
  await openConnections(page);
  await connectHealth(page);
  const textByMode = {
    no_data: 'Nothing to read yet',
    partly_granted: 'Not allowed',
    denied: 'No access',
    not_installed: 'Not installed',
    failing: 'could not be read',
  };
  for (const [healthPermission, expectedText] of Object.entries(textByMode)) {
    await switchStandIns(page, {healthPermission});
    await captureCard(page, 'Health', expectedText, `health-${healthPermission}`);
  }
});

test('imported rides', async ({page}) => {
  const records = [buildRide(-1, {name: 'Creek beds'}), buildRide(1)];
  await openApp(page, {rider: await createRider({records}), time: '07:02'});
  await openConnections(page);
  await connectStrava(page);
  await connectHealth(page);
  await captureScreen(page, 'connections-connected');
  await pressButton(page, 'Back');
  await captureScreen(page, 'connections-today');
  await openTab(page, 'Ride');
  await pressButton(page, 'Open pre-ride plan');
  await captureScreen(page, 'connections-heart-rate');
  await pressButton(page, 'Back');
  await pressButton(page, /Creek beds/);
  await captureScreen(page, 'connections-ride-summary');
  await pressButton(page, 'Edit result');
  await captureScreen(page, 'connections-result');
  await pressButton(page, /^From Strava/);
  await captureScreen(page, 'connections-picker');
  await page.getByRole('checkbox', {checked: true}).click();
  await pressButton(page, 'Done');
  await captureScreen(page, 'connections-result-unmatched');
});
