import {AppState} from 'react-native';
import {getTimeZone} from 'react-native-localize';
import {toLocalInstant} from '../domain/account/reminders';
import {toOffsetDateTime} from '../domain/dates';
import {trackDeviceTimeZone} from './timeZone';

jest.mock('react-native-localize', () => ({getTimeZone: jest.fn()}));

function resumeInTimeZone(zoneName) {
  getTimeZone.mockReturnValueOnce('Europe/Lisbon').mockReturnValueOnce(zoneName);
  trackDeviceTimeZone();
  const [, handleStateChange] = AppState.addEventListener.mock.lastCall;
  handleStateChange('active');
}

test('local times follow a time zone that changed in the background', () => {
  resumeInTimeZone('Pacific/Auckland');

  expect(toOffsetDateTime(new Date('2027-06-15T20:00:00Z'))).toBe('2027-06-16T08:00:00+12:00');
});

test('a reminder keeps its wall-clock time across a daylight-saving change', () => {
  resumeInTimeZone('America/New_York');
  const instants = ['2027-03-13', '2027-03-14'].map(date => toLocalInstant(date, '07:00'));

  expect(instants).toEqual([new Date('2027-03-13T12:00:00Z'), new Date('2027-03-14T11:00:00Z')]);
});
