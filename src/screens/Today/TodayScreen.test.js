import {act, screen, waitFor} from '@testing-library/react-native';
import {chooseOption, fillField, pressButton} from '../../../test/interactions';
import {buildCheckIn, buildDrink, OPTIMAL_READINGS} from '../../../test/readinessRecords';
import {renderApp} from '../../../test/renderApp';
import {TodayScreen} from './TodayScreen';

const TODAY = '2027-06-15';
const YESTERDAY = '2027-06-14';

const setTime = time =>
  jest.useFakeTimers({now: new Date(`${TODAY}T${time}`), advanceTimers: true});

async function submitRatings() {
  await chooseOption(/^Sleep quality 4/);
  await chooseOption(/^Soreness 2/);
  await pressButton('Get my score');
}

async function waitForRecords(api, collection) {
  await waitFor(async () => expect(await api.listRecords(collection)).not.toEqual([]));
  return api.listRecords(collection);
}

beforeEach(() => setTime('07:00'));
afterEach(() => jest.useRealTimers());

test('a day without a check-in shows a partial estimate', async () => {
  await renderApp({records: [buildCheckIn(YESTERDAY, 'morning', OPTIMAL_READINGS)]});
  expect(await screen.findByText(/^This is a guess from your last week/)).toBeOnTheScreen();
  expect(screen.getByText('Partial')).toBeOnTheScreen();
});

test('short sleep advises easing off in the Push band', async () => {
  const readings = {...OPTIMAL_READINGS, sleepHours: 4.5};
  await renderApp({records: [buildCheckIn(TODAY, 'morning', readings)]});
  expect(await screen.findByText('Push')).toBeOnTheScreen();
  expect(screen.getByText('Ease off today: you slept under 5 hours.')).toBeOnTheScreen();
});

test('a check-in that confirms the prefilled water does not copy it', async () => {
  const {api} = await renderApp({records: [buildDrink(YESTERDAY, 2000)]});
  await pressButton('Check in');
  expect(screen.getByLabelText('Water')).toHaveDisplayValue('2000');
  await submitRatings();
  const [checkIn] = await waitForRecords(api, 'checkIns');
  expect(checkIn).not.toHaveProperty('waterMl');
});

test('sleep from Health is labelled until the rider changes it', async () => {
  await renderApp({records: [buildCheckIn(TODAY, 'morning', {healthSleepHours: 7})]});
  await pressButton('Check in');
  expect(screen.getByText(/^From .*Health/)).toBeOnTheScreen();
  await pressButton('Increase Sleep');
  expect(screen.queryByText(/^From .*Health/)).toBeNull();
});

test('the route param isCheckInOpen opens the check-in each time it is set', async () => {
  await renderApp();
  const {navigation} = screen.UNSAFE_getByType(TodayScreen).props;
  const requestCheckIn = () => act(async () => navigation.navigate('Today', {isCheckInOpen: true}));
  await requestCheckIn();
  await pressButton('Close');
  expect(screen.queryByText('How do you feel?')).toBeNull();
  await requestCheckIn();
  expect(screen.getByText('How do you feel?')).toBeOnTheScreen();
});

test('sleep outside its bounds gets a field error', async () => {
  await renderApp();
  await pressButton('Check in');
  await fillField('Sleep', '17');
  await submitRatings();
  expect(await screen.findByText('Enter 0 to 16 h.')).toBeOnTheScreen();
});

test('a drink after the evening check-in adds to the typed total', async () => {
  setTime('19:00');
  await renderApp({
    records: [buildCheckIn(TODAY, 'morning', OPTIMAL_READINGS), buildDrink(TODAY, 500)],
  });
  await pressButton('Check in');
  await chooseOption(/^Soreness 2/);
  await fillField('Water', '2,000');
  await pressButton('Get my score');
  await pressButton('Add 250 ml of water');
  expect(await screen.findByText('2,250 / 2,800 ml')).toBeOnTheScreen();
});

test('Undo removes the latest drink', async () => {
  await renderApp({profile: {unitSystem: 'imperial'}});
  await pressButton('Add 16 fl oz of water');
  await screen.findByText('16 / 95 fl oz');
  jest.setSystemTime(new Date(`${TODAY}T07:05`));
  await pressButton('Add 8 fl oz of water');
  await pressButton('Undo 8 fl oz of water');
  expect(await screen.findByText('16 / 95 fl oz')).toBeOnTheScreen();
});

test('a check-in pulled without its score gets one stored', async () => {
  const {api} = await renderApp({records: [buildCheckIn(TODAY, 'morning', OPTIMAL_READINGS)]});
  expect(await waitForRecords(api, 'scores')).toMatchObject([{slot: 'morning', total: 100}]);
});

describe('a lapsed rider', () => {
  test('gets no new score', async () => {
    const records = [buildCheckIn(YESTERDAY, 'morning', OPTIMAL_READINGS)];
    await renderApp({records, entitlement: 'expired'});
    expect(await screen.findByText('Subscribe to get your daily score.')).toBeOnTheScreen();
  });

  test.each(['See plans', 'Add 250 ml of water'])('reaches the Paywall from %s', async name => {
    await renderApp({entitlement: 'expired'});
    await pressButton(name);
    expect(await screen.findByRole('button', {name: /^Restore/})).toBeOnTheScreen();
  });
});
