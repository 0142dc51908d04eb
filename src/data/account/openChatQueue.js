import {v4 as createUuid} from 'uuid';
import {createStore} from 'zustand/vanilla';

const STORAGE_KEY = 'chatQueue';
const RETRY_DELAY_SECONDS = 5;
const TRANSIENT_CODES = ['offline', 'rate_limited', 'service_unavailable', 'unauthorized'];

async function loadMessages(deviceStorage) {
  const text = await deviceStorage.getItem(STORAGE_KEY);
  try {
    return JSON.parse(text ?? '[]');
  } catch (error) {
    // An unreadable queue must not prevent the account from opening.
    console.error(error);
    return [];
  }
}

/**
 * Stores outgoing chat messages and sends them one at a time, in order. A message leaves the queue
 * only once acknowledged; the server discards a repeated `clientId`. `state` holds an array of
 * `{clientId, groupId, text, createdAt, errorCode?}`, where `errorCode` marks a refused message.
 */
export async function openChatQueue({deviceStorage, socket}) {
  const storedMessages = await loadMessages(deviceStorage);
  const state = createStore(() => storedMessages);
  let lastWrite = Promise.resolve();
  let isSending = false;
  let isClosed = false;
  let retryTimer;

  function writeMessages(updateMessages) {
    const write = lastWrite.then(async () => {
      const messages = updateMessages(state.getState());
      await deviceStorage.setItem(STORAGE_KEY, JSON.stringify(messages));
      state.setState(messages, true);
    });
    lastWrite = write.catch(() => {});
    return write;
  }

  const removeMessage = clientId =>
    writeMessages(messages => messages.filter(message => message.clientId !== clientId));

  const setErrorCode = (clientId, errorCode) =>
    writeMessages(messages =>
      messages.map(message => (message.clientId === clientId ? {...message, errorCode} : message)),
    );

  const findNextMessage = () => state.getState().find(message => !message.errorCode);

  function sendMessage({groupId, clientId, text}) {
    return socket.sendEvent('chat:send', {groupId, clientId, text}).then(
      () => removeMessage(clientId),
      error => {
        if (TRANSIENT_CODES.includes(error.code)) {
          throw error;
        }
        // A rider who is no longer a member has no chat in which to see the failure.
        return error.code === 'group_not_found'
          ? removeMessage(clientId)
          : setErrorCode(clientId, error.code);
      },
    );
  }

  async function flushQueue() {
    if (isSending) {
      return;
    }
    isSending = true;
    clearTimeout(retryTimer);
    try {
      while (findNextMessage()) {
        await sendMessage(findNextMessage());
      }
    } catch (error) {
      if (!isClosed) {
        const delaySeconds = error.details?.retryAfterSeconds ?? RETRY_DELAY_SECONDS;
        retryTimer = setTimeout(flushQueue, delaySeconds * 1000);
      }
    } finally {
      isSending = false;
    }
  }

  socket.subscribe('connect', flushQueue);

  return {
    state,
    removeMessage,

    removeGroupMessages: groupId =>
      writeMessages(messages => messages.filter(message => message.groupId !== groupId)),

    /** Resolves once the message is stored on the phone. */
    async addMessage({groupId, text}) {
      const message = {clientId: createUuid(), groupId, text, createdAt: new Date().toISOString()};
      await writeMessages(messages => [...messages, message]);
      flushQueue();
    },

    async retryMessage(clientId) {
      await setErrorCode(clientId, undefined);
      flushQueue();
    },

    close() {
      isClosed = true;
      clearTimeout(retryTimer);
    },
  };
}
