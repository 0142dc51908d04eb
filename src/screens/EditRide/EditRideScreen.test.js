import {screen} from '@testing-library/react-native';
import {fillField, pickDateTime, pressButton} from '../../../test/interactions';
import {buildRide} from '../../../test/rideRecords';
import {renderGroupRideCopy, renderRideTab} from '../../../test/rideScreens';
import {expectSyncedRecord} from '../../../test/syncedRecords';

test('a bad value gets an error and the rest of the form is kept', async () => {
  await renderRideTab([]);
  await pressButton('Add ride');
  await fillField('Name', 'Sand track');
  await fillField('Humidity', '120');
  await pressButton('Save ride');

  expect(await screen.findByText('Enter 0 to 100%.')).toBeVisible();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sand track');
});

test('a temperature typed in Fahrenheit is stored in Celsius', async () => {
  const {api} = await renderRideTab([], {profile: {unitSystem: 'imperial'}});
  await pressButton('Add ride');
  await fillField('Temperature', '86');
  await pressButton('Save ride');

  await expectSyncedRecord(api, 'rides', {status: 'planned', tempC: 30});
});

test('a new ride with a past date continues to Log result', async () => {
  await renderRideTab([]);
  await pressButton('Add ride');
  await pickDateTime('Date', new Date(2024, 4, 2, 10));
  await pressButton('Save and log result');

  expect(await screen.findByRole('button', {name: 'Save result'})).toBeVisible();
});

test('an edit keeps the UTC offset that the ride was planned in', async () => {
  const dateTime = '2099-06-17T17:30:00+05:45';
  const {api} = await renderRideTab([buildRide(2, {dateTime})]);
  await pressButton('Open pre-ride plan');
  await pressButton('Adjust ride');
  await pressButton('Increase Duration');
  await pressButton('Save ride');

  await expectSyncedRecord(api, 'rides', {dateTime, plannedMin: 135});
});

test('closing a changed form asks before discarding it', async () => {
  await renderRideTab([]);
  await pressButton('Add ride');
  await fillField('Name', 'Sand track');
  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeVisible();
});

test('the copy of a group ride offers conditions and no schedule', async () => {
  await renderGroupRideCopy({tempC: null});
  await pressButton('Add conditions');

  expect(await screen.findByLabelText('Temperature')).toBeVisible();
  expect(screen.queryByLabelText('Duration')).toBeNull();
});
