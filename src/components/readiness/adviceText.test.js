import {t} from 'i18next';
import {createProfileRecord} from '../../../dev/history/sampleProfile';
import {createInjuryRecord} from '../../../dev/history/season';
import {
  buildCheckIn,
  buildDrink,
  buildRideWithLoad,
  OPTIMAL_READINGS,
} from '../../../test/readinessRecords';
import {buildRide} from '../../../test/rideRecords';
import {buildRace, buildSession, getOffsetDate, REST_DAY} from '../../../test/trainingRecords';
import {getAdvice} from '../../domain/readiness/advice';
import {evaluateSlot} from '../../domain/readiness/slotScores';
import {createSnapshot} from '../../domain/records/recordSnapshot';
import {initializeI18n} from '../../i18n';
import {formatAdviceSentence} from './adviceText';

const TODAY = getOffsetDate(0);
const DANGEROUS_HEAT = {tempC: 35, humidityPct: 50};
const EXTREME_HEAT = {tempC: 40, humidityPct: 60};
const NO_READINGS = {sleepHours: null, sleepQuality: null, soreness: null};

const buildMornings = (firstOffset, count, readings) =>
  Array.from({length: count}, (_, index) =>
    buildCheckIn(getOffsetDate(firstOffset + index), 'morning', readings),
  );

function formatAdvice({readings, records = [], slot = 'morning', isDeload}) {
  const snapshot = createSnapshot([
    createProfileRecord(),
    buildCheckIn(TODAY, 'morning', {...OPTIMAL_READINGS, ...readings}),
    ...records,
  ]);
  const evaluation = evaluateSlot({snapshot, date: TODAY, slot, today: TODAY});
  const now = new Date(`${TODAY}T${slot === 'morning' ? '07:00' : '20:35'}`);
  const advice = getAdvice({snapshot, evaluation, now, isDeload});
  return `${t(`today:headlines.${advice.headline}`)}: ${formatAdviceSentence(advice, slot)}`;
}

beforeAll(() => initializeI18n());

test.each([
  ['Push: You are rested and recovered, so go hard.', {}],
  ['Push: You are ready, but top up your water first.', {readings: {waterMl: 2000}}],
  ['Push: You slept well. Check in so Roost knows how sore you are.', {readings: {soreness: null}}],
  [
    'Steady: Sleep is holding you back, so stay off your limit.',
    {readings: {sleepHours: 6, sleepQuality: 1, soreness: 3}},
  ],
  [
    'Push: Today’s water looks low. Is everything logged?',
    {slot: 'evening', records: [buildDrink(TODAY, 250)]},
  ],
  ['Push: Check in so Roost knows how today left you.', {slot: 'evening'}],
])('the band gives "%s"', (expectedText, scenario) => {
  expect(formatAdvice(scenario)).toBe(expectedText);
});

test.each([
  [
    'Go easy: Good score, but you rode for 7\u00A0h yesterday, so keep today light.',
    {records: [buildRideWithLoad(-1, 2520)]},
  ],
  [
    'Go easy: You slept only 5\u00A0h, so keep today light.',
    {readings: {sleepHours: 5, sleepQuality: 1, soreness: 3}},
  ],
  [
    'Go easy: Good score, but you had just 5\u00A0h\u00A030\u00A0min of poor sleep, so keep today light.',
    {readings: {sleepHours: 5.5, sleepQuality: 2}},
  ],
  [
    'Go easy: Good score, but your resting pulse is 25\u00A0bpm above usual, so keep today light.',
    {
      readings: {...NO_READINGS, healthSleepHours: 7.5, healthRestingHr: 78},
      records: buildMornings(-3, 3, {healthRestingHr: 53}),
    },
  ],
  [
    'Go easy: Good score, but your resting pulse is up and your HRV is down, so keep today light.',
    {
      readings: {healthRestingHr: 57},
      records: [
        ...buildMornings(-16, 10, {healthRestingHr: 53, healthHrvMs: 65}),
        ...buildMornings(-3, 3, {healthRestingHr: 53, healthHrvMs: 50}),
      ],
    },
  ],
  [
    'Go easy: Good score, but you did more than a usual week in three days, so keep today light.',
    {records: [buildRideWithLoad(-20, 2400), buildRideWithLoad(-2, 2520)]},
  ],
  [
    'Back off: Your score is low, so keep today light.',
    {readings: {sleepHours: 6, sleepQuality: 1, soreness: null, waterMl: 0}},
  ],
  [
    'Go easy: Good score, but you rode for 7\u00A0h yesterday, so rest and eat well today.',
    {records: [buildRace(-1, {status: 'completed', durationMin: 420})]},
  ],
  [
    'Go easy: You are very sore, and the heat is dangerous, so ride briefly at a cooler hour or not at all.',
    {readings: {soreness: 4}, records: [buildRide(0, DANGEROUS_HEAT)]},
  ],
  ['Rest: Good score, but your muscles are wrecked, so take today off.', {readings: {soreness: 5}}],
  [
    'Go easy: Good score, but you are very sore, so rest and refuel for tomorrow’s race.',
    {readings: {soreness: 4}, records: [buildRace(1)]},
  ],
  ['Rest: You are ill, so no training until you feel well.', {readings: {isIll: true}}],
  [
    'Go easy: Good score, but you are very sore, so make the most of your rest day.',
    {readings: {soreness: 4}, records: [buildSession(0, REST_DAY)]},
  ],
  [
    'Go easy: Good score, but you are very sore, so do no more today.',
    {readings: {soreness: 4}, records: [buildRideWithLoad(0, 300)]},
  ],
  [
    'Go easy: Good score, but you are very sore, so take it easy and sleep as long as you can.',
    {readings: {soreness: 4}, slot: 'evening'},
  ],
])('a reason to ease off gives "%s"', (expectedText, scenario) => {
  expect(formatAdvice(scenario)).toBe(expectedText);
});

