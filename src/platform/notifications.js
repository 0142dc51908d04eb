import {t} from 'i18next';
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from 'react-native-notify-kit';
import {createTaskQueue} from '../domain/createTaskQueue';

const CHANNEL_ID = 'reminders';
const TIMER_CHANNEL_ID = 'timers';
const TIMER_ID_PREFIX = 'timer:';
const PERMISSIONS = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

const enqueueTask = createTaskQueue();
let initialPressCheck;
let hasUnhandledPress = false;
let pressListener = null;

const isTimerId = id => id.startsWith(TIMER_ID_PREFIX);

/** Runs operations in order, so that a cancellation also covers a replacement in progress. */
function enqueueOperation(operation) {
  return enqueueTask(operation).catch(console.error);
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
  const pendingIds = await notifee.getTriggerNotificationIds();
  await notifee.cancelTriggerNotifications(pendingIds.filter(id => !isTimerId(id)));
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

function scheduleTimerAlert({phase, timestampMs}) {
  return notifee.createTriggerNotification(
    {
      id: TIMER_ID_PREFIX + timestampMs,
      title: t(`training:alerts.${phase}.title`),
      body: t(`training:alerts.${phase}.body`),
      android: {
        channelId: TIMER_CHANNEL_ID,
        smallIcon: 'ic_notification',
        pressAction: {id: 'default'},
      },
      ios: {sound: 'default'},
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: timestampMs,
      // Without the permission for exact alarms, the library falls back to an inexact one.
      alarmManager: {type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE},
    },
  );
}

async function replaceTimerAlerts(alerts) {
  const displayedIds = (await notifee.getDisplayedNotifications()).map(
    ({notification}) => notification.id,
  );
  const ids = [...displayedIds, ...(await notifee.getTriggerNotificationIds())];
  await notifee.cancelAllNotifications(ids.filter(isTimerId));
  await notifee.createChannel({
    id: TIMER_CHANNEL_ID,
    name: t('training:alerts.channelName'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  for (const alert of alerts) {
    if (alert.timestampMs > Date.now()) {
      await scheduleTimerAlert(alert);
    }
  }
}

async function getChannelPermission(channelId) {
  const {authorizationStatus} = await notifee.getNotificationSettings();
  const isBlocked = await notifee.isChannelBlocked(channelId);
  return isBlocked ? 'denied' : PERMISSIONS[authorizationStatus];
}

function deliverPress() {
  if (hasUnhandledPress && pressListener) {
    hasUnhandledPress = false;
    pressListener();
  }
}

async function handleEvent({type, detail}) {
  if (type === EventType.PRESS && !isTimerId(detail.notification.id)) {
    hasUnhandledPress = true;
    deliverPress();
  }
}

async function checkInitialPress() {
  const initialPress = await notifee.getInitialNotification();
  if (initialPress && !isTimerId(initialPress.notification.id)) {
    hasUnhandledPress = true;
  }
}

// A press that resumes or launches the app arrives here, possibly before any screen is mounted.
notifee.onBackgroundEvent(handleEvent);

export const notifications = {
  getPermission: () => getChannelPermission(CHANNEL_ID),

  /** Like getPermission, with 'inexact' if Android allows the alerts but may delay them. */
  async getTimerAlertPermission() {
    const permission = await getChannelPermission(TIMER_CHANNEL_ID);
    const {android} = await notifee.getNotificationSettings();
    const isInexact = android.alarm === AndroidNotificationSetting.DISABLED;
    return permission === 'granted' && isInexact ? 'inexact' : permission;
  },

  openAlarmSettings: () => notifee.openAlarmPermissionSettings(),

  requestPermission: () => notifee.requestPermission(),

  /** Schedules `reminders` ({id, slot, timestampMs}) instead of those that are pending. */
  replaceReminders: reminders => enqueueOperation(() => replaceReminders(reminders)),

  /** Schedules `alerts` ({phase, timestampMs}) instead of those that are pending or displayed. */
  replaceTimerAlerts: alerts => enqueueOperation(() => replaceTimerAlerts(alerts)),

  /** Removes pending and displayed reminders and timer alerts. */
  cancelAll: () => enqueueOperation(() => notifee.cancelAllNotifications()),

  /** Reports presses on reminders. A press on a timer alert only opens the app. */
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
