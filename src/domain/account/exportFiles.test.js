import Papa from 'papaparse';
import {createSnapshot} from '../records/recordSnapshot';
import {createExportFiles} from './exportFiles';

const NOW = new Date('2027-06-15T07:00:00Z');

function exportRides(format, rides, serverData) {
  const records = rides.map((fields, index) => ({collection: 'rides', id: `r${index}`, fields}));
  return createExportFiles({format, snapshot: createSnapshot(records), now: NOW, ...serverData});
}

function parseRidesCsv(...rides) {
  return Papa.parse(exportRides('csv', rides)[0].text, {header: true}).data;
}

test('a food entry has the totals of its amount, not its outdated stored ones', () => {
  const per100g = {kcalPer100g: 200, proteinPer100g: 10, carbsPer100g: 30, fatPer100g: 4};
  const fields = {...per100g, date: '2027-01-04', grams: 300, kcal: 200, proteinG: 10};
  const snapshot = createSnapshot([{collection: 'foodEntries', id: 'entry', fields}]);

  const [file] = createExportFiles({format: 'json', snapshot, now: NOW});

  expect(JSON.parse(file.text).records.foodEntries).toMatchObject([{kcal: 600, proteinG: 30}]);
});

describe('JSON', () => {
  test('holds the records, account and messages unchanged', () => {
    const serverData = {account: {displayName: 'Sam'}, messages: [{text: '+1'}]};
    const [file] = exportRides('json', [{name: '=Quarry', tempC: -5}], serverData);

    expect(JSON.parse(file.text)).toEqual({
      formatVersion: 1,
      exportedAt: '2027-06-15T07:00:00.000Z',
      account: {displayName: 'Sam'},
      records: {rides: [{id: 'r0', name: '=Quarry', tempC: -5}]},
      messages: [{text: '+1'}],
    });
  });

  test('marks omitted server data as null', () => {
    const [file] = exportRides('json', []);

    expect(JSON.parse(file.text)).toMatchObject({account: null, messages: null});
  });
});

describe('CSV', () => {
  test('has a file for each table with rows', () => {
    const files = exportRides('csv', [{}], {account: {displayName: null}, messages: []});

    expect(files.map(file => file.name)).toEqual(['roost-rides.csv', 'roost-account.csv']);
  });

  test('quotes text, and leaves negative numbers and booleans bare', () => {
    const [file] = exportRides('csv', [{name: 'Évian', tempC: -5, didCramp: false}]);

    expect(file.text).toBe('\uFEFF"name","tempC","didCramp","id"\r\n"Évian",-5,false,"r0"');
  });

  test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', '\r=1', ' =1', '=1+1\nsecond line'])(
    'prefixes the text %j with an apostrophe',
    notes => {
      expect(parseRidesCsv({notes})[0].notes).toBe(`'${notes}`);
    },
  );

  test('keeps commas, quotes and line breaks in one cell', () => {
    expect(parseRidesCsv({notes: 'Wet, "slick"\n=roots'})).toEqual([
      {id: 'r0', notes: 'Wet, "slick"\n=roots'},
    ]);
  });

  test('has a column for a field that only a later record has', () => {
    expect(parseRidesCsv({}, {position: 7})).toEqual([
      {id: 'r0', position: ''},
      {id: 'r1', position: '7'},
    ]);
  });

  test('spreads a nested object over columns', () => {
    expect(parseRidesCsv({stravaActivity: {distanceKm: 38.4}})).toEqual([
      {id: 'r0', 'stravaActivity.distanceKm': '38.4'},
    ]);
  });

  test('writes a list as JSON text', () => {
    expect(parseRidesCsv({exercises: [{sets: 3}]})[0].exercises).toBe('[{"sets":3}]');
  });
});
