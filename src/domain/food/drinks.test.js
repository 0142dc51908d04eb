import {buildFoodEntry, buildRecipe, OAT_BAR} from '../../../test/foodRecords';
import {buildCheckIn, buildDrink} from '../../../test/readinessRecords';
import {getDayWater} from '../readiness/water';
import {createSnapshot} from '../records/recordSnapshot';
import {calculateItemWaterMl} from './drinks';
import {convertItemToIngredient, convertRecipeToFood} from './recipes';

const DATE = '2027-06-15';

function createFood(name, [kcalPer100g, proteinPer100g, carbsPer100g, fatPer100g]) {
  return {
    name,
    source: 'search',
    portions: [],
    kcalPer100g,
    proteinPer100g,
    carbsPer100g,
    fatPer100g,
  };
}

const COLA = {
  ...createFood('Cola', [42, 0, 10.4, 0.3]),
  portions: [{label: '1 can (330 ml)', grams: 343}],
};
const COLA_ENTRY = buildFoodEntry({date: DATE, food: COLA, grams: 343});

function getWaterMl(loggedAt, record) {
  const entry = {...COLA_ENTRY, fields: {...COLA_ENTRY.fields, loggedAt}};
  return getDayWater(createSnapshot([entry, record]), DATE).value;
}

test.each([
  ['Milk, whole', [61, 3.2, 4.8, 3.3], 200],
  ['Orange juice', [45, 0.7, 10.4, 0.2], 200],
  ['Coca-Cola Zero', [0, 0, 0, 0], 200],
  ['Alcohol-free beer', [22, 0.3, 4.8, 0], 200],
  ['Beer, light', [29, 0.2, 1.6, 0], 0],
  ['Rum and cola', [89, 0, 7.8, 0.2], 0],
  ['Milk chocolate', [535, 7.7, 59, 30], 0],
  ['Tuna, canned in water', [86, 19.4, 0, 1], 0],
  ['Water chestnuts', [50, 0.9, 12.3, 0.1], 0],
])('200 g of %s with %j count as %i ml of water', (name, nutrients, expectedMl) => {
  expect(calculateItemWaterMl({food: createFood(name, nutrients), grams: 200})).toBe(expectedMl);
});

test("the rider's choice overrides the detection", () => {
  expect(calculateItemWaterMl({food: {...COLA, isDrink: false}, grams: 343})).toBe(0);
});

test('a drink logged as food adds its volume to the water of its day', () => {
  expect(getWaterMl(`${DATE}T12:00:00Z`, buildDrink(DATE, 500))).toBe(830);
});

test('a total typed after the drink already includes it', () => {
  const checkIn = buildCheckIn(DATE, 'evening', {waterMl: 2000, waterTypedAt: `${DATE}T20:00:00Z`});
  expect(getWaterMl(`${DATE}T12:00:00Z`, checkIn)).toBe(2000);
});

test("the next morning's total includes a meal that is logged after it", () => {
  const checkIn = buildCheckIn('2027-06-16', 'morning', {
    waterMl: 2000,
    waterTypedAt: '2027-06-16T07:00:00Z',
  });
  expect(getWaterMl('2027-06-16T08:00:00Z', checkIn)).toBe(2000);
});

test('a saved meal counts its drink only', () => {
  const ingredients = [
    {food: COLA, grams: 200},
    {food: OAT_BAR, grams: 50},
  ].map(convertItemToIngredient);
  const {id, fields} = buildRecipe({servingCount: 1, ingredients});
  expect(calculateItemWaterMl({food: convertRecipeToFood({id, ...fields}), grams: 250})).toBe(200);
});
