import {expect, test} from '@playwright/test';
import {addDays} from '../src/domain/dates';
import {buildMotoDay} from '../test/eventRecords';
import {fillField, pressButton, switchStandIns} from './support/app';
import {chooseResultsFile, logPosition, openEvent, openRaceForm} from './support/events';
import {createRider, fetchServerRecords, TODAY} from './support/riders';
import {openRideTab} from './support/rides';

test('a moto day with two classes goes from the form to Race History without a signal', async ({
  page,
}) => {
  const rider = await openRideTab(page);
  await switchStandIns(page, {isOffline: true});
  await openRaceForm(page, 'Moto day');
  await fillField(page, 'Name', 'Sandhill MX');
  await page.getByLabel('Date', {exact: true}).fill(addDays(TODAY, -1));
  await fillField(page, 'Class', '250 B');
  await pressButton(page, 'Add a class');
  await fillField(page, 'Class 2', 'Open B');
  await pressButton(page, 'Save event');
  await logPosition(page, 'Log 250 B, moto 1', '3rd');
  await logPosition(page, 'Log Open B, moto 1', '6th');
  await logPosition(page, 'Log 250 B, moto 2', '5th');
  await logPosition(page, 'Log Open B, moto 2', '7th');
  await logPosition(page, 'Enter 250 B overall', '4th');
  await logPosition(page, 'Enter Open B overall', '6th');
  await pressButton(page, 'Back');
  await pressButton(page, 'Race history');

  await expect(page.getByLabel('Races 2')).toBeVisible();
  await expect(page.getByRole('button', {name: /250 B\s+Motos 3–5 4th/})).toBeVisible();
  await switchStandIns(page, {isOffline: false});
  await expect
    .poll(() => fetchServerRecords(rider, 'eventResults'))
    .toMatchObject([{position: 4}, {position: 6}]);
});

test('a stage event goes from the form to one result in Race History', async ({page}) => {
  await openRideTab(page);
  await openRaceForm(page, 'Several days');
  await fillField(page, 'Name', 'Carpathian Rally');
  await page.getByLabel('First day').fill(addDays(TODAY, -3));
  await pressButton(page, 'Save event');
  for (const [index, position] of ['58', '39', '44'].entries()) {
    await pressButton(page, `Log Day ${index + 1}`);
    await fillField(page, 'Position', position);
    await pressButton(page, 'Save result');
  }
  await pressButton(page, 'Enter overall');
  await fillField(page, 'Position', '41');
  await fillField(page, 'Field size', '148');
  await pressButton(page, 'Save result');
  await pressButton(page, 'Back');
  await pressButton(page, 'Race history');

  await expect(page.getByLabel('Races 1')).toBeVisible();
  await expect(page.getByRole('button', {name: /By day 58–39–44 41st of 148/})).toBeVisible();
});

test('results that two phones enter for different classes both survive', async ({
  page,
  browser,
}) => {
  const rider = await createRider({records: buildMotoDay(`${TODAY}T08:30`)});
  const otherPage = await browser.newPage();
  await openEvent(page, {rider, time: '11:00'});
  await openEvent(otherPage, {rider, time: '11:00'});
  await switchStandIns(otherPage, {isOffline: true});
  await logPosition(otherPage, /Open B, moto 1/, '6th');
  await logPosition(otherPage, /^Open B overall/, '7th');
  await logPosition(page, 'Log 250 B, moto 1', '3rd');
  await logPosition(page, /^250 B overall/, '4th');
  await expect.poll(() => fetchServerRecords(rider, 'eventResults')).toHaveLength(1);
  await switchStandIns(otherPage, {isOffline: false});

  for (const name of [
    /^09:30 .* 3rd$/,
    /^10:30 .* 6th$/,
    /^250 B overall 4th/,
    /^Open B overall 7th/,
  ]) {
    await expect(otherPage.getByRole('button', {name})).toBeVisible();
  }
});

test('a results file is imported once', async ({page}) => {
  const lines = ['Datum;Rennen;Platz;Starter', '20.04.2025;Åsen Trophy;212.;1.100'];
  const rider = await openRideTab(page);
  await pressButton(page, 'Race history');
  await pressButton(page, 'Import results');
  await chooseResultsFile(page, lines);
  await pressButton(page, 'Import 1 result');
  await expect
    .poll(() => fetchServerRecords(rider, 'rides'))
    .toMatchObject([{name: 'Åsen Trophy', position: 212, fieldSize: 1100}]);
  await pressButton(page, 'Import results');
  await chooseResultsFile(page, lines);

  await expect(page.getByRole('button', {name: 'Nothing new to import'})).toBeDisabled();
});
