import {screen} from '@testing-library/react-native';
import {
  chooseOption,
  fillField,
  pickDateTime,
  pressButton,
  setSwitch,
} from '../../../test/interactions';
import {renderRideTab} from '../../../test/rideScreens';
import {expectSyncedRecord} from '../../../test/syncedRecords';

async function renderRaceForm() {
  const result = await renderRideTab([]);
  await pressButton('Add ride');
  await chooseOption('Race');
  return result;
}

async function addSecondClass(firstClass, secondClass) {
  await chooseOption('Moto day');
  await fillField('Class', firstClass);
  await pressButton('Add a class');
  await fillField('Class 2', secondClass);
}

test('a race is saved with its priority', async () => {
  const {api} = await renderRaceForm();
  await chooseOption('Training race');
  await pressButton('Save ride');

  await expectSyncedRecord(api, 'rides', {type: 'race', priority: 'tertiary'});
});

test('a moto day starts in the morning', async () => {
  await renderRaceForm();
  await chooseOption('Moto day');
  await pressButton('Save event');

  expect(await screen.findByLabelText('First start 09:00')).toBeVisible();
});

test('two classes need different names', async () => {
  await renderRaceForm();
  await addSecondClass('250 B', '250b');
  await pressButton('Save event');

  expect(await screen.findAllByText('Give each class its own name.')).toHaveLength(2);
});

test('the fields of an abandoned moto day do not block one race', async () => {
  const {api} = await renderRaceForm();
  await addSecondClass('', '');
  await fillField('Moto length', 'x');
  await chooseOption('One race');
  await pressButton('Save ride');

  await expectSyncedRecord(api, 'rides', {type: 'race', plannedMin: 120});
});

test('a weekly ride is added eight times by default', async () => {
  await renderRaceForm();
  await setSwitch('Repeat weekly', true);
  await pressButton('Save ride');

  expect(await screen.findByText('8 weekly rides added')).toBeVisible();
});

test('a weekly repeat cannot end before it starts', async () => {
  await renderRaceForm();
  await setSwitch('Repeat weekly', true);
  await pickDateTime('Date', new Date(2099, 4, 2, 10));
  await pressButton('Save ride');

  expect(
    await screen.findByText('Choose a date from one week to one year after the first.'),
  ).toBeVisible();
});
