import {randomUUID} from 'node:crypto';
import {test} from '@playwright/test';
import {createInjuryRecord} from '../../dev/history/season';
import {buildRide} from '../../test/rideRecords';
import {
  buildPlan,
  buildRace,
  buildSession,
  buildWorkout,
  REST_DAY,
} from '../../test/trainingRecords';
import {
  chooseOption,
  fillField,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
  switchStandIns,
} from '../support/app';
import {createRider, TODAY} from '../support/riders';
import {captureScreen} from './captureScreen';

async function waitForGeneratedPlan(page) {
  const toast = getVisibleText(page, 'Your plan is ready');
  await toast.waitFor();
  await toast.waitFor({state: 'hidden'});
}

test('first plan', async ({page}) => {
  await openApp(page, {rider: await createRider()});
  await openTab(page, 'Train');
  await captureScreen(page, 'training-empty');
  await pressButton(page, /^Training history/);
  await captureScreen(page, 'training-history-empty');
  await pressButton(page, 'Back');
  await switchStandIns(page, {isOffline: true});
  await captureScreen(page, 'training-offline');
  await pressButton(page, 'Generate plan');
  await captureScreen(page, 'training-offline-failed');
  await switchStandIns(page, {isOffline: false});
  await pressButton(page, /^Your equipment/);
  await page.getByRole('checkbox', {name: 'Dumbbells'}).click();
  await page.getByRole('checkbox', {name: 'Pull-up bar'}).click();
  await captureScreen(page, 'training-equipment');
  await pressButton(page, 'Save');
  await pressButton(page, 'Generate plan');
  await getVisibleText(page, 'Allow').waitFor();
  await captureScreen(page, 'training-consent');
  await pressButton(page, 'Continue without AI');
  await waitForGeneratedPlan(page);
  await captureScreen(page, 'training-template');
  await getVisibleText(page, 'Training history').scrollIntoViewIfNeeded();
  await captureScreen(page, 'training-links');
  await pressButton(page, /^Full body/);
  await getVisibleText(page, 'Cool-down').scrollIntoViewIfNeeded();
  await captureScreen(page, 'training-workout-list');
});

test('race week and workout', async ({page}) => {
  await openApp(page, {rider: await createRider({historyDayCount: 70})});
  await openTab(page, 'Train');
  await captureScreen(page, 'training-week');
  await pressButton(page, /Get ready to race/);
  await captureScreen(page, 'training-rest-advice');
  await pressButton(page, 'Close');
  await pressButton(page, /^Training history/);
  await captureScreen(page, 'training-history');
  await pressButton(page, 'Back');
  await pressButton(page, /^Legs and grip/);
  await captureScreen(page, 'training-workout');
  await pressButton(page, 'Swap Deadlift');
  await captureScreen(page, 'training-swap');
  await pressButton(page, 'Close');
  await page.getByRole('switch').click();
  await pressButton(page, 'Done');
  await getVisibleText(page, 'Lighter').scrollIntoViewIfNeeded();
  await captureScreen(page, 'training-workout-done');
});

test('guided workout', async ({page}) => {
  await openApp(page, {rider: await createRider({historyDayCount: 14}), time: '09:00'});
  await getVisibleText(page, 'Start').scrollIntoViewIfNeeded();
  await captureScreen(page, 'training-today');
  await pressButton(page, 'Start');
  await captureScreen(page, 'training-guided-timed');
  await pressButton(page, 'Start timer');
  await page.getByRole('timer').waitFor();
  await page.clock.fastForward(20_000);
  await captureScreen(page, 'training-guided-work');
  for (const name of ['Set done', 'End rest', 'Set done', 'End rest']) {
    await pressButton(page, name);
  }
  await pressButton(page, 'Set done');
  await page.getByRole('timer').waitFor();
  await page.clock.fastForward(30_000);
  await pressButton(page, 'Pause timer');
  await captureScreen(page, 'training-guided-paused');
  await pressButton(page, 'Close');
  await pressButton(page, /^Legs and grip/);
  await captureScreen(page, 'training-workout-started');
});

