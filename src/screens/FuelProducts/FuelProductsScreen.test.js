import {screen} from '@testing-library/react-native';
import {buildSavedFood, OAT_BAR, OAT_BAR_RESPONSE} from '../../../test/foodRecords';
import {chooseOption, fillField, pressButton, setSwitch} from '../../../test/interactions';
import {renderRidePlan} from '../../../test/rideScreens';
import {expectSyncedRecord} from '../../../test/syncedRecords';

const OWN_MIX = {
  collection: 'fuelProducts',
  id: 'mix',
  fields: {kind: 'mix', name: 'Lemon mix', carbsG: 30, sodiumMg: 550},
};

async function renderProducts(options, rideFields) {
  const result = await renderRidePlan(rideFields, options);
  await pressButton(/^My products/);
  return result;
}

async function startProduct(source) {
  await pressButton('Add product');
  await pressButton(source);
}

test('a product typed from its label goes into the pack list', async () => {
  await renderProducts();
  await startProduct(/^From the label/);
  await fillField('Name', ' Lemon mix ');
  await chooseOption('Drink mix');
  await fillField('Carbs', '30');
  await fillField('Sodium', '550');
  await pressButton('Save');
  await pressButton('Back');

  expect(await screen.findByText('3 scoops of Lemon mix')).toBeVisible();
});

test('a product with neither carbohydrate nor sodium is refused', async () => {
  await renderProducts();
  await startProduct(/^From the label/);
  await fillField('Carbs', '0');
  await pressButton('Save');

  expect(await screen.findByText('A product needs carbs or sodium.')).toBeVisible();
});

test('a saved food is scaled to the weight of one unit', async () => {
  const {api} = await renderProducts({records: [buildSavedFood(OAT_BAR)]});
  await startProduct(/^From a saved food/);
  await pressButton(/^Oat bar/);
  await chooseOption('Bar');
  await fillField('Weight', '40');
  await pressButton('Save');

  await expectSyncedRecord(api, 'fuelProducts', {
    name: 'Oat bar',
    kind: 'bar',
    carbsG: 24.8,
    fatG: 5.6,
  });
});

test('with the camera denied, a typed barcode fills in one portion', async () => {
  const routes = {'GET /food/barcode/05012345678900': () => OAT_BAR_RESPONSE};
  await renderProducts({routes, settings: {cameraPermission: 'denied'}});
  await startProduct(/^Scan a barcode/);
  await fillField('Barcode', '5012345678900');
  await pressButton('Look up');

  expect(await screen.findByText('In one piece · 31 g carbs')).toBeVisible();
});

test('a generic product can be left out of pack lists', async () => {
  await renderProducts();
  await pressButton(/^Drink mix/);
  await setSwitch('Use in pack lists', false);
  await pressButton('Save');
  await pressButton('Back');

  expect(await screen.findByLabelText(/^Start\./)).not.toHaveTextContent(/scoop/);
});

test('deleting the last product of a kind restores the generic one', async () => {
  await renderProducts({records: [OWN_MIX]});
  await pressButton(/^Lemon mix/);
  await pressButton('Delete');

  expect(await screen.findByRole('button', {name: /^Drink mix/})).toBeVisible();
});

test('salty sweat raises the sodium of the plan', async () => {
  await renderProducts({}, {tempC: 20});
  await pressButton('Change saltiness or carbs');
  await chooseOption('Salty');
  await pressButton('Save');
  await pressButton('Back');

  expect(await screen.findByLabelText('Sodium: 1,920 mg in total')).toBeVisible();
});

test('marking the sweat rate as measured removes the cap after the third hour', async () => {
  await renderProducts({profile: {sweatRateLph: 1.6}}, {plannedMin: 300, tempC: 5});
  await pressButton('Change saltiness or carbs');
  await setSwitch('My sweat rate is measured', true);
  await pressButton('Save');
  await pressButton('Back');

  expect(await screen.findByLabelText('Fluid: 6,400 ml in total')).toBeVisible();
});
