import {createStore} from 'zustand/vanilla';
import {createFakeSocket} from '../../../test/fakeSocket';
import {createSocketClient} from './createSocketClient';

beforeEach(() => jest.useFakeTimers());

function openClient() {
  const socket = createFakeSocket();
  const isOnlineStore = createStore(() => true);
  const connectivity = {isOnline: isOnlineStore.getState, subscribe: isOnlineStore.subscribe};
  const onError = jest.fn();
  const client = createSocketClient(
    {config: {}, connectivity, createSocket: () => socket},
    {onError},
  );
  client.open();
  const refuseHandshake = code => {
    socket.disconnect();
    socket.receiveEvent('connect_error', {data: {code}});
  };
  return {client, socket, setIsOnline: isOnlineStore.setState, onError, refuseHandshake};
}

test('the socket disconnects when the phone goes offline', () => {
  const {socket, setIsOnline} = openClient();

  setIsOnline(false);

  expect(socket.connected).toBe(false);
});

test('the socket connects when the phone is online again', () => {
  const {socket, setIsOnline} = openClient();
  setIsOnline(false);

  setIsOnline(true);

  expect(socket.connected).toBe(true);
});

test('a closed client ignores connectivity', () => {
  const {client, socket, setIsOnline} = openClient();
  setIsOnline(false);
  client.close();

  setIsOnline(true);

  expect(socket.connected).toBe(false);
});

test('a handshake that the server could not check is repeated', () => {
  const {socket, refuseHandshake} = openClient();
  refuseHandshake('service_unavailable');

  jest.runOnlyPendingTimers();

  expect(socket.connected).toBe(true);
});

test('a closed client repeats no handshake after several were refused', () => {
  const {client, socket, refuseHandshake} = openClient();
  refuseHandshake('service_unavailable');
  refuseHandshake('service_unavailable');
  client.close();

  jest.runOnlyPendingTimers();

  expect(socket.connected).toBe(false);
});

test('a refused token is reported to the session', () => {
  const {onError, refuseHandshake} = openClient();

  refuseHandshake('unauthorized');

  expect(onError.mock.calls[0][0].code).toBe('unauthorized');
});

test('a proxy’s refusal of the WebSocket upgrade is not reported to the session', () => {
  const {onError, socket} = openClient();

  socket.receiveEvent('connect_error', new Error('websocket error'));

  expect(onError).not.toHaveBeenCalled();
});

test('the handshake carries the token and the app version', () => {
  const createSocket = jest.fn(() => createFakeSocket());

  createSocketClient({config: {appVersion: '1.2.3'}, createSocket}, {getToken: () => 'token-1'});

  const [, getAuth] = createSocket.mock.lastCall;
  expect(getAuth()).toEqual({token: 'token-1', appVersion: '1.2.3'});
});
