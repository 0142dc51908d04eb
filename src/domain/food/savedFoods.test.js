import {buildFood, buildLoggedFood, buildSavedFood, OAT_BAR} from '../../../test/foodRecords';
import {buildMeal} from '../../../test/readinessRecords';
import {createSnapshot} from '../records/recordSnapshot';
import {findSavedFood, listRecentFoods} from './savedFoods';

const buildEntry = (name, date, meal) => buildLoggedFood({food: buildFood(name), date, meal});

function listRecentNames(records, meal = 'snack') {
  const snapshot = createSnapshot(records.flat());
  return listRecentFoods({snapshot, meal, today: '2027-06-15'}).map(food => food.name);
}

describe('recent foods', () => {
  test('start with those of the same meal', () => {
    const records = [
      buildEntry('Oats', '2027-06-13', 'breakfast'),
      buildEntry('Steak', '2027-06-14', 'dinner'),
    ];
    expect(listRecentNames(records, 'breakfast')).toEqual(['Oats', 'Steak']);
  });

  test('rank a repeated food above a newer one', () => {
    const records = [
      buildEntry('Nuts', '2027-06-12'),
      buildEntry('Nuts', '2027-06-13'),
      buildEntry('Cake', '2027-06-14'),
    ];
    expect(listRecentNames(records)).toEqual(['Nuts', 'Cake']);
  });

  test('cover 30 days', () => {
    const records = [buildEntry('Nuts', '2027-05-16'), buildEntry('Cake', '2027-05-17')];
    expect(listRecentNames(records)).toEqual(['Cake']);
  });

  test('exclude a deleted food', () => {
    const [entry] = buildEntry('Nuts', '2027-06-14');
    expect(listRecentNames([entry])).toEqual([]);
  });

  test('exclude quick-add entries', () => {
    expect(listRecentNames([buildMeal('2027-06-14', 500)])).toEqual([]);
  });
});

test('a barcode finds a food that was last used five years ago', () => {
  const snapshot = createSnapshot([buildSavedFood(OAT_BAR, {date: '2022-06-01'})]);
  expect(findSavedFood(snapshot, {barcode: '05012345678900'}).name).toBe('Oat bar');
});

test('an estimate does not replace the database food of the same name', () => {
  const snapshot = createSnapshot([buildSavedFood({...buildFood('Banana'), source: 'ai'})]);
  expect(findSavedFood(snapshot, buildFood('Banana'))).toBeUndefined();
});
