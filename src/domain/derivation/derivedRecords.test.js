import {createProfileRecord} from '../../../dev/history/sampleProfile';
import {
  buildCheckIn,
  buildDrink,
  buildMeal,
  buildWeightEntry,
  OPTIMAL_READINGS,
} from '../../../test/readinessRecords';
import {buildCreation, buildUpdate} from '../../../test/recordChanges';
import {getDayTargets} from '../food/dayTargets';
import {createSnapshot} from '../records/recordSnapshot';
import {buildDerivedChanges, buildRefreshChanges} from './derivedRecords';

const TUESDAY = '2027-06-15';
const WEDNESDAY = '2027-06-16';
const TUESDAY_CHECK_IN = buildCheckIn(TUESDAY, 'morning', {...OPTIMAL_READINGS, waterMl: 2800});

const toInstant = (date, time = '07:00') => new Date(`${date}T${time}`);
const getScore = (snapshot, date, slot) => snapshot.getRecord('scores', `${date}:${slot}`);
const getWeightKg = snapshot => snapshot.getRecord('profiles', 'me').weightKg;

/** Applies `records` (created unless they name an operation) and their derived changes. */
function saveRecords(snapshot, date, records) {
  const changes = records.map(buildCreation);
  const derivedChanges = buildDerivedChanges({snapshot, changes, now: toInstant(date)});
  return snapshot.applyChanges([...changes, ...derivedChanges]);
}

const refreshSnapshot = (snapshot, now) =>
  snapshot.applyChanges(buildRefreshChanges({snapshot, now}));

const onboardedSnapshot = saveRecords(createSnapshot(), '2027-06-01', [createProfileRecord()]);
const checkedInSnapshot = saveRecords(onboardedSnapshot, TUESDAY, [TUESDAY_CHECK_IN]);

describe('a local save', () => {
  test('a morning check-in stores only the morning score', () => {
    expect(checkedInSnapshot.listAll('scores')).toMatchObject([
      {id: '2027-06-15:morning', total: 100},
    ]);
  });

  test('a change that alters no value derives nothing', () => {
    const changes = [buildCreation(buildDrink(TUESDAY, 250))];
    expect(
      buildDerivedChanges({snapshot: checkedInSnapshot, changes, now: toInstant(TUESDAY)}),
    ).toEqual([]);
  });

  test('food added to yesterday updates the morning score', () => {
    const snapshot = saveRecords(checkedInSnapshot, TUESDAY, [buildMeal('2027-06-14', 1246)]);
    expect(getScore(snapshot, TUESDAY, 'morning')).toMatchObject({nutrition: 50, total: 90});
  });

  test('deleting the only meal clears the nutrition sub-score', () => {
    const meal = buildMeal('2027-06-14', 1246);
    const withMeal = saveRecords(checkedInSnapshot, TUESDAY, [meal]);
    const snapshot = saveRecords(withMeal, TUESDAY, [{...meal, operation: 'delete'}]);
    expect(getScore(snapshot, TUESDAY, 'morning').nutrition).toBeUndefined();
  });

  test('deleting the only check-in deletes its score', () => {
    const snapshot = saveRecords(checkedInSnapshot, TUESDAY, [
      {...TUESDAY_CHECK_IN, operation: 'delete'},
    ]);
    expect(snapshot.listAll('scores')).toEqual([]);
  });

  test('a ride moved to another day leaves the target of its old day', () => {
    const ride = {
      dateTime: `${TUESDAY}T17:00:00Z`,
      status: 'planned',
      plannedMin: 60,
      intensity: 3,
    };
    const planned = saveRecords(checkedInSnapshot, TUESDAY, [
      {collection: 'rides', id: 'r1', fields: ride},
    ]);
    const moved = saveRecords(planned, WEDNESDAY, [
      buildUpdate('rides', 'r1', {dateTime: '2027-06-19T10:00:00Z'}),
    ]);
    expect(planned.getRecord('targets', TUESDAY).kcal).toBe(2972);
    expect(moved.getRecord('targets', TUESDAY).kcal).toBe(2492);
  });
});

