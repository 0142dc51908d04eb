import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {simulateDeepLink} from '../../../dev/fakeLinks';
import {simulateCircuit, simulateTrail} from '../../../dev/history/simulatedRides';
import {buildFitFile, buildPickedFile} from '../../../test/activityFiles';
import {chooseOption, pressButton, toggleCheckbox} from '../../../test/interactions';
import {renderApp} from '../../../test/renderApp';
import {renderRideTab} from '../../../test/rideScreens';
import {expectSyncedRecord} from '../../../test/syncedRecords';

const getPastMs = dayCount => Math.floor(Date.now() / 1000 - dayCount * 86_400) * 1000;
const buildFile = (name, points) => buildPickedFile(name, buildFitFile({points}));
const TRAIL_FILE = buildFile(
  'trail.fit',
  simulateTrail({startMs: getPastMs(2), durationSec: 1800, distanceKm: 9}),
);
const CIRCUIT_FILE = buildFile(
  'track.fit',
  simulateCircuit({startMs: getPastMs(3), motos: [Array(4).fill(100), Array(3).fill(104)]}),
);

async function chooseFiles(...files) {
  const app = await renderRideTab([], {services: {documentPicker: {pickFiles: async () => files}}});
  await pressButton(/^Import watch files/);
  await pressButton('Choose files');
  return app;
}

test('an imported track day shows its laps by moto', async () => {
  await chooseFiles(CIRCUIT_FILE);
  await pressButton('Import 1 recording');
  await pressButton(/5 laps · best 1:40.0/);

  await chooseOption('Moto 2');

  expect(await screen.findByLabelText('Lap 1, 1:44.0, Best')).toBeOnTheScreen();
});

test('the charts of a ride share one cursor', async () => {
  await chooseFiles(TRAIL_FILE);
  await pressButton('Import 1 recording');
  await pressButton(/30.min/);

  fireEvent(await screen.findByLabelText(/^Elevation · /), 'accessibilityAction', {
    nativeEvent: {actionName: 'decrement'},
  });

  expect(screen.getByText(/^30.min · \d+.bpm$/)).toBeOnTheScreen();
});

test('an unchecked recording is not imported', async () => {
  const {api} = await chooseFiles(TRAIL_FILE, CIRCUIT_FILE);
  await toggleCheckbox(/5 laps/);
  await pressButton('Import 1 recording');
  await expectSyncedRecord(api, 'rides', {status: 'completed', plannedMin: 30});
});

test('Undo removes the ride with its recording and route', async () => {
  const {api} = await chooseFiles(TRAIL_FILE);
  await pressButton('Import 1 recording');
  await expectSyncedRecord(api, 'tracks', {elapsedSec: 1800});

  await pressButton('Undo');

  await waitFor(async () => {
    const records = await Promise.all(
      ['rides', 'recordings', 'tracks'].map(name => api.listRecords(name)),
    );
    expect(records.flat()).toEqual([]);
  });
});

test('a course is skipped with its reason', async () => {
  await chooseFiles(buildPickedFile('course.fit', buildFitFile({fileType: 6})));
  expect(
    await screen.findByText('This is a route to follow, not a recorded ride.'),
  ).toBeOnTheScreen();
});

test('Cancel returns to the introduction', async () => {
  await chooseFiles({...TRAIL_FILE, readBytes: () => new Promise(() => {})});
  await pressButton('Cancel');
  expect(await screen.findByText('Bring in your rides')).toBeOnTheScreen();
});

test('a file opened from another app goes straight to the preview', async () => {
  await renderApp({services: {documentPicker: {openFile: async () => TRAIL_FILE}}});
  await act(async () => simulateDeepLink('content://downloads/17'));
  expect(await screen.findByText('Ready to import')).toBeOnTheScreen();
});
