import {randomUUID} from 'node:crypto';
import {test} from '@playwright/test';
import {openTab, pressButton, switchStandIns} from '../support/app';
import {openFoodTab} from '../support/food';
import {logResultDuringOtherChange} from '../support/unsavedChanges';
import {captureScreen} from './captureScreen';

const OTHER_CHANGES = {
  refused: {operation: 'update', fields: {fieldSize: 20}},
  edited: {operation: 'update', fields: {notes: 'Dusty', distanceKm: 58}},
  deleted: {operation: 'delete'},
};

Object.entries(OTHER_CHANGES).forEach(([reason, otherChange]) => {
  test(`an unsaved change: ${reason}`, async ({page}) => {
    await logResultDuringOtherChange(page, otherChange);
    await page.getByRole('button', {name: 'Review'}).waitFor();
    await captureScreen(page, `unsaved-${reason}-today`);
    await pressButton(page, 'Review');
    await captureScreen(page, `unsaved-${reason}`);
  });
});

test('a recipe edited on two phones', async ({page}) => {
  const values = {kcalPer100g: 130, proteinPer100g: 3, carbsPer100g: 28, fatPer100g: 0};
  const [rice, beans, corn] = ['Rice, white, cooked', 'Black beans', 'Sweetcorn'].map(name => ({
    ...values,
    name,
    source: 'manual',
    portions: [],
    isDrink: false,
    grams: 200,
  }));
  const fields = {name: 'Burrito bowl', servingCount: 2, editDate: '2027-01-01'};
  const recipe = {
    collection: 'recipes',
    id: 'bowl',
    fields: {...fields, ingredients: [rice, beans]},
  };
  const rider = await openFoodTab(page, {records: [recipe]});
  await switchStandIns(page, {isOffline: true});
  await pressButton(page, /^My foods/);
  await pressButton(page, /^Burrito bowl/);
  await page.getByRole('textbox', {name: /Rice/}).fill('400');
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');
  await openTab(page, 'Today');
  const mutation = {
    ...recipe,
    mutationId: randomUUID(),
    operation: 'update',
    fields: {ingredients: [rice, beans, corn]},
  };
  await rider.api.post('/sync', {body: {cursor: 0, mutations: [mutation]}});
  await switchStandIns(page, {isOffline: false});
  await pressButton(page, 'Review');
  await captureScreen(page, 'unsaved-recipe');
});
