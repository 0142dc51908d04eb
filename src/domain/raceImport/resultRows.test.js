import {readResultRows} from '../../../test/resultFiles';

const HEADER = 'Date,Race,Class,Position,Field size';
const TWO_RACES = [
  {
    date: '2025-04-20',
    name: 'Åsen Trophy, day 2',
    raceClass: 'Silver',
    raceOutcome: 'finished',
    position: 212,
    fieldSize: 1100,
  },
  {
    date: '2025-06-01',
    name: 'Wolf Creek',
    raceClass: 'Silver',
    raceOutcome: 'dnf',
    position: null,
    fieldSize: 40,
  },
];

const readRow = (line, header = HEADER) => readResultRows(`${header}\n${line}`)[0];

test.each([
  [
    'commas',
    `${HEADER}\n2025-04-20,"Åsen Trophy, day 2",Silver,212,1100\n2025-06-01,Wolf Creek,Silver,DNF,40\n`,
  ],
  [
    'a title, semicolons and German numbers',
    '\uFEFFSeason, 2025;;;;\r\n;;;;\r\nDATE;Event;Category;Pos.;Riders\r\n20.04.2025;Åsen Trophy, day 2;Silver;212.;1.100\r\n;;;;\r\n01.06.2025;Wolf Creek;Silver;dnf;40\r\n',
  ],
  [
    'typed positions and American dates',
    'Race name,Class ,Finish,Race date\n"Åsen Trophy, day 2",Silver ,"212th of 1,100",4/20/25\nWolf Creek,silver.,DNF / ４０,6/1/25',
  ],
  [
    'tabs and mixed line endings',
    'Date\tRace\tClass\tPlace\r20-Apr-25\tÅsen Trophy, day 2\tSilver\t212/1100\r\nSun, June 1st, 2025\tWolf Creek\tSilver\tRet (40)\n',
  ],
  [
    'spaces before quotes and a repeated header',
    `${HEADER}\n2025-04-20, "Åsen Trophy,\nday 2", Silver, P212, 1100.0\n${HEADER}\n2025-06-01 10:30, Wolf Creek, Silver, D.N.F., 40`,
  ],
])('a file with %s gives the same races', (_, text) => {
  expect(readResultRows(text)).toMatchObject(TWO_RACES);
});

test('a row with only a note in an unused column is no result', () => {
  expect(readResultRows('Date,Pos,Notes\n2025-04-20,4,\n,,Summer break')).toHaveLength(1);
});

test('a status column overrules the position', () => {
  expect(readRow('2025-04-20,38,DNF', 'Date,Pos,Status')).toMatchObject({
    raceOutcome: 'dnf',
    position: null,
  });
});

test.each([
  [
    '2025-04-20,Wolf Creek,Silver,14,10',
    {reason: 'position_above_field', position: 14, fieldSize: 10},
  ],
  ['2025-04-20,Wolf Creek,Silver,Jul-31,', {reason: 'invalid_position', text: 'Jul-31'}],
  ['2025-04-20,Wolf Creek,Silver,7/31/2025,', {reason: 'invalid_position'}],
  ['2025-04-20,Wolf Creek,Silver,3-5,', {reason: 'invalid_position'}],
  ['2025-04-20,Wolf Creek,Silver,0,10', {reason: 'invalid_position'}],
  ['2025-04-20,Wolf Creek,Silver,,10', {reason: 'missing_position'}],
  ['2025-04-20,Wolf Creek,Silver,4,4o', {reason: 'invalid_field_size', text: '4o'}],
  ['2025-04-20,Wolf Creek,Silver,1,1,100', {reason: 'extra_cells'}],
  ['2025-02-30,Wolf Creek,Silver,4,10', {reason: 'invalid_date', text: '2025-02-30'}],
  ['45767,Wolf Creek,Silver,4,10', {reason: 'invalid_date'}],
  [',Wolf Creek,Silver,4,10', {reason: 'missing_date'}],
  ['2052-04-20,Wolf Creek,Silver,4,10', {reason: 'future_date'}],
  [`2025-04-20,${'x'.repeat(101)},Silver,4,10`, {reason: 'name_too_long', maxLength: 100}],
])('the row %s is named with its problem', (line, problem) => {
  expect(readRow(line)).toMatchObject({rowNumber: 2, problem});
});
