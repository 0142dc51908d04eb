import {screen} from '@testing-library/react-native';
import {buildMotoDay} from '../../../test/eventRecords';
import {pressButton} from '../../../test/interactions';
import {buildCheckIn, OPTIMAL_READINGS} from '../../../test/readinessRecords';
import {renderApp} from '../../../test/renderApp';
import {buildRide} from '../../../test/rideRecords';
import {LONG_RIDE_DAY} from '../../../test/seasonRecords';
import {expectSyncedRecord} from '../../../test/syncedRecords';
import {
  buildLiftRecords,
  buildPlan,
  buildRace,
  buildSession,
  DEADLIFTS,
  REST_DAY,
} from '../../../test/trainingRecords';

const EASY_READINGS = {sleepHours: 5};
const REST_READINGS = {soreness: 5};

function renderToday(readings, records = [buildSession(0)]) {
  const checkIn = buildCheckIn('2027-06-15', 'morning', {...OPTIMAL_READINGS, ...readings});
  return renderApp({records: [buildPlan(0), checkIn, ...records]});
}

beforeEach(() => jest.useFakeTimers({now: new Date('2027-06-15T07:00'), advanceTimers: true}));

test('a Push day offers no change', async () => {
  await renderToday();
  await screen.findByRole('button', {name: 'Start'});
  expect(screen.queryByText('Keep plan')).toBeNull();
});

test('a started workout shows its whole duration, not its minutes so far', async () => {
  const overrides = {status: 'started', durationMin: 1};
  const liftRecords = buildLiftRecords(0, DEADLIFTS, [{loadKg: 100, reps: 5}], overrides);

  await renderToday({}, [buildSession(0, {exercises: [DEADLIFTS]}), ...liftRecords]);

  expect(await screen.findByText(/^1 exercise · [2-9]\smin$/)).toBeOnTheScreen();
});

test('the amounts for a moto day include every moto and the pits', async () => {
  await renderToday({}, buildMotoDay('2027-06-16T08:30', {tempC: 20, humidityPct: 50}));
  expect(await screen.findByText(/For the day: 90 g carbs · 2\.4 L fluid$/)).toBeOnTheScreen();
});

describe('on an easy day', () => {
  test('one tap lightens the workout', async () => {
    const {api} = await renderToday(EASY_READINGS);
    await pressButton('Lighten');
    await expectSyncedRecord(api, 'sessions', {isLighter: true});
  });

  test('one tap replaces intervals with mobility', async () => {
    await renderToday(EASY_READINGS, [buildSession(0, {kind: 'cardio', focus: 'intervals'})]);
    await pressButton('Switch');
    await screen.findByRole('button', {name: 'Start'});
    expect(screen.getByText('Hips and forearms')).toBeOnTheScreen();
  });

  test.each(['Lighten', 'Just stretch'])('the planned workout returns after %s', async name => {
    await renderToday(EASY_READINGS);
    await pressButton(name);
    await pressButton('Back to the planned workout');
    expect(await screen.findByText(/^Planned: Full body/)).toBeOnTheScreen();
  });

  test('the rider can keep the planned workout', async () => {
    await renderToday(EASY_READINGS);
    await pressButton('Keep plan');
    expect(await screen.findByRole('button', {name: 'Start'})).toBeOnTheScreen();
  });

  test('Undo restores the offer after Keep plan', async () => {
    await renderToday(EASY_READINGS);
    await pressButton('Keep plan');
    await pressButton('Undo');
    expect(await screen.findByRole('button', {name: 'Lighten'})).toBeOnTheScreen();
  });

  test('one tap shortens a training ride', async () => {
    const {api} = await renderToday(EASY_READINGS, [buildRide(0)]);
    await pressButton('Shorten');
    await expectSyncedRecord(api, 'rides', {plannedMin: 60, intensity: 2});
  });

  test('one tap plans a suggested ride as an easy one', async () => {
    const {api} = await renderToday(EASY_READINGS, [buildSession(0, LONG_RIDE_DAY)]);
    await pressButton('Shorten');
    await expectSyncedRecord(api, 'rides', {name: 'Easy ride', plannedMin: 65, intensity: 2});
  });

  test('Undo restores the shortened ride', async () => {
    await renderToday(EASY_READINGS, [buildRide(0)]);
    await pressButton('Shorten');
    await pressButton('Undo');
    expect(await screen.findByText('Planned: Quarry loop, 2 h')).toBeOnTheScreen();
  });
});

describe('on a day to rest', () => {
  test('one tap moves the workout to the next rest day', async () => {
    await renderToday(REST_READINGS, [buildSession(0), buildSession(1, REST_DAY)]);
    await pressButton('Move');
    expect(await screen.findByText('Workout moved to Wednesday')).toBeOnTheScreen();
    expect(screen.getByText('Rest day')).toBeOnTheScreen();
  });

  test('one tap skips a workout that no day can take', async () => {
    await renderToday(REST_READINGS);
    await pressButton('Skip');
    expect(await screen.findByText('Skipped')).toBeOnTheScreen();
  });

  test('one tap cancels a suggested ride', async () => {
    await renderToday(REST_READINGS, [buildSession(0, LONG_RIDE_DAY)]);
    await pressButton('Cancel ride');
    await screen.findByText('Today’s ride is cancelled');
    expect(screen.queryByText(/Long ride/)).toBeNull();
  });

  test('one tap cancels a training ride', async () => {
    const {api} = await renderToday(REST_READINGS, [buildRide(0)]);
    await pressButton('Cancel ride');
    await expectSyncedRecord(api, 'rides', {status: 'cancelled'});
  });
});

describe('while ill', () => {
  test('one tap takes every start of a moto day out of the targets', async () => {
    const motoDay = buildMotoDay('2027-06-15T08:30', {tempC: 20, humidityPct: 50});
    await renderToday({isIll: true}, motoDay);
    await pressButton('Pull out');
    expect(await screen.findByText('0 / 2,800 ml')).toBeOnTheScreen();
  });

  test('a rest day suggests no exercise', async () => {
    const restDay = buildSession(0, {...REST_DAY, restRecommendation: 'easy_walk'});
    await renderToday({isIll: true}, [restDay]);
    expect(await screen.findByText('Drink, eat what you can and sleep')).toBeOnTheScreen();
  });
});

test('soreness gives no offer to pull out of a race', async () => {
  await renderToday(REST_READINGS, [buildRace(0)]);
  await screen.findByText('Race day');
  expect(screen.queryByText('Pull out')).toBeNull();
});
