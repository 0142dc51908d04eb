import {test} from '@playwright/test';
import {buildRally} from '../../test/eventRecords';
import {buildRideOn} from '../../test/seasonRecords';
import {getVisibleText, openApp, openTab, pressButton} from '../support/app';
import {createRider} from '../support/riders';
import {advanceToDay, getSeasonDate, openTrainOnDay, toggleInjury} from '../support/season';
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
  const missedRows = page.getByRole('button', {name: /Missed/});
  for (const row of [missedRows.last(), missedRows.first()]) {
    await row.click();
    await pressButton(page, 'Done');
    await pressButton(page, 'Back');
  }
  await advanceToDay(page, 7);
  await getVisibleText(page, 'A step up').evaluate(element => element.scrollIntoView(false));
  await captureScreen(page, 'season-week');
  await advanceToDay(page, 9);
  await captureScreen(page, 'season-missed');
  await missedRows.first().click();
  await pressButton(page, 'Move to another day');
  await captureScreen(page, 'season-move');
});
