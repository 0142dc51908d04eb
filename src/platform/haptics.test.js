import {trigger} from 'react-native-haptic-feedback';
import {haptics} from './haptics';

jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));

test.each([
  ['playSuccess', 'notificationSuccess'],
  ['playTick', 'impactLight'],
  ['playAlert', 'notificationWarning'],
])('%s triggers %s', (methodName, expectedType) => {
  haptics[methodName]();

  expect(trigger.mock.lastCall[0]).toBe(expectedType);
});

test.each(['playTick', 'playAlert'])('%s vibrates in silent mode', methodName => {
  haptics[methodName]();

  expect(trigger.mock.lastCall[1]).toEqual({ignoreAndroidSystemSettings: true});
});
