import {screen} from '@testing-library/react-native';
import {createErrorResponse} from '../../../test/fakeApi';
import {openTab, pressButton, toggleCheckbox} from '../../../test/interactions';
import {renderApp} from '../../../test/renderApp';
import {
  buildPlan,
  buildRace,
  buildSession,
  getOffsetDate,
  REST_DAY,
  SQUATS,
} from '../../../test/trainingRecords';

const CURRENT_PLAN = [buildPlan(0), buildSession(0)];
const NEW_PLAN = {
  source: 'ai',
  sessions: [
    {date: getOffsetDate(0), kind: 'strength', focus: 'power', taper: false, exercises: [SQUATS]},
  ],
};

async function renderTrainTab({routes, ...options} = {}) {
  await renderApp({
    records: CURRENT_PLAN,
    routes: {
      'GET /ai/consent': () => ({isGranted: true, processorName: null}),
      'POST /ai/plan': () => NEW_PLAN,
      ...routes,
    },
    ...options,
  });
  await openTab('Train');
}

describe('without consent', () => {
  const getConsent = () => ({isGranted: false, processorName: 'Example AI'});

  it('names the processor in the consent sheet', async () => {
    await renderTrainTab({routes: {'GET /ai/consent': getConsent}});
    await pressButton('Regenerate plan');
    expect(await screen.findByText(/run by Example AI/)).toBeOnTheScreen();
  });

  it('requests no plan when the sheet is closed', async () => {
    const postPlan = jest.fn();
    await renderTrainTab({routes: {'GET /ai/consent': getConsent, 'POST /ai/plan': postPlan}});
    await pressButton('Regenerate plan');
    await pressButton('Close');
    await screen.findByRole('button', {name: 'Regenerate plan', disabled: false});
    expect(postPlan).not.toHaveBeenCalled();
  });
});

it('restores the previous plan on Undo', async () => {
  await renderTrainTab();
  await pressButton('Regenerate plan');
  await screen.findByText('Power');
  await pressButton('Undo');
  expect(await screen.findByText('Full body')).toBeOnTheScreen();
});

it('keeps a workout that was done before the Undo of its plan', async () => {
  // The toast must outlast the steps on a slow machine.
  jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate']});
  await renderTrainTab();
  await pressButton('Regenerate plan');
  await pressButton(/Power/);
  await pressButton('Done');
  await screen.findByRole('button', {name: 'Mark as not done'});
  await pressButton('Undo');
  await pressButton('Back');
  expect(await screen.findByRole('img', {name: 'Done'})).toBeVisible();
});

it('opens the Paywall when the server reports no entitlement', async () => {
  await renderTrainTab({
    routes: {'POST /ai/plan': () => createErrorResponse(402, 'entitlement_required')},
  });
  await pressButton('Regenerate plan');
  expect(await screen.findByText(/Choose your plan/)).toBeOnTheScreen();
});

it('removes the prompt for an added race after the update', async () => {
  await renderTrainTab({records: [...CURRENT_PLAN, buildRace(10)]});
  await screen.findByText(/You added a race/);
  await pressButton('Update');
  await screen.findByText('Your plan is ready');
  expect(screen.queryByText(/You added a race/)).toBeNull();
});

it('requests the next plan with the chosen equipment', async () => {
  const postPlan = jest.fn(() => NEW_PLAN);
  await renderTrainTab({routes: {'POST /ai/plan': postPlan}});
  await pressButton(/Your equipment/);
  await toggleCheckbox('Kettlebell');
  await pressButton('Save');
  await pressButton('Update');
  await screen.findByText('Your plan is ready');
  expect(postPlan.mock.calls[0][0].body.equipment).toEqual(['kettlebell']);
});

it('explains a week without workouts', async () => {
  await renderTrainTab({records: [buildPlan(0), buildSession(0, REST_DAY)]});
  expect(await screen.findByText(/No workouts this week/)).toBeOnTheScreen();
});

it('lists a past workout in the history', async () => {
  const pastSession = buildSession(-20, {focus: 'intervals', status: 'done', durationMin: 42});
  await renderTrainTab({records: [...CURRENT_PLAN, pastSession]});
  await pressButton(/Training history/);
  expect(await screen.findByText('1 of 1 workout done · 42 min')).toBeOnTheScreen();
});
