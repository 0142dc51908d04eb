import {EventEmitter} from 'node:events';

/**
 * The part of a socket.io-client socket that the app uses, without a network.
 * `acknowledgeEvent(event, payload)` acts as the server; `receiveEvent` delivers an event to the app.
 */
export function createFakeSocket(acknowledgeEvent = () => ({data: {}})) {
  const emitter = new EventEmitter();
  const socket = {
    connected: false,
    sentEvents: [],
    on: (event, listener) => emitter.on(event, listener),
    off: (event, listener) => emitter.off(event, listener),
    receiveEvent: (event, payload) => emitter.emit(event, payload),
    timeout: () => socket,
    connect() {
      if (!socket.connected) {
        socket.connected = true;
        emitter.emit('connect');
      }
    },
    disconnect() {
      socket.connected = false;
    },
    async emitWithAck(event, payload) {
      socket.sentEvents.push({event, payload});
      return acknowledgeEvent(event, payload);
    },
  };
  return socket;
}
