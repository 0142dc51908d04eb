import {screen} from '@testing-library/react-native';
import {buildFoodEntry, buildFoodResponse, buildRecipe} from '../../../test/foodRecords';
import {fillField, pressButton} from '../../../test/interactions';
import {buildMeal} from '../../../test/readinessRecords';
import {renderFoodTab, TODAY} from '../../../test/renderFoodTab';

test('a saved meal is logged again in two actions', async () => {
  await renderFoodTab({
    records: [buildFoodEntry({date: TODAY, meal: 'dinner'}), buildMeal(TODAY, 500)],
  });
  await pressButton('More for Dinner');
  await pressButton(/^Save as a recipe/);
  await fillField('Recipe name', 'Usual dinner');
  await pressButton('Save');

  await pressButton('Search food');
  await pressButton('Add Usual dinner');
  expect(await screen.findByText('Snacks · 705 kcal')).toBeOnTheScreen();
});

test('a recipe is built from searched ingredients', async () => {
  await renderFoodTab({routes: {'GET /food/search': () => [buildFoodResponse('Beans')]}});
  await pressButton(/^My foods/);
  await pressButton('New recipe');
  await fillField('Recipe name', 'Stew');
  await fillField('Servings', '4');
  await pressButton('Add ingredient');
  await fillField('Search food', 'beans');
  await pressButton(/^Beans/);
  await fillField('Amount', '800');
  await pressButton('Add to recipe');
  await pressButton('Save');
  expect(await screen.findByText('1 serving · 200 kcal')).toBeOnTheScreen();
});

test('a recipe needs an ingredient', async () => {
  await renderFoodTab();
  await pressButton(/^My foods/);
  await pressButton('New recipe');
  await pressButton('Save');
  expect(await screen.findByText('Add at least one ingredient.')).toBeOnTheScreen();
});

describe('a saved recipe', () => {
  beforeEach(async () => {
    await renderFoodTab({records: [buildRecipe()]});
    await pressButton(/^My foods/);
    await pressButton(/^Chilli/);
    await fillField('Amount of Beans', '600');
  });

  test('can be edited', async () => {
    await pressButton('Save');
    expect(await screen.findByText('1 serving · 355 kcal')).toBeOnTheScreen();
  });

  test('can be deleted', async () => {
    await pressButton('Delete');
    expect(await screen.findByText('Cook it once, log it in a tap')).toBeOnTheScreen();
  });
});
