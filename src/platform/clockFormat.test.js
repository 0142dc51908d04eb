import {AppState} from 'react-native';
import {getCountry, uses24HourClock} from 'react-native-localize';
import {initializeI18n} from '../i18n';
import {formatDate, formatDateRange, formatTime} from '../i18n/format';
import {trackDeviceClockFormat} from './clockFormat';

jest.mock('react-native-localize', () => ({getCountry: jest.fn(), uses24HourClock: jest.fn()}));

beforeAll(initializeI18n);
beforeEach(() => {
  uses24HourClock.mockReturnValue(false);
  trackDeviceClockFormat();
});

test.each([
  ['00:05', '12:05\u00A0AM'],
  ['07:00', '7:00\u00A0AM'],
  ['12:00', '12:00\u00A0PM'],
  ['17:30', '5:30\u00A0PM'],
])('a 12-hour device shows %s as %s', (time, expectedText) => {
  expect(formatTime(time)).toBe(expectedText);
});

test('times follow a setting that changed in the background', () => {
  uses24HourClock.mockReturnValue(true);
  const [, handleStateChange] = AppState.addEventListener.mock.lastCall;
  handleStateChange('active');

  expect(formatTime('17:30')).toBe('17:30');
});

test.each([
  ['US', 'Monday, June 7', 'June 7–13'],
  ['GB', 'Monday 7 June', '7–13 June'],
])('a device in region %s shows %s and %s', (country, expectedDate, expectedRange) => {
  getCountry.mockReturnValue(country);
  trackDeviceClockFormat();

  expect(formatDate('2027-06-07', 'full')).toBe(expectedDate);
  expect(formatDateRange('2027-06-07', '2027-06-13')).toBe(expectedRange);
});
