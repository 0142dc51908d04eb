import {screen} from '@testing-library/react-native';
import {pressButton} from '../../../test/interactions';
import {buildCheckIn, OPTIMAL_READINGS} from '../../../test/readinessRecords';
import {renderApp} from '../../../test/renderApp';
import {buildPlan, buildSession, getOffsetDate} from '../../../test/trainingRecords';

const BACK_OFF_READINGS = {sleepHours: 4, sleepQuality: 1, soreness: 5};

function renderToday(readings) {
  const checkIn = buildCheckIn(getOffsetDate(0), 'morning', readings);
  return renderApp({records: [buildPlan(0), buildSession(0), checkIn]});
}

it('offers no lighter version on a Push day', async () => {
  await renderToday(OPTIMAL_READINGS);
  await screen.findByText('2 exercises · 6 min');
  expect(screen.queryByText('Go lighter')).toBeNull();
});

it('switches to the lighter version in one tap on a Back off day', async () => {
  await renderToday(BACK_OFF_READINGS);
  await pressButton('Go lighter');
  expect(await screen.findByText('2 exercises · 3 min')).toBeOnTheScreen();
});

it('restores the full workout', async () => {
  await renderToday(BACK_OFF_READINGS);
  await pressButton('Go lighter');
  await pressButton('Back to the full workout');
  expect(await screen.findByText('2 exercises · 6 min')).toBeOnTheScreen();
});

it('skips the workout in one tap on a Back off day', async () => {
  await renderToday(BACK_OFF_READINGS);
  await pressButton('Rest today');
  expect(await screen.findByText('Skipped')).toBeOnTheScreen();
});
