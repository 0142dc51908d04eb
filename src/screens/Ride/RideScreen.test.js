import {screen} from '@testing-library/react-native';
import {buildMotoDay} from '../../../test/eventRecords';
import {pressButton} from '../../../test/interactions';
import {buildRaceResult, buildRide} from '../../../test/rideRecords';
import {renderRideTab} from '../../../test/rideScreens';
import {addDays, toLocalDate} from '../../domain/dates';

test('without rides, the hero leads to Add ride', async () => {
  await renderRideTab([]);
  await pressButton('Plan a ride');

  expect(await screen.findByRole('heading', {name: 'Add ride'})).toBeVisible();
});

test('the hero shows the risk and fluid of the next ride', async () => {
  await renderRideTab([buildRide(2), buildRide(5, {plannedMin: 300})]);

  expect(await screen.findByLabelText('Cramp risk 41 %')).toBeVisible();
  expect(screen.getByLabelText('Fluid 2.1 L')).toBeVisible();
});

test('the hero of a moto day shows the fluid of the whole day', async () => {
  const start = `${addDays(toLocalDate(Date.now()), 2)}T09:00`;
  await renderRideTab(buildMotoDay(start, {tempC: 20, humidityPct: 50}));

  expect(await screen.findByLabelText('Day’s fluid 2.4 L')).toBeVisible();
});

test('a ride without humidity asks for conditions instead of a risk', async () => {
  await renderRideTab([buildRide(2, {humidityPct: null})]);

  expect(await screen.findByRole('button', {name: 'Add conditions'})).toBeVisible();
  expect(screen.queryByLabelText(/^Cramp risk/)).toBeNull();
});

test('only rides within the forecast range ask for conditions in the list', async () => {
  const rides = [7, 8].map(day => buildRide(day, {name: `Day ${day}`, tempC: null}));
  await renderRideTab([buildRide(1), ...rides]);

  expect(await screen.findByRole('button', {name: /Add conditions/})).toHaveTextContent(/Day 7/);
});

test('a past ride without a result prompts for one', async () => {
  await renderRideTab([buildRide(-1)]);

  expect(await screen.findByText('How did it go?')).toBeVisible();
});

test('a past race shows its measurements and position', async () => {
  await renderRideTab([
    buildRaceResult(-1, {distanceKm: 64.2, elevationM: 1860, durationMin: 228}),
  ]);

  expect(await screen.findByText('64.2 km · 1,860 m · 3:48')).toBeVisible();
  expect(screen.getByText('7th')).toBeVisible();
});

test('a lapsed rider sees the next ride without its risk', async () => {
  await renderRideTab([buildRide(2)], {entitlement: 'expired'});

  expect(await screen.findByRole('heading', {name: 'Quarry loop'})).toBeVisible();
  expect(screen.queryByLabelText(/^Cramp risk/)).toBeNull();
});
