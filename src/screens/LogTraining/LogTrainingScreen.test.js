import {screen} from '@testing-library/react-native';
import {
  chooseOption,
  fillField,
  openTab,
  pickDateTime,
  pressButton,
} from '../../../test/interactions';
import {renderApp} from '../../../test/renderApp';
import {buildRide} from '../../../test/rideRecords';
import {expectSyncedRecord} from '../../../test/syncedRecords';
import {buildWorkout, getOffsetDate} from '../../../test/trainingRecords';

async function openForm(records) {
  const {api} = await renderApp({records});
  await openTab('Train');
  await pressButton('Log training');
  return api;
}

async function chooseDate(dayOffset) {
  await pickDateTime('Date', new Date(`${getOffsetDate(dayOffset)}T12:00`));
}

it('logs a past bicycle ride by duration and effort', async () => {
  const api = await openForm();
  await chooseOption('Bicycle ride');
  await chooseDate(-2);
  await fillField('Duration', '1:30');
  await chooseOption(/^6/);
  await pressButton('Save');
  await expectSyncedRecord(api, 'workouts', {
    date: getOffsetDate(-2),
    kind: 'cardio',
    activity: 'bicycle',
    durationMin: 90,
    effort: 6,
  });
});

it('refuses a future date', async () => {
  await openForm();
  await chooseDate(1);
  await pressButton('Save');
  expect(await screen.findByText('Choose today or an earlier day.')).toBeOnTheScreen();
});

it('lists today’s run in the history beside a workout and a ride', async () => {
  await openForm([buildWorkout(0), buildRide(0, {status: 'completed', durationMin: 60})]);
  await pressButton('Save');
  await pressButton(/^Training history/);
  expect(await screen.findByText('2 of 2 workouts done · 1 ride · 2 h 25 min')).toBeOnTheScreen();
});
