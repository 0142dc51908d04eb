import {act, screen} from '@testing-library/react-native';
import {listScheduledReminders, simulateReminderPress} from '../../../dev/fakeNotifications';
import {chooseOption, fillField, pressButton} from '../../../test/interactions';
import {buildCheckIn, buildDrink, OPTIMAL_READINGS} from '../../../test/readinessRecords';
import {renderApp} from '../../../test/renderApp';
import {buildRide} from '../../../test/rideRecords';
import {waitForRecords} from '../../../test/syncedRecords';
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

beforeEach(() => setTime('07:00'));

test('a day without a check-in shows a partial estimate', async () => {
  await renderApp({records: [buildCheckIn(YESTERDAY, 'morning', OPTIMAL_READINGS)]});
  expect(await screen.findByText(/^This is a guess from your last week/)).toBeOnTheScreen();
  expect(screen.getByText('Partial')).toBeOnTheScreen();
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

test('the evening reminder pressed at 00:20 opens that evening', async () => {
  setTime('00:20');
  await renderApp();
  await act(async () => simulateReminderPress());
  expect(await screen.findByText('Evening check-in')).toBeOnTheScreen();
  expect(screen.getByText('Monday 14 June')).toBeOnTheScreen();
});

test('answering the evening reminder at 00:20 keeps the morning reminder', async () => {
  setTime('00:20');
  const {api} = await renderApp();
  await act(async () => simulateReminderPress());
  await submitRatings();
  await waitForRecords(api, 'checkIns');
  expect(listScheduledReminders()[0].id).toBe('2027-06-15:morning');
});

test('a weight typed in the check-in becomes the weight of that day', async () => {
  const {api} = await renderApp();
  await pressButton('Check in');
  await fillField('Weight', '81,4');
  await submitRatings();
  await waitForRecords(api, 'checkIns');
  expect(await api.listRecords('weightEntries')).toMatchObject([{date: TODAY, kg: 81.4}]);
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

test('undoing a drink from before the typed total keeps that total', async () => {
  setTime('19:00');
  const drinks = ['09:00', '11:00', '13:00', '15:00'].map(time => buildDrink(TODAY, 500, time));
  await renderApp({records: drinks});
  await pressButton('Check in');
  await fillField('Water', '1500');
  await submitRatings();
  await screen.findByText('1,500 / 2,800 ml');
  await pressButton('Undo 500 ml of water');
  await screen.findByText('Drink removed. The total you typed stays.');
  expect(screen.getByText('1,500 / 2,800 ml')).toBeOnTheScreen();
});

test('the water goal of a ride day includes the planned fluid', async () => {
  await renderApp({records: [buildRide(0)]});
  expect(await screen.findByText('0 / 4,880 ml')).toBeOnTheScreen();
  expect(screen.getByText('2.1 L is for riding')).toBeOnTheScreen();
});

test('a ride that has ended asks for its result', async () => {
  await renderApp({records: [buildRide(-1)]});
  await pressButton('Log result');
  expect(await screen.findByRole('button', {name: 'Save result'})).toBeOnTheScreen();
});

test('an expired Strava connection is shown', async () => {
  await renderApp({routes: {'GET /strava/connection': () => ({status: 'expired'})}});
  expect(await screen.findByText('Strava has expired')).toBeOnTheScreen();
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
    expect(
      await screen.findByText('Subscribe to know when to push and when to rest.'),
    ).toBeOnTheScreen();
  });

  test('sees a score with a band from a newer release without its name', async () => {
    const fields = {date: TODAY, slot: 'morning', total: 97, band: 'peak', sleep: 97};
    const records = [{collection: 'scores', id: `${TODAY}:morning`, fields}];
    await renderApp({records, entitlement: 'expired'});
    await pressButton('Performance Score 97 of 100, Scored');
    await screen.findByText('Scored');
    expect(screen.queryByText(/peak|NaN|\{\{/, {includeHiddenElements: true})).toBeNull();
  });

  test.each(['See plans', 'Add 250 ml of water'])('reaches the Paywall from %s', async name => {
    await renderApp({entitlement: 'expired'});
    await pressButton(name);
    expect(await screen.findByRole('button', {name: /^Restore/})).toBeOnTheScreen();
  });
});

test('a rider who has not trained yet sees no load tile', async () => {
  await renderApp();
  await screen.findByText('Check in to get your score.');
  expect(screen.queryByText('7-day load')).toBeNull();
});