describe('weight and goal', () => {
  const edited = saveRecords(checkedInSnapshot, WEDNESDAY, [
    buildUpdate('profiles', 'me', {weightKg: 100, goal: 'lose'}),
  ]);

  test('the latest weight entry becomes the weight of the profile', () => {
    expect(
      getWeightKg(saveRecords(onboardedSnapshot, TUESDAY, [buildWeightEntry(TUESDAY, 82)])),
    ).toBe(82);
  });

  test('an older weight entry leaves the profile unchanged', () => {
    const snapshot = saveRecords(onboardedSnapshot, TUESDAY, [buildWeightEntry('2027-05-20', 90)]);
    expect(getWeightKg(snapshot)).toBe(80);
  });

  test('a weight edited in the profile becomes the entry of that day', () => {
    expect(edited.getRecord('weightEntries', WEDNESDAY).kg).toBe(100);
  });

  test('deleting the latest entry restores the previous weight', () => {
    const deletion = {operation: 'delete', collection: 'weightEntries', id: WEDNESDAY};
    expect(getWeightKg(saveRecords(edited, WEDNESDAY, [deletion]))).toBe(80);
  });

  test('an entry dated 2099 by a wrong clock does not override a later weigh-in', () => {
    const misdated = saveRecords(createSnapshot(), '2099-01-01', [createProfileRecord()]);
    expect(getWeightKg(saveRecords(misdated, TUESDAY, [buildWeightEntry(TUESDAY, 75)]))).toBe(75);
  });

  test('a goal changed under a wrong clock starts on the day that the clock is corrected', () => {
    const goalChange = buildUpdate('profiles', 'me', {goal: 'lose'});
    const misdated = saveRecords(onboardedSnapshot, '2099-01-01', [goalChange]);
    const snapshot = refreshSnapshot(misdated, toInstant(TUESDAY));
    expect(snapshot.getRecord('profiles', 'me').goalStartDate).toBe('2027-06-15');
  });

  test('a new weight and goal apply from that day', () => {
    expect(edited.listBetween('targets', TUESDAY, WEDNESDAY)).toMatchObject([
      {kcal: 2492},
      {kcal: 2372},
    ]);
  });

  test('a past check-in edited afterwards is scored with the weight and goal of its day', () => {
    const snapshot = saveRecords(edited, WEDNESDAY, [
      buildUpdate('checkIns', TUESDAY_CHECK_IN.id, {soreness: 3}),
      buildMeal('2027-06-14', 2492),
    ]);
    expect(getScore(snapshot, TUESDAY, 'morning')).toMatchObject({
      recovery: 70,
      hydration: 100,
      nutrition: 100,
    });
  });

  test('a past day without a stored target is computed from the weight of that day', () => {
    const targets = getDayTargets({snapshot: edited, date: '2027-06-05', today: WEDNESDAY});
    expect(targets.proteinG).toBe(144);
  });

  test('a changed goal resets the weight-trend adjustment', () => {
    const gained = saveRecords(checkedInSnapshot, TUESDAY, [buildWeightEntry('2027-06-13', 81)]);
    const reset = saveRecords(gained, TUESDAY, [buildUpdate('profiles', 'me', {goal: 'lose'})]);
    expect(gained.getRecord('targets', TUESDAY).adjustmentKcal).toBe(-100);
    expect(reset.getRecord('targets', TUESDAY).adjustmentKcal).toBe(0);
  });
});

describe('a corrected weight', () => {
  test('deleting a typing error of the first day restores the weight from onboarding', () => {
    const entry = buildWeightEntry('2027-06-01', 151);
    const mistyped = saveRecords(onboardedSnapshot, '2027-06-01', [entry]);
    const snapshot = saveRecords(mistyped, '2027-06-01', [{...entry, operation: 'delete'}]);
    expect(snapshot.getRecord('targets', '2027-06-01')).toMatchObject({weightKg: 80, kcal: 2492});
  });

  test('removes its adjustment from today on, a week later', () => {
    const mistyped = saveRecords(checkedInSnapshot, TUESDAY, [buildWeightEntry('2027-06-13', 88)]);
    const snapshot = saveRecords(mistyped, '2027-06-22', [
      buildWeightEntry('2027-06-13', 80),
      buildMeal('2027-06-22', 500),
    ]);
    expect(snapshot.listBetween('targets', TUESDAY, '2027-06-22')).toMatchObject([
      {adjustmentKcal: -100},
      {adjustmentKcal: 0},
    ]);
  });
});

