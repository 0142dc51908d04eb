import {buildFood, buildFoodEntry, buildSavedFood, OAT_BAR} from '../../../test/foodRecords';
import {createSnapshot} from '../records/recordSnapshot';
import {buildEntryUpdate, buildItemCreations} from './foodChanges';
import {listDayEntries} from './meals';
import {findSavedFood, getEntryFood} from './savedFoods';

const DATE = '2027-06-15';
const NOW = new Date(`${DATE}T12:00`);

function logFoods(snapshot, foods) {
  const descendingIds = ['c', 'b', 'a'];
  const items = foods.map(food => ({food, grams: 50}));
  const createId = () => descendingIds.shift();
  return snapshot.applyChanges(
    buildItemCreations({items, date: DATE, meal: 'lunch', now: NOW, createId}),
  );
}

function editEntry(snapshot, {grams, foodFields}) {
  const [entry] = listDayEntries(snapshot, DATE);
  const item = {food: {...getEntryFood(snapshot, entry), ...foodFields}, grams};
  return snapshot.applyChanges(buildEntryUpdate({snapshot, entry, item, now: NOW}));
}

test('items that are logged together keep their order', () => {
  const snapshot = logFoods(createSnapshot(), ['Soup', 'Steak', 'Cake'].map(buildFood));
  expect(listDayEntries(snapshot, DATE).map(entry => entry.name)).toEqual([
    'Soup',
    'Steak',
    'Cake',
  ]);
});

test('logging a favourite keeps it a favourite', () => {
  const snapshot = createSnapshot([buildSavedFood(OAT_BAR, {isFavorite: true})]);
  expect(findSavedFood(logFoods(snapshot, [OAT_BAR]), OAT_BAR).isFavorite).toBe(true);
});

test('editing the amount twice accumulates no rounding', () => {
  const reduced = editEntry(createSnapshot([buildFoodEntry({date: DATE})]), {grams: 1});
  const [entry] = listDayEntries(editEntry(reduced, {grams: 1000}), DATE);
  expect(entry).toMatchObject({kcal: 4100, proteinG: 80, carbsG: 620, fatG: 140});
});

test('an edited amount becomes the amount of the next use', () => {
  const snapshot = editEntry(logFoods(createSnapshot(), [OAT_BAR]), {grams: 75});
  expect(findSavedFood(snapshot, OAT_BAR).lastGrams).toBe(75);
});

test('a correction in an entry is saved for the next scan', () => {
  const edit = {grams: 50, foodFields: {kcalPer100g: 380}};
  const snapshot = editEntry(logFoods(createSnapshot(), [OAT_BAR]), edit);
  expect(findSavedFood(snapshot, OAT_BAR).kcalPer100g).toBe(380);
});

test('editing the amount of an older entry does not revert a correction', () => {
  const records = [buildFoodEntry({date: DATE}), buildSavedFood({...OAT_BAR, kcalPer100g: 380})];
  const snapshot = editEntry(createSnapshot(records), {grams: 75});
  expect(findSavedFood(snapshot, OAT_BAR).kcalPer100g).toBe(380);
});
