import {createSnapshot} from './recordSnapshot';
import {buildUndoChanges} from './undoChanges';

const DRINK = {date: '2027-06-15', volumeMl: 250};
const LOGGED_AT = '2027-06-15T08:00:00Z';

const buildChange = (operation, id, fields, baseFields = DRINK) => ({
  operation,
  collection: 'drinks',
  id,
  fields,
  baseFields,
});

function listDrinksAfterUndo(savedChanges, laterChanges = []) {
  const snapshot = createSnapshot([{collection: 'drinks', id: 'a', fields: DRINK}]).applyChanges([
    ...savedChanges,
    ...laterChanges,
  ]);
  return snapshot.applyChanges(buildUndoChanges(snapshot, savedChanges)).listAll('drinks');
}

test.each([
  ['create', [buildChange('create', 'b', DRINK, {})]],
  ['delete', [buildChange('delete', 'a', {})]],
  ['update', [buildChange('update', 'a', {volumeMl: 1, loggedAt: LOGGED_AT})]],
  [
    'delete and create of one id',
    [buildChange('delete', 'a', {}), buildChange('create', 'a', {...DRINK, volumeMl: 1}, {})],
  ],
])('undo restores the records after a %s', (_description, changes) => {
  expect(listDrinksAfterUndo(changes)).toEqual([{id: 'a', date: '2027-06-15', volumeMl: 250}]);
});

test('undo keeps a field that was edited again', () => {
  const drinks = listDrinksAfterUndo(
    [buildChange('update', 'a', {volumeMl: 1, loggedAt: LOGGED_AT})],
    [buildChange('update', 'a', {volumeMl: 500})],
  );
  expect(drinks).toEqual([{id: 'a', date: '2027-06-15', volumeMl: 500}]);
});

test('undo of a creation keeps a record that was edited since', () => {
  const drinks = listDrinksAfterUndo(
    [buildChange('create', 'b', DRINK, {})],
    [buildChange('update', 'b', {volumeMl: 500})],
  );
  expect(drinks.map(({volumeMl}) => volumeMl)).toEqual([250, 500]);
});

test('undo of an edit does not restore a record that was deleted since', () => {
  const drinks = listDrinksAfterUndo(
    [buildChange('update', 'a', {volumeMl: 1})],
    [buildChange('delete', 'a', {})],
  );
  expect(drinks).toEqual([]);
});

test('undo of an automatic change keeps all of a record that was edited since', () => {
  const drinks = listDrinksAfterUndo(
    [{...buildChange('update', 'a', {volumeMl: 1}), isAutomatic: true}],
    [buildChange('update', 'a', {loggedAt: LOGGED_AT})],
  );
  expect(drinks).toMatchObject([{volumeMl: 1, loggedAt: LOGGED_AT}]);
});

test('a replaced on-demand record gets its previous fields back', () => {
  const track = {collection: 'tracks', id: 'file:1'};
  const change = {...track, operation: 'create', fields: {route: 'b'}, baseFields: {route: 'a'}};
  expect(buildUndoChanges(createSnapshot(), [change])).toEqual([
    {...track, operation: 'update', fields: {route: 'a'}},
  ]);
});
