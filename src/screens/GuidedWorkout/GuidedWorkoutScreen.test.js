import {screen} from '@testing-library/react-native';
import {pressButton} from '../../../test/interactions';
import {renderApp} from '../../../test/renderApp';
import {
  buildLiftRecords,
  buildPlan,
  buildSession,
  PLANK,
  SQUATS,
} from '../../../test/trainingRecords';

async function startWorkout(services) {
  await renderApp({records: [buildPlan(0), buildSession(0, {exercises: [SQUATS]})], services});
  await pressButton('Start');
}

it('keeps the screen awake only while it is open', async () => {
  const events = [];
  await startWorkout({
    keepAwake: {
      activate: () => events.push('activate'),
      deactivate: () => events.push('deactivate'),
    },
  });
  events.push('close');
  await pressButton('Close');
  expect(events).toEqual(['activate', 'close', 'deactivate']);
});

it('plays a haptic at the start and the end of a rest', async () => {
  const haptics = {playAlert: jest.fn(), playSuccess() {}};
  await startWorkout({haptics});
  await pressButton('Set done');
  await pressButton('End rest');
  await screen.findByText('Now');
  expect(haptics.playAlert).toHaveBeenCalledTimes(2);
});

it('saves a finished workout when its summary is closed', async () => {
  await startWorkout();
  await pressButton('Set done');
  await screen.findByText('End rest');
  await pressButton('Skip exercise');
  await screen.findByText('Workout complete');
  await pressButton('Close');
  expect(await screen.findByText('Done')).toBeOnTheScreen();
});

it('summarizes the completed sets', async () => {
  await startWorkout();
  await pressButton('Set done');
  await screen.findByText('End rest');
  await pressButton('Skip exercise');
  expect(await screen.findByText('1 of 2 sets')).toBeOnTheScreen();
});

it('leaves the workout planned when every exercise is skipped', async () => {
  await startWorkout();
  await pressButton('Skip exercise');
  await pressButton('Leave workout');
  expect(await screen.findByRole('button', {name: 'Start'})).toBeOnTheScreen();
});

it('announces the next exercise with its suggested reps', async () => {
  const history = buildLiftRecords(-7, SQUATS, [{reps: 14}, {reps: 14}]);
  await renderApp({
    records: [buildPlan(0), buildSession(0, {exercises: [PLANK, SQUATS]}), ...history],
  });
  await pressButton('Start');
  expect(await screen.findByText('Up next: Squat · 2 × 15')).toBeOnTheScreen();
});