test('a Back off morning keeps the evening easy', () => {
  const fields = {date: TODAY, slot: 'morning', total: 40, band: 'back_off'};
  const records = [{collection: 'scores', id: `${TODAY}:morning`, fields}];
  expect(formatAdvice({records, slot: 'evening'})).toBe(
    'Go easy: You scored low this morning, so take it easy and sleep as long as you can.',
  );
});

test('a mean is no reason to ease off', () => {
  const records = buildMornings(-1, 1, {...OPTIMAL_READINGS, soreness: 5});
  expect(formatAdvice({readings: NO_READINGS, records})).toBe(
    'Push: This is a guess from your last week, so check in.',
  );
});

test.each([
  [
    'Day off: Resting is what turns training into fitness, so enjoy it.',
    {records: [buildSession(0, REST_DAY)]},
  ],
  ['Taper: Your race is close, so keep it short and arrive fresh.', {records: [buildRace(5)]}],
  [
    'Take care: You are injured, so stay off your limit and stop if it hurts.',
    {records: [createInjuryRecord('knee', TODAY)]},
  ],
  [
    'Get ready: You race tomorrow, so rest, eat plenty of carbs and sleep early.',
    {records: [buildRace(1)]},
  ],
  ['Ease off: This is a lighter week, so leave some in the tank.', {isDeload: true}],
  [
    'Recover: You have just raced, so eat well and let your body catch up.',
    {records: [buildRace(-1, {status: 'completed'})]},
  ],
  [
    'Job done: Today’s training is done, so refuel and recover.',
    {records: [buildRideWithLoad(0, 300)]},
  ],
  [
    'Push: Log your last ride first, so Roost knows what it took out of you.',
    {records: [buildRide(-1)]},
  ],
  [
    'Go easy: The heat is dangerous, so ride shorter or at a cooler hour.',
    {records: [buildRide(0, DANGEROUS_HEAT)]},
  ],
  [
    'Too hot: The heat is extreme, so save this ride for a cooler time.',
    {records: [buildRide(0, EXTREME_HEAT)]},
  ],
])('the day replaces "go hard" with "%s"', (expectedText, scenario) => {
  expect(formatAdvice(scenario)).toBe(expectedText);
});

test.each([
  ['Race day: Start at a pace you can hold, and eat and drink early.', {}, {}],
  [
    'Go easy: Good score, but you slept only 3\u00A0h, so start slower than usual, and eat and drink early.',
    {sleepHours: 3},
    {},
  ],
  [
    'Race day: The heat is dangerous, so start slowly, drink to plan and cool off at every stop.',
    {},
    DANGEROUS_HEAT,
  ],
  [
    'Go easy: You are very sore, and the heat is dangerous, so start slowly, drink to plan and cool off often.',
    {soreness: 4},
    DANGEROUS_HEAT,
  ],
  ['Sit it out: You are ill, so do not start this race.', {isIll: true}, {}],
  [
    'Too hot: The heat is extreme and heat stroke is a real risk, so do not start.',
    {soreness: 4},
    EXTREME_HEAT,
  ],
])('a race day gives "%s"', (expectedText, readings, conditions) => {
  expect(formatAdvice({readings, records: [buildRace(0, conditions)]})).toBe(expectedText);
});

test.each([
  ['Race day: Warm up before the gate drops, and eat and drink between motos.', {}, {}],
  [
    'Go easy: Good score, but you are very sore, so warm up well and ride within yourself.',
    {soreness: 4},
    {},
  ],
  [
    'Race day: The heat is dangerous, so stay in the shade, drink to plan and cool off between motos.',
    {},
    DANGEROUS_HEAT,
  ],
])('a day of 15-minute motos gives "%s"', (expectedText, readings, conditions) => {
  const records = [buildRace(0, {...conditions, plannedMin: 15})];
  expect(formatAdvice({readings, records})).toBe(expectedText);
});
