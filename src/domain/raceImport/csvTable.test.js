import {parseCsvTable} from './csvTable';

const HEADER = 'Date,Race,Position\n';
const ROW = '2025-04-20,Åsen Trophy,4\n';

const parseText = (text, encoding) => parseCsvTable(Uint8Array.from(Buffer.from(text, encoding)));

test.each([
  ['Windows-1252 text', 'csv_not_utf8', HEADER + ROW, 'latin1'],
  ['UTF-16 text', 'csv_not_utf8', HEADER, 'utf16le'],
  ['no bytes', 'csv_empty', '', 'utf8'],
  ['only a header', 'csv_empty', HEADER, 'utf8'],
  ['5,001 rows', 'csv_too_many_rows', HEADER + ROW.repeat(5001), 'utf8'],
])('a file of %s is refused as %s', (_, code, text, encoding) => {
  expect(() => parseText(text, encoding)).toThrow(expect.objectContaining({code}));
});

test('5,000 rows are read', () => {
  expect(parseText(HEADER + ROW.repeat(5000)).rows).toHaveLength(5000);
});

test('an unclosed quote is refused with its row', () => {
  expect(() => parseText(`${HEADER}${ROW}2025-06-01,"Wolf Creek,7\n${ROW}`)).toThrow(
    expect.objectContaining({code: 'csv_invalid_quotes', details: {rowNumber: 3}}),
  );
});

test('rows are numbered as in a spreadsheet', () => {
  expect(parseText(`My results\n\n${HEADER}\n${ROW}`).rows[0].rowNumber).toBe(5);
});

test('unknown headers are the row above the first date', () => {
  expect(parseText(`Tulokset\nPäivä,Kisa,Sija\n${ROW}`).headers).toEqual(['Päivä', 'Kisa', 'Sija']);
});

test('a file without a header loses no row', () => {
  expect(parseText(ROW)).toEqual({
    headers: ['', '', ''],
    rows: [{rowNumber: 1, cells: ['2025-04-20', 'Åsen Trophy', '4']}],
  });
});
