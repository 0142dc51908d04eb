import {AppState} from 'react-native';
import {lifecycle} from './lifecycle';

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('in the %s state, isForeground() is %s', (state, expected) => {
  AppState.currentState = state;

  expect(lifecycle.isForeground()).toBe(expected);
});

test('notifies a listener only when the app becomes active', () => {
  const listener = jest.fn();
  lifecycle.subscribeToForeground(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  ['inactive', 'background', 'active'].forEach(state => emitState(state));

  expect(listener).toHaveBeenCalledTimes(1);
});
