import {screen, waitFor} from '@testing-library/react-native';
import {buildMotoDay, buildRally} from '../../../test/eventRecords';
import {openTab, pressButton} from '../../../test/interactions';
import {renderApp} from '../../../test/renderApp';
import {buildPlan, buildRace, buildSession, getOffsetDate} from '../../../test/trainingRecords';

const GOAL_RALLY = buildRally(`${getOffsetDate(80)}T07:00`, {priority: 'primary'});

async function renderTrainTab(records) {
  const result = await renderApp({records});
  await openTab('Train');
  return result;
}

test('a plan counts down to the goal race, past a nearer race', async () => {
  await renderTrainTab([buildPlan(0), buildSession(0), buildRace(20), ...GOAL_RALLY]);

  expect(await screen.findByText('Carpathian Rally')).toBeVisible();
  expect(screen.getByText('80')).toBeVisible();
  expect(screen.getByText(/Next race in 20 days/)).toBeVisible();
});

test('the goal race is counted down before the first plan', async () => {
  await renderTrainTab(GOAL_RALLY);

  expect(await screen.findByText('Goal race · In 80 days')).toBeVisible();
});

test('a moto day is one row of the week', async () => {
  await renderTrainTab([
    buildPlan(0),
    buildSession(0),
    ...buildMotoDay(`${getOffsetDate(3)}T08:30`),
  ]);

  expect(await screen.findByText('Race · 08:30 · 1 h 15 min')).toBeVisible();
});

test('three race weekends in a row become training races in two taps', async () => {
  const {api} = await renderTrainTab([
    buildRace(7),
    buildRace(14),
    buildRace(21, {priority: 'primary'}),
  ]);
  await pressButton(/^Choose the races that matter/);
  await pressButton('Make the rest training races');

  await waitFor(async () => {
    const priorities = (await api.listRecords('rides')).map(ride => ride.priority);
    expect(priorities.sort()).toEqual(['primary', 'tertiary', 'tertiary']);
  });
});
