import {screen} from '@testing-library/react-native';
import {chooseOption, fillField, pressButton} from '../../../test/interactions';
import {buildCheckIn, OPTIMAL_READINGS} from '../../../test/readinessRecords';
import {buildRaceResult, buildRide} from '../../../test/rideRecords';
import {expectSyncedRecord, renderGroupRideCopy, renderRideTab} from '../../../test/rideScreens';
import {toLocalDate} from '../../domain/dates';

async function renderPlan(rideFields, {records = [], ...options} = {}) {
  const result = await renderRideTab([buildRide(2, rideFields), ...records], options);
  await pressButton('Open pre-ride plan');
  return result;
}

describe('the plan', () => {
  test('lists a partial last hour', async () => {
    await renderPlan({plannedMin: 150});

    expect(
      await screen.findByLabelText(/^2:00 to 2:30: Fluid 520 ml, Sodium 416 mg/),
    ).toBeVisible();
  });

  test('adds 15 points after a check-in with low recovery', async () => {
    const checkIn = buildCheckIn(toLocalDate(Date.now()), 'morning', {
      ...OPTIMAL_READINGS,
      soreness: 5,
    });
    await renderPlan({}, {records: [checkIn]});

    expect(await screen.findByLabelText('Moderate cramp risk, 56%')).toBeVisible();
  });

  test('says when a cap applies and advises an easier ride', async () => {
    await renderPlan({}, {profile: {sweatRateLph: 1.5}});

    expect(await screen.findByText(/Plan a shorter or easier ride/)).toBeVisible();
  });

  test('warns when the unreplaced loss exceeds 2% of body weight', async () => {
    await renderPlan({plannedMin: 600, tempC: 20});

    expect(await screen.findByText(/2 L down, 2.5% of your body weight/)).toBeVisible();
  });

  test('counts refills for a pack size that it keeps in the profile', async () => {
    const {api} = await renderPlan();
    await pressButton(/260 ml every 15 minutes/);
    await chooseOption('2 L');
    await pressButton('Save pack size');

    expect(await screen.findByText('Refill your 2 L pack once.')).toBeVisible();
    await expectSyncedRecord(api, 'profiles', {packSizeMl: 2000});
  });

  test('names the meeting point of a group ride', async () => {
    await renderGroupRideCopy({meetPoint: 'Old mill'});
    await pressButton('Open pre-ride plan');

    expect(await screen.findByText('Meet at Old mill')).toBeVisible();
  });

  test('says when the pack needs no refill', async () => {
    await renderPlan({}, {profile: {packSizeMl: 3000}});

    expect(await screen.findByText('Fits your 3 L pack. No refill needed.')).toBeVisible();
  });
});

test('a past ride without conditions asks for its result, not for a forecast', async () => {
  await renderRideTab([buildRide(-1, {tempC: null})]);
  await pressButton(/Needs result/);

  expect(await screen.findByText(/^Log the result/)).toBeVisible();
});

describe('the sweat test', () => {
  async function submitReadings(weightAfter) {
    await pressButton(/Measure your sweat rate/);
    await fillField('Weight before', '75');
    await fillField('Weight after', weightAfter);
    await fillField('Fluid drunk', '500');
    await pressButton('Work out my sweat rate');
  }

  test('updates the profile on confirmation, without the heat of the ride', async () => {
    const {api} = await renderPlan({plannedMin: 60});
    await submitReadings('73,5');
    await pressButton('Update my sweat rate');

    await expectSyncedRecord(api, 'profiles', {sweatRateLph: 1.54});
  });

  test('divides by the intensity from heart rate when the plan uses it', async () => {
    const stravaActivity = {externalId: '1', startTime: buildRide(-2).fields.dateTime, avgHr: 175};
    const records = [buildRide(-2, {status: 'completed', stravaActivity})];
    await renderPlan({plannedMin: 60, tempC: 20}, {records});
    await submitReadings('73.1');

    expect(await screen.findByLabelText('Your base rate 2 L/h')).toBeVisible();
  });

  test('leaves the profile alone when the rider declines', async () => {
    const {api} = await renderPlan({plannedMin: 60});
    await submitReadings('73.5');
    await pressButton('Keep my current rate');

    await expectSyncedRecord(api, 'rides', {weightAfterKg: 73.5});
    await expectSyncedRecord(api, 'profiles', {sweatRateLph: 1});
  });

  test('rejects readings that give an implausible rate', async () => {
    await renderPlan();
    await submitReadings('57');

    expect(await screen.findByText(/unlikely sweat rate/)).toBeVisible();
  });

  test('keeps the first weight for after the ride', async () => {
    await renderPlan();
    await pressButton(/Measure your sweat rate/);
    await fillField('Weight before', '75');
    await pressButton('Save for after the ride');

    expect(await screen.findByText('75 kg before. Weigh in again after the ride.')).toBeVisible();
  });
});

describe('ride options', () => {
  test('a cancelled ride can be restored', async () => {
    await renderPlan();
    await pressButton('Ride options');
    await pressButton('Cancel ride');
    await pressButton('Restore ride');

    expect(await screen.findByText('What to pack')).toBeVisible();
  });

  test('removing a result that was saved before the start brings the plan back', async () => {
    await renderRideTab([buildRaceResult(2)]);
    await pressButton(/Pine Hollow Enduro/);
    await pressButton('Ride options');
    await pressButton('Remove result');

    expect(await screen.findByText('What to pack')).toBeVisible();
  });

  test('a saved repeat is confirmed with its start', async () => {
    await renderPlan({dateTime: '2099-06-17T17:30:00+02:00'});
    await pressButton('Ride options');
    await pressButton('Repeat ride');
    await pressButton('Save ride');

    expect(await screen.findByText('Ride added: 24 June 2099 · 17:30')).toBeVisible();
  });

  test('a repeat opens Add ride with the same name', async () => {
    await renderPlan();
    await pressButton('Ride options');
    await pressButton('Repeat ride');

    expect(await screen.findByRole('heading', {name: 'Add ride'})).toBeVisible();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Quarry loop');
  });

  test('the planned copy of a group ride cannot be cancelled or deleted', async () => {
    await renderGroupRideCopy();
    await pressButton('Open pre-ride plan');
    await pressButton('Ride options');
    await screen.findByRole('button', {name: 'Repeat ride'});

    expect(screen.queryByRole('button', {name: /Cancel ride|Delete ride/})).toBeNull();
  });

  test('deleting leads a lapsed rider to the Paywall', async () => {
    await renderRideTab([buildRaceResult(-1)], {entitlement: 'expired'});
    await pressButton(/Pine Hollow Enduro/);
    await pressButton('Ride options');
    await pressButton('Delete ride');

    expect(await screen.findByRole('radio', {name: /Monthly/})).toBeVisible();
  });
});
