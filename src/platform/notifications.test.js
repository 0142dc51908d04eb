import {setImmediate as flushPromises} from 'node:timers/promises';

// The library's JavaScript, with its validation, runs on this fake of its native module.
const mockNativeModule = {
  addListener() {},
  removeListeners() {},
  getConstants: () => ({ANDROID_API_LEVEL: 34}),
};
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  return {
    ...registry,
    getEnforcing: name =>
      name === 'NotifeeApiModule' ? mockNativeModule : registry.getEnforcing(name),
  };
});

const PRESS_EVENT = {type: 1, detail: {notification: {id: '2100-01-01:morning'}}};
const DELIVERED_EVENT = {...PRESS_EVENT, type: 3};
const MORNING_REMINDER = {id: '2100-01-01:morning', slot: 'morning', timestampMs: 4102470000000};
const EVENING_REMINDER = {id: '2100-01-01:evening', slot: 'evening', timestampMs: 4102516800000};
const REST_ALERT = {phase: 'rest', timestampMs: 4102480000000};

let notifications;
let pendingTriggers;
let sendBackgroundEvent;

const listPendingIds = () => pendingTriggers.map(({notification}) => notification.id);

async function cancelTriggers(ids) {
  pendingTriggers = pendingTriggers.filter(({notification}) => !ids.includes(notification.id));
}

async function subscribeListener() {
  const listener = jest.fn();
  const unsubscribe = notifications.subscribeToPress(listener);
  await flushPromises();
  return {listener, unsubscribe};
}

beforeEach(() => {
  jest.resetModules();
  pendingTriggers = [];
  Object.assign(mockNativeModule, {
    createChannel: async () => {},
    createTriggerNotification: async (notification, trigger) =>
      pendingTriggers.push({notification, trigger}),
    getTriggerNotificationIds: async () => listPendingIds(),
    getDisplayedNotifications: async () => [],
    cancelTriggerNotificationsWithIds: cancelTriggers,
    cancelAllNotificationsWithIds: cancelTriggers,
    cancelAllNotifications: async () => pendingTriggers.splice(0),
    getInitialNotification: async () => null,
    isChannelBlocked: async () => false,
  });
  const onBackgroundEvent = jest.spyOn(
    require('react-native-notify-kit').default,
    'onBackgroundEvent',
  );
  require('../i18n').initializeI18n();
  ({notifications} = require('./notifications'));
  [sendBackgroundEvent] = onBackgroundEvent.mock.lastCall;
});

test.each([
  [-1, 'undetermined'],
  [0, 'denied'],
  [1, 'granted'],
  [2, 'granted'],
])('authorizationStatus %d is the permission %s', async (authorizationStatus, expected) => {
  mockNativeModule.getNotificationSettings = async () => ({authorizationStatus});

  expect(await notifications.getPermission()).toBe(expected);
});

test('a reminder becomes a trigger that fires once', async () => {
  await notifications.replaceReminders([MORNING_REMINDER]);

  expect(pendingTriggers).toMatchObject([
    {
      notification: {id: '2100-01-01:morning', body: 'Check in to get your morning score.'},
      trigger: {timestamp: 4102470000000, repeatFrequency: -1, alarmManager: {type: 1}},
    },
  ]);
});

test('the later of two overlapping replacements wins', async () => {
  notifications.replaceReminders([MORNING_REMINDER]);
  await notifications.replaceReminders([EVENING_REMINDER]);

  expect(listPendingIds()).toEqual(['2100-01-01:evening']);
});

test('cancelAll covers a replacement in progress', async () => {
  await Promise.all([
    notifications.replaceReminders([MORNING_REMINDER]),
    notifications.cancelAll(),
  ]);

  expect(listPendingIds()).toEqual([]);
});

test('a timestamp in the past does not block later reminders', async () => {
  await notifications.replaceReminders([
    {...MORNING_REMINDER, timestampMs: Date.now()},
    EVENING_REMINDER,
  ]);

  expect(listPendingIds()).toEqual(['2100-01-01:evening']);
});

test('a press before the subscription is delivered to it', async () => {
  await sendBackgroundEvent(PRESS_EVENT);

  expect((await subscribeListener()).listener).toHaveBeenCalledTimes(1);
});

test('a delivery is not a press', async () => {
  const {listener} = await subscribeListener();
  await sendBackgroundEvent(DELIVERED_EVENT);

  expect(listener).not.toHaveBeenCalled();
});

test('the launch notification reaches only the first subscription', async () => {
  mockNativeModule.getInitialNotification = async () => PRESS_EVENT.detail;
  const first = await subscribeListener();
  first.unsubscribe();
  const second = await subscribeListener();

  expect(first.listener).toHaveBeenCalledTimes(1);
  expect(second.listener).not.toHaveBeenCalled();
});

describe('a timer alert', () => {
  test('becomes an exact alarm', async () => {
    await notifications.replaceTimerAlerts([REST_ALERT]);

    expect(pendingTriggers).toMatchObject([
      {
        notification: {title: 'Rest is over'},
        trigger: {timestamp: 4102480000000, alarmManager: {type: 3}},
      },
    ]);
  });

  test('survives a replacement of the reminders', async () => {
    notifications.replaceTimerAlerts([REST_ALERT]);
    await notifications.replaceReminders([]);

    expect(listPendingIds()).toEqual(['timer:4102480000000']);
  });

  test('is cancelled without the reminders', async () => {
    notifications.replaceReminders([MORNING_REMINDER]);
    notifications.replaceTimerAlerts([REST_ALERT]);
    await notifications.replaceTimerAlerts([]);

    expect(listPendingIds()).toEqual(['2100-01-01:morning']);
  });

  test('is not reported as a press on a reminder', async () => {
    const {listener} = await subscribeListener();
    await sendBackgroundEvent({type: 1, detail: {notification: {id: 'timer:4102480000000'}}});

    expect(listener).not.toHaveBeenCalled();
  });

  test('is inexact only on Android without the alarm permission', async () => {
    mockNativeModule.getNotificationSettings = async () => ({
      authorizationStatus: 1,
      android: {alarm: 0},
    });
    const expected = {android: 'inexact', ios: 'granted'}[require('react-native').Platform.OS];

    expect(await notifications.getTimerAlertPermission()).toBe(expected);
  });
});
