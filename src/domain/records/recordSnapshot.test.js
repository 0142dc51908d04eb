import {createSnapshot} from './recordSnapshot';

const createDrink = (id, date) => ({collection: 'drinks', id, fields: {date, volumeMl: 250}});
const changeDrink = (operation, id, fields) => [{operation, collection: 'drinks', id, fields}];
const listIds = records => records.map(record => record.id);

const snapshot = createSnapshot([
  createDrink('d', '2027-07-01'),
  createDrink('c', '2027-06-15'),
  createDrink('b', '2027-06-15'),
  createDrink('a', '2027-05-31'),
  {collection: 'profiles', id: 'me', fields: {weightKg: 80}},
  {collection: 'rides', id: 'r', fields: {dateTime: '2027-06-15T23:30:00-07:00'}},
  {collection: 'plans', id: 'p', fields: {weekStart: '2027-06-14'}},
]);

test('a record holds its id and its fields', () => {
  expect(snapshot.getRecord('profiles', 'me')).toEqual({id: 'me', weightKg: 80});
});

test('the records of a day are ordered by id', () => {
  expect(listIds(snapshot.listOnDate('drinks', '2027-06-15'))).toEqual(['b', 'c']);
});

test('a ride belongs to the day of its own UTC offset', () => {
  expect(listIds(snapshot.listOnDate('rides', '2027-06-15'))).toEqual(['r']);
});

test('a plan belongs to its first day', () => {
  expect(listIds(snapshot.listOnDate('plans', '2027-06-14'))).toEqual(['p']);
});

test('a range includes both ends and crosses months', () => {
  const records = snapshot.listBetween('drinks', '2027-05-31', '2027-06-15');
  expect(listIds(records)).toEqual(['a', 'b', 'c']);
});

test('a whole collection is ordered by date', () => {
  expect(listIds(snapshot.listAll('drinks'))).toEqual(['a', 'b', 'c', 'd']);
});

test('a whole collection includes undated records', () => {
  expect(listIds(snapshot.listAll('profiles'))).toEqual(['me']);
});

test('create on an existing id merges the fields', () => {
  const changed = snapshot.applyChanges(changeDrink('create', 'a', {volumeMl: 500}));
  expect(changed.getRecord('drinks', 'a')).toEqual({id: 'a', date: '2027-05-31', volumeMl: 500});
});

test('null clears a field and undefined leaves it', () => {
  const changes = changeDrink('update', 'a', {volumeMl: null, date: undefined});
  expect(snapshot.applyChanges(changes).getRecord('drinks', 'a')).toStrictEqual({
    id: 'a',
    date: '2027-05-31',
  });
});

test('update does not restore a deleted record', () => {
  const changes = [...changeDrink('delete', 'a'), ...changeDrink('update', 'a', {volumeMl: 1})];
  expect(snapshot.applyChanges(changes).getRecord('drinks', 'a')).toBeUndefined();
});

test('a record whose date changes leaves its previous day', () => {
  const changed = snapshot.applyChanges(changeDrink('update', 'a', {date: '2027-08-01'}));
  expect(listIds(changed.listAll('drinks'))).toEqual(['b', 'c', 'd', 'a']);
});

test('applying changes leaves the original snapshot unchanged', () => {
  snapshot.applyChanges(changeDrink('delete', 'b'));
  expect(snapshot.getRecord('drinks', 'b')).toBeDefined();
  expect(listIds(snapshot.listOnDate('drinks', '2027-06-15'))).toEqual(['b', 'c']);
});

test('two snapshots derived from one do not see the changes of the other', () => {
  const moved = snapshot.applyChanges(changeDrink('update', 'a', {date: '2027-08-01'}));
  const extended = snapshot.applyChanges(changeDrink('create', 'e', {date: '2027-08-01'}));
  expect(moved.getRecord('drinks', 'a').date).toBe('2027-08-01');
  expect(moved.getRecord('drinks', 'e')).toBeUndefined();
  expect(extended.getRecord('drinks', 'a').date).toBe('2027-05-31');
});

test('unchanged records, days and collections keep their identity', () => {
  const changed = snapshot.applyChanges(changeDrink('update', 'b', {volumeMl: 500}));
  expect(changed.getRecord('drinks', 'c')).toBe(snapshot.getRecord('drinks', 'c'));
  expect(changed.listOnDate('drinks', '2027-07-01')).toBe(
    snapshot.listOnDate('drinks', '2027-07-01'),
  );
  expect(changed.listAll('rides')).toBe(snapshot.listAll('rides'));
});
