import moment from 'moment-timezone';
import {formatRideTime} from './rideText';

afterEach(() => {
  moment.tz.setDefault();
});

test.each([
  ['2027-01-16T09:00:00+01:00', '09:00'],
  ['2027-06-26T09:00:00+02:00', '09:00'],
  ['2027-06-26T09:00:00+01:00', '09:00 UTC+1'],
  ['2027-06-26T09:00:00-03:30', '09:00 UTC−3:30'],
  ['2027-06-26T09:00:00Z', '09:00 UTC'],
])('a phone in Berlin shows %s as %s', (dateTime, expected) => {
  moment.tz.setDefault('Europe/Berlin');

  expect(formatRideTime({dateTime})).toBe(expected);
});
