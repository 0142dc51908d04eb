import {createRideSnapshot} from '../../../test/fuelRecords';
import {buildDerivedChanges} from '../derivation/derivedRecords';
import {getCarbLoadOffer, getDayTargets} from '../food/dayTargets';
import {buildCreateChange} from '../records/recordChanges';

const LOADING_DAY = '2027-07-10';
const RACE_DAY = '2027-07-11';
/** Without a ride: 2,574 kcal and 324 g of carbohydrate. */
const PROFILE = {weightKg: 88, heightCm: 183, age: 38};
/** 3,200 kcal of ride energy. */
const RACE = {type: 'race', plannedMin: 300, intensity: 4};
const LOADED_RACE = {...RACE, isCarbLoading: true};
const STAGE = {...RACE, eventId: 'rally'};

function getTargets(snapshot, date, today = LOADING_DAY) {
  const {kcal, carbsG} = getDayTargets({snapshot, date, today});
  return [kcal, carbsG];
}

function saveChange(snapshot, change, today) {
  const derivedChanges = buildDerivedChanges({
    snapshot,
    changes: [change],
    now: new Date(`${today}T12:00`),
  });
  return snapshot.applyChanges([change, ...derivedChanges]);
}

test.each([
  ['is unchanged until the rider accepts', RACE, [2574, 324]],
  ['rises to 8 g/kg', LOADED_RACE, [4094, 704]],
  ['takes at most half of the energy of the race', {...LOADED_RACE, plannedMin: 120}, [3214, 484]],
])('the day before a race %s', (_, race, expected) => {
  expect(getTargets(createRideSnapshot({'11T09:00': race}, PROFILE), LOADING_DAY)).toEqual(
    expected,
  );
});

test.each([
  ['has its whole ride energy without loading', RACE, [5774, 924]],
  ['falls by what the day before gains', LOADED_RACE, [4254, 544]],
])('race day %s', (_, race, expected) => {
  expect(getTargets(createRideSnapshot({'11T09:00': race}, PROFILE), RACE_DAY, RACE_DAY)).toEqual(
    expected,
  );
});

test('a race cancelled on its day leaves the day before as it was, and its own at a rest day', () => {
  const updateRace = fields => ({operation: 'update', collection: 'rides', id: '11T09:00', fields});
  const weighIn = {
    operation: 'create',
    collection: 'weightEntries',
    id: LOADING_DAY,
    fields: {date: LOADING_DAY, kg: 88},
  };
  let snapshot = saveChange(createRideSnapshot({'11T09:00': RACE}, PROFILE), weighIn, LOADING_DAY);
  snapshot = saveChange(snapshot, updateRace({isCarbLoading: true}), LOADING_DAY);
  snapshot = saveChange(snapshot, updateRace({status: 'cancelled'}), RACE_DAY);

  expect([LOADING_DAY, RACE_DAY].map(date => getTargets(snapshot, date, RACE_DAY))).toEqual([
    [4094, 704],
    [2574, 324],
  ]);
});

test.each([
  ['a race of 91 minutes', {'11T09:00': {...RACE, plannedMin: 91}}, '11T09:00'],
  ['a race of 90 minutes', {'11T09:00': {...RACE, plannedMin: 90}}, undefined],
  ['a long training ride', {'11T09:00': {...RACE, type: 'training'}}, undefined],
  ['a cancelled race', {'11T09:00': {...RACE, status: 'cancelled'}}, undefined],
  ['a race in two days', {'12T09:00': RACE}, undefined],
  [
    'the short prologue of a rally',
    {'11T09:00': {...STAGE, plannedMin: 15}, '12T09:00': STAGE},
    '12T09:00',
  ],
  ['the second stage of a rally', {'09T09:00': STAGE, '11T09:00': STAGE}, undefined],
  ['a race after another race day', {'10T09:00': RACE, '11T09:00': RACE}, undefined],
])('the offer on the day before %s', (_, ridesByStart, expectedRaceId) => {
  const snapshot = createRideSnapshot(ridesByStart, PROFILE).applyChanges([
    buildCreateChange('events', 'rally', {format: 'stages'}),
  ]);

  expect(getCarbLoadOffer({snapshot, today: LOADING_DAY})?.race.id).toBe(expectedRaceId);
});

describe.each([
  ['illness', 'checkIns', '2027-07-08:morning', {date: '2027-07-08', slot: 'morning', isIll: true}],
  ['a head injury', 'injuries', 'head:2027-07-08', {area: 'head', startDate: '2027-07-08'}],
])('%s', (_name, collection, id, fields) => {
  const snapshot = createRideSnapshot({'11T09:00': LOADED_RACE}, PROFILE).applyChanges([
    buildCreateChange(collection, id, fields),
  ]);

  test('withdraws the offer', () => {
    expect(getCarbLoadOffer({snapshot, today: LOADING_DAY})).toBeNull();
  });

  test('takes an accepted loading out of the target', () => {
    expect(getTargets(snapshot, LOADING_DAY)).toEqual([2574, 324]);
  });
});
