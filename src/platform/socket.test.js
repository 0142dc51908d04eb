import {createSocket} from './socket';

const API_URL = 'https://api.roost.example';

test('a new socket does not connect by itself', () => {
  expect(createSocket(API_URL, () => ({})).active).toBe(false);
});

test('a handshake sends the token that is current at that time', () => {
  const session = {token: 'first-token'};
  const socket = createSocket(API_URL, () => ({...session}));
  const sendAuth = jest.fn();

  session.token = 'renewed-token';
  socket.auth(sendAuth);

  expect(sendAuth).toHaveBeenCalledWith({token: 'renewed-token'});
});
