import {screen} from '@testing-library/react-native';
import {createInjuryRecord} from '../../../dev/history/season';
import {pressButton} from '../../../test/interactions';
import {buildCheckIn} from '../../../test/readinessRecords';
import {renderApp} from '../../../test/renderApp';
import {LONG_RIDE_DAY} from '../../../test/seasonRecords';
import {buildPlan, buildSession, getOffsetDate} from '../../../test/trainingRecords';

it('opens today’s ride session in one tap', async () => {
  await renderApp({records: [buildPlan(0), buildSession(0, LONG_RIDE_DAY)]});
  await pressButton(/^Long ride/);
  expect(await screen.findByRole('button', {name: 'Plan this ride'})).toBeVisible();
});

it('tells a rider with a head injury to get clearance', async () => {
  await renderApp({
    records: [buildPlan(0), buildSession(0), createInjuryRecord('head', getOffsetDate(0))],
  });
  expect(await screen.findByText(/until a clinician clears you/)).toBeVisible();
  expect(screen.queryByRole('button', {name: 'Start'})).toBeNull();
});

it('tells a rested rider to ease off in a deload week', async () => {
  const readings = {sleepHours: 8, sleepQuality: 5, soreness: 1, waterMl: 2800};
  jest.useFakeTimers({now: new Date(`${getOffsetDate(0)}T08:00`), advanceTimers: true});
  await renderApp({records: [buildPlan(-21), buildCheckIn(getOffsetDate(0), 'morning', readings)]});
  expect(await screen.findByText(/This is a lighter week/)).toBeVisible();
});
