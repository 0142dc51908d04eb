import {screen, waitFor} from '@testing-library/react-native';
import {chooseOption, fillField, pressButton, toggleCheckbox} from '../../../test/interactions';
import {renderApp} from '../../../test/renderApp';
import {expectSyncedRecord} from '../../../test/syncedRecords';
import {
  buildDeadliftRecords,
  buildPlan,
  buildSession,
  DEADLIFTS,
} from '../../../test/trainingRecords';

/** Last week's deadlifts were 105 kg × 5. */
async function startDeadlifts({history = buildDeadliftRecords(-7, 105), ...options} = {}) {
  const records = [buildPlan(0), buildSession(0, {exercises: [DEADLIFTS]}), ...history];
  const {api} = await renderApp({records, ...options});
  await pressButton('Start');
  return api;
}

async function completeFirstSet() {
  await pressButton('Set done');
  await pressButton('End rest');
  await screen.findByText('Now');
}

it('prefills the suggested weight and gives its reason', async () => {
  await startDeadlifts();
  expect(await screen.findByLabelText('Weight')).toHaveDisplayValue('110');
  expect(
    screen.getByText('You finished every set last time. Stop with 2 reps left.'),
  ).toBeOnTheScreen();
});

it('shows the sets of the last attempt', async () => {
  await startDeadlifts();
  expect(await screen.findAllByText('Last time 105 × 5')).toHaveLength(2);
});

it('shows the warm-up sets', async () => {
  await startDeadlifts();
  expect(await screen.findByText('20 × 8 · 55 × 5 · 85 × 3')).toBeOnTheScreen();
});

it('shows the plates', async () => {
  await startDeadlifts();
  expect(await screen.findByText('Each side of the bar: 25 + 20')).toBeOnTheScreen();
});

it('logs a first attempt without a weight in one tap', async () => {
  await startDeadlifts({history: []});
  await screen.findByText(/pick a light weight/);
  await pressButton('Set done');
  expect(await screen.findByRole('button', {name: 'Correct set 1: 5 reps'})).toBeOnTheScreen();
});

it('leads the warm-up to the weight that the rider enters', async () => {
  await startDeadlifts({history: [], profile: {unitSystem: 'imperial'}});
  await fillField('Weight', '225');
  expect(await screen.findByText('45 × 8 · 115 × 5 · 165 × 3')).toBeOnTheScreen();
});

it('logs a changed set in two taps', async () => {
  await startDeadlifts();
  await pressButton('Decrease Reps');
  await pressButton('Set done');
  expect(await screen.findByRole('button', {name: 'Correct set 1: 110 kg × 4'})).toBeOnTheScreen();
});

it('carries a weight typed in pounds into the next set', async () => {
  await startDeadlifts({profile: {unitSystem: 'imperial'}});
  await fillField('Weight', '235');
  await completeFirstSet();
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('235');
});

it('refuses a weight out of range', async () => {
  await startDeadlifts();
  await fillField('Weight', '1100');
  await pressButton('Set done');
  expect(await screen.findByRole('alert')).toHaveTextContent(/500 kg/);
});

it('marks the last set as hard during its rest', async () => {
  const api = await startDeadlifts({history: []});
  await pressButton('Set done');
  await toggleCheckbox('The last set felt hard');
  await expectSyncedRecord(api, 'workoutSets', {isHard: true});
});

describe('the summary', () => {
  async function finishDeadlifts(options) {
    const api = await startDeadlifts(options);
    await completeFirstSet();
    await pressButton('Set done');
    return api;
  }

  it('names a new record', async () => {
    await finishDeadlifts();
    expect(await screen.findByText('Deadlift · 110 kg × 5')).toBeOnTheScreen();
  });

  it('keeps the other sets when an added one is undone', async () => {
    const api = await finishDeadlifts({history: []});
    await pressButton('Add a set of Deadlift');
    await pressButton('Save set');
    await screen.findByText('3 of 3 sets');
    await pressButton('Back one set');
    await screen.findByText('2 of 2 sets');
    await pressButton('Close');
    await waitFor(async () => expect(await api.listRecords('workoutSets')).toHaveLength(2));
  });

  it('saves the effort with one tap', async () => {
    const api = await finishDeadlifts({history: []});
    await chooseOption(/^7/);
    await expectSyncedRecord(api, 'workouts', {status: 'done', effort: 7});
  });
});
