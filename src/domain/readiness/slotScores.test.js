import {createProfileRecord} from '../../../dev/history/sampleProfile';
import {
  buildCheckIn,
  buildDrink,
  buildMeal,
  OPTIMAL_READINGS,
} from '../../../test/readinessRecords';
import {createSnapshot} from '../records/recordSnapshot';
import {evaluateSlot, getCurrentScore, getLatestRecoveryScore} from './slotScores';

const TODAY = '2027-06-15';
const YESTERDAY = '2027-06-14';

const buildMorning = (readings, date = TODAY) => buildCheckIn(date, 'morning', readings);
const buildEvening = (readings, date = TODAY) => buildCheckIn(date, 'evening', readings);

function evaluateToday(slot, records) {
  const snapshot = createSnapshot([createProfileRecord(), ...records]);
  return evaluateSlot({snapshot, date: TODAY, slot, today: TODAY});
}

describe('slots', () => {
  const intakeRecords = [
    buildDrink(YESTERDAY, 1500),
    buildDrink(YESTERDAY, 500),
    buildMeal(YESTERDAY, 2000),
    buildDrink(TODAY, 700),
    buildMeal(TODAY, 900),
    {
      collection: 'rides',
      id: 'r1',
      fields: {dateTime: `${YESTERDAY}T10:00:00Z`, status: 'planned', plannedMin: 60, intensity: 3},
    },
  ];

  test('the morning uses the water, intake and target of yesterday', () => {
    expect(evaluateToday('morning', intakeRecords).values).toMatchObject({
      waterMl: 2000,
      consumedKcal: 2000,
      targetKcal: 2972,
    });
  });

  test('the evening uses the water, intake and target of today', () => {
    expect(evaluateToday('evening', intakeRecords).values).toMatchObject({
      waterMl: 700,
      consumedKcal: 900,
      targetKcal: 2492,
    });
  });

  test('the evening carries over the sleep of the morning', () => {
    const {inputs} = evaluateToday('evening', [buildMorning({sleepHours: 6})]);
    expect(inputs.sleepHours).toEqual({value: 6, source: 'manual'});
  });

  test.each([
    ['20:00', '17:59', 'morning'],
    ['20:00', '18:00', 'evening'],
    ['20:00', '00:00', 'morning'],
    ['00:30', '22:30', 'evening'],
    ['00:30', '08:00', 'morning'],
  ])('with eveningTime %s, %s is in the %s slot', (eveningTime, time, expected) => {
    const snapshot = createSnapshot([
      createProfileRecord({eveningTime}),
      buildMorning(OPTIMAL_READINGS),
    ]);
    expect(getCurrentScore({snapshot, now: new Date(`${TODAY}T${time}`)}).slot).toBe(expected);
  });
});

describe('water', () => {
  test('a total typed in the morning replaces the drinks of yesterday', () => {
    const records = [buildDrink(YESTERDAY, 500), buildMorning({waterMl: 2800})];
    expect(evaluateToday('morning', records).inputs.waterMl).toEqual({
      value: 2800,
      source: 'manual',
    });
  });

  test('a typed zero is a value', () => {
    const records = [buildMorning({...OPTIMAL_READINGS, waterMl: 0})];
    expect(evaluateToday('morning', records).score.hydration).toBe(0);
  });
});

describe('missing inputs', () => {
  test('a day without food or water is not scored as zero', () => {
    expect(evaluateToday('morning', [buildMorning(OPTIMAL_READINGS)]).score).toMatchObject({
      total: 100,
      hydration: null,
      nutrition: null,
      isPartial: true,
    });
  });

  test('a missing input uses the mean of the previous seven days', () => {
    const records = [
      buildMorning({sleepHours: 2}, '2027-06-07'),
      buildMorning({sleepHours: 6}, '2027-06-08'),
      buildMorning({sleepHours: 8}, YESTERDAY),
    ];
    expect(evaluateToday('morning', records).inputs.sleepHours).toEqual({value: 7, source: 'mean'});
  });

  test('a score that uses a mean is partial', () => {
    const records = [
      buildMorning({...OPTIMAL_READINGS, waterMl: 2800}),
      buildMeal('2027-06-12', 2492),
    ];
    expect(evaluateToday('morning', records).score).toMatchObject({
      nutrition: 100,
      isPartial: true,
    });
  });

  test('the soreness of the morning is part of the mean in the evening', () => {
    const records = [buildMorning({soreness: 1}, YESTERDAY), buildMorning({soreness: 4})];
    expect(evaluateToday('evening', records).inputs.soreness).toEqual({value: 2.5, source: 'mean'});
  });

  test('food and water give no score when the last check-in is eight days old', () => {
    const records = [
      buildMorning(OPTIMAL_READINGS, '2027-06-07'),
      buildDrink(YESTERDAY, 2000),
      buildMeal(YESTERDAY, 2000),
    ];
    expect(evaluateToday('morning', records).score).toBeNull();
  });
});

