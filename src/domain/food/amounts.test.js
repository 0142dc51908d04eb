import {OAT_BAR} from '../../../test/foodRecords';
import {parseQuantity} from '../numberInput';
import {getAmountUnit, getGramsPerMl} from './amounts';
import {convertDetailsToItem} from './foodDetails';

const parseAmount = (text, amountUnit) =>
  parseQuantity(text, getAmountUnit({...OAT_BAR, amountUnit}, OAT_BAR.portions[0]));

test.each([
  ['1/2', 'serving', 25],
  ['1 1/2', 'serving', 75],
  ['½', 'serving', 25],
  ['1½', 'serving', 75],
  ['1 ½', 'serving', 75],
  ['3/2', 'serving', 75],
  ['1,5', 'serving', 75],
  ['4', 'oz', 113.4],
  ['330', 'ml', 330],
  ['12', 'fl_oz', 354.88],
  ['12', 'unit of a newer release', 12],
])('%s in %s is %d g', (text, amountUnit, expectedGrams) => {
  expect(parseAmount(text, amountUnit).value).toBeCloseTo(expectedGrams);
});

test.each(['1/0', '11/2', '1/2/3', '/2', '1.5/2'])('%s is not an amount', text => {
  expect(parseAmount(text, 'serving')).toEqual({error: 'invalid'});
});

test.each([
  ['1 tbsp', 13.5, 0.9],
  ['1 bottle (500 ml)', 520, 1.04],
  ['1/2 cup', 60, 0.5],
  ['1 cupcake', 60, 1],
])('a portion of %s and %d g gives %d g/ml', (label, grams, expectedDensity) => {
  expect(getGramsPerMl({portions: [{label, grams}]})).toBe(expectedDensity);
});

test('a typed serving size becomes a portion', () => {
  const {food} = convertDetailsToItem({details: {name: 'Flapjack', servingGrams: 80, kcal: 360}});
  expect(food.portions).toEqual([{label: '1 serving', grams: 80}]);
});
