import {screen} from '@testing-library/react-native';
import {pressButton} from '../../../test/interactions';
import {renderApp} from '../../../test/renderApp';
import {buildPlan, buildSession} from '../../../test/trainingRecords';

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

it.each(['Start', 'Done', 'Swap Squat'])(
  'opens the Paywall on %s for a lapsed rider',
  async action => {
    await openWorkout({entitlement: 'expired'});
    await pressButton(action);
    expect(await screen.findByText(/Choose your plan/)).toBeOnTheScreen();
  },
);
