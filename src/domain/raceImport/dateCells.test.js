import {findDateAmbiguity, parseDateCell} from './dateCells';

test.each([
  '2025-09-14',
  '2025/9/14',
  '20250914',
  '2025-09-14T23:30:00-07:00',
  '14.09.2025',
  '9/14/2025 8:30 AM',
  '14 Sept 2025',
  '14th of September 2025',
  'Sunday, Sep. 14, 2025',
  '14-Sep-25',
])('%s is 14 September 2025 in any order', text => {
  expect(parseDateCell(text, null)).toBe('2025-09-14');
});

test.each([
  ['DMY', '2025-02-07'],
  ['MDY', '2025-07-02'],
  [null, null],
])('07/02/2025 in the order %s is %s', (dateOrder, expectedDate) => {
  expect(parseDateCell('07/02/2025', dateOrder)).toBe(expectedDate);
});

test.each([
  ['a day above 12 in first position', 'DMY', ['07/02/2025', '20/04/2025']],
  ['a day above 12 in second position', 'MDY', ['7/2/25', '4/20/25']],
  ['no day above 12', null, ['07/02/2025', '01/06/2025']],
  ['both orders', null, ['07/02/2025', '20/04/2025', '04/20/2025']],
  ['evidence only in another spelling', null, ['07/02/2025', '20.04.2025']],
  ['a two-digit year at either end', null, ['25-04-20', '25-06-14']],
])('dates with %s prove the order %s', (_, dateOrder, texts) => {
  expect(findDateAmbiguity(texts)).toMatchObject({text: texts[0], dateOrder});
});

test('a date whose day equals its month is not ambiguous', () => {
  expect(findDateAmbiguity(['05/05/2025', '2025-07-02'])).toBeNull();
});
