import {createProfileRecord} from '../../../dev/history/sampleProfile';
import {buildCheckIn, buildDrink, buildWeightEntry} from '../../../test/readinessRecords';
import {buildCreation} from '../../../test/recordChanges';
import {buildDeleteChange} from '../records/recordChanges';
import {createSnapshot} from '../records/recordSnapshot';
import {buildCheckInChanges, createCheckInDraft} from './checkIns';
import {isIllOnDate} from './illness';
import {getDayWater} from './water';

const DATE = '2027-06-15';
const NEXT_DATE = '2027-06-16';
const MORNING = {date: DATE, slot: 'morning', now: new Date(`${DATE}T07:00`)};
const EVENING = {date: DATE, slot: 'evening', now: new Date(`${DATE}T20:00`)};
const NEXT_MORNING = {date: NEXT_DATE, slot: 'morning', now: new Date(`${NEXT_DATE}T07:00`)};

let snapshot;

const openDraft = ({date, slot}) => createCheckInDraft({snapshot, date, slot, today: NEXT_DATE});
const getWaterMl = () => getDayWater(snapshot, DATE).value;

function addRecords(...records) {
  snapshot = snapshot.applyChanges(records.map(buildCreation));
}

function saveCheckIn(selection, editedValues) {
  const draft = openDraft(selection);
  snapshot = snapshot.applyChanges(
    buildCheckInChanges({snapshot, draft, editedValues, now: selection.now}),
  );
}

beforeEach(() => {
  snapshot = createSnapshot([createProfileRecord()]);
});

describe('sleep', () => {
  test('an accepted suggestion counts while Health has no value', () => {
    saveCheckIn(MORNING, {sleepQuality: 4, soreness: 2});
    expect(openDraft(MORNING).inputs.sleepHours).toEqual({value: 7.5, source: 'suggested'});
  });

  test('Health overrides an accepted suggestion', () => {
    saveCheckIn(MORNING, {sleepQuality: 4, soreness: 2});
    addRecords(buildCheckIn(DATE, 'morning', {healthSleepHours: 6}));
    expect(openDraft(MORNING).inputs.sleepHours).toEqual({value: 6, source: 'health'});
  });

  test('the morning check-in corrects the value typed in the evening', () => {
    saveCheckIn(EVENING, {sleepHours: 3, sleepQuality: 2, soreness: 2});
    saveCheckIn(MORNING, {sleepHours: 8, soreness: 1});
    expect(openDraft(EVENING).values.sleepHours).toBe(8);
  });

  test('the evening check-in corrects the value typed in the morning', () => {
    saveCheckIn(MORNING, {sleepHours: 8, sleepQuality: 4, soreness: 1});
    saveCheckIn(EVENING, {sleepHours: 6, soreness: 2});
    expect(openDraft(MORNING).values.sleepHours).toBe(6);
  });

  test('an evening check-in leaves the morning one unanswered', () => {
    saveCheckIn(EVENING, {sleepHours: 3, sleepQuality: 2, soreness: 2});
    expect(openDraft(MORNING)).toMatchObject({isEdit: false, values: {soreness: null}});
  });

  test('of two format 1 values, the morning has the later one', () => {
    addRecords(
      buildCheckIn(DATE, 'evening', {sleepHours: 3}),
      buildCheckIn(DATE, 'morning', {sleepHours: 8}),
    );
    expect(openDraft(EVENING).values.sleepHours).toBe(8);
  });
});

test('a resting heart rate in a format 1 evening record can be cleared', () => {
  addRecords(buildCheckIn(DATE, 'evening', {soreness: 2, restingHr: 90}));
  saveCheckIn(EVENING, {restingHr: null});
  expect(openDraft(EVENING).values.restingHr).toBeNull();
});

