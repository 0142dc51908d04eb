import {REFERENCE_RIDE} from '../../../test/rideRecords';
import {calculatePackList} from './packList';
import {listProducts} from './products';
import {calculateRidePlan} from './ridePlan';

const MIX = {id: 'mix', kind: 'mix', carbsG: 40, sodiumMg: 200};
const GEL = {id: 'gel', kind: 'gel', carbsG: 30};

/** By default five hours at 18 °C: 4,000 ml, 300 g of carbohydrate and 3,200 mg of sodium. */
function calculateList({
  products = listProducts([]),
  serviceStopsMin,
  profile,
  ...rideFields
} = {}) {
  const plan = calculateRidePlan({
    ride: {...REFERENCE_RIDE, plannedMin: 300, tempC: 18, ...rideFields},
    profile: {weightKg: 80, sweatRateLph: 1, ...profile},
  });
  return calculatePackList({plan, serviceStopsMin, products});
}

const countItemsByKind = ({items}) =>
  Object.fromEntries(items.map(({product, count}) => [product.kind, count]));

test('a service stop splits the ride into legs of whole units', () => {
  const {legs} = calculateList({serviceStopsMin: [150]});

  expect(legs.map(leg => [leg.fluidMl, countItemsByKind(leg)])).toEqual([
    [2000, {mix: 5, gel: 2}],
    [2000, {mix: 5, gel: 2}],
  ]);
});

test('a leg in the capped hours gets less fluid', () => {
  const {legs} = calculateList({serviceStopsMin: [150], tempC: 5, profile: {sweatRateLph: 1.6}});

  expect(legs.map(leg => leg.fluidMl)).toEqual([3200, 1840]);
});

test('stops are sorted, and duplicates and those beyond a shortened ride are ignored', () => {
  const {legs} = calculateList({serviceStopsMin: [200, 100, 100, 300, 400]});

  expect(legs.map(leg => leg.startMin)).toEqual([0, 100, 200]);
});

test('legs too short for a whole gel each still reach the total', () => {
  const packList = calculateList({
    plannedMin: 160,
    products: [GEL],
    serviceStopsMin: [20, 40, 60, 80, 100, 120, 140],
  });

  expect(countItemsByKind(packList)).toEqual({gel: 5});
});

test('a ride under an hour packs no carbohydrate', () => {
  expect(countItemsByKind(calculateList({plannedMin: 45}))).toEqual({tablet: 2});
});

test('sodium comes from the drink mix before salt tablets', () => {
  const products = listProducts([
    {id: 'gel', kind: 'gel', carbsG: 23, sodiumMg: 60},
    {id: 'bar', kind: 'bar', carbsG: 34, sodiumMg: 80},
  ]);

  expect(countItemsByKind(calculateList({plannedMin: 120, tempC: 30, products}))).toEqual({
    mix: 3,
    bar: 1,
    tablet: 2,
  });
});

test('a nutrient that no product has is named as a shortfall', () => {
  expect(calculateList({products: [GEL]}).deviations).toEqual([{field: 'sodiumMg', amount: -3200}]);
});

test('the 8% limit of a drink leaves a shortfall of carbohydrate', () => {
  const {deviations} = calculateList({
    products: [MIX],
    profile: {sweatRateLph: 0.5, sweatSodiumMgPerL: 500},
  });

  expect(deviations).toEqual([{field: 'carbsG', amount: -140}]);
});

test('an excluded product is not packed', () => {
  expect(countItemsByKind(calculateList({products: [{...MIX, isExcluded: true}, GEL]}))).toEqual({
    gel: 10,
  });
});

test('a product of the rider replaces the generic one of its kind', () => {
  expect(listProducts([GEL]).map(product => product.id)).toEqual([
    'generic:mix',
    'gel',
    'generic:bar',
    'generic:tablet',
  ]);
});
