import {screen, waitFor} from '@testing-library/react-native';
import {fillField, pressButton, toggleCheckbox} from '../../../test/interactions';
import {renderApp} from '../../../test/renderApp';
import {buildDeadliftRecords, buildPlan, buildSession} from '../../../test/trainingRecords';

async function openWorkout(options) {
  await renderApp({records: [buildPlan(0), buildSession(0)], ...options});
  await pressButton(/Full body/);
}

it.each([
  ['Done', 'Mark as not done'],
  ['Skip', 'Put back in the plan'],
])('reverts %s', async (action, inverseAction) => {
  await openWorkout();
  await pressButton(action);
  await pressButton(inverseAction);
  expect(await screen.findByRole('button', {name: action})).toBeOnTheScreen();
});

it('reverts Start with Reset', async () => {
  await openWorkout();
  await pressButton('Start');
  await pressButton('Set done');
  await pressButton('Close');
  await screen.findByText('1 of 3 sets done');
  await pressButton('Reset');
  expect(await screen.findByRole('button', {name: 'Start'})).toBeOnTheScreen();
});

it('swaps an exercise for a similar one', async () => {
  await openWorkout();
  await pressButton('Swap Squat');
  await pressButton(/Reverse lunge/);
  expect(await screen.findByText('2 × 10 each side')).toBeOnTheScreen();
});

it('keeps the new sets when a Reset is undone after a new start', async () => {
  await openWorkout();
  for (const name of [
    'Start',
    'Set done',
    'Close',
    'Reset',
    'Start',
    'Increase Reps',
    'Set done',
  ]) {
    await pressButton(name);
  }
  await screen.findByRole('timer');
  await pressButton('Undo');
  await pressButton('End rest');
  expect(await screen.findByRole('button', {name: 'Correct set 1: 11 reps'})).toBeOnTheScreen();
});

describe('editing', () => {
  const expectExercises = names =>
    waitFor(() =>
      expect(
        screen.getAllByLabelText(/^Picture of/).map(image => image.props['aria-label']),
      ).toEqual(names.map(name => `Picture of ${name}`)),
    );

  it.each([
    ['Move Plank up', ['Plank', 'Squat']],
    ['Remove Squat', ['Plank']],
  ])('applies %s', async (action, expectedNames) => {
    await openWorkout();
    await pressButton('Edit exercises');
    await pressButton(action);
    await pressButton('Finish editing');
    await expectExercises(expectedNames);
  });

  it('adds an exercise from the library', async () => {
    await openWorkout();
    await pressButton('Add exercises');
    await fillField('Search exercises', 'sandbag');
    await toggleCheckbox(/^Sandbag lift/);
    await pressButton('Add 1 exercise');
    await expectExercises(['Squat', 'Plank', 'Sandbag lift']);
  });
});

it('repeats a done workout with the next weights', async () => {
  await openWorkout({records: buildDeadliftRecords(0, 100)});
  await pressButton('Repeat this workout');
  expect(await screen.findByText('2 × 5 · 105 kg')).toBeOnTheScreen();
});

it.each(['Start', 'Done', 'Swap Squat'])(
  'opens the Paywall on %s for a lapsed rider',
  async action => {
    await openWorkout({entitlement: 'expired'});
    await pressButton(action);
    expect(await screen.findByText(/Choose your plan/)).toBeOnTheScreen();
  },
);
