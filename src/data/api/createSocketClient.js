import {CodedError} from '../../domain/CodedError';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;
const HANDSHAKE_RETRY_DELAY_MS = 5000;

/** The Socket.IO connection of one account. `session` is the one that createApiClient takes. */
export function createSocketClient({config, connectivity, createSocket}, session) {
  const socket = createSocket(config.apiUrl, () => ({
    token: session.getToken(),
    appVersion: config.appVersion,
  }));
  let unsubscribeFromConnectivity;
  let retryTimer;

  function applyConnectivity() {
    if (connectivity.isOnline()) {
      socket.connect();
    } else {
      socket.disconnect();
    }
  }

  function reportError(body) {
    const error = new CodedError(body);
    session.onError(error);
    return error;
  }

  // Socket.IO reconnects after a transport error, but not after a refused handshake.
  socket.on('connect_error', ({data}) => {
    if (data) {
      clearTimeout(retryTimer);
      retryTimer = setTimeout(applyConnectivity, HANDSHAKE_RETRY_DELAY_MS);
      reportError(data);
    }
  });

  return {
    /** Keeps the socket connected while the phone is online, until `close()`. */
    open() {
      unsubscribeFromConnectivity = connectivity.subscribe(applyConnectivity);
      applyConnectivity();
    },

    close() {
      unsubscribeFromConnectivity?.();
      clearTimeout(retryTimer);
      socket.disconnect();
    },

    subscribe(event, listener) {
      socket.on(event, listener);
      return () => {
        socket.off(event, listener);
      };
    },

    /** Resolves to the data of the acknowledgement, or throws a CodedError. */
    async sendEvent(event, payload) {
      // Socket.IO would buffer the event and send it ahead of older ones that await a retry.
      if (!socket.connected) {
        throw new CodedError({code: 'offline', message: `${event} requires a connected socket`});
      }
      const {data, error} = await socket
        .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
        .emitWithAck(event, payload)
        .catch(cause => {
          throw new CodedError({code: 'offline', message: `${event} was not acknowledged`, cause});
        });
      if (error) {
        throw reportError(error);
      }
      return data;
    },
  };
}
