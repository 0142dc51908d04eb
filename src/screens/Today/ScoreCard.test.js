import {screen} from '@testing-library/react-native';
import {pressButton, setSwitch} from '../../../test/interactions';
import {buildCheckIn, buildRideWithLoad, OPTIMAL_READINGS} from '../../../test/readinessRecords';
import {renderApp} from '../../../test/renderApp';

const CHECK_IN = buildCheckIn('2027-06-15', 'morning', OPTIMAL_READINGS);

beforeEach(() => jest.useFakeTimers({now: new Date('2027-06-15T07:00'), advanceTimers: true}));

test('a cautious recommendation is the headline while the ring keeps its band', async () => {
  await renderApp({records: [CHECK_IN, buildRideWithLoad(-1, 2520)]});
  expect(await screen.findByRole('heading', {name: 'Go easy'})).toBeOnTheScreen();
  expect(screen.getByLabelText('Performance Score 100 of 100, Push')).toBeOnTheScreen();
});

test('yesterday’s load gives a recommendation before any check-in', async () => {
  await renderApp({records: [buildRideWithLoad(-1, 2520)]});
  expect(await screen.findByRole('heading', {name: 'Go easy'})).toBeOnTheScreen();
  expect(screen.getByText('Check in to get your score.')).toBeOnTheScreen();
});

test('reporting an illness recommends rest', async () => {
  await renderApp({records: [CHECK_IN]});
  await pressButton('Edit check-in');
  await setSwitch('I’m ill', true);
  await pressButton('Update my score');
  expect(await screen.findByRole('heading', {name: 'Rest'})).toBeOnTheScreen();
});
