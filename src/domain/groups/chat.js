// A page is `{messages, hasMore}` with the newest message first. A chat is the newest page of a
// group with its `unreadCount`. Each update is idempotent, because an event can race with a fetch.
import {MINUTE_MS, toLocalDate} from '../dates';

const RECENT_MESSAGE_COUNT = 20;
const MAX_RUN_GAP_MS = 5 * MINUTE_MS;

export function addMessageToPage(page, message) {
  if (page.messages.some(({id}) => id === message.id)) {
    return page;
  }
  const messages = [message, ...page.messages].sort((first, second) => second.id - first.id);
  return {...page, messages};
}

export function removeMessageFromPage(page, messageId) {
  return {...page, messages: page.messages.filter(({id}) => id !== messageId)};
}

/** Keeps only the recent messages, which bounds the bytes that the phone stores. */
export function addMessageToChat(chat, message, userId) {
  const {messages} = addMessageToPage(chat, message);
  const isUnread = messages !== chat.messages && message.userId !== userId;
  return {
    ...chat,
    messages: messages.slice(0, RECENT_MESSAGE_COUNT),
    hasMore: chat.hasMore || messages.length > RECENT_MESSAGE_COUNT,
    unreadCount: chat.unreadCount + Number(isUnread),
  };
}

/** Keeps the count if `messageId` precedes the cached messages, since others may lie between. */
export function markChatRead(chat, messageId, userId) {
  const laterMessages = chat.messages.filter(({id}) => id > messageId);
  if (chat.hasMore && laterMessages.length === chat.messages.length) {
    return chat;
  }
  const unreadCount = laterMessages.filter(message => message.userId !== userId).length;
  return {...chat, unreadCount: Math.min(chat.unreadCount, unreadCount)};
}

/**
 * Returns the rows of a chat, newest first, starting with the queued messages. Each is a message
 * with `key`, `isOwn`, `delivery` ('sent', 'pending' or 'failed'), and flags for the earliest of a
 * day and the earliest and latest of a run: consecutive messages of one rider within five minutes.
 */
export function createChatRows({pages, queuedMessages, userId}) {
  const messagesByKey = new Map();
  const addMessage = message => {
    // The key is the same before and after delivery, so a row is not mounted twice.
    const key = `${message.userId}:${message.clientId}`;
    if (message.isDeleted) {
      messagesByKey.delete(key);
    } else if (!messagesByKey.has(key)) {
      messagesByKey.set(key, {...message, key, isOwn: message.userId === userId});
    }
  };
  pages
    .flatMap(page => page.messages)
    .reverse()
    .forEach(message => addMessage({...message, delivery: 'sent'}));
  queuedMessages.forEach(message =>
    addMessage({...message, userId, delivery: message.errorCode ? 'failed' : 'pending'}),
  );

  const messages = [...messagesByKey.values()];
  const times = messages.map(message => Date.parse(message.createdAt));
  const days = times.map(toLocalDate);
  const continuesRun = index =>
    days[index] === days[index - 1] &&
    messages[index].userId === messages[index - 1].userId &&
    !messages[index].rideChange &&
    !messages[index - 1].rideChange &&
    messages[index].delivery === messages[index - 1].delivery &&
    times[index] - times[index - 1] <= MAX_RUN_GAP_MS;

  const rows = messages.map((message, index) => ({
    ...message,
    isFirstOfDay: days[index] !== days[index - 1],
    isFirstOfRun: !continuesRun(index),
    isLastOfRun: !continuesRun(index + 1),
  }));
  return rows.reverse();
}
