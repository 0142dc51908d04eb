import {screen} from '@testing-library/react-native';
import {fillField, pressButton} from '../../../test/interactions';
import {buildRide} from '../../../test/rideRecords';
import {renderRidePlan, renderRideSummary} from '../../../test/rideScreens';
import {expectSyncedRecord} from '../../../test/syncedRecords';

function buildRecording(dayOffset, fields) {
  return {
    externalId: String(dayOffset),
    startTime: buildRide(dayOffset).fields.dateTime,
    ...fields,
  };
}

async function submitReadings({before = '75', after = '73,5', fluid = '500'} = {}) {
  await pressButton(/Measure your sweat rate/);
  await fillField('Weight before', before);
  await fillField('Weight after', after);
  await fillField('Fluid drunk', fluid);
  await pressButton('Work out my sweat rate');
}

test('updates the profile as measured on confirmation, without the heat of the ride', async () => {
  const {api} = await renderRidePlan({plannedMin: 60});
  await submitReadings();
  await pressButton('Update my sweat rate');

  await expectSyncedRecord(api, 'profiles', {sweatRateLph: 1.54, measuredSweatRateLph: 1.54});
});

test('uses and shows the intensity of its own ride, not that of a later one', async () => {
  const records = [
    buildRide(-1, {status: 'completed', stravaActivity: buildRecording(-1, {avgHr: 175})}),
  ];
  await renderRideSummary(
    {plannedMin: 60, tempC: 20, stravaActivity: buildRecording(-3, {avgHr: 105})},
    {records},
  );
  await submitReadings({before: '80', after: '79.3'});

  expect(await screen.findByLabelText('Your base rate 1.5 L/h')).toBeVisible();
  expect(screen.getByText(/20 °C and intensity 1\/5/)).toBeVisible();
});

test('divides by the elapsed time of a recording, not its moving time', async () => {
  const recording = buildRecording(-3, {durationMin: 100});
  const stravaActivity = {...recording, endTime: recording.startTime.replace('T10', 'T13')};
  await renderRideSummary({tempC: 20, stravaActivity});
  await submitReadings({fluid: '1500'});

  expect(await screen.findByLabelText('This ride 1 L/h')).toBeVisible();
});

test('a first weigh-in keeps its time apart from the duration of the ride', async () => {
  const {api} = await renderRidePlan();
  await pressButton(/Measure your sweat rate/);
  await fillField('Weight before', '75');
  await fillField('Time between weigh-ins', '60');
  await pressButton('Save for after the ride');

  expect(await screen.findByText('75 kg before. Weigh in again after the ride.')).toBeVisible();
  const ride = await expectSyncedRecord(api, 'rides', {sweatTestMin: 60, plannedMin: 120});
  expect(ride.durationMin).toBeUndefined();
});

test('the result leads back to the readings as typed', async () => {
  await renderRidePlan();
  await submitReadings();
  await pressButton('Change the readings');

  expect(await screen.findByLabelText('Weight after')).toHaveDisplayValue('73.5');
});

test('leaves the profile unchanged when the rider declines', async () => {
  const {api} = await renderRidePlan({plannedMin: 60});
  await submitReadings();
  await pressButton('Keep my current rate');

  await expectSyncedRecord(api, 'rides', {weightAfterKg: 73.5});
  await expectSyncedRecord(api, 'profiles', {sweatRateLph: 1});
});

test('rejects readings that give an implausible rate', async () => {
  await renderRidePlan();
  await submitReadings({after: '57'});

  expect(await screen.findByText(/unlikely sweat rate/)).toBeVisible();
});