describe.each([
  ['a chosen rate', {weightGoal: {goal: 'lose', weeklyRateKg: 0.5}}, 1942],
  ['an accepted expenditure', {acceptedExpenditure: {date: WEDNESDAY, kcal: 2700}}, 2300],
])('%s', (_description, fields, expectedKcal) => {
  const losing = saveRecords(checkedInSnapshot, TUESDAY, [
    buildUpdate('profiles', 'me', {goal: 'lose'}),
  ]);
  const logged = saveRecords(losing, WEDNESDAY, [buildMeal(WEDNESDAY, 500)]);
  const edited = saveRecords(logged, WEDNESDAY, [buildUpdate('profiles', 'me', fields)]);
  const listTargetsKcal = snapshot =>
    refreshSnapshot(snapshot, toInstant('2027-06-18'))
      .listBetween('targets', TUESDAY, WEDNESDAY)
      .map(target => target.kcal);

  test('applies from its day on', () => {
    expect(listTargetsKcal(edited)).toEqual([2092, expectedKcal]);
  });

  test('stays in past targets once it is removed', () => {
    const removal = buildUpdate('profiles', 'me', {weightGoal: null, acceptedExpenditure: null});
    expect(listTargetsKcal(saveRecords(edited, '2027-06-17', [removal]))).toEqual([
      2092,
      expectedKcal,
    ]);
  });

  test('corrects a target that an offline phone stored without it', () => {
    const outdatedFields = logged.getRecord('targets', WEDNESDAY);
    const pulled = edited.applyChanges([
      buildUpdate('targets', WEDNESDAY, {
        weeklyRateKg: null,
        expenditureKcal: null,
        ...outdatedFields,
      }),
    ]);
    expect(listTargetsKcal(pulled)).toEqual([2092, expectedKcal]);
  });
});

describe('buildRefreshChanges', () => {
  const EVENING = toInstant(TUESDAY, '18:00');

  test('stores the evening score once its slot has started', () => {
    expect(getScore(refreshSnapshot(checkedInSnapshot, EVENING), TUESDAY, 'evening').total).toBe(
      100,
    );
  });

  test('stores no score for a day without a check-in', () => {
    const snapshot = refreshSnapshot(checkedInSnapshot, toInstant(WEDNESDAY));
    expect(snapshot.listOnDate('scores', WEDNESDAY)).toEqual([]);
  });

  test('adds a drink pulled from a second phone to a past score', () => {
    const local = saveRecords(checkedInSnapshot, TUESDAY, [buildDrink(TUESDAY, 700)]);
    const pulled = refreshSnapshot(local, EVENING).applyChanges([
      buildCreation(buildDrink(TUESDAY, 1400)),
    ]);
    const snapshot = refreshSnapshot(pulled, toInstant('2027-06-20'));
    expect(getScore(snapshot, TUESDAY, 'evening').hydration).toBe(75);
  });

  test('takes the weight of the profile from a pulled entry', () => {
    const pulled = checkedInSnapshot.applyChanges([buildCreation(buildWeightEntry(TUESDAY, 78))]);
    expect(getWeightKg(refreshSnapshot(pulled, EVENING))).toBe(78);
  });

  test('a phone in the morning slot keeps the evening score of a phone further east', () => {
    const snapshot = refreshSnapshot(checkedInSnapshot, EVENING);
    expect(buildRefreshChanges({snapshot, now: toInstant(TUESDAY)})).toEqual([]);
  });

  test('two phones on different dates converge after one exchange', () => {
    const east = saveRecords(checkedInSnapshot, WEDNESDAY, [buildWeightEntry(WEDNESDAY, 90)]);
    const snapshot = refreshSnapshot(east, EVENING);
    expect(buildRefreshChanges({snapshot, now: toInstant(WEDNESDAY)})).toEqual([]);
  });
});
