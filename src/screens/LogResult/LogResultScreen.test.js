import {screen} from '@testing-library/react-native';
import {chooseOption, fillField, pressButton} from '../../../test/interactions';
import {buildRaceResult, buildRide} from '../../../test/rideRecords';
import {renderRideTab} from '../../../test/rideScreens';
import {expectSyncedRecord} from '../../../test/syncedRecords';

const POSITION_ERROR = 'With 10 in the field, enter 1 to 10.';

async function renderResultForm(rideFields, otherRecords = []) {
  const result = await renderRideTab([buildRide(-1, rideFields), ...otherRecords]);
  await pressButton('Log result');
  return result;
}

test('saving completes the ride with what was typed', async () => {
  const {api} = await renderResultForm();
  await fillField('Distance', '38,4');
  await fillField('Elevation', '1,120');
  await fillField('Duration', '2:35');
  await chooseOption('No');
  await fillField('Notes', ' Dusty ');
  await pressButton('Save result');

  await expectSyncedRecord(api, 'rides', {
    status: 'completed',
    distanceKm: 38.4,
    elevationM: 1120,
    durationMin: 155,
    didCramp: false,
    notes: 'Dusty',
  });
});

test('effort takes one tap', async () => {
  const {api} = await renderResultForm();
  await chooseOption(/^Effort 6/);
  await pressButton('Save result');

  await expectSyncedRecord(api, 'rides', {status: 'completed', effort: 6});
});

test('a second tap clears the effort', async () => {
  const {api} = await renderResultForm();
  await chooseOption(/^Effort 6/);
  await chooseOption(/^Effort 6/);
  await pressButton('Save result');

  const ride = await expectSyncedRecord(api, 'rides', {status: 'completed'});
  expect(ride.effort).toBeUndefined();
});

test('unedited imported values stay imported', async () => {
  const stravaActivity = {
    externalId: '1',
    startTime: buildRide(-1).fields.dateTime,
    distanceKm: 38.4,
    elevationM: 1120,
  };
  const {api} = await renderResultForm({stravaActivity});
  await fillField('Distance', '40');
  await pressButton('Save result');

  const ride = await expectSyncedRecord(api, 'rides', {distanceKm: 40, stravaActivity});
  expect(ride).not.toHaveProperty('elevationM');
});

test('correcting the field size clears the error at the position', async () => {
  await renderResultForm({type: 'race'});
  await fillField('Position', '12');
  await fillField('Field size', '10');
  await pressButton('Save result');
  await screen.findByText(POSITION_ERROR);
  await fillField('Field size', '100');

  expect(screen.queryByText(/in the field, enter/)).toBeNull();
});

test('a position needs a field size', async () => {
  await renderResultForm({type: 'race'});
  await fillField('Position', '12');
  await pressButton('Save result');

  expect(await screen.findByText('Enter how many riders started.')).toBeVisible();
});

test('a DNF saves without the rejected position', async () => {
  const {api} = await renderResultForm({type: 'race'});
  await fillField('Position', '1x');
  await pressButton('Save result');
  await chooseOption('DNF');
  await pressButton('Save result');

  const ride = await expectSyncedRecord(api, 'rides', {status: 'completed', raceOutcome: 'dnf'});
  expect(ride).not.toHaveProperty('position');
});

test('a position typed before switching to DNF and back is still validated', async () => {
  await renderResultForm({type: 'race'});
  await fillField('Position', '12');
  await fillField('Field size', '10');
  await chooseOption('DNF');
  await chooseOption('Finished');
  await pressButton('Save result');

  expect(await screen.findByText(POSITION_ERROR)).toBeVisible();
});

test('an earlier class fills the class field', async () => {
  await renderResultForm({type: 'race'}, [buildRaceResult(-8, {raceClass: 'Clubman'})]);
  await chooseOption('Clubman');

  expect(screen.getByLabelText('Class')).toHaveDisplayValue('Clubman');
});
