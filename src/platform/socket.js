import {io} from 'socket.io-client';

/** Returns an unconnected Socket.IO socket. `getAuth()` is called for each handshake. */
export function createSocket(url, getAuth) {
  return io(url, {
    autoConnect: false,
    // A cached connection would be shared with the previous account.
    forceNew: true,
    transports: ['websocket'],
    auth: sendAuth => sendAuth(getAuth()),
  });
}
