import fc from 'fast-check';
import {getRecommendation} from './recommendation';
import {calculateScore} from './score';

const LEVELS = ['rest', 'easy', 'steady', 'push'];
const RUN_OPTIONS = {numRuns: 2000};

const listRange = (first, last, step) =>
  Array.from({length: (last - first) / step + 1}, (_, index) => first + index * step);

/** The values of each input, from best to worst. */
const ORDERED_VALUES = {
  band: ['push', 'steady', 'back_off'],
  sleepHours: listRange(12, 2, -0.25),
  sleepQuality: [5, 4, 3, 2, 1],
  soreness: [1, 2, 3, 4, 5],
  restingHr: listRange(42, 66, 1),
  restingHrBaseline: listRange(60, 48, -0.5),
  isHrvLow: [false, true],
  previousDayLoad: listRange(0, 1800, 50),
  threeDayLoad: listRange(0, 3500, 100),
  chronicWeeklyLoad: listRange(5000, 0, -100),
  isIll: [false, true],
};

const inputArbitrary = fc.record(
  Object.fromEntries(
    Object.entries(ORDERED_VALUES).map(([name, values]) => [
      name,
      fc.option(fc.constantFrom(...values)),
    ]),
  ),
);

function expectMonotonicLevel(name, getLevel) {
  const values = ORDERED_VALUES[name];
  const pairArbitrary = fc.subarray(values, {minLength: 2, maxLength: 2});
  fc.assert(
    fc.property(inputArbitrary, pairArbitrary, (input, [betterValue, worseValue]) => {
      const getRank = value => LEVELS.indexOf(getLevel({...input, [name]: value}));
      expect(getRank(worseValue)).toBeLessThanOrEqual(getRank(betterValue));
    }),
    RUN_OPTIONS,
  );
}

test.each(Object.keys(ORDERED_VALUES))('a worse %s never gives a higher level', name => {
  expectMonotonicLevel(name, input => getRecommendation(input).level);
});

test.each(['sleepHours', 'sleepQuality', 'soreness', 'restingHr'])(
  'a worse %s never gives a higher level when the band follows from the score',
  name => {
    expectMonotonicLevel(name, input => {
      const band = calculateScore(input)?.band ?? null;
      return getRecommendation({...input, band}).level;
    });
  },
);
