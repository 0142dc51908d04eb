import {screen} from '@testing-library/react-native';
import {chooseOption, fillField, pressButton, toggleCheckbox} from '../../../test/interactions';
import {renderRideSummary} from '../../../test/rideScreens';
import {expectSyncedRecord} from '../../../test/syncedRecords';

/** Its pack holds 4,000 ml and 300 g of carbohydrate. */
const LONG_RIDE = {plannedMin: 300, tempC: 18, serviceStopsMin: [150]};

describe('the pack', () => {
  test('is logged once as food and water, by the last answer', async () => {
    const {api} = await renderRideSummary(LONG_RIDE);
    await chooseOption('Had all');
    await chooseOption('Half');

    await expectSyncedRecord(api, 'drinks', {volumeMl: 2000});
    await expectSyncedRecord(api, 'foodEntries', {
      name: 'Fuel for Creek beds',
      carbsG: 150,
      kcal: 600,
    });
  });

  test('takes exact amounts, which are compared with the plan', async () => {
    await renderRideSummary(LONG_RIDE);
    await pressButton('Enter exact amounts');
    await fillField('Carbs', '155');
    await pressButton('Save');

    expect(await screen.findByText('You ate 31 g of carbs an hour, of 60 planned')).toBeVisible();
  });

  test('can be logged with the result', async () => {
    await renderRideSummary(LONG_RIDE);
    await pressButton('Edit result');
    await chooseOption('Most');
    await pressButton('Save result');

    expect(await screen.findByText('You drank 600 ml an hour, of 800 planned')).toBeVisible();
  });
});

describe('cramps', () => {
  test('are recorded with where and when they began', async () => {
    await renderRideSummary();
    await pressButton('Edit result');
    await chooseOption('Yes');
    await toggleCheckbox('Thighs');
    await fillField('Began after', '1:30');
    await pressButton('Save result');

    expect(await screen.findByText('You cramped after 1 h 30 min')).toBeVisible();
    expect(screen.getByText('Thighs')).toBeVisible();
  });

  test('lose their details when the answer is corrected to No', async () => {
    const {api} = await renderRideSummary({
      didCramp: true,
      crampAreas: ['calves'],
      crampOnsetMin: 60,
    });
    await pressButton('Edit result');
    await chooseOption('No');
    await pressButton('Save result');

    const ride = await expectSyncedRecord(api, 'rides', {didCramp: false});
    expect([ride.crampAreas, ride.crampOnsetMin]).toEqual([undefined, undefined]);
  });
});

test('arm pump takes one tap', async () => {
  await renderRideSummary();
  await pressButton('Edit result');
  await chooseOption('Severe');
  await pressButton('Save result');

  expect(await screen.findByText('Severe arm pump')).toBeVisible();
});

test('the intensity follows the heart rate of the ride, as its load does', async () => {
  await renderRideSummary({intensity: 2, fileActivity: {externalId: '1', avgHr: 160}});
  expect(await screen.findByText('Intensity 4 of 5')).toBeVisible();
});
