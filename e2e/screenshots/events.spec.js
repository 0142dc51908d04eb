import {test} from '@playwright/test';
import {addDays} from '../../src/domain/dates';
import {buildMotoDay, buildOverall, buildRally, createFinishFields} from '../../test/eventRecords';
import {buildRace} from '../../test/trainingRecords';
import {chooseOption, fillField, openApp, openTab, pressButton} from '../support/app';
import {chooseResultsFile, logPosition, openEvent, openRaceForm} from '../support/events';
import {createRider, TODAY} from '../support/riders';
import {openRideTab} from '../support/rides';
import {captureScreen, scrollToText} from './captureScreen';

const MOTO_DAY = {
  name: 'Sandhill MX, round 6',
  priority: 'secondary',
  startIntervalMin: 90,
  tempC: 24,
  humidityPct: 65,
  partFields: [
    createFinishFields(),
    {...createFinishFields(3), fieldSize: 22},
    {...createFinishFields(6), fieldSize: 18, notes: 'Arm pump from lap 5'},
  ],
};

test('setting up an event', async ({page}) => {
  await openRideTab(page, {historyDayCount: 90});
  await openRaceForm(page, 'Several days');
  await captureScreen(page, 'events-add-stages');
  await chooseOption(page, 'Moto day');
  await fillField(page, 'Name', 'Sandhill Motocross Club Summer Championship, round 6');
  await fillField(page, 'Class', 'Veteran Expert over 40, two-stroke');
  await pressButton(page, 'Add a class');
  await chooseOption(page, 'Open B');
  await captureScreen(page, 'events-add-motos');
  await chooseOption(page, 'Important');
  await page.getByRole('switch', {name: 'Repeat weekly'}).last().click();
  await scrollToText(page, 'Motos each');
  await captureScreen(page, 'events-add-setup');
  await page.getByRole('switch', {name: 'Repeat weekly'}).last().click();
  await pressButton(page, 'Save event');
  await captureScreen(page, 'events-upcoming');
  await scrollToText(page, 'After the finish');
  await captureScreen(page, 'events-upcoming-fuel');
  await pressButton(page, 'Event options');
  await captureScreen(page, 'events-options');
  await pressButton(page, 'Edit or move event');
  await captureScreen(page, 'events-edit');
  await pressButton(page, 'Close');
  await pressButton(page, 'Event options');
  await pressButton(page, 'Cancel event');
  await page.getByRole('heading', {name: 'Cancelled'}).scrollIntoViewIfNeeded();
  await captureScreen(page, 'events-cancelled');
});

test('a moto day', async ({page}) => {
  const rider = await createRider({
    records: buildMotoDay(`${TODAY}T08:30`, MOTO_DAY),
    historyDayCount: 730,
  });
  await openEvent(page, {rider, time: '12:00'});
  await captureScreen(page, 'events-motos');
  await pressButton(page, 'Log 250 B, moto 2');
  await chooseOption(page, / 5th$/);
  await captureScreen(page, 'events-moto-result');
  await pressButton(page, 'Save result');
  await logPosition(page, 'Log Open B, moto 2', '7th');
  await captureScreen(page, 'events-motos-ended');
  await logPosition(page, 'Enter 250 B overall', '4th');
  await logPosition(page, 'Enter Open B overall', '6th');
  await captureScreen(page, 'events-motos-scored');
  await pressButton(page, 'Back');
  await captureScreen(page, 'events-ride-tab');
  await pressButton(page, 'Race history');
  await captureScreen(page, 'events-race-history');
});

test('a moto day in dangerous heat', async ({page}) => {
  const records = buildMotoDay(`${TODAY}T08:30`, {...MOTO_DAY, tempC: 35});
  await openEvent(page, {
    rider: await createRider({records, profile: {unitSystem: 'imperial'}}),
    time: '12:00',
  });
  await captureScreen(page, 'events-motos-heat');
  await pressButton(page, 'Back');
  await captureScreen(page, 'events-next-ride');
});

test('a stage event', async ({page}) => {
  const partFields = [
    {...createFinishFields(58), name: 'Prologue', durationMin: 14},
    {...createFinishFields(39), durationMin: 438, distanceKm: 104, elevationM: 4180},
    {plannedMin: 480, serviceStopsMin: [240]},
  ];
  const records = [
    ...buildRally(`${addDays(TODAY, -2)}T07:00`, {
      priority: 'primary',
      tempC: 18,
      humidityPct: 60,
      partFields,
    }),
    buildOverall('rally', 'Bronze', {position: 41}),
  ];
  await openEvent(page, {rider: await createRider({records}), time: '06:00'});
  await captureScreen(page, 'events-stages');
  await pressButton(page, /^Bronze overall/);
  await captureScreen(page, 'events-overall');
});

for (const [name, conditions] of [
  ['no-conditions', {}],
  ['high-heat', {tempC: 33, humidityPct: 50}],
]) {
  test(`an upcoming stage event: ${name}`, async ({page}) => {
    const records = buildRally(`${addDays(TODAY, 3)}T07:00`, {dayCount: 2, ...conditions});
    await openEvent(page, {rider: await createRider({records})});
    await captureScreen(page, `events-stages-${name}`);
  });
}

test('priorities on Train', async ({page}) => {
  const records = [12, 19, 26].map((dayOffset, index) =>
    buildRace(dayOffset, {name: `Club series, round ${index + 1}`}),
  );
  await openApp(page, {rider: await createRider({records, historyDayCount: 90})});
  await openTab(page, 'Train');
  await captureScreen(page, 'events-train');
  await pressButton(page, /^Choose the races that matter/);
  await page.getByRole('radio', {name: 'Important'}).first().click();
  await captureScreen(page, 'events-priorities');
});

test('importing results', async ({page}) => {
  await openRideTab(page);
  await pressButton(page, 'Race history');
  await pressButton(page, 'Import results');
  await captureScreen(page, 'events-import');
  await chooseResultsFile(page, ['Åsen'], 'latin1');
  await captureScreen(page, 'events-import-refused');
  await chooseResultsFile(page, [
    'Date,Event,Category,Pos.,Riders',
    '07/02/2025,Clay Pit Classic,Silver,12,48',
    '01/06/2025,Wolf Creek,Silver,14,10',
    '03/08/2025,Granite Scramble,Silver,DNF,52',
  ]);
  await captureScreen(page, 'events-import-question');
  await chooseOption(page, '7 February 2025');
  await captureScreen(page, 'events-import-preview');
  await scrollToText(page, 'Columns');
  await captureScreen(page, 'events-import-rows');
  await pressButton(page, /^Position/);
  await captureScreen(page, 'events-import-column');
});
