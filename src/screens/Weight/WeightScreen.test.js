import {screen} from '@testing-library/react-native';
import {fillField, pressButton} from '../../../test/interactions';
import {buildWeightEntry} from '../../../test/readinessRecords';
import {renderFoodTab, TODAY, YESTERDAY} from '../../../test/renderFoodTab';

async function logWeight(text) {
  await pressButton(/^Weight/);
  await pressButton('Log weight');
  await fillField('Weight', text);
  await pressButton('Save');
}

afterEach(() => jest.useRealTimers());

test('a new weight changes the target of today', async () => {
  await renderFoodTab();
  await logWeight('85');
  await pressButton('Back');
  expect(await screen.findByLabelText('2,562 kcal left')).toBeOnTheScreen();
});

test('a weight in pounds reads back as typed', async () => {
  await renderFoodTab({profile: {unitSystem: 'imperial'}});
  await logWeight('233');
  expect(await screen.findByLabelText('Today 233 lb')).toBeOnTheScreen();
});

test('a weight outside its bounds gets a field error', async () => {
  await renderFoodTab();
  await logWeight('34');
  expect(await screen.findByText('Enter 35 to 200 kg.')).toBeOnTheScreen();
});

test('deleting the latest weight makes the previous one current', async () => {
  await renderFoodTab({records: [buildWeightEntry(YESTERDAY, 78), buildWeightEntry(TODAY, 80)]});
  await pressButton(/^Weight/);
  await pressButton(/^80 kg/);
  await pressButton('Delete');
  await pressButton('Back');
  expect(await screen.findByLabelText('Weight, 78 kg')).toBeOnTheScreen();
});