test('plan update and its failures', async ({page}) => {
  const records = [
    buildPlan(-2),
    buildSession(-2, {focus: null}),
    buildSession(-1, {status: 'skipped', kind: 'cardio', focus: 'race_simulation'}),
    buildSession(0, {focus: 'upper_body_and_core'}),
    buildRace(10, {name: 'International Black Ridge Extreme Hard Enduro Championship'}),
  ];
  await openApp(page, {
    rider: await createRider({records}),
    time: '09:00',
    settings: {modelMode: 'slow'},
  });
  await getVisibleText(page, 'Review').scrollIntoViewIfNeeded();
  await captureScreen(page, 'training-today-update');
  await pressButton(page, 'Review');
  await captureScreen(page, 'training-update');
  await pressButton(page, 'Update');
  await pressButton(page, 'Allow');
  await getVisibleText(page, 'Building your plan').waitFor();
  await captureScreen(page, 'training-generating');
  await pressButton(page, 'Cancel');
  await switchStandIns(page, {modelMode: 'refusing'});
  await pressButton(page, 'Update');
  await getVisibleText(page, 'Retry').waitFor();
  await captureScreen(page, 'training-refused');
});

test('ended plan and a week of rides', async ({page}) => {
  const records = [
    buildPlan(-9),
    buildSession(-9),
    ...[0, 2, 4, 5].map(offset => buildRide(offset)),
  ];
  // A plan stays ended only while it cannot continue.
  await page.route('**/ai/plan', route => route.abort());
  await openApp(page, {rider: await createRider({records})});
  await openTab(page, 'Train');
  await captureScreen(page, 'training-ended');
  await pressButton(page, 'Generate plan');
  await page.unrouteAll();
  await pressButton(page, 'Allow');
  await waitForGeneratedPlan(page);
  await captureScreen(page, 'training-no-workouts');
});

test('exercise library', async ({page}) => {
  await openApp(page, {rider: await createRider()});
  await openTab(page, 'Train');
  await pressButton(page, 'Exercise library');
  await captureScreen(page, 'training-library');
  await chooseOption(page, 'Pushing');
  await pressButton(page, /^Push-up/);
  await captureScreen(page, 'training-exercise');
  await pressButton(page, 'Close');
  await fillField(page, 'Search exercises', 'wheelie');
  await captureScreen(page, 'training-library-empty');
});

test('a workout with no swap and no completed set', async ({page}) => {
  const exercises = ['steady_run', 'brisk_walk'].map(exerciseId => ({
    exerciseId,
    sets: 1,
    seconds: 2100,
    restSec: 0,
  }));
  const records = [buildPlan(0), buildSession(0, {kind: 'cardio', focus: null, exercises})];
  await openApp(page, {rider: await createRider({records})});
  await pressButton(page, /^Cardio/);
  await page.getByRole('button', {name: /^Swap/}).first().click();
  await captureScreen(page, 'training-swap-empty');
  await pressButton(page, 'Close');
  await pressButton(page, 'Start');
  await pressButton(page, 'Skip exercise');
  await captureScreen(page, 'training-guided-last');
  await pressButton(page, 'Skip exercise');
  await captureScreen(page, 'training-guided-summary-empty');
  await pressButton(page, 'Leave workout');
  await pressButton(page, 'Skip');
  await captureScreen(page, 'training-workout-skipped');
  await pressButton(page, 'Back');
  await captureScreen(page, 'training-today-skipped');
});

test('an injury during a workout, which another phone then deletes', async ({page}) => {
  const startedAt = new Date().toISOString();
  const workout = buildWorkout(0, {status: 'started', startedAt, durationMin: undefined});
  const rider = await createRider({records: [workout, createInjuryRecord('knee', TODAY)]});
  await openApp(page, {rider});
  await pressButton(page, /^Full body/);
  await captureScreen(page, 'training-workout-injury');
  await pressButton(page, /^(Start|Resume)$/);
  await captureScreen(page, 'training-guided-injury');
  await pressButton(page, 'Close');
  const deletion = {...workout, fields: {}, operation: 'delete', mutationId: randomUUID()};
  await rider.api.post('/sync', {body: {cursor: 0, mutations: [deletion]}});
  await switchStandIns(page, {});
  await getVisibleText(page, 'This workout is gone').waitFor();
  await captureScreen(page, 'training-not-found');
});

test('rest day', async ({page}) => {
  await openApp(page, {
    rider: await createRider({records: [buildPlan(0), buildSession(0, REST_DAY)]}),
  });
  await captureScreen(page, 'training-today-rest');
});
