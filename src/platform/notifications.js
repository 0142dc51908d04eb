import {t} from 'i18next';
import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from 'react-native-notify-kit';

const CHANNEL_ID = 'reminders';
const PERMISSIONS = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

let lastOperation = Promise.resolve();
let initialPressCheck;
let hasUnhandledPress = false;
let pressListener = null;

/** Runs operations in order, so that a cancellation also covers a replacement in progress. */
function enqueueOperation(operation) {
  lastOperation = lastOperation.then(operation).catch(console.error);
  return lastOperation;
}

function scheduleReminder({id, slot, timestampMs}) {
  return notifee.createTriggerNotification(
    {
      id,
      title: t(`settings:reminders.${slot}.title`),
      body: t(`settings:reminders.${slot}.body`),
      android: {channelId: CHANNEL_ID, smallIcon: 'ic_notification', pressAction: {id: 'default'}},
      ios: {sound: 'default'},
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: timestampMs,
      // An inexact alarm: Android 14 denies the permission for exact ones by default.
      alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    },
  );
}

async function replaceReminders(reminders) {
  await notifee.cancelTriggerNotifications();
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: t('settings:reminders.channelName'),
    sound: 'default',
  });
  for (const reminder of reminders) {
    // The library throws for a timestamp that has passed since the list was made.
    if (reminder.timestampMs > Date.now()) {
      await scheduleReminder(reminder);
    }
  }
}

function deliverPress() {
  if (hasUnhandledPress && pressListener) {
    hasUnhandledPress = false;
    pressListener();
  }
}

async function handleEvent({type}) {
  if (type === EventType.PRESS) {
    hasUnhandledPress = true;
    deliverPress();
  }
}

async function checkInitialPress() {
  if (await notifee.getInitialNotification()) {
    hasUnhandledPress = true;
  }
}

// A press that resumes or launches the app arrives here, possibly before any screen is mounted.
notifee.onBackgroundEvent(handleEvent);

export const notifications = {
  async getPermission() {
    const {authorizationStatus} = await notifee.getNotificationSettings();
    const isBlocked = await notifee.isChannelBlocked(CHANNEL_ID);
    return isBlocked ? 'denied' : PERMISSIONS[authorizationStatus];
  },

  requestPermission: () => notifee.requestPermission(),

  /** Schedules `reminders` ({id, slot, timestampMs}) instead of those that are pending. */
  replaceReminders: reminders => enqueueOperation(() => replaceReminders(reminders)),

  /** Removes pending and displayed reminders. */
  cancelAll: () => enqueueOperation(() => notifee.cancelAllNotifications()),

  subscribeToPress(listener) {
    pressListener = listener;
    const unsubscribe = notifee.onForegroundEvent(handleEvent);
    // Android reports the launch notification on every call, so it is read once.
    initialPressCheck ??= checkInitialPress().catch(console.error);
    initialPressCheck.then(deliverPress);
    return () => {
      pressListener = null;
      unsubscribe();
    };
  },
};
