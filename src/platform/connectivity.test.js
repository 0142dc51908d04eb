import NetInfo from '@react-native-community/netinfo';
import {connectivity} from './connectivity';

const [emitNetworkState] = NetInfo.addEventListener.mock.lastCall;

test.each([
  [false, false],
  [true, true],
  [null, true],
])('when isConnected is %s, isOnline() is %s', (isConnected, expected) => {
  emitNetworkState({isConnected});

  expect(connectivity.isOnline()).toBe(expected);
});

test('notifies a listener of a lost connection but not of a change of network', () => {
  emitNetworkState({isConnected: true, type: 'wifi'});
  const listener = jest.fn();
  connectivity.subscribe(listener);

  emitNetworkState({isConnected: true, type: 'cellular'});
  emitNetworkState({isConnected: false, type: 'none'});

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a response overrides a stale offline state', () => {
  emitNetworkState({isConnected: false, type: 'none'});

  connectivity.reportOnline();

  expect(connectivity.isOnline()).toBe(true);
});
