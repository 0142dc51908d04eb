import {getRecommendation} from './recommendation';

const RESTED_INPUT = {
  band: 'push',
  sleepHours: 8,
  sleepQuality: 5,
  soreness: 1,
  restingHr: 53,
  restingHrBaseline: 53,
  isHrvLow: false,
  previousDayLoad: 0,
  threeDayLoad: 0,
  chronicWeeklyLoad: 3000,
  isIll: false,
};

test.each([
  [{isIll: true}, 'rest', 'illness'],
  [{hasHeadInjury: true}, 'rest', 'head_injury'],
  [{sleepHours: 3.9}, 'rest', 'short_sleep'],
  [{sleepHours: 0}, 'rest', 'short_sleep'],
  [{soreness: 5, sleepHours: 5}, 'rest', 'soreness'],
  [{band: 'back_off'}, 'easy', 'band'],
  [{sleepHours: 4}, 'easy', 'short_sleep'],
  [{sleepHours: 5}, 'easy', 'short_sleep'],
  [{sleepHours: 5.9, sleepQuality: 2}, 'easy', 'poor_sleep'],
  [{soreness: 4}, 'easy', 'soreness'],
  [{restingHr: 61}, 'easy', 'resting_hr'],
  [{restingHr: 57, isHrvLow: true}, 'easy', 'low_hrv'],
  [{previousDayLoad: 1500, chronicWeeklyLoad: null}, 'easy', 'previous_day_load'],
  [{previousDayLoad: 900, chronicWeeklyLoad: 1499}, 'easy', 'previous_day_load'],
  [{previousDayLoad: 900, chronicWeeklyLoad: 0}, 'easy', 'previous_day_load'],
  [{threeDayLoad: 2500, chronicWeeklyLoad: 2499}, 'easy', 'three_day_load'],
  [{band: 'steady'}, 'steady', 'band'],
  [{band: 'band_of_a_newer_release'}, 'steady', 'band'],
  [{}, 'push', 'band'],
])('%j gives %s because of %s', (overrides, level, reason) => {
  expect(getRecommendation({...RESTED_INPUT, ...overrides})).toEqual({level, reason});
});

test.each([
  {sleepHours: 5.1, sleepQuality: 3},
  {sleepHours: 6, sleepQuality: 1},
  {soreness: 3},
  {restingHr: 60},
  {restingHr: 56, isHrvLow: true},
  {previousDayLoad: 1499},
  {previousDayLoad: 899, chronicWeeklyLoad: 500},
  {previousDayLoad: 900, chronicWeeklyLoad: 1500},
  {threeDayLoad: 2499, chronicWeeklyLoad: 1000},
  {threeDayLoad: 3000},
])('%j stays within the threshold', overrides => {
  expect(getRecommendation({...RESTED_INPUT, ...overrides}).level).toBe('push');
});

test.each([
  {sleepHours: null, sleepQuality: 1},
  {sleepHours: 5.5, sleepQuality: null},
  {restingHr: 78, restingHrBaseline: null},
  {previousDayLoad: 1000, chronicWeeklyLoad: null},
  {threeDayLoad: 4000, chronicWeeklyLoad: null},
])('the rule with a missing input in %j does not apply', overrides => {
  expect(getRecommendation({...RESTED_INPUT, ...overrides}).level).toBe('push');
});
