import {screen} from '@testing-library/react-native';
import {chooseOption, pressButton} from '../../../test/interactions';
import {renderRideTab} from '../../../test/rideScreens';
import {expectSyncedRecord} from '../../../test/syncedRecords';

async function chooseFile(lines, overrides) {
  const bytes = Uint8Array.from(Buffer.from(lines.join('\n')));
  const file = {
    name: 'results.csv',
    sizeBytes: bytes.length,
    readBytes: async () => bytes,
    ...overrides,
  };
  const result = await renderRideTab([], {
    services: {documentPicker: {pickFiles: async () => [file]}},
  });
  await pressButton('Race history');
  await pressButton('Import results');
  await pressButton('Choose a CSV file');
  return result;
}

test('one Undo removes an import', async () => {
  await chooseFile(['Date,Race,Position', '2025-04-20,Clay Pit,4/30', '2025-06-01,Wolf Creek,DNF']);
  await pressButton('Import 2 results');
  await screen.findByText('2 races · best 4th · average 90% · 50% finished');
  await pressButton('Undo');

  expect(await screen.findByText('No races yet')).toBeVisible();
});

test('nothing is imported until an ambiguous date is answered', async () => {
  const {api} = await chooseFile(['Date,Race,Position', '07/02/2025,Clay Pit,4']);
  expect(await screen.findByText('Which day is 07/02/2025?')).toBeVisible();
  expect(screen.getByRole('button', {name: 'Import results'})).toBeDisabled();

  await chooseOption('2 July 2025');
  await pressButton('Import 1 result');
  await expectSyncedRecord(api, 'rides', {dateTime: expect.stringMatching(/^2025-07-02/)});
});

test('a bad row is named with its reason', async () => {
  await chooseFile(['Date,Race,Position', '2025-04-20,Clay Pit,14/10']);

  expect(await screen.findByText('Row 2 · Clay Pit')).toBeVisible();
  expect(screen.getByText('Position 14 does not fit a field of 10.')).toBeVisible();
});

test('the rider corrects a column', async () => {
  const {api} = await chooseFile(['Date,Race,Overall,In class', '2025-04-20,Clay Pit,61,4']);
  await pressButton(/^Position/);
  await chooseOption(/^In class/);
  await pressButton('Import 1 result');

  await expectSyncedRecord(api, 'rides', {position: 4});
});

test('a stray quote is refused with its row', async () => {
  await chooseFile(['Date,Race,Position', '2025-04-20,"Clay Pit,4']);

  expect(await screen.findByText(/^Row 2 has a stray quotation mark/)).toBeVisible();
});

test('an oversized file is refused without being read', async () => {
  const readBytes = jest.fn();
  await chooseFile([], {sizeBytes: 900_000_000, readBytes});

  expect(await screen.findByText(/^That file is over 5 MB/)).toBeVisible();
  expect(readBytes).not.toHaveBeenCalled();
});
