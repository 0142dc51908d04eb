import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {chooseOption, doubleTapButton, fillField, pressButton} from '../../../test/interactions';
import {renderApp} from '../../../test/renderApp';
import {expectSyncedRecord} from '../../../test/syncedRecords';

async function openBodyStep() {
  const app = await renderApp({profile: null});
  await chooseOption(/Motocross/);
  await pressButton('Continue');
  await chooseOption(/Expert/);
  await pressButton('Continue');
  return app;
}

test('imperial answers are saved as a metric profile', async () => {
  const {api} = await openBodyStep();
  await chooseOption('Imperial');
  await fillField('Weight', '233');
  await fillField('Age', '41');
  await fillField('Height, feet', '6');
  await fillField('Height, inches', '1');
  await chooseOption('Male');
  await pressButton('Continue');
  await chooseOption(/Lose weight/);
  await pressButton('Continue');
  await pressButton('Continue');

  await expectSyncedRecord(api, 'profiles', {
    discipline: 'motocross',
    skill: 'expert',
    weightKg: expect.closeTo(105.69),
    heightCm: expect.closeTo(185.42),
    age: 41,
    goal: 'lose',
    sweatRateLph: 1,
    unitSystem: 'imperial',
  });
});

test('a weight out of range names the range in the rider’s units', async () => {
  await openBodyStep();
  await chooseOption('Imperial');
  await fillField('Weight', '500');
  await pressButton('Continue');

  expect(await screen.findByText('Enter 77.2 to 440.9 lb.')).toBeVisible();
});

test.each([
  ['5.11', ''],
  ['5,5', ''],
  ['5', '13'],
])('a height of "%s" ft "%s" in is refused', async (feetText, inchesText) => {
  await openBodyStep();
  await chooseOption('Imperial');
  await fillField('Height, feet', feetText);
  await fillField('Height, inches', inchesText);
  await pressButton('Continue');

  expect(await screen.findByText(/^Enter whole feet, then the inches/)).toBeVisible();
});

test('screen readers announce a field error with its label', async () => {
  await openBodyStep();
  await pressButton('Continue');
  await screen.findByText('Enter 13 to 90.');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Age · Enter 13 to 90.');
});

test('a field error clears when the value is corrected', async () => {
  await openBodyStep();
  await pressButton('Continue');
  await screen.findByText('Enter 13 to 90.');
  await fillField('Age', '30');

  expect(screen.queryByText('Enter 13 to 90.')).toBeNull();
});

test('going back and forward keeps the answers', async () => {
  await openBodyStep();
  await fillField('Weight', '93,5');
  await pressButton('Back');
  await pressButton('Continue');

  expect(await screen.findByLabelText('Weight')).toHaveDisplayValue('93.5');
});

test('a double tap on Continue opens the next step once', async () => {
  await renderApp({profile: null});
  await chooseOption(/Motocross/);
  await doubleTapButton('Continue');
  await pressButton('Back');

  expect(screen.getByText('What do you ride?')).toBeVisible();
});

test('a range error follows a change of units', async () => {
  await openBodyStep();
  await pressButton('Continue');
  await screen.findByText('Enter 35 to 200 kg.');
  await chooseOption('Imperial');

  expect(screen.getByText('Enter 77.2 to 440.9 lb.')).toBeVisible();
});
