import {test} from '@playwright/test';
import {
  buildLiftRecords,
  buildPlan,
  buildSession,
  DEADLIFTS,
  PLANK,
  SQUATS,
} from '../../test/trainingRecords';
import {
  chooseOption,
  fillField,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
} from '../support/app';
import {createRider} from '../support/riders';
import {captureScreen} from './captureScreen';

const FOUR_SETS = {...DEADLIFTS, sets: 4};

test('guided sets with their load', async ({page}) => {
  const records = [
    buildPlan(0),
    buildSession(0, {focus: 'legs_and_grip', exercises: [FOUR_SETS, SQUATS, PLANK]}),
    ...buildLiftRecords(-7, FOUR_SETS, Array(4).fill({loadKg: 105, reps: 5})),
    ...buildLiftRecords(-5, SQUATS, [{reps: 14}, {reps: 14}]),
  ];
  const profile = {equipment: ['barbell', 'dumbbell']};
  await openApp(page, {rider: await createRider({records, profile}), time: '09:00'});
  await pressButton(page, 'Start');
  await captureScreen(page, 'strength-guided-first-set');
  await pressButton(page, 'Set done');
  await page.getByRole('timer').waitFor();
  await page.clock.fastForward(30_000);
  await captureScreen(page, 'strength-guided-rest');
  for (const name of ['End rest', 'Set done', 'End rest']) {
    await pressButton(page, name);
  }
  await captureScreen(page, 'strength-guided-set');
  await pressButton(page, /^Correct set 2/);
  await page.getByRole('dialog').getByRole('textbox', {name: 'Weight'}).fill('102.5');
  await captureScreen(page, 'strength-set-correction');
  await pressButton(page, 'Save set');
  await fillField(page, 'Weight', '1100');
  await pressButton(page, 'Set done');
  await captureScreen(page, 'strength-guided-field-error');
  await pressButton(page, 'Skip exercise');
  await captureScreen(page, 'strength-guided-harder');
  await pressButton(page, 'Swap');
  await captureScreen(page, 'strength-guided-first-attempt');
  await pressButton(page, 'Skip exercise');
  await page.getByRole('heading', {name: 'Plank'}).waitFor();
  await pressButton(page, 'Skip exercise');
  await captureScreen(page, 'strength-summary');
  await getVisibleText(page, 'Plank').scrollIntoViewIfNeeded();
  await captureScreen(page, 'strength-summary-sets');
});

test('lifts and a done workout', async ({page}) => {
  await openApp(page, {rider: await createRider({historyDayCount: 90})});
  await openTab(page, 'Train');
  await pressButton(page, /^Strength/);
  await captureScreen(page, 'strength');
  await chooseOption(page, 'All');
  await captureScreen(page, 'strength-lifts');
  await pressButton(page, /Your best set/);
  await captureScreen(page, 'strength-lift');
  await getVisibleText(page, 'Every set done').nth(3).scrollIntoViewIfNeeded();
  await captureScreen(page, 'strength-lift-history');
  await getVisibleText(page, 'Every set done').first().click();
  await captureScreen(page, 'strength-workout-done');
  await page.getByRole('button', {name: 'Add a set of Pull-up'}).scrollIntoViewIfNeeded();
  await captureScreen(page, 'strength-workout-sets');
});

test('training outside the plan', async ({page}) => {
  await openApp(page, {rider: await createRider(), settings: {notificationPermission: 'denied'}});
  await openTab(page, 'Train');
  await pressButton(page, 'Log training');
  await captureScreen(page, 'strength-log-training');
  await pressButton(page, 'Save');
  await pressButton(page, /^Training history/);
  await pressButton(page, /^Run/);
  await captureScreen(page, 'strength-logged-training');
  for (const name of ['Back', 'Back', /^Strength/]) {
    await pressButton(page, name);
  }
  await captureScreen(page, 'strength-empty');
  await pressButton(page, 'New workout');
  await fillField(page, 'Search exercises', 'barbell');
  await page.getByRole('checkbox', {name: /^Front squat/}).click();
  await page.getByRole('checkbox', {name: /^Hip thrust/}).click();
  await captureScreen(page, 'strength-choose-exercises');
  await pressButton(page, 'Continue with 2 exercises');
  await captureScreen(page, 'strength-own-workout');
  await pressButton(page, 'Edit exercises');
  await captureScreen(page, 'strength-edit-exercises');
  await pressButton(page, /^Change Front squat/);
  await captureScreen(page, 'strength-edit-sets');
  for (const name of ['Save', 'Finish editing', 'Start', 'Set done']) {
    await pressButton(page, name);
  }
  await getVisibleText(page, 'Fix').scrollIntoViewIfNeeded();
  await captureScreen(page, 'strength-timer-alerts-denied');
  for (const name of ['Close', 'Back', 'Back']) {
    await pressButton(page, name);
  }
  await page.getByRole('button', {name: 'Resume'}).scrollIntoViewIfNeeded();
  await captureScreen(page, 'strength-resume');
});
