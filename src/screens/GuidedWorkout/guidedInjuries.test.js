import {screen} from '@testing-library/react-native';
import {createInjuryRecord} from '../../../dev/history/season';
import {openTab, pressButton} from '../../../test/interactions';
import {renderApp} from '../../../test/renderApp';
import {buildPlan, buildSession, buildWorkout, getOffsetDate} from '../../../test/trainingRecords';

function renderStartedWorkout(injuredArea) {
  const startedAt = new Date().toISOString();
  return renderApp({
    records: [
      buildPlan(0),
      buildSession(0),
      buildWorkout(0, {status: 'started', startedAt, durationMin: undefined}),
      createInjuryRecord(injuredArea, getOffsetDate(0)),
    ],
  });
}

it('offers only to skip an exercise that loads an injury marked after the start', async () => {
  await renderStartedWorkout('knee');
  await pressButton('Resume');
  await screen.findByText(/^This exercise loads your injury/);
  expect(screen.queryByRole('button', {name: 'Set done'})).toBeNull();
  await pressButton('Skip exercise');
  expect(await screen.findByRole('button', {name: 'Start timer'})).toBeVisible();
});

it('offers no Resume on Today with a head injury', async () => {
  await renderStartedWorkout('head');
  await screen.findByText('Full body');

  expect(screen.queryByRole('button', {name: 'Resume'})).toBeNull();
});

it('offers no Resume on Train with a head injury', async () => {
  await renderStartedWorkout('head');

  await openTab('Train');
  await screen.findByText('Head injury: all training is stopped');

  expect(screen.queryByRole('button', {name: 'Resume'})).toBeNull();
});
