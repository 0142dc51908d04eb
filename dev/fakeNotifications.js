import {devSettings} from './devSettings';

let scheduledReminders = [];
let scheduledTimerAlerts = [];
let hasUnhandledPress = false;
let pressListener = null;

function deliverPress() {
  if (hasUnhandledPress && pressListener) {
    hasUnhandledPress = false;
    pressListener();
  }
}

/** Acts as a press on a reminder. Before the tabs are mounted, it acts as a launch from one. */
export function simulateReminderPress() {
  hasUnhandledPress = true;
  deliverPress();
}

export function listScheduledReminders() {
  return scheduledReminders;
}

export function listScheduledTimerAlerts() {
  return scheduledTimerAlerts;
}

export const fakeNotifications = {
  getPermission: async () => devSettings.getState().notificationPermission,
  getTimerAlertPermission: async () => devSettings.getState().notificationPermission,

  async requestPermission() {
    if (devSettings.getState().notificationPermission === 'undetermined') {
      devSettings.setState({notificationPermission: 'granted'});
    }
  },
  async replaceReminders(reminders) {
    scheduledReminders = reminders;
  },
  async replaceTimerAlerts(alerts) {
    scheduledTimerAlerts = alerts;
  },

  async cancelAll() {
    scheduledTimerAlerts = [];
    scheduledReminders = [];
  },
  subscribeToPress(listener) {
    pressListener = listener;
    Promise.resolve().then(deliverPress);
    return () => {
      pressListener = null;
    };
  },
};
