import {expect, test} from '@playwright/test';
import {buildRide} from '../test/rideRecords';
import {buildPlan, buildSession, getOffsetDate} from '../test/trainingRecords';
import {getVisibleText, openApp, openTab, pressButton, switchStandIns} from './support/app';
import {createRider, fetchServerRecords} from './support/riders';

async function openTrainTab(page, riderOptions, appOptions) {
  const rider = await createRider(riderOptions);
  await openApp(page, {rider, ...appOptions});
  await openTab(page, 'Train');
  return rider;
}

async function generateFirstPlan(page, consentAnswer = 'Allow') {
  await pressButton(page, 'Generate plan');
  await pressButton(page, consentAnswer);
  await getVisibleText(page, 'Your plan is ready').waitFor();
}

const PLAN_RECORDS = [buildPlan(0), buildSession(0, {focus: 'power'})];

test('acceptance check 4: a race in five days tapers the plan and ends strength work', async ({
  page,
}) => {
  await openTrainTab(page);
  await pressButton(page, /^Racing soon/);
  await page.getByLabel('Date', {exact: true}).fill(getOffsetDate(5));
  await pressButton(page, 'Save ride');
  await generateFirstPlan(page);

  const days = await page.getByRole('listitem').allTextContents();
  expect(days.map(text => text.includes('Taper'))).toEqual([
    true,
    true,
    true,
    true,
    true,
    false,
    false,
  ]);
  expect(days[3]).toMatch(/Cardio|Mobility|Rest day/);
  expect(days[4]).toMatch(/Cardio|Mobility|Rest day/);
  expect(days[5]).toContain('Race');
});

test('acceptance check 5: every exercise of a workout has an image and its sets or time', async ({
  page,
}) => {
  const rider = await openTrainTab(page);
  await generateFirstPlan(page);
  await expect.poll(() => fetchServerRecords(rider, 'sessions')).toHaveLength(7);
  const sessions = await fetchServerRecords(rider, 'sessions');
  await pressButton(page, /^Full body/);

  const rows = page.getByRole('listitem');
  await expect(rows).toHaveCount(
    sessions.find(({focus}) => focus === 'full_body').exercises.length,
  );
  for (const row of await rows.all()) {
    await expect(row).toContainText(/\d+ × \d+/);
    await expect
      .poll(() => row.locator('img').evaluate(image => image.naturalWidth))
      .toBeGreaterThan(0);
  }
});

test('acceptance check 12: an expired rider gets the Paywall on Generate and keeps past rides', async ({
  page,
}) => {
  const records = [buildRide(-3, {name: 'Creek beds', status: 'completed'})];
  await openTrainTab(page, {entitlement: 'expired', records});

  await pressButton(page, 'Generate plan');
  await expect(page.getByText('Choose your plan.')).toBeVisible();

  await pressButton(page, 'Close');
  await openTab(page, 'Ride');
  await expect(getVisibleText(page, 'Creek beds')).toBeVisible();
});

test('declining consent gives a template plan and is not asked again', async ({page}) => {
  const rider = await openTrainTab(page);
  await generateFirstPlan(page, 'Continue without AI');
  await expect(getVisibleText(page, 'Template plan')).toBeVisible();

  await page.reload();
  await openTab(page, 'Train');
  await pressButton(page, 'Regenerate plan');
  await expect
    .poll(async () => (await fetchServerRecords(rider, 'plans')).map(plan => plan.status).sort())
    .toEqual(['active', 'superseded']);
});

test('invalid model output gives a template plan', async ({page}) => {
  await openTrainTab(page, {}, {settings: {modelMode: 'invalid'}});
  await generateFirstPlan(page);
  await expect(getVisibleText(page, 'Template plan')).toBeVisible();
});

for (const [modelMode, message] of [
  ['refusing', 'The AI declined that request. Nothing was saved.'],
  ['slow', 'The AI took too long to answer. Nothing was saved.'],
  ['unavailable', 'The AI is not answering right now. Try again in a minute.'],
]) {
  test(`the current plan is kept when the model is ${modelMode}`, async ({page}) => {
    const rider = await openTrainTab(page, {records: PLAN_RECORDS}, {settings: {modelMode}});
    await pressButton(page, 'Regenerate plan');
    await pressButton(page, 'Allow');

    await getVisibleText(page, message).waitFor();
    await expect(page.getByRole('listitem').first()).toContainText('Power');
    expect(await fetchServerRecords(rider, 'plans')).toMatchObject([{status: 'active'}]);
  });
}

test('a 90 s rest shows 30 s after 60 s locked, and after a restart', async ({page}) => {
  await page.clock.setFixedTime(`${getOffsetDate(0)}T09:00:00`);
  await openApp(page, {rider: await createRider({records: PLAN_RECORDS})});
  await pressButton(page, 'Start');
  await pressButton(page, 'Set done');
  await expect(page.getByRole('timer')).toHaveText('1:30');

  await page.clock.setFixedTime(`${getOffsetDate(0)}T09:01:00`);
  await switchStandIns(page, {});
  await expect(page.getByRole('timer')).toHaveText('0:30');

  await page.reload();
  await pressButton(page, 'Resume');
  await expect(page.getByRole('timer')).toHaveText('0:30');
});

test('a guided workout reaches the server without a tap on its summary', async ({page}) => {
  const rider = await createRider({records: PLAN_RECORDS});
  await openApp(page, {rider});
  for (const name of ['Start', 'Set done', 'End rest', 'Set done', 'End rest', 'Skip exercise']) {
    await pressButton(page, name);
  }
  await expect.poll(() => fetchServerRecords(rider, 'workouts')).toMatchObject([{status: 'done'}]);
  expect(await fetchServerRecords(rider, 'workoutSets')).toMatchObject([{reps: 10}, {reps: 10}]);
});
