import {test} from '@playwright/test';
import {CARDIO_WORKOUTS, STRENGTH_WORKOUTS} from '../../dev/history/sampleWorkouts';
import {buildCheckIn, buildRideWithLoad, OPTIMAL_READINGS} from '../../test/readinessRecords';
import {buildRide} from '../../test/rideRecords';
import {buildPlan, buildRace, buildSession, REST_DAY} from '../../test/trainingRecords';
import {chooseOption, openApp, pressButton} from '../support/app';
import {createRider, TODAY} from '../support/riders';
import {captureScreen} from './captureScreen';

async function openToday(page, readings, records) {
  const checkIn = buildCheckIn(TODAY, 'morning', {...OPTIMAL_READINGS, ...readings});
  await openApp(page, {rider: await createRider({records: [checkIn, ...records]}), time: '07:00'});
}

test('trends after a long ride', async ({page}) => {
  const rider = await createRider({historyDayCount: 365, records: [buildRideWithLoad(-1, 2520)]});
  await openApp(page, {rider, time: '07:00'});
  await captureScreen(page, 'today-easy');
  await pressButton(page, /^7-day load/i);
  await captureScreen(page, 'trends-load');
  await chooseOption(page, 'Body');
  await captureScreen(page, 'trends-body');
  await chooseOption(page, 'Year');
  await page.getByText(/^Dots are single days/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'trends-body-year');
  await chooseOption(page, 'Load');
  await captureScreen(page, 'trends-load-year');
  await chooseOption(page, '90 days');
  await page.getByRole('slider').click({position: {x: 200, y: 60}});
  await captureScreen(page, 'trends-load-selected');
});

test('trends in the first week', async ({page}) => {
  await openToday(page, {}, [buildRideWithLoad(-2, 720)]);
  await pressButton(page, /^7-day load/i);
  await captureScreen(page, 'trends-load-first-week');
  await chooseOption(page, 'Body');
  await captureScreen(page, 'trends-body-first-week');
});

test('intervals after a short night', async ({page}) => {
  const intervals = CARDIO_WORKOUTS.find(workout => workout.focus === 'intervals');
  const sessions = [buildSession(0, intervals), buildSession(1, REST_DAY)];
  await openToday(page, {sleepHours: 5.5, sleepQuality: 2}, [buildPlan(0), ...sessions]);
  await captureScreen(page, 'today-switch');
  await pressButton(page, 'Switch');
  await captureScreen(page, 'today-switched');
});

test('ill', async ({page}) => {
  await openToday(page, {isIll: true}, [buildPlan(0), buildSession(0, STRENGTH_WORKOUTS[0])]);
  await captureScreen(page, 'today-ill');
});

test('ill on a race day', async ({page}) => {
  await openToday(page, {isIll: true}, [buildRace(0, {name: 'Granite Scramble'})]);
  await pressButton(page, /^Granite Scramble.*Pack/s);
  await captureScreen(page, 'fuel-plan-ill');
});

test('sore before a training ride', async ({page}) => {
  await openToday(page, {soreness: 4}, [buildRide(-1), buildRide(0, {plannedMin: 180})]);
  await captureScreen(page, 'today-shorten-ride');
  await pressButton(page, 'Log result');
  await chooseOption(page, /^Effort 6/);
  await captureScreen(page, 'today-result-effort');
});

test('a hot race day', async ({page}) => {
  await openToday(page, {sleepHours: 4.5}, [buildRace(0, {tempC: 35})]);
  await captureScreen(page, 'today-race-day');
});
