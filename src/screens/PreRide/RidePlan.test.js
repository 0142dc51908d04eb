import {screen, waitFor} from '@testing-library/react-native';
import {chooseOption, fillField, pressButton} from '../../../test/interactions';
import {buildCheckIn, OPTIMAL_READINGS} from '../../../test/readinessRecords';
import {buildRide} from '../../../test/rideRecords';
import {renderRidePlan, renderRideTab} from '../../../test/rideScreens';
import {expectSyncedRecord} from '../../../test/syncedRecords';
import {toLocalDate} from '../../domain/dates';

const HOT_MOTO = {type: 'race', plannedMin: 15, intensity: 5, tempC: 35, humidityPct: 65};
const LONG_RIDE = {plannedMin: 300, tempC: 18};
const IMPERIAL = {unitSystem: 'imperial'};

describe('heat', () => {
  test('a moto with a low cramp risk warns of dangerous heat', async () => {
    await renderRidePlan(HOT_MOTO, {profile: IMPERIAL});

    expect(await screen.findByRole('heading', {name: 'Dangerous heat'})).toBeVisible();
    expect(screen.getByText(/^95 °F and 65% humidity feel like 118 °F\. Gear off/)).toBeVisible();
  });

  test('extreme heat leaves the cramp history without advice on how to start', async () => {
    const records = [-7, -14, -21].map(dayOffset =>
      buildRide(dayOffset, {status: 'completed', didCramp: true}),
    );
    await renderRidePlan({tempC: 40, humidityPct: 60}, {records});

    expect(
      await screen.findByText('You cramped on 3 of your last 3 rides this long.'),
    ).toBeVisible();
  });

  test('the warning leads to the signs of heat stroke', async () => {
    await renderRidePlan(HOT_MOTO);
    await pressButton('Know the signs of heat stroke');

    expect(await screen.findByText(/^Confusion, slurred speech/)).toBeVisible();
  });

  test('extreme heat advises against riding, even a race', async () => {
    await renderRidePlan({...HOT_MOTO, tempC: 40});

    expect(await screen.findByText(/Do not ride in this/)).toBeVisible();
  });

  test('shows beside the risk in the list of upcoming rides', async () => {
    await renderRideTab([buildRide(1, LONG_RIDE), buildRide(2, HOT_MOTO)]);

    expect(await screen.findByText('Dangerous heat')).toBeVisible();
  });
});

describe('the cramp risk', () => {
  test('adds 15 points after a check-in with low recovery', async () => {
    const checkIn = buildCheckIn(toLocalDate(Date.now()), 'morning', {
      ...OPTIMAL_READINGS,
      soreness: 5,
    });
    await renderRidePlan({}, {records: [checkIn]});

    expect(await screen.findByLabelText('Moderate cramp risk, 56%')).toBeVisible();
  });

  test('is shown with the history of similar rides', async () => {
    const records = [true, true, false].map((didCramp, index) =>
      buildRide(-1 - index, {status: 'completed', didCramp, crampOnsetMin: didCramp ? 92 : null}),
    );
    await renderRidePlan({}, {records});

    expect(
      await screen.findByText(
        /^You cramped on 2 of your last 3 rides this long, after about 1 h 30 min/,
      ),
    ).toBeVisible();
  });

  test('of a race in four months keeps its intensity after a training ride at 152 bpm', async () => {
    const stravaActivity = {externalId: '1', startTime: buildRide(-2).fields.dateTime, avgHr: 152};
    const records = [buildRide(-2, {status: 'completed', stravaActivity})];
    await renderRidePlan(buildRide(120, {type: 'race', intensity: 5}).fields, {records});

    expect(await screen.findByText('5/5 · Flat out')).toBeVisible();
  });

  test('confirms an intensity that the heart rate of a recent ride also gives', async () => {
    const stravaActivity = {externalId: '1', avgHr: 152};
    const records = [buildRide(-2, {status: 'completed', stravaActivity})];
    await renderRidePlan({intensity: 4}, {records});

    expect(await screen.findByText(/gives 4\/5, as you planned/)).toBeVisible();
  });
});

