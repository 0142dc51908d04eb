import {test} from '@playwright/test';
import {buildSavedFood, OAT_BAR} from '../../test/foodRecords';
import {buildRide} from '../../test/rideRecords';
import {chooseOption, fillField, openTab, pressButton} from '../support/app';
import {openRideTab} from '../support/rides';
import {captureScreen, scrollToText} from './captureScreen';

const LONG_RIDE = {name: 'Long ride', plannedMin: 300, tempC: 18};
const HOT_MOTO = {
  name: 'Sandhill MX',
  type: 'race',
  plannedMin: 15,
  intensity: 5,
  tempC: 35,
  humidityPct: 65,
};

test('pack list', async ({page}) => {
  const pastRides = [240, 225, 260, undefined].map((crampOnsetMin, index) =>
    buildRide(-7 * (index + 1), {
      ...LONG_RIDE,
      status: 'completed',
      didCramp: Boolean(crampOnsetMin),
      crampOnsetMin,
    }),
  );
  await openRideTab(page, {
    profile: {weightKg: 88, packSizeMl: 3000},
    records: [buildRide(2, LONG_RIDE), ...pastRides],
  });
  await pressButton(page, 'Open pre-ride plan');
  await captureScreen(page, 'fuel-plan-over-capacity');
  await pressButton(page, /^Service stops/);
  await pressButton(page, 'Add a stop');
  await captureScreen(page, 'fuel-stops');
  await pressButton(page, 'Remove Service 2');
  await pressButton(page, 'Save stops');
  await scrollToText(page, 'Finish');
  await captureScreen(page, 'fuel-plan-settings');
  await pressButton(page, 'Back');
  await pressButton(page, 'Open pre-ride plan');
  await captureScreen(page, 'fuel-plan');
});

test('heat', async ({page}) => {
  await openRideTab(page, {
    profile: {unitSystem: 'imperial'},
    records: [
      buildRide(1, HOT_MOTO),
      buildRide(3, {name: 'Desert loop', plannedMin: 330, tempC: 33}),
      buildRide(8, {...HOT_MOTO, name: 'Clay Pit Classic'}),
    ],
  });
  await captureScreen(page, 'fuel-heat-ride-tab');
  await pressButton(page, /^Desert loop/);
  await captureScreen(page, 'fuel-heat-high');
  await chooseOption(page, 'Each hour');
  await scrollToText(page, 'Each hour');
  await captureScreen(page, 'fuel-hours');
  await pressButton(page, 'Back');
  await pressButton(page, 'Open pre-ride plan');
  await captureScreen(page, 'fuel-heat-dangerous');
  await pressButton(page, 'Know the signs of heat stroke');
  await captureScreen(page, 'fuel-heat-signs');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await openTab(page, 'Today');
  await scrollToText(page, 'Next ride');
  await captureScreen(page, 'fuel-heat-today');
});

test('products', async ({page}) => {
  await openRideTab(page, {records: [buildRide(2, LONG_RIDE), buildSavedFood(OAT_BAR)]});
  await pressButton(page, 'Open pre-ride plan');
  await pressButton(page, /^My products/);
  await captureScreen(page, 'fuel-products');
  await pressButton(page, 'Change saltiness or carbs');
  await captureScreen(page, 'fuel-needs');
  await pressButton(page, 'Close');
  await pressButton(page, 'Add product');
  await captureScreen(page, 'fuel-product-sources');
  await pressButton(page, /^Scan a barcode/);
  await captureScreen(page, 'fuel-product-scan');
  await pressButton(page, 'Close');
  await pressButton(page, 'Add product');
  await pressButton(page, /^From a saved food/);
  await captureScreen(page, 'fuel-product-saved-foods');
  await pressButton(page, /^Oat bar/);
  await chooseOption(page, 'Bar');
  await captureScreen(page, 'fuel-product-from-food');
  await pressButton(page, 'Save');
  await pressButton(page, /^Drink mix/);
  await fillField(page, 'Name', 'Mountain Goat Endurance Formula, lemon and lime, caffeine free');
  await fillField(page, 'Sodium', '5000');
  await pressButton(page, 'Save');
  await captureScreen(page, 'fuel-product-error');
  await fillField(page, 'Sodium', '90');
  await pressButton(page, 'Save');
  await pressButton(page, /^Salt tab/);
  await page.getByRole('switch', {name: 'Use in pack lists'}).click();
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');
  await scrollToText(page, 'Each hour');
  await captureScreen(page, 'fuel-plan-shortfall');
});

test('after the ride', async ({page}) => {
  await openRideTab(page, {records: [buildRide(-1, LONG_RIDE)]});
  await pressButton(page, 'Log result');
  await chooseOption(page, 'Yes');
  await page.getByRole('checkbox', {name: 'Thighs'}).click();
  await pressButton(page, 'Increase Began after');
  await chooseOption(page, 'Mild');
  await scrollToText(page, 'How much of your pack did you have?');
  await captureScreen(page, 'fuel-result');
  await pressButton(page, 'Save result');
  await pressButton(page, /^Long ride/);
  await chooseOption(page, 'Half');
  await captureScreen(page, 'fuel-summary');
  await pressButton(page, 'Enter exact amounts');
  await captureScreen(page, 'fuel-intake');
});

test('fuelling up', async ({page}) => {
  const race = buildRide(1, {...LONG_RIDE, name: 'Granite Scramble', type: 'race', intensity: 4});
  await openRideTab(page, {records: [race]});
  await openTab(page, 'Food');
  await captureScreen(page, 'fuel-carb-load-offer');
  await page.getByRole('switch', {name: 'Fuel up for Granite Scramble'}).click();
  await captureScreen(page, 'fuel-carb-load');
  await pressButton(page, /Why this target/);
  await captureScreen(page, 'fuel-carb-load-target');
});
