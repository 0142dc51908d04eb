import {expect, test} from '@playwright/test';
import {buildRide} from '../test/rideRecords';
import {
  chooseOption,
  fillField,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
  switchStandIns,
} from './support/app';
import {fetchServerRecords} from './support/riders';
import {openRideTab} from './support/rides';

const LONG_RIDE = {plannedMin: 300, tempC: 18};

for (const [unitSystem, legVolume] of [
  ['metric', '2 L'],
  ['imperial', '68 fl oz'],
]) {
  test(`a pack list built offline in ${unitSystem} units survives a restart and syncs`, async ({
    page,
  }) => {
    const rider = await openRideTab(page, {
      profile: {unitSystem},
      records: [buildRide(2, LONG_RIDE)],
    });
    await switchStandIns(page, {isOffline: true});
    await pressButton(page, 'Open pre-ride plan');
    await pressButton(page, /^Service stops/);
    await pressButton(page, 'Save stops');
    await pressButton(page, /^My products/);
    await pressButton(page, 'Add product');
    await pressButton(page, /^From the label/);
    await fillField(page, 'Name', 'Cola gel');
    await chooseOption(page, 'Gel');
    await fillField(page, 'Carbs', '25');
    await fillField(page, 'Sodium', '50');
    await pressButton(page, 'Save');
    await expect(getVisibleText(page, 'Product saved')).toBeVisible();
    await page.reload();
    await openTab(page, 'Ride');
    await pressButton(page, 'Open pre-ride plan');

    await expect(
      page.getByLabel(`Service. 12:30 · for 2 h 30 min. ${legVolume}, 5 scoops, 2 × Cola gel`),
    ).toBeVisible();
    await switchStandIns(page, {isOffline: false});
    await expect
      .poll(() => fetchServerRecords(rider, 'fuelProducts'))
      .toMatchObject([{name: 'Cola gel', carbsG: 25}]);
    expect(await fetchServerRecords(rider, 'rides')).toMatchObject([{serviceStopsMin: [150]}]);
  });
}

test('a pack logged on two offline phones counts once', async ({page, browser}) => {
  const ride = buildRide(-1, {...LONG_RIDE, status: 'completed', serviceStopsMin: [150]});
  const rider = await openRideTab(page, {records: [ride]});
  const secondPage = await browser.newPage();
  await openApp(secondPage, {rider});
  await openTab(secondPage, 'Ride');

  for (const [phone, share] of [
    [page, 'Had all'],
    [secondPage, 'Half'],
  ]) {
    await switchStandIns(phone, {isOffline: true});
    await pressButton(phone, /^Quarry loop/);
    await chooseOption(phone, share);
    await expect(getVisibleText(phone, 'Logged as food and water')).toBeVisible();
  }
  for (const phone of [page, secondPage]) {
    await Promise.all([
      phone.waitForResponse('**/sync'),
      switchStandIns(phone, {isOffline: false}),
    ]);
  }

  await expect.poll(() => fetchServerRecords(rider, 'drinks')).toMatchObject([{volumeMl: 2000}]);
  expect(await fetchServerRecords(rider, 'foodEntries')).toMatchObject([{carbsG: 150}]);
  await secondPage.close();
});

test('a pack answered with None can be logged after all', async ({page}) => {
  const rider = await openRideTab(page, {
    records: [buildRide(-1, {...LONG_RIDE, status: 'completed'})],
  });
  await pressButton(page, /^Quarry loop/);
  await chooseOption(page, 'None');
  await expect
    .poll(() => fetchServerRecords(rider, 'rides'))
    .toMatchObject([{pack: {fluidMl: 4000}}]);
  await chooseOption(page, 'Most');

  await expect.poll(() => fetchServerRecords(rider, 'drinks')).toMatchObject([{volumeMl: 3000}]);
});

test("Today's water goal adds the planned fluid of the day's ride", async ({page}) => {
  await openRideTab(page, {records: [buildRide(0)]});
  await openTab(page, 'Today');

  await expect(page.getByText(/4,880\sml/)).toBeVisible();
});
