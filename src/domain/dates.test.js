import {addDays, countDaysBetween, getWeekStart, listDates, toLocalDate} from './dates';

test('late evening belongs to the local calendar day', () => {
  expect(toLocalDate(new Date(2027, 4, 2, 23, 59))).toBe('2027-05-02');
});

test('adding days crosses a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('a range over a daylight-saving change counts whole days', () => {
  expect(countDaysBetween('2027-03-01', '2027-04-01')).toBe(31);
});

test('a date list includes both ends', () => {
  expect(listDates('2026-12-31', '2027-01-02')).toEqual(['2026-12-31', '2027-01-01', '2027-01-02']);
});

test.each([
  ['2027-06-14', '2027-06-14'],
  ['2027-06-20', '2027-06-14'],
])('the week of %s starts on %s', (date, expected) => {
  expect(getWeekStart(date)).toBe(expected);
});
