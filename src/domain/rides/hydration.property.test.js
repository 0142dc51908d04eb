import fc from 'fast-check';
import fieldBounds from '../fieldBounds.json';
import {sumValues} from '../statistics';
import {calculateHydrationPlan} from './hydration';
import {calculateFluidDeficit, countRefills, INTAKE_FIELDS} from './intakeSchedule';

const {Profile, Ride} = fieldBounds;

const createArbitrary = ({min, max, isInteger}) =>
  isInteger
    ? fc.integer({min, max})
    : // fc.double alone favours tiny magnitudes, so typed values with two decimals are mixed in.
      fc.oneof(
        fc.double({min, max, noNaN: true}),
        fc.integer({min: min * 100, max: max * 100}).map(value => value / 100),
      );

const planArbitrary = fc
  .record({
    sweatRateLph: createArbitrary(Profile.sweatRateLph),
    weightKg: createArbitrary(Profile.weightKg),
    packSizeMl: createArbitrary(Profile.packSizeMl),
    plannedMin: createArbitrary(Ride.plannedMin),
    intensity: createArbitrary(Ride.intensity),
    tempC: createArbitrary(Ride.tempC),
    humidityPct: createArbitrary(Ride.humidityPct),
    isSweatRateMeasured: fc.boolean(),
    sodiumMgPerL: createArbitrary(Profile.sweatSodiumMgPerL),
    lastRecoveryScore: fc.option(fc.integer({min: 0, max: 100})),
  })
  .map(inputs => ({...inputs, ...calculateHydrationPlan(inputs)}));

function checkValidPlans(assertPlan) {
  fc.assert(fc.property(planArbitrary, assertPlan), {seed: 20270617, numRuns: 1000});
}

test('every figure of a plan is finite and not negative', () => {
  checkValidPlans(plan => {
    const figures = [
      plan.fluidLossL,
      plan.riskPct,
      ...[plan, ...plan.hours].flatMap(row => INTAKE_FIELDS.map(field => row[field])),
      countRefills(plan, plan.packSizeMl),
      calculateFluidDeficit(plan, plan.weightKg).bodyWeightPct,
    ];
    expect(figures.filter(figure => !Number.isFinite(figure) || figure < 0)).toEqual([]);
  });
});

test('the risk never exceeds 95', () => {
  checkValidPlans(plan => expect(plan.riskPct).toBeLessThanOrEqual(95));
});

test('total fluid never exceeds 1,400 ml an hour', () => {
  checkValidPlans(plan => expect((plan.fluidMl * 60) / plan.plannedMin).toBeLessThanOrEqual(1400));
});

test('no single hour exceeds 1,400 ml', () => {
  checkValidPlans(plan => {
    expect(plan.hours.filter(hour => hour.fluidMl > 1400)).toEqual([]);
  });
});

test('no hour after the eighth exceeds 900 ml or 12 ml per kg', () => {
  checkValidPlans(({hours, weightKg}) => {
    expect(hours.slice(8).filter(hour => hour.fluidMl > Math.min(900, 12 * weightKg))).toEqual([]);
  });
});

test('no single hour exceeds 1,200 mg of sodium', () => {
  checkValidPlans(plan => expect(plan.hours.filter(hour => hour.sodiumMg > 1200)).toEqual([]));
});

test('magnesium never exceeds 350 mg', () => {
  checkValidPlans(plan => expect(plan.magnesiumMg).toBeLessThanOrEqual(350));
});

test.each(INTAKE_FIELDS)('the hourly amounts of %s sum to the total', field => {
  checkValidPlans(plan => {
    expect(sumValues(plan.hours.map(hour => hour[field]))).toBe(plan[field]);
  });
});
