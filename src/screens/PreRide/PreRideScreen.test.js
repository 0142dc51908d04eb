import {screen} from '@testing-library/react-native';
import {pressButton} from '../../../test/interactions';
import {buildRaceResult, buildRide} from '../../../test/rideRecords';
import {renderGroupRideCopy, renderRidePlan, renderRideTab} from '../../../test/rideScreens';
import {toOffsetDateTime} from '../../domain/dates';

test.each([
  ['in four months', 120 * 24, 'Adjust ride'],
  ['in two days', 48, 'Share pack list'],
  ['in progress', -1, 'Log result'],
])('the main button of a ride %s', async (_, hourOffset, expectedLabel) => {
  await renderRidePlan({dateTime: toOffsetDateTime(Date.now() + hourOffset * 3_600_000)});

  expect(
    await screen.findByRole('button', {name: /^(Adjust ride|Share pack list|Log result)$/}),
  ).toHaveAccessibleName(expectedLabel);
});

test('the main button of a ride without conditions adds them', async () => {
  await renderRideTab([buildRide(1), buildRide(2, {name: 'Hill climbs', tempC: null})]);
  await pressButton(/^Hill climbs/);
  await pressButton('Add conditions');

  expect(await screen.findByRole('heading', {name: 'Edit ride'})).toBeVisible();
});

test('the plan names the meeting point of a group ride', async () => {
  await renderGroupRideCopy({meetPoint: 'Old mill'});
  await pressButton('Open pre-ride plan');

  expect(await screen.findByText('Meet at Old mill')).toBeVisible();
});

test('a past ride without conditions asks for its result, not for a forecast', async () => {
  await renderRideTab([buildRide(-1, {tempC: null})]);
  await pressButton(/Needs result/);

  expect(await screen.findByText(/^Log the result/)).toBeVisible();
});

describe('ride options', () => {
  test('a cancelled ride can be restored', async () => {
    await renderRidePlan();
    await pressButton('Ride options');
    await pressButton('Cancel ride');
    await pressButton('Restore ride');

    expect(await screen.findByText('What to pack')).toBeVisible();
  });

  test('removing a result that was saved before the start restores the plan', async () => {
    await renderRideTab([buildRaceResult(2)]);
    await pressButton(/Pine Hollow Enduro/);
    await pressButton('Ride options');
    await pressButton('Remove result');

    expect(await screen.findByText('What to pack')).toBeVisible();
  });

  test('a saved repeat is confirmed with its start', async () => {
    await renderRidePlan({dateTime: '2099-06-17T17:30:00+02:00'});
    await pressButton('Ride options');
    await pressButton('Repeat ride');
    await pressButton('Save ride');

    expect(await screen.findByText('Ride added: 24 June 2099 · 17:30')).toBeVisible();
  });

  test('a repeat opens Add ride with the same name', async () => {
    await renderRidePlan();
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
