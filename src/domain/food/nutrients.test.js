import {OAT_BAR} from '../../../test/foodRecords';
import {convertToPer100g, scaleNutrients, sumNutrients} from './nutrients';

test('nutrients scale from their values per 100 g', () => {
  expect(scaleNutrients(OAT_BAR, 50)).toEqual({kcal: 205, proteinG: 4, carbsG: 31, fatG: 7});
});

test.each([
  [400.1, 50, 200],
  [462, 28, 129],
])('%d kcal per 100 g in %d g is %d kcal', (kcalPer100g, grams, expectedKcal) => {
  expect(scaleNutrients({...OAT_BAR, kcalPer100g}, grams).kcal).toBe(expectedKcal);
});

test('the values of a large serving read back as typed', () => {
  const nutrients = {kcal: 1001, proteinG: 33.3, carbsG: 0.1, fatG: 70.7};
  expect(scaleNutrients(convertToPer100g(nutrients, 2990), 2990)).toEqual(nutrients);
});

test('a sum has no floating-point residue', () => {
  const entries = [0.1, 0.2].map(fatG => ({kcal: 1, proteinG: 0, carbsG: 0, fatG}));
  expect(sumNutrients(entries)).toEqual({kcal: 2, proteinG: 0, carbsG: 0, fatG: 0.3});
});
