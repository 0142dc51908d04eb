import {v4 as createUuid} from 'uuid';
import {createStore} from 'zustand/vanilla';
import {createTaskQueue} from '../../domain/createTaskQueue';

const STORAGE_KEY = 'chatQueue';
const RETRY_DELAY_SECONDS = 5;
const TRANSIENT_CODES = ['offline', 'rate_limited', 'service_unavailable', 'unauthorized'];

async function loadEntries(deviceStorage) {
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
 * `{clientId, groupId, text, createdAt, errorCode?}`, where `errorCode` marks a refused message,
 * and of `{clientId, groupId, isDeleted}` for messages that were deleted before their delivery.
 */
export async function openChatQueue({deviceStorage, socket}) {
  const storedEntries = await loadEntries(deviceStorage);
  const state = createStore(() => storedEntries);
  const enqueueTask = createTaskQueue();
  let isSending = false;
  let isClosed = false;
  let retryTimer;

  function writeEntries(updateEntries) {
    return enqueueTask(async () => {
      const entries = updateEntries(state.getState());
      await deviceStorage.setItem(STORAGE_KEY, JSON.stringify(entries));
      state.setState(entries, true);
    });
  }

  const replaceEntry = (entry, ...replacements) =>
    writeEntries(entries => entries.flatMap(other => (other === entry ? replacements : [other])));

  const findNextEntry = () => state.getState().find(entry => !entry.errorCode);

  /** The outcome applies to `entry` only, not to a deletion that has replaced it meanwhile. */
  function sendEntry(entry) {
    const {groupId, clientId, text, isDeleted} = entry;
    const acknowledgement = isDeleted
      ? socket.sendEvent('chat:delete', {groupId, clientId})
      : socket.sendEvent('chat:send', {groupId, clientId, text});
    return acknowledgement.then(
      () => replaceEntry(entry),
      error => {
        // A rider who is no longer a member has no chat in which to see the failure.
        if (error.code === 'group_not_found') {
          return replaceEntry(entry);
        }
        if (isDeleted || TRANSIENT_CODES.includes(error.code)) {
          throw error;
        }
        return replaceEntry(entry, {...entry, errorCode: error.code});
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
      while (findNextEntry()) {
        await sendEntry(findNextEntry());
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

    removeGroupMessages: groupId =>
      writeEntries(entries => entries.filter(entry => entry.groupId !== groupId)),

    /** Resolves once the message is stored on the phone. */
    async addMessage({groupId, text}) {
      const message = {clientId: createUuid(), groupId, text, createdAt: new Date().toISOString()};
      await writeEntries(entries => [...entries, message]);
      flushQueue();
    },

    async retryMessage(clientId) {
      const message = state.getState().find(entry => entry.clientId === clientId);
      await replaceEntry(message, {...message, errorCode: undefined});
      flushQueue();
    },

    /** The server may have an unacknowledged message, so its deletion is sent too, and first. */
    async deleteMessage({groupId, clientId}) {
      await writeEntries(entries => [
        {clientId, groupId, isDeleted: true},
        ...entries.filter(entry => entry.clientId !== clientId),
      ]);
      flushQueue();
    },

    close() {
      isClosed = true;
      clearTimeout(retryTimer);
    },
  };
}
