import {
  buildFood,
  buildFoodResponse,
  buildSavedFood,
  OAT_BAR,
  OAT_BAR_RESPONSE,
} from '../../../test/foodRecords';
import {createSnapshot} from '../records/recordSnapshot';
import {mergeSearchResults} from './foodSearch';

const listNames = foods => foods.map(food => food.name);
const searchFoods = (records, query, responses) =>
  mergeSearchResults({snapshot: createSnapshot(records), query, responses});

test.each([
  ['scr', ['Egg, scrambled']],
  ['scrambled EGGS', ['Egg, scrambled']],
  ['creme brulee', ['Crème brûlée']],
  ['shepherd’s', ["Shepherd's pie"]],
  ['egg (2 oz)', ['Egg, scrambled']],
  ['2 eggs', ['Egg, scrambled']],
  ['shepherdspie', ["Shepherd's pie"]],
  ['100', []],
  ['rambled', []],
])('the query "%s" finds the saved foods %j', (query, expectedNames) => {
  const records = ['Egg, scrambled', 'Crème brûlée', "Shepherd's pie"].map(name =>
    buildSavedFood(buildFood(name)),
  );
  expect(listNames(searchFoods(records, query).savedFoods)).toEqual(expectedNames);
});

test.each([
  ['peas', ['Pea soup']],
  ['fries', ['French fries']],
  ['strawberry', ['Strawberries']],
  ['cookies', ['Cookie']],
])('the singular or plural "%s" matches only the whole word in %j', (query, expectedNames) => {
  const names = [
    'Pea soup',
    'Peanut butter',
    'French fries',
    'Egg, fried',
    'Strawberries',
    'Cookie',
  ];
  const records = names.map(name => buildSavedFood(buildFood(name)));
  expect(listNames(searchFoods(records, query).savedFoods)).toEqual(expectedNames);
});

test('favourites come first, then the latest', () => {
  const records = [
    buildSavedFood(buildFood('Rice cake'), {date: '2027-01-01', isFavorite: true}),
    buildSavedFood(buildFood('Rice, brown'), {date: '2027-02-01'}),
    buildSavedFood(buildFood('Rice, white'), {date: '2027-03-01'}),
  ];
  const {savedFoods} = searchFoods(records, 'rice');
  expect(listNames(savedFoods)).toEqual(['Rice cake', 'Rice, white', 'Rice, brown']);
});

test('no food is listed twice', () => {
  const responses = ['Rice', 'Rice cake', 'Rice cake'].map(buildFoodResponse);
  const {databaseFoods} = searchFoods([buildSavedFood(buildFood('Rice'))], 'rice', responses);
  expect(listNames(databaseFoods)).toEqual(['Rice cake']);
});

test('a correction applies when only the server matches the query', () => {
  const records = [buildSavedFood({...OAT_BAR, kcalPer100g: 380})];
  expect(searchFoods(records, 'oat bra', [OAT_BAR_RESPONSE]).databaseFoods).toMatchObject([
    {kcalPer100g: 380},
  ]);
});

test('a food typed for a barcode does not hide its product', () => {
  const records = [buildSavedFood({...OAT_BAR, name: 'Bar', source: 'manual'})];
  expect(listNames(searchFoods(records, 'bar', [OAT_BAR_RESPONSE]).databaseFoods)).toEqual([
    'Oat bar',
  ]);
});
