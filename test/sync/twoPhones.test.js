import {createProfileRecord} from '../../dev/history/sampleProfile';
import {saveWithDerivedRecords} from '../../src/data/records/saveRecords';
import {toLocalDate} from '../../src/domain/dates';
import {buildRefreshChanges} from '../../src/domain/derivation/derivedRecords';
import {getDayTargets} from '../../src/domain/food/dayTargets';
import {listDayEntries} from '../../src/domain/food/meals';
import {
  buildReapplicationChanges,
  listUnsavedChanges,
} from '../../src/domain/records/unsavedChanges';
import {buildCheckIn, buildMeal} from '../readinessRecords';
import {buildCreation, buildUpdate} from '../recordChanges';
import {REFERENCE_RIDE} from '../rideRecords';
import {createFakeSyncServer} from './fakeSyncServer';
import {installFakeTimers, startPhone} from './testPhone';

const TUESDAY = '2027-06-15';
const WEDNESDAY = '2027-06-16';
const RIDE = {...REFERENCE_RIDE, dateTime: `${TUESDAY}T06:00:00Z`};

let server;
let phoneA;
let phoneB;

const getSnapshot = phone => phone.getState().snapshot;
const getRide = phone => getSnapshot(phone).getRecord('rides', 'ride');
const listPhoneUnsavedChanges = phone => listUnsavedChanges(phone.getState());
const getTargetKcal = (phone, date) =>
  getDayTargets({snapshot: getSnapshot(phone), date, today: toLocalDate(Date.now())}).kcal;

function saveOffline(phone, dateTime, ...changes) {
  jest.setSystemTime(new Date(dateTime));
  return saveWithDerivedRecords(phone.records, () => changes);
}

/** Syncs each of `phones` in turn, with the refresh that the app runs after a sync. */
async function syncPhones(dateTime, ...phones) {
  jest.setSystemTime(new Date(dateTime));
  for (const phone of phones) {
    await phone.syncOnce(server.handleRequest);
    const {mergedChanges} = phone.sync.state.getState();
    await phone.records.save(snapshot =>
      buildRefreshChanges({snapshot, mergedChanges, now: new Date()}),
    );
    await phone.syncOnce(server.handleRequest);
  }
}

beforeEach(async () => {
  installFakeTimers();
  server = createFakeSyncServer();
  [phoneA, phoneB] = [await startPhone(), await startPhone()];
  const records = [createProfileRecord(), {collection: 'rides', id: 'ride', fields: RIDE}];
  await saveOffline(phoneA, '2027-06-14T12:00', ...records.map(buildCreation));
  await syncPhones('2027-06-14T13:00', phoneA, phoneB);
});

describe('A checks in offline at 07:05 and reconnects after B checked in at 12:00', () => {
  const buildMorningCreation = soreness =>
    buildCreation(buildCheckIn(TUESDAY, 'morning', {soreness}));
  const getSoreness = phone => getSnapshot(phone).listOnDate('checkIns', TUESDAY)[0].soreness;

  beforeEach(async () => {
    await saveOffline(phoneA, `${TUESDAY}T07:05`, buildMorningCreation(1));
    await saveOffline(phoneB, `${TUESDAY}T12:00`, buildMorningCreation(4));
    await syncPhones(`${TUESDAY}T13:00`, phoneB, phoneA, phoneB);
  });

  test('both phones have the later answer', () => {
    expect([phoneA, phoneB].map(getSoreness)).toEqual([4, 4]);
  });

  test('the stored score follows the later answer', () => {
    expect(getSnapshot(phoneB).listAll('scores')).toMatchObject([{recovery: 55}]);
  });

  test('the earlier answer can be applied again', async () => {
    const [change] = listPhoneUnsavedChanges(phoneA);
    const changes = buildReapplicationChanges(change, getSnapshot(phoneA));
    await saveOffline(phoneA, `${TUESDAY}T13:05`, ...changes);
    await syncPhones(`${TUESDAY}T14:00`, phoneA, phoneB);
    expect(getSoreness(phoneB)).toBe(1);
  });
});

