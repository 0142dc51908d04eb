import {screen} from '@testing-library/react-native';
import {chooseOption, fillField, pressButton} from '../../../test/interactions';
import {
  buildCheckIn,
  buildDrink,
  buildMeal,
  OPTIMAL_READINGS,
} from '../../../test/readinessRecords';
import {renderApp} from '../../../test/renderApp';

const RECORDS = [
  buildCheckIn('2027-06-13', 'morning', OPTIMAL_READINGS),
  buildMeal('2027-06-13', 2492),
  buildDrink('2027-06-14', 2000),
  buildCheckIn('2027-06-15', 'morning', {healthSleepHours: 8, sleepQuality: 5, soreness: 1}),
];

beforeEach(async () => {
  jest.useFakeTimers({now: new Date('2027-06-15T07:00'), advanceTimers: true});
  await renderApp({records: RECORDS});
  await pressButton(/^Performance Score 96/);
});

test('each input is shown with its source', () => {
  expect(screen.getByText(/^8 h · .*Health.* Quality 5 · check-in$/)).toBeOnTheScreen();
  expect(screen.getByText('2,000 of 2,800 ml Yesterday · drinks logged')).toBeOnTheScreen();
  expect(screen.getByText('2,492 of 2,492 kcal 7-day average')).toBeOnTheScreen();
});

test('the change that adds most points is named', () => {
  expect(screen.getByText('Another 500 ml of water would have added 2 points.')).toBeOnTheScreen();
});

test('a large shortfall asks whether the log is complete', () => {
  expect(screen.getByText('Is all your water logged?')).toBeOnTheScreen();
});

test('a past day without a check-in has no score', async () => {
  await pressButton('Previous day');
  expect(screen.getByText('No score')).toBeOnTheScreen();
});

test('editing a past check-in updates the score of that day', async () => {
  await pressButton('Previous day');
  await pressButton('Previous day');
  await pressButton('Edit check-in');
  await chooseOption(/^Soreness 5/);
  await pressButton('Update my score');
  expect(await screen.findByLabelText('Sun 13 Jun 72')).toBeOnTheScreen();
});

test('a corrected water total recalculates the previous evening', async () => {
  await chooseOption('Evening');
  await pressButton('Previous day');
  await pressButton('Add check-in');
  await chooseOption(/^Sleep quality 4/);
  await chooseOption(/^Soreness 2/);
  await fillField('Water', '1400');
  await pressButton('Get my score');
  await screen.findByText('50');
  await chooseOption('Morning');
  await pressButton('Next day');
  await pressButton('Edit check-in');
  await fillField('Water', '2100');
  await pressButton('Update my score');
  await chooseOption('Evening');
  await pressButton('Previous day');

  expect(screen.getByText('2,100 of 2,800 ml That day · check-in')).toBeOnTheScreen();
  expect(screen.getByText('75')).toBeOnTheScreen();
});

test('the evening offers no check-in before its slot starts', async () => {
  await chooseOption('Evening');
  expect(screen.queryByRole('button', {name: 'Add check-in'})).toBeNull();
});
