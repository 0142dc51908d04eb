import {expect, test} from '@playwright/test';
import {openApp, openTab, pressButton} from './support/app';
import {buildCircuitFile, buildTrailFile, chooseActivityFiles} from './support/recordings';
import {fetchServerRecords} from './support/riders';
import {openRideTab} from './support/rides';

test('imported files reach a second phone with their routes and laps', async ({page, browser}) => {
  const rider = await openRideTab(page);
  await pressButton(page, /^Import watch files/);
  await chooseActivityFiles(page, {
    'trail.fit': buildTrailFile(-1),
    'track.fit': buildCircuitFile(-2),
  });
  await pressButton(page, 'Import 2 recordings');
  await expect.poll(() => fetchServerRecords(rider, 'recordings')).toHaveLength(2);

  const secondPage = await browser.newPage();
  await openApp(secondPage, {rider});
  await openTab(secondPage, 'Ride');
  await pressButton(secondPage, /14 laps · best 1:52.0/);

  await expect(secondPage.getByRole('img', {name: 'Outline of the circuit'})).toBeVisible();
  await expect(secondPage.getByLabel('Lap 1, 1:52.0, Best')).toBeVisible();
  await expect(secondPage.getByLabel(/^Zone 5, /)).toBeAttached();
  await secondPage.close();
});
