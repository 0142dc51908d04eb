import fc from 'fast-check';
import fieldBounds from '../fieldBounds.json';
import {sumValues} from '../statistics';
import {calculatePackList, sumItems} from './packList';
import {listProducts} from './products';
import {calculateRidePlan} from './ridePlan';

const SEED = 20270711;
const {FuelProduct, Profile, Ride} = fieldBounds;

const createIntegerArbitrary = ({min, max}) => fc.noBias(fc.integer({min, max}));

const createPlanArbitrary = plannedMinBounds =>
  fc
    .record({
      ride: fc.record({
        plannedMin: createIntegerArbitrary(plannedMinBounds),
        intensity: createIntegerArbitrary(Ride.intensity),
        tempC: createIntegerArbitrary(Ride.tempC),
        humidityPct: createIntegerArbitrary(Ride.humidityPct),
      }),
      profile: fc.record({
        weightKg: createIntegerArbitrary(Profile.weightKg),
        sweatRateLph: createIntegerArbitrary({min: 3, max: 30}).map(value => value / 10),
        sweatSodiumMgPerL: createIntegerArbitrary(Profile.sweatSodiumMgPerL),
        longRideCarbsGPerHour: createIntegerArbitrary(Profile.longRideCarbsGPerHour),
      }),
    })
    .map(calculateRidePlan);

const createAmountArbitrary = (typicalMax, bounds) =>
  fc.oneof(
    fc.constant(0),
    {arbitrary: createIntegerArbitrary({min: typicalMax / 5, max: typicalMax}), weight: 4},
    createIntegerArbitrary(bounds),
  );

const productArbitrary = fc.record({
  kind: fc.constantFrom(...FuelProduct.kind.values),
  carbsG: createAmountArbitrary(50, FuelProduct.carbsG),
  sodiumMg: createAmountArbitrary(500, FuelProduct.sodiumMg),
  magnesiumMg: createAmountArbitrary(50, FuelProduct.magnesiumMg),
});

function samplePackLists(arbitraries, numRuns) {
  return fc
    .sample(fc.record(arbitraries), {seed: SEED, numRuns})
    .map(inputs => ({...inputs, ...calculatePackList(inputs)}));
}

const sumDissolvedCarbsG = items =>
  sumItems(
    items.filter(({product}) => ['mix', 'tablet'].includes(product.kind)),
    'carbsG',
  );

const LEG_CAPS = {
  '90 g of carbohydrate an hour': leg => sumItems(leg.items, 'carbsG') * 60 <= 90 * leg.durationMin,
  '1,200 mg of sodium an hour': leg =>
    sumItems(leg.items, 'sodiumMg') * 60 <= 1200 * leg.durationMin,
  'an 8% drink': leg => sumDissolvedCarbsG(leg.items) * 100 <= 8 * leg.fluidMl,
  '1,400 ml an hour': leg => leg.fluidMl <= Math.ceil((1400 * leg.durationMin) / 60),
};

function isOnTarget({plan, items}) {
  return (
    Math.abs(sumItems(items, 'carbsG') - plan.carbsG) <= 0.15 * plan.carbsG &&
    Math.abs(sumItems(items, 'sodiumMg') - plan.sodiumMg) <= 0.25 * plan.sodiumMg
  );
}

describe('for any ride, stops and products', () => {
  const packLists = samplePackLists(
    {
      plan: fc.oneof(createPlanArbitrary(Ride.plannedMin), createPlanArbitrary({min: 5, max: 300})),
      serviceStopsMin: fc.array(createIntegerArbitrary({min: 5, max: 600}), {maxLength: 12}),
      products: fc.array(productArbitrary, {maxLength: 6}),
    },
    500,
  );

  test.each(['fluidMl', 'sodiumMg', 'carbsG'])('the legs sum to the total of %s', field => {
    expect(
      packLists.filter(({plan, legs}) => sumValues(legs.map(leg => leg[field])) !== plan[field]),
    ).toEqual([]);
  });

  test.each(Object.entries(LEG_CAPS))('no leg exceeds %s', (_, isWithinCap) => {
    expect(packLists.flatMap(({legs}) => legs).filter(leg => !isWithinCap(leg))).toEqual([]);
  });

  test('magnesium never exceeds 350 mg', () => {
    expect(packLists.filter(({items}) => sumItems(items, 'magnesiumMg') > 350)).toEqual([]);
  });

  test('a deviation is named exactly when a total is off target', () => {
    expect(
      packLists.filter(packList => isOnTarget(packList) !== (packList.deviations.length === 0)),
    ).toEqual([]);
  });
});

test('both totals are on target whenever an exhaustive search finds such a pack', () => {
  const counts = [...Array(13).keys()];
  const listPacks = ([product, ...others]) =>
    product
      ? listPacks(others).flatMap(items => counts.map(count => [...items, {product, count}]))
      : [[]];
  const isValidPack = (plan, items) =>
    isOnTarget({plan, items}) &&
    sumItems(items, 'magnesiumMg') <= 350 &&
    Object.values(LEG_CAPS).every(isWithinCap =>
      isWithinCap({...plan, durationMin: plan.plannedMin, items}),
    );

  const avoidableMisses = samplePackLists(
    {
      plan: createPlanArbitrary({min: 60, max: 240}),
      products: fc.array(productArbitrary, {minLength: 2, maxLength: 3}),
    },
    300,
  ).filter(
    packList =>
      !isOnTarget(packList) &&
      listPacks(packList.products).some(items => isValidPack(packList.plan, items)),
  );

  expect(avoidableMisses).toEqual([]);
});

test('the generic products meet the carbohydrate of any ride with hourly or rarer stops', () => {
  const packLists = samplePackLists(
    {
      plan: createPlanArbitrary({min: 5, max: 600}),
      serviceStopsMin: fc.subarray([60, 120, 180, 240, 360]),
      products: fc.constant(listProducts([])),
    },
    300,
  );

  expect(
    packLists.flatMap(({deviations}) => deviations).filter(({field}) => field === 'carbsG'),
  ).toEqual([]);
});