describe('B’s later notes replace A’s, which B had not seen', () => {
  const saveNotes = (phone, time, notes) =>
    saveOffline(phone, `${TUESDAY}T${time}`, buildUpdate('rides', 'ride', {notes}));

  beforeEach(async () => {
    await saveNotes(phoneA, '09:00', 'Dusty');
    await saveNotes(phoneB, '12:00', 'Muddy');
    await syncPhones(`${TUESDAY}T13:00`, phoneA, phoneB);
  });

  test('B shows the replaced notes', () => {
    expect(listPhoneUnsavedChanges(phoneB)).toMatchObject([
      {reason: 'edited', fields: {notes: 'Dusty'}, record: {notes: 'Muddy'}},
    ]);
  });

  test('once they are typed again, a later edit lists no unsaved change', async () => {
    await saveNotes(phoneB, '14:00', 'Dusty');
    await saveNotes(phoneB, '15:00', 'Dusty and hot');
    expect(listPhoneUnsavedChanges(phoneB)).toEqual([]);
  });
});

test('two edits of a ride that another phone deleted restore it together', async () => {
  const deletion = {operation: 'delete', collection: 'rides', id: 'ride'};
  await saveOffline(phoneB, `${TUESDAY}T09:00`, deletion);
  await saveOffline(phoneA, `${TUESDAY}T10:00`, buildUpdate('rides', 'ride', {notes: 'Muddy'}));
  await saveOffline(phoneA, `${TUESDAY}T11:00`, buildUpdate('rides', 'ride', {distanceKm: 40}));
  await syncPhones(`${TUESDAY}T13:00`, phoneB, phoneA);
  expect(listPhoneUnsavedChanges(phoneA)).toMatchObject([
    {reason: 'deleted', recordFields: {...RIDE, notes: 'Muddy', distanceKm: 40}},
  ]);
});

describe('B saves position 25 offline while A sets a field of 20', () => {
  beforeEach(async () => {
    const result = {position: 25, distanceKm: 61.5, notes: 'Muddy'};
    await saveOffline(phoneB, `${TUESDAY}T11:00`, buildUpdate('rides', 'ride', result));
    await saveOffline(phoneA, `${TUESDAY}T12:00`, buildUpdate('rides', 'ride', {fieldSize: 20}));
    await syncPhones(`${TUESDAY}T13:00`, phoneA, phoneB, phoneA);
  });

  test('distance and notes stay', () => {
    expect(getRide(phoneA)).toMatchObject({fieldSize: 20, distanceKm: 61.5, notes: 'Muddy'});
  });

  test('B lists only the position as unsaved', () => {
    expect(listPhoneUnsavedChanges(phoneB).map(({fields}) => fields)).toEqual([{position: 25}]);
  });

  test('a corrected position clears the rejection', async () => {
    await saveOffline(phoneB, `${TUESDAY}T14:00`, buildUpdate('rides', 'ride', {position: 15}));
    expect(phoneB.getState().rejections).toEqual([]);
  });
});

