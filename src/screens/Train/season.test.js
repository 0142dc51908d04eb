import {fireEventAsync, screen, within} from '@testing-library/react-native';
import {createErrorResponse} from '../../../test/fakeApi';
import {chooseOption, openTab, pressButton} from '../../../test/interactions';
import {buildCheckIn} from '../../../test/readinessRecords';
import {renderApp} from '../../../test/renderApp';
import {buildRide} from '../../../test/rideRecords';
import {LONG_RIDE_DAY} from '../../../test/seasonRecords';
import {
  buildPlan,
  buildRace,
  buildSession,
  buildWorkout,
  getOffsetDate,
  REST_DAY,
  SQUATS,
} from '../../../test/trainingRecords';

const createPlanResponse = ({body}) => ({
  source: body.source ?? 'ai',
  sessions: [
    {date: body.startDate, kind: 'strength', focus: 'power', taper: false, exercises: [SQUATS]},
  ],
});

const respondAtDailyLimit = request =>
  request.body.source === 'template'
    ? createPlanResponse(request)
    : createErrorResponse(429, 'rate_limited');

async function renderTrainTab(records, postPlan = createPlanResponse) {
  const getConsent = () => ({isGranted: true, processorName: null});
  await renderApp({records, routes: {'GET /ai/consent': getConsent, 'POST /ai/plan': postPlan}});
  await openTab('Train');
}

it('builds the plan from the days chosen in My week', async () => {
  const postPlan = jest.fn(createPlanResponse);
  await renderTrainTab([], postPlan);
  await pressButton(/^My week/);
  await fireEventAsync.press(
    within(screen.getByLabelText('Sunday')).getByRole('radio', {name: 'Ride'}),
  );
  await pressButton('Save and build my plan');
  await screen.findByText('Your plan is ready');
  expect(postPlan.mock.calls).toMatchObject([
    [{body: {workoutWeekdays: [1, 2, 4], rideWeekdays: [6, 7]}}],
  ]);
});

it('offers the template at the daily limit', async () => {
  await renderTrainTab([], respondAtDailyLimit);
  await pressButton('Generate plan');
  await pressButton('Use the template plan');
  expect(await screen.findByText('Template plan')).toBeOnTheScreen();
});

it('continues an ended plan by itself, with the template at the daily limit', async () => {
  await renderTrainTab([buildPlan(-7)], respondAtDailyLimit);
  expect(await screen.findByText('Template plan')).toBeOnTheScreen();
});

it('starts the workout of today from its row', async () => {
  await renderTrainTab([buildPlan(0), buildSession(0), buildSession(2)]);
  await pressButton('Start today’s workout');
  expect(await screen.findByRole('button', {name: 'Set done'})).toBeVisible();
});

it('lists a workout that is under way after midnight as started', async () => {
  jest.useFakeTimers({now: new Date(`${getOffsetDate(0)}T00:10`), advanceTimers: true});
  const startedAt = `${getOffsetDate(-1)}T23:40:00`;
  const workout = buildWorkout(-1, {status: 'started', startedAt, durationMin: 7});
  await renderTrainTab([buildPlan(-1), buildSession(-1), workout]);
  expect(await screen.findByText('Started')).toBeVisible();
});

it('moves a missed workout to the offered day', async () => {
  await renderTrainTab([
    buildPlan(-1, {endDate: getOffsetDate(6)}),
    buildSession(-1),
    buildSession(0, REST_DAY),
  ]);
  await pressButton('Move it');
  await openTab('Today');
  expect(await screen.findByRole('button', {name: 'Start'})).toBeVisible();
});

it('does not offer today for a missed workout when the rider should go easy', async () => {
  await renderTrainTab([
    buildPlan(-1, {endDate: getOffsetDate(6)}),
    buildSession(-1),
    buildSession(0, REST_DAY),
    buildCheckIn(getOffsetDate(0), 'morning', {soreness: 4}),
  ]);
  await screen.findByText('Missed');
  expect(screen.queryByRole('button', {name: 'Move it'})).toBeNull();
});

it('turns a ride session into a ride with its Pre-Ride plan', async () => {
  await renderTrainTab([
    buildPlan(0),
    buildSession(1, LONG_RIDE_DAY),
    buildRide(-3, {status: 'completed'}),
  ]);
  await pressButton(/^Long ride/);
  await pressButton('Plan this ride');
  expect(await screen.findByText('From your plan')).toBeVisible();
  expect(screen.getByText('2 × 55 min')).toBeVisible();
  expect(screen.getByText(/^Cramp risk/i)).toBeVisible();
});

it('builds the season to a race that is made the goal', async () => {
  await renderTrainTab([buildPlan(0), buildSession(0), buildRace(56)]);
  await pressButton('Open your season');
  await pressButton(/^Black Ridge Extreme/);
  await chooseOption('Goal');
  await pressButton('Close');
  expect(await screen.findByText('Week 1 of 6')).toBeVisible();
});
