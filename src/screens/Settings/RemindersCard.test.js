import {act, screen, waitFor} from '@testing-library/react-native';
import moment from 'moment-timezone';
import {devSettings} from '../../../dev/devSettings';
import {simulateForeground} from '../../../dev/fakeLifecycle';
import {listScheduledReminders, simulateReminderPress} from '../../../dev/fakeNotifications';
import {createFakeEntitlement} from '../../../dev/fakeReceipts';
import {pickDateTime, pressButton, setSwitch} from '../../../test/interactions';
import {renderApp} from '../../../test/renderApp';
import {toLocalTime} from '../../domain/dates';

function expectScheduledTimes(expectedTimes) {
  return waitFor(() => {
    const times = listScheduledReminders().map(reminder => toLocalTime(reminder.timestampMs));
    expect(new Set(times)).toEqual(new Set(expectedTimes));
  });
}

async function openSettings() {
  await renderApp();
  await pressButton('Settings');
  await expectScheduledTimes(['07:00', '20:00']);
}

async function chooseMorningTime(time) {
  await pressButton(/^Reminder times/);
  await pickDateTime('Morning', new Date(`2027-06-15T${time}`));
}

function resumeApp(settings) {
  return act(async () => {
    devSettings.setState(settings);
    simulateForeground();
  });
}

afterEach(() => {
  moment.tz.setDefault();
});

test('an entitled rider is asked for the permission and gets the default reminders', async () => {
  await renderApp({settings: {notificationPermission: 'undetermined'}});

  await waitFor(() => expect(devSettings.getState().notificationPermission).toBe('granted'));
  await expectScheduledTimes(['07:00', '20:00']);
});

test('reminders follow a changed time', async () => {
  await openSettings();
  await chooseMorningTime('05:45');
  await pressButton('Save');

  await expectScheduledTimes(['05:45', '20:00']);
});

test('reminders follow a changed time zone', async () => {
  await openSettings();
  moment.tz.setDefault('Pacific/Chatham');
  await resumeApp({});

  await expectScheduledTimes(['07:00', '20:00']);
});

test('a morning time in the evening slot cannot be saved', async () => {
  await openSettings();
  await chooseMorningTime('19:00');

  expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
});

test('the switch cancels the reminders', async () => {
  await openSettings();
  await setSwitch('Remind me', false);

  await expectScheduledTimes([]);
});

test('a denied permission cancels the reminders and offers the system settings', async () => {
  await openSettings();
  await resumeApp({notificationPermission: 'denied'});

  await expectScheduledTimes([]);
  expect(screen.getByRole('button', {name: 'Open phone settings'})).toBeVisible();
});

test('an expired entitlement cancels the reminders', async () => {
  await openSettings();
  await resumeApp({storeEntitlement: createFakeEntitlement('expired')});

  await expectScheduledTimes([]);
});

test('sign-out cancels the reminders', async () => {
  await openSettings();
  await pressButton('Sign out');
  await pressButton('Sign out of this phone');

  await expectScheduledTimes([]);
});

test('a pressed reminder opens the check-in from another screen', async () => {
  await openSettings();
  await act(async () => simulateReminderPress());

  expect(await screen.findByRole('button', {name: 'Get my score'})).toBeVisible();
});

test('a reminder that launches the app opens the check-in', async () => {
  simulateReminderPress();
  await renderApp();

  expect(await screen.findByRole('button', {name: 'Get my score'})).toBeVisible();
});