describe('Health data', () => {
  test('imported sleep alone gives a partial score', () => {
    const {score, inputs} = evaluateToday('morning', [buildMorning({healthSleepHours: 7})]);
    expect(inputs.sleepHours.source).toBe('health');
    expect(score).toMatchObject({total: 80, isPartial: true});
  });

  test.each([
    [78, 55],
    [52, 88],
  ])('a resting heart rate of %d against 53 gives recovery %d', (healthRestingHr, recovery) => {
    const records = [
      ...['2027-06-12', '2027-06-13', YESTERDAY].map(date =>
        buildMorning({healthRestingHr: 53}, date),
      ),
      buildMorning({healthSleepHours: 7.5, healthRestingHr}),
    ];
    expect(evaluateToday('morning', records).score).toMatchObject({recovery, isPartial: true});
  });

  test('a manual value overrides the imported one', () => {
    const records = [buildMorning({sleepHours: 6, healthSleepHours: 7})];
    expect(evaluateToday('morning', records).values.sleepHours).toBe(6);
  });
});

describe('resting heart rate baseline', () => {
  const readings = [
    buildMorning({restingHr: 90}, '2027-05-31'),
    buildMorning({restingHr: 50}, '2027-06-01'),
    buildMorning({healthRestingHr: 52}, '2027-06-10'),
    buildMorning({soreness: 1, restingHr: 60}),
  ];

  test('is the mean of the previous 14 days', () => {
    const records = [...readings, buildMorning({restingHr: 57}, YESTERDAY)];
    expect(evaluateToday('morning', records).values.restingHrBaseline).toBe(53);
  });

  test('needs three readings', () => {
    expect(evaluateToday('morning', readings).values.restingHrBaseline).toBeNull();
  });
});

describe('getLatestRecoveryScore', () => {
  const buildScore = (date, slot, recovery) => ({
    collection: 'scores',
    id: `${date}:${slot}`,
    fields: {date, slot, recovery},
  });
  const scores = [buildScore(YESTERDAY, 'morning', 40), buildScore(YESTERDAY, 'evening', 70)];
  const getRecovery = records =>
    getLatestRecoveryScore({snapshot: createSnapshot(records), today: TODAY});

  test('returns the sub-score of the latest check-in', () => {
    expect(getRecovery([...scores, buildEvening({soreness: 3}, YESTERDAY)])).toBe(70);
  });

  test('skips an evening score without a check-in', () => {
    expect(getRecovery(scores)).toBe(40);
  });

  test('ignores a score older than seven days', () => {
    expect(getRecovery([buildScore('2027-06-07', 'morning', 40)])).toBeNull();
  });
});

describe('the intake of a ride’s pack', () => {
  const packRecords = [buildDrink(YESTERDAY, 1340), buildMeal(YESTERDAY, 210)].map(record => ({
    ...record,
    id: 'pack:r1',
  }));

  test('leaves water and food missing when nothing else is logged', () => {
    expect(evaluateToday('morning', packRecords).values).toMatchObject({
      waterMl: null,
      consumedKcal: null,
    });
  });

  test('adds to a day that is logged', () => {
    const records = [...packRecords, buildDrink(YESTERDAY, 500), buildMeal(YESTERDAY, 2000)];
    expect(evaluateToday('morning', records).values).toMatchObject({
      waterMl: 1840,
      consumedKcal: 2210,
    });
  });
});

test.each([
  [250, null],
  [1000, 1000],
])('%i ml of drinks logged only as food give a water input of %p', (grams, expectedMl) => {
  const meal = buildMeal(YESTERDAY, 100);
  const drinkEntry = {...meal, fields: {...meal.fields, grams, waterMlPer100g: 100}};
  expect(evaluateToday('morning', [drinkEntry]).values.waterMl).toBe(expectedMl);
});
