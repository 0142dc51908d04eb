import {test} from '@playwright/test';
import {createHistory} from '../../dev/history/createHistory';
import {buildFitFile} from '../../test/activityFiles';
import {buildRide} from '../../test/rideRecords';
import {pressButton} from '../support/app';
import {connectStrava, openConnections} from '../support/connections';
import {buildCircuitFile, buildTrailFile, chooseActivityFiles} from '../support/recordings';
import {TODAY} from '../support/riders';
import {openRideTab} from '../support/rides';
import {captureScreen, scrollToText} from './captureScreen';

const openRow = (page, name) => page.getByRole('button', {name}).first().click();

test('recorded rides', async ({page}) => {
  await openRideTab(page, {records: createHistory({today: TODAY})});
  await scrollToText(page, 'Past rides');
  await captureScreen(page, 'recordings-log');
  await openRow(page, /Creek beds.* km/);
  await captureScreen(page, 'recordings-trail');
  await page.getByLabel(/^Elevation · /).click();
  await scrollToText(page, 'Coloured by heart rate');
  await captureScreen(page, 'recordings-cursor');
  await pressButton(page, 'Back');
  await openRow(page, /Pine Hollow.* km/);
  await captureScreen(page, 'recordings-race');
  await pressButton(page, 'Back');
  await openRow(page, /Sand track.* laps/);
  await captureScreen(page, 'recordings-laps');
  await scrollToText(page, 'Moto 1');
  await captureScreen(page, 'recordings-lap-history');
});

test('file import', async ({page}) => {
  const course = {'Erzberg course.fit': buildFitFile({fileType: 6})};
  await openRideTab(page, {records: [buildRide(-1)]});
  await pressButton(page, 'Import watch files');
  await captureScreen(page, 'recordings-import');
  await chooseActivityFiles(page, {...course, 'results.pdf': Uint8Array.of(1)});
  await captureScreen(page, 'recordings-import-nothing');
  const files = {
    'a.fit': buildTrailFile(-1),
    'b.fit': buildCircuitFile(-4),
    'c.fit': buildTrailFile(-400),
    'd.fit': buildTrailFile(-1),
  };
  await chooseActivityFiles(page, {...files, ...course}, 'Choose other files');
  await page.getByText('Ready to import').waitFor();
  await captureScreen(page, 'recordings-import-preview');
  await pressButton(page, 'Import 3 recordings');
  await captureScreen(page, 'recordings-imported');
  await pressButton(page, 'Import watch files');
  await page.evaluate(() => {
    File.prototype.arrayBuffer = () => new Promise(() => {});
  });
  await chooseActivityFiles(page, files);
  await captureScreen(page, 'recordings-import-progress');
});

test('offers', async ({page}) => {
  await openRideTab(page, {records: [buildRide(2)]});
  await openConnections(page);
  await connectStrava(page);
  await captureScreen(page, 'recordings-connections');
  await pressButton(page, 'Back');
  await captureScreen(page, 'recordings-offer-card');
  await pressButton(page, 'Review');
  await captureScreen(page, 'recordings-offers');
  await pressButton(page, 'Add all 2 as rides');
  await captureScreen(page, 'recordings-offers-done');
  await pressButton(page, 'See my rides');
  await openRow(page, /38.4/);
  await captureScreen(page, 'recordings-strava-ride');
  await pressButton(page, 'Edit result');
  await pressButton(page, /^From Strava/);
  await captureScreen(page, 'recordings-picker');
});
