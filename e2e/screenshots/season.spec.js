import {test} from '@playwright/test';
import {buildRally} from '../../test/eventRecords';
import {buildGoalRaceOn, buildRideOn, LONG_RIDE_DAY} from '../../test/seasonRecords';
import {buildPlan, buildSession} from '../../test/trainingRecords';
import {getVisibleText, openApp, openTab, pressButton} from '../support/app';
import {connectStrava, openConnections} from '../support/connections';
import {createRider} from '../support/riders';
import {advanceToDay, getSeasonDate, openTrainOnDay, toggleInjury} from '../support/season';
import {completeUsualCheckIn} from '../support/today';
import {captureScreen, scrollToText} from './captureScreen';

async function generateRallyWeek(page) {
  const weekdayKinds = ['workout', 'workout', 'ride', 'workout', 'off', 'ride', 'off'];
  const records = [
    ...buildRally(`${getSeasonDate(43)}T07:00`, {priority: 'primary'}),
    buildRideOn(getSeasonDate(-2), {status: 'completed'}),
  ];
  await openTrainOnDay(page, await createRider({profile: {weekdayKinds}, records}), 0);
  await pressButton(page, 'Generate plan');
  await pressButton(page, 'Allow');
  await getVisibleText(page, 'Your plan is ready').waitFor();
  await page.clock.fastForward(10_000);
}

async function generateTemplateWeek(page, {weekdayKinds, records}) {
  await openTrainOnDay(page, await createRider({profile: {weekdayKinds}, records}), 0);
  await pressButton(page, 'Generate plan');
  await pressButton(page, 'Continue without AI');
  await getVisibleText(page, 'Your plan is ready').waitFor();
  await page.clock.fastForward(10_000);
}

const getMissedRows = page => page.getByRole('button', {name: /Missed/});

async function markMissedWorkoutsDone(page) {
  const missedRows = getMissedRows(page);
  for (const row of [missedRows.last(), missedRows.first()]) {
    await row.click();
    await pressButton(page, 'Done');
    await pressButton(page, 'Back');
  }
}

test('season of the sample rider', async ({page}) => {
  await openApp(page, {rider: await createRider({historyDayCount: 45})});
  await openTab(page, 'Train');
  await pressButton(page, 'Open your season');
  await captureScreen(page, 'season');
  await scrollToText(page, 'Highland Trophy');
  await captureScreen(page, 'season-hours');
  await pressButton(page, /^Highland Trophy/);
  await captureScreen(page, 'season-race');
});

test('season setup', async ({page}) => {
  await openTrainOnDay(page, await createRider(), 3);
  await pressButton(page, /^Season/);
  await captureScreen(page, 'season-empty');
  await pressButton(page, 'Back');
  await pressButton(page, /^My week/);
  await captureScreen(page, 'season-my-week');
  await page.route(
    '**/ai/plan',
    route => route.fulfill({status: 429, json: {code: 'rate_limited', message: ''}}),
    {times: 1},
  );
  await pressButton(page, 'Save and build my plan');
  await pressButton(page, 'Allow');
  await getVisibleText(page, 'Use the template plan').waitFor();
  await captureScreen(page, 'season-daily-limit');
  await pressButton(page, 'Use the template plan');
  await getVisibleText(page, 'Your first week').evaluate(element => element.scrollIntoView(false));
  await captureScreen(page, 'season-first-plan');
  await pressButton(page, /^Injuries/);
  await toggleInjury(page, 'Head');
  await captureScreen(page, 'season-injuries');
  await pressButton(page, 'Back');
  await getVisibleText(page, 'Training is paused').evaluate(element =>
    element.scrollIntoView(false),
  );
  await captureScreen(page, 'season-head-injury');
});

test('season ride session', async ({page}) => {
  await generateRallyWeek(page);
  await pressButton(page, /^Long ride/);
  await captureScreen(page, 'season-ride-session');
  await pressButton(page, 'Plan this ride');
  await scrollToText(page, 'From your plan');
  await captureScreen(page, 'season-planned-ride');
});

test('season in its second week', async ({page}) => {
  await generateRallyWeek(page);
  await advanceToDay(page, 4);
  await markMissedWorkoutsDone(page);
  await advanceToDay(page, 7);
  await getVisibleText(page, 'A step up').evaluate(element => element.scrollIntoView(false));
  await captureScreen(page, 'season-week');
  await advanceToDay(page, 9);
  await captureScreen(page, 'season-missed');
  await getMissedRows(page).first().click();
  await pressButton(page, 'Move to another day');
  await captureScreen(page, 'season-move');
});

test('season with an injury', async ({page}) => {
  await generateRallyWeek(page);
  await pressButton(page, /^Injuries/);
  await toggleInjury(page, 'Knee');
  await pressButton(page, 'Back');
  await getVisibleText(page, 'Training around your knee').evaluate(element =>
    element.scrollIntoView(false),
  );
  await captureScreen(page, 'season-injury');
  await openTab(page, 'Today');
  await completeUsualCheckIn(page);
  await captureScreen(page, 'season-today-injury');
});

test('season after a week that was logged late', async ({page}) => {
  await generateRallyWeek(page);
  await advanceToDay(page, 5);
  await getVisibleText(page, 'Next week').waitFor();
  await advanceToDay(page, 6);
  await markMissedWorkoutsDone(page);
  await advanceToDay(page, 7);
  await getVisibleText(page, /^Last week went differently/).waitFor();
  await getVisibleText(page, 'A step up').evaluate(element => element.scrollIntoView(false));
  await captureScreen(page, 'season-step-changed');
});

test('season without a day for strength', async ({page}) => {
  await generateTemplateWeek(page, {
    weekdayKinds: ['off', 'off', 'off', 'off', 'workout', 'off', 'off'],
    records: [buildRideOn(getSeasonDate(6), {type: 'race', priority: 'tertiary'})],
  });
  await scrollToText(page, 'No strength work this week');
  await captureScreen(page, 'season-no-strength');
});

test('season around the goal race', async ({page}) => {
  await generateTemplateWeek(page, {
    weekdayKinds: ['workout', 'off', 'off', 'workout', 'off', 'ride', 'off'],
    records: [buildGoalRaceOn(getSeasonDate(3))],
  });
  await advanceToDay(page, 2);
  await openTab(page, 'Today');
  await completeUsualCheckIn(page);
  await captureScreen(page, 'season-today-race-eve');
  await advanceToDay(page, 4);
  await openTab(page, 'Train');
  await getVisibleText(page, 'Recover first').waitFor();
  await captureScreen(page, 'season-after-race');
});

test('season with a recording of a suggested ride', async ({page}) => {
  const records = [buildPlan(-1), buildSession(-1, LONG_RIDE_DAY)];
  await openApp(page, {rider: await createRider({records})});
  await openConnections(page);
  await connectStrava(page);
  await pressButton(page, 'Back');
  await scrollToText(page, /new recordings?$/);
  await captureScreen(page, 'season-today-recording');
});
