import {screen} from '@testing-library/react-native';
import {buildFood, buildSavedFood} from '../../../test/foodRecords';
import {chooseOption, fillField, pressButton} from '../../../test/interactions';
import {renderFoodTab} from '../../../test/renderFoodTab';

async function openSavedFood() {
  const result = await renderFoodTab({
    records: [buildSavedFood(buildFood('Flapjak'), {isFavorite: true})],
  });
  await pressButton(/^My foods/);
  await chooseOption('Foods');
  await pressButton(/^Flapjak/);
  return result;
}

test('a renamed food replaces the old one and stays a favourite', async () => {
  const {waitForRecords} = await openSavedFood();
  await fillField('Name', 'Flapjack');
  await pressButton('Save');
  expect(await waitForRecords('savedFoods', {name: 'Flapjack'})).toMatchObject([
    {isFavorite: true},
  ]);
});

test('a food can be deleted', async () => {
  await openSavedFood();
  await pressButton('Delete');
  expect(await screen.findByText('No foods yet')).toBeOnTheScreen();
});
