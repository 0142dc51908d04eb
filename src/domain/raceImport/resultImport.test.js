import {buildRally} from '../../../test/eventRecords';
import {readResultRows} from '../../../test/resultFiles';
import {buildRaceResult, buildRide} from '../../../test/rideRecords';
import {buildUpdateChanges} from '../records/recordChanges';
import {createSnapshot} from '../records/recordSnapshot';
import {isRideCounted} from '../rides/rides';
import {buildResultImportChanges, classifyResultRows} from './resultImport';

const dateTime = '2025-06-01T09:00:00+02:00';
const readLines = (...lines) => readResultRows(['Date,Race,Class,Position', ...lines].join('\n'));
const ROWS = readLines('2025-06-01,Wolf Creek,Silver,7/48');

const importRows = (snapshot, rows) =>
  snapshot.applyChanges(buildResultImportChanges(snapshot, rows));

test('a row becomes a completed race', () => {
  expect(importRows(createSnapshot(), ROWS).listAll('rides')).toMatchObject([
    {type: 'race', status: 'completed', name: 'Wolf Creek', position: 7, fieldSize: 48},
  ]);
});

test('an invalid row is skipped', () => {
  const rows = readLines('2025-05-04,Clay Pit,Silver,14/10', '2025-06-01,Wolf Creek,Silver,7/48');

  expect(importRows(createSnapshot(), rows).listAll('rides')).toMatchObject([{name: 'Wolf Creek'}]);
});

test('an imported race counts in targets and load only once it has a duration', () => {
  const [race] = importRows(createSnapshot(), ROWS).listAll('rides');
  expect([race, {...race, durationMin: 150}].map(isRideCounted)).toEqual([false, true]);
});

test('a second import adds nothing, even after the race was edited', () => {
  const snapshot = importRows(createSnapshot(), ROWS);
  const edit = buildUpdateChanges('rides', snapshot.listAll('rides')[0], {
    name: 'WCHS',
    position: 6,
  });
  expect(buildResultImportChanges(snapshot.applyChanges(edit), ROWS)).toEqual([]);
});

test('two phones that import one file create one race', () => {
  const snapshot = createSnapshot();
  const changes = [
    ...buildResultImportChanges(snapshot, ROWS),
    ...buildResultImportChanges(snapshot, ROWS),
  ];
  expect(snapshot.applyChanges(changes).listAll('rides')).toHaveLength(1);
});

test.each([
  ['the same name', {name: 'wolf creek', position: 9}],
  ['another name and the same result', {name: 'Round 4'}],
])('a typed race of that day with %s is unchanged', (_, fields) => {
  const snapshot = createSnapshot([buildRaceResult(0, {dateTime, ...fields})]);
  expect(buildResultImportChanges(snapshot, ROWS)).toEqual([]);
});

test('a race that needs its result gets it', () => {
  const snapshot = createSnapshot([buildRide(0, {dateTime, type: 'race', name: 'Wolf Creek'})]);
  expect(importRows(snapshot, ROWS).listAll('rides')).toMatchObject([
    {id: 'ride0', status: 'completed', position: 7},
  ]);
});

test('a row on any day of an event becomes its overall', () => {
  const snapshot = createSnapshot(buildRally('2025-05-06T07:00'));
  expect(
    buildResultImportChanges(snapshot, readLines('2025-05-10,Carpathian Rally,Bronze,41')),
  ).toMatchObject([{collection: 'eventResults', id: 'rally:bronze', fields: {position: 41}}]);
});

test('two classes at one race are two results', () => {
  const rows = readLines('2025-06-01,Sandhill,250 B,3', '2025-06-01,Sandhill,Open B,6');
  expect(classifyResultRows(createSnapshot(), rows).newRows).toHaveLength(2);
});

test('a race that the file repeats is named with its first row', () => {
  const rows = readLines('2025-06-01,Sandhill,250 B,3', '2025-06-01,Sandhill,250b,5');
  expect(classifyResultRows(createSnapshot(), rows).invalidRows).toMatchObject([
    {rowNumber: 3, problem: {reason: 'repeated_race', firstRowNumber: 2}},
  ]);
});
