import {expect, test} from '@playwright/test';
import {buildRide} from '../test/rideRecords';
import {
  fillField,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
  switchStandIns,
} from './support/app';
import {
  connectHealth,
  connectStrava,
  createAthlete,
  getConnectionCard,
  openConnections,
  syncStrava,
} from './support/connections';
import {createRider, fetchServerRecords} from './support/riders';

const IMPORTED_RESULT = '38.4 km · 1,120 m · 2:35';

/** Leaves Connections open over the Ride tab. The sample athlete rode yesterday at 10:05. */
async function startWithStrava(page, {records = [buildRide(-1)], athlete, time} = {}) {
  const rider = await createRider({records});
  await openApp(page, {rider, time});
  await openTab(page, 'Ride');
  await openConnections(page);
  return {rider, athlete: await connectStrava(page, athlete)};
}

test('acceptance check 9: a Strava activity fills its ride, and a second sync adds no duplicate', async ({
  page,
}) => {
  const {rider} = await startWithStrava(page);
  await syncStrava(page);
  await pressButton(page, 'Back');

  await expect(getVisibleText(page, IMPORTED_RESULT)).toHaveCount(1);
  await pressButton(page, /Quarry loop/);
  await expect(page.getByLabel('Distance 38.4 km')).toBeVisible();
  await expect(page.getByLabel('Elevation 1,120 m')).toBeVisible();
  await expect(getVisibleText(page, 'Imported from Strava')).toBeVisible();
  expect(await fetchServerRecords(rider, 'rides')).toMatchObject([
    {status: 'completed', stravaActivity: {externalId: '3', distanceKm: 38.4, elevationM: 1120}},
  ]);
});

test('a new activity is imported on return to the foreground', async ({page}) => {
  const athlete = createAthlete();
  await athlete.setActivities([]);
  await startWithStrava(page, {athlete, time: '08:00'});
  await pressButton(page, 'Back');

  await athlete.setActivities([{id: 9}]);
  await page.clock.fastForward('02:00');
  await switchStandIns(page, {});

  await expect(getVisibleText(page, IMPORTED_RESULT)).toBeVisible();
});

test('Log Result takes a chosen activity, and a typed value wins over it', async ({page}) => {
  await startWithStrava(page, {records: [buildRide(-3, {status: 'completed'})]});
  await pressButton(page, 'Back');
  await pressButton(page, /Quarry loop/);
  await pressButton(page, 'Edit result');

  await pressButton(page, /Choose a recording/);
  await page.getByRole('checkbox', {name: /Hill climbs/}).click();
  await pressButton(page, 'Done');
  await fillField(page, 'Elevation', '900');
  await pressButton(page, /^Save/);

  await expect(page.getByLabel('Distance 21.7 km')).toBeVisible();
  await expect(page.getByLabel('Elevation 900 m')).toBeVisible();
});

test('recent heart rate sets the intensity until the rider switches back', async ({page}) => {
  await startWithStrava(page, {records: [buildRide(-1, {name: 'Creek beds'}), buildRide(1)]});
  await pressButton(page, 'Back');
  await pressButton(page, 'Open pre-ride plan');
  await expect(page.getByText('152 bpm on Creek beds')).toBeVisible();
  await expect(page.getByText('4/5 · Race pace')).toBeVisible();

  await page.getByRole('switch', {name: 'Intensity from heart rate'}).click();

  await expect(getVisibleText(page, '41%')).toBeVisible();
});

test('disconnecting removes Strava’s values and keeps the typed ones', async ({page}) => {
  await startWithStrava(page, {records: [buildRide(-1, {elevationM: 900})]});

  await pressButton(page, 'Disconnect Strava');
  await pressButton(page, 'Disconnect and remove');
  await expect(getConnectionCard(page, 'Strava')).toContainText('Off');
  await pressButton(page, 'Back');

  await expect(getVisibleText(page, '900 m')).toBeVisible();
});

test('an activity deleted on Strava disappears from its ride', async ({page}) => {
  const records = [buildRide(-1, {elevationM: 900})];
  const {rider, athlete} = await startWithStrava(page, {records});
  const listRecordings = () => fetchServerRecords(rider, 'recordings');
  await expect.poll(listRecordings).toHaveLength(1);
  await pressButton(page, 'Back');

  await athlete.setActivities([]);
  await athlete.sendEvent({object_type: 'activity', aspect_type: 'delete', object_id: 3});
  await expect.poll(listRecordings).toHaveLength(0);
  await switchStandIns(page, {});

  await expect(getVisibleText(page, '900 m')).toBeVisible();
});

test('revoked access shows as expired and can be reconnected', async ({page}) => {
  const {athlete} = await startWithStrava(page);
  // The import that follows the connection must end before access is revoked.
  await syncStrava(page);
  await athlete.revokeAccess();

  await syncStrava(page);

  await expect(getConnectionCard(page, 'Strava')).toContainText('Expired');
  await connectStrava(page, athlete);
});

test('Health gives a partial score and prefills the check-in, even offline', async ({page}) => {
  await openApp(page, {rider: await createRider(), time: '07:00'});
  await switchStandIns(page, {isOffline: true});
  await openConnections(page);
  await connectHealth(page);
  await pressButton(page, 'Back');

  await expect(getVisibleText(page, 'Partial')).toBeVisible();
  await pressButton(page, /check.in/i);
  await expect(page.getByRole('textbox', {name: /^Sleep/})).toHaveValue('7.5');
  await expect(page.getByText('From Apple Health').first()).toBeVisible();
});
