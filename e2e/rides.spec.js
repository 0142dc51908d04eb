import {expect, test} from '@playwright/test';
import {buildRaceResult, buildRide} from '../test/rideRecords';
import {
  chooseOption,
  fillField,
  getVisibleText,
  openTab,
  pressButton,
  switchStandIns,
} from './support/app';
import {fetchServerRecords} from './support/riders';
import {openRideTab} from './support/rides';

const getVisibleLabel = (page, label) => page.getByLabel(label).filter({visible: true});

test('acceptance check 3: two hours at 30 °C give a 41% risk and 2,080 ml', async ({page}) => {
  await openRideTab(page, {profile: {sweatRateLph: 1}});
  await pressButton(page, 'Add ride');
  await fillField(page, 'Duration', '120');
  await chooseOption(page, /^Intensity 3/);
  await fillField(page, 'Temperature', '30');
  await fillField(page, 'Humidity', '50');
  await pressButton(page, 'Save ride');
  await pressButton(page, 'Open pre-ride plan');

  await expect(getVisibleText(page, '2.6 L at 30 °C')).toBeVisible();
  await expect(getVisibleLabel(page, 'Fluid: 2,080 ml in total')).toBeVisible();
  await expect(getVisibleLabel(page, 'Sodium: 1,664 mg in total')).toBeVisible();
  await expect(getVisibleText(page, '41%')).toBeVisible();
  await expect(getVisibleText(page, 'Moderate')).toBeVisible();
});

test('acceptance check 8: position 12 in a field of 10 is rejected', async ({page}) => {
  const rider = await openRideTab(page);
  await pressButton(page, /^Log a past ride/);
  await chooseOption(page, 'Race');
  await pressButton(page, 'Save and log result');
  await fillField(page, 'Class', 'Silver');
  await fillField(page, 'Position', '12');
  await fillField(page, 'Field size', '10');
  await pressButton(page, 'Save result');

  await expect(page.getByRole('alert')).toHaveText('With 10 in the field, enter 1 to 10.');
  await expect(page.getByRole('textbox', {name: 'Class'})).toHaveValue('Silver');
  await expect.poll(() => fetchServerRecords(rider, 'rides')).toMatchObject([{status: 'planned'}]);
});

test('a lapsed rider can open the summary of a past ride', async ({page}) => {
  const ride = buildRide(-3, {status: 'completed', distanceKm: 38.4, notes: 'Dusty'});
  await openRideTab(page, {records: [ride], entitlement: 'expired'});
  await pressButton(page, /^Quarry loop/);

  await expect(getVisibleLabel(page, 'Distance 38.4 km')).toBeVisible();
  await expect(getVisibleText(page, 'Dusty')).toBeVisible();
});

test('editing a result leads a lapsed rider to the Paywall', async ({page}) => {
  await openRideTab(page, {records: [buildRaceResult(-3)], entitlement: 'expired'});
  await pressButton(page, /^Pine Hollow Enduro/);
  await pressButton(page, 'Edit result');

  await expect(page.getByRole('radio', {name: /^Monthly/})).toBeVisible();
});

test('Today shows the cramp risk of the next ride', async ({page}) => {
  await openRideTab(page, {records: [buildRide(2)]});
  await openTab(page, 'Today');

  await expect(getVisibleText(page, '41% cramp risk')).toBeVisible();
});

test('a race planned and logged offline in imperial units survives a restart and syncs', async ({
  page,
}) => {
  const rider = await openRideTab(page, {profile: {unitSystem: 'imperial'}});
  await switchStandIns(page, {isOffline: true});

  await test.step('plan the race', async () => {
    await pressButton(page, 'Add ride');
    await chooseOption(page, 'Race');
    await fillField(page, 'Temperature', '86');
    await fillField(page, 'Humidity', '50');
    await pressButton(page, 'Save ride');
    await pressButton(page, 'Open pre-ride plan');
    await pressButton(page, /^Your pack/);
    await chooseOption(page, '50 fl oz');
    await pressButton(page, 'Save pack size');
    await expect(getVisibleLabel(page, 'Fluid: 70 fl oz in total')).toBeVisible();
    await expect(
      getVisibleText(page, 'More than your 50 fl oz pack holds: refill it once.'),
    ).toBeVisible();
  });

  await test.step('take a sweat test', async () => {
    await pressButton(page, /^Measure your sweat rate/);
    await fillField(page, 'Weight before', '180');
    await fillField(page, 'Weight after', '178');
    await fillField(page, 'Fluid drunk', '70');
    await pressButton(page, 'Work out my sweat rate');
    await pressButton(page, 'Update my sweat rate');
    await expect(getVisibleLabel(page, 'Fluid: 81 fl oz in total')).toBeVisible();
  });

  await test.step('log the result and restart', async () => {
    await pressButton(page, 'Ride options');
    await pressButton(page, 'Log result');
    await fillField(page, 'Position', '7');
    await fillField(page, 'Field size', '48');
    await fillField(page, 'Distance', '25');
    await fillField(page, 'Elevation', '3,500');
    await pressButton(page, 'Save result');
    await expect(getVisibleText(page, 'Ahead of 87% of the field')).toBeVisible();
    await page.reload();
    await openTab(page, 'Ride');
    await expect(getVisibleText(page, '25 mi · 3,500 ft')).toBeVisible();
  });

  expect(await fetchServerRecords(rider, 'rides')).toEqual([]);
  await switchStandIns(page, {isOffline: false});
  await expect
    .poll(() => fetchServerRecords(rider, 'rides'))
    .toMatchObject([
      {tempC: 30, distanceKm: 40.2336, elevationM: 1066.8, position: 7, weightBeforeKg: 81.6466266},
    ]);
});

test('Undo restores a deleted ride on the server too', async ({page}) => {
  const rider = await openRideTab(page, {records: [buildRaceResult(-3)]});
  await pressButton(page, /^Pine Hollow Enduro/);
  await pressButton(page, 'Ride options');
  await Promise.all([page.waitForResponse('**/sync'), pressButton(page, 'Delete ride')]);
  await pressButton(page, 'Undo');

  await expect(page.getByRole('button', {name: /^Pine Hollow Enduro/})).toBeVisible();
  await expect.poll(() => fetchServerRecords(rider, 'rides')).toMatchObject([{position: 7}]);
});