describe('water', () => {
  test('an earlier drink that arrives from another phone is part of the typed total', () => {
    saveCheckIn(EVENING, {waterMl: 1500});
    addRecords(buildDrink(DATE, 1500, '12:00'));
    expect(getWaterMl()).toBe(1500);
  });

  test('deleting an earlier drink keeps the typed total', () => {
    const drinks = ['09:00', '11:00', '13:00', '15:00'].map(time => buildDrink(DATE, 500, time));
    addRecords(...drinks);
    saveCheckIn(EVENING, {waterMl: 1500});
    snapshot = snapshot.applyChanges([buildDeleteChange('drinks', drinks[3].id)]);
    expect(getWaterMl()).toBe(1500);
  });

  test('a later drink adds to the typed total', () => {
    saveCheckIn(EVENING, {waterMl: 2000});
    addRecords(buildDrink(DATE, 250, '21:00'));
    expect(getWaterMl()).toBe(2250);
  });

  test('a correction on the next morning shows in both check-ins', () => {
    saveCheckIn(EVENING, {waterMl: 2000});
    saveCheckIn(NEXT_MORNING, {waterMl: 2800});
    expect([EVENING, NEXT_MORNING].map(slot => openDraft(slot).values.waterMl)).toEqual([
      2800, 2800,
    ]);
  });

  test('a later edit of the evening check-in replaces the total of the next morning', () => {
    saveCheckIn(NEXT_MORNING, {waterMl: 2800});
    saveCheckIn({...EVENING, now: new Date(`${NEXT_DATE}T08:00`)}, {waterMl: 2500});
    expect(getWaterMl()).toBe(2500);
  });

  test('of two totals typed on different phones, the later one counts', () => {
    addRecords(
      buildCheckIn(DATE, 'evening', {waterMl: 2500, waterTypedAt: `${NEXT_DATE}T08:00:00Z`}),
      buildCheckIn(NEXT_DATE, 'morning', {waterMl: 2800, waterTypedAt: `${NEXT_DATE}T07:00:00Z`}),
    );
    expect(getWaterMl()).toBe(2500);
  });

  test('clearing the total in either check-in returns to the drinks', () => {
    addRecords(buildDrink(DATE, 500));
    saveCheckIn(EVENING, {waterMl: 2000});
    saveCheckIn(NEXT_MORNING, {waterMl: null});
    expect(getDayWater(snapshot, DATE)).toEqual({value: 500, source: 'drinks'});
  });

  test.each([
    [750, 2250],
    [250, 2000],
  ])(
    'a format 1 total of 2,000 typed after 500 ml, with %d ml logged, is %d',
    (volumeMl, totalMl) => {
      addRecords(
        buildDrink(DATE, volumeMl),
        buildCheckIn(DATE, 'evening', {waterMl: 2000, loggedWaterMl: 500}),
      );
      expect(getWaterMl()).toBe(totalMl);
    },
  );
});

describe('weight', () => {
  test('becomes the weight entry of that day', () => {
    saveCheckIn(MORNING, {soreness: 2, weightKg: 81.4});
    expect(snapshot.listAll('weightEntries')).toEqual([{id: DATE, date: DATE, kg: 81.4}]);
  });

  test('is not stored unless typed', () => {
    saveCheckIn(MORNING, {soreness: 2});
    expect(snapshot.listAll('weightEntries')).toEqual([]);
  });

  test('is deleted when cleared', () => {
    addRecords(buildWeightEntry(DATE, 81.4));
    saveCheckIn(MORNING, {weightKg: null});
    expect(snapshot.listAll('weightEntries')).toEqual([]);
  });
});

describe('illness', () => {
  test.each([
    ['2027-06-14', false],
    ['2027-06-15', true],
    ['2027-06-28', true],
    ['2027-06-29', false],
  ])('reported on the evening of 15 June, on %s is %s', (date, expected) => {
    saveCheckIn(EVENING, {soreness: 2, isIll: true});
    expect(isIllOnDate(snapshot, date)).toBe(expected);
  });

  test('ends when a check-in says so', () => {
    saveCheckIn(MORNING, {soreness: 2, isIll: true});
    saveCheckIn(NEXT_MORNING, {soreness: 2, isIll: false});
    expect(isIllOnDate(snapshot, '2027-06-17')).toBe(false);
  });
});