describe('a cap', () => {
  test('is named with the hour from which it applies', async () => {
    await renderRidePlan({plannedMin: 300, tempC: 5}, {profile: {sweatRateLph: 1.6}});

    expect(await screen.findByText(/After 3 h, fluid is capped at 600 ml an hour/)).toBeVisible();
    expect(
      screen.getByText(
        'Drink at most 5,040 ml on the ride, and never finish heavier than you started.',
      ),
    ).toBeVisible();
  });

  test.each([
    ['training', /Plan a shorter or easier ride/],
    ['race', /Pace yourself early and cool off/],
  ])('gives the advice for a %s ride', async (type, expectedAdvice) => {
    await renderRidePlan({type}, {profile: {sweatRateLph: 1.5}});

    expect(await screen.findByText(expectedAdvice)).toBeVisible();
  });

  test('warns when the unreplaced loss exceeds 2% of body weight', async () => {
    await renderRidePlan({plannedMin: 600, tempC: 20});

    expect(await screen.findByText(/2 L down, 2.5% of your body weight/)).toBeVisible();
  });

  test('states no deficit beyond 10% of body weight', async () => {
    await renderRidePlan({plannedMin: 450, tempC: 38}, {profile: {sweatRateLph: 2.5}});

    expect(
      await screen.findByText(/over 10% of your body weight, which is dangerous/),
    ).toBeVisible();
  });
});

describe('the pack list', () => {
  test('gets a leg for a service stop', async () => {
    await renderRidePlan(LONG_RIDE);
    await pressButton(/^Service stops/);
    await pressButton('Save stops');

    expect(
      await screen.findByLabelText('Service. 12:30 · for 2 h 30 min. 2 L, 5 scoops, 2 gels'),
    ).toBeVisible();
  });

  test('refuses a service stop after the finish', async () => {
    await renderRidePlan(LONG_RIDE);
    await pressButton(/^Service stops/);
    await fillField('Service 1', '5:10');
    await pressButton('Save stops');

    expect(await screen.findByText('Enter 5 to 299 min.')).toBeVisible();
  });

  describe('with a pack size of 750 ml entered', () => {
    let api;

    beforeEach(async () => {
      ({api} = await renderRidePlan());
      await pressButton(/^Your pack/);
      await fillField('Pack size', '750');
      await pressButton('Save pack size');
    });

    test('counts the refills of a leg', async () => {
      expect(
        await screen.findByText('More than your 750 ml pack holds: refill it 2 times.'),
      ).toBeVisible();
    });

    test('saves the size in the profile', async () => {
      await expectSyncedRecord(api, 'profiles', {packSizeMl: 750});
    });
  });

  test('fits 100 fl oz in a 100 fl oz pack', async () => {
    await renderRidePlan({plannedMin: 171}, {profile: {...IMPERIAL, packSizeMl: 2957.35}});

    expect(await screen.findByLabelText(/^Start\. .* 100 fl oz,/)).toBeVisible();
    expect(screen.queryByText(/refill it/)).toBeNull();
  });

  test('names what the products cannot supply', async () => {
    const records = ['mix', 'gel', 'bar'].map(kind => ({
      collection: 'fuelProducts',
      id: kind,
      fields: {kind, carbsG: 20, isExcluded: true},
    }));
    await renderRidePlan({}, {records});

    expect(await screen.findByText('Your products leave you 90 g short of carbs.')).toBeVisible();
  });

  test('shows the time in the pits before the next moto', async () => {
    const secondMoto = buildRide(2, HOT_MOTO);
    const fields = {
      ...secondMoto.fields,
      dateTime: secondMoto.fields.dateTime.replace('T10:00', 'T11:45'),
    };
    await renderRidePlan(HOT_MOTO, {records: [{...secondMoto, id: 'second', fields}]});

    expect(
      await screen.findByLabelText(
        'In the pits. 10:15 · for 1 h 30 min. 870 ml, 1 scoop, 1 gel, 1 salt tab',
      ),
    ).toBeVisible();
  });

  test('is shared as text', async () => {
    const shareText = jest.fn();
    const dateTime = '2099-03-14T09:00:00+01:00';
    await renderRidePlan(
      {...LONG_RIDE, dateTime, serviceStopsMin: [150]},
      {services: {share: {shareText}}},
    );
    await pressButton('Ride options');
    await pressButton('Share pack list');

    await waitFor(() =>
      expect(shareText).toHaveBeenCalledWith(
        [
          'Quarry loop · Sat 14 Mar',
          'Breakfast · 06:30\n160 g carbs, 480 ml fluid',
          'Start · 09:00 · for 2 h 30 min\n2 L, 5 scoops, 2 gels',
          'Service · 11:30 · for 2 h 30 min\n2 L, 5 scoops, 2 gels',
          'Finish · 14:00\n80 g carbs, 25 g protein\nWithin an hour of the finish.',
          'On the bike, in total\n4 L, 10 scoops, 4 gels',
        ].join('\n\n'),
      ),
    );
  });
});

test('the hourly split states equal hours once, and a partial last hour', async () => {
  await renderRidePlan({plannedMin: 150});
  await chooseOption('Each hour');

  expect(
    await screen.findByLabelText('Sodium. Hours 1–2: 832 mg. Last 30 min: 416 mg'),
  ).toBeVisible();
});