describe.each([
  ['B', () => [phoneB, phoneA, phoneB]],
  ['A', () => [phoneA, phoneB, phoneA]],
])('B changes to 90 kg and Lose, A keeps the old profile, and %s syncs first', (_, listPhones) => {
  const THURSDAY = '2027-06-17';

  beforeEach(async () => {
    const profileChange = buildUpdate('profiles', 'me', {weightKg: 90, goal: 'lose'});
    await saveOffline(phoneB, `${WEDNESDAY}T09:00`, profileChange);
    await saveOffline(phoneA, `${WEDNESDAY}T13:00`, buildCreation(buildMeal(WEDNESDAY, 700)));
    await saveOffline(phoneA, `${THURSDAY}T13:00`, buildCreation(buildMeal(THURSDAY, 700)));
    await syncPhones('2027-06-18T08:00', ...listPhones());
  });

  test.each([WEDNESDAY, THURSDAY])('the stored target of %s is 2,232 kcal', date => {
    const getStoredKcal = phone => getSnapshot(phone).getRecord('targets', date).kcal;
    expect([phoneA, phoneB].map(getStoredKcal)).toEqual([2232, 2232]);
  });

  test('a day before the change keeps its target', () => {
    expect(getTargetKcal(phoneA, '2027-06-14')).toBe(2492);
  });

  test('neither phone lists an unsaved change', () => {
    expect([phoneA, phoneB].flatMap(listPhoneUnsavedChanges)).toEqual([]);
  });
});

describe('A changes 100 g to 300 g while B corrects the food to 200 kcal per 100 g', () => {
  const {collection, id, fields} = buildMeal(TUESDAY, 100);
  const per100g = {kcalPer100g: 100, proteinPer100g: 0, carbsPer100g: 0, fatPer100g: 0};

  beforeEach(async () => {
    const entry = {collection, id, fields: {...fields, ...per100g, grams: 100}};
    await saveOffline(phoneA, `${TUESDAY}T08:00`, buildCreation(entry));
    await syncPhones(`${TUESDAY}T09:00`, phoneA, phoneB);
    await saveOffline(phoneA, `${TUESDAY}T10:00`, buildUpdate(collection, id, {grams: 300}));
    await saveOffline(phoneB, `${TUESDAY}T11:00`, buildUpdate(collection, id, {kcalPer100g: 200}));
  });

  test('the stored total becomes 600 kcal', async () => {
    await syncPhones(`${TUESDAY}T12:00`, phoneA, phoneB, phoneA);
    expect(getSnapshot(phoneA).getRecord(collection, id).kcal).toBe(600);
  });

  test('the entry reads 600 kcal also when the phones sync a month later', async () => {
    await syncPhones('2027-07-15T12:00', phoneA, phoneB, phoneA);
    expect(listDayEntries(getSnapshot(phoneA), TUESDAY)).toMatchObject([{grams: 300, kcal: 600}]);
  });
});

describe('A logs a meal offline and reconnects a month after B checked in that day', () => {
  const getScore = phone => getSnapshot(phone).getRecord('scores', `${TUESDAY}:evening`);
  const meal = buildCreation(buildMeal(TUESDAY, 2000));
  const checkIn = buildCreation(buildCheckIn(TUESDAY, 'evening', {soreness: 2}));

  beforeEach(async () => {
    await saveOffline(phoneA, `${TUESDAY}T19:00`, meal);
    await saveOffline(phoneB, `${TUESDAY}T21:00`, checkIn);
    await syncPhones(`${TUESDAY}T21:01`, phoneB);
  });

  test('both phones store the score of the meal and the check-in', async () => {
    const singlePhone = await startPhone();
    const records = [createProfileRecord(), {collection: 'rides', id: 'ride', fields: RIDE}];
    await saveOffline(
      singlePhone,
      `${TUESDAY}T21:00`,
      ...records.map(buildCreation),
      meal,
      checkIn,
    );
    expect(getScore(phoneB)).not.toEqual(getScore(singlePhone));

    await syncPhones('2027-07-15T12:00', phoneA, phoneB);

    expect([phoneA, phoneB].map(getScore)).toEqual(Array(2).fill(getScore(singlePhone)));
  });

  test('a sync that pulls only the changes that it sent reports no merge', async () => {
    await saveOffline(phoneB, `${WEDNESDAY}T09:00`, buildCreation(buildMeal(WEDNESDAY, 500)));

    await phoneB.syncOnce(server.handleRequest);

    expect(phoneB.sync.state.getState().mergedChanges).toEqual([]);
  });
});
