import {
  buildCreateChange,
  buildDeleteChange,
  buildUndoChanges,
  buildUpdateChanges,
} from './recordChanges';
import {createSnapshot} from './recordSnapshot';

const fields = {date: '2027-06-15', volumeMl: 250};
const drink = {id: 'a', ...fields};

test('an update carries changed fields only', () => {
  const [change] = buildUpdateChanges('drinks', drink, {...fields, volumeMl: 500});
  expect(change.fields).toEqual({volumeMl: 500});
});

test('equal fields produce no update', () => {
  expect(buildUpdateChanges('drinks', drink, {...fields, loggedAt: null})).toEqual([]);
});

test.each([
  ['create', [buildCreateChange('drinks', 'b', fields)]],
  ['delete', [buildDeleteChange('drinks', 'a')]],
  ['update', buildUpdateChanges('drinks', drink, {volumeMl: 1, loggedAt: '2027-06-15T08:00:00Z'})],
])('undo restores the records after a %s', (_operation, changes) => {
  const snapshot = createSnapshot([{collection: 'drinks', id: 'a', fields}]);
  const restored = snapshot.applyChanges(changes).applyChanges(buildUndoChanges(snapshot, changes));
  expect(restored.listAll('drinks')).toEqual([drink]);
});
