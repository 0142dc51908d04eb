import {act, screen, waitFor} from '@testing-library/react-native';
import {simulateForeground} from '../../../dev/fakeLifecycle';
import {listScheduledTimerAlerts} from '../../../dev/fakeNotifications';
import {pressButton} from '../../../test/interactions';
import {renderApp} from '../../../test/renderApp';
import {expectSyncedRecord} from '../../../test/syncedRecords';
import {buildPlan, buildSession, PLANK, SQUATS} from '../../../test/trainingRecords';

beforeEach(() => jest.useFakeTimers({now: new Date('2027-06-15T23:50'), advanceTimers: true}));

async function startTimer(exercise, buttonName) {
  const records = [buildPlan(0), buildSession(0, {exercises: [exercise]}), buildSession(1)];
  const {api} = await renderApp({records});
  await pressButton('Start');
  await pressButton(buttonName);
  await screen.findByRole('timer');
  return api;
}

function resumeAppAt(dateTime) {
  jest.setSystemTime(new Date(dateTime));
  return act(async () => simulateForeground());
}

it('schedules a notification for the end of a rest', async () => {
  await startTimer(SQUATS, 'Set done');
  expect(listScheduledTimerAlerts()).toMatchObject([{phase: 'rest'}]);
});

it.each([[['End rest']], [['Close', /Full body/, 'Done']], [['Close', /Full body/, 'Reset']]])(
  'cancels the notification after %s',
  async buttonNames => {
    await startTimer(SQUATS, 'Set done');
    for (const name of buttonNames) {
      await pressButton(name);
    }
    await waitFor(() => expect(listScheduledTimerAlerts()).toEqual([]));
  },
);

it('logs a set whose timer expires after the screen is closed', async () => {
  const api = await startTimer(PLANK, 'Start timer');
  await pressButton('Close');
  await resumeAppAt('2027-06-15T23:55');
  await expectSyncedRecord(api, 'workoutSets', {seconds: 40});
});

it('resumes after midnight', async () => {
  await startTimer(SQUATS, 'Set done');
  await pressButton('Close');
  await resumeAppAt('2027-06-16T00:05');
  await pressButton('Resume');
  expect(await screen.findByRole('button', {name: 'Correct set 1: 10 reps'})).toBeOnTheScreen();
});
