import moment from 'moment-timezone';
import {buildMessage} from '../../../test/groupResponses';
import {addMessageToChat, createChatRows, markChatRead} from './chat';

const EMPTY_CHAT = {messages: [], hasMore: false, unreadCount: 0};

const receiveMessages = (ids, userId = 'Sam') =>
  ids.reduce((chat, id) => addMessageToChat(chat, buildMessage(id), userId), EMPTY_CHAT);

/** Takes and returns the oldest first, as the screen shows them. */
const createRows = (messages, queuedMessages = []) =>
  createChatRows({
    pages: [{messages: [...messages].reverse()}],
    queuedMessages,
    userId: 'Sam',
  }).reverse();

afterEach(() => {
  moment.tz.setDefault();
});

test('messages that arrive out of order are sorted newest first', () => {
  expect(receiveMessages([1, 3, 2]).messages.map(({id}) => id)).toEqual([3, 2, 1]);
});

test('a repeated message is counted once', () => {
  expect(receiveMessages([1, 1]).unreadCount).toBe(1);
});

test('an own message is not unread', () => {
  expect(receiveMessages([1], 'Jo').unreadCount).toBe(0);
});

test('a stored chat keeps only its 20 newest messages', () => {
  const chat = receiveMessages(Array.from({length: 1000}, (_, index) => index + 1));

  expect([chat.messages.length, chat.messages[0].id, chat.hasMore]).toEqual([20, 1000, true]);
});

test('a message after the read marker stays unread', () => {
  expect(markChatRead(receiveMessages([1, 2, 3]), 2).unreadCount).toBe(1);
});

test('queued messages follow the delivered ones, as pending or failed', () => {
  const queuedMessages = [
    {clientId: 'a', createdAt: '2026-06-15T07:00:00', errorCode: 'internal_error'},
    {clientId: 'b', createdAt: '2026-06-15T07:01:00'},
  ];

  const rows = createRows([buildMessage(1)], queuedMessages);

  expect(rows.map(row => row.delivery)).toEqual(['sent', 'failed', 'pending']);
});

test('a message that is delivered but still queued has one row', () => {
  const rows = createRows([buildMessage(1, {userId: 'Sam'})], [{clientId: 'client-1'}]);

  expect(rows.map(row => row.delivery)).toEqual(['sent']);
});

test('each local day starts with a separator', () => {
  const times = ['2026-06-14T23:58:00', '2026-06-14T23:59:00', '2026-06-15T00:01:00'];

  const rows = createRows(times.map((createdAt, index) => buildMessage(index, {createdAt})));

  expect(rows.map(row => row.isFirstOfDay)).toEqual([true, false, true]);
});

test('separators follow a time zone that changed while the app was running', () => {
  moment.tz.setDefault('Pacific/Chatham');
  const times = ['2026-06-15T11:14:00Z', '2026-06-15T11:16:00Z'];

  const rows = createRows(times.map((createdAt, index) => buildMessage(index, {createdAt})));

  expect(rows.map(row => row.isFirstOfDay)).toEqual([true, true]);
});

test('another author or a gap over five minutes starts a new run', () => {
  const rows = createRows([
    buildMessage(1),
    buildMessage(2),
    buildMessage(3, {userId: 'Mika'}),
    buildMessage(4, {userId: 'Mika', createdAt: '2026-06-15T08:06:00'}),
  ]);

  expect(rows.map(row => row.isFirstOfRun)).toEqual([true, false, true, true]);
});

test('a ride line is not part of a run', () => {
  const rows = createRows([buildMessage(1, {rideChange: {kind: 'scheduled'}}), buildMessage(2)]);

  expect(rows.map(row => row.isFirstOfRun)).toEqual([true, true]);
});

test('a delivered message whose deletion is queued has no row', () => {
  const deletion = {clientId: 'client-1', isDeleted: true};

  expect(createRows([buildMessage(1, {userId: 'Sam'})], [deletion])).toEqual([]);
});

test('a read marker before the cached messages keeps the unread count', () => {
  const chat = {messages: [buildMessage(40)], hasMore: true, unreadCount: 30};

  expect(markChatRead(chat, 3, 'Sam').unreadCount).toBe(30);
});
